import assert from "node:assert/strict";
import fs from "node:fs";
import { test } from "node:test";
import { sql } from "kysely";
import { DAY_MS } from "#domain/time.js";
import { assertRefused } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { POSTGRES_URL } from "./support/database.js";
import { eventually } from "./support/eventually.js";
import { FRIDAY_EVENING } from "./support/server.js";

const sqliteTest = (name, run) => test(name, { skip: Boolean(POSTGRES_URL) }, run);

sqliteTest(
  "what is erased leaves no trace in the files, which only their owner can read",
  async (t) => {
    const { server, bar, ana, ben } = await startAtBar(t);
    const lat = 48.8533217;
    await server.report(ben, { ...bar, lat }, 3);
    for (let sent = 0; sent < 30; sent++) {
      await server.call("POST", "/feedback", {
        ...ana,
        body: { category: "idea", text: "a private remark ".repeat(55) },
      });
    }
    const files = ["", "-wal"].map((ending) => server.scratch.location.file + ending);
    const traces = [
      ana.email,
      "a private remark",
      Buffer.from(Float64Array.of(lat).buffer).reverse(),
    ];
    const found = () =>
      traces.filter((trace) => files.some((file) => fs.readFileSync(file).includes(trace)));
    assert.deepEqual(found(), traces);

    await server.call("DELETE", "/me", ana);
    await server.travelTo(FRIDAY_EVENING + DAY_MS);
    assert.deepEqual(found(), []);
    for (const file of files) assert.equal(fs.statSync(file).mode & 0o777, 0o600);
  },
);

sqliteTest("/health tells while the disk is full", async (t) => {
  const { server, ana } = await startAtBar(t);
  const write = () =>
    server.call("POST", "/feedback", {
      ...ana,
      body: { category: "idea", text: "я".repeat(1000) },
    });
  await sql`pragma max_page_count = 1`.execute(server.db);
  await eventually(async () => assertRefused(await write(), 503, "database_unavailable"));
  assert.deepEqual((await server.call("GET", "/health")).body.failing, ["writes"]);

  await sql`pragma max_page_count = 100000`.execute(server.db);
  assert.equal((await write()).status, 201);
  await eventually(async () => assert.equal((await server.call("GET", "/health")).status, 200));
});
