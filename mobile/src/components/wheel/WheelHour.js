import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from "react-native-reanimated";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, COLORS, FONTS, RADII } from "../../constants/theme";
import { offsetOfSteps } from "./geometry";

const TALLEST_BAR = 24;

function WheelHour({ index, label, score, fullness, position }) {
  const { i18n } = useTranslation();
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetOfSteps(index - position.get()) }],
  }));
  const emphasis = useAnimatedStyle(() => {
    const away = Math.abs(index - position.get());
    return {
      color: interpolateColor(away, [0, 1, 2], [COLORS.brandDeep, COLORS.inkSoft, COLORS.muted]),
      transform: [{ scale: interpolate(away, [0, 1, 2], [1, 0.62, 0.54], "clamp") }],
    };
  });
  const bar = {
    height: 3 + fullness * TALLEST_BAR,
    backgroundColor: score > 0 ? BAND_COLORS[bandOf(score)].fill : COLORS.border,
  };
  return (
    <Animated.View style={[styles.hour, place]}>
      <Animated.Text
        allowFontScaling={false}
        style={[styles.label, index === 0 && i18n.language === "uk" && styles.cyrillic, emphasis]}
      >
        {label}
      </Animated.Text>
      <View style={[styles.bar, bar]} />
    </Animated.View>
  );
}

export default memo(WheelHour);

const styles = StyleSheet.create({
  hour: {
    position: "absolute",
    top: 3,
    bottom: 6,
    width: 90,
    alignItems: "center",
    justifyContent: "space-between",
    pointerEvents: "none",
  },
  label: { fontFamily: FONTS.heading, fontSize: 23, lineHeight: 28 },
  cyrillic: { fontFamily: FONTS.heavy, fontSize: 21 },
  bar: { width: 30, borderRadius: RADII.bar },
});
