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
const CLOSED_HOURS =
  /^"?(?:permanently )?(?:closed|off|ferm[ée]|зачинено)(?: (?:since|depuis) .+| définitivement)?"?$/i;
const CLOSED_NAME = /[([](?:permanently )?(?:closed|ferm[ée]|зачинено)[)\]]| - closed$/i;
const CLOSED_STATUS = /closed|ferm[ée]|зачинено|inactive|revoked|surrendered/i;

export const STANDING_FIELDS = {
  closed: ["disused", "abandoned", "demolished", "closed", "is closed", "permanently closed"],
  closedOn: ["date closed", "end_date"],
  status: ["operating status", "business status", "status"],
  formerKind: LIFECYCLE.map((prefix) => `${prefix}:amenity`),
  otherUse: [
    ...["shop", "highway", "leisure", "tourism", "club", "office", "craft", "healthcare"],
    ...["railway", "public_transport", "natural", "waterway", "boundary", "landuse", "man_made"],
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
    (Boolean(closedOn) && !(parseInstant(closedOn, "UTC") > now)) ||
    (Boolean(formerKind) && !kindCellOf(record) && !openingHours)
  );
}

/**
 * Why a record that names no kind may be no bar, as `{ reason, isCertain }`. In a mere list of bars
 * an uncertain reason means nothing, since a bar can also sell tobacco, or reopen.
 */
export function doubtAbout(record, lacksAmenity) {
  const { formerKind, otherUse, shape = "", hasAllTags, placeCategory } = record;
  // Overpass, Foursquare and Overture list every sort of place, and would have named a bar.
  const isCertain = hasAllTags || placeCategory !== undefined || /line|region/i.test(shape);
  if (formerKind) return { reason: SKIPPED.closed, isCertain };
  return isCertain || otherUse || lacksAmenity
    ? { reason: SKIPPED.notNightlife, isCertain }
    : undefined;
}
