import { LIVE } from "../evidence.js";
import { bandOf } from "../levels.js";
import { holds } from "./camera.js";
import { HEAT_CEILING, HEAT_SCALE, spotsPerWorld } from "./heatScale.js";

const FULL_COUNT = 8;
// Further out every spot holds a crowd of venues, so it takes more of them to stand out.
const WIDEST_STREET_ZOOM = 14;
const MORE_PER_ZOOM = 2.4;

/** The points to draw at an hour: colour is the band of a spot, and brightness how many are in it. */
export function heatPoints(frame, hour) {
  const { x, y, venues } = frame.selection.table;
  const fullCount = FULL_COUNT * MORE_PER_ZOOM ** Math.max(0, WIDEST_STREET_ZOOM - frame.zoomLevel);
  const [inView, around] = [[], []];
  for (const { row, band, count, live } of keptSpots(frame, hour)) {
    const { lone, full } = HEAT_SCALE[band];
    const fullness = live ? 1 : Math.min(1, (count - 1) / (fullCount - 1));
    const { lat: latitude, lon: longitude } = venues[row];
    const point = { latitude, longitude, weight: lone + (full - lone) * fullness };
    (holds(frame.bounds, x[row], y[row]) ? inView : around).push(point);
  }
  // What does not fit under the anchor is the margin first, then the coolest.
  let total = 0;
  return inView.concat(around).filter(({ weight }) => (total += weight) < HEAT_CEILING);
}

// One venue for each spot, hottest first, with how many of its band it stands for.
function keptSpots({ selection, nearView, heatBounds, zoomLevel }, hour) {
  const { left, right, top, bottom } = heatBounds;
  const { x: worldXs, y: worldYs } = selection.table;
  const { firstByRank, next } = chainByRank(nearView, hour);
  // Cells are one spacing wide. A kept spot is listed in all nine cells that it can crowd, because
  // far more venues are tested than kept.
  const scale = spotsPerWorld(zoomLevel);
  const columns = Math.ceil((right - left) * scale) + 3;
  const cells = new Array(columns * (Math.ceil((bottom - top) * scale) + 3));
  const spots = [];
  for (let rank = firstByRank.length - 1; rank >= 0; rank--) {
    const band = bandOf(rank >> 1);
    const live = rank % 2 === 1;
    for (let i = firstByRank[rank]; i >= 0; i = next[i]) {
      const row = nearView[i];
      const x = (worldXs[row] - left) * scale + 1;
      const y = (worldYs[row] - top) * scale + 1;
      const cell = (y | 0) * columns + (x | 0);
      const taken = spotCrowding(cells[cell], x, y);
      if (!taken) {
        const spot = { row, x, y, band, live, count: 1 };
        spots.push(spot);
        for (let line = cell - columns; line <= cell + columns; line += columns) {
          for (let at = line - 1; at <= line + 1; at++) cells[at] = { spot, next: cells[at] };
        }
      } else if (taken.band === band) {
        taken.count += 1;
        taken.live ||= live;
      }
    }
  }
  return spots;
}

// The newest is listed first, so a spot of the venue's own band is found before a hotter one.
function spotCrowding(listed, x, y) {
  for (let link = listed; link; link = link.next) {
    const dx = link.spot.x - x;
    const dy = link.spot.y - y;
    if (dx * dx + dy * dy < 1) return link.spot;
  }
  return null;
}

// A counting sort by score, live venues first. Rows keep their order, which is by neighbours.
function chainByRank(rows, { readings, grades }) {
  const firstByRank = new Int32Array(2 * 101).fill(-1);
  const next = new Int32Array(rows.length);
  for (let i = rows.length - 1; i >= 0; i--) {
    const row = rows[i];
    const score = readings[row];
    if (score <= 0) continue;
    const rank = grades[row] === LIVE ? 2 * score + 1 : 2 * score;
    next[i] = firstByRank[rank];
    firstByRank[rank] = i;
  }
  return { firstByRank, next };
}
