import { WEEKDAYS, withStandardDays } from "./dayNames.js";

const DAY = String.raw`\b(?:${WEEKDAYS.join("|")}|PH)\b`;
const anyOf = (words) => new RegExp(String.raw`(?<![\p{L}\d])(?:${words})(?!\p{L})`, "giu");

// How people write hours, where the library does not follow them.
const WORDS = [
  [/_/g, " "],
  [anyOf("tous les jours|7j?/7|daily|every ?day|щодня|щоденно"), "Mo-Su"],
  [anyOf("24/7|24h?/24|цілодобово"), "00:00-24:00"],
  [anyOf("minuit|midnight"), "24:00"],
  [anyOf("midi|noon"), "12:00"],
  [anyOf("ouvert|open|from|du|de|les?|з|Jan-Dec:?"), ""],
  [anyOf("à|au|to|до|по"), "-"],
  [anyOf("et|and"), ","],
  [anyOf("ferm[ée]|closed|off|вихідний"), "off"],
  [/(\d) ?h ?(\d\d)?(?![a-z])/gi, (_, hour, minutes = "00") => `${hour}:${minutes} `],
];
const PUNCTUATION = [
  [new RegExp(`(${DAY})[ .:]+`, "g"), "$1 "],
  [/ +/g, " "],
  [/ ?(?:[-–—]|=>) ?/g, "-"],
  [new RegExp(`(${DAY}) ?[ ,&] ?(?=${DAY})`, "g"), "$1,"],
  [/Mo-Su,(?! |PH)/g, ""],
  [new RegExp(String.raw`(?<=[\d+]|off|[ap]m) ?[ ,/|] ?(?=${DAY})`, "gi"), ", "],
  [/^[;, ]+|[;,. ]+$/g, ""],
];

/** Brings hours as people write them close to OpenStreetMap's notation. */
export const respell = (text) => apply(PUNCTUATION, withStandardDays(apply(WORDS, text)));

const apply = (table, text) => table.reduce((result, row) => result.replace(...row), text);
