import { WHEEL_STEPS } from "@nightlife/domain/time.js";

export const LAST_STEP = WHEEL_STEPS - 1;
export const WHEEL_HEIGHT = 66;
/** The upper part, where the hours turn. */
export const DIAL_HEIGHT = 29;
const SPACING = 44;
// The chosen hour is drawn large, and pushes its neighbours this much further out.
const CENTRE_ROOM = 22;

export function clampStep(step) {
  "worklet";
  return Math.max(0, Math.min(LAST_STEP, step));
}

export function offsetOfSteps(steps) {
  "worklet";
  return steps * SPACING + Math.max(-1, Math.min(1, steps)) * CENTRE_ROOM;
}

export function stepsAtOffset(offset) {
  "worklet";
  return (Math.sign(offset) * Math.max(0, Math.abs(offset) - CENTRE_ROOM)) / SPACING;
}
