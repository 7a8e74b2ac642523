// A camera is { lat, lon, zoom }; a view adds its width and height in points.
import {
  centreOf,
  isInCity,
  latOfWorldY,
  lonOfWorldX,
  nearestFirst,
  worldX,
  worldY,
} from "../geo.js";

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;
export const WALKING_ZOOM = 14;
const WIDEST_OPENING_ZOOM = 10;
const VENUES_TO_OPEN_ON = 8;
const OPENING_SHARE = 0.85;
const CLOSEST_FRAMING_ZOOM = 16;
// Framed venues stay clear of the controls that float over the map's edges.
const FRAME_SHARE = 0.62;
// Pins closer than this, in points, hide each other.
const PIN_SPACING = 24;
// The phone's zoom is derived from its region, and can fall just short of a whole number.
const ZOOM_TOLERANCE = 0.01;

/** The whole zoom by which venues are clustered and heat is thinned. */
export const zoomLevelOf = ({ zoom }) => Math.floor(zoom + ZOOM_TOLERANCE);

/** The world's width in points. */
export const worldSize = (zoom) => 256 * 2 ** zoom;

/** The view's edges as fractions of the world, with `margin` views added on each side. */
export function boundsOf(view, margin = 0) {
  const scale = (0.5 + margin) / worldSize(view.zoom);
  const [x, y] = [worldX(view.lon), worldY(view.lat)];
  return {
    left: x - view.width * scale,
    right: x + view.width * scale,
    top: y - view.height * scale,
    bottom: y + view.height * scale,
  };
}

export function holds({ left, right, top, bottom }, x, y) {
  return x >= left && x <= right && y >= top && y <= bottom;
}

/** Where a place is on screen, in points from the view's top left corner. */
export function screenPointOf({ lat, lon }, view) {
  const world = worldSize(view.zoom);
  return {
    x: (worldX(lon) - worldX(view.lon)) * world + view.width / 2,
    y: (worldY(lat) - worldY(view.lat)) * world + view.height / 2,
  };
}

/** The cities of which some part is in view, the nearest first. */
export function citiesInView(view, cities) {
  const { left, right, top, bottom } = boundsOf(view);
  const closestTo = ({ centerLat, centerLon }) => ({
    lat: latOfWorldY(Math.max(top, Math.min(bottom, worldY(centerLat)))),
    lon: lonOfWorldX(Math.max(left, Math.min(right, worldX(centerLon)))),
  });
  return nearestFirst(
    view,
    cities.filter((city) => isInCity(closestTo(city), city)),
    centreOf,
  );
}

/** The camera that shows a place within a `clear` box of the screen, or null if the view does. */
export function cameraRevealing(place, view, clear) {
  const { x, y } = screenPointOf(place, view);
  if (zoomLevelOf(view) >= WALKING_ZOOM && holds(clear, x, y)) return null;
  const zoom = Math.max(WALKING_ZOOM, view.zoom);
  const shift = (from, to, length) => (length - from - to) / 2 / worldSize(zoom);
  return {
    lat: latOfWorldY(worldY(place.lat) + shift(clear.top, clear.bottom, view.height)),
    lon: lonOfWorldX(worldX(place.lon) + shift(clear.left, clear.right, view.width)),
    zoom,
  };
}

/** Centred on a point: a walk wide, or wider until a handful of venues show. */
export function cameraAround(point, table, rows, size) {
  const [x, y] = [worldX(point.lon), worldY(point.lat)];
  const zooms = Float64Array.from(rows, (row) =>
    zoomToFit(2 * Math.abs(table.x[row] - x), 2 * Math.abs(table.y[row] - y), size, OPENING_SHARE),
  ).sort();
  const fitting = zooms[Math.max(0, zooms.length - VENUES_TO_OPEN_ON)] ?? WIDEST_OPENING_ZOOM;
  const zoom = Math.max(WIDEST_OPENING_ZOOM, Math.min(WALKING_ZOOM, fitting));
  return { lat: point.lat, lon: point.lon, zoom };
}

/** Frames the `count` rows nearest to a point. */
export function cameraOnNearest(point, table, rows, size, count) {
  const [x, y] = [worldX(point.lon), worldY(point.lat)];
  const nearest = Array.from(rows, (row) => [
    (table.x[row] - x) ** 2 + (table.y[row] - y) ** 2,
    row,
  ])
    .sort((a, b) => a[0] - b[0])
    .slice(0, count)
    .map(([, row]) => row);
  const { centre, width, height } = boxAround(table, nearest);
  return {
    ...centre,
    zoom: Math.min(CLOSEST_FRAMING_ZOOM, zoomToFit(width, height, size, FRAME_SHARE)),
  };
}

/** The closer camera that pulls a cluster apart, or null when no zoom can. */
export function cameraIntoCluster(table, rows, view) {
  const { centre, width, height } = boxAround(table, rows);
  const tooTight = Math.max(width, height) * worldSize(MAX_ZOOM) < PIN_SPACING;
  if (tooTight || view.zoom > MAX_ZOOM - 0.1) return null;
  const fitting = Math.min(zoomToFit(width, height, view, FRAME_SHARE), view.zoom + 3);
  // A whole zoom closer if its venues still fit, and always far enough to be clustered anew.
  const step = Math.min(view.zoom + 1, zoomToFit(width, height, view, OPENING_SHARE));
  const zoom = Math.max(zoomLevelOf(view) + 1, step, fitting);
  return { ...centre, zoom: Math.min(MAX_ZOOM, zoom) };
}

function zoomToFit(width, height, size, share) {
  return Math.log2((share * Math.min(size.width / width, size.height / height)) / 256);
}

function boxAround({ x, y }, rows) {
  let [left, right, top, bottom] = [1, 0, 1, 0];
  for (const row of rows) {
    left = Math.min(left, x[row]);
    right = Math.max(right, x[row]);
    top = Math.min(top, y[row]);
    bottom = Math.max(bottom, y[row]);
  }
  const centre = { lat: latOfWorldY((top + bottom) / 2), lon: lonOfWorldX((left + right) / 2) };
  return { centre, width: right - left, height: bottom - top };
}
