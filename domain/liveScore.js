import { scoreOfLevel } from "./levels.js";
import { isOpenAt, isOpenInSlot } from "./schedule.js";
import { HOUR_MS, MINUTE_MS, isAhead, slotOf, toIso, weekMinuteOf } from "./time.js";

export const LIVE_WINDOW_MS = 90 * MINUTE_MS;
// A report's exact time would help to tell who made it.
export const PUBLISHED_TIME_STEP_MS = 5 * MINUTE_MS;

// `place` is { schedule, zone, hasLearned(slot) }; a report is { level, reportedAt, reporterKey }.

/**
 * All that is published of a venue's reports at an instant: `live` from two people or more,
 * `unconfirmed` from one, or neither.
 */
export function newsAt(place, reports, instant) {
  const counted = stillCounting(reports, instant, countsFrom(place, instant));
  if (counted.length === 0) return {};
  const newest = counted.reduce((a, b) => (b.reportedAt > a.reportedAt ? b : a));
  const reportedAt = toIso(newest.reportedAt - (newest.reportedAt % PUBLISHED_TIME_STEP_MS));
  const score = liveScore(counted, instant);
  return score === null
    ? { unconfirmed: { level: newest.level, reportedAt } }
    : { live: { score, reportCount: counted.length, reportedAt } };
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
  return liveScore(stillCounting(earlier, instant, countsFrom(place, instant - 1)), instant);
}

export const areFromOnePerson = (reports) =>
  reports.every(({ reporterKey }) => reporterKey === reports[0].reporterKey);

function stillCounting(reports, instant, notBefore) {
  return reports.filter(
    ({ reportedAt }) =>
      reportedAt > instant - LIVE_WINDOW_MS &&
      reportedAt >= notBefore &&
      !isAhead(reportedAt, instant),
  );
}

function liveScore(reports, instant) {
  if (areFromOnePerson(reports)) return null;
  let total = 0;
  let weights = 0;
  for (const { level, reportedAt } of reports) {
    // Whole milliseconds keep the sums exact, so a half rounds up and never down.
    const weight = LIVE_WINDOW_MS - Math.max(0, instant - reportedAt);
    total += weight * scoreOfLevel(level);
    weights += weight;
  }
  return Math.round(total / weights);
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
