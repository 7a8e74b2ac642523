import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { COLORS, FONTS } from "../../constants/theme";
import { offsetOfSteps } from "./geometry";

const STEPS_BEFORE_NOW = 1.7;

/** The city's day and time, which the phone's own clock may not show. It rides ahead of Now. */
export default function CityTime({ text, position }) {
  const place = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetOfSteps(-STEPS_BEFORE_NOW - position.get()) }],
  }));
  return (
    <Animated.Text allowFontScaling={false} style={[styles.time, place]}>
      {text}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({
  time: {
    position: "absolute",
    top: 15,
    width: 90,
    textAlign: "right",
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: 18,
    color: COLORS.muted,
    pointerEvents: "none",
  },
});
