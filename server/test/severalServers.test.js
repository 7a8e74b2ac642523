import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "#domain/time.js";
import { rowsOf, tally, times } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { createScratchDatabase } from "./support/database.js";
import { eventually } from "./support/eventually.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";
import { watchCity } from "./support/socket.js";

async function startThree(t) {
  const { server, ...scene } = await startAtBar(t);
  const { scratch, clock } = server;
  const others = await Promise.all(times(2, () => startServer(t, { scratch, clock })));
  return { servers: [server, ...others], ...scene };
}

test("a report or an edit on one server reaches the sockets and answers of all", async (t) => {
  const { servers, bar, ana, ben } = await startThree(t);
  const watchers = await Promise.all(servers.map((server) => watchCity(t, server)));
  await servers[0].report(ana, bar, 4);
  assert.equal((await servers[1].report(ben, bar, 4)).body.source, "live");
  for (const watcher of watchers)
    assert.equal((await watcher.next("score.updated", "live")).score, 75);

  const curator = await servers[2].signUp("cleo", "curator");
  await servers[2].editVenue(curator, bar, { name: "Renamed" });
  for (const watcher of watchers) await watcher.next("venues.changed");
  for (const server of servers) {
    const { venues } = (await server.call("GET", "/venues?cityId=paris")).body;
    assert.equal(venues[0].name, "Renamed");
  }
});

test("limits hold across servers, on venues that another has just added", async (t) => {
  const { servers, ana } = await startThree(t);
  const venues = await servers[0].addVenues(times(50, () => ({})));
  const reports = venues.map((venue, n) => servers[n % 3].report(ana, venue, 3));
  assert.deepEqual(tally(await Promise.all(reports)), { ok: 20, daily_report_limit: 30 });
});

test("no server misses one of many simultaneous reports, and each is sampled once", async (t) => {
  const { servers, ana, ben } = await startThree(t);
  const venues = await servers[0].addVenues(times(20, () => ({})));
  await Promise.all(
    venues.flatMap((venue, n) => [
      servers[n % 3].report(ana, venue, 4),
      servers[(n + 1) % 3].report(ben, venue, 4),
    ]),
  );
  for (const server of servers) {
    await eventually(async () =>
      assert.equal(Object.keys((await server.scores()).live).length, 20),
    );
  }
  await Promise.all(servers.map((server) => server.travelTo(FRIDAY_EVENING + 3 * HOUR_MS)));
  const samples = (await rowsOf(servers[0].db, "history")).map((row) => row.samples);
  assert.deepEqual(samples, Array(20).fill("[75]"));
});

test("servers that start together on an empty database share it", async (t) => {
  const scratch = await createScratchDatabase();
  const servers = await Promise.all(times(3, () => startServer(t, { scratch })));
  t.after(scratch.drop);
  assert.equal(new Set(servers.map(({ app }) => app.directory.databaseId)).size, 1);
});
