// Listed opening hours, as people want to be told them.
import { isOpenAt, scheduleOf } from "./schedule.js";
import { DAY_MINUTES, WEEK_MINUTES, minutesOfClock } from "./time.js";

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/**
 * Whether a venue is `open` at a minute of the week, and `until` which minute that lasts. It may
 * lie past the week's end, and is null for ever. Null for hours that are only assumed.
 */
export function doorAt(schedule, weekMinute) {
  if (schedule.assumed) return null;
  const open = isOpenAt(schedule, weekMinute);
  const waits = schedule.spans
    .map((edge) => edge % WEEK_MINUTES)
    .filter((edge) => isOpenAt(schedule, edge) !== open)
    .map((edge) => (edge - weekMinute + WEEK_MINUTES) % WEEK_MINUTES);
  return { open, until: waits.length > 0 ? weekMinute + Math.min(...waits) : null };
}

/** Whether it opens or closes within this hour or the next. */
export function doorMovesSoon(schedule, weekMinute) {
  const until = doorAt(schedule, weekMinute)?.until ?? Infinity;
  return until <= weekMinute - (weekMinute % 60) + 120;
}

export const periodsOn = (openingHours, weekday) =>
  openingHours
    .filter((period) => period.weekday === weekday)
    .sort((a, b) => minutesOfClock(a.open) - minutesOfClock(b.open));

export const periodAt = (openingHours, weekMinute) =>
  openingHours.find((period) => isOpenAt(scheduleOf({ openingHours: [period] }), weekMinute));

/** The week from Monday, as runs of days with equal periods. One of them holds `tonight`. */
export function foldedWeek(openingHours, weekMinute) {
  // Past midnight, tonight is still the day on which the door opened.
  const tonight =
    periodAt(openingHours, weekMinute)?.weekday ?? Math.floor(weekMinute / DAY_MINUTES);
  const clocksOf = (periods) =>
    JSON.stringify(periods.map((period) => ({ ...period, weekday: 0 })));
  const runs = [];
  for (const weekday of MONDAY_FIRST) {
    const periods = periodsOn(openingHours, weekday);
    const last = runs.at(-1);
    if (last && clocksOf(last.periods) === clocksOf(periods)) last.weekdays.push(weekday);
    else runs.push({ weekdays: [weekday], periods });
  }
  return runs.map((run) => ({ ...run, tonight: run.weekdays.includes(tonight) }));
}
