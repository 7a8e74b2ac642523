import { CLOCK_SKEW_MS, DAY_MS, isAhead } from "#domain/time.js";
import { SESSION_LIFETIME_MS } from "./accounts/sessions.js";
import { raiseRevision, readCityRows } from "./cities/queries.js";
import { watchClock } from "./clockWatch.js";
import { dropErasedPages } from "./db/sqlite.js";
import { inTransaction } from "./db/transactions.js";
import { sharedTurns } from "./sharedTurns.js";

const EVERY_MS = 10_000;
const LONG_LIVED = ["sessions", "knownAddresses"];
const KEPT_A_DAY_AT_MOST = ["attempts", "allowances", "receipts"];

/** Erases what has expired, now and then every few seconds, whatever else is failing. */
export async function startHousekeeping({ db, clock, faults }) {
  const trustedTime = watchClock(faults);
  let timer;

  async function tidy() {
    await inTransaction(db, async (trx) => {
      const now = clock.now();
      const trusted = await trustedTime(trx, now);
      await eraseExpired(trx, now, trusted);
      // Under a clock that is behind, everything would look as if it came from the future.
      if (!isAhead(trusted, now)) await disownFuture(trx, now);
    });
    await dropErasedPages(db);
  }

  const run = sharedTurns(async () => {
    clearTimeout(timer);
    await faults.attempt("housekeeping", tidy);
    timer = setTimeout(run, EVERY_MS);
  });
  await run();
  return { run, stop: () => run.settled().then(() => clearTimeout(timer)) };
}

async function eraseExpired(trx, now, trusted) {
  const positioned = trx
    .updateTable("reports")
    .set({ reporterLat: null, reporterLon: null })
    .where("reporterLat", "is not", null);
  await positioned.where("reportedAt", "<=", now - DAY_MS).execute();
  await positioned.where("reportedAt", ">", now + CLOCK_SKEW_MS).execute();
  for (const table of KEPT_A_DAY_AT_MOST) {
    await trx
      .deleteFrom(table)
      .where((where) =>
        where("expiresAt", "<=", now).or("expiresAt", ">", now + DAY_MS + CLOCK_SKEW_MS),
      )
      .execute();
  }
  for (const table of LONG_LIVED) {
    await trx.deleteFrom(table).where("expiresAt", "<=", Math.min(now, trusted)).execute();
  }
}

// Left alone, a session would outlive its term, and a report would go live on the date that it bears.
async function disownFuture(trx, now) {
  const expiresAt = now + SESSION_LIFETIME_MS + CLOCK_SKEW_MS;
  for (const table of LONG_LIVED) {
    await trx.updateTable(table).set({ expiresAt }).where("expiresAt", ">", expiresAt).execute();
  }
  for (const { id } of await readCityRows(trx)) {
    const { numUpdatedRows } = await trx
      .updateTable("reports")
      .set({ voided: 1 })
      .where((where) => where.and({ cityId: id, voided: 0 }))
      .where("reportedAt", ">", now + CLOCK_SKEW_MS)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows > 0) await raiseRevision(trx, id);
  }
}
