import { StyleSheet, Text, View } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";

const TALLEST_BAR = 19;
// Bars are drawn against the night's peak, but a quiet night must still look low.
const LOWEST_PEAK = 45;
const ROOM_PER_LABEL = 18;

/** Every hour of the wheel at once, as a bar for how busy the area in view will be. */
export default function NightShape({ hours, step, width }) {
  const tallest = Math.max(LOWEST_PEAK, ...hours.map(({ score }) => score));
  const labelEvery = Math.ceil((ROOM_PER_LABEL * hours.length) / width);
  return (
    <View style={styles.night}>
      {hours.map(({ clock, score }, index) => {
        const height = 2 + (TALLEST_BAR * score) / tallest;
        const backgroundColor = score > 0 ? BAND_COLORS[bandOf(score)].fill : COLORS.border;
        return (
          <View key={index} testID="night-hour" style={styles.column}>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Text allowFontScaling={false} style={[styles.hour, index === step && styles.chosen]}>
              {(index - step) % labelEvery === 0 ? clock.slice(0, 2) : ""}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  night: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: "row",
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  column: { flex: 1, gap: 1 },
  bar: { marginHorizontal: 1.5, borderRadius: RADII.bar },
  hour: {
    height: 13,
    borderRadius: RADII.bar,
    overflow: "hidden",
    fontFamily: FONTS.heading,
    fontSize: 10,
    lineHeight: 13,
    textAlign: "center",
    color: COLORS.muted,
  },
  chosen: { color: COLORS.card, backgroundColor: COLORS.brandDeep },
});
