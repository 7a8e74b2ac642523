import { scoreOfLevel } from "./levels.js";
import { isOpenAt, isOpenInSlot } from "./schedule.js";
import { HOUR_MS, MINUTE_MS, slotOf, weekMinuteOf } from "./time.js";

export const LIVE_WINDOW_MS = 90 * MINUTE_MS;
const REPORTERS_TO_GO_LIVE = 2;

// `place` is { schedule, zone, hasLearned(slot) }; a report is { level, reportedAt, reporterKey }.

/** { score, reportCount } at an instant, or null when too few people have reported. */
export function liveScoreAt(place, reports, instant) {
  return weightedMean(reports, instant, countsFrom(place, instant));
}

/** What an ended hour adds to history: the live score at its last open moment, or null. */
export function historySample(place, reports, hourStart) {
  if (!place.schedule.assumed && !isOpenInSlot(place.schedule, slotOf(hourStart, place.zone))) {
    return null;
  }
  const hourEnd = hourStart + HOUR_MS;
  const instant = lastOpenUntil(place, hourEnd, hourStart) ?? hourEnd;
  // A report made at that very instant already belongs to what follows.
  const earlier = reports.filter((report) => report.reportedAt < instant);
  return weightedMean(earlier, instant, countsFrom(place, instant - 1))?.score ?? null;
}

function weightedMean(reports, instant, notBefore) {
  const reporters = new Set();
  let reportCount = 0;
  let total = 0;
  let weights = 0;
  for (const { level, reportedAt, reporterKey } of reports) {
    // Whole milliseconds keep the sums exact, so a half rounds up and never down.
    const weight = LIVE_WINDOW_MS - Math.max(0, instant - reportedAt);
    if (weight <= 0 || reportedAt < notBefore) continue;
    reporters.add(reporterKey);
    reportCount += 1;
    total += weight * scoreOfLevel(level);
    weights += weight;
  }
  if (reporters.size < REPORTERS_TO_GO_LIVE) return null;
  return { score: Math.round(total / weights), reportCount };
}

// While a venue is closed, the crowd that was there before it closed has gone home.
function countsFrom(place, instant) {
  if (isOpen(place, instant)) return -Infinity;
  const minuteStart = instant - (instant % MINUTE_MS);
  return lastOpenUntil(place, minuteStart, instant - LIVE_WINDOW_MS) ?? -Infinity;
}

// Walks real minutes, since wall-clock arithmetic is an hour out across a clock change.
function lastOpenUntil(place, from, backTo) {
  for (let end = from; end > backTo; end -= MINUTE_MS) {
    if (isOpen(place, end - MINUTE_MS)) return end;
  }
  return null;
}

function isOpen({ schedule, zone, hasLearned }, instant) {
  const weekMinute = weekMinuteOf(instant, zone);
  return isOpenAt(
    schedule,
    weekMinute,
    schedule.assumed && hasLearned(Math.floor(weekMinute / 60)),
  );
}
