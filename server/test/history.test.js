import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS, instantInWeek, toIso } from "#domain/time.js";
import { rowsOf } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { FRIDAY_EVENING, everyDay, startServer } from "./support/server.js";

const [FRIDAY, SATURDAY] = [5, 6];
const WEEK_MS = 7 * DAY_MS;
const slot = (weekday, hour) => weekday * 24 + hour;

async function samplesBySlot({ db }) {
  const rows = await rowsOf(db, "history");
  return Object.fromEntries(rows.map((row) => [row.slot, JSON.parse(row.samples)]));
}

test("nine weeks of reports, with restarts and a clock change, give the last eight's median", async (t) => {
  // Paris puts its clocks forward on 28 March, after the fourth of these Fridays.
  const firstFriday = Date.parse("2027-03-05T12:00:00Z");
  const at = (week, day, clock) =>
    instantInWeek(firstFriday + week * WEEK_MS, "Europe/Paris", day, clock);
  const fields = { openingHours: everyDay("17:00", "01:30") };
  const { server: first, bar, bothReport } = await startAtBar(t, firstFriday, { fields });
  const { scratch, clock } = first;
  const evenings = [1, 5, 4, 5, 2, 5, 4, 3, 5];
  const closings = [5, 1, 2, 1, 3, 2, 4, 1, 3];

  let server = first;
  for (const week of evenings.keys()) {
    await server.travelTo(at(week, FRIDAY, "21:10"));
    const learned = (await server.scores()).ownHistory[bar.id];
    assert.equal(learned, week < 3 ? undefined : 0b10001, `21:00 and 01:00 in week ${week}`);
    await bothReport(evenings[week], server);
    await server.travelTo(at(week, SATURDAY, "01:20"));
    await bothReport(closings[week], server);
    if (week % 2 === 1) {
      await server.stop();
      clock.instant += 3 * DAY_MS;
      server = await startServer(t, { scratch, clock });
    }
  }

  await server.travelTo(at(9, FRIDAY, "21:10"));
  assert.deepEqual(await samplesBySlot(server), {
    [slot(FRIDAY, 21)]: [100, 75, 100, 25, 100, 75, 50, 100],
    [slot(SATURDAY, 1)]: [0, 25, 0, 50, 25, 75, 0, 50],
  });
  const forecast = (await server.scores()).forecasts[bar.id];
  assert.deepEqual([forecast[0], forecast[4], forecast[5]], [88, 25, 0]);
});

test("an hour that the clocks repeat adds its first sample only", async (t) => {
  const firstTwo = Date.parse("2027-10-31T02:00:00+02:00");
  const fields = { openingHours: everyDay("22:00", "06:00") };
  const { server, bar, bothReport } = await startAtBar(t, firstTwo + 10 * MINUTE_MS, { fields });
  const [summer, winter] = (await server.scores()).forecasts[bar.id];
  assert.equal(summer, winter);
  await bothReport(5);
  await server.travelTo(firstTwo + 70 * MINUTE_MS);
  await bothReport(1);
  await server.travelTo(firstTwo + 4 * HOUR_MS);
  assert.deepEqual(await samplesBySlot(server), { 2: [100] });
});

test("hours listed as closed learn nothing, and assumed ones open once learned", async (t) => {
  const morning = Date.parse("2027-01-08T10:10:00+01:00");
  const { server, bar, ana, ben, bothReport } = await startAtBar(t, morning);
  const [unlisted] = await server.addVenues([{ openingHours: [] }]);
  const forecastsNow = async () => {
    const { forecasts } = await server.scores();
    return [forecasts[bar.id][0], forecasts[unlisted.id][0]];
  };
  for (const week of [1, 2, 3]) {
    assert.deepEqual(await forecastsNow(), [0, 0]);
    await bothReport(4);
    for (const goer of [ana, ben]) await server.report(goer, unlisted, 4);
    await server.travelTo(morning + week * WEEK_MS);
  }
  assert.deepEqual(await forecastsNow(), [0, 75]);
});

test("a new sample reaches next week's answer, and survives archiving", async (t) => {
  const fields = { history: { [slot(FRIDAY, 21)]: [100, 100] } };
  const { server, bar, bothReport } = await startAtBar(t, FRIDAY_EVENING, { fields });
  const nextWeek = async () =>
    (await server.scores(`&from=${toIso(FRIDAY_EVENING + WEEK_MS)}`)).forecasts[bar.id][0];
  assert.notEqual(await nextWeek(), 100);
  await bothReport(5);
  await server.travelTo(FRIDAY_EVENING + HOUR_MS);
  assert.equal(await nextWeek(), 100);

  const curator = await server.signUp("cleo", "curator");
  const { body } = await server.editVenue(curator, bar, { status: "archived" });
  await server.editVenue(curator, body.venue, { status: "active" });
  assert.equal(await nextWeek(), 100);
});

test("a learned hour moves closing time for the two hours after it", async (t) => {
  const lastCall = Date.parse("2027-01-09T02:50:00+01:00");
  const fields = { openingHours: [], history: { [slot(SATURDAY, 2)]: [50, 50, 50] } };
  const { server, bothReport } = await startAtBar(t, lastCall, { fields });
  await bothReport(5);
  await server.travelTo(lastCall + 80 * MINUTE_MS);
  assert.deepEqual(await samplesBySlot(server), { [slot(SATURDAY, 2)]: [50, 50, 50, 100] });
  const restarted = await startServer(t, { scratch: server.scratch, clock: server.clock });
  assert.deepEqual((await restarted.scores()).live, {});
});
