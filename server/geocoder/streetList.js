import { wordsOf } from "./streetName.js";

/** Gathers address points by street, however each spells it, in the form that is stored. */
export function createStreetList() {
  const bySpelling = new Map();
  const byWords = new Map();

  /** Whether the point was new: some files repeat a building's point for each of its flats. */
  function add({ number, street, postcode, lat, lon }) {
    const { points } = bySpelling.get(street) ?? addSpelling(street);
    const before = points.size;
    return points.add(JSON.stringify([number, postcode ?? "", lat, lon])).size > before;
  }

  function addSpelling(street) {
    // A parser's strings are views of the file's text, which keeping one would keep in memory.
    const name = structuredClone(street);
    const words = wordsOf(name).join(" ");
    if (!byWords.has(words)) byWords.set(words, { number: byWords.size, name, points: new Set() });
    bySpelling.set(name, byWords.get(words));
    return byWords.get(words);
  }

  return { add, streets: () => [...byWords.values()] };
}

export const columnsOfStreet = ({ number, name, points }) => ({
  number,
  name,
  points: `[${[...points].join(",")}]`,
});

export const pointsOfStreet = ({ name, points }) =>
  JSON.parse(points).map(([number, postcode, lat, lon]) => ({
    ...{ number, street: name, postcode },
    ...{ lat, lon },
  }));
