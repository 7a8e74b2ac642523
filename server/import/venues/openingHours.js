import OpeningHours from "opening_hours";
import { venueInput } from "#domain/inputs.js";
import { DAY_MINUTES, minutesOfClock } from "#domain/time.js";
import { parseJsonCell } from "../tags.js";

const MAX_LENGTH = 4000;
const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const MONTH = "(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)";
const DAY = `(?:${WEEKDAYS.join("|")})`;
const DAYS = `(?:PH|${DAY}(?:-${DAY})?)`;
const SPAN = String.raw`[0-2]\d:[0-5]\d-[0-4]\d:[0-5]\d`;
const RULE = new RegExp(
  `(?<joiner>^|; |, | )(?:(?<days>${DAYS}(?:,${DAYS})*) )?(?<spans>${SPAN}(?:(?:, ?| )${SPAN})*|off|closed)`,
  "gy",
);
const HALF_DAY_TIME = /\b(1[0-2]|0?[1-9])(?:[:.](\d\d))? ?([ap])\.?m\b\.?/gi;
// A week of hours cannot hold a day off such as Christmas, and is right for the rest of the year.
const DATES_OFF = new RegExp(String.raw`; ?(?:${MONTH} \d\d?,? ?)+(?:off|closed)`, "g");
// The library reads public holidays only given a country. They are dropped, so any will do.
const ANY_COUNTRY = { address: { country_code: "fr" } };

/**
 * Weekly periods from OpenStreetMap's notation, or from a JSON list of them. Whatever a week
 * cannot say for certain (seasons, open ends, comments) gives undefined, never a guess.
 */
export function parseOpeningHours(text) {
  if (text.length > MAX_LENGTH) return undefined;
  const periods = text.startsWith("[") ? parseJsonCell(text) : periodsOfText(text);
  return venueInput.shape.openingHours.safeParse(periods).data;
}

function periodsOfText(text) {
  const spelled = text
    .replace(DATES_OFF, "")
    .replace("24/7", "00:00-24:00")
    .replace(/(\d) ?h ?(\d\d)?(?![a-z])/gi, (_, hour, minutes = "00") => `${hour}:${minutes}`)
    .replace(/[; ]+$/, "");
  // Most exports are in the standard form already, and the library takes a millisecond a text.
  const rules = rulesOf(spelled) ?? rulesOf(standardise(spelled));
  return rules ? weekOf(rules) : undefined;
}

// The library knows day names in many languages. Its own evaluation is of no use here, because it
// cuts "Sa 18:00-02:00; Su off" at midnight, whereas those hours belong to Saturday.
function standardise(text) {
  if (!hasPlainTimes(text)) return "";
  try {
    return new OpeningHours(text.replace(HALF_DAY_TIME, toFullDay), ANY_COUNTRY).prettifyValue();
  } catch {
    return "";
  }
}

// The library would read "5-11pm" as 05:00 to 23:00.
function hasPlainTimes(text) {
  const rest = text.replace(HALF_DAY_TIME, "");
  return !/\d/.test(rest === text ? text.replace(/\d+[:.] ?\d\d/g, "") : rest);
}

const toFullDay = (_, hour, minutes = "00", half) =>
  `${(hour % 12) + (/p/i.test(half) ? 12 : 0)}:${minutes}`;

function rulesOf(text) {
  const matches = [...text.matchAll(RULE)];
  const isWhole = text !== "" && matches.map(([match]) => match).join("") === text;
  return isWhole ? matches.map((match) => match.groups) : undefined;
}

function weekOf(rules) {
  // After other rules, times without days may mean those rules' days or every day.
  if (rules.slice(1).some((rule) => !rule.days)) return undefined;
  const week = WEEKDAYS.map(() => []);
  for (const { joiner, days = "Su-Sa", spans } of rules) {
    const periods = (spans.match(new RegExp(SPAN, "g")) ?? []).map(periodOf);
    if (periods.includes(undefined)) return undefined;
    // A rule after a semicolon replaces its days' hours, and one after a comma adds to them.
    const adds = joiner !== "; " && periods.length > 0;
    for (const day of weekdaysOf(days)) week[day] = adds ? [...week[day], ...periods] : periods;
  }
  const periods = week.flatMap((day, weekday) => day.map((period) => ({ weekday, ...period })));
  return periods.length > 0 ? periods : undefined;
}

function weekdaysOf(days) {
  const ranges = days.split(",").filter((range) => range !== "PH");
  return new Set(
    ranges.flatMap((range) => {
      const [first, last = first] = range.split("-").map((day) => WEEKDAYS.indexOf(day));
      return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
    }),
  );
}

// A closing time may run on past 24:00, as in 18:00-26:00.
function periodOf(span) {
  const [open, close] = span.split("-");
  if (minutesOfClock(close) - minutesOfClock(open) > DAY_MINUTES) return undefined;
  const hour = String(Number(close.slice(0, 2)) % 24).padStart(2, "0");
  return { open, close: hour + close.slice(2) };
}
