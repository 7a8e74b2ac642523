import { historyFrom } from "#domain/history.js";
import { scheduleOf } from "#domain/schedule.js";
import { WEEK_SLOTS } from "#domain/time.js";
import { inBatches } from "../db/batches.js";
import { groupByVenue, readReportsOf } from "../reports/reading.js";
import { venueOfRow } from "../venues/rows.js";

export async function readHistory(db, cityId, slots, venueIds) {
  const rows = await db
    .selectFrom("history")
    .select(["venueId", "slot", "samples", "lastHourStart"])
    .where("cityId", "=", cityId)
    .where("slot", "in", slots)
    .where("venueId", "in", venueIds)
    .execute();
  return rows.map((row) => ({ ...row, samples: JSON.parse(row.samples) }));
}

/** Stores the entries that `entriesOf(venueId, place)` gives for each of some venues. */
export async function storeHistory(trx, city, venueIds, entriesOf) {
  const venues = await trx.selectFrom("venues").selectAll().where("id", "in", venueIds).execute();
  const rows = venues.map(venueOfRow).flatMap((venue) =>
    entriesOf(venue.id, { schedule: scheduleOf(venue, city), zone: city.timezone }).map(
      (entry) => ({
        ...entry,
        cityId: city.id,
        venueId: venue.id,
        samples: JSON.stringify(entry.samples),
      }),
    ),
  );
  for (const batch of inBatches(rows)) {
    await trx
      .insertInto("history")
      .values(batch)
      .onConflict((conflict) =>
        conflict.columns(["cityId", "slot", "venueId"]).doUpdateSet((row) => ({
          samples: row.ref("excluded.samples"),
          lastHourStart: row.ref("excluded.lastHourStart"),
        })),
      )
      .execute();
  }
}

/** Replaces some venues' history by what their reports give. The city's row must be locked. */
export async function rebuildHistory(trx, cityRow, venueIds) {
  const reports = groupByVenue(await readReportsOf(trx, venueIds));
  await trx
    .deleteFrom("history")
    .where("cityId", "=", cityRow.id)
    // Naming every slot lets the table's key find the rows.
    .where("slot", "in", [...Array(WEEK_SLOTS).keys()])
    .where("venueId", "in", venueIds)
    .execute();
  await storeHistory(trx, cityRow, venueIds, (id, place) => [
    ...historyFrom(place, reports.get(id) ?? [], cityRow.sampledUntil).values(),
  ]);
}
