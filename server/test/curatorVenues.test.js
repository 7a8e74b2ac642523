import assert from "node:assert/strict";
import { test } from "node:test";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { aVenue, everyDay, startServer } from "./support/server.js";

const LYON = { lat: 45.76, lon: 4.84 };

async function startCurating(t) {
  const server = await startServer(t);
  const curator = await server.signUp("cleo", "curator");
  const create = (fields) =>
    server.call("POST", "/curator/venues", { ...curator, body: aVenue(fields) });
  const list = async (path) =>
    (await server.call("GET", `${path}?cityId=paris`, curator)).body.venues;
  return { server, curator, create, list };
}

test("a created or edited venue shows at once", async (t) => {
  const { server, curator, create, list } = await startCurating(t);
  const { venue } = (await create({ name: " Chez Zoé ", musicStyles: ["pop", "pop"] })).body;
  assert.deepEqual([venue.name, venue.musicStyles], ["Chez Zoé", ["pop"]]);
  assert.deepEqual(await list("/venues"), [venue]);

  const changes = { openingHours: everyDay("08:00", "12:00") };
  const edited = (await server.editVenue(curator, venue, changes)).body.venue;
  assert.deepEqual(await list("/venues"), [{ ...venue, ...changes, updatedAt: edited.updatedAt }]);
  assert.equal((await server.scores()).forecasts[venue.id][0], 0);
});

test("a pin outside its city, an unknown city and bad fields are refused", async (t) => {
  const { server, curator, create, list } = await startCurating(t);
  assertRefused(await create(LYON), 422, "outside_city");
  assertRefused(await create({ cityId: "lyon", ...LYON }), 404, "not_found");
  const { body } = await create({ name: "X", openingHours: everyDay("17:00", "24:00") });
  assert.deepEqual(Object.keys(body.fields), ["name", "openingHours"]);
  const { venue } = (await create()).body;
  assertRefused(await server.editVenue(curator, venue, { lat: LYON.lat }), 422, "outside_city");
  assert.deepEqual(await list("/curator/venues"), [venue]);
});

test("of edits made over the same version, one wins", async (t) => {
  const { server, curator, create } = await startCurating(t);
  const { venue } = (await create()).body;
  const edits = times(5, (n) => server.editVenue(curator, venue, { name: `Name ${n}` }));
  assert.deepEqual(tally(await Promise.all(edits)), { ok: 1, edited_meanwhile: 4 });
});

test("only fields that changed are kept from later imports, and a pin as a whole", async (t) => {
  const { server, curator, create } = await startCurating(t);
  const { venue } = (await create()).body;
  await server.editVenue(curator, venue, { ...venue, lat: venue.lat + 0.001 });
  const [{ editedFields }] = await rowsOf(server.db, "venues");
  assert.deepEqual(JSON.parse(editedFields), ["lat", "lon"]);
});

test("edits anywhere in a large city leave the other venues as they were", async (t) => {
  const { server, curator, list } = await startCurating(t);
  const venues = await server.addVenues(times(1100, (n) => ({ name: `Bar ${n}` })));
  const edit = async (at, changes) =>
    (await server.editVenue(curator, venues[at], changes)).body.venue;
  for (const at of [0, 498, 499, 1099]) venues[at] = await edit(at, { name: "Renamed" });
  const archived = await edit(700, { status: "archived" });
  const active = venues.toSpliced(700, 1);
  assert.deepEqual(await list("/venues"), active);
  assert.deepEqual(await list("/curator/venues"), [...active, archived]);
  assert.equal(Object.keys((await server.scores()).forecasts).length, active.length);
});

test("an archived venue leaves the map but stays a favourite, and can be restored", async (t) => {
  const { server, bar, ana, bothReport } = await startAtBar(t);
  const curator = await server.signUp("cleo", "curator");
  await bothReport(4);
  await server.call("PUT", `/favourites/${bar.id}`, ana);

  const { venue } = (await server.editVenue(curator, bar, { status: "archived" })).body;
  const { forecasts, live } = await server.scores();
  assert.deepEqual([forecasts, live], [{}, {}]);
  assert.deepEqual((await server.call("GET", "/favourites", ana)).body.favourites, [
    {
      venue,
      score: null,
      source: "forecast",
      reportCount: 0,
      open: false,
      grade: "typical",
      lean: 0,
    },
  ]);

  await server.editVenue(curator, venue, { status: "active" });
  assert.equal((await server.scores()).live[bar.id].score, 75);
});
