// Attempts are counted in the database, so that the limits hold across servers and restarts.
import { CLOCK_SKEW_MS } from "#domain/time.js";
import { sha256 } from "../db/ids.js";
import { inTransaction } from "../db/transactions.js";
import { Refusal } from "../refusal.js";

/** Whether a window has begun and not ended. One that a wrong clock began in the future has not. */
export const isRunning = (where, column, windowMs, now) =>
  where.between(column, now + 1, now + windowMs + CLOCK_SKEW_MS);

export function forgetAttempts(trx, subject) {
  return trx.deleteFrom("attempts").where("subjectHash", "=", sha256(subject)).execute();
}

/** Counts an attempt by a subject, and refuses it if it is past the limit's `most` in `windowMs`. */
export async function countAttempt(db, subject, { name, most, windowMs }, now) {
  const subjectHash = sha256(subject);
  const running = (where) => isRunning(where, "attempts.expiresAt", windowMs, now);
  const refuse = ({ expiresAt }) =>
    new Refusal("too_many_requests", { limit: name, nextAllowedAt: expiresAt });
  const counted = await db
    .selectFrom("attempts")
    .selectAll()
    .where("subjectHash", "=", subjectHash)
    .where(running)
    .executeTakeFirst();
  // A flood is turned away by this read, and costs no write.
  if (counted?.count >= most) throw refuse(counted);

  const attempt = await inTransaction(db, (trx) =>
    trx
      .insertInto("attempts")
      .values({ subjectHash, count: 1, expiresAt: now + windowMs })
      .onConflict((conflict) =>
        conflict.column("subjectHash").doUpdateSet((row) => {
          const unlessEnded = (column, kept) =>
            row
              .case()
              .when(running(row))
              .then(kept)
              .else(row.ref(`excluded.${column}`))
              .end();
          return {
            count: unlessEnded("count", row("attempts.count", "+", 1)),
            expiresAt: unlessEnded("expiresAt", row.ref("attempts.expiresAt")),
          };
        }),
      )
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  if (attempt.count > most) throw refuse(attempt);
}
