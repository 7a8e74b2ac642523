import { OWN_HISTORY, TYPICAL, forecastGrade } from "./evidence.js";
import { typicalScore } from "./kindDefaults.js";
import { CLOSED } from "./levels.js";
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

/** A venue's evidence for a slot of the week. A lean goes beside the reading, never into it. */
export function forecastOf({ kind, schedule }, slot, learned, lean) {
  if (!isOpenInSlot(schedule, slot, learned !== null))
    return { reading: CLOSED, grade: TYPICAL, lean: 0 };
  if (learned !== null) return { reading: learned, grade: OWN_HISTORY, lean: 0 };
  return { reading: typicalScore(kind, slot), grade: forecastGrade(false, lean), lean };
}

export const WHEEL_MEMBERS = ["forecasts", "ownHistory", "leans"];

/** A venue's entries in a /scores answer, from its evidence for each hour of the wheel. */
export function wheelRecordOf(hours) {
  const record = { forecasts: hours.map(({ reading }) => Math.max(0, reading)) };
  const learned = hours.reduce(
    (bits, { grade }, step) => bits | ((grade === OWN_HISTORY) << step),
    0,
  );
  if (learned > 0) record.ownHistory = learned;
  if (hours.some(({ lean }) => lean !== 0)) record.leans = hours.map(({ lean }) => lean);
  return record;
}
