import { hash, verify } from "@node-rs/argon2";
import { randomId } from "../db/ids.js";
import { Refusal } from "../refusal.js";
import { anonymiseReports } from "../reports/queries.js";
import { moveVote } from "../votes/queries.js";
import { countAccountAttempt, forgetAccountAttempts } from "./attempts.js";

// Keyboards encode an accented letter in either of two ways.
const normalised = (password) => password.normalize("NFC");

export async function registerUser(db, { email, password, displayName, locale = "en" }, now) {
  const passwordHash = await hash(normalised(password));
  return db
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

export async function checkCredentials(db, { email, password }, now) {
  await countAccountAttempt(db, email, now);
  const user = await db
    .selectFrom("users")
    .selectAll()
    .where("email", "=", email)
    .executeTakeFirst();
  if (!user || !(await verify(user.passwordHash, normalised(password))))
    throw new Refusal("wrong_credentials");
  await forgetAccountAttempts(db, email);
  return user;
}

export function setLocale(db, userId, locale) {
  return db.updateTable("users").set({ locale }).where("id", "=", userId).execute();
}

export function setRole(db, email, role) {
  return db
    .updateTable("users")
    .set({ role })
    .where("email", "=", email)
    .returning("id")
    .executeTakeFirstOrThrow(
      () => new Error(`No account has the e-mail ${email}; register in the app first`),
    );
}

/** Sessions, favourites, proposals and feedback go with the user's row. */
export async function deleteUser(trx, { id, email }) {
  await moveVote(trx, id, null);
  await anonymiseReports(trx, id);
  await forgetAccountAttempts(trx, email);
  await trx.deleteFrom("users").where("id", "=", id).execute();
}
