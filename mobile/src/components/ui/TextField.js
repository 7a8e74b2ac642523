import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { COLORS, FONTS, RADII } from "../../constants/theme";
import Typography from "./Typography";

/** `style` is for the whole field. A `hint` shows below until an `error` takes its place. */
export default function TextField({ label, hint, error, style, onBlur, ...props }) {
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Typography variant="label">{label}</Typography>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={COLORS.muted}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          focused && styles.focused,
          error && styles.invalid,
        ]}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {error ? (
        <Typography variant="caption" role="alert" color={COLORS.danger}>
          {error}
        </Typography>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.outline,
    outlineColor: COLORS.brand,
    backgroundColor: COLORS.card,
    color: COLORS.ink,
    fontFamily: FONTS.body,
    fontSize: 16,
  },
  multiline: { minHeight: 112, textAlignVertical: "top" },
  focused: { borderColor: COLORS.brand },
  invalid: { borderColor: COLORS.danger, outlineColor: COLORS.danger },
});
