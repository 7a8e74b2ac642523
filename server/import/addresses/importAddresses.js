import { countAddresses, replaceStreets } from "../../geocoder/store.js";
import { createStreetList } from "../../geocoder/streetList.js";
import { createColumns } from "../columns.js";
import { readRecords } from "../files/records.js";
import { checkLosses } from "../losses.js";
import { SKIPPED, countIn, formatCount, requireUsableRows } from "../skipped.js";
import { ADDRESS_COLUMNS, addressOfRecord } from "./addressOfRecord.js";

const MAX_MEGABYTES = 500;
const MAX_ADDRESSES = 3_000_000;

/** Replaces a city's addresses with a file's. Nothing is written until all of it has been read. */
export async function importAddresses(db, city, file, options) {
  const { column, encoding, dryRun, onRead, onStore } = options;
  const list = createStreetList();
  const skipped = {};
  let imported = 0;
  const columns = createColumns(ADDRESS_COLUMNS, column);
  const reading = { encoding, maxMegabytes: MAX_MEGABYTES, onProgress: onRead };
  await readRecords(file, columns, reading, (record) => {
    const address = addressOfRecord(record, city);
    if (address.skipped) countIn(skipped, address.skipped);
    else if (!list.add(address)) countIn(skipped, SKIPPED.duplicate);
    else if (++imported > MAX_ADDRESSES) {
      throw new Error(`The file is over the limit of ${formatCount(MAX_ADDRESSES)} addresses`);
    }
  });
  requireUsableRows(imported, skipped, city);
  const streets = list.streets();
  const replaced = await countAddresses(db, city.id);
  const objection = checkLosses(
    [{ what: "addresses", had: replaced, lost: replaced - imported }],
    options,
  );
  if (!dryRun) await replaceStreets(db, city.id, streets, onStore);
  return { imported, streets: streets.length, skipped, replaced, objection };
}
