import { StyleSheet } from "react-native";
import { COLORS } from "../../constants/theme";
import Card from "../ui/Card";
import Typography from "../ui/Typography";
import NightPicture from "./NightPicture";

const SPOTS = [
  [105, 135, 84, 4],
  [225, 115, 76, 4],
  [180, 195, 52, 3],
  [60, 55, 38, 2],
];

export default function WheelPicture() {
  return (
    <NightPicture spots={SPOTS}>
      <Card style={styles.wheel}>
        <Typography variant="row" color={COLORS.muted}>
          22:00
        </Typography>
        <Typography variant="display" color={COLORS.brandDeep}>
          23:00
        </Typography>
        <Typography variant="row" color={COLORS.muted}>
          00:00
        </Typography>
      </Card>
    </NightPicture>
  );
}

const styles = StyleSheet.create({
  wheel: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-around",
    paddingVertical: 12,
  },
});
