import assert from "node:assert/strict";
import { test } from "node:test";
import { typicalScore } from "#domain/kindDefaults.js";
import { HOUR_MS } from "#domain/time.js";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { POSTGRES_URL } from "./support/database.js";
import { eventually } from "./support/eventually.js";
import { createFragileDatabase } from "./support/outage.js";
import { FRIDAY_EVENING } from "./support/server.js";
import { watchCity } from "./support/socket.js";

const PATIENCE_MS = POSTGRES_URL ? 6000 : 300;

async function startFragile(t) {
  const database = await createFragileDatabase(t, PATIENCE_MS);
  const scene = await startAtBar(t, FRIDAY_EVENING, { scratch: database });
  await scene.bothReport(4);
  return { database, ...scene };
}

async function assertRecovers({ server, bar, ana }) {
  await eventually(async () => assert.equal((await server.report(ana, bar, 4)).status, 201));
  await eventually(async () => {
    assert.equal((await server.call("GET", "/health")).status, 200);
    const samples = (await rowsOf(server.db, "history")).map((row) => row.samples);
    assert.deepEqual(samples, ["[75]"], "the hour that ended meanwhile is caught up");
  });
}

test("without its database the map is served, writes get 503, and it recovers", async (t) => {
  const scene = await startFragile(t);
  const { database, server, bar, ana } = scene;
  database.goAway();
  server.clock.instant += HOUR_MS;

  const writes = Promise.all(times(20, () => server.report(ana, bar, 4)));
  const { hourStarts, live } = await server.scores();
  assert.deepEqual([hourStarts[0], live[bar.id].score], ["2027-01-08T21:00:00.000Z", 75]);
  assert.deepEqual((await server.call("GET", "/venues?cityId=paris")).body, { venues: [bar] });
  assert.equal((await server.call("GET", "/cities")).status, 200);
  assert.deepEqual((await watchCity(t, server)).snapshot.live, live);
  assert.deepEqual(tally(await writes), { database_unavailable: 20 });
  if (POSTGRES_URL) assertRefused(await server.call("GET", "/health"), 503, "database_unavailable");

  database.comeBack();
  await assertRecovers(scene);
});

test("after a long outage, open maps are told that history is back on the wheel", async (t) => {
  const database = await createFragileDatabase(t, PATIENCE_MS);
  const saturdayAt18 = 6 * 24 + 18;
  const fields = { history: { [saturdayAt18]: [99, 99, 99] } };
  const { server, bar } = await startAtBar(t, FRIDAY_EVENING, { scratch: database, fields });
  const lastHour = async () => (await server.scores()).forecasts[bar.id].at(-1);
  const watcher = await watchCity(t, server);
  database.goAway();
  server.clock.instant += 9 * HOUR_MS;
  assert.equal(await lastHour(), typicalScore("pub", saturdayAt18));
  database.comeBack();
  await watcher.next("venues.changed");
  assert.equal(await lastHour(), 99);
});

if (POSTGRES_URL) {
  test("a database that falls silent is given up on, and found again", async (t) => {
    const scene = await startFragile(t);
    const { database, server, bar, ana } = scene;
    database.fallSilent();
    server.clock.instant += HOUR_MS;
    assertRefused(await server.report(ana, bar, 4), 503, "database_unavailable");
    database.comeBack();
    await assertRecovers(scene);
  });
} else {
  test("a write waits for another process's lock without holding up the map", async (t) => {
    const database = await createFragileDatabase(t);
    const { server, bar, ana } = await startAtBar(t, FRIDAY_EVENING, { scratch: database });
    database.goAway();
    const write = server.report(ana, bar, 4);
    for (let reads = 0; reads < 5; reads++) await fetch(`${server.url}/cities`);
    database.comeBack();
    assert.equal((await write).status, 201);
  });
}
