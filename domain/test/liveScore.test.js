import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { scoreOfLevel } from "../levels.js";
import { historySample, newsAt } from "../liveScore.js";
import { scheduleOf } from "../schedule.js";
import { MINUTE_MS } from "../time.js";
import { forAll } from "./properties.js";

const saturday = (clock) => Date.parse(`2027-01-09T${clock}+01:00`);
const NOW = saturday("01:00");

function placeClosingAt(close, hasLearned = () => false) {
  const openingHours = close ? [5, 6].map((weekday) => ({ weekday, open: "17:00", close })) : [];
  const schedule = scheduleOf({ kind: "pub", openingHours }, {});
  return { schedule, zone: "Europe/Paris", hasLearned };
}

const OPEN = placeClosingAt("06:00");
const report = (reporterKey, level, reportedAt) => ({ reporterKey, level, reportedAt });
const pair = (level, at) => [report("ana", level, at), report("ben", level, at)];

function liveOf(...given) {
  const { live } = newsAt(...given);
  return live ? { score: live.score, reportCount: live.reportCount } : null;
}

test("one person's newest report is unconfirmed, with its time floored, while it would count", () => {
  const reports = [report("ana", 5, saturday("01:49:59")), report("ana", 2, saturday("01:10"))];
  assert.deepEqual(newsAt(OPEN, reports, saturday("01:50")), {
    unconfirmed: { level: 5, reportedAt: "2027-01-09T00:45:00.000Z" },
  });
  assert.deepEqual(newsAt(OPEN, reports, saturday("03:19:59")), {});
  assert.deepEqual(newsAt(placeClosingAt("02:00"), reports, saturday("02:00")), {});
});

test("the live score is the weighted mean of 90 minutes, from two people or more", () => {
  const anyReport = fc.record({
    reporterKey: fc.constantFrom("ana", "ben", "cleo"),
    level: fc.integer({ min: 1, max: 5 }),
    age: fc.oneof(fc.nat(120), fc.constant(90)),
  });
  forAll(fc.array(anyReport), (drawn) => {
    const reports = drawn.map((one) => ({ ...one, reportedAt: NOW - one.age * MINUTE_MS }));
    const counted = drawn.filter(({ age }) => age < 90);
    const sum = (of) => counted.reduce((total, one) => total + (90 - one.age) * of(one), 0);
    const score = Math.round(sum((one) => scoreOfLevel(one.level)) / sum(() => 1));
    const isLive = new Set(counted.map((one) => one.reporterKey)).size >= 2;
    const expected = isLive ? { score, reportCount: counted.length } : null;
    assert.deepEqual(liveOf(OPEN, reports, NOW), expected);
  });
});

test("a half rounds up at any age", () => {
  forAll(fc.nat(90 * MINUTE_MS - 1), (age) => {
    const reports = [report("ana", 3, NOW - age), report("ben", 4, NOW - age)];
    assert.equal(liveOf(OPEN, reports, NOW).score, 63);
  });
});

test("while closed, only reports made since closing count", () => {
  const place = placeClosingAt("02:00");
  const packed = pair(5, saturday("01:50"));
  assert.equal(liveOf(place, packed, saturday("02:00") - 1).score, 100);
  assert.equal(liveOf(place, packed, saturday("02:00")), null);
  const lockIn = [...packed, ...pair(2, saturday("02:00"))];
  assert.deepEqual(liveOf(place, lockIn, saturday("02:20")), { score: 25, reportCount: 2 });
});

test("a closing time that the clocks skip still ends the night", () => {
  const change = Date.parse("2027-03-28T01:00Z");
  const reports = pair(5, change - MINUTE_MS);
  assert.equal(liveOf(placeClosingAt("02:30"), reports, change), null);
});

test("a venue with unknown hours stays live into an hour that it has learned", () => {
  const liveAfterTwo = (learned) =>
    liveOf(
      placeClosingAt(null, () => learned),
      pair(5, saturday("01:50")),
      saturday("02:10"),
    );
  assert.deepEqual([liveAfterTwo(false), liveAfterTwo(true)?.score], [null, 100]);
});

test("an hour's sample is taken at its end, or at closing time within it", () => {
  const reports = [...pair(5, saturday("01:10")), ...pair(1, saturday("01:40"))];
  const sampleWhenClosingAt = (close) => historySample(placeClosingAt(close), reports, NOW);
  assert.deepEqual(["06:00", "02:00", "01:30", "01:00"].map(sampleWhenClosingAt), [
    36,
    36,
    100,
    null,
  ]);
  assert.equal(historySample(OPEN, pair(5, saturday("02:00")), NOW), null);
});
