import { CLOCK_SKEW_MS, DAY_MS, HOUR_MS, toIso } from "#domain/time.js";
import { lastSignInAt } from "./accounts/sessions.js";

// After a real pause the trusted time catches up, while a wrong clock moves it hardly at all.
const CATCH_UP_RATE = 2;

/**
 * Returns a check of the wall clock against the monotonic one and the database. It logs a jump, and
 * resolves to a trusted time, which follows the clock only as fast as time can really pass.
 */
export function watchClock(faults) {
  let checkedAt = null;
  return async (trx, now) => {
    const { clockSeenAt, clockTrustedAt } = await trx
      .selectFrom("installation")
      .selectAll()
      .executeTakeFirstOrThrow();
    const elapsed = Math.round(performance.now() - (checkedAt ?? performance.now()));
    const before = clockTrustedAt || ((await lastSignInAt(trx)) ?? now);
    const jump = now - (clockSeenAt || before);
    const details = { hours: Math.round(jump / HOUR_MS), now: toIso(now) };
    if (jump < -CLOCK_SKEW_MS) faults.remark("The clock has gone back", details);
    // At a start, the server may simply have been down.
    if (jump > (checkedAt === null ? 7 * DAY_MS : elapsed + CLOCK_SKEW_MS))
      faults.remark("The clock has jumped ahead; check it", details);

    const reach = CATCH_UP_RATE * elapsed;
    const trusted = Math.max(before - reach, Math.min(before + reach, now));
    await trx
      .updateTable("installation")
      .set({ clockSeenAt: now, clockTrustedAt: trusted })
      .execute();
    checkedAt = performance.now();
    return trusted;
  };
}
