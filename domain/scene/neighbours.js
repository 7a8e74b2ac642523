import { spotsPerWorld } from "./heatScale.js";

// A block of three by three such cells is about the disc that a heat point stands for.
const CELLS_PER_SPOT = 1.5;
// Cells this far apart share a key, which keeps keys small and costs a rare tie-break at most.
const KEY_SIDE = 1 << 15;
const AROUND = [-KEY_SIDE, 0, KEY_SIDE].flatMap((line) => [line - 1, line, line + 1]);

/** A table's rows, those with the most neighbours at a zoom first. Kept for the next pan. */
export function rowsByNeighbours({ x, y, byNeighbours }, zoomLevel) {
  byNeighbours[zoomLevel] ??= sortRows(x, y, spotsPerWorld(zoomLevel) * CELLS_PER_SPOT);
  return byNeighbours[zoomLevel];
}

function sortRows(x, y, scale) {
  const cells = new Map();
  for (let row = 0; row < x.length; row++) {
    const key =
      ((y[row] * scale) & (KEY_SIDE - 1)) * KEY_SIDE + ((x[row] * scale) & (KEY_SIDE - 1));
    const cell = cells.get(key);
    if (cell) cell.push(row);
    else cells.set(key, [row]);
  }
  const cellsByCount = [];
  cells.forEach((cell, key) => {
    let count = 0;
    for (let i = 0; i < AROUND.length; i++) count += cells.get(key + AROUND[i])?.length ?? 0;
    (cellsByCount[count] ??= []).push(cell);
  });
  return Int32Array.from(cellsByCount.reverse().flat(2));
}
