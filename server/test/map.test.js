import assert from "node:assert/strict";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { DAY_MS, HOUR_MS, toIso } from "#domain/time.js";
import { readLiveCity } from "../cities/queries.js";
import { createChance } from "../demo/chance.js";
import { DISTRICTS } from "../demo/districts.js";
import { populateCity } from "../demo/populate.js";
import { assertRefused, times } from "./support/answers.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";

const FRIDAY_AT_22 = 5 * 24 + 22;
const GZIP = { "accept-encoding": "gzip, br" };

test("a new database has the five cities, no votes and no venues", async (t) => {
  const { app, call } = await startServer(t);
  const answer = await app.inject("/cities");
  const { now, demo, cities } = answer.json();
  assert.deepEqual([now, demo], [toIso(FRIDAY_EVENING), false]);
  assert.equal(answer.headers["cache-control"], "no-store");
  assert.deepEqual(
    cities.filter((city) => city.status === "live").map((city) => city.id),
    ["kyiv", "los-angeles", "paris", "san-francisco", "strasbourg"],
  );
  assert.ok(cities.every((city) => city.voteCount === 0));
  assert.deepEqual((await call("GET", "/venues?cityId=paris")).body, { venues: [] });
  assertRefused(await call("GET", "/venues?cityId=berlin"), 404, "not_found");
  assertRefused(await call("GET", "/scores"), 400, "invalid_input");
});

test("forecasts come from history, else from the kind, and are 0 when closed", async (t) => {
  const server = await startServer(t);
  const [learned, young, club] = await server.addVenues([
    { history: { [FRIDAY_AT_22]: [10, 90, 20] } },
    { history: { [FRIDAY_AT_22]: [10, 10] } },
    { kind: "nightclub", openingHours: [] },
  ]);
  const { hourStarts, forecasts, ownHistory } = await server.scores();
  assert.deepEqual(
    hourStarts,
    times(13, (step) => toIso(Date.parse("2027-01-08T20:00Z") + step * HOUR_MS)),
  );
  assert.deepEqual([forecasts[learned.id][1], forecasts[young.id][1]], [20, 72]);
  assert.deepEqual(forecasts[young.id].slice(5), Array(8).fill(0));
  assert.deepEqual(forecasts[club.id].slice(0, 3), [0, 42, 60]);
  assert.deepEqual(ownHistory, { [learned.id]: 0b10 });
});

test("each city keeps its own time and curfew", async (t) => {
  const { addVenues, call } = await startServer(t);
  const openSteps = async (cityId) => {
    const [{ id }] = await addVenues([{ cityId, openingHours: [] }]);
    const { forecasts } = (await call("GET", `/scores?cityId=${cityId}`)).body;
    return forecasts[id].flatMap((score, step) => (score > 0 ? step : []));
  };
  assert.deepEqual(await openSteps("kyiv"), [0], "22:10, and curfew at 23:00");
  assert.deepEqual(await openSteps("los-angeles"), [5, 6, 7, 8, 9, 10, 11, 12], "12:10");
});

test("`from` is floored, a past hour is the present, and a week is the limit", async (t) => {
  const server = await startServer(t);
  const from = (ahead) => server.scores(`&from=${toIso(FRIDAY_EVENING + ahead)}`);
  assert.deepEqual(await from(-DAY_MS), await server.scores());
  assert.equal((await from(HOUR_MS)).hourStarts[0], "2027-01-08T21:00:00.000Z");
  assert.deepEqual((await from(7 * DAY_MS)).live, {});
  assert.deepEqual(Object.keys((await from(7 * DAY_MS + HOUR_MS)).fields), ["from"]);
});

test("venues and scores are gzipped on request, and not sent again unchanged", async (t) => {
  const { app, addVenues } = await startServer(t);
  for (const url of ["/venues?cityId=paris", "/scores?cityId=paris"]) {
    const gzipped = await app.inject({ url, headers: GZIP });
    const plain = await app.inject({ url, headers: { "accept-encoding": "gzip;q=0" } });
    assert.equal(gunzipSync(gzipped.rawPayload).toString(), plain.body);
    const again = () => app.inject({ url, headers: { "if-none-match": gzipped.headers.etag } });
    assert.equal((await again()).statusCode, 304);
    await addVenues([{}]);
    assert.equal((await again()).statusCode, 200);
  }
});

test("scores take at most 20 gzipped bytes a venue, with varied history", async (t) => {
  const { app, db } = await startServer(t);
  const paris = await readLiveCity(db, "paris");
  const districts = DISTRICTS.paris.map((one) => ({ ...one, venues: Math.ceil(one.venues / 3) }));
  const venues = await populateCity(db, paris, districts, createChance(0.5), FRIDAY_EVENING);
  await app.directory.sync();
  const { rawPayload } = await app.inject({ url: "/scores?cityId=paris", headers: GZIP });
  const { ownHistory } = JSON.parse(gunzipSync(rawPayload));
  assert.ok(Object.keys(ownHistory).length > venues.length / 2);
  assert.ok(rawPayload.length <= 20 * venues.length, `${rawPayload.length / venues.length} bytes`);
});

test("the map's answers carry the same headers as every other", async (t) => {
  const { app } = await startServer(t);
  const { headers } = await app.inject({ url: "/scores?cityId=paris" });
  assert.deepEqual(
    [headers["x-content-type-options"], headers["access-control-expose-headers"]],
    ["nosniff", "etag"],
  );
});
