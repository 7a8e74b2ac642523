import { createRequire } from "node:module";
import { Kysely, Migrator } from "kysely";
import { insertAll } from "../../db/batches.js";
import { MIGRATIONS } from "../../db/migrate.js";
import { postgresDialect } from "../../db/postgres.js";
import { sqliteDialect } from "../../db/sqlite.js";
import { createScratchDatabase } from "./database.js";
import { startServer } from "./server.js";

/** The rows that commit 817a537 wrote for a few invented venues and goers, and what it answered. */
export const FORMAT_002 = createRequire(import.meta.url)("../fixtures/database-002.json");

export async function startOnFormat002(t) {
  const scratch = await createScratchDatabase();
  const { location } = scratch;
  const db = new Kysely({ dialect: (location.url ? postgresDialect : sqliteDialect)(location) });
  const provider = { getMigrations: async () => MIGRATIONS };
  await new Migrator({ db, provider }).migrateTo("002-addresses");
  for (const [table, rows] of Object.entries(FORMAT_002.tables)) {
    await db.deleteFrom(table).execute();
    await insertAll(db, table, rows);
  }
  await db.destroy();
  const server = await startServer(t, { scratch });
  t.after(scratch.drop);
  return server;
}
