import { ActivityIndicator, StyleSheet } from "react-native";
import { COLORS, RADII, SHADOWS, TOUCH_SIZE } from "../../constants/theme";
import Tappable from "./Tappable";

export default function RoundButton({
  label,
  icon: Icon,
  color = COLORS.ink,
  filled,
  floating,
  busy,
  style,
  children,
  ...props
}) {
  return (
    <Tappable
      aria-label={label}
      style={[styles.button, floating && styles.floating, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-hidden />
      ) : (
        <Icon size={20} color={color} fill={filled ? color : "none"} />
      )}
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.fill,
    alignItems: "center",
    justifyContent: "center",
  },
  floating: { backgroundColor: COLORS.card, boxShadow: SHADOWS.floating },
});
