import fc from "fast-check";

/** Checks a property on the same few hundred cases each time. */
export function forAll(...arbitrariesAndCheck) {
  fc.assert(fc.property(...arbitrariesAndCheck), { seed: 2027, numRuns: 300 });
}

export const anyScore = fc.integer({ min: 0, max: 100 });
