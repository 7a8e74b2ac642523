// Google's heat layer sums weights and scales them by its heaviest spot. docs/map.md explains how
// thinning, steep weights and an anchor turn that into a fixed scale.
export const HEAT_RADIUS = 50;
export const HEAT_TILE_SIZE = 512;
export const HEAT_CEILING = 8192;
const SPACING = 40;

/**
 * For each band: the summed weight at which its colour `starts`, and the weights of a point that
 * stands for a `lone` venue and for a `full` street. Six neighbours add a third to a point, and
 * even then a full one stays short of the next band.
 */
export const HEAT_SCALE = {
  cool: { starts: 0.125, lone: 0.6, full: 1 },
  mild: { starts: 1.5, lone: 2.3, full: 4 },
  warm: { starts: 5.5, lone: 6.2, full: 18 },
  hot: { starts: 26, lone: 46, full: 60 },
};

/** How many kept points fit side by side across the world. */
export const spotsPerWorld = (zoomLevel) => (HEAT_TILE_SIZE * 2 ** zoomLevel) / SPACING;
