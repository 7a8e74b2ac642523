import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BAND_COLORS, RADII } from "../../constants/theme";
import Card from "../ui/Card";
import Typography from "../ui/Typography";
import NightPicture from "./NightPicture";

const SPOTS = [
  [165, 125, 88, 4],
  [75, 170, 56, 3],
  [255, 175, 48, 2],
  [80, 70, 36, 1],
  [250, 62, 40, 2],
];
const BANDS = ["cool", "mild", "warm", "hot"];

export default function HeatPicture() {
  const { t } = useTranslation();
  return (
    <NightPicture spots={SPOTS}>
      <Card style={styles.legend}>
        <Typography variant="strong">{t("map.legend.low")}</Typography>
        <View style={styles.ramp}>
          {BANDS.map((band) => (
            <View key={band} style={[styles.band, { backgroundColor: BAND_COLORS[band].fill }]} />
          ))}
        </View>
        <Typography variant="strong">{t("map.legend.high")}</Typography>
      </Card>
    </NightPicture>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", alignItems: "center", paddingVertical: 12 },
  ramp: { flex: 1, flexDirection: "row", gap: 3 },
  band: { flex: 1, height: 8, borderRadius: RADII.bar },
});
