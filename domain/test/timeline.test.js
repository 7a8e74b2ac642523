import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { CLOSED, NO_DATA } from "../levels.js";
import { applyEvents, liveFrom, readForecasts, wheelAt, withLive } from "../scene/timeline.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { isOpenAt } from "../schedule.js";
import { HOUR_MS, MINUTE_MS, hourStartOf, toIso, weekMinuteOf } from "../time.js";
import { CITY, FRIDAY_EVENING, inventCity } from "./inventedCity.js";
import { anyScore, forAll } from "./properties.js";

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

test("a live score opens a closed venue at Now only, and ends with its hour", () => {
  const { table, forecasts } = fetchedAt(FRIDAY_EVENING);
  const wheel = wheelAt(table, forecasts, FRIDAY_EVENING);
  const row = wheel[0].readings.indexOf(CLOSED);
  const score = { score: 75, reportCount: 2 };
  const live = liveFrom(toIso(THIS_HOUR), { [table.venues[row].id]: score, unlisted: score });
  const [present, ...later] = withLive(table, wheel, live);
  assert.deepEqual([present.readings[row], present.reportCounts[row]], [75, 2]);
  assert.deepEqual(later, wheel.slice(1));
  assert.equal(wheel[0].readings[row], CLOSED);

  const nextHour = wheelAt(table, forecasts, FRIDAY_EVENING + HOUR_MS);
  assert.equal(withLive(table, nextHour, live), nextHour);
  assert.equal(withLive(table, wheel, null), wheel);
});

const anyHour = fc.integer({ min: -1, max: 1 }).map((step) => toIso(THIS_HOUR + step * HOUR_MS));
const anyVenue = fc.constantFrom("a", "b", "c");
const liveScore = { score: anyScore, reportCount: fc.integer({ min: 2, max: 9 }) };
const anyEvent = fc.oneof(
  fc.record({ type: fc.constant("venues.changed") }),
  fc.record({
    type: fc.constant("live.snapshot"),
    hourStart: anyHour,
    live: fc.dictionary(anyVenue, fc.record(liveScore)),
  }),
  fc.record({
    type: fc.constant("score.updated"),
    hourStart: anyHour,
    venueId: anyVenue,
    source: fc.constantFrom("live", "forecast"),
    ...liveScore,
  }),
);

function afterOne(live, { type, hourStart, venueId, source, score, reportCount, ...event }) {
  if (type === "live.snapshot") return liveFrom(hourStart, event.live);
  if (type !== "score.updated" || (live && Date.parse(hourStart) < live.hourStart)) return live;
  const { [venueId]: _, ...others } = live?.hourStart === Date.parse(hourStart) ? live.scores : {};
  const own = source === "live" ? { [venueId]: { score, reportCount } } : {};
  return liveFrom(hourStart, { ...others, ...own });
}

test("a frame of events equals its events one by one, and changes none of its inputs", () => {
  const start = liveFrom(toIso(THIS_HOUR), { a: { score: 10, reportCount: 2 } });
  forAll(fc.constantFrom(null, start), fc.array(anyEvent), (live, events) => {
    const before = JSON.stringify([live, events]);
    assert.deepEqual(
      structuredClone(applyEvents(live, events)),
      structuredClone(events.reduce(afterOne, live)),
    );
    assert.equal(JSON.stringify([live, events]), before);
  });
  assert.equal(applyEvents(start, [{ type: "venues.changed" }]), start);
});
