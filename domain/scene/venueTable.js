import { worldX, worldY } from "../geo.js";
import { scheduleOf } from "../schedule.js";

/** A city's venues in columns, so that the scene's loops touch numbers only. Rows follow `venues`. */
export function buildVenueTable(venues, city) {
  const x = new Float64Array(venues.length);
  const y = new Float64Array(venues.length);
  const rowById = new Map();
  const schedules = venues.map((venue, row) => {
    x[row] = worldX(venue.lon);
    y[row] = worldY(venue.lat);
    rowById.set(venue.id, row);
    return scheduleOf(venue, city);
  });
  return { city, venues, x, y, rowById, schedules, byNeighbours: [] };
}
