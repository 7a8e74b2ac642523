import { describeDatabase, openDatabase } from "../db/open.js";
import { readSettings } from "../settings.js";

/** Runs a command's work on the configured database, having said which that is. */
export async function withDatabase(work) {
  const settings = readSettings(process.env);
  console.log(`Database: ${describeDatabase(settings.database)}`);
  const db = await openDatabase(settings.database);
  try {
    await work(db, settings);
  } finally {
    await db.destroy();
  }
}
