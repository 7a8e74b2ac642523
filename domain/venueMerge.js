import { MONDAY_FIRST, periodsOn } from "./listedHours.js";

// How two curators' edits of one venue come together.

const SETS = ["musicStyles", "clientele"];

const fieldsPart = (...fields) => {
  const read = (venue) => Object.fromEntries(fields.map((field) => [field, venue[field]]));
  return { read, copy: read };
};

const dayPart = (weekday) => ({
  read: ({ openingHours }) =>
    periodsOn(openingHours, weekday).map(({ open, close, openEnd }) => [open, openEnd || close]),
  copy: (source, { openingHours }) => ({
    openingHours: [
      ...openingHours.filter((period) => period.weekday !== weekday),
      ...periodsOn(source.openingHours, weekday),
    ],
  }),
});

// What changes as a whole. One curator's address with another's pin would be nobody's.
const PARTS = new Map([
  ...["name", "kind", "dressCode"].map((field) => [field, fieldsPart(field)]),
  ["place", fieldsPart("address", "lat", "lon")],
  ...MONDAY_FIRST.map((weekday) => [weekday, dayPart(weekday)]),
]);

/** A `part` is "name", "kind", "dressCode", "place" or a weekday's number. */
export function differIn(part, one, other) {
  const { read } = PARTS.get(part);
  return JSON.stringify(read(one)) !== JSON.stringify(read(other));
}

export const withPartOf = (source, part, venue) => ({
  ...venue,
  ...PARTS.get(part).copy(source, venue),
});

/** Both edits of `base` as one. In the `conflicts`, parts that both changed differently, it is mine. */
export function mergeVenues(base, mine, theirs) {
  let merged = { ...mine };
  for (const field of SETS) {
    const isIn = (venue, value) => venue[field].includes(value);
    merged[field] = [...new Set([...theirs[field], ...mine[field]])].filter(
      (value) => !isIn(base, value) || (isIn(mine, value) && isIn(theirs, value)),
    );
  }

  const conflicts = [];
  for (const part of PARTS.keys()) {
    if (!differIn(part, base, theirs)) continue;
    if (!differIn(part, base, mine)) merged = withPartOf(theirs, part, merged);
    else if (differIn(part, mine, theirs)) conflicts.push(part);
  }
  return { merged, conflicts };
}

/** The fields of `edited` that say something else than the venue's, whatever their order. */
export function changedFields(venue, edited) {
  const isChanged = ([field, value]) => {
    if (field === "openingHours") return MONDAY_FIRST.some((day) => differIn(day, venue, edited));
    if (!SETS.includes(field)) return value !== venue[field];
    return String([...value].sort()) !== String([...venue[field]].sort());
  };
  return Object.fromEntries(Object.entries(edited).filter(isChanged));
}
