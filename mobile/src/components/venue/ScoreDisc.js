import { StyleSheet, Text, View } from "react-native";
import { bandOf, nearestLevel } from "@nightlife/domain/levels.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";
import { showsNumber } from "../../utils/evidenceWording";
import LevelMeter from "./LevelMeter";

/** Solid when live, ringed for the venue's own history, and dashed, with no number, for a guess. */
export default function ScoreDisc({ entry, size = 36 }) {
  const { reading, live } = entry;
  const { fill, tint, text } = BAND_COLORS[bandOf(reading)];
  const shape = [styles.disc, { width: size, height: size }];
  if (reading >= 0 && !showsNumber(entry)) {
    return (
      <View style={[shape, styles.guess]}>
        <LevelMeter level={nearestLevel(reading)} color={fill} height={size * 0.36} />
      </View>
    );
  }
  const figure = { color: live ? COLORS.ink : text, fontSize: size * 0.36 };
  return (
    <View style={[shape, { borderColor: fill, backgroundColor: live ? fill : tint }]}>
      <Text allowFontScaling={false} style={[styles.score, figure]}>
        {reading < 0 ? "–" : reading}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    alignItems: "center",
    justifyContent: "center",
  },
  guess: {
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: COLORS.outline,
    backgroundColor: COLORS.card,
  },
  score: { fontFamily: FONTS.figure },
});
