import { setImmediate as letRequestsRun } from "node:timers/promises";
import { entryAfterHour } from "#domain/history.js";
import { HOUR_MS, hourStartOf, slotOf } from "#domain/time.js";
import { changeLiveCity, raiseRevision } from "../cities/queries.js";
import { inBatches } from "../db/batches.js";
import { inTransaction } from "../db/transactions.js";
import { groupByVenue, selectReportsCountingAt } from "../reports/reading.js";
import { readHistory, rebuildHistory, storeHistory } from "./historyRows.js";

/** Adds every ended hour to the city's history, once, and returns the instant that it reached. */
export async function sampleEndedHours(db, city, sampledUntil, now) {
  const present = hourStartOf(now, city.timezone);
  let reached = sampledUntil;
  while (reached < present) {
    reached = await inTransaction(db, (trx) => sampleNextHour(trx, city.id, present));
  }
  return reached;
}

/** The slots whose history can bear on a live score in this hour: it and the two before. */
export const recentSlots = (hourStart, zone) =>
  [0, 1, 2].map((ago) => slotOf(hourStart - ago * HOUR_MS, zone));

/** Takes back the hours that were sampled under a clock that ran ahead, and returns the city's row. */
export function rewindHistory(db, city, now) {
  return inTransaction(db, async (trx) => {
    const row = await changeLiveCity(trx, city.id, {
      sampledUntil: hourStartOf(now, city.timezone),
    });
    const touched = await trx
      .selectFrom("history")
      .select("venueId")
      .distinct()
      .where("cityId", "=", city.id)
      .where("lastHourStart", ">=", row.sampledUntil)
      .execute();
    for (const ids of inBatches(touched.map(({ venueId }) => venueId)))
      await rebuildHistory(trx, row, ids);
    return raiseRevision(trx, city.id);
  });
}

async function sampleNextHour(trx, cityId, present) {
  // Under the lock servers take turns, and each sees how far the last one got.
  const city = await changeLiveCity(trx, cityId);
  const { sampledUntil } = city;
  if (sampledUntil >= present) return sampledUntil;

  const next = await selectReportsCountingAt(trx, city.id, sampledUntil)
    .orderBy("reportedAt")
    .limit(1)
    .executeTakeFirst();
  const hourStart = next
    ? Math.max(sampledUntil, hourStartOf(next.reportedAt, city.timezone))
    : present;
  if (hourStart < present) await sampleHour(trx, city, hourStart);

  const reached = Math.min(present, hourStart + HOUR_MS);
  await changeLiveCity(trx, cityId, { sampledUntil: reached });
  return reached;
}

async function sampleHour(trx, city, hourStart) {
  const reports = await selectReportsCountingAt(trx, city.id, hourStart)
    .where("reportedAt", "<", hourStart + HOUR_MS)
    .execute();
  const reportsByVenue = groupByVenue(reports);
  const slots = recentSlots(hourStart, city.timezone);
  for (const ids of inBatches([...reportsByVenue.keys()])) {
    const rowsByVenue = groupByVenue(await readHistory(trx, city.id, slots, ids));
    await storeHistory(trx, city, ids, (id, place) => {
      const history = new Map(rowsByVenue.get(id)?.map((row) => [row.slot, row]));
      return [entryAfterHour(place, history, reportsByVenue.get(id), hourStart)].filter(Boolean);
    });
    await letRequestsRun();
  }
}
