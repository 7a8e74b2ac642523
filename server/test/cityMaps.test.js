import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS } from "#domain/time.js";
import { inTransaction } from "../db/transactions.js";
import { readVenueRow, rewriteVenueRows } from "../venues/queries.js";
import { assertRefused, rowsOf } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { eventually } from "./support/eventually.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";
import { watchCity } from "./support/socket.js";

const setCity = ({ db }, id, changes) =>
  db.updateTable("cities").set(changes).where("id", "=", id).execute();

async function setHours({ db, app }, venue, openingHours) {
  const row = await readVenueRow(db, venue.id);
  await inTransaction(db, (trx) => rewriteVenueRows(trx, [{ ...row, openingHours }], 0));
  await app.directory.sync();
}

test("a new revision rebuilds the map, and the city's sockets follow it", async (t) => {
  const { server, bar, bothReport } = await startAtBar(t);
  await bothReport(4);
  const watcher = await watchCity(t, server);
  await server.db.deleteFrom("reports").execute();
  await setCity(server, "paris", { revision: 1 });
  assert.deepEqual((await watcher.next("live.snapshot")).live, {});
  await watcher.next("venues.changed");
  assert.deepEqual((await server.scores()).live, {});

  await bothReport(2);
  const { venueId, score } = await watcher.next("score.updated", "live");
  assert.deepEqual([venueId, score], [bar.id, 25]);
});

test("a changed closesBy shortens assumed hours", async (t) => {
  const { server, bar } = await startAtBar(t, FRIDAY_EVENING, { fields: { openingHours: [] } });
  const openHours = async () => (await server.scores()).forecasts[bar.id].filter(Boolean).length;
  assert.equal(await openHours(), 5);
  await setCity(server, "paris", { closesBy: "23:00" });
  await eventually(async () => assert.equal(await openHours(), 2));
});

test("a city with a corrupt row fails alone, /health tells, and it recovers", async (t) => {
  const { server, bar, ana } = await startAtBar(t);
  const [inKyiv] = await server.addVenues([{ cityId: "kyiv" }]);
  await server.report(ana, bar, 3);
  await setHours(server, inKyiv, "[{");

  const health = await server.call("GET", "/health");
  assertRefused(health, 503, "degraded");
  assert.deepEqual(health.body.failing, ["city kyiv"]);
  assert.deepEqual((await server.call("GET", "/venues?cityId=kyiv")).body.venues, [inKyiv]);
  await server.editVenue(await server.signUp("cleo", "curator"), bar, { name: "Renamed" });
  assert.equal((await server.call("GET", "/venues?cityId=paris")).body.venues[0].name, "Renamed");
  await server.travelTo(FRIDAY_EVENING + DAY_MS);
  assert.equal((await rowsOf(server.db, "reports"))[0].reporterLat, null);

  const restarted = await startServer(t, { scratch: server.scratch, clock: server.clock });
  assert.equal((await restarted.call("GET", "/scores?cityId=paris")).status, 200);
  assertRefused(await restarted.call("GET", "/scores?cityId=kyiv"), 503, "database_unavailable");

  await setHours(server, inKyiv, "[]");
  for (const { call } of [server, restarted]) {
    await eventually(async () => assert.equal((await call("GET", "/health")).status, 200));
  }
});

test("a corrupt row of a city leaves the others listed", async (t) => {
  const server = await startServer(t);
  for (const id of ["kyiv", "lviv"]) await setCity(server, id, { credits: "[" });
  const restarted = await startServer(t, { scratch: server.scratch });
  assert.equal((await restarted.call("GET", "/cities")).body.cities.length, 7);
  assert.deepEqual((await restarted.call("GET", "/health")).body.failing, [
    "listing kyiv",
    "listing lviv",
  ]);
});
