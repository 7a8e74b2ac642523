import { selectVenues } from "../../venues/queries.js";
import { checkLosses } from "../losses.js";
import { SKIPPED, countIn } from "../skipped.js";
import { lossesOf, planImport } from "./plan.js";
import { readVenueFile } from "./readVenueFile.js";
import { addCredits, addVenues, updateVenues } from "./store.js";

const OSM_CREDIT = "© OpenStreetMap contributors";

/** Adds and updates a city's venues from a file. Nothing is written until all of it has been read. */
export async function importVenues(db, city, file, options) {
  const { venues, skipped, notes, fromOsm } = await readVenueFile(city, file, options);
  const rows = await selectVenues(db, city.id).execute();
  const plan = planImport(venues, rows, city, options);
  const objection = checkLosses(lossesOf(plan, rows), options);

  let added = plan.additions.length;
  if (!options.dryRun) {
    // The credit goes first, so that an interrupted import shows no venue without it.
    await addCredits(db, city, [fromOsm && OSM_CREDIT, options.credit?.trim()].filter(Boolean));
    added = await applyPlan(db, city, plan, { ...options, lastNumber: rows.at(-1)?.number ?? 0 });
  }

  const { updates, unchanged, missing, archivals } = plan;
  const duplicates = venues.length - added - updates.length - unchanged;
  if (duplicates > 0) countIn(skipped, SKIPPED.duplicate, duplicates);
  return {
    ...{ added, updated: updates.length, unchanged, skipped, notes, plan, objection },
    ...{ missing: missing.length, archived: archivals.length, read: venues.length },
    withHours: venues.filter((venue) => venue.openingHours?.length > 0).length,
    withoutKind: venues.filter((venue) => !venue.kind).length,
  };
}

async function applyPlan(
  db,
  city,
  { additions, updates, archivals },
  { now, lastNumber, onStore },
) {
  const changed = [...updates, ...archivals];
  const share = changed.length / (changed.length + additions.length);
  await updateVenues(db, city.id, changed, { now, onProgress: (done) => onStore?.(done * share) });
  const onProgress = (done) => onStore?.(share + done * (1 - share));
  return addVenues(db, city.id, additions, { now, lastNumber, onProgress });
}
