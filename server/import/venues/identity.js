import { metresBetween } from "#domain/geo.js";
import { keyOf } from "../columns.js";
import { isOsmId } from "./venueOfRecord.js";

// Covers positions that a spreadsheet has rounded, and a bar mapped as both a point and a building.
const SAME_PLACE_M = 25;
const RENAMED_WITHIN_M = 100;
// About 111 m north to south, so neighbouring cells hold everything within either distance.
const CELLS_PER_DEGREE = 1000;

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
    for (const key of keys) {
      if (byKey.has(key)) byKey.get(key).push(venue);
      else byKey.set(key, [venue]);
    }
  }

  function near(prefix, venue, metres) {
    const cell = cellOf(venue);
    return [cell - 1, cell, cell + 1]
      .flatMap((neighbour) => byKey.get(`${prefix} ${neighbour}`) ?? [])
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

/** A stored venue as the file last gave it, so that a curator's changes do not hide it. */
export function identityOfRow({ id, sourceId, importedAs, name, lat, lon }) {
  const identity = importedAs ? JSON.parse(importedAs) : { name, lat, lon };
  return { ...identity, id, sourceId, isImported: importedAs !== null };
}

export const importedAsOf = ({ name, lat, lon }) => JSON.stringify({ name, lat, lon });

const nameKeyOf = ({ name }) => keyOf(name) || name;
const cellOf = ({ lat }) => Math.floor(lat * CELLS_PER_DEGREE);
