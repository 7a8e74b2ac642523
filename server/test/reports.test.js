import assert from "node:assert/strict";
import { test } from "node:test";
import { moveBy } from "#domain/geo.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "#domain/time.js";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { eventually } from "./support/eventually.js";
import { startAtBar } from "./support/bar.js";
import { FRIDAY_EVENING } from "./support/server.js";

const away = (venue, metres) => ({ ...venue, ...moveBy(venue, metres, 0) });
const summary = ({ body }) => [body.score, body.source, body.reportCount];

test("two people make a venue live, and one does not", async (t) => {
  const { server, bar, ana, ben } = await startAtBar(t);
  const [forecast] = (await server.scores()).forecasts[bar.id];
  assert.deepEqual(summary(await server.report(ana, bar, 4)), [forecast, "forecast", 0]);
  assert.deepEqual(await server.report(ben, bar, 4), {
    status: 201,
    body: {
      venueId: bar.id,
      hourStart: "2027-01-08T20:00:00.000Z",
      score: 75,
      source: "live",
      reportCount: 2,
      reportedAt: toIso(FRIDAY_EVENING),
    },
  });
  await eventually(async () => {
    assert.deepEqual((await server.scores()).live, {
      [bar.id]: { score: 75, reportCount: 2, reportedAt: toIso(FRIDAY_EVENING) },
    });
  });
});

test("refusals come in order, store nothing and do not count", async (t) => {
  const { server, bar, ana } = await startAtBar(t);
  assertRefused(await server.report(ana, { ...bar, id: "v999" }, 3), 404, "not_found");
  assertRefused(await server.report(ana, away(bar, 150.1), 3), 422, "too_far");
  assert.equal((await server.report(ana, away(bar, 150), 3)).status, 201);
  assertRefused(await server.report(ana, away(bar, 400), 3), 422, "too_far");

  const allowedAt = FRIDAY_EVENING + 30 * MINUTE_MS;
  await server.travelTo(allowedAt - 1);
  const tooSoon = await server.report(ana, bar, 3);
  assertRefused(tooSoon, 429, "report_too_soon");
  assert.equal(tooSoon.body.nextAllowedAt, toIso(allowedAt));
  await server.travelTo(allowedAt);
  assert.equal((await server.report(ana, bar, 3)).body.source, "forecast", "still one person");

  await server.editVenue(await server.signUp("cleo", "curator"), bar, { status: "archived" });
  assertRefused(await server.report(ana, away(bar, 400), 3), 409, "venue_archived");
  assertRefused(await server.report({}, away(bar, 400), 3), 401, "sign_in_required");
  assert.equal((await rowsOf(server.db, "reports")).length, 2);
});

test("fifty simultaneous reports from one user store what the limits allow", async (t) => {
  const { server, bar, ana, ben } = await startAtBar(t);
  const atOne = await Promise.all(times(50, () => server.report(ana, bar, 3)));
  assert.deepEqual(tally(atOne), { ok: 1, report_too_soon: 49 });

  const venues = await server.addVenues(times(50, () => ({})));
  const atMany = await Promise.all(venues.map((venue) => server.report(ben, venue, 3)));
  assert.deepEqual(tally(atMany), { ok: 20, daily_report_limit: 30 });
  assert.equal((await rowsOf(server.db, "reports")).length, 21);

  await server.travelTo(FRIDAY_EVENING + DAY_MS - 1);
  const { body } = await server.report(ben, bar, 3);
  assert.equal(body.nextAllowedAt, toIso(FRIDAY_EVENING + DAY_MS));
  await server.travelTo(FRIDAY_EVENING + DAY_MS);
  assert.equal((await server.report(ben, bar, 3)).status, 201);
});

test("a report that races an archiving is stored only if it is accepted", async (t) => {
  const { server, ana } = await startAtBar(t);
  const curator = await server.signUp("cleo", "curator");
  const answers = [];
  for (const venue of await server.addVenues(times(10, () => ({})))) {
    const archiving = server.editVenue(curator, venue, { status: "archived" });
    answers.push(await server.report(ana, venue, 3));
    await archiving;
  }
  assert.equal((await rowsOf(server.db, "reports")).length, tally(answers).ok ?? 0);
});

test("a score leans to newer reports, and lapses when one is 90 minutes old", async (t) => {
  const { server, bar, ana, ben } = await startAtBar(t);
  await server.report(ana, bar, 1);
  await server.travelTo(FRIDAY_EVENING + 45 * MINUTE_MS);
  assert.deepEqual(summary(await server.report(ben, bar, 5)), [67, "live", 2]);
  await server.travelTo(FRIDAY_EVENING + 75 * MINUTE_MS);
  assert.equal((await server.scores()).live[bar.id].score, 80);
  await server.travelTo(FRIDAY_EVENING + 90 * MINUTE_MS);
  assert.deepEqual((await server.scores()).live, {});
});

test("a packed bar goes dark at closing time, and can go live again while closed", async (t) => {
  const closing = Date.parse("2027-01-09T02:00:00+01:00");
  const { server, bar, ana, ben, bothReport } = await startAtBar(t, closing - 10 * MINUTE_MS);
  await bothReport(5);
  await server.travelTo(closing);
  const { live, forecasts } = await server.scores();
  assert.deepEqual([live, forecasts[bar.id][0]], [{}, 0]);

  await server.travelTo(closing + HOUR_MS / 2);
  await server.report(ana, bar, 2);
  assert.deepEqual(summary(await server.report(ben, bar, 2)), [25, "live", 2]);
  await server.call("PUT", `/favourites/${bar.id}`, ana);
  assert.equal((await server.call("GET", "/favourites", ana)).body.favourites[0].open, true);
});

test("a reporter's position is erased after 24 hours", async (t) => {
  const { server, bar, ana } = await startAtBar(t);
  await server.report(ana, bar, 3);
  const positionAt = async (instant) => {
    await server.travelTo(instant);
    const [{ reporterLat, reporterLon }] = await rowsOf(server.db, "reports");
    return [reporterLat, reporterLon];
  };
  assert.deepEqual(await positionAt(FRIDAY_EVENING + DAY_MS - MINUTE_MS), [bar.lat, bar.lon]);
  assert.deepEqual(await positionAt(FRIDAY_EVENING + DAY_MS), [null, null]);
});
