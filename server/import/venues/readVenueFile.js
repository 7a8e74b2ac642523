import { createColumns } from "../columns.js";
import { readRecords } from "../files/records.js";
import { SKIPPED, countIn, formatCount, requireUsableRows } from "../skipped.js";
import { createIdentityIndex } from "./identity.js";
import { kindCellOf } from "./kinds.js";
import { doubtAbout, hasOtherUse, isClosed } from "./standing.js";
import { VENUE_COLUMNS, createVenueReader, isFromOsm } from "./venueOfRecord.js";

const MAX_MEGABYTES = 100;
const MAX_VENUES = 100_000;

/** A file's distinct venues in the city, with counts of the rows and the values left out. */
export async function readVenueFile(city, file, { kind, column, encoding, now, onRead }) {
  const result = { venues: [], skipped: {}, notes: {}, fromOsm: false };
  const venueOf = createVenueReader(city, kind, (note) => countIn(result.notes, note));

  const columns = createColumns(VENUE_COLUMNS, column);
  const options = { encoding, maxMegabytes: MAX_MEGABYTES, onProgress: onRead };
  const candidates = [];
  let unclassified = 0;
  let classified = 0;

  await readRecords(file, columns, options, (record) => {
    const fromOsm = isFromOsm(record);
    const namesKind = kindCellOf(record) !== "";
    result.fromOsm ||= fromOsm;
    if (namesKind || hasOtherUse(record) || record.formerKind) classified++;
    else if (record.name) unclassified++;

    if (isClosed(record, now)) return countIn(result.skipped, SKIPPED.closed);
    const doubt = namesKind ? undefined : doubtAbout(record, fromOsm && !kind);
    const venue = doubt?.isCertain ? { skipped: doubt.reason } : venueOf(record);
    if (venue.skipped) return countIn(result.skipped, venue.skipped);
    if (candidates.push({ venue, doubt }) > MAX_VENUES) {
      throw new Error(`The file is over the limit of ${formatCount(MAX_VENUES)} venues`);
    }
  });

  // A file that seldom says what its places are was picked by its publisher.
  const isListOfBars = classified < unclassified;
  const seen = createIdentityIndex();
  for (const { venue, doubt } of candidates) {
    if (doubt && !isListOfBars) countIn(result.skipped, doubt.reason);
    else if (seen.has(venue)) countIn(result.skipped, SKIPPED.duplicate);
    else {
      seen.add(venue);
      result.venues.push(venue);
    }
  }
  requireUsableRows(result.venues.length, result.skipped, city);
  return result;
}
