import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { COLORS, FONTS, RADII } from "../../constants/theme";
import { useProblemRef } from "../../hooks/useProblemRef";
import Typography from "./Typography";

/** `style` is for the whole field. A `hint` shows below until an `error` takes its place. */
export default function TextField({ label, hint, error, action, style, onBlur, ...props }) {
  const problemRef = useProblemRef();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Typography variant="label">{label}</Typography>
      <View style={styles.line}>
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
        {action}
      </View>
      {error ? (
        <View ref={problemRef} collapsable={false}>
          <Typography variant="caption" role="alert" color={COLORS.danger}>
            {error}
          </Typography>
        </View>
      ) : null}
      {hint && !error ? <Typography variant="caption">{hint}</Typography> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  input: {
    flex: 1,
    minWidth: 0,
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
