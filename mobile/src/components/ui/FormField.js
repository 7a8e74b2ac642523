import { useState } from "react";
import { useController } from "react-hook-form";
import TextField from "./TextField";

/** A form's text field. It shows `errorText`, or the message of an error of type "server". */
export default function FormField({ control, name, errorText, ...props }) {
  const { field, fieldState, formState } = useController({ control, name });
  const { error } = fieldState;
  // Editing hides the error until the next submission.
  const [editedAfter, setEditedAfter] = useState(null);
  // A reset form counts its submissions afresh.
  if (!formState.isSubmitted && editedAfter !== null) setEditedAfter(null);
  const edited = editedAfter === formState.submitCount;
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      error={error && !edited ? (error.type === "server" ? error.message : errorText) : null}
      onBlur={onBlur}
      onChangeText={(text) => {
        setEditedAfter(formState.submitCount);
        onChange(text);
      }}
      {...props}
    />
  );
}
