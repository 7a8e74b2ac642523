import { StyleSheet, Text, View } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";
import { showsNumber, spokenEvidence } from "../../utils/evidenceWording";

const TALLEST_BAR = 60;

/** `hours` holds a { clock, entry } per step of the wheel. A guessed hour is hollow, with no number. */
export default function ForecastChart({ hours, step, now }) {
  const summary = hours.map(({ clock, entry }) => `${clock} ${spokenEvidence(entry, now)}`);
  return (
    <View accessible role="img" aria-label={summary.join("; ")} style={styles.chart}>
      {hours.map(({ clock, entry }, index) => (
        <View key={index} style={styles.column}>
          {showsNumber(entry) && (
            <Text allowFontScaling={false} style={styles.figure}>
              {entry.reading}
            </Text>
          )}
          <View style={[styles.bar, barOf(entry)]} />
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

function barOf(entry) {
  if (entry.reading < 0) return { height: 3, backgroundColor: COLORS.border };
  const { fill, tint } = BAND_COLORS[bandOf(entry.reading)];
  const height = 3 + (entry.reading / 100) * TALLEST_BAR;
  if (showsNumber(entry)) return { height, backgroundColor: fill };
  return [styles.guess, { height, backgroundColor: tint, borderColor: fill }];
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 3 },
  column: { flex: 1, gap: 3 },
  bar: { borderRadius: RADII.bar },
  guess: { borderWidth: 1, borderStyle: "dashed" },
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
