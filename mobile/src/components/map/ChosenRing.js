import { StyleSheet, View } from "react-native";
import { COLORS, RADII } from "../../constants/theme";

/** Lies around the foot of the opened venue's pin. */
export default function ChosenRing() {
  return <View collapsable={false} testID="chosen" style={styles.ring} />;
}

const styles = StyleSheet.create({
  ring: {
    width: 22,
    height: 22,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.card,
  },
});
