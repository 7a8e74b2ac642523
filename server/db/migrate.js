import { Migrator, sql } from "kysely";
import * as core from "./migrations/001-core.js";
import * as addresses from "./migrations/002-addresses.js";
import * as revisions from "./migrations/003-revisions.js";
import * as receipts from "./migrations/004-receipts.js";
import * as safeguards from "./migrations/005-safeguards.js";
import { isSqlite } from "./sqlite.js";

export const MIGRATIONS = {
  "001-core": core,
  "002-addresses": addresses,
  "003-revisions": revisions,
  "004-receipts": receipts,
  "005-safeguards": safeguards,
};

/** Says whether the database was empty until now. */
export async function migrate(db) {
  if (!isSqlite(db)) return migrateToLatest(db);
  // Kysely leaves SQLite migrations outside any transaction, so a crash would leave half a schema.
  await sql`begin immediate`.execute(db);
  const isNew = await migrateToLatest(db);
  await sql`commit`.execute(db);
  return isNew;
}

async function migrateToLatest(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error, results } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
  return results.length === Object.keys(MIGRATIONS).length;
}
