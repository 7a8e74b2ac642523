import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import {
  HOUR_MS,
  formatClock,
  formatDate,
  hourStartOf,
  instantInWeek,
  isTimeZone,
  slotOf,
  weekMinuteOf,
  weekdayOf,
  wheelHourStarts,
} from "../time.js";
import { forAll } from "./properties.js";

const PARIS = "Europe/Paris";
const WEEKDAYS = ["Sun", "Mon", "Tue", "Wed", "Thu", "Fri", "Sat"];
const anyZone = fc.constantFrom(PARIS, "Europe/Kyiv", "America/Los_Angeles", "Asia/Kathmandu");
const anyInstant = fc.integer({ min: Date.parse("2026-01-01"), max: Date.parse("2029-01-01") });

test("the wall clock agrees with the platform's own time zones", () => {
  forAll(anyInstant, anyZone, (instant, timeZone) => {
    const date = new Date(instant);
    const [day, time] = date.toLocaleString("sv-SE", { timeZone }).split(" ");
    const weekday = WEEKDAYS.indexOf(date.toLocaleString("en", { timeZone, weekday: "short" }));
    const [hour, minute] = time.split(":").map(Number);
    assert.equal(formatDate(instant, timeZone), day);
    assert.equal(formatClock(instant, timeZone), time.slice(0, 5));
    assert.equal(weekdayOf(instant, timeZone), weekday);
    assert.equal(slotOf(instant, timeZone), weekday * 24 + hour);
    assert.equal(weekMinuteOf(instant, timeZone), (weekday * 24 + hour) * 60 + minute);
  });
});

test("an hour starts on the city's hour, also where that is not UTC's", () => {
  forAll(anyInstant, anyZone, (instant, zone) => {
    const start = hourStartOf(instant, zone);
    assert.ok(start <= instant && instant < start + HOUR_MS);
    assert.match(formatClock(start, zone), /:00$/);
  });
});

test("the wheel skips an hour in spring and shows one twice in autumn", () => {
  const hoursFrom = (iso) =>
    wheelHourStarts(Date.parse(iso), PARIS).map((start) => parseInt(formatClock(start, PARIS)));
  assert.deepEqual(
    hoursFrom("2027-03-28T00:30+01:00"),
    [0, 1, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13],
  );
  assert.deepEqual(hoursFrom("2027-10-31T00:30+02:00"), [0, 1, 2, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
});

test("a weekday and time are found across a clock change", () => {
  const near = Date.parse("2027-03-28T00:30+01:00");
  assert.equal(instantInWeek(near, PARIS, 5, "21:10"), Date.parse("2027-04-02T21:10+02:00"));
});

test("only real zones are time zones", () => {
  assert.ok(isTimeZone("Europe/Kyiv"));
  for (const name of ["Mars/Olympus", "", "constructor", "__proto__"]) {
    assert.equal(isTimeZone(name), false, name);
  }
});

test("summer time is still known in 2040", () => {
  assert.equal(formatClock(Date.parse("2040-07-01T12:00:00Z"), "Europe/Paris"), "14:00");
});
