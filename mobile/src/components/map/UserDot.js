import { StyleSheet, View } from "react-native";
import { COLORS, MAP_COLORS, RADII } from "../../constants/theme";

export default function UserDot() {
  return (
    <View collapsable={false} style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 34,
    height: 34,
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
