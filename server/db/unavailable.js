const SQLITE_CODES = /^SQLITE_(BUSY|LOCKED|IOERR|FULL|CANTOPEN|READONLY)/;
// Connection faults, deadlocks, exhausted resources, shutdown, a standby, a transaction that
// stood idle too long and a dropped database.
const POSTGRES_CODES = /^(08|40|53|57|25006|25P03|3D000)/;
const NETWORK_CODES =
  /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN|ENOENT)/;
// pg gives these no code.
const POSTGRES_MESSAGES = /^(Connection terminated|timeout exceeded|Client (has|was))/;

/** Whether an error means that the database cannot be used just now, rather than a bug. */
export function isDatabaseUnavailable({ code, message }) {
  return (
    [SQLITE_CODES, POSTGRES_CODES, NETWORK_CODES].some((codes) => codes.test(code)) ||
    POSTGRES_MESSAGES.test(message)
  );
}
