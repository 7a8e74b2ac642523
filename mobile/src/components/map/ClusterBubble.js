import { StyleSheet, Text, View } from "react-native";
import { COLORS, DISABLED_OPACITY, FONTS, MAP_COLORS, RADII } from "../../constants/theme";

const DOTS = { live: "● ", unconfirmed: "○ " };
// Sizes are fixed, because the phone's map draws a view that sizes itself cut off.
const SIZES = {
  plain: { height: 18, room: 10, perDigit: 6.5 },
  unconfirmed: { height: 22, room: 27, perDigit: 7 },
  live: { height: 30, room: 36, perDigit: 8.5 },
};

/** A count of venues. It is square and colourless, so that it is not taken for a score. */
export default function ClusterBubble({ count, open, mark }) {
  const kind = mark ?? "plain";
  const { height, room, perDigit } = SIZES[kind];
  const size = { height, width: Math.ceil(room + perDigit * String(count).length) };
  return (
    <View
      collapsable={false}
      style={[styles.bubble, styles[kind], size, !open && !mark && styles.shut]}
    >
      <Text allowFontScaling={false} style={[styles.count, styles[`${kind}Count`]]}>
        {DOTS[kind]}
        {count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADII.tag, alignItems: "center", justifyContent: "center" },
  plain: { borderWidth: 1, borderColor: MAP_COLORS.bubbleEdge, backgroundColor: MAP_COLORS.bubble },
  unconfirmed: { backgroundColor: COLORS.card },
  live: { borderWidth: 2.5, borderColor: COLORS.card, backgroundColor: COLORS.brandDeep },
  shut: { opacity: DISABLED_OPACITY },
  count: { fontFamily: FONTS.bold },
  plainCount: { fontSize: 10, color: MAP_COLORS.districtLabel },
  unconfirmedCount: { fontSize: 11, color: COLORS.brandDeep },
  liveCount: { fontSize: 14, color: COLORS.card },
});
