import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { createVenueSearch, plainWords } from "../search.js";
import { forAll } from "./properties.js";

const venues = [
  "Le St Georges",
  "Georgette",
  "O’Sullivans",
  "Géo",
  "Le Cœur Fou",
  "Сім'я",
  "Saint-Géo",
].map((name) => ({ name, address: "3 rue Amelot" }));
const search = createVenueSearch([{ name: "Le Zinc", address: "1 avenue George V" }, ...venues]);
const found = (query) => search(query).map(({ name }) => name);

test("exact names come first, then prefixes, then names in the order given, then addresses", () => {
  assert.deepEqual(found("Géo"), ["Géo", "Georgette", "Le St Georges", "Saint-Géo", "Le Zinc"]);
});

test("accents, apostrophes, ligatures, hyphens and word order are forgiven", () => {
  for (const [name, ...queries] of [
    ["O’Sullivans", "O'Sullivans", "O’Sullivans", "osullivans", "o sullivans"],
    ["Le Cœur Fou", "coeur", "CŒUR", "fou coeur", " fou  amelot "],
    ["Сім'я", "сімʼя"],
    ["Saint-Géo", "saint geo"],
  ]) {
    for (const query of queries) assert.deepEqual(found(query), [name], query);
  }
});

test("any venue's whole name puts it, or a namesake, first", () => {
  const anyName = fc
    .string({ unit: fc.constantFrom(..."aéœ’- &"), minLength: 1, maxLength: 5 })
    .filter((name) => plainWords(name) !== "");
  forAll(fc.array(anyName, { minLength: 1 }), (names) => {
    const find = createVenueSearch(names.map((name) => ({ name, address: "a" })));
    for (const name of names) assert.equal(plainWords(find(name)[0].name), plainWords(name));
  });
});
