import { StyleSheet, View } from "react-native";
import { RADII, TONES } from "../../constants/theme";
import Typography from "./Typography";

/** `colors` is one of the theme's TONES or BAND_COLORS. */
export default function Tag({ label, icon: Icon, colors = TONES.neutral, style }) {
  return (
    <View style={[styles.tag, { backgroundColor: colors.tint }, style]}>
      {Icon && <Icon size={12} color={colors.text} strokeWidth={2.6} />}
      <Typography variant="label" color={colors.text} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});
