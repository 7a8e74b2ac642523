// Attempts are counted in the database, so that the limits hold across servers and restarts.
import ipaddr from "ipaddr.js";
import { MINUTE_MS } from "#domain/time.js";
import { sha256 } from "../db/ids.js";
import { Refusal } from "../refusal.js";

const FAILURES_PER_ACCOUNT = 10;
const ACCOUNT_WINDOW_MS = 15 * MINUTE_MS;

export function countAddressAttempt(db, address, limit, now) {
  return countAttempt(db, `address ${subscriberOf(address)}`, limit, MINUTE_MS, now);
}

export function countAccountAttempt(db, email, now) {
  return countAttempt(db, `account ${email}`, FAILURES_PER_ACCOUNT, ACCOUNT_WINDOW_MS, now);
}

export function forgetAccountAttempts(db, email) {
  return db
    .deleteFrom("attempts")
    .where("subjectHash", "=", sha256(`account ${email}`))
    .execute();
}

async function countAttempt(db, subject, limit, windowMs, now) {
  const subjectHash = sha256(subject);
  const refuse = ({ expiresAt }) => new Refusal("too_many_requests", { nextAllowedAt: expiresAt });
  const counted = await db
    .selectFrom("attempts")
    .selectAll()
    .where("subjectHash", "=", subjectHash)
    .executeTakeFirst();
  // A flood is turned away by this read, and costs no write.
  if (counted?.expiresAt > now && counted.count >= limit) throw refuse(counted);

  const fresh = { count: 1, expiresAt: now + windowMs };
  const attempt = await db
    .insertInto("attempts")
    .values({ subjectHash, ...fresh })
    .onConflict((conflict) =>
      conflict.column("subjectHash").doUpdateSet((row) => {
        const unlessEnded = (column, kept) =>
          row
            .case()
            .when("attempts.expiresAt", ">", now)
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
    .executeTakeFirstOrThrow();
  if (attempt.count > limit) throw refuse(attempt);
}

// One IPv6 subscriber holds a whole /64.
function subscriberOf(address) {
  if (!ipaddr.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === "ipv6" ? parsed.parts.slice(0, 4).join(":") : parsed.toString();
}
