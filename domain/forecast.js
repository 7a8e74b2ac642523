import { typicalScore } from "./kindDefaults.js";
import { isOpenInSlot } from "./schedule.js";

export const KEPT_SAMPLES = 8;
const SAMPLES_TO_LEARN = 3;

export const withSample = (samples, score) => [...samples, score].slice(-KEPT_SAMPLES);

/** The median of a slot's history, or null while there is too little to go by. */
export function learnedScore(samples) {
  if (samples.length < SAMPLES_TO_LEARN) return null;
  const sorted = [...samples].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

export function forecastScore(kind, schedule, slot, learned) {
  if (!isOpenInSlot(schedule, slot, learned !== null)) return 0;
  return learned ?? typicalScore(kind, slot);
}
