import { createColumns } from "../columns.js";
import { readRecords } from "../files/records.js";
import { SKIPPED, countIn, formatCount, requireUsableRows } from "../skipped.js";
import { createIdentityIndex } from "./identity.js";
import { VENUE_COLUMNS, createVenueReader, isFromOsm } from "./venueOfRecord.js";

const MAX_MEGABYTES = 100;
const MAX_VENUES = 100_000;

/** A file's distinct venues in the city, with counts of the rows and the values left out. */
export async function readVenueFile(city, file, { kind, column, encoding, onRead }) {
  const result = { venues: [], skipped: {}, notes: {}, fromOsm: false };
  const venueOf = createVenueReader(city, kind, (note) => countIn(result.notes, note));
  const seen = createIdentityIndex();
  const columns = createColumns(VENUE_COLUMNS, column);
  const options = { encoding, maxMegabytes: MAX_MEGABYTES, onProgress: onRead };
  await readRecords(file, columns, options, (record) => {
    result.fromOsm ||= isFromOsm(record);
    const venue = venueOf(record);
    if (venue.skipped) return countIn(result.skipped, venue.skipped);
    if (seen.has(venue)) return countIn(result.skipped, SKIPPED.duplicate);
    seen.add(venue);
    if (result.venues.push(venue) > MAX_VENUES) {
      throw new Error(`The file is over the limit of ${formatCount(MAX_VENUES)} venues`);
    }
  });
  requireUsableRows(result.venues.length, result.skipped, city);
  return result;
}
