import assert from "node:assert/strict";
import { test } from "node:test";
import { readClock } from "../clockEntry.js";

test("reads a time as people type it, and leaves alone what is none", () => {
  const typed = {
    200: "02:00",
    130: "01:30",
    "2h30": "02:30",
    "2 h": "02:00",
    18: "18:00",
    2030: "20:30",
    9.15: "09:15",
    "24:00": "00:00",
    "9pm": "21:00",
    "12 AM": "00:00",
  };
  for (const [text, clock] of Object.entries(typed)) assert.equal(readClock(text), clock, text);
  for (const text of ["", "9:5", "25", "1:75", "189:00", "13pm", "late"])
    assert.equal(readClock(text), text);
});
