import { activeFilterCount, traitTest } from "../filters.js";

/** The venues that pass the trait filters: as `rows`, and as a flag for each row of the table. */
export function selectVenues(table, traitFilters) {
  const test = traitTest(traitFilters);
  const passes = new Uint8Array(table.venues.length);
  const rows = [];
  table.venues.forEach((venue, row) => {
    if (!test(venue)) return;
    passes[row] = 1;
    rows.push(row);
  });
  const narrowed = activeFilterCount({ ...traitFilters, openOnly: false }) > 0;
  return { table, rows: Int32Array.from(rows), passes, narrowed };
}
