import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { LIVE } from "../evidence.js";
import { CLOSED, NO_DATA } from "../levels.js";
import { newsFrom, newsStillStanding } from "../scene/news.js";
import { entryAt, readForecasts, wheelAt, withNews } from "../scene/timeline.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { isOpenAt } from "../schedule.js";
import { HOUR_MS, MINUTE_MS, hourStartOf, toIso, weekMinuteOf } from "../time.js";
import { CENTRE, CITY, FRIDAY_EVENING, inventCity } from "./inventedCity.js";
import { forAll } from "./properties.js";

const CLOCK_CHANGE_EVES = ["2027-03-27T20:00:00Z", "2027-10-30T20:00:00Z"].map(Date.parse);
const THIS_HOUR = hourStartOf(FRIDAY_EVENING, CITY.timezone);
const minutes = (max) => fc.nat(max).map((count) => count * MINUTE_MS);

function fetchedAt(instant) {
  const { venues, scores } = inventCity(12, 3, instant);
  const table = buildVenueTable(venues, CITY);
  return { table, scores, forecasts: readForecasts(table, scores) };
}

test("from any age of cache, each hour is its forecast, Closed or No data", () => {
  const anyEve = fc.constantFrom(FRIDAY_EVENING, ...CLOCK_CHANGE_EVES);
  forAll(anyEve, minutes(600), minutes(900), (eve, delay, age) => {
    const { table, scores, forecasts } = fetchedAt(eve + delay);
    const now = eve + delay + age;
    const wheel = wheelAt(table, forecasts, now);
    assert.equal(wheel.length, 13);
    wheel.forEach((hour, step) => {
      assert.equal(hour.start, hourStartOf(now, CITY.timezone) + step * HOUR_MS);
      const cached = scores.hourStarts.indexOf(toIso(hour.start));
      const first = weekMinuteOf(step === 0 ? now : hour.start, CITY.timezone);
      const span = Array.from({ length: step === 0 ? 1 : 60 }, (_, minute) => first + minute);
      const expected = table.venues.map(({ id }, row) => {
        if (cached < 0) return NO_DATA;
        const learned = (scores.ownHistory[id] >> cached) & 1;
        const open = span.some((minute) => isOpenAt(table.schedules[row], minute, learned));
        return open ? scores.forecasts[id][cached] : CLOSED;
      });
      assert.deepEqual([...hour.readings], expected);
      assert.equal(hour.hasData, cached >= 0);
    });
  });
});

test("a venue that the scores do not know has no data", () => {
  const { table, scores } = fetchedAt(FRIDAY_EVENING);
  delete scores.forecasts.v0;
  const wheel = wheelAt(table, readForecasts(table, scores), FRIDAY_EVENING);
  assert.ok(wheel.every(({ readings }) => readings[0] === NO_DATA));
});

test("leans and unconfirmed reports change no reading", () => {
  forAll(minutes(900), (delay) => {
    const now = FRIDAY_EVENING + delay;
    const { table, scores, forecasts } = fetchedAt(now);
    const said = { level: 5, reportedAt: toIso(now) };
    const unconfirmed = Object.fromEntries(table.venues.map(({ id }) => [id, said]));
    const told = withNews(
      table,
      wheelAt(table, forecasts, now),
      newsFrom(scores.hourStarts[0], { unconfirmed }),
    );
    const bare = wheelAt(table, readForecasts(table, { ...scores, leans: {} }), now);
    assert.deepEqual(
      told.map(({ readings }) => readings),
      bare.map(({ readings }) => readings),
    );
    assert.equal(entryAt(table, told[0], 0).unconfirmed, said);
  });
});

test("a live score opens a closed venue at Now only", () => {
  const { table, forecasts } = fetchedAt(FRIDAY_EVENING);
  const wheel = wheelAt(table, forecasts, FRIDAY_EVENING);
  const row = wheel[0].readings.indexOf(CLOSED);
  const score = { score: 75, reportCount: 2 };
  const live = newsFrom(toIso(THIS_HOUR), {
    live: { [table.venues[row].id]: score, unlisted: score },
  });
  const [present, ...later] = withNews(table, wheel, live);
  assert.deepEqual([present.readings[row], present.grades[row]], [75, LIVE]);
  assert.deepEqual(later, wheel.slice(1));
  assert.equal(wheel[0].readings[row], CLOSED);

  assert.equal(withNews(table, wheel, null), wheel);
});

test("with no word from the server, a live score lasts 90 minutes or until its venue closes", () => {
  const openUntil = (close) => ({
    id: close,
    ...CENTRE,
    openingHours: [{ weekday: 5, open: "18:00", close }],
  });
  const table = buildVenueTable(["20:00", "22:15", "02:00"].map(openUntil), CITY);
  const score = { score: 75, reportCount: 2, reportedAt: toIso(FRIDAY_EVENING) };
  const news = {
    live: Object.fromEntries(table.venues.map(({ id }) => [id, score])),
    unconfirmed: {},
  };
  const liveAfter = (count) =>
    Object.keys(
      newsStillStanding(table, news, FRIDAY_EVENING, FRIDAY_EVENING + count * MINUTE_MS).live,
    );
  assert.deepEqual([64, 65, 89, 90].map(liveAfter), [
    ["20:00", "22:15", "02:00"],
    ["20:00", "02:00"],
    ["20:00", "02:00"],
    [],
  ]);
});
