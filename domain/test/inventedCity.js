import { randomLcg, randomNormal } from "d3-random";
import { LIVE } from "../evidence.js";
import { moveBy } from "../geo.js";
import { typicalScore } from "../kindDefaults.js";
import { blankHour } from "../scene/timeline.js";
import { isOpenInSlot, scheduleOf } from "../schedule.js";
import { slotOf, toIso, wheelHourStarts } from "../time.js";
import { CLIENTELES, DRESS_CODES, KINDS, MUSIC_STYLES } from "../traits.js";

export const CITY = { timezone: "Europe/Paris", closesBy: null };
export const CENTRE = { lat: 48.857, lon: 2.352 };
export const PHONE = { width: 390, height: 640 };
export const FRIDAY_EVENING = Date.parse("2027-01-08T21:10:00+01:00");

const DISTRICTS = 12;
const NAMES = ["Le Cœur", "O’Merle", "Café des Trois Écluses", "Bar", "Сова"];
const PERIODS = ["17:00-02:00", "18:00-23:30", "21:30-04:00", "23:00-06:00", "12:00-21:05"];

/** Seeded venues in districts, the first at the centre, with the /scores answer for an instant. */
export function inventCity(size, seed, now = FRIDAY_EVENING) {
  const random = randomLcg(seed);
  const normal = randomNormal.source(random)();
  const pick = (options) => options[Math.floor(random() * options.length)];
  const near = (point, metres) => moveBy(point, normal() * metres, normal() * metres);
  const districts = Array.from({ length: DISTRICTS }, (_, n) => near(CENTRE, n && 2000));

  const venues = Array.from({ length: size }, (_, n) => {
    const [open, close] = pick(PERIODS).split("-");
    const weekdays = random() < 0.3 ? [] : [0, 1, 2, 3, 4, 5, 6].filter(() => random() < 0.9);
    return {
      id: `v${n}`,
      name: `${NAMES[n % NAMES.length]} ${n}`,
      address: `${n % 90} rue de l’Été`,
      // Some share a door, which no zoom can pull apart.
      ...near(pick(districts), pick([0, ...Array(40).fill(250), ...Array(10).fill(1500)])),
      kind: pick(KINDS),
      dressCode: pick(DRESS_CODES),
      musicStyles: MUSIC_STYLES.filter(() => random() < 0.2),
      clientele: CLIENTELES.filter(() => random() < 0.2),
      openingHours: weekdays.map((weekday) => ({ weekday, open, close })),
    };
  });
  return { venues, scores: inventScores(venues, now, random) };
}

/** An hour in which every reading is a guess, bar those of the rows that are `live`. */
export function inventHour(table, readings, live = []) {
  const hour = { ...blankHour(table, 0), readings: Int8Array.from(readings) };
  for (const row of live) {
    hour.grades[row] = LIVE;
    hour.news[row] = {
      live: { score: readings[row], reportCount: 2, reportedAt: toIso(FRIDAY_EVENING) },
    };
  }
  return hour;
}

function inventScores(venues, now, random) {
  const starts = wheelHourStarts(now, CITY.timezone);
  const slots = starts.map((start) => slotOf(start, CITY.timezone));
  const anyScore = () => Math.floor(random() * 101);
  const scores = {
    hourStarts: starts.map(toIso),
    forecasts: {},
    ownHistory: {},
    leans: {},
    live: {},
    unconfirmed: {},
  };
  const reportedAt = toIso(now);
  for (const venue of venues) {
    const schedule = scheduleOf(venue, CITY);
    const learnedSteps = Math.floor(random() * 2 ** slots.length);
    scores.ownHistory[venue.id] = learnedSteps;
    scores.forecasts[venue.id] = slots.map((slot, step) => {
      const learned = (learnedSteps >> step) & 1;
      if (!isOpenInSlot(schedule, slot, learned)) return 0;
      return learned ? anyScore() : typicalScore(venue.kind, slot);
    });
    scores.leans[venue.id] = scores.forecasts[venue.id].map((score, step) =>
      score === 0 || (learnedSteps >> step) & 1 ? 0 : (anyScore() - score) >> 2,
    );
    if (random() < 0.1) scores.live[venue.id] = { score: anyScore(), reportCount: 2, reportedAt };
    else if (random() < 0.05) scores.unconfirmed[venue.id] = { level: 5, reportedAt };
  }
  return scores;
}
