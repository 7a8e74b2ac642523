import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { venueInput } from "#domain/inputs.js";
import { isOpenInSlot, scheduleOf } from "#domain/schedule.js";
import { WEEK_SLOTS, clockOfMinutes } from "#domain/time.js";
import { parseOpeningHours } from "../../import/hours/openingHours.js";

const DAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];
const SEEDED = { seed: 7, numRuns: 200 };

const spell = (periods) =>
  periods
    ?.map(
      ({ weekday, open, close, openEnd }) =>
        `${DAYS[weekday]} ${open}${openEnd ? "+" : `-${close}`}`,
    )
    .join(", ");

const READABLE = [
  // A later rule that adds, and one that replaces.
  ["Th-Fr 20:00-24:00; Fr-Sa 00:00-04:00", "Th 20:00-04:00, Fr 20:00-04:00"],
  ["Tu-We 00:00-01:00; Mo-Tu 20:00-24:00", "Mo 20:00-01:00, Tu 20:00-01:00"],
  ["Mo-We 20:00-23:59; Tu 00:00-01:00", "Mo 20:00-01:00, Tu 20:00-23:59, We 20:00-23:59"],
  ["Sa 17:00-24:00,00:00-02:00", "Sa 17:00-02:00"],
  ["Th-Fr 18:00-01:00; Fr 12:00-14:00", "Th 18:00-01:00, Fr 18:00-01:00, Fr 12:00-14:00"],
  [
    "Mo-Tu 12:00-14:00; Mo 17:00-20:00; Tu 18:00-21:00",
    "Mo 12:00-14:00, Mo 17:00-20:00, Tu 12:00-14:00, Tu 18:00-21:00",
  ],
  ["Sa-Su 18:00-02:00; Su 10:00-16:00", "Su 10:00-16:00, Sa 18:00-02:00"],
  ["Sa-Su 14:00-02:00, Su 14:00-21:00", "Su 14:00-21:00, Sa 14:00-02:00"],
  ["Th-Fr 10:00-24:00, Fr 23:00-05:00", "Th 10:00-00:00, Fr 10:00-05:00"],
  ["Sa-Su 00:00-02:00; Fr-Sa 18:00-23:59", "Fr 18:00-02:00, Sa 18:00-02:00"],
  // Spellings.
  ["Lun-Mer 18h-2h; Mar off", "Mo 18:00-02:00, We 18:00-02:00"],
  ["Open daily Fri-Sat 5pm-2am", "Fr 17:00-02:00, Sa 17:00-02:00"],
  ["Ven-Sam 23h-5h", "Fr 23:00-05:00, Sa 23:00-05:00"],
  ["mar. - mer. : 18h - minuit", "Tu 18:00-00:00, We 18:00-00:00"],
  ["Ouvert du jeudi au vendredi de 17h à 1h.", "Th 17:00-01:00, Fr 17:00-01:00"],
  ["Tous les jours 18h-2h; Mo-Sa fermé", "Su 18:00-02:00"],
  ["Thu & Sat 9pm-midnight", "Th 21:00-00:00, Sa 21:00-00:00"],
  ["п’ятниця з 16:00 до 23:00", "Fr 16:00-23:00"],
  ["Di-Mi 18:00-01:00", "Tu 18:00-01:00, We 18:00-01:00"],
  ["Fr Sa 15:00-02:00", "Fr 15:00-02:00, Sa 15:00-02:00"],
  ["Sa 24:00-05:00", "Su 00:00-05:00"],
  ["Fr 18:00-02:00; Aug off; Dec 24-Jan 02 off", "Fr 18:00-02:00"],
  ["Fr 19:00+; Sa 17:00-23:00+", "Fr 19:00+, Sa 17:00+"],
  ["Fr 18:00-04:00+; Sa 07:00-20:00+", "Fr 18:00-04:00, Sa 07:00-20:00"],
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
  ...["Di 18:00-01:00", "Mar 18:00-01:00", "Fr 18:00-02:00; Nov-Mar off", "Fr 03:00+"],
  ...["Closed Mondays. 5pm-2am", "Fermé le lundi, du mardi au dimanche de 18h à 2h"],
  ...["Mo-Su 17:00-02:00, Mo-Fr 17:00-20:00", "Sa 18:00-02:00; Su,Dec 25 off, PH 16:00-22:00"],
  ...["Mo 11:30-10:00", "Mo-Fr 18:30 - ?", "Mo-Fr", "closed", "5-11pm"],
  ...["Apr-Sep: Su-Th 11:00-24:00", "Fr[-1] 21:00-03:00", 'Fr 18:00-23:00 "if sunny"'],
  ...["Mo-Fr 12:00-14:00; 18:00-23:00", "Fr 10:00-40:00", "Fr 25:00-02:00", "Fr sunset-02:00"],
  ...["ask the barman", '[{"weekday":9}]'],
];

for (const text of UNCERTAIN) {
  test(`does not guess at ${text}`, () => assert.equal(parseOpeningHours(text), undefined));
}

test("any week written in the notation is open at just the same times", () => {
  const clock = (min, max) => fc.integer({ min, max }).map((hour) => clockOfMinutes(hour * 60));
  const tail = fc.record({ open: clock(0, 0), close: clock(1, 7) });
  const evening = fc.record({ open: clock(8, 23), close: clock(23, 31) });
  const day = fc.tuple(tail, evening).chain((spans) => fc.subarray(spans));
  const openSlots = (openingHours) =>
    Array.from({ length: WEEK_SLOTS }, (_, slot) =>
      isOpenInSlot(scheduleOf({ openingHours }), slot),
    );
  const property = fc.property(fc.array(day, { minLength: 7, maxLength: 7 }), (week) => {
    const periods = week.flatMap((spans, weekday) => spans.map((span) => ({ weekday, ...span })));
    fc.pre(periods.length > 0);
    const spans = week.map((all) => all.map(({ open, close }) => `${open}-${close}`).join(","));
    const text = DAYS.map((name, weekday) => `${name} ${spans[weekday] || "off"}`).join("; ");
    assert.deepEqual(openSlots(parseOpeningHours(text)), openSlots(periods));
  });
  fc.assert(property, SEEDED);
});

test("any periods that start after the morning are read back to the minute", () => {
  const clock = (min) => fc.integer({ min, max: 1439 }).map(clockOfMinutes);
  const spans = fc.array(fc.record({ open: clock(13 * 60), close: clock(0) }), {
    minLength: 1,
    maxLength: 3,
  });
  const property = fc.property(fc.nat(6), spans, (weekday, all) => {
    const text = `${DAYS[weekday]} ${all.map(({ open, close }) => `${open}-${close}`)}`;
    assert.deepEqual(
      parseOpeningHours(text),
      all.map((span) => ({ weekday, ...span })),
    );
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
