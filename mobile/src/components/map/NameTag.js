import { StyleSheet, Text, View } from "react-native";
import { NAME_HEIGHT, nameWidthOf } from "@nightlife/domain/scene/names.js";
import { PIN_SIZES } from "@nightlife/domain/scene/pinBoxes.js";
import { COLORS, FONTS, MAP_COLORS, RADII } from "../../constants/theme";

// Where its point lies in a tag, for each side of the point that a tag can stand on.
export const TAG_ANCHORS = {
  above: { x: 0.5, y: 1 },
  below: { x: 0.5, y: 0 },
  left: { x: 1, y: 1 },
  right: { x: 0, y: 1 },
};

/** Words `gap` points to one side of a point on the map. The opened venue's stand above it. */
export default function NameTag({ text, side, gap }) {
  const width = nameWidthOf(text);
  const size =
    side === "left" || side === "right"
      ? { width: width + gap, height: PIN_SIZES.plain.height }
      : { width, height: NAME_HEIGHT + gap };
  const layout = {
    above: { alignItems: "center" },
    below: { alignItems: "center", paddingTop: gap },
    left: { alignItems: "flex-end", paddingRight: gap },
    right: { alignItems: "flex-start", paddingLeft: gap },
  };
  return (
    <View collapsable={false} style={[size, layout[side]]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.text, side === "above" && styles.chosen]}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  text: {
    paddingHorizontal: 6,
    borderRadius: RADII.tag,
    overflow: "hidden",
    backgroundColor: MAP_COLORS.bubble,
    color: COLORS.card,
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: NAME_HEIGHT,
    pointerEvents: "auto",
  },
  chosen: { backgroundColor: COLORS.card, color: COLORS.ink, fontFamily: FONTS.heavy },
});
