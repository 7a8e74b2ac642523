import assert from "node:assert/strict";
import { test } from "node:test";
import { isDeepStrictEqual } from "node:util";
import { rowsOf } from "./support/answers.js";
import { FORMAT_002, startOnFormat002 } from "./support/oldDatabase.js";
import { PASSWORD } from "./support/server.js";

// What a program that knows only the fields of `old` sees of a value.
function asSeenBy(old, value) {
  if (Array.isArray(value)) return value.map((item, at) => asSeenBy(old[at], item));
  if (!old || !value || typeof old !== "object") return value;
  return Object.fromEntries(Object.keys(old).map((key) => [key, asSeenBy(old[key], value[key])]));
}

test("a database of format 002 opens whole, and gives the answers that it gave", async (t) => {
  const server = await startOnFormat002(t);
  for (const [table, oldRows] of Object.entries(FORMAT_002.tables)) {
    const rows = await rowsOf(server.db, table);
    const isKept = (old) => rows.some((row) => isDeepStrictEqual(asSeenBy(old, row), old));
    assert.deepEqual(
      oldRows.filter((old) => !isKept(old)),
      [],
      table,
    );
  }
  for (const { path, token, body } of FORMAT_002.answers) {
    assert.deepEqual(asSeenBy(body, (await server.call("GET", path, { token })).body), body, path);
  }
  const body = { email: "ben@example.test", password: PASSWORD };
  assert.equal((await server.call("POST", "/auth/login", { body })).status, 200);
  assert.ok((await server.scores()).leans.v1[1] < -10, "its reports count towards leans");
});
