import * as Haptics from "expo-haptics";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import {
  Easing,
  cancelAnimation,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { WHEEL_STEPS } from "@nightlife/domain/time.js";
import { COLORS, RADII } from "../../constants/theme";
import { DIAL_HEIGHT, LAST_STEP, WHEEL_HEIGHT, clampStep, stepsAtOffset } from "./geometry";
import NightShape from "./NightShape";
import WheelHour from "./WheelHour";

const DRAG_PER_STEP = 52;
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

/** `hours` holds a { clock, score } per step; `score` is how busy the area in view will be. */
export default function HourWheel({ hours, step, width, onChange }) {
  const { t } = useTranslation();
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
    .withTestId("wheel")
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
  const tap = Gesture.Tap().onEnd(({ x, y }) =>
    settleOn(
      y < DIAL_HEIGHT
        ? position.get() + stepsAtOffset(x - width / 2)
        : Math.floor((x / width) * WHEEL_STEPS),
    ),
  );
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
        aria-valuetext={step === 0 ? t("wheel.now") : hours[step].clock}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nudge(nativeEvent.actionName)}
        onKeyDown={({ key }) => nudge(key)}
        style={[styles.wheel, { width }]}
      >
        <View style={styles.window} />
        {hours.map(({ clock }, index) => (
          <WheelHour
            key={index}
            index={index}
            label={index === 0 ? t("wheel.nowShort") : clock}
            position={position}
          />
        ))}
        <NightShape hours={hours} step={step} width={width} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  wheel: { height: WHEEL_HEIGHT, alignItems: "center", overflow: "hidden" },
  window: {
    position: "absolute",
    width: 84,
    height: DIAL_HEIGHT,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.brandTint,
  },
});
