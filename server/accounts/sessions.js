import { randomBytes } from "node:crypto";
import { DAY_MS } from "#domain/time.js";
import { sha256 } from "../db/ids.js";

export const SESSION_LIFETIME_MS = 90 * DAY_MS;

export async function openSession(trx, userId, now) {
  const token = randomBytes(32).toString("base64url");
  const session = { tokenHash: sha256(token), userId, expiresAt: now + SESSION_LIFETIME_MS };
  await trx.insertInto("sessions").values(session).execute();
  return token;
}

export function closeSession(db, token) {
  return db.deleteFrom("sessions").where("tokenHash", "=", sha256(token)).execute();
}

export const closeSessionsOf = (trx, userId) =>
  trx.deleteFrom("sessions").where("userId", "=", userId).execute();

export async function lastSignInAt(db) {
  const { latest } = await db
    .selectFrom("sessions")
    .select(db.fn.max("expiresAt").as("latest"))
    .executeTakeFirstOrThrow();
  return latest && latest - SESSION_LIFETIME_MS;
}

export function userOfToken(db, token, now) {
  return db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.userId")
    .select(["id", "email", "displayName", "role", "locale", "createdAt"])
    .where("tokenHash", "=", sha256(token))
    .where("expiresAt", ">", now)
    .executeTakeFirst();
}
