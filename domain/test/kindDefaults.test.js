import assert from "node:assert/strict";
import { test } from "node:test";
import { nightOf, typicalScore } from "../kindDefaults.js";
import { WEEK_SLOTS } from "../time.js";
import { KINDS } from "../traits.js";

const weekOf = (kind) => Array.from({ length: WEEK_SLOTS }, (_, slot) => typicalScore(kind, slot));

test("a nightclub is 60 at 23:00 on every night", () => {
  const atEleven = weekOf("nightclub").filter((_, slot) => slot % 24 === 23);
  assert.deepEqual(atEleven, Array(7).fill(60));
});

test("every kind has a whole score for every hour, and peaks on Friday or Saturday night", () => {
  for (const kind of KINDS) {
    const week = weekOf(kind);
    assert.ok(week.every((score) => Number.isInteger(score) && score > 0 && score <= 100));
    assert.ok(nightOf(week.indexOf(Math.max(...week))).night >= 5, kind);
  }
});

test("the night changes at 06:00, also at the end of the week", () => {
  assert.deepEqual(nightOf(5), { night: 6, hour: 29 });
  assert.deepEqual(nightOf(6), { night: 0, hour: 6 });
});
