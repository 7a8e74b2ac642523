import { worldWidthInMetres, worldX, worldY } from "../geo.js";
import { boundsOf, zoomLevelOf } from "./camera.js";
import { groupsInView } from "./clusters.js";
import { rowsByNeighbours } from "./neighbours.js";

const HEAT_MARGIN = 0.5;

/**
 * All that the scene needs from a camera position, whatever the hour. Done once per pan. Without a
 * `clusterIndex` it has no clusters, so that the first heat need not wait for one.
 */
export function frameView(selection, view, userPosition, clusterIndex) {
  const { table, passes } = selection;
  const { x, y } = table;
  const zoomLevel = zoomLevelOf(view);
  const bounds = boundsOf(view);
  const { left, right, top, bottom } = bounds;
  const heatBounds = boundsOf(view, HEAT_MARGIN);
  const { left: farLeft, right: farRight, top: farTop, bottom: farBottom } = heatBounds;
  const rows = rowsByNeighbours(table, zoomLevel);
  const inView = new Int32Array(rows.length);
  const nearView = new Int32Array(rows.length);
  let inViewCount = 0;
  let nearViewCount = 0;
  for (let i = 0; i < rows.length; i++) {
    const row = rows[i];
    const rowX = x[row];
    const rowY = y[row];
    if (rowX < farLeft || rowX > farRight || rowY < farTop || rowY > farBottom || !passes[row])
      continue;
    nearView[nearViewCount++] = row;
    if (rowX >= left && rowX <= right && rowY >= top && rowY <= bottom) inView[inViewCount++] = row;
  }

  return {
    selection,
    view,
    zoomLevel,
    bounds,
    heatBounds,
    inView: inView.subarray(0, inViewCount),
    nearView: nearView.subarray(0, nearViewCount),
    groups: clusterIndex ? groupsInView(clusterIndex, selection, view) : [],
    kilometres: kilometresTo(table, inView.subarray(0, inViewCount), userPosition ?? view),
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

/** The first step of the wheel at which any of the rows is open, or -1. */
export function firstOpenStep(rows, wheel) {
  return wheel.findIndex(({ readings }) => rows.some((row) => readings[row] >= 0));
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
