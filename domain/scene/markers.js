import { CLOSED, NO_DATA, bandOf } from "../levels.js";

export const FEW_MATCHES = 20;
const MOST_PINS = 200;
const PIN_ZOOM = 15;

/** The rows that remain once the "open at selected hour" toggle has had its say. */
export function shownRows(rows, { readings }, openOnly) {
  if (!openOnly) return rows;
  const open = new Int32Array(rows.length);
  let count = 0;
  for (let i = 0; i < rows.length; i++) {
    if (readings[rows[i]] !== CLOSED) open[count++] = rows[i];
  }
  return open.subarray(0, count);
}

/** Pins and clusters, ordered by key so that the native map never sees its children move. */
export function markersAt(frame, hour, { openOnly, inView, fewMatches }) {
  const { venues } = frame.selection.table;
  const pin = (row) => ({ key: venues[row].id, venue: venues[row], reading: hour.readings[row] });
  const crowded = inView.length > MOST_PINS;
  if (fewMatches || (!crowded && frame.zoomLevel >= PIN_ZOOM)) {
    return { pins: Array.from(inView, pin).sort(byKey), clusters: [] };
  }

  const pins = [];
  const clusters = [];
  for (const group of frame.groups) {
    const rows = shownRows(group.members, hour, openOnly);
    if (rows.length === 1 && !crowded) pins.push(pin(rows[0]));
    else if (rows.length > 0) clusters.push(cluster(group, rows, hour, venues));
  }
  return { pins: pins.sort(byKey), clusters: clusters.sort(byKey) };
}

function cluster({ lat, lon, place }, rows, { readings }, venues) {
  let busiest = NO_DATA;
  for (let i = 0, count = rows.length; i < count; i++) {
    if (readings[rows[i]] > busiest) busiest = readings[rows[i]];
  }
  const band = bandOf(busiest);
  const at = rows.length === 1 ? venues[rows[0]] : { lat, lon };
  return { key: `${place} ${rows.length} ${band}`, lat: at.lat, lon: at.lon, rows, band };
}

function byKey(a, b) {
  return a.key < b.key ? -1 : 1;
}
