import { NIGHT_STARTS_AT, usualHoursOf } from "#domain/kindDefaults.js";
import { DAY_MINUTES, clockOfMinutes, minutesOfClock } from "#domain/time.js";
import { WEEKDAYS } from "./dayNames.js";

const WEEKEND_NIGHTS = [5, 6];
const MAX_HANDOVER_MINUTES = 120;
const DAWN = NIGHT_STARTS_AT * 60;
const [SMALL_HOURS, MORNING, AFTERNOON, EVENING, LATE] = [2, 8, 13, 20, 22].map(
  (hour) => hour * 60,
);

/** The periods of rules, each the `{ joiner, days, spans }` texts; undefined if uncertain. */
export function weekOf(texts) {
  // After other rules' days, times without any may mean those days or every day.
  const firstWithDays = texts.findIndex((rule) => rule.days);
  if (firstWithDays >= 0 && texts.slice(firstWithDays).some((rule) => !rule.days)) return undefined;

  const rules = texts.map(ruleOf);
  if (!rules.every((rule) => rule.spans.every(isPlausible))) return undefined;
  if (rules.some(mayBeHappyHour)) return undefined;
  const periods = withTailsJoined(rules.reduce(applyRule, [])).map(periodOf);
  return periods.length > 0 ? periods.sort((a, b) => a.weekday - b.weekday) : undefined;
}

function ruleOf({ joiner, days = "Su-Sa", spans }, rule) {
  const weekdays = weekdaysOf(days);
  const times = spans === "off" ? [] : spans.split(/[, ]+/).map(minutesOf).map(inItsNight);
  return {
    weekdays,
    isAdditional: joiner !== "; ",
    spans: weekdays.flatMap((day) => times.map((time) => ({ rule, day, ...time }))),
  };
}

function weekdaysOf(days) {
  const ranges = days.split(",").filter((range) => range !== "PH");
  const weekdays = ranges.flatMap((range) => {
    const [first, last = first] = range.split("-").map((day) => WEEKDAYS.indexOf(day));
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
  return [...new Set(weekdays)];
}

// An open end lasts a bar's usual night. Not so 18:00-04:00+, which is longer, or a café's 20:00+.
function minutesOf(span) {
  const [start, stated] = span.match(/\d\d:\d\d/g).map(minutesOfClock);
  const after = (minute) => (minute <= start ? minute + DAY_MINUTES : minute);
  const usual = after(minutesOfClock(usualHoursOf("other")[1]));
  const end = after(stated);
  const openEnd = span.endsWith("+") && (stated === undefined || (end >= LATE && end < usual));
  return { start, end: openEnd ? usual : end, openEnd };
}

// In 17:00-24:00,00:00-02:00 the second half is on the next day.
function inItsNight(time, at, times) {
  if (time.start > 0 || times[at - 1]?.end !== DAY_MINUTES) return time;
  return { ...time, start: DAY_MINUTES, end: time.end + DAY_MINUTES };
}

function isPlausible({ start, end, openEnd }) {
  // 11:30-10:00 is an evening on a twelve-hour clock sooner than a day and a night.
  const lacksHalfDay =
    start < AFTERNOON && end > DAY_MINUTES + MORNING && end - start < DAY_MINUTES;
  const opensAfterUsualClose = openEnd && start >= SMALL_HOURS && start < DAWN;
  return (
    start <= DAY_MINUTES && end - start <= DAY_MINUTES && !lacksHalfDay && !opensAfterUsualClose
  );
}

// As an exception, the ", Mo-Fr 17:00-20:00" after a whole week's nights would close Friday's.
function mayBeHappyHour({ isAdditional, spans }, at, rules) {
  const nights = rules
    .slice(0, at)
    .flatMap((rule) => rule.spans)
    .filter(isWeekendEvening);
  return (
    isAdditional &&
    spans.some((span) => span.end <= EVENING && nights.some((night) => overlap(night, span)))
  );
}

// By the standard, a rule after a semicolon replaces its days, and one after a comma adds to them.
function applyRule(week, { weekdays, isAdditional, spans }, _, rules) {
  const sameDays = week.filter((span) => weekdays.includes(span.day));
  const otherDays = week.filter((span) => !weekdays.includes(span.day));
  const untouched = sameDays.filter((old) => !spans.some((span) => overlap(old, span)));
  const adds =
    spans.length > 0 &&
    (isAdditional || (untouched.length === sameDays.length && meansToAdd(spans, sameDays, rules)));
  const own = isAdditional ? spans.map((span) => carryingOn(sameDays, span)) : spans;
  return [...otherDays, ...(adds ? untouched : []), ...own];
}

// A span that starts as another nearly ends lengthens it: 10:00-24:00, Fr 23:00-05:00.
function carryingOn(earlier, span) {
  const before = earlier.find(
    (old) =>
      overlap(old, span) && old.end - span.start <= MAX_HANDOVER_MINUTES && old.end < span.end,
  );
  return before ? { ...span, start: Math.min(before.start, span.start) } : span;
}

// Mappers often write a semicolon for a comma. Nobody lists hours only to erase them.
function meansToAdd(spans, erased, rules) {
  const isReplacedAfter = (rule, day) =>
    rules.slice(rule + 1).some((later) => !later.isAdditional && later.weekdays.includes(day));
  return (
    spans.every(isTail) ||
    (erased.every(isTail) && spans.some((span) => Math.abs(span.end - DAY_MINUTES) <= 1)) ||
    erased.some(isWeekendEvening) ||
    erased.some(({ rule }) => rules[rule].weekdays.every((day) => isReplacedAfter(rule, day)))
  );
}

const overlap = (a, b) => a.day === b.day && a.start < b.end && b.start < a.end;

const isWeekendEvening = ({ day, end }) => WEEKEND_NIGHTS.includes(day) && end > EVENING;

const isTail = ({ start, end }) => start % DAY_MINUTES === 0 && end - start < AFTERNOON;

const weekdayOf = ({ day, start }) => (day + Math.floor(start / DAY_MINUTES)) % 7;

// A night written in two halves, up to midnight (or 23:59) and from it, is one period.
function withTailsJoined(week) {
  const spans = new Set(week.map((span) => ({ ...span })));
  for (const tail of [...spans].filter(isTail)) {
    const end = DAY_MINUTES + tail.end - tail.start;
    const evening = [...spans].find(
      (span) =>
        span !== tail &&
        (span.day + 1) % 7 === weekdayOf(tail) &&
        span.end >= DAY_MINUTES - 1 &&
        end - span.start < DAY_MINUTES,
    );
    if (!evening) continue;
    if (end > evening.end) Object.assign(evening, { end, openEnd: tail.openEnd });
    spans.delete(tail);
  }
  return [...spans];
}

const periodOf = (span) => ({
  weekday: weekdayOf(span),
  open: clockOfMinutes(span.start),
  close: clockOfMinutes(span.end),
  ...(span.openEnd && { openEnd: true }),
});
