// Intl is no option: some phones lack Europe/Kyiv.
import moment from "moment-timezone";

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAY_MINUTES = 24 * 60;
export const WEEK_MINUTES = 7 * DAY_MINUTES;
export const WEEK_SLOTS = 7 * 24;
export const WHEEL_STEPS = 13;
/** How far apart two servers' clocks may be, and both be right. */
export const CLOCK_SKEW_MS = MINUTE_MS;

// 1 January 1970 was a Thursday, and weeks start on Sunday.
const EPOCH_WEEK_MINUTE = 4 * DAY_MINUTES;

const zones = new Map();

export const isTimeZone = (name) => moment.tz.zone(name) !== null;

/** Whether a mark lies in the future, which only a wrong clock can have made. */
export const isAhead = (instant, now) => instant > now + CLOCK_SKEW_MS;

/** An ISO 8601 time, on the city's wall clock unless it has an offset. NaN if it is not one. */
export const parseInstant = (text, zone) => moment.tz(text, moment.ISO_8601, true, zone).valueOf();

export const toIso = (instant) => new Date(instant).toISOString();

/** Minutes since Sunday 00:00 on the city's wall clock. */
export function weekMinuteOf(instant, zone) {
  return (Math.floor(wallTime(instant, zone) / MINUTE_MS) + EPOCH_WEEK_MINUTE) % WEEK_MINUTES;
}

/** Hours since Sunday 00:00 on the city's wall clock: the key of history and forecasts. */
export const slotOf = (instant, zone) => Math.floor(weekMinuteOf(instant, zone) / 60);

export const weekdayOf = (instant, zone) => Math.floor(slotOf(instant, zone) / 24);

export const hourStartOf = (instant, zone) => instant - (wallTime(instant, zone) % HOUR_MS);

/** The present hour and the next twelve, in real hours, so a clock change skips or repeats one. */
export function wheelHourStarts(instant, zone) {
  const first = hourStartOf(instant, zone);
  return Array.from({ length: WHEEL_STEPS }, (_, step) => first + step * HOUR_MS);
}

export const formatClock = (instant, zone) => wallIso(instant, zone).slice(11, 16);

/** YYYY-MM-DD on the city's calendar. */
export const formatDate = (instant, zone) => wallIso(instant, zone).slice(0, 10);

export const minutesOfClock = (clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));

export const clockOfMinutes = (minutes) => toIso(minutes * MINUTE_MS).slice(11, 16);

/** The instant at which the city's wall clock shows a weekday and time, in the week of `near`. */
export function instantInWeek(near, zone, weekday, clock) {
  const minutes = minutesOfClock(clock);
  const day = moment.tz(near, zone).day(weekday).startOf("day");
  return day.set({ hour: Math.floor(minutes / 60), minute: minutes % 60 }).valueOf();
}

/** The instant at which a clock in UTC would show what the city's shows. */
export function wallTime(instant, zone) {
  // Finding a zone by its name takes moment ten times as long as finding its offset.
  if (!zones.has(zone)) zones.set(zone, moment.tz.zone(zone));
  return instant - zones.get(zone).utcOffset(instant) * MINUTE_MS;
}

function wallIso(instant, zone) {
  return toIso(wallTime(instant, zone));
}
