import { withUsualCloses } from "#domain/schedule.js";
import { columnsOf } from "../../venues/rows.js";
import { identityOfRow, importedAsOf } from "./identity.js";
import { matchToStored } from "./matching.js";

const BLANKS = { address: "", openingHours: [], musicStyles: [], clientele: [], dressCode: "none" };
const BLANK_COLUMNS = columnsOf(BLANKS);
const LISTED_FIELDS = ["address", "openingHours"];

/**
 * What a file does to a city's stored rows: the `additions`, and `updates` and `archivals`, each of
 * a `row` with the fields `given` and the `changes` that they make. The rest is only counted.
 */
export function planImport(venues, rows, city, { archiveMissing }) {
  const unlisted = new Map(rows.map((row) => [row.id, row]));
  const matches = matchToStored(venues, rows.map(storedVenueOf));
  const blanks = blanksStatedBy(venues);
  const plan = { additions: [], updates: [], unchanged: 0 };

  for (const venue of venues) {
    const given = givenFields(venue, blanks);
    const row = unlisted.get(matches.get(venue)?.id);
    unlisted.delete(row?.id);
    if (!row) {
      plan.additions.push(
        withUsualCloses({ kind: "other", sourceId: null, ...BLANKS, ...given }, city),
      );
    } else if (row.importedAs) {
      const update = updateOf(row, fittedTo(row, given, city));
      if (update.changes) plan.updates.push(update);
      else plan.unchanged++;
    }
  }

  const missing = [...unlisted.values()]
    .filter((row) => row.importedAs)
    .map((row) => updateOf(row, { status: "archived" }))
    .filter(({ changes }) => changes);
  return { ...plan, missing, archivals: archiveMissing ? missing : [] };
}

/** How much of what the city's map has a plan would take away. */
export function lossesOf({ updates, archivals }, rows) {
  const isShown = (row) => row.status === "active";
  const lossOf = (what, field) => {
    const has = (row) => isShown(row) && row[field] !== BLANK_COLUMNS[field];
    const loses = ({ row, changes }) => has(row) && !has({ ...row, ...changes });
    return {
      what,
      had: rows.filter(has).length,
      lost: [...updates, ...archivals].filter(loses).length,
    };
  };
  return [
    { what: "venues", had: rows.filter(isShown).length, lost: archivals.length },
    lossOf("venues' hours", "openingHours"),
    lossOf("venues' addresses", "address"),
  ];
}

/** The columns that a file's fields would change, leaving a curator's alone; undefined if none. */
export function changesTo(row, given) {
  const edited = JSON.parse(row.editedFields);
  const changes = Object.entries(columnsOf(given)).filter(
    ([field, value]) => value !== row[field] && !edited.includes(field),
  );
  return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

// A kind that a curator chose says nothing of what the file called the venue.
const storedVenueOf = (row) => ({
  status: row.status,
  ...identityOfRow(row),
  kind: JSON.parse(row.editedFields).includes("kind") ? "other" : row.kind,
});

const updateOf = (row, given) => ({ row, given, changes: changesTo(row, given) });

// Open ends follow the kind that the venue will have, which may be a curator's.
function fittedTo(row, given, city) {
  const { kind } = changesTo(row, { kind: given.kind ?? row.kind }) ?? row;
  const openingHours = given.openingHours ?? JSON.parse(row.openingHours);
  return withUsualCloses({ ...given, kind, openingHours }, city);
}

// A file that gives some venue's hours says that the others' are unknown. One that gives none
// says nothing about hours, and so must not erase those that another file gave.
const blanksStatedBy = (venues) =>
  Object.fromEntries(
    LISTED_FIELDS.filter((field) => venues.some((venue) => venue[field] !== undefined)).map(
      (field) => [field, BLANKS[field]],
    ),
  );

function givenFields(venue, blanks) {
  const given = { status: "active", importedAs: importedAsOf(venue), ...blanks };
  for (const field in venue) if (venue[field] !== undefined) given[field] = venue[field];
  return given;
}
