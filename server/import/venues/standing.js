import { parseInstant } from "#domain/time.js";
import { isYes } from "../columns.js";
import { SKIPPED } from "../skipped.js";
import { kindCellOf } from "./kinds.js";

// Whether a record is of a bar that exists.

const LIFECYCLE = [
  ...["disused", "abandoned", "demolished", "destroyed", "razed", "removed", "ruins", "ruined"],
  ...["was", "former", "old", "closed", "historic", "vacant", "dismantled", "no", "not"],
  ...["proposed", "planned", "construction"],
];
const FOR_GOOD = "(?:permanently|définitivement)";
const SHUT = `(?:${FOR_GOOD} )?(?:closed|ferm[ée]e?|зачинено|закрито)(?: ${FOR_GOOD})?`;
const CLOSED_HOURS = new RegExp(
  `^"?(?:(?:Mo-Su|Lundi-Dimanche|24/7) )?(?:${SHUT}|off)(?: (?:since |depuis |").+)?"?$`,
  "i",
);
const CLOSED_NAME = new RegExp(String.raw`[([]${SHUT}[)\]]| - ${SHUT}$`, "i");
const CLOSED_STATUS = new RegExp(`${SHUT}|inactive|revoked|surrendered`, "i");

export const STANDING_FIELDS = {
  closed: [
    ...["disused", "abandoned", "demolished", "demolished:building", "razed:building"],
    ...["closed", "is closed", "permanently closed"],
  ],
  // Yelp's word for being in business.
  isOpen: ["is_open"],
  // Overture's, which every one of its places has.
  names: ["names"],
  closedOn: ["date closed", "end_date"],
  status: ["operating status", "business status", "status"],
  formerKind: LIFECYCLE.map((prefix) => `${prefix}:amenity`),
  otherUse: [
    ...["shop", "highway", "leisure", "tourism", "club", "office", "craft", "healthcare"],
    ...["railway", "public_transport", "natural", "waterway", "boundary", "landuse", "man_made"],
    ...["place", "historic", "barrier", "route"],
  ],
  shape: ["geo shape"],
};

export function isClosed(record, now) {
  const { name = "", openingHours = "", status = "", closed, closedOn, formerKind } = record;
  return (
    isYes(closed) ||
    CLOSED_HOURS.test(openingHours) ||
    CLOSED_NAME.test(name) ||
    CLOSED_STATUS.test(status) ||
    record.isOpen === "0" ||
    (/\d/.test(closedOn) && !(parseInstant(closedOn, "UTC") > now)) ||
    (Boolean(formerKind) && !kindCellOf(record) && !openingHours)
  );
}

// A tag's value, since a list's own "Place" column names a district.
export const hasOtherUse = ({ otherUse = "no" }) =>
  otherUse !== "no" && /^[a-z_;]+$/.test(otherUse);

/**
 * Why a record that names no kind may be no bar, as `{ reason, isCertain }`. In a mere list of bars
 * an uncertain reason means nothing, since a bar can also sell tobacco, or reopen.
 */
export function doubtAbout(record, lacksAmenity) {
  const { formerKind, names = "", shape = "", hasAllTags, placeCategory } = record;
  // Overpass, Foursquare and Overture list every sort of place, and would have named a bar.
  const isCertain =
    hasAllTags ||
    placeCategory !== undefined ||
    names.includes('"primary"') ||
    /line|region/i.test(shape);
  if (formerKind) return { reason: SKIPPED.closed, isCertain };
  return isCertain || hasOtherUse(record) || lacksAmenity
    ? { reason: SKIPPED.notNightlife, isCertain }
    : undefined;
}
