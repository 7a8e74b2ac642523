import { CLIENTELES, DRESS_CODES, KINDS, MUSIC_STYLES } from "./traits.js";

export const FILTER_GROUPS = [
  { key: "kinds", field: "kind", values: KINDS },
  { key: "musicStyles", field: "musicStyles", values: MUSIC_STYLES },
  { key: "dressCodes", field: "dressCode", values: DRESS_CODES },
  { key: "clientele", field: "clientele", values: CLIENTELES },
];

export const NO_FILTERS = {
  kinds: [],
  musicStyles: [],
  dressCodes: [],
  clientele: [],
  openOnly: false,
};

export function activeFilterCount(filters) {
  return FILTER_GROUPS.reduce((count, { key }) => count + filters[key].length, +filters.openOnly);
}

/** A test of a venue's traits: OR within a group, AND across groups. */
export function traitTest(filters) {
  const groups = FILTER_GROUPS.filter(({ key }) => filters[key].length > 0);
  return (venue) =>
    groups.every(({ key, field }) =>
      valuesOf(venue, field).some((value) => filters[key].includes(value)),
    );
}

/** For each chip, how many venues have its value and pass the other groups. */
export function chipCounts(venues, filters) {
  return Object.fromEntries(
    FILTER_GROUPS.map(({ key, field, values }) => {
      const counts = Object.fromEntries(values.map((value) => [value, 0]));
      for (const venue of venues.filter(traitTest({ ...filters, [key]: [] }))) {
        for (const value of valuesOf(venue, field)) counts[value] += 1;
      }
      return [key, counts];
    }),
  );
}

function valuesOf(venue, field) {
  return typeof venue[field] === "string" ? [venue[field]] : venue[field];
}

/** Whether any venue says something that a group could filter by. */
export const isListedAnywhere = ({ field }, venues) =>
  venues.some((venue) => valuesOf(venue, field).some((value) => value !== "none"));
