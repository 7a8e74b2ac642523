import { DIGITS, SUFFIX } from "../../geocoder/houseNumber.js";
import { isCyrillic } from "../../geocoder/streetName.js";
import { POSITION_FIELDS, POSITION_NEED, placeInCity } from "../position.js";
import { SKIPPED } from "../skipped.js";
import { STREET_ADDRESS_FIELDS, streetAddressOf } from "../streetAddress.js";

export const ADDRESS_COLUMNS = {
  fields: { ...STREET_ADDRESS_FIELDS, ...POSITION_FIELDS },
  shown: Object.keys(STREET_ADDRESS_FIELDS),
  needs: [[["number", "street"], ["address"], ["tags"]], POSITION_NEED],
};

const MAX_STREET_LENGTH = 150;
const MAX_NUMBER_LENGTH = 30;
// France's registers give this number to a place that has no door.
const NO_NUMBER = "99999";
const NUMBER_FIRST = new RegExp(
  String.raw`^(?<number>${DIGITS}(?:-?\p{L}| ?(?:bis|ter|quater))?),? (?<street>[^,]+)`,
  "iu",
);
const NUMBER_AFTER_COMMA = new RegExp(
  String.raw`(?:^|, ?)(?<street>[^,]*\p{L}[^,]*), ?(?:(?:будинок|буд\.?|б\.|№) ?)?` +
    String.raw`(?<number>(?!\d{5})${DIGITS}(?:${SUFFIX})?(?: ?к\p{L}*\.? ?\d+)?)(?:,|$)`,
  "iu",
);
const NUMBER_LAST = new RegExp(
  `(?:^|, ?)(?<street>[^,]+?) (?<number>${DIGITS}(?:${SUFFIX})?)(?:,|$)`,
  "iu",
);

/** A record as an address point, or `{ skipped }` with the reason. */
export function addressOfRecord(record, city) {
  const parts = streetAddressOf(record);
  const { number, street } = parts.street ? parts : splitAddress(record.address ?? "");
  if (!street || street.length > MAX_STREET_LENGTH) return { skipped: SKIPPED.noStreet };
  if (!/\d/.test(number) || number === NO_NUMBER || number.length > MAX_NUMBER_LENGTH) {
    return { skipped: SKIPPED.noNumber };
  }
  const place = placeInCity(record, city);
  return place.skipped ? place : { number, street, postcode: parts.postcode, ...place };
}

function splitAddress(text) {
  if (text.length > 2 * MAX_STREET_LENGTH) return {};
  // In Ukraine, digits in front are a postcode or part of the street's name.
  const layouts = isCyrillic(text)
    ? [NUMBER_AFTER_COMMA, NUMBER_LAST, NUMBER_FIRST]
    : [NUMBER_FIRST, NUMBER_AFTER_COMMA, NUMBER_LAST];
  const layout = layouts.find((pattern) => pattern.test(text));
  return layout ? text.match(layout).groups : { street: text };
}
