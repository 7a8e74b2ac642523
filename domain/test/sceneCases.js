import fc from "fast-check";
import { FILTER_GROUPS, NO_FILTERS } from "../filters.js";
import { moveBy, worldX, worldY } from "../geo.js";
import { indexClusters } from "../scene/clusters.js";
import { frameView } from "../scene/frame.js";
import { newsFrom } from "../scene/news.js";
import { sceneAt } from "../scene/scene.js";
import { selectVenues } from "../scene/selection.js";
import { entryAt, readForecasts, wheelAt, withNews } from "../scene/timeline.js";
import { buildVenueTable } from "../scene/venueTable.js";
import { CENTRE, CITY, FRIDAY_EVENING, PHONE, inventCity } from "./inventedCity.js";

const CITIES = [0, 1, 30, 250, 900, 1500].map((size, seed) => {
  const { venues, scores } = inventCity(size, seed);
  const table = buildVenueTable(venues, CITY);
  const forecast = wheelAt(table, readForecasts(table, scores), FRIDAY_EVENING);
  return {
    table,
    clusterIndex: indexClusters(table),
    wheel: withNews(table, forecast, newsFrom(scores.hourStarts[0], scores)),
  };
});

const offset = fc.integer({ min: -2500, max: 2500 });
const anyPlace = fc.tuple(offset, offset).map((metres) => moveBy(CENTRE, ...metres));

export const anyFilters = fc.record({
  ...Object.fromEntries(
    FILTER_GROUPS.map(({ key, values }) => [key, fc.oneof(fc.constant([]), fc.subarray(values))]),
  ),
  openOnly: fc.boolean(),
});

/** A city, filters, camera and hour, to pass to `stage`. */
export const anyCase = fc.record({
  city: fc.nat(CITIES.length - 1),
  filters: fc.oneof(fc.constant(NO_FILTERS), anyFilters),
  place: fc.oneof(fc.constant(CENTRE), anyPlace),
  zoom: fc.integer({ min: 36, max: 76 }).map((quarters) => quarters / 4),
  step: fc.nat(12),
  user: fc.option(anyPlace),
});

export function stage({ city, filters, place, zoom, step, user }) {
  const { table, clusterIndex, wheel } = CITIES[city];
  const view = { ...place, ...PHONE, zoom };
  const frame = frameView(selectVenues(table, filters), view, user, clusterIndex);
  const hour = wheel[step];
  const spots = table.venues.map((_, row) => ({ row, ...entryAt(table, hour, row) }));
  const passing = spots.filter(({ venue }) => passes(venue, filters));
  return { table, view, frame, hour, passing, scene: sceneAt(frame, hour, filters.openOnly) };
}

/** The filter rule, written out by hand. */
export function passes(venue, { kinds, musicStyles, dressCodes, clientele }) {
  const meets = (chosen, has) => chosen.length === 0 || chosen.some((value) => has.includes(value));
  return (
    meets(kinds, [venue.kind]) &&
    meets(musicStyles, venue.musicStyles) &&
    meets(dressCodes, [venue.dressCode]) &&
    meets(clientele, venue.clientele)
  );
}

/** How far one place is from another on screen at a zoom, in points, as [across, down]. */
export function pointsApart(a, b, zoom) {
  const world = 256 * 2 ** zoom;
  return [worldX(a.lon) - worldX(b.lon), worldY(a.lat) - worldY(b.lat)].map((gap) =>
    Math.abs(gap * world),
  );
}

export function isInView(place, view, margin = 0) {
  const [across, down] = pointsApart(place, view, view.zoom);
  return across <= view.width * (0.5 + margin) && down <= view.height * (0.5 + margin);
}
