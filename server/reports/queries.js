import { reportRefusal } from "#domain/limits.js";
import { DAY_MS } from "#domain/time.js";
import { randomId } from "../db/ids.js";
import { Refusal, notFound } from "../refusal.js";
import { selectReportsCountingAt } from "./reading.js";

/** Checks the limits and stores a report. Returns the venue's reports that count, this one included. */
export async function storeReport(trx, clock, userId, { venueId, level, lat, lon }) {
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
  return selectReportsCountingAt(trx, venue.cityId, now)
    .where("venueId", "=", venueId)
    .orderBy("reportedAt")
    .orderBy("number")
    .execute();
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
