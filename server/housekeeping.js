import { DAY_MS, MINUTE_MS } from "#domain/time.js";
import { sharedTurns } from "./sharedTurns.js";

const RETRY_AFTER_MS = 5000;

/** Erases what has expired, now and then once a minute, whatever else is failing. */
export async function startHousekeeping({ db, clock, faults }) {
  let timer;
  const run = sharedTurns(async () => {
    clearTimeout(timer);
    const done = await faults.attempt("housekeeping", () => eraseExpired(db, clock.now()));
    timer = setTimeout(run, done ? MINUTE_MS : RETRY_AFTER_MS);
  });
  await run();
  return { run, stop: () => run.settled().then(() => clearTimeout(timer)) };
}

async function eraseExpired(db, now) {
  await db
    .updateTable("reports")
    .set({ reporterLat: null, reporterLon: null })
    .where("reporterLat", "is not", null)
    .where("reportedAt", "<=", now - DAY_MS)
    .execute();
  for (const table of ["sessions", "attempts", "receipts"]) {
    await db.deleteFrom(table).where("expiresAt", "<=", now).execute();
  }
}
