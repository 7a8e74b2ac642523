import { StyleSheet, View } from "react-native";
import { COLORS, MAP_COLORS, RADII } from "../../constants/theme";

export const USER_DOT_RADIUS = 17;

export default function UserDot() {
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 2 * USER_DOT_RADIUS,
    height: 2 * USER_DOT_RADIUS,
    borderRadius: RADII.pill,
    backgroundColor: MAP_COLORS.userHalo,
    alignItems: "center",
    justifyContent: "center",
  },
  dot: {
    width: 17,
    height: 17,
    borderRadius: RADII.pill,
    borderWidth: 3,
    borderColor: COLORS.card,
    backgroundColor: MAP_COLORS.user,
  },
});
