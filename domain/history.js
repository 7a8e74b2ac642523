// A venue's history is a Map from a slot of the week to { samples, lastHourStart }.
import { learnedScore, withSample } from "./forecast.js";
import { LIVE_WINDOW_MS, historySample } from "./liveScore.js";
import { DAY_MS, HOUR_MS, hourStartOf, slotOf } from "./time.js";

/** A slot's entry once an hour has ended, or null if that hour adds nothing. */
export function entryAfterHour({ schedule, zone }, history, reports, hourStart) {
  const slot = slotOf(hourStart, zone);
  // The night that the clocks go back, one slot comes twice.
  if (hourStart - history.get(slot)?.lastHourStart < DAY_MS) return null;
  const samplesAt = (anySlot) => history.get(anySlot)?.samples ?? [];
  const hasLearned = (anySlot) => learnedScore(samplesAt(anySlot)) !== null;
  const sample = historySample({ schedule, zone, hasLearned }, reports, hourStart);
  return sample === null
    ? null
    : { slot, samples: withSample(samplesAt(slot), sample), lastHourStart: hourStart };
}

/** The history that a venue's reports, oldest first, give for the hours that start before `until`. */
export function historyFrom(place, reports, until) {
  const history = new Map();
  let hourStart = -Infinity;
  for (let first = 0, end = 0; ; hourStart += HOUR_MS) {
    while (reports[first]?.reportedAt <= hourStart - LIVE_WINDOW_MS) first++;
    if (first === reports.length) return history;
    hourStart = Math.max(hourStart, hourStartOf(reports[first].reportedAt, place.zone));
    if (hourStart >= until) return history;
    while (reports[end]?.reportedAt < hourStart + HOUR_MS) end++;
    const entry = entryAfterHour(place, history, reports.slice(first, end), hourStart);
    if (entry) history.set(entry.slot, entry);
  }
}
