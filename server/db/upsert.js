/** Inserts a row of `key` and `values`, or gives those values to the row that has the key. */
export function upsert(trx, table, key, values) {
  return trx
    .insertInto(table)
    .values({ ...key, ...values })
    .onConflict((conflict) => conflict.columns(Object.keys(key)).doUpdateSet(values))
    .execute();
}
