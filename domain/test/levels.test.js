import assert from "node:assert/strict";
import { test } from "node:test";
import { CLOSED, NO_DATA, bandOf, levelNameOf, scoreOfLevel } from "../levels.js";

function rangesOf(nameOf) {
  const ranges = {};
  for (let score = 0; score <= 100; score++) (ranges[nameOf(score)] ??= [score])[1] = score;
  return ranges;
}

test("levels are worth 0 to 100", () => {
  assert.deepEqual([1, 2, 3, 4, 5].map(scoreOfLevel), [0, 25, 50, 75, 100]);
});

test("a score is named after its nearest level", () => {
  assert.deepEqual(rangesOf(levelNameOf), {
    empty: [0, 12],
    quiet: [13, 37],
    lively: [38, 62],
    busy: [63, 87],
    packed: [88, 100],
  });
});

test("a score is coloured by its band", () => {
  const bands = { cool: [0, 19], mild: [20, 49], warm: [50, 79], hot: [80, 100] };
  assert.deepEqual(rangesOf(bandOf), bands);
});

test("closed and no data are states of their own", () => {
  for (const nameOf of [levelNameOf, bandOf]) {
    assert.deepEqual([nameOf(CLOSED), nameOf(NO_DATA)], ["closed", "no_data"]);
  }
});
