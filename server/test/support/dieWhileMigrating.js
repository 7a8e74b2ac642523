// Migrates the database given as JSON, and kills itself once a statement with some text has run.
import { Kysely } from "kysely";
import { migrate } from "../../db/migrate.js";
import { postgresDialect } from "../../db/postgres.js";
import { sqliteDialect } from "../../db/sqlite.js";

const location = JSON.parse(process.argv[2]);
const dialect = (location.url ? postgresDialect : sqliteDialect)(location);
const log = ({ query }) => {
  if (query.sql.includes(process.argv[3])) process.kill(process.pid, "SIGKILL");
};
await migrate(new Kysely({ dialect, log }));
