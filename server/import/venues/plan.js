import { columnsOf } from "../../venues/rows.js";
import { createIdentityIndex, identityOfRow, importedAsOf } from "./identity.js";

const BLANKS = { address: "", openingHours: [], musicStyles: [], clientele: [], dressCode: "none" };

/**
 * Sorts a file's venues into `additions`, `updates` and `unchanged`.
 * One that a curator has already made by hand is in none of them.
 */
export function planImport(venues, rows) {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const stored = createIdentityIndex();
  for (const row of rows) stored.add(identityOfRow(row));
  const matches = matchToStored(venues, stored);
  const blanks = blanksStatedBy(venues);

  const plan = { additions: [], updates: [], unchanged: [] };
  for (const venue of venues) {
    const given = { ...blanks, ...givenFields(venue), importedAs: importedAsOf(venue) };
    const row = rowsById.get(matches.get(venue));
    if (row) plan[changesTo(row, given) ? "updates" : "unchanged"].push({ id: row.id, given });
    else if (stored.withSamePlace(venue).length === 0) {
      plan.additions.push({ ...BLANKS, kind: "other", sourceId: null, ...given });
    }
  }
  return plan;
}

/** The columns that a file's fields would change, leaving a curator's alone; undefined if none. */
export function changesTo(row, given) {
  const edited = JSON.parse(row.editedFields);
  const changes = Object.entries(columnsOf(given)).filter(
    ([field, value]) => value !== row[field] && !edited.includes(field),
  );
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

// Names and places go first, because an id may be a row number that the next export shifts.
function matchToStored(venues, stored) {
  const matches = new Map();
  const claimed = new Set();
  for (const find of [stored.withSamePlace, stored.withSameId]) {
    for (const venue of venues.filter((unmatched) => !matches.has(unmatched))) {
      const match = find(venue).find(({ id, isImported }) => isImported && !claimed.has(id));
      if (!match) continue;
      matches.set(venue, match.id);
      claimed.add(match.id);
    }
  }
  return matches;
}

// A file that gives some venue's hours says that the others' are unknown. One that gives none
// says nothing about hours, and so must not erase those that another file gave.
const blanksStatedBy = (venues) =>
  Object.fromEntries(
    Object.entries(BLANKS).filter(([field]) => venues.some((venue) => venue[field] !== undefined)),
  );

const givenFields = (venue) =>
  Object.fromEntries(Object.entries(venue).filter(([, value]) => value !== undefined));
