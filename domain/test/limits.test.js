import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { moveBy } from "../geo.js";
import { reportRefusal } from "../limits.js";
import { DAY_MS, MINUTE_MS } from "../time.js";
import { forAll } from "./properties.js";

const NOW = Date.parse("2027-01-08T20:10:00Z");
const BAR = { id: "v1", status: "active", lat: 48.8532, lon: 2.3692 };

const refusalOf = (attempt) =>
  reportRefusal({ venue: BAR, position: BAR, earlier: [], now: NOW, ...attempt });
const reportsAt = (venueId, count, age) => Array(count).fill({ venueId, reportedAt: NOW - age });

test("exactly 150 m is allowed at any latitude, and a centimetre more is not", () => {
  forAll(fc.double({ min: -80, max: 80, noNaN: true }), (lat) => {
    const venue = { ...BAR, lat };
    assert.equal(refusalOf({ venue, position: moveBy(venue, 150, 0) }), null);
    assert.equal(refusalOf({ venue, position: moveBy(venue, 150.01, 0) }).code, "too_far");
  });
});

test("exactly 30 minutes and exactly 24 hours are allowed", () => {
  assert.equal(refusalOf({ earlier: reportsAt("v1", 1, 30 * MINUTE_MS) }), null);
  assert.equal(refusalOf({ earlier: reportsAt("v2", 19, 0) }), null);
  assert.equal(refusalOf({ earlier: reportsAt("v2", 20, DAY_MS) }), null);
});

test("refusals come in order: archived, too far, too soon, daily limit", () => {
  const daily = { earlier: reportsAt("v2", 20, 0) };
  const soon = { earlier: reportsAt("v1", 20, 0) };
  const far = { ...soon, position: moveBy(BAR, 400, 0) };
  const archived = { ...far, venue: { ...BAR, status: "archived" } };
  assert.deepEqual(
    [archived, far, soon, daily].map((attempt) => refusalOf(attempt).code),
    ["venue_archived", "too_far", "report_too_soon", "daily_report_limit"],
  );
});

test("the time that a refusal names is the first at which the report passes", () => {
  const anyReport = fc.record({
    venueId: fc.constantFrom("v1", "v2"),
    reportedAt: fc.integer({ min: NOW - DAY_MS, max: NOW }),
  });
  forAll(fc.array(anyReport, { maxLength: 30, size: "max" }), (earlier) => {
    const refusal = refusalOf({ earlier });
    if (!refusal) return;
    assert.notEqual(refusalOf({ earlier, now: refusal.nextAllowedAt - 1 }), null);
    assert.equal(refusalOf({ earlier, now: refusal.nextAllowedAt }), null);
  });
});
