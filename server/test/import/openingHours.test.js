import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { venueInput } from "#domain/inputs.js";
import { parseOpeningHours } from "../../import/venues/openingHours.js";

const DAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const SEEDED = { seed: 7, numRuns: 200 };

const spell = (periods) =>
  periods?.map(({ weekday, open, close }) => `${DAYS[weekday]} ${open}-${close}`).join(", ");

const READABLE = [
  ["Fr-Sa 18:00-02:00; Su off", "Fr 18:00-02:00, Sa 18:00-02:00"],
  ["Vendredi-Samedi 17h00-2h", "Fr 17:00-02:00, Sa 17:00-02:00"],
  ["Сб 12:00-23:00", "Sa 12:00-23:00"],
  ["Sat 5:30 PM - 2 AM", "Sa 17:30-02:00"],
  ["Sa-Mo 20:00-24:00", "Su 20:00-00:00, Mo 20:00-00:00, Sa 20:00-00:00"],
  ["Th-Fr 18:00-01:00; Fr 18:00-04:00", "Th 18:00-01:00, Fr 18:00-04:00"],
  ["Fr 12:00-14:00, Fr 18:00-01:00", "Fr 12:00-14:00, Fr 18:00-01:00"],
  ["Fr 12:00-14:30, 17:00-25:00", "Fr 12:00-14:30, Fr 17:00-01:00"],
  ["Th-Fr 18:00-01:00, Th closed", "Fr 18:00-01:00"],
  ["PH,Fr 18:00-01:00; PH off; Dec 25 off", "Fr 18:00-01:00"],
  ["24/7; Su-Fr off", "Sa 00:00-00:00"],
  ['[{"weekday":5,"open":"18:00","close":"01:00"}]', "Fr 18:00-01:00"],
];

for (const [text, week] of READABLE) {
  test(`reads the hours ${text}`, () => assert.equal(spell(parseOpeningHours(text)), week));
}

const UNCERTAIN = [
  ...["Mo-Su 19:00+", "Mo-Su 07:00-22:30+", "Mo-Fr 18:30 - ?", "Mo-Fr", "closed", "5-11pm"],
  ...["Apr-Sep: Su-Th 11:00-24:00", "Fr[-1] 21:00-03:00", 'Fr 18:00-23:00 "if sunny"'],
  ...["Mo-Fr 12:00-14:00; 18:00-23:00", "Fr 10:00-40:00", "Fr 25:00-02:00", "Fr sunset-02:00"],
  ...["ask the barman", '[{"weekday":9}]'],
];

for (const text of UNCERTAIN) {
  test(`does not guess at ${text}`, () => assert.equal(parseOpeningHours(text), undefined));
}

test("any week written in the notation is read back as it was", () => {
  const clock = fc.nat(1439).map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const day = fc.array(fc.record({ open: clock, close: clock }), { maxLength: 3 });
  const property = fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (week) => {
    const periods = week.flatMap((spans, weekday) => spans.map((span) => ({ weekday, ...span })));
    fc.pre(periods.length > 0);
    const spans = week.map((all) => all.map(({ open, close }) => `${open}-${close}`).join(","));
    const text = DAYS.map((name, weekday) => `${name} ${spans[weekday] || "off"}`).join("; ");
    assert.deepEqual(parseOpeningHours(text), periods);
  });
  fc.assert(property, SEEDED);
});

test("any text gives valid hours or none, and never throws", () => {
  const piece = fc.constantFrom(...DAYS, "18:00", "2h", "26:00", "off", "PH", ...'-,; ["+');
  const property = fc.property(fc.array(piece), (pieces) => {
    const hours = parseOpeningHours(pieces.join(""));
    assert.ok(venueInput.shape.openingHours.optional().safeParse(hours).success);
  });
  fc.assert(property, SEEDED);
});
