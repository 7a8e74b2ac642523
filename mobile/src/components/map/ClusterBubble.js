import { StyleSheet, Text, View } from "react-native";
import { BAND_COLORS, FONTS, MAP_COLORS, RADII } from "../../constants/theme";

export default function ClusterBubble({ count, band }) {
  const { fill, glow } = BAND_COLORS[band];
  return (
    <View collapsable={false} style={[styles.bubble, { borderColor: fill }]}>
      <Text allowFontScaling={false} style={[styles.count, { color: glow }]}>
        {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    backgroundColor: MAP_COLORS.bubble,
    alignItems: "center",
    justifyContent: "center",
  },
  count: { fontFamily: FONTS.heading, fontSize: 10.5 },
});
