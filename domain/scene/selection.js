import Supercluster from "supercluster";
import { activeFilterCount, traitTest } from "../filters.js";
import { MAX_ZOOM, MIN_ZOOM } from "./camera.js";

/** In points on screen, at a whole zoom. */
export const CLUSTER_RADIUS = 60;

/**
 * The venues that pass the trait filters, with their cluster index. This is the scene's one slow
 * step, so nothing in it may depend on the hour or the camera.
 */
export function selectVenues(table, traitFilters) {
  const passes = traitTest(traitFilters);
  const rows = [];
  const points = [];
  table.venues.forEach((venue, row) => {
    if (!passes(venue)) return;
    rows.push(row);
    points.push({
      properties: { first: row, last: row },
      geometry: { type: "Point", coordinates: [venue.lon, venue.lat] },
    });
  });

  // Merging chains the members together, so a cluster lists them without searching its subtree.
  const nextMember = new Int32Array(table.venues.length);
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

  const narrowed = activeFilterCount({ ...traitFilters, openOnly: false }) > 0;
  return { table, rows: Int32Array.from(rows), narrowed, clusters, nextMember, byNeighbours: [] };
}
