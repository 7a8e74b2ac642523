import { nextAllowedInDay } from "#domain/limits.js";
import { DAY_MS } from "#domain/time.js";
import { Refusal } from "../refusal.js";

/** Refuses with `code` once the user has added `limit` rows to `table` in the last 24 hours. */
export async function requireRoomToday(trx, { table, limit, code }, userId, now) {
  const rows = await trx
    .selectFrom(table)
    .select("createdAt")
    .where("userId", "=", userId)
    .where("createdAt", ">", now - DAY_MS)
    .execute();
  const nextAllowedAt = nextAllowedInDay(
    rows.map((row) => row.createdAt),
    limit,
    now,
  );
  if (nextAllowedAt !== null) throw new Refusal(code, { nextAllowedAt });
}
