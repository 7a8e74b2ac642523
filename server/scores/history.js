import { setImmediate as letRequestsRun } from "node:timers/promises";
import { learnedScore, withSample } from "#domain/forecast.js";
import { historySample } from "#domain/liveScore.js";
import { scheduleOf } from "#domain/schedule.js";
import { DAY_MS, HOUR_MS, hourStartOf, slotOf } from "#domain/time.js";
import { inBatches } from "../db/batches.js";
import { groupByVenue, selectReportsCountingAt } from "../reports/reading.js";
import { venueOfRow } from "../venues/rows.js";

/** Adds every ended hour to the city's history, once, and returns the instant that it reached. */
export async function sampleEndedHours(db, city, sampledUntil, now) {
  const present = hourStartOf(now, city.timezone);
  let reached = sampledUntil;
  while (reached < present) {
    reached = await db.transaction().execute((trx) => sampleNextHour(trx, city, present));
  }
  return reached;
}

/** The slots whose history can bear on a live score in this hour: it and the two before. */
export const recentSlots = (hourStart, zone) =>
  [0, 1, 2].map((ago) => slotOf(hourStart - ago * HOUR_MS, zone));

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

async function sampleNextHour(trx, city, present) {
  const thisCity = trx.updateTable("cities").where("id", "=", city.id);
  // A write takes the lock, so that servers take turns and each sees how far the last one got.
  const { sampledUntil } = await thisCity
    .set({ status: "live" })
    .returning("sampledUntil")
    .executeTakeFirstOrThrow();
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
  await thisCity.set({ sampledUntil: reached }).execute();
  return reached;
}

async function sampleHour(trx, city, hourStart) {
  const reports = await selectReportsCountingAt(trx, city.id, hourStart)
    .where("reportedAt", "<", hourStart + HOUR_MS)
    .execute();
  const reportsByVenue = groupByVenue(reports);
  const slots = recentSlots(hourStart, city.timezone);
  for (const ids of inBatches([...reportsByVenue.keys()])) {
    const venues = await trx.selectFrom("venues").selectAll().where("id", "in", ids).execute();
    const historyByVenue = groupByVenue(await readHistory(trx, city.id, slots, ids));
    const rows = venues.flatMap((row) =>
      historyRowAfter(
        city,
        venueOfRow(row),
        hourStart,
        reportsByVenue.get(row.id),
        historyByVenue.get(row.id),
      ),
    );
    if (rows.length > 0) await storeHistory(trx, rows);
    await letRequestsRun();
  }
}

function historyRowAfter(city, venue, hourStart, reports, history = []) {
  const rowAt = (slot) => history.find((row) => row.slot === slot);
  const samplesAt = (slot) => rowAt(slot)?.samples ?? [];
  const slot = slotOf(hourStart, city.timezone);
  // The night that the clocks go back, one slot comes twice.
  if (hourStart - rowAt(slot)?.lastHourStart < DAY_MS) return [];

  const hasLearned = (anySlot) => learnedScore(samplesAt(anySlot)) !== null;
  const place = { schedule: scheduleOf(venue, city), zone: city.timezone, hasLearned };
  const sample = historySample(place, reports, hourStart);
  if (sample === null) return [];
  const samples = JSON.stringify(withSample(samplesAt(slot), sample));
  return [{ cityId: city.id, slot, venueId: venue.id, samples, lastHourStart: hourStart }];
}

function storeHistory(trx, rows) {
  return trx
    .insertInto("history")
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(["cityId", "slot", "venueId"]).doUpdateSet((row) => ({
        samples: row.ref("excluded.samples"),
        lastHourStart: row.ref("excluded.lastHourStart"),
      })),
    )
    .execute();
}
