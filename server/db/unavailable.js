const SQLITE_CODES = /^SQLITE_(BUSY|LOCKED|IOERR|FULL|CANTOPEN|READONLY)/;
// Connection faults, exhausted resources, shutdown, a read-only standby and a dropped database.
const POSTGRES_CODES = /^(08|53|57P|25006|3D000)/;
const NETWORK_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOENT)/;
// pg gives these no code.
const POSTGRES_MESSAGES =
  /^(Connection terminated|Query read timeout|timeout exceeded|Client (has|was))/;

/** Whether an error means that the database cannot be used just now, rather than a bug. */
export function isDatabaseUnavailable({ code, message }) {
  return (
    [SQLITE_CODES, POSTGRES_CODES, NETWORK_CODES].some((codes) => codes.test(code)) ||
    POSTGRES_MESSAGES.test(message)
  );
}
