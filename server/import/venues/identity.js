import { metresBetween } from "#domain/geo.js";
import { addUnder } from "../../addUnder.js";
import { keyOf } from "../columns.js";
import { isOsmId } from "./venueOfRecord.js";

// Covers positions that a spreadsheet has rounded, and a bar mapped as both a point and a building.
const SAME_PLACE_M = 25;
const RENAMED_WITHIN_M = 100;
// About 111 m north to south, so neighbouring cells hold everything within either distance.
const CELLS_PER_DEGREE = 1000;
const AROUND = [-1, 0, 1];
// Past this many in a cell, their position is a stand-in such as a postcode's centre.
const MAX_NEIGHBOURS = 100;

/** Recognises venues, each a `{ sourceId?, name, lat, lon }`, among those added to it. */
export function createIdentityIndex() {
  const byKey = new Map();

  function add(venue) {
    const { sourceId } = venue;
    const name = nameKeyOf(venue);
    const cell = cellOf(venue);
    const keys = [`name ${name} ${cell}`];
    if (isOsmId(sourceId)) keys.push(`osm ${sourceId}`);
    else if (sourceId) keys.push(`id ${sourceId} ${cell}`, `named ${sourceId} ${name}`);
    for (const key of keys) addUnder(byKey, key, venue);
  }

  function near(prefix, venue, metres) {
    return AROUND.flatMap((north) => byKey.get(`${prefix} ${cellOf(venue) + north}`) ?? [])
      .filter((other) => metresBetween(other, venue) <= metres)
      .sort((a, b) => metresBetween(a, venue) - metresBetween(b, venue));
  }

  const withSamePlace = (venue) => near(`name ${nameKeyOf(venue)}`, venue, SAME_PLACE_M);

  // Any two files may both number their rows from 1, so such an id needs the name or the place too.
  function withSameId(venue) {
    const { sourceId } = venue;
    if (!sourceId) return [];
    if (isOsmId(sourceId)) return byKey.get(`osm ${sourceId}`) ?? [];
    const namesakes = byKey.get(`named ${sourceId} ${nameKeyOf(venue)}`);
    return namesakes ?? near(`id ${sourceId}`, venue, RENAMED_WITHIN_M);
  }

  const has = (venue) => withSameId(venue).length > 0 || withSamePlace(venue).length > 0;

  return { add, has, withSameId, withSamePlace };
}

/** A function that gives the venues around a point, whatever their names. */
export function createNeighbourhood(venues) {
  const keyAt = (venue, north, east) =>
    `${cellOf(venue) + north} ${Math.floor(venue.lon * CELLS_PER_DEGREE) + east}`;
  const byCell = new Map();
  for (const venue of venues) addUnder(byCell, keyAt(venue, 0, 0), venue);

  return (point, metres = SAME_PLACE_M) => {
    const isNear = (other) => metresBetween(other, point) <= metres;
    return AROUND.flatMap((north) =>
      AROUND.map((east) => byCell.get(keyAt(point, north, east)) ?? []),
    ).flatMap((cell) => (cell.length > MAX_NEIGHBOURS ? [] : cell.filter(isNear)));
  };
}

/** A stored venue as the file last gave it, so that a curator's changes do not hide it. */
export function identityOfRow(row) {
  const { id, sourceId, importedAs } = row;
  const { name, lat, lon } = importedAs ? JSON.parse(importedAs) : row;
  return { id, sourceId, name, lat, lon, isImported: importedAs !== null };
}

export const importedAsOf = ({ name, lat, lon }) => JSON.stringify({ name, lat, lon });

const nameKeyOf = ({ name }) => keyOf(name) || name;
const cellOf = ({ lat }) => Math.floor(lat * CELLS_PER_DEGREE);
