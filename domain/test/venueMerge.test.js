import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { changedFields, mergeVenues } from "../venueMerge.js";
import { forAll } from "./properties.js";

const DAYS = [0, 2, 6];
const PARTS = ["name", "kind", "dressCode", "place", ...DAYS];
const anyVenue = fc.record({
  name: fc.constantFrom("Le Phare", "Le Quai", "La Tour"),
  kind: fc.constantFrom("pub", "lounge", "other"),
  dressCode: fc.constantFrom("none", "chic", "casual"),
  address: fc.constantFrom("", "3 Quai Neuf"),
  lat: fc.constantFrom(48.85, 48.86),
  lon: fc.constant(2.35),
  musicStyles: fc.shuffledSubarray(["jazz", "rock", "pop"]),
  clientele: fc.shuffledSubarray(["locals", "students"]),
  openingHours: fc.shuffledSubarray(
    DAYS.flatMap((weekday) =>
      ["12:00", "18:00"].map((open) => ({ weekday, open, close: "23:00" })),
    ),
  ),
});

function valueOf(venue, part) {
  if (part === "place") return `${venue.address} ${venue.lat}`;
  const periods = venue.openingHours.filter(({ weekday }) => weekday === part);
  return venue[part] ?? String(periods.map(({ open }) => open).sort());
}

test("a merge keeps every change of either side, or names the part that both changed", () => {
  forAll(anyVenue, anyVenue, anyVenue, (base, mine, theirs) => {
    const { merged, conflicts } = mergeVenues(base, mine, theirs);
    const versions = [base, mine, theirs, merged];

    for (const part of PARTS) {
      const [was, my, their, result] = versions.map((venue) => valueOf(venue, part));
      assert.equal(result, my === was ? their : my);
      assert.equal(conflicts.includes(part), new Set([was, my, their]).size === 3);
    }
    for (const trait of ["jazz", "rock", "pop", "locals", "students"]) {
      const [was, my, their, result] = versions.map((venue) =>
        [...venue.musicStyles, ...venue.clientele].includes(trait),
      );
      assert.equal(result, my === was ? their : my);
    }
  });
});

test("with no edit of mine, a merge leaves nothing to save", () => {
  forAll(anyVenue, anyVenue, (base, theirs) => {
    assert.deepEqual(changedFields(theirs, mergeVenues(base, base, theirs).merged), {});
  });
});
