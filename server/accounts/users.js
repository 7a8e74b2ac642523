import { hash, verify } from "@node-rs/argon2";
import { randomId } from "../db/ids.js";
import { inTransaction } from "../db/transactions.js";
import { forgetAttempts } from "../limits/attempts.js";
import { Refusal } from "../refusal.js";
import { anonymiseReports } from "../reports/queries.js";
import { moveVote } from "../votes/queries.js";

// Keyboards encode an accented letter in either of two ways.
export const hashPassword = (password) => hash(password.normalize("NFC"));
export const isPasswordOf = (user, password) =>
  verify(user.passwordHash, password.normalize("NFC"));

export const attemptsOn = (email) => `account ${email}`;

export function insertUser(trx, { email, passwordHash, displayName, locale = "en" }, now) {
  return trx
    .insertInto("users")
    .values({
      id: randomId(),
      email,
      passwordHash,
      displayName,
      locale,
      role: "goer",
      createdAt: now,
    })
    .onConflict((conflict) => conflict.column("email").doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal("email_taken"));
}

export const findUser = (db, email) =>
  db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();

/** Changes the user with an e-mail, which locks their row, and returns their { id }. */
export function changeUser(trx, email, changes) {
  return trx
    .updateTable("users")
    .set(changes)
    .where("email", "=", email)
    .returning("id")
    .executeTakeFirstOrThrow(
      () => new Error(`No account has the e-mail ${email}; register in the app first`),
    );
}

export const setRole = (db, email, role) =>
  inTransaction(db, (trx) => changeUser(trx, email, { role }));

/** Sessions, favourites, proposals and feedback go with the user's row. */
export async function deleteUser(trx, { id, email }) {
  await moveVote(trx, id, null);
  await anonymiseReports(trx, id);
  await forgetAttempts(trx, attemptsOn(email));
  await trx.deleteFrom("users").where("id", "=", id).execute();
}
