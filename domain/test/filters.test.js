import assert from "node:assert/strict";
import { test } from "node:test";
import { FILTER_GROUPS, NO_FILTERS, activeFilterCount, chipCounts, traitTest } from "../filters.js";
import { inventCity } from "./inventedCity.js";
import { forAll } from "./properties.js";
import { anyFilters, passes } from "./sceneCases.js";

const { venues } = inventCity(120, 7);

test("values combine with OR within a group and AND across groups", () => {
  forAll(anyFilters, (filters) => {
    const expected = venues.filter((venue) => passes(venue, filters));
    assert.deepEqual(venues.filter(traitTest(filters)), expected);
  });
});

test("a chip counts the venues that it would match, given the other groups", () => {
  forAll(anyFilters, (filters) => {
    const counts = chipCounts(venues, filters);
    for (const { key, values } of FILTER_GROUPS) {
      for (const value of values) {
        const alone = { ...filters, [key]: [value] };
        assert.equal(counts[key][value], venues.filter((venue) => passes(venue, alone)).length);
      }
    }
  });
});

test("the badge counts chips and the toggle", () => {
  const chosen = { kinds: ["pub", "lounge"], clientele: ["locals"], openOnly: true };
  assert.equal(activeFilterCount(NO_FILTERS), 0);
  assert.equal(activeFilterCount({ ...NO_FILTERS, ...chosen }), 4);
});
