import { Refusal } from "../refusal.js";

/**
 * Runs work in a transaction that begins by writing to the user's row. That lock makes one user's
 * requests take turns, on either engine and across servers, so a check-then-insert is exact.
 */
export function asUser(db, userId, work) {
  return db.transaction().execute(async (trx) => {
    await trx
      .updateTable("users")
      .set((column) => ({ role: column.ref("role") }))
      .where("id", "=", userId)
      .returning("id")
      .executeTakeFirstOrThrow(() => new Refusal("sign_in_required"));
    return work(trx);
  });
}
