// What a venue reads, and what that rests on: { reading, grade, lean, live?, unconfirmed? }.
import { CLOSED, NO_DATA } from "./levels.js";
import { isOpenAt } from "./schedule.js";

// Grades of evidence, the best highest.
export const TYPICAL = 0;
export const LEAN = 1;
export const OWN_HISTORY = 2;
export const LIVE = 3;
export const GRADE_NAMES = ["typical", "lean", "history", "live"];

export const NO_EVIDENCE = { reading: NO_DATA, grade: TYPICAL, lean: 0 };
const NOTABLE_LEAN = 10;

/** Whether a reading comes from the venue's own crowd, and not from its kind's. */
export const isKnown = (grade) => grade >= OWN_HISTORY;

export const forecastGrade = (learned, lean) => (learned ? OWN_HISTORY : lean ? LEAN : TYPICAL);

/** "busier", "quieter", or null for a lean that is too slight to mention. */
export function leanNameOf(lean) {
  if (Math.abs(lean) < NOTABLE_LEAN) return null;
  return lean > 0 ? "busier" : "quieter";
}

/** What a venue reads at this minute, from the evidence for this hour and the news of its crowd. */
export function evidenceNow(schedule, weekMinute, { reading, grade, lean }, { live, unconfirmed }) {
  if (live) return { reading: live.score, grade: LIVE, lean: 0, live };
  if (reading >= 0 && !isOpenAt(schedule, weekMinute, grade === OWN_HISTORY)) {
    return { reading: CLOSED, grade: TYPICAL, lean: 0, unconfirmed };
  }
  return { reading, grade, lean, unconfirmed };
}
