// What the app relies on in data from the server or from storage. The long lists are checked by
// hand: a schema library would add more to start-up than drawing the map does.
import { z } from "zod";
import { instant, point } from "@nightlife/domain/inputs.js";
import { WHEEL_STEPS, isTimeZone } from "@nightlife/domain/time.js";
import { withKnownTraits } from "@nightlife/domain/traits.js";

const isText = (value) => typeof value === "string";
const isScore = (value) => value >= 0 && value <= 100;
const isListOf = (list, isItem) => Array.isArray(list) && list.every(isItem);
const mapOf = (isItem) =>
  z.custom((map) => typeof map === "object" && map !== null && Object.values(map).every(isItem));

export const refusalShape = z.object({ code: z.string(), message: z.string() });

const anyCity = z.object({
  id: z.string(),
  name: z.string(),
  country: z.string(),
  voteCount: z.number(),
});
const cityShape = z.union([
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
]);

export const catalogueShape = z.object({
  databaseId: z.string(),
  demoStart: point.extend({ cityId: z.string() }).nullable(),
  // A city that this version cannot show, as in a time zone that it lacks, is skipped.
  cities: z.array(cityShape.nullable().catch(null)).transform((cities) => cities.filter(Boolean)),
});

const isPeriod = (period) => period?.weekday >= 0 && isText(period.open) && isText(period.close);

const isVenue = (venue) =>
  isText(venue?.id) &&
  isText(venue.name) &&
  isText(venue.address) &&
  Math.abs(venue.lat) <= 90 &&
  Math.abs(venue.lon) <= 180 &&
  Array.isArray(venue.musicStyles) &&
  Array.isArray(venue.clientele) &&
  isListOf(venue.openingHours, isPeriod);

export const venueShape = z.custom(isVenue).transform(withKnownTraits);
export const venueListShape = z
  .custom((venues) => isListOf(venues, isVenue))
  .transform((venues) => venues.map(withKnownTraits));

const isWheelOf = (isItem) => (hours) => isListOf(hours, isItem) && hours.length === WHEEL_STEPS;

// What device storage 1 holds may lack leans, unconfirmed reports and a favourite's grade.
export const forecastsShape = z.object({
  hourStarts: z.custom(isWheelOf((iso) => Date.parse(iso) > 0)),
  forecasts: mapOf(isWheelOf(isScore)),
  ownHistory: mapOf(Number.isInteger),
  leans: mapOf(Array.isArray).default({}),
});

export const venueChangesShape = forecastsShape
  .omit({ hourStarts: true })
  .extend({ venues: venueListShape });

export const newsShape = z.object({
  live: mapOf((entry) => isScore(entry?.score) && entry.reportCount > 0),
  unconfirmed: mapOf((entry) => entry?.level > 0).default({}),
});

export const favouriteShape = z
  .looseObject({
    venue: venueShape,
    score: z.int().min(0).max(100).nullable(),
    reportCount: z.number(),
    open: z.boolean(),
  })
  .transform((favourite) => ({
    ...(favourite.reportCount > 0 ? { source: "live", grade: "live" } : { grade: "typical" }),
    lean: 0,
    ...favourite,
  }));

export const userShape = z.looseObject({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: z.string(),
});

export const profileShape = z.object({ user: userShape, voteCityId: z.string().nullable() });

export const messageShape = z.looseObject({ id: z.string(), text: z.string(), createdAt: instant });

export const pageOfMessages = (field) =>
  z.object({ [field]: z.array(messageShape), nextCursor: z.string().nullable() });
