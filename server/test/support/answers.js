import assert from "node:assert/strict";

export function assertRefused({ status, body }, expectedStatus, code) {
  assert.deepEqual([status, body?.code], [expectedStatus, code]);
  assert.equal(typeof body.message, "string");
}

/** How many answers had each refusal code, or were "ok". */
export function tally(answers) {
  const counts = {};
  for (const { body } of answers)
    counts[body?.code ?? "ok"] = (counts[body?.code ?? "ok"] ?? 0) + 1;
  return counts;
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();
