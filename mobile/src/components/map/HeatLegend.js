import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BANDS } from "@nightlife/domain/levels.js";
import { BAND_COLORS, MAP_COLORS, RADII, TIGHT_FONT_SCALE } from "../../constants/theme";
import Typography from "../ui/Typography";

/** It names no level, because colours change at other scores than the levels' names do. */
export default function HeatLegend() {
  const { t } = useTranslation();
  const end = (name) => (
    <Typography
      variant="strong"
      color={MAP_COLORS.districtLabel}
      maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      style={styles.end}
    >
      {t(`map.legend.${name}`)}
    </Typography>
  );
  return (
    <View style={styles.legend}>
      {end("low")}
      <View style={styles.ramp}>
        {BANDS.map(({ name, min, max }) => (
          <View key={name} style={{ flex: max - min, backgroundColor: BAND_COLORS[name].fill }} />
        ))}
      </View>
      {end("high")}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADII.pill,
    backgroundColor: MAP_COLORS.bubble,
    pointerEvents: "none",
  },
  ramp: {
    width: 56,
    height: 5,
    flexDirection: "row",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  end: { fontSize: 11 },
});
