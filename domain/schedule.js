import { NIGHT_STARTS_AT, usualHoursOf } from "./kindDefaults.js";
import { DAY_MINUTES, WEEK_MINUTES, minutesOfClock } from "./time.js";

const MAX_OPEN_END_MINUTES = 21 * 60;
const assumedSchedules = new Map();

/**
 * When a venue is open, as flat [start, end) pairs of week minutes.
 * `assumed` marks the usual hours of its kind, standing in for unknown ones.
 */
export function scheduleOf(venue, city) {
  if (venue.openingHours.length > 0) return { assumed: false, spans: spansOf(venue.openingHours) };
  const key = `${venue.kind} ${city.closesBy}`;
  if (!assumedSchedules.has(key)) {
    assumedSchedules.set(key, { assumed: true, spans: spansOf(assumedHours(venue.kind, city)) });
  }
  return assumedSchedules.get(key);
}

// `learned` says that the hour has enough history, which outranks assumed hours but not listed ones.
export function isOpenAt(schedule, weekMinute, learned) {
  return isOpenWithin(schedule, weekMinute, weekMinute + 1, learned);
}

export function isOpenInSlot(schedule, slot, learned) {
  return isOpenWithin(schedule, slot * 60, slot * 60 + 60, learned);
}

function isOpenWithin({ assumed, spans }, from, to, learned) {
  if (assumed && learned) return true;
  for (let i = 0; i < spans.length; i += 2) {
    if (spans[i] < to && spans[i + 1] > from) return true;
  }
  return false;
}

function spansOf(openingHours) {
  const spans = [];
  for (const { weekday, open, close } of openingHours) {
    const opens = minutesOfClock(open);
    const length = (minutesOfClock(close) - opens + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
    const start = weekday * DAY_MINUTES + opens;
    spans.push(start, start + length);
    // Saturday night runs on into the start of the week.
    if (start + length > WEEK_MINUTES) spans.push(0, start + length - WEEK_MINUTES);
  }
  return spans;
}

/** A period as the city's `closesBy` cuts it short, or null if that leaves nothing. */
export function withinCurfew({ open, close }, { closesBy }) {
  if (!closesBy || intoNight(closesBy) >= closingMinute(open, close)) return { open, close };
  return intoNight(closesBy) > intoNight(open) ? { open, close: closesBy } : null;
}

/** A venue whose periods with an open end close when its kind usually does. */
export function withUsualCloses(venue, city) {
  if (!venue.openingHours.some((period) => period.openEnd)) return venue;
  const openingHours = venue.openingHours.map((period) => {
    if (!period.openEnd) return period;
    const { open } = period;
    const [, usual] = usualHoursOf(venue.kind);
    // One that opens after that would last nearly a day.
    const isTooLong = closingMinute(open, usual) - minutesOfClock(open) > MAX_OPEN_END_MINUTES;
    const close = isTooLong ? period.close : usual;
    return { ...period, close: withinCurfew({ open, close }, city)?.close ?? close };
  });
  return { ...venue, openingHours };
}

function assumedHours(kind, city) {
  const [open, close] = usualHoursOf(kind);
  const period = withinCurfew({ open, close }, city);
  return period ? Array.from({ length: 7 }, (_, weekday) => ({ weekday, ...period })) : [];
}

function intoNight(clock) {
  const minutes = minutesOfClock(clock);
  return minutes > NIGHT_STARTS_AT * 60 ? minutes : minutes + DAY_MINUTES;
}

function closingMinute(open, close) {
  return minutesOfClock(close) + (close <= open ? DAY_MINUTES : 0);
}
