// A numerical model of the heat layer in android-maps-utils 3.10 and google-maps-ios-utils 6.1.
import { worldX, worldY } from "../geo.js";
import { HEAT_RADIUS, HEAT_TILE_SIZE } from "../scene/heatScale.js";

const SIGMA = HEAT_RADIUS / 3;

/** The summed weight that a platform paints in its last colour: that of its heaviest grid cell. */
export function ceilingOn(platform, points, zoom) {
  const level = Math.max(5, Math.min(10, zoom));
  const spots = points.map(project);
  const { left, top, size } = platform === "ios" ? iosGrid(level) : androidGrid(level, spots);
  const cells = new Map();
  for (const { x, y, weight } of spots) {
    const cell = `${Math.floor((x - left) / size)} ${Math.floor((y - top) / size)}`;
    cells.set(cell, (cells.get(cell) ?? 0) + weight);
  }
  return Math.max(...cells.values());
}

/** The points in whole tile pixels at a zoom. */
export function inPixels(points, zoom) {
  const world = HEAT_TILE_SIZE * 2 ** zoom;
  return points
    .map(project)
    .map(({ x, y, weight }) => ({ x: Math.floor(x * world), y: Math.floor(y * world), weight }));
}

/** The weights that reach a pixel. The kernel is square, being applied across and then down. */
export const inReach = (pixels, at) =>
  pixels.filter(({ x, y }) => Math.max(Math.abs(x - at.x), Math.abs(y - at.y)) <= HEAT_RADIUS);

export function heatAt(pixels, at) {
  return inReach(pixels, at).reduce(
    (sum, { x, y, weight }) =>
      sum + weight * Math.exp(-((x - at.x) ** 2 + (y - at.y) ** 2) / (2 * SIGMA ** 2)),
    0,
  );
}

function project({ latitude, longitude, weight }) {
  return { x: worldX(longitude), y: worldY(latitude), weight };
}

function iosGrid(level) {
  return { left: 0, top: 0, size: HEAT_RADIUS / HEAT_TILE_SIZE / 2 ** level };
}

function androidGrid(level, spots) {
  const [xs, ys] = ["x", "y"].map((axis) => spots.map((spot) => spot[axis]));
  const [left, top] = [Math.min(...xs), Math.min(...ys)];
  const side = Math.max(Math.max(...xs) - left, Math.max(...ys) - top) || 1;
  return { left, top, size: side / Math.round((1280 * 2 ** (level - 3)) / (2 * HEAT_RADIUS)) };
}
