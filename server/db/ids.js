import { createHash, randomBytes } from "node:crypto";

export const randomId = () => randomBytes(9).toString("base64url");

export const readDatabaseId = async (db) =>
  (await db.selectFrom("installation").select("databaseId").executeTakeFirstOrThrow()).databaseId;

export const sha256 = (text) => createHash("sha256").update(text).digest("base64url");
