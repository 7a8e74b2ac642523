import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  Easing,
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { COLORS, RADII } from "../../constants/theme";
import CityTime from "./CityTime";
import { LAST_STEP, clampStep, stepsAtOffset } from "./geometry";
import WheelHour from "./WheelHour";

const DRAG_PER_STEP = 52;
// Bars are drawn against the night's peak, but a quiet night must still look low.
const LOWEST_PEAK = 45;
const COAST_SECONDS = 0.16;
const SETTLE = { duration: 320, easing: Easing.out(Easing.cubic) };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];
const NUDGES = {
  increment: 1,
  decrement: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};

/** `hours` holds a { label, score } per step; `score` is how busy the area in view will be. */
export default function HourWheel({ hours, step, cityTime, onChange }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const position = useSharedValue(step);
  const grabbedAt = useSharedValue(0);
  const announced = useRef(step);

  function announce(next) {
    if (next === announced.current) return;
    announced.current = next;
    Haptics.selectionAsync().catch(() => {});
    onChange(next);
  }

  useAnimatedReaction(
    () => Math.round(position.get()),
    (next, before) => {
      if (before !== null && next !== before) scheduleOnRN(announce, next);
    },
  );

  // The step also changes from outside, as when the clock reaches a new hour.
  useEffect(() => {
    if (step === announced.current) return;
    announced.current = step;
    position.set(step);
  }, [step, position]);

  const settleOn = (target) => {
    "worklet";
    position.set(withTiming(clampStep(Math.round(target)), SETTLE));
  };
  const drag = Gesture.Pan()
    .activeOffsetX([-6, 6])
    .onStart(() => {
      cancelAnimation(position);
      grabbedAt.set(position.get());
    })
    .onUpdate(({ translationX }) =>
      position.set(clampStep(grabbedAt.get() - translationX / DRAG_PER_STEP)),
    )
    .onEnd(({ velocityX }) =>
      settleOn(position.get() - (velocityX * COAST_SECONDS) / DRAG_PER_STEP),
    );
  const tap = Gesture.Tap().onEnd(({ x }) =>
    settleOn(position.get() + stepsAtOffset(x - width / 2)),
  );
  const tallest = Math.max(LOWEST_PEAK, ...hours.map(({ score }) => score));
  const nudge = (name) => name in NUDGES && onChange(clampStep(step + NUDGES[name]));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        focusable
        accessibilityRole="adjustable"
        aria-label={t("wheel.label")}
        aria-valuemin={0}
        aria-valuemax={LAST_STEP}
        aria-valuenow={step}
        aria-valuetext={hours[step].label}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        onKeyDown={({ key }) => nudge(key)}
        style={styles.wheel}
      >
        <View style={styles.window} />
        <CityTime text={cityTime} position={position} />
        {hours.map(({ label, score }, index) => (
          <WheelHour
            key={index}
            index={index}
            label={label}
            score={score}
            fullness={score / tallest}
            position={position}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { height: 66, alignItems: "center", overflow: "hidden" },
  window: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 84,
    borderRadius: RADII.field,
    backgroundColor: COLORS.brandTint,
  },
});
