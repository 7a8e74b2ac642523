import { StyleSheet, Text, View } from "react-native";
import { COLORS, FONTS, RADII } from "../../constants/theme";
import Tappable from "../ui/Tappable";

export const SHORTCUT_WIDTH = 62;

/** A button to an hour of the wheel; plain words while there is nowhere to go. */
export default function WheelShortcut({ caption, text, onPress }) {
  const words = (
    <>
      <Text allowFontScaling={false} numberOfLines={2} style={styles.caption}>
        {caption}
      </Text>
      <Text allowFontScaling={false} style={[styles.text, onPress && styles.offer]}>
        {text}
      </Text>
    </>
  );
  return onPress ? (
    <Tappable style={[styles.tile, styles.button]} onPress={onPress}>
      {words}
    </Tappable>
  ) : (
    <View style={styles.tile}>{words}</View>
  );
}

const styles = StyleSheet.create({
  tile: { width: SHORTCUT_WIDTH, height: 52, alignItems: "center", justifyContent: "center" },
  button: { borderRadius: RADII.field, backgroundColor: COLORS.fill },
  caption: {
    fontFamily: FONTS.bold,
    fontSize: 10,
    lineHeight: 12,
    textAlign: "center",
    color: COLORS.inkSoft,
  },
  text: {
    fontFamily: FONTS.heavy,
    fontSize: 11,
    lineHeight: 18,
    textAlign: "center",
    color: COLORS.ink,
  },
  offer: { fontSize: 14, color: COLORS.brandDeep },
});
