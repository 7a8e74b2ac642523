import OpeningHours from "opening_hours";
import { readClock } from "#domain/clockEntry.js";
import { venueInput } from "#domain/inputs.js";
import { DAY_MS } from "#domain/time.js";
import { parseJsonCell } from "../tags.js";
import { MONTHS, WEEKDAYS } from "./dayNames.js";
import { respell } from "./spelling.js";
import { weekOf } from "./week.js";

const MAX_LENGTH = 4000;
const DAY = `(?:${WEEKDAYS.join("|")})`;
const DAYS = `(?:PH|${DAY}(?:-${DAY})?)`;
const CLOCK = String.raw`[0-4]\d:[0-5]\d`;
const SPAN = String.raw`${CLOCK}(?:-${CLOCK}\+?|\+)`;
const RULE = new RegExp(
  `(?<joiner>^|; |, | )(?:(?<days>${DAYS}(?:,${DAYS})*) )?(?<spans>${SPAN}(?:(?:, ?| )${SPAN})*|off)`,
  "gy",
);
const OFF_WITHOUT_DAYS = new RegExp(String.raw`(?<!${DAYS} )\boff\b`);
const HALF_DAY_TIME = /\b(?:1[0-2]|0?[1-9])(?:[:.]\d\d)? ?[ap]\.?m\b\.?/gi;
const BREAK = new RegExp(
  String.raw`(?:^|;|(?<=\d|off),) ?(?!Mar:? \D)((?:(?:${MONTHS.join("|")})[-\d, ]{0,20}){1,24}):? (?:off|closed)`,
  "gi",
);
// A week of hours cannot hold Christmas or a summer break, and is right for the rest of the year.
const MAX_BREAK_DAYS = 70;
const ANY_YEAR = [new Date(2027, 0), new Date(2028, 0)];
// The library reads public holidays only given a country. They are dropped, so any will do.
const ANY_COUNTRY = { address: { country_code: "fr" } };

/**
 * Weekly periods from OpenStreetMap's notation, or from a JSON list of them. Whatever a week
 * cannot say for certain (seasons, comments) gives undefined, never a guess.
 */
export function parseOpeningHours(text) {
  if (text.length > MAX_LENGTH) return undefined;
  const periods = text.startsWith("[") ? parseJsonCell(text) : periodsOfText(text);
  return venueInput.shape.openingHours.safeParse(periods).data;
}

function periodsOfText(text) {
  const breaks = [...text.matchAll(BREAK)].map(([, dates]) => dates).join("; ");
  if (breaks && !isShortBreak(breaks)) return undefined;
  const spelled = respell(text.replace(BREAK, ""));
  // "Closed Monday, Tue-Sun 5pm-2am" does not tell where the closed days end.
  if (OFF_WITHOUT_DAYS.test(spelled)) return undefined;
  // Most texts are in the standard form by now, and the library takes a millisecond each.
  const rules = rulesOf(spelled) ?? rulesOf(standardise(spelled));
  return rules && weekOf(rules);
}

const isShortBreak = (dates) =>
  readWithLibrary(dates)?.getOpenDuration(...ANY_YEAR)[0] <= MAX_BREAK_DAYS * DAY_MS;

// The library's own evaluation is of no use here, because it cuts "Sa 18:00-02:00; Su off" at
// midnight, whereas those hours belong to Saturday.
function standardise(text) {
  // School holidays are a season, and the library would print that it lacks their dates.
  if (!hasPlainTimes(text) || /\bSH\b/i.test(text)) return "";
  return readWithLibrary(text.replace(HALF_DAY_TIME, readClock))?.prettifyValue() ?? "";
}

function readWithLibrary(text) {
  try {
    return new OpeningHours(text, ANY_COUNTRY);
  } catch {
    return undefined;
  }
}

// The library would read "5-11pm" as 05:00 to 23:00.
function hasPlainTimes(text) {
  const rest = text.replace(HALF_DAY_TIME, "");
  return !/\d/.test(rest.replace(rest === text ? /\d+[:.] ?\d\d/g : /24:00|12:00/g, ""));
}

function rulesOf(text) {
  const matches = [...text.matchAll(RULE)];
  const isWhole = text !== "" && matches.map(([match]) => match).join("") === text;
  return isWhole ? matches.map((match) => match.groups) : undefined;
}
