import { ActivityIndicator, StyleSheet } from "react-native";
import { RADII, TONES, TOUCH_SIZE } from "../../constants/theme";
import Tappable from "./Tappable";
import Typography from "./Typography";

export default function PillButton({
  label,
  icon: Icon,
  tone = "solid",
  compact,
  busy,
  disabled,
  style,
  ...props
}) {
  const { tint, text } = TONES[tone];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, compact && styles.compact, { backgroundColor: tint }, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={text} aria-hidden />
      ) : (
        Icon && <Icon size={17} color={text} />
      )}
      <Typography
        variant="label"
        color={text}
        centred
        style={[styles.label, !compact && styles.large]}
      >
        {label}
      </Typography>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: RADII.pill,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
  },
  compact: { minHeight: TOUCH_SIZE, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
  large: { fontSize: 12, lineHeight: 16, letterSpacing: 1.1 },
});
