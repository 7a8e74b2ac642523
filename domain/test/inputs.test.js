import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { email, proposalInput, registerInput, reportInput } from "../inputs.js";
import { forAll } from "./properties.js";

const accepts = (schema, value) => schema.safeParse(value).success;

test("text limits count characters after trimming, not bytes", () => {
  forAll(fc.constantFrom("a", "é", "ї", "😀"), fc.nat(70), (character, count) => {
    const text = ` ${character.repeat(count)}\n`;
    assert.equal(accepts(proposalInput, { text }), count >= 2 && count <= 60);
  });
});

test("text that a database cannot store is refused", () => {
  for (const text of ["a\0b", "ab\ud800", "a\x1bb"]) assert.ok(!accepts(proposalInput, { text }));
});

test("a password has 8 to 200 characters, spaces included", () => {
  const account = { email: "ana@example.test", displayName: "Ana" };
  const hasRoom = (length) => accepts(registerInput, { ...account, password: " ".repeat(length) });
  assert.deepEqual([7, 8, 200, 201].map(hasRoom), [false, true, true, false]);
});

test("an e-mail loses its case and stray spaces", () => {
  assert.equal(email.parse(" Оля@Example.TEST "), "оля@example.test");
  for (const bad of ["", "ana", "a na@example.test", "a\0@example.test"]) {
    assert.ok(!accepts(email, bad), bad);
  }
});

test("a report needs a whole level from 1 to 5 and a place on earth", () => {
  const report = { venueId: "v1", level: 5, lat: -90, lon: 180 };
  assert.ok(accepts(reportInput, report));
  for (const bad of [{ level: 0 }, { level: 2.5 }, { level: "3" }, { lat: 91 }, { lon: NaN }]) {
    assert.ok(!accepts(reportInput, { ...report, ...bad }), JSON.stringify(bad));
  }
});
