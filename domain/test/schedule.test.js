import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { doorAt, doorMovesSoon, foldedWeek } from "../listedHours.js";
import { isOpenAt, isOpenInSlot, scheduleOf } from "../schedule.js";
import { DAY_MINUTES, WEEK_MINUTES, minutesOfClock } from "../time.js";
import { forAll } from "./properties.js";

const anyClock = fc.constantFrom("00:00", "00:01", "02:00", "06:30", "12:00", "17:45", "23:59");
const anyHours = fc.array(fc.record({ weekday: fc.nat(6), open: anyClock, close: anyClock }), {
  minLength: 1,
});

// The door opens, and stays open until the clock next shows the closing time.
function openMinutesOf(openingHours) {
  const minutes = new Set();
  for (const { weekday, open, close } of openingHours) {
    let minute = weekday * DAY_MINUTES + minutesOfClock(open);
    do minutes.add(minute++ % WEEK_MINUTES);
    while (minute % DAY_MINUTES !== minutesOfClock(close));
  }
  return minutes;
}

function mondayNightHours(venue, closesBy) {
  const schedule = scheduleOf({ openingHours: [], ...venue }, { closesBy });
  const slots = Array.from({ length: 24 }, (_, step) => 24 + 12 + step);
  return slots.filter((slot) => isOpenInSlot(schedule, slot)).map((slot) => slot % 24);
}

test("open minutes and hours agree with walking the week minute by minute", () => {
  forAll(anyHours, fc.nat(6), fc.constantFrom(0, 1, 2, 6, 17, 23), (openingHours, day, hour) => {
    const schedule = scheduleOf({ openingHours }, {});
    const open = openMinutesOf(openingHours);
    const slot = day * 24 + hour;
    const minutes = Array.from({ length: 60 }, (_, minute) => slot * 60 + minute);
    for (const minute of minutes) assert.equal(isOpenAt(schedule, minute), open.has(minute));
    assert.equal(
      isOpenInSlot(schedule, slot),
      minutes.some((minute) => open.has(minute)),
    );
  });
});

test("unknown hours are the kind's usual ones, cut short by the city's closing time", () => {
  assert.deepEqual(mondayNightHours({ kind: "pub" }), [17, 18, 19, 20, 21, 22, 23, 0, 1]);
  assert.deepEqual(mondayNightHours({ kind: "nightclub" }, "02:00"), [22, 23, 0, 1]);
  assert.deepEqual(mondayNightHours({ kind: "nightclub" }, "23:00"), [22]);
  assert.deepEqual(mondayNightHours({ kind: "techno_club" }, "23:00"), []);
  assert.equal(mondayNightHours({ kind: "beach_party" }, "02:00").at(-1), 22);
});

test("listed hours outrank both the city's closing time and history", () => {
  const listed = { kind: "pub", openingHours: [{ weekday: 1, open: "23:00", close: "01:00" }] };
  assert.deepEqual(mondayNightHours(listed, "23:00"), [23, 0]);
  assert.equal(isOpenInSlot(scheduleOf(listed, {}), 10, true), false);
  assert.equal(isOpenInSlot(scheduleOf({ ...listed, openingHours: [] }, {}), 10, true), true);
});

test("the door stays as it is until the first minute at which it differs", () => {
  forAll(anyHours, fc.nat(WEEK_MINUTES - 1), (openingHours, minute) => {
    const openMinutes = openMinutesOf(openingHours);
    const open = openMinutes.has(minute);
    let until = minute;
    while (until < minute + WEEK_MINUTES && openMinutes.has(until % WEEK_MINUTES) === open) until++;
    assert.deepEqual(doorAt(scheduleOf({ openingHours }), minute), {
      open,
      until: until - minute < WEEK_MINUTES ? until : null,
    });
  });
});

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  open: "18:00",
  close: "02:30",
}));

test("a door moves soon in its own hour and the one before", () => {
  const soon = (clock) =>
    doorMovesSoon(scheduleOf({ openingHours: MONDAY_TO_SATURDAY }), minutesOfClock(clock));
  assert.deepEqual(["00:59", "01:00", "02:29", "02:30"].map(soon), [false, true, true, false]);
});

test("equal days fold, and after midnight tonight is the day on which the door opened", () => {
  const rowsAt = (clock) =>
    foldedWeek(MONDAY_TO_SATURDAY, minutesOfClock(clock)).map(({ weekdays, tonight }) => [
      weekdays.join(""),
      tonight,
    ]);
  assert.deepEqual(rowsAt("01:20"), [
    ["123456", true],
    ["0", false],
  ]);
  assert.deepEqual(rowsAt("12:00"), [
    ["123456", false],
    ["0", true],
  ]);
});
