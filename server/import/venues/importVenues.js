import { selectVenues } from "../../venues/queries.js";
import { SKIPPED, countIn } from "../skipped.js";
import { planImport } from "./plan.js";
import { readVenueFile } from "./readVenueFile.js";
import { addCredits, addVenues, updateVenues } from "./store.js";

const OSM_CREDIT = "© OpenStreetMap contributors";

/** Adds and updates a city's venues from a file. Nothing is written until all of it has been read. */
export async function importVenues(db, city, file, options) {
  const { credit, now, onStore } = options;
  const { venues, skipped, notes, fromOsm } = await readVenueFile(city, file, options);
  const rows = await selectVenues(db, city.id).execute();
  const { additions, updates, unchanged } = planImport(venues, rows);

  // The credit goes first, so that an interrupted import shows no venue without it.
  await addCredits(db, city, [fromOsm && OSM_CREDIT, credit?.trim()].filter(Boolean));
  const updateShare = updates.length / (updates.length + additions.length);
  await updateVenues(db, city.id, updates, {
    now,
    onProgress: (done) => onStore?.(done * updateShare),
  });
  const added = await addVenues(db, city.id, additions, {
    now,
    lastNumber: rows.at(-1)?.number ?? 0,
    onProgress: (done) => onStore?.(updateShare + done * (1 - updateShare)),
  });

  const duplicates = venues.length - added - updates.length - unchanged.length;
  if (duplicates > 0) countIn(skipped, SKIPPED.duplicate, duplicates);
  const withHours = venues.filter((venue) => venue.openingHours?.length > 0).length;
  return { added, updated: updates.length, unchanged: unchanged.length, skipped, notes, withHours };
}
