import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { forecastOf, learnedScore, withSample } from "../forecast.js";
import { CLOSED } from "../levels.js";
import { scheduleOf } from "../schedule.js";
import { anyScore, forAll } from "./properties.js";

test("history counts from three samples, and an even count rounds its middle up", () => {
  assert.equal(learnedScore([50, 50]), null);
  assert.equal(learnedScore([100, 9, 10]), 10);
  assert.equal(learnedScore([0, 25, 50, 100]), 38);
});

test("at most half of the samples lie on either side of the learned score", () => {
  forAll(fc.array(anyScore, { minLength: 3, maxLength: 8 }), (samples) => {
    const learned = learnedScore(samples);
    assert.ok(samples.filter((sample) => sample < learned).length <= samples.length / 2);
    assert.ok(samples.filter((sample) => sample > learned).length <= samples.length / 2);
  });
});

test("history keeps the last eight samples", () => {
  assert.deepEqual([1, 2, 3, 4, 5, 6, 7, 8, 9].reduce(withSample, []), [2, 3, 4, 5, 6, 7, 8, 9]);
});

test("a forecast is history, even of 0, else what is typical, whatever the lean", () => {
  const schedule = scheduleOf({ openingHours: [{ weekday: 0, open: "23:30", close: "00:00" }] });
  const forecast = (slot, learned) =>
    forecastOf({ kind: "nightclub", schedule }, slot, learned, 15).reading;
  assert.deepEqual([forecast(23, 90), forecast(23, 0), forecast(23, null)], [90, 0, 60]);
  assert.equal(forecast(24, 90), CLOSED);
});
