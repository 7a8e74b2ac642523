import { describeDatabase, openDatabase } from "../db/open.js";
import { readSettings } from "../settings.js";

const NEW_DATABASE = `Made a new, empty database. If you expected your data, check NIGHTLIFE_DATA or DATABASE_URL.
Otherwise load a city with: nightlife import venues FILE --city ID`;

/** Runs a command's work on the configured database, having said which that is. */
export async function withDatabase(work) {
  const settings = readSettings(process.env);
  console.log(`Database: ${describeDatabase(settings.database)}`);
  const db = await openDatabase(settings.database, () => console.log(NEW_DATABASE));
  try {
    await work(db, settings);
  } finally {
    await db.destroy();
  }
}
