import { appendFileSync, existsSync, mkdirSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Sqlite from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, sql } from "kysely";

export const MEMORY_FILE = ":memory:";
const RETRY_EVERY_MS = 5;

export function sqliteDialect({ file, patienceMs = 5000 }) {
  if (file !== MEMORY_FILE && !existsSync(file)) {
    mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    // SQLite gives its journal the mode of this file.
    appendFileSync(file, "", { mode: 0o600 });
  }
  const database = new Sqlite(file);
  database.pragma("journal_mode = WAL");
  // WAL alone lowers this to NORMAL, which can lose acknowledged writes in a power cut.
  database.pragma("synchronous = FULL");
  database.pragma("secure_delete = ON");
  database.pragma("busy_timeout = 0");
  const dialect = new SqliteDialect({ database });
  dialect.createDriver = () => new PatientDriver(database, patienceMs);
  return dialect;
}

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

/** Empties SQLite's journal, which still holds the pages as they were before an erasure. */
export async function dropErasedPages(db) {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

/** Waits for another process's write lock on a timer. SQLite's own wait would freeze the map. */
class PatientDriver extends SqliteDriver {
  #patienceMs;

  constructor(database, patienceMs) {
    super({ database });
    this.#patienceMs = patienceMs;
  }

  async acquireConnection() {
    // Counted from here, so that queued writes give up together and not one after another.
    const giveUpAt = performance.now() + this.#patienceMs;
    const connection = await super.acquireConnection();
    return {
      executeQuery: (query) => retryWhileBusy(() => connection.executeQuery(query), giveUpAt),
      streamQuery: (...query) => connection.streamQuery(...query),
    };
  }

  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

async function retryWhileBusy(execute, giveUpAt) {
  for (;;) {
    try {
      return await execute();
    } catch (error) {
      if (!error.code?.startsWith("SQLITE_BUSY") || performance.now() > giveUpAt) throw error;
      await sleep(RETRY_EVERY_MS);
    }
  }
}
