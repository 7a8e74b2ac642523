import { Socket } from "node:net";
import { PostgresDialect } from "kysely";
import pg from "pg";

export function postgresDialect({ url, patienceMs = 15_000 }) {
  const types = new pg.TypeOverrides();
  // Instants and counts are 64-bit, which pg would return as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: patienceMs / 3,
    idleTimeoutMillis: patienceMs / 2,
    // A server cut off in mid-transaction must not keep a city locked against the others.
    idle_in_transaction_session_timeout: patienceMs,
    // pg's query_timeout would return the connection to the pool with its transaction still open.
    stream: () => socketThatGivesUp(patienceMs),
  });
  // A lost connection fails the query that meets it. Unheard, its event would end the process.
  const ignore = () => {};
  pool.on("error", ignore).on("connect", (client) => client.on("error", ignore));
  return new PostgresDialect({ pool });
}

function socketThatGivesUp(silenceMs) {
  const socket = new Socket();
  return socket.setTimeout(silenceMs, () => socket.destroy());
}
