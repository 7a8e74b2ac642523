import { Refusal } from "../refusal.js";

/** Where every write gets its transaction. */
export const inTransaction = (db, work) => db.transaction().execute(work);

/**
 * Runs work in a transaction that begins by writing to the user's row. That lock makes one user's
 * requests take turns, on either engine and across servers, so a check-then-insert is exact.
 */
export function asUser(db, userId, work) {
  return inTransaction(db, async (trx) => {
    await trx
      .updateTable("users")
      .set((column) => ({ role: column.ref("role") }))
      .where("id", "=", userId)
      .where("banned", "=", 0)
      .returning("id")
      .executeTakeFirstOrThrow(() => new Refusal("sign_in_required"));
    return work(trx);
  });
}
