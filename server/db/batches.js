// Both engines cap the parameters of one statement; SQLite's cap, 32,766, is the lower.
const ROWS_PER_STATEMENT = 1000;

export function* inBatches(rows, size = ROWS_PER_STATEMENT) {
  for (let at = 0; at < rows.length; at += size) yield rows.slice(at, at + size);
}

export async function insertAll(db, table, rows) {
  for (const batch of inBatches(rows)) await db.insertInto(table).values(batch).execute();
}
