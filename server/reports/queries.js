import { reportRefusal } from "#domain/limits.js";
import { LIVE_WINDOW_MS } from "#domain/liveScore.js";
import { DAY_MS } from "#domain/time.js";
import { asUser } from "../accounts/asUser.js";
import { inBatches } from "../db/batches.js";
import { randomId } from "../db/ids.js";
import { Refusal, notFound } from "../refusal.js";

/** Checks the limits and stores a report, in one transaction. Returns the venue. */
export function storeReport(db, clock, userId, { venueId, level, lat, lon }) {
  return asUser(db, userId, async (trx) => {
    const thisVenue = trx.selectFrom("venues").where("id", "=", venueId);
    // The city's lock makes reports commit in number order, so a follower never skips one.
    const { lastReportNumber: number } = await trx
      .updateTable("cities")
      .set((column) => ({ lastReportNumber: column("lastReportNumber", "+", 1) }))
      .where("id", "=", thisVenue.select("cityId"))
      .returning("lastReportNumber")
      .executeTakeFirstOrThrow(notFound);
    // Read under that lock, so that no report lands on a venue just archived or an hour just sampled.
    const venue = await thisVenue
      .select(["id", "cityId", "status", "lat", "lon"])
      .executeTakeFirstOrThrow();
    const now = clock.now();

    const earlier = await trx
      .selectFrom("reports")
      .select(["venueId", "reportedAt"])
      .where("userId", "=", userId)
      .where("reportedAt", ">", now - DAY_MS)
      .execute();
    const refusal = reportRefusal({ venue, position: { lat, lon }, earlier, now });
    if (refusal) throw new Refusal(refusal.code, refusal);

    const reporter = { userId, reporterKey: userId, reporterLat: lat, reporterLon: lon };
    await trx
      .insertInto("reports")
      .values({ cityId: venue.cityId, number, venueId, level, reportedAt: now, ...reporter })
      .execute();
    return venue;
  });
}

/** The reports that can still count at an instant, or that came after it. */
export function selectReports(db, instant) {
  return db
    .selectFrom("reports")
    .select(["number", "venueId", "reporterKey", "level", "reportedAt"])
    .where("reportedAt", ">", instant - LIVE_WINDOW_MS);
}

/**
 * All the `reports` that still count, for each venue reported on after a number or, with no number,
 * for the whole city; and the `lastNumber` up to which none is missing.
 */
export async function readReportsAfter(db, cityId, number, now) {
  const recent = selectReports(db, now);
  if (number === undefined) {
    const reports = await recent.where("cityId", "=", cityId).execute();
    return { reports, lastNumber: lastNumberOf(reports) };
  }
  // Not one join: PostgreSQL would scan the table for it whenever it lacks statistics.
  const added = await db
    .selectFrom("reports")
    .select(["number", "venueId"])
    .where("cityId", "=", cityId)
    .where("number", ">", number)
    .execute();
  const batches = [];
  for (const ids of inBatches([...groupByVenue(added).keys()])) {
    batches.push(await recent.where("venueId", "in", ids).execute());
  }
  return { reports: batches.flat(), lastNumber: lastNumberOf(added) };
}

/** Cuts a user's reports loose. A key per venue keeps every score as it was, but links no trail. */
export async function anonymiseReports(trx, userId) {
  const venues = await trx
    .selectFrom("reports")
    .select("venueId")
    .distinct()
    .where("userId", "=", userId)
    .execute();
  for (const { venueId } of venues) {
    await trx
      .updateTable("reports")
      .set({ userId: null, reporterKey: randomId(), reporterLat: null, reporterLon: null })
      .where("userId", "=", userId)
      .where("venueId", "=", venueId)
      .execute();
  }
}

export function groupByVenue(rows) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row.venueId)) groups.get(row.venueId).push(row);
    else groups.set(row.venueId, [row]);
  }
  return groups;
}

function lastNumberOf(reports) {
  return reports.reduce((last, { number }) => Math.max(last, number), 0);
}
