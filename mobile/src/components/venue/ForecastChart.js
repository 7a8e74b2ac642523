import { StyleSheet, Text, View } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";
import { levelText } from "../../utils/wording";

const TALLEST_BAR = 72;

/** `hours` holds a { clock, reading } per step of the wheel. */
export default function ForecastChart({ hours, step }) {
  const summary = hours.map(({ clock, reading }) => `${clock} ${levelText(reading)}`).join(", ");
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      {hours.map(({ clock, reading }, index) => (
        <View key={index} style={styles.column}>
          <Text allowFontScaling={false} style={styles.figure}>
            {reading < 0 ? "" : reading}
          </Text>
          <View
            style={[
              styles.bar,
              {
                height: 3 + (Math.max(0, reading) / 100) * TALLEST_BAR,
                backgroundColor: reading < 0 ? COLORS.border : BAND_COLORS[bandOf(reading)].fill,
              },
            ]}
          />
          <Text
            allowFontScaling={false}
            style={[styles.figure, styles.hour, index === step && styles.chosen]}
          >
            {clock.slice(0, 2)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  column: { flex: 1, gap: 3 },
  bar: { borderRadius: RADII.bar },
  figure: {
    fontFamily: FONTS.heading,
    fontSize: 10,
    lineHeight: 16,
    textAlign: "center",
    color: COLORS.inkSoft,
  },
  hour: { borderRadius: RADII.bar, overflow: "hidden", color: COLORS.muted },
  chosen: { color: COLORS.card, backgroundColor: COLORS.ink },
});
