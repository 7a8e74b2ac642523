import { StyleSheet, Text, View } from "react-native";
import { bandOf } from "@nightlife/domain/levels.js";
import { PIN_SIZES } from "@nightlife/domain/scene/pinBoxes.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";

/** A live venue's score, larger than any pin; or, smaller, a question that asks for a second person. */
export default function NewsMark({ mark, reading }) {
  const { fill } = BAND_COLORS[bandOf(reading)];
  const live = mark === "live";
  return (
    <View
      collapsable={false}
      style={[styles.mark, live ? styles.live : [styles.unconfirmed, { borderColor: fill }]]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.figure, live && [styles.score, { backgroundColor: fill }]]}
      >
        {live ? reading : "?"}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    borderRadius: RADII.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLORS.card,
  },
  live: { ...PIN_SIZES.live, borderWidth: 5, borderColor: COLORS.brand },
  unconfirmed: { ...PIN_SIZES.unconfirmed, borderWidth: 3 },
  figure: { fontFamily: FONTS.figure, fontSize: 15, color: COLORS.ink },
  score: {
    width: 36,
    lineHeight: 36,
    fontSize: 16,
    textAlign: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
});
