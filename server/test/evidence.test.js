import assert from "node:assert/strict";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import fc from "fast-check";
import { LEAN_WINDOW_MS } from "#domain/lean.js";
import { forAll } from "#domain/test/properties.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "#domain/time.js";
import { CityAnswers } from "../scores/cityAnswers.js";
import { CityModel } from "../scores/cityModel.js";
import { startAtBar } from "./support/bar.js";
import { FRIDAY_EVENING, aVenue, startServer } from "./support/server.js";
import { watchCity } from "./support/socket.js";

const WEEK_MS = 7 * DAY_MS;
const FRIDAY_AT_22 = 5 * 24 + 22;

test("one person's report reaches everyone as unconfirmed, until a second confirms it", async (t) => {
  const { server, bar, ana, ben } = await startAtBar(t, FRIDAY_EVENING + 3 * MINUTE_MS);
  const watcher = await watchCity(t, server);
  const said = { level: 5, reportedAt: toIso(FRIDAY_EVENING) };
  const { body } = await server.report(ana, bar, 5);
  assert.deepEqual([body.source, body.unconfirmed], ["forecast", said]);
  assert.deepEqual(await watcher.next("score.updated"), { type: "score.updated", ...body });
  assert.deepEqual((await server.scores()).unconfirmed, { [bar.id]: said });
  assert.deepEqual((await watchCity(t, server)).snapshot.unconfirmed, { [bar.id]: said });
  assert.deepEqual(
    (await server.scores(`&from=${toIso(FRIDAY_EVENING + HOUR_MS)}`)).unconfirmed,
    {},
  );

  await server.report(ben, bar, 5);
  assert.equal((await watcher.next("score.updated")).unconfirmed, undefined);
  assert.deepEqual((await watchCity(t, server)).snapshot.unconfirmed, {});
});

test("reports lean a venue from the next hour for eight weeks, bar closed and learned hours", async (t) => {
  const fields = { history: { [FRIDAY_AT_22 + 1]: [90, 90, 90] } };
  const { server, bar, ana, bothReport } = await startAtBar(t, FRIDAY_EVENING, { fields });
  await server.call("PUT", `/favourites/${bar.id}`, ana);
  await bothReport(1);
  assert.deepEqual((await server.scores()).leans, {});

  await server.travelTo(FRIDAY_EVENING + HOUR_MS);
  const leans = { [bar.id]: [-46, 0, -18, -5, ...Array(9).fill(0)] };
  assert.deepEqual((await server.scores()).leans, leans);
  const inAWeek = FRIDAY_EVENING + HOUR_MS + WEEK_MS;
  assert.deepEqual((await server.scores(`&from=${toIso(inAWeek)}`)).leans, leans);

  await server.travelTo(inAWeek);
  const [{ score, grade, lean }] = (await server.call("GET", "/favourites", ana)).body.favourites;
  assert.deepEqual([score, grade, lean], [72, "lean", -46]);
  const restarted = await startServer(t, { scratch: server.scratch, clock: server.clock });
  assert.deepEqual((await restarted.scores()).leans, leans);

  await server.travelTo(FRIDAY_EVENING + HOUR_MS + LEAN_WINDOW_MS);
  assert.deepEqual((await server.scores()).leans, {});
});

test("a lean follows the venue's kind", async (t) => {
  const { server, bar, bothReport } = await startAtBar(t);
  await bothReport(3);
  await server.travelTo(FRIDAY_EVENING + HOUR_MS);
  const lean = async () => (await server.scores()).leans[bar.id][0];
  assert.ok((await lean()) < 0);
  await server.editVenue(await server.signUp("cleo", "curator"), bar, { kind: "techno_club" });
  assert.ok((await lean()) > 0);
});

const VENUE_IDS = ["v1", "v2"];
const anyReports = fc.array(
  fc.record({
    venueId: fc.constantFrom(...VENUE_IDS),
    reporterKey: fc.constantFrom("person-a", "person-b", "person-c"),
    level: fc.integer({ min: 1, max: 5 }),
    reportedAt: fc
      .oneof(fc.nat(100), fc.nat(90_000))
      .map((ago) => FRIDAY_EVENING - ago * MINUTE_MS - 777),
  }),
);

function modelOf(reports, clock = { now: () => FRIDAY_EVENING }) {
  const model = new CityModel({ id: "paris", timezone: "Europe/Paris" }, clock);
  const events = [];
  model.on("event", (event) => events.push(event));
  model.putVenues(VENUE_IDS.map((id) => aVenue({ id, status: "active" })));
  model.addReports(reports);
  return { model, events };
}

async function publishedOf({ model, events }) {
  const { gzipped } = await new CityAnswers(model).presentScores();
  return { scores: JSON.parse(gunzipSync(gzipped)), events };
}

const forAllReports = (check) => fc.assert(fc.asyncProperty(anyReports, check), { seed: 2027 });

test("leans and unconfirmed reports change no score", async () => {
  const { forecasts } = (await publishedOf(modelOf([]))).scores;
  await forAllReports(async (reports) => {
    const { scores, events } = await publishedOf(modelOf(reports));
    assert.deepEqual(scores.forecasts, forecasts);
    for (const { venueId, score, unconfirmed } of events) {
      if (unconfirmed)
        assert.deepEqual([score, scores.live[venueId]], [forecasts[venueId][0], undefined]);
    }
  });
});

test("nothing published tells who reported, or exactly when", async () => {
  await forAllReports(async (reports) => {
    const published = await publishedOf(modelOf(reports));
    const byOthers = reports.map((one) => ({ ...one, reporterKey: one.venueId + one.reporterKey }));
    assert.deepEqual(await publishedOf(modelOf(byOthers)), published);
    assert.doesNotMatch(JSON.stringify(published), /person|\.223Z/);
  });
});

test("leans kept up hour by hour equal those worked out afresh", () => {
  const slots = [FRIDAY_AT_22, 20, 70];
  const leansIn = (model) => VENUE_IDS.map((id) => model.forecastsOf(id, slots));
  forAll(anyReports, (reports) => {
    let now = 0;
    const { model } = modelOf([], { now: () => now });
    for (const report of reports.toSorted((a, b) => a.reportedAt - b.reportedAt)) {
      now = report.reportedAt;
      model.addReports([report]);
      leansIn(model);
    }
    now = FRIDAY_EVENING;
    model.keepTime();
    assert.deepEqual(leansIn(model), leansIn(modelOf(reports).model));
  });
});
