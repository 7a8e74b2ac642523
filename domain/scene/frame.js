import { latOfWorldY, lonOfWorldX, worldWidthInMetres, worldX, worldY } from "../geo.js";
import { boundsOf, holds, worldSize, zoomLevelOf } from "./camera.js";
import { rowsByNeighbours } from "./neighbours.js";
import { CLUSTER_RADIUS } from "./selection.js";

const HEAT_MARGIN = 0.5;
const CLUSTER_MARGIN = 0.1;

/** All that the scene needs from a camera position, whatever the hour. Done once per pan. */
export function frameView(selection, view, userPosition) {
  const { x, y } = selection.table;
  const zoomLevel = zoomLevelOf(view);
  const bounds = boundsOf(view);
  const { left, right, top, bottom } = bounds;
  const heatBounds = boundsOf(view, HEAT_MARGIN);
  const { left: farLeft, right: farRight, top: farTop, bottom: farBottom } = heatBounds;
  const rows = rowsByNeighbours(selection, zoomLevel);
  const inView = new Int32Array(rows.length);
  const nearView = new Int32Array(rows.length);
  let inViewCount = 0;
  let nearViewCount = 0;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const rowX = x[row];
    const rowY = y[row];
    if (rowX < farLeft || rowX > farRight || rowY < farTop || rowY > farBottom) continue;
    nearView[nearViewCount++] = row;
    if (rowX >= left && rowX <= right && rowY >= top && rowY <= bottom) inView[inViewCount++] = row;
  }

  return {
    selection,
    zoomLevel,
    bounds,
    heatBounds,
    inView: inView.subarray(0, inViewCount),
    nearView: nearView.subarray(0, nearViewCount),
    groups: groupsInView(selection, view, zoomLevel),
    kilometres: kilometresTo(
      selection.table,
      inView.subarray(0, inViewCount),
      userPosition ?? view,
    ),
  };
}

/** How busy the area in view is at an hour: its mean score, closed venues counting as 0. */
export function areaScore({ inView }, { readings }) {
  let total = 0;
  for (let i = 0, count = inView.length; i < count; i++) {
    const reading = readings[inView[i]];
    if (reading > 0) total += reading;
  }
  return total === 0 ? 0 : Math.round(total / inView.length);
}

export function isAnythingOpen({ inView }, { readings }) {
  return inView.some((row) => readings[row] >= 0);
}

// On the map's plane, which over a city is as good as on the globe.
function kilometresTo({ x, y }, rows, origin) {
  const [fromX, fromY] = [worldX(origin.lon), worldY(origin.lat)];
  const scale = worldWidthInMetres(origin.lat) / 1000;
  const kilometres = new Float64Array(rows.length);
  for (let i = 0; i < rows.length; i++) {
    const dx = x[rows[i]] - fromX;
    const dy = y[rows[i]] - fromY;
    kilometres[i] = Math.sqrt(dx * dx + dy * dy) * scale;
  }
  return kilometres;
}

// The clusters centred in or just around the view, and those further out with a venue in it.
function groupsInView({ table, clusters, nextMember }, view, zoomLevel) {
  const bounds = boundsOf(view);
  const around = boundsOf(view, CLUSTER_MARGIN);
  // Each zoom merges clusters of the one below, so their radii add up to twice the last.
  const reach = (2 * CLUSTER_RADIUS) / worldSize(zoomLevel);
  const box = [
    lonOfWorldX(bounds.left - reach),
    latOfWorldY(bounds.bottom + reach),
    lonOfWorldX(bounds.right + reach),
    latOfWorldY(bounds.top - reach),
  ];
  return clusters.getClusters(box, zoomLevel).flatMap(({ properties, geometry }) => {
    const count = properties.point_count ?? 1;
    const members = new Int32Array(count);
    for (let i = 0, row = properties.first; i < count; i++, row = nextMember[row]) members[i] = row;
    const [lon, lat] = geometry.coordinates;
    const shows =
      holds(around, worldX(lon), worldY(lat)) ||
      members.some((row) => holds(bounds, table.x[row], table.y[row]));
    return shows ? [{ lat, lon, members }] : [];
  });
}
