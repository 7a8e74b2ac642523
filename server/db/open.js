import { Kysely } from "kysely";
import pg from "pg";
import { migrate } from "./migrate.js";
import { postgresDialect } from "./postgres.js";
import { MEMORY_FILE, sqliteDialect } from "./sqlite.js";

export const IN_MEMORY = { file: MEMORY_FILE };

/**
 * Opens `{ file }` as SQLite or `{ url }` as PostgreSQL, migrated to this release. An optional
 * `patienceMs` says how long a locked or silent database is waited for.
 */
export async function openDatabase(location, onCreated) {
  const dialect = location.url ? postgresDialect(location) : sqliteDialect(location);
  const db = new Kysely({ dialect });
  try {
    if (await migrate(db)) onCreated?.();
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}

/** Names a database for people, without its password. */
export function describeDatabase({ file, url }) {
  if (file) return `SQLite at ${file}`;
  const { host, port, database } = new pg.Client(url);
  return `PostgreSQL at ${host}:${port}/${database}`;
}
