import { mkdirSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { Kysely, PostgresDialect, SqliteDialect } from "kysely";
import pg from "pg";
import { migrate } from "./migrate.js";

export const IN_MEMORY = { file: ":memory:" };

/** Opens `{ file }` as SQLite or `{ url }` as PostgreSQL, migrated to this release. */
export async function openDatabase(location) {
  const db = new Kysely({ dialect: location.url ? postgres(location.url) : sqlite(location.file) });
  try {
    await migrate(db);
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

function sqlite(file) {
  if (file !== IN_MEMORY.file) mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  // WAL alone lowers this to NORMAL, which can lose acknowledged writes in a power cut.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = FAST");
  return new SqliteDialect({ database });
}

function postgres(connectionString) {
  const types = new pg.TypeOverrides();
  // Instants and counts are 64-bit, which pg would return as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 3000,
    query_timeout: 30_000,
  });
  // A lost connection fails the query that meets it. Unheard, its event would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}
