import { DAY_MS, HOUR_MS, WEEK_SLOTS, wallTime } from "./time.js";

// Estimates of a typical night. Hours run from 6 to 29, since a night changes at 06:00.
export const NIGHT_STARTS_AT = 6;

// How far each night, from Sunday, leans from the midweek curve to the weekend one.
const WEEKEND_LEAN = [0, 0, 0.15, 0.35, 0.6, 1, 1];

const BAR = {
  usualHours: ["17:00", "02:00"],
  midweek: { 6: 4, 12: 15, 17: 17, 20: 30, 22: 26, 24: 18, 27: 7, 29: 4 },
  weekend: { 6: 5, 12: 16, 17: 28, 20: 55, 23: 76, 24: 72, 26: 45, 29: 8 },
};

const KIND_DEFAULTS = {
  pub: {
    usualHours: BAR.usualHours,
    midweek: { 6: 4, 12: 15, 16: 17, 20: 35, 22: 28, 24: 18, 27: 7, 29: 4 },
    weekend: { 6: 5, 12: 18, 16: 30, 19: 55, 22: 72, 23: 72, 24: 66, 26: 38, 29: 6 },
  },
  cocktail_bar: BAR,
  other: BAR,
  lounge: {
    usualHours: ["18:00", "02:00"],
    midweek: { 6: 3, 12: 8, 17: 15, 20: 28, 22: 25, 24: 17, 27: 8, 29: 4 },
    weekend: { 6: 4, 12: 10, 17: 25, 21: 55, 24: 76, 25: 70, 27: 30, 29: 8 },
  },
  nightclub: {
    usualHours: ["22:00", "06:00"],
    midweek: { 6: 5, 17: 5, 21: 22, 22: 38, 23: 60, 24: 55, 26: 35, 29: 8 },
    weekend: { 6: 12, 9: 5, 17: 7, 21: 32, 22: 42, 23: 60, 24: 78, 25: 85, 27: 55, 29: 20 },
  },
  student_club: {
    usualHours: ["21:00", "04:00"],
    midweek: { 6: 3, 17: 8, 21: 25, 23: 45, 25: 40, 29: 5 },
    weekend: { 6: 5, 17: 10, 21: 38, 23: 72, 24: 82, 26: 60, 29: 10 },
  },
  techno_club: {
    usualHours: ["23:00", "07:00"],
    midweek: { 6: 8, 10: 4, 21: 8, 23: 20, 26: 42, 29: 14 },
    weekend: { 6: 25, 10: 8, 21: 12, 23: 35, 25: 78, 26: 88, 27: 84, 29: 50 },
  },
  beach_party: {
    usualHours: ["14:00", "23:00"],
    midweek: { 6: 3, 12: 12, 17: 35, 19: 32, 23: 12, 29: 3 },
    weekend: { 6: 3, 12: 25, 17: 75, 19: 78, 23: 40, 29: 5 },
  },
};

export const usualHoursOf = (kind) => KIND_DEFAULTS[kind].usualHours;

/** What is typical for an open venue of this kind in a slot of the week. */
export const typicalScore = (kind, slot) => TYPICAL_WEEKS[kind][slot];

/** The weekday of the night that a slot belongs to, and its hour on that night's 6 to 29 scale. */
export function nightOf(slot) {
  const sinceFirstNight = (slot - NIGHT_STARTS_AT + WEEK_SLOTS) % WEEK_SLOTS;
  return {
    night: Math.floor(sinceFirstNight / 24),
    hour: (sinceFirstNight % 24) + NIGHT_STARTS_AT,
  };
}

/** Counts the city's nights, so that two instants of one night have the same number. */
export const nightNumberOf = (instant, zone) =>
  Math.floor((wallTime(instant, zone) - NIGHT_STARTS_AT * HOUR_MS) / DAY_MS);

const TYPICAL_WEEKS = Object.fromEntries(
  Object.entries(KIND_DEFAULTS).map(([kind, { midweek, weekend }]) => [
    kind,
    Array.from({ length: WEEK_SLOTS }, (_, slot) => {
      const { night, hour } = nightOf(slot);
      return Math.round(
        blend(readCurve(midweek, hour), readCurve(weekend, hour), WEEKEND_LEAN[night]),
      );
    }),
  ]),
);

function readCurve(curve, hour) {
  if (hour in curve) return curve[hour];
  const hours = Object.keys(curve).map(Number);
  const next = hours.findIndex((known) => known > hour);
  const [before, after] = [hours[next - 1], hours[next]];
  return blend(curve[before], curve[after], (hour - before) / (after - before));
}

function blend(from, to, share) {
  return from + (to - from) * share;
}
