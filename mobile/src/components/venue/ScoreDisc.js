import { StyleSheet, Text, View } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, FONTS, RADII } from "../../constants/theme";

export default function ScoreDisc({ reading, size = 36 }) {
  const { fill, tint, text } = BAND_COLORS[bandOf(reading)];
  return (
    <View
      style={[styles.disc, { width: size, height: size, borderColor: fill, backgroundColor: tint }]}
    >
      <Text allowFontScaling={false} style={[styles.score, { color: text, fontSize: size * 0.36 }]}>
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
  score: { fontFamily: FONTS.figure },
});
