import { randomBytes } from "node:crypto";
import { closeSessionsOf } from "../accounts/sessions.js";
import { attemptsOn, changeUser, hashPassword } from "../accounts/users.js";
import { inTransaction } from "../db/transactions.js";
import { forgetAttempts } from "../limits/attempts.js";
import { moveVote } from "../votes/queries.js";
import { reviseReports } from "./reports.js";

/** Returns the tally of the reports taken out, or put back. */
export async function setBanned(db, email, isBanned) {
  const banned = Number(isBanned);
  const userId = await inTransaction(db, async (trx) => {
    const { id } = await changeUser(trx, email, { banned });
    if (isBanned) {
      await closeSessionsOf(trx, id);
      await moveVote(trx, id, null);
    }
    return id;
  });
  return reviseReports(db, (where) => where("userId", "=", userId), { banned });
}

/** Returns the new password. */
export async function resetPassword(db, email) {
  const password = randomBytes(9).toString("hex");
  const passwordHash = await hashPassword(password);
  await inTransaction(db, async (trx) => {
    const { id } = await changeUser(trx, email, { passwordHash });
    await closeSessionsOf(trx, id);
    await forgetAttempts(trx, attemptsOn(email));
  });
  return password;
}
