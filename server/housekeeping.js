import { DAY_MS, MINUTE_MS } from "#domain/time.js";

export const HOUSEKEEPING_EVERY_MS = MINUTE_MS;

/** Erases what may no longer be kept: day-old positions, ended sessions and old attempt counts. */
export async function keepHouse(db, now) {
  await db
    .updateTable("reports")
    .set({ reporterLat: null, reporterLon: null })
    .where("reporterLat", "is not", null)
    .where("reportedAt", "<=", now - DAY_MS)
    .execute();
  await db.deleteFrom("sessions").where("expiresAt", "<=", now).execute();
  await db.deleteFrom("attempts").where("expiresAt", "<=", now).execute();
}
