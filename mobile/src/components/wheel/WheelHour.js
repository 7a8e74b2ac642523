import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { interpolate, interpolateColor, useAnimatedStyle } from "react-native-reanimated";
import { COLORS, FONTS } from "../../constants/theme";
import { DIAL_HEIGHT, offsetOfSteps } from "./geometry";

function WheelHour({ index, label, position }) {
  const { i18n } = useTranslation();
  const turn = useAnimatedStyle(() => {
    const steps = index - position.get();
    const away = Math.abs(steps);
    return {
      color: interpolateColor(away, [0, 1], [COLORS.brandDeep, COLORS.inkSoft]),
      opacity: interpolate(away, [1, 1.8], [1, 0], "clamp"),
      transform: [
        { translateX: offsetOfSteps(steps) },
        { scale: interpolate(away, [0, 1], [1, 0.58], "clamp") },
      ],
    };
  });
  return (
    <Animated.Text
      allowFontScaling={false}
      style={[styles.label, index === 0 && i18n.language === "uk" && styles.cyrillic, turn]}
    >
      {label}
    </Animated.Text>
  );
}

export default memo(WheelHour);

const styles = StyleSheet.create({
  label: {
    position: "absolute",
    width: 90,
    textAlign: "center",
    fontFamily: FONTS.heading,
    fontSize: 22,
    lineHeight: DIAL_HEIGHT,
    pointerEvents: "none",
  },
  cyrillic: { fontFamily: FONTS.heavy, fontSize: 20 },
});
