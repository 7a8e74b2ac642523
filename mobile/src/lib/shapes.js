// What the app relies on in data from the server or from storage. The long lists are checked by
// hand: a schema library would add more to start-up than drawing the map does.
import { z } from "zod";
import { point } from "@nightlife/domain/inputs.js";
import { WHEEL_STEPS, isTimeZone } from "@nightlife/domain/time.js";
import { KINDS } from "@nightlife/domain/traits.js";

const anyCity = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  voteCount: z.number(),
});

export const catalogueShape = z.object({
  databaseId: z.string(),
  demoStart: point.extend({ cityId: z.string() }).nullable(),
  cities: z.array(
    z.union([
      anyCity.extend({ status: z.literal("candidate") }),
      anyCity.extend({
        status: z.literal("live"),
        centerLat: z.number(),
        centerLon: z.number(),
        radiusKm: z.number(),
        timezone: z.string().refine(isTimeZone),
        closesBy: z.string().nullable(),
        credits: z.array(z.string()),
      }),
    ]),
  ),
});

const isText = (value) => typeof value === "string";
const isScore = (value) => value >= 0 && value <= 100;
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);
const isMapOf = (map, isItem) =>
  typeof map === "object" && map !== null && Object.values(map).every(isItem);
const isPeriod = (period) => period?.weekday >= 0 && isText(period.open) && isText(period.close);

export const isVenue = (venue) =>
  isText(venue?.id) &&
  isText(venue.name) &&
  isText(venue.address) &&
  isText(venue.dressCode) &&
  KINDS.includes(venue.kind) &&
  Math.abs(venue.lat) <= 90 &&
  Math.abs(venue.lon) <= 180 &&
  isListOf(venue.musicStyles, isText) &&
  isListOf(venue.clientele, isText) &&
  isListOf(venue.openingHours, isPeriod);

export const isVenueList = (venues) => isListOf(venues, isVenue);

export const isScores = (scores) =>
  isListOf(scores?.hourStarts, (iso) => Date.parse(iso) > 0) &&
  scores.hourStarts.length === WHEEL_STEPS &&
  isMapOf(scores.forecasts, (hours) => isListOf(hours, isScore) && hours.length === WHEEL_STEPS) &&
  isMapOf(scores.ownHistory, Number.isInteger);

export const isLive = (live) =>
  Number.isFinite(live?.hourStart) &&
  isMapOf(live.scores, (entry) => isScore(entry?.score) && entry.reportCount > 0);
