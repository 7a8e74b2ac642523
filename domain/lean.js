// A lean is how far a venue tends to differ from what is typical for its kind: see docs/scores.md.
import { nightOf, nightNumberOf, typicalScore } from "./kindDefaults.js";
import { scoreOfLevel } from "./levels.js";
import { areFromOnePerson } from "./liveScore.js";
import { DAY_MS, WEEK_SLOTS, slotOf } from "./time.js";

export const LEAN_WINDOW_MS = 8 * 7 * DAY_MS;
const SIGMA_HOURS = 1.5;
// The kind's own weight, which keeps a report or two from being taken at their word.
const PRIOR_WEIGHT = 0.7;
const [SAME_NIGHT, LIKE_NIGHT, UNLIKE_NIGHT] = [1, 0.4, 0.05];
const FRIDAY = 5;

const SLOTS = Array.from({ length: WEEK_SLOTS }, (_, slot) => nightOf(slot));
const bearings = [];

/**
 * A venue's lean for each slot of the week, from its reports of the 8 weeks before `hourStart`.
 * Null unless two people made them, so that nobody moves a venue alone.
 */
export function weekOfLeans({ kind, zone }, reports, hourStart) {
  const counted = reports.filter(
    ({ reportedAt }) => reportedAt < hourStart && reportedAt >= hourStart - LEAN_WINDOW_MS,
  );
  if (areFromOnePerson(counted)) return null;

  const surprises = new Float64Array(WEEK_SLOTS);
  const weights = new Float64Array(WEEK_SLOTS);
  for (const [from, { surprise, weight }] of surprisesBySlot(kind, zone, counted)) {
    const bearing = bearingOf(from);
    for (let slot = 0; slot < WEEK_SLOTS; slot++) {
      surprises[slot] += bearing[slot] * surprise;
      weights[slot] += bearing[slot] * weight;
    }
  }
  return new Int8Array(WEEK_SLOTS).map((_, slot) => {
    const typical = typicalScore(kind, slot);
    const lean = Math.round(surprises[slot] / (PRIOR_WEIGHT + weights[slot]));
    return Math.max(-typical, Math.min(100 - typical, lean));
  });
}

// One person's reports on one night share the weight of one.
function surprisesBySlot(kind, zone, reports) {
  const outings = reports.map(
    ({ reporterKey, reportedAt }) => `${nightNumberOf(reportedAt, zone)} ${reporterKey}`,
  );
  const counts = new Map();
  for (const outing of outings) counts.set(outing, (counts.get(outing) ?? 0) + 1);

  const bySlot = new Map();
  reports.forEach(({ level, reportedAt }, at) => {
    const slot = slotOf(reportedAt, zone);
    const share = 1 / counts.get(outings[at]);
    const sums = bySlot.get(slot) ?? { surprise: 0, weight: 0 };
    sums.surprise += share * (scoreOfLevel(level) - typicalScore(kind, slot));
    sums.weight += share;
    bySlot.set(slot, sums);
  });
  return bySlot;
}

// How much a report made in one slot says about each slot of the week.
function bearingOf(slot) {
  const from = SLOTS[slot];
  bearings[slot] ??= Float64Array.from(SLOTS, ({ night, hour }) => {
    const alike = night >= FRIDAY === from.night >= FRIDAY ? LIKE_NIGHT : UNLIKE_NIGHT;
    const nearness = Math.exp(-(((hour - from.hour) / SIGMA_HOURS) ** 2) / 2);
    return nearness * (night === from.night ? SAME_NIGHT : alike);
  });
  return bearings[slot];
}
