import { DIGITS } from "../../geocoder/houseNumber.js";
import { POSITION_FIELDS, POSITION_NEED, placeInCity } from "../position.js";
import { SKIPPED } from "../skipped.js";
import { STREET_ADDRESS_FIELDS, streetAddressOf } from "../streetAddress.js";

export const ADDRESS_COLUMNS = {
  fields: { ...STREET_ADDRESS_FIELDS, ...POSITION_FIELDS },
  needs: [[["number", "street"], ["address"], ["tags"]], POSITION_NEED],
};

const MAX_STREET_LENGTH = 150;
const MAX_NUMBER_LENGTH = 30;
const NUMBER = String.raw`(?<number>${DIGITS}(?:-?\p{L}| ?(?:bis|ter|quater))?)`;
const ONE_CELL_LAYOUTS = [
  `^${NUMBER},? (?<street>[^,]+)`,
  `^(?<street>[^,]+?),? ${NUMBER}(?:,|$)`,
].map((layout) => new RegExp(layout, "iu"));

/** A record as an address point, or `{ skipped }` with the reason. */
export function addressOfRecord(record, city) {
  const parts = streetAddressOf(record);
  const { number, street } = parts.street ? parts : splitAddress(record.address ?? "");
  if (!street || street.length > MAX_STREET_LENGTH) return { skipped: SKIPPED.noStreet };
  if (!/\d/.test(number) || number.length > MAX_NUMBER_LENGTH) return { skipped: SKIPPED.noNumber };
  const place = placeInCity(record, city);
  return place.skipped ? place : { number, street, postcode: parts.postcode, ...place };
}

function splitAddress(text) {
  const layout = ONE_CELL_LAYOUTS.find((pattern) => pattern.test(text));
  return layout ? text.match(layout).groups : { street: text };
}
