import Supercluster from "supercluster";
import { latOfWorldY, lonOfWorldX } from "../geo.js";
import { MAX_ZOOM, MIN_ZOOM, boundsOf, holds, worldSize, zoomLevelOf } from "./camera.js";

// In points on screen, at a whole zoom.
const CLUSTER_RADIUS = 60;
const CLUSTER_MARGIN = 0.1;

/** The scene's one slow step, so nothing in it depends on the filters, the hour or the camera. */
export function indexClusters({ venues }) {
  const points = venues.map(({ lat, lon }, row) => ({
    properties: { first: row, last: row },
    geometry: { type: "Point", coordinates: [lon, lat] },
  }));
  // Merging chains the members together, so a cluster lists them without searching its subtree.
  const nextMember = new Int32Array(venues.length);
  const clusters = new Supercluster({
    radius: CLUSTER_RADIUS,
    extent: 256,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    reduce(cluster, joining) {
      nextMember[cluster.last] = joining.first;
      cluster.last = joining.last;
    },
  }).load(points);
  return { clusters, nextMember };
}

/** The selected venues of each cluster that stands in or just around the view, or has one in it. */
export function groupsInView({ clusters, nextMember }, { table: { x, y }, passes }, view) {
  const zoomLevel = zoomLevelOf(view);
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
  return clusters.getClusters(box, zoomLevel).flatMap(({ properties }) => {
    const size = properties.point_count ?? 1;
    const rows = new Int32Array(size);
    let count = 0;
    let totalX = 0;
    let totalY = 0;
    for (let i = 0, row = properties.first; i < size; i++, row = nextMember[row]) {
      if (!passes[row]) continue;
      rows[count++] = row;
      totalX += x[row];
      totalY += y[row];
    }
    const members = rows.subarray(0, count);
    const [middleX, middleY] = [totalX / count, totalY / count];
    const shows =
      holds(around, middleX, middleY) || members.some((row) => holds(bounds, x[row], y[row]));
    return shows ? [{ lat: latOfWorldY(middleY), lon: lonOfWorldX(middleX), members }] : [];
  });
}
