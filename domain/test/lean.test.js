import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { leanNameOf } from "../evidence.js";
import { typicalScore } from "../kindDefaults.js";
import { LEAN_WINDOW_MS, weekOfLeans } from "../lean.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time.js";
import { KINDS } from "../traits.js";
import { forAll } from "./properties.js";

const PUB = { kind: "pub", zone: "Europe/Paris" };
const FRIDAY_AT_22 = Date.parse("2027-01-08T22:00:00+01:00");
const LAST_FRIDAY = FRIDAY_AT_22 - 7 * DAY_MS;
const slot = (weekday, hour) => weekday * 24 + hour;
const report = (reporterKey, level, reportedAt) => ({ reporterKey, level, reportedAt });
const pair = (level, at) => [report("ana", level, at), report("ben", level, at)];
const leansOf = (reports, place = PUB) => weekOfLeans(place, reports, FRIDAY_AT_22);

const reportsBy = (...people) =>
  fc.array(
    fc.record({
      reporterKey: fc.constantFrom(...people),
      level: fc.integer({ min: 1, max: 5 }),
      reportedAt: fc.nat(60 * 24 * 60).map((minutes) => FRIDAY_AT_22 - minutes * MINUTE_MS),
    }),
    { maxLength: 30 },
  );

test("two Empty reports on a Friday at 22:00 bear most on that hour, then on like nights", () => {
  const leans = leansOf(pair(1, LAST_FRIDAY));
  // Each is 72 below a pub's usual: -144 w / (0.7 + 2 w), for w of 1, exp(-2), 0.4 and 0.05.
  assert.deepEqual(
    [slot(5, 22), slot(6, 1), slot(6, 22), slot(1, 22), slot(5, 12)].map((at) => leans[at]),
    [-53, -20, -38, -9, 0],
  );
});

test("one person moves no lean, however much they report", () => {
  forAll(reportsBy("ana"), (reports) => assert.equal(leansOf(reports), null));
});

test("one person's reports on one night count as one, past midnight too", () => {
  forAll(reportsBy("ana", "ben", "cleo"), (reports) => {
    const again = reports.filter(({ reporterKey }) => reporterKey === "ana");
    assert.deepEqual(leansOf([...reports, ...again]), leansOf(reports));
  });
  const atOne = (reporterKey) =>
    leansOf([...pair(1, LAST_FRIDAY), report(reporterKey, 1, LAST_FRIDAY + 3 * HOUR_MS)])[
      slot(6, 1)
    ];
  assert.ok(atOne("ana") > atOne("cleo"));
});

test("only the eight weeks before the present hour count", () => {
  const counts = (at) => leansOf(pair(1, at)) !== null;
  const oldest = FRIDAY_AT_22 - LEAN_WINDOW_MS;
  assert.deepEqual([oldest - 1, oldest, FRIDAY_AT_22 - 1, FRIDAY_AT_22].map(counts), [
    false,
    true,
    true,
    false,
  ]);
});

test("what is typical plus the lean stays within 0 to 100", () => {
  forAll(reportsBy("ana", "ben", "cleo"), fc.constantFrom(...KINDS), (reports, kind) => {
    leansOf(reports, { ...PUB, kind })?.forEach((lean, at) => {
      assert.ok(Math.abs(typicalScore(kind, at) + lean - 50) <= 50);
    });
  });
});

test("a lean is named from 10 points either way", () => {
  assert.deepEqual([-10, -9, 9, 10].map(leanNameOf), ["quieter", null, null, "busier"]);
});
