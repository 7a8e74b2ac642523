// Google's heat layer sums weights and scales them by its heaviest spot. docs/map.md explains how
// thinning, steep weights and an anchor turn that into a fixed scale.
import { BANDS } from "../levels.js";

export const HEAT_RADIUS = 50;
export const HEAT_TILE_SIZE = 512;
export const HEAT_CEILING = 8192;
const SPACING = 40;

/** The summed weight at which each band's colour begins. */
export const BAND_STARTS = { cool: 0.125, mild: 1.75, warm: 5.25, hot: 15.75 };

// Three times more per band, so that a few cooler neighbours never add up to a hotter band.
const WEIGHT_BY_SCORE = BANDS.flatMap(({ min, max }, band) =>
  Array.from({ length: max - min + 1 }, (_, step) => 3 ** band * (1 + step / (max - min) / 4)),
);

/** The points to draw at an hour: the busiest venue of each spot, weighted by its band. */
export function heatPoints({ selection, nearView, heatBounds, zoomLevel }, { readings }) {
  const { x, y, venues } = selection.table;
  const { firstByScore, next } = chainByScore(nearView, readings);
  const grid = spacingGrid(heatBounds, (HEAT_TILE_SIZE * 2 ** zoomLevel) / SPACING);
  const points = [];
  let total = 0;
  for (let score = 100; score > 0; score--) {
    const weight = WEIGHT_BY_SCORE[score];
    for (let i = firstByScore[score]; i >= 0; i = next[i]) {
      const row = nearView[i];
      if (!grid.claim(x[row], y[row])) continue;
      total += weight;
      if (total >= HEAT_CEILING) return points;
      points.push({ latitude: venues[row].lat, longitude: venues[row].lon, weight });
    }
  }
  return points;
}

// A counting sort: scores are few and venues many.
function chainByScore(rows, readings) {
  const firstByScore = new Int32Array(101).fill(-1);
  const next = new Int32Array(rows.length);
  for (let i = rows.length - 1; i >= 0; i--) {
    const score = readings[rows[i]];
    if (score <= 0) continue;
    next[i] = firstByScore[score];
    firstByScore[score] = i;
  }
  return { firstByScore, next };
}

// Cells are one spacing wide. A kept point is listed in all nine cells that it can crowd, because
// far more points are tested than kept.
function spacingGrid({ left, right, top, bottom }, cellsPerWorld) {
  const columns = Math.ceil((right - left) * cellsPerWorld) + 3;
  const cells = new Array(columns * (Math.ceil((bottom - top) * cellsPerWorld) + 3));
  return {
    claim(worldX, worldY) {
      const x = (worldX - left) * cellsPerWorld + 1;
      const y = (worldY - top) * cellsPerWorld + 1;
      const cell = (y | 0) * columns + (x | 0);
      for (let kept = cells[cell]; kept; kept = kept.next) {
        const dx = kept.x - x;
        const dy = kept.y - y;
        if (dx * dx + dy * dy < 1) return false;
      }
      for (let line = cell - columns; line <= cell + columns; line += columns) {
        for (let at = line - 1; at <= line + 1; at++) cells[at] = { x, y, next: cells[at] };
      }
      return true;
    },
  };
}
