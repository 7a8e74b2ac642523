import { z } from "zod";
import { DAY_MS } from "#domain/time.js";
import { sha256 } from "../db/ids.js";
import { asUser } from "../db/transactions.js";
import { upsert } from "../db/upsert.js";

export const retryHeaders = z.looseObject({
  "idempotency-key": z
    .string()
    .min(1)
    .max(64)
    .optional()
    .describe("Sent again within 24 hours, it gets the first success again"),
});

/**
 * Gives the routes `write(request, work)`, which runs a signed-in user's write in its transaction.
 * The receipt for an Idempotency-Key commits with the write, so neither exists without the other.
 */
export const createWriter =
  ({ db, clock }) =>
  ({ user, method, headers, routeOptions }, work) =>
    asUser(db, user.id, (trx) => {
      const key = method === "POST" && headers["idempotency-key"];
      if (!key) return work(trx);
      return once(
        trx,
        { userId: user.id, keyHash: sha256(`${routeOptions.url} ${key}`) },
        clock.now(),
        work,
      );
    });

async function once(trx, which, now, work) {
  const receipt = await trx
    .selectFrom("receipts")
    .select("result")
    .where((where) => where.and(which))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
  if (receipt) return JSON.parse(receipt.result);

  const result = await work(trx);
  await upsert(trx, "receipts", which, { result: JSON.stringify(result), expiresAt: now + DAY_MS });
  return result;
}
