import { namesOfCity } from "#domain/cityNames.js";
import { foldText } from "#domain/text.js";
import { DIGITS, SUFFIX } from "./houseNumber.js";
import { isCyrillic, parseStreetName } from "./streetName.js";
import { CITY_QUALIFIERS } from "./vocabulary.js";

// Five digits in front are a house number in Los Angeles, unless they start with 0 as Kyiv's do.
const POSTCODE = /(?:(?<=[ ,])\d{5}|^0\d{4})(?=(?:-\d{4})?(?:[ ,.]|$))/;
const UNIT = /(?:#|(?<!\p{L})(?:apt|unit|suite|ste|кв|оф|офіс)\.?) ?\d+\p{L}?(?=[ ,]|$)/gu;
const NUMBER_SIGN = /(?<!\p{L})(?:будинок|буд\.?|№|n[°º]) ?(?=\d)/gu;
const LONE_NUMBER = `${DIGITS}(?:${SUFFIX})?`;
const COMMA_AFTER_NUMBER = new RegExp(`^(${LONE_NUMBER}) ?,`, "u");
const COMMA_BEFORE_NUMBER = new RegExp(`, ?(?=${LONE_NUMBER} ?(?:,|$))`, "u");

// In order of trust. A lone letter is first taken as part of the street, as in "100 E Main St".
const LAYOUTS = [
  `(?<number>${DIGITS}) (?<street>.+)`,
  `(?<number>${DIGITS}${SUFFIX}) (?<street>.+)`,
  `(?<street>.+)`,
  `(?<street>.+?) (?<number>${LONE_NUMBER})`,
].map((layout) => new RegExp(`^${layout}$`, "u"));

/**
 * A typed address as its postcode, whether it names another town, and its `{ number, street }` readings.
 * Only the city's streets can tell whether "Avenue 54" or "Quai de Paris" ends with its name.
 */
export function parseAddress(text, city) {
  const plain = tidy(foldText(text).replace(UNIT, "").replace(NUMBER_SIGN, ""));
  const parts = plain
    .replace(POSTCODE, ",")
    .replace(COMMA_AFTER_NUMBER, "$1 ")
    .replace(COMMA_BEFORE_NUMBER, " ")
    .split(",")
    .map(tidy);
  const line =
    parts.find((part) => parseStreetName(part).type) ??
    parts.find((part) => /\d/.test(part)) ??
    parts[0];
  const cityNames = namesOfCity(city).map(foldText);
  const readings = [line, ...withoutCity(line, cityNames)]
    .flatMap((version) => LAYOUTS.map((layout) => version.match(layout)?.groups))
    .filter((reading) => reading && !cityNames.includes(reading.street));
  const namesOtherPlace = parts.some((part) => part !== line && isOtherPlace(part, cityNames));
  return { postcode: plain.match(POSTCODE)?.[0], namesOtherPlace, readings };
}

function isOtherPlace(part, cityNames) {
  const rest = cityNames.reduce((text, name) => text.replace(name, ""), part);
  return rest.split(/[ .]/).some((word) => /^\p{L}/u.test(word) && !CITY_QUALIFIERS.has(word));
}

/** An address as its country writes it. Any part but the street may be missing. */
export function formatAddress({ number, street, postcode }) {
  const line = isCyrillic(street) ? [street, number] : [`${number ?? ""} ${street}`.trim()];
  return [...line, postcode].filter(Boolean).join(", ");
}

function withoutCity(line, cityNames) {
  return cityNames.flatMap((name) => {
    if (line.startsWith(`${name} `)) return [line.slice(name.length + 1)];
    const at = `${line} `.lastIndexOf(` ${name} `);
    return at > 0 ? [line.slice(0, at)] : [];
  });
}

const tidy = (text) => text.replace(/\s+/g, " ").replace(/^ | $|\.$/g, "");
