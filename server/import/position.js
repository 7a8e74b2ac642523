import { isInCity } from "#domain/geo.js";
import { SKIPPED } from "./skipped.js";
import { parseJsonCell } from "./tags.js";

export const POSITION_FIELDS = {
  lat: ["lat", "latitude", "@lat", "широта", "y"],
  lon: ["lon", "lng", "long", "longitude", "@lon", "довгота", "x"],
  position: [
    ...["position", "geo point", "geo point 2d", "lat lon", "lat lng", "lat long", "coordinates"],
    ...["coordonnées", "координати", "point", "location", "wkt", "geometry", "the geom"],
  ],
};

export const POSITION_NEED = [["lat", "lon"], ["position"]];

const DEGREES = String.raw`[-+−]?\d+(?:[.,]\d+)?(?:e[-+]?\d+)?(?: ?°)?(?: ?[nsew])?`;
const ONE_VALUE = new RegExp(`^${DEGREES}$`, "i");
const TWO_VALUES = new RegExp(
  String.raw`^(point ?)?[([]? ?(${DEGREES})[ ,;]+(${DEGREES}) ?[)\]]?$`,
  "i",
);

/** A record's `{ lat, lon }` in the city, or `{ skipped }` with the reason that it has none. */
export function placeInCity(record, city) {
  const { lat, lon } = positionOf(record);
  // Exports write 0, 0 for an unknown position.
  if (!Number.isFinite(lat + lon) || (lat === 0 && lon === 0))
    return { skipped: SKIPPED.noPosition };
  if (Math.abs(lat) > 180 || Math.abs(lon) > 180) return { skipped: SKIPPED.notDegrees };
  if (Math.abs(lat) <= 90 && isInCity({ lat, lon }, city)) return { lat, lon };
  return { skipped: isInCity({ lat: lon, lon: lat }, city) ? SKIPPED.swapped : SKIPPED.outside };
}

/** Reads 48.85, "48,85" or "122.4° W"; anything else is NaN. */
export function degreesOf(value) {
  if (typeof value === "number") return value;
  if (typeof value !== "string" || !ONE_VALUE.test(value)) return NaN;
  const degrees = parseFloat(value.replace(",", ".").replace("−", "-"));
  return /[sw]$/i.test(value) ? -Math.abs(degrees) : degrees;
}

function positionOf({ lat, lon, position }) {
  const own = { lat: degreesOf(lat), lon: degreesOf(lon) };
  if (!position || Math.abs(own.lat) <= 180) return own;
  if (position.startsWith("{")) return positionOfObject(parseJsonCell(position) ?? {});

  const [, isWkt, first, second] = position.match(TWO_VALUES) ?? [];
  const pair = [first, second].map(degreesOf);
  return isWkt ? { lat: pair[1], lon: pair[0] } : { lat: pair[0], lon: pair[1] };
}

function positionOfObject(point) {
  const along = (axis, inGeoJson) =>
    degreesOf(
      point[POSITION_FIELDS[axis].find((key) => key in point)] ?? point.coordinates?.[inGeoJson],
    );
  return { lat: along("lat", 1), lon: along("lon", 0) };
}
