import { Migrator, SqliteAdapter, sql } from "kysely";
import * as core from "./migrations/001-core.js";
import * as addresses from "./migrations/002-addresses.js";
import * as revisions from "./migrations/003-revisions.js";
import * as receipts from "./migrations/004-receipts.js";

export const MIGRATIONS = {
  "001-core": core,
  "002-addresses": addresses,
  "003-revisions": revisions,
  "004-receipts": receipts,
};

export async function migrate(db) {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) return migrateToLatest(db);
  // Kysely leaves SQLite migrations outside any transaction, so a crash would leave half a schema.
  await sql`begin immediate`.execute(db);
  await migrateToLatest(db);
  await sql`commit`.execute(db);
}

async function migrateToLatest(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
