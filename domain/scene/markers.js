import { CLOSED } from "../levels.js";
import { entryAt } from "./timeline.js";

export const FEW_MATCHES = 20;
const MOST_PINS = 200;
// A marked pin is made of views, and the phone's map copies each to a bitmap.
const MOST_MARKED_PINS = 60;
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

/**
 * Pins and clusters, ordered by key so that the native map never sees its children move. The
 * `mark` of each is "live", "unconfirmed" or null.
 */
export function markersAt(frame, hour, { openOnly, inView, fewMatches }) {
  const { table } = frame.selection;
  const entryOf = (row) => entryAt(table, hour, row);
  const crowded = inView.length > MOST_PINS;
  if (fewMatches || (!crowded && frame.zoomLevel >= PIN_ZOOM)) {
    return { pins: pinsOf(Array.from(inView, entryOf)), clusters: [] };
  }

  const loneRows = [];
  const clusters = [];
  for (const group of frame.groups) {
    const rows = shownRows(group.members, hour, openOnly);
    if (rows.length === 1 && !crowded) loneRows.push(rows[0]);
    else if (rows.length > 0) clusters.push(cluster(group, rows, hour, table.venues));
  }
  return { pins: pinsOf(loneRows.map(entryOf)), clusters: clusters.sort(byKey) };
}

export const withPinFor = (entry, pins) => pinsOf([...pins.map((pin) => pin.entry), entry]);

function pinsOf(entries) {
  const pins = entries.map((entry) => ({ key: entry.venue.id, entry, mark: null }));
  const withNews = pins.filter(({ entry }) => entry.live || entry.unconfirmed);
  withNews.sort((a, b) => interestOf(b.entry) - interestOf(a.entry));
  for (const pin of withNews.slice(0, MOST_MARKED_PINS)) {
    pin.mark = markOf(pin.entry);
    pin.key += ` ${pin.mark} ${pin.entry.reading}`;
  }
  return pins.sort(byKey);
}

// A cluster with news stands on the venue that has it, so that its dot points to the right street.
function cluster(group, rows, { readings, news }, venues) {
  let open = false;
  let lead = rows[0];
  for (let i = 0, count = rows.length; i < count; i++) {
    const row = rows[i];
    open ||= readings[row] >= 0;
    if (news[row] && interestOf(news[row]) > interestOf(news[lead])) lead = row;
  }
  const mark = markOf(news[lead]);
  const { lat, lon } = mark || rows.length === 1 ? venues[lead] : group;
  const key = `${lat},${lon} ${rows.length} ${open} ${mark}`;
  return { key, lat, lon, rows, open, mark };
}

function markOf(news) {
  return news?.live ? "live" : news?.unconfirmed ? "unconfirmed" : null;
}

function interestOf(news) {
  return news?.live ? 2 + news.live.score : news?.unconfirmed ? 1 : 0;
}

export function byKey(a, b) {
  return a.key < b.key ? -1 : 1;
}
