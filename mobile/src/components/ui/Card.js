import { StyleSheet, View } from "react-native";
import { COLORS, GUTTER, RADII, SHADOWS } from "../../constants/theme";

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: COLORS.card,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.border,
    padding: GUTTER,
    gap: 12,
    boxShadow: SHADOWS.card,
  },
});
