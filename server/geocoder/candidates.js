import { metresBetween } from "#domain/geo.js";
import { formatAddress } from "./addressText.js";
import { doorsBetween, parseHouseNumber } from "./houseNumber.js";

const MAX_CANDIDATES = 5;
const SAME_BUILDING_M = 100;

/** The ways in which a candidate may be other than what was typed. */
export const DIFFERENCES = ["number", "street", "postcode", "town"];

/** The points with the wanted number, or failing those the nearest numbers, best first. */
export function chooseCandidates(points, typed) {
  const { number, postcode } = typed;
  const doors = points
    .filter((point) => isInRegion(point, postcode))
    .map((point) => ({ point, ...parseHouseNumber(point.number) }));
  if (doors.length === 0) return [];
  const wanted = number ? parseHouseNumber(number) : middleOf(doors);
  const ranked = doors
    .map((door) => ({
      point: door.point,
      away: doorsBetween(door, wanted),
      isElsewhere: door.point.postcode !== postcode,
    }))
    .sort((a, b) => a.away - b.away || a.isElsewhere - b.isElsewhere);
  const isExact = number && ranked[0].away === 0;
  return firstDistinct(
    ranked.filter(({ away }) => !isExact || away === 0),
    typed,
  );
}

function differencesOf({ point, away }, { number, postcode, isMisspelt, namesOtherPlace }) {
  const isSamePostcode = Number(point.postcode) === Number(postcode);
  const differs = {
    number: !number || away > 0,
    street: isMisspelt,
    postcode: postcode && point.postcode && !isSamePostcode,
    // Points have no town, so only a postcode can vouch for one.
    town: namesOtherPlace && !isSamePostcode,
  };
  return DIFFERENCES.filter((way) => differs[way]);
}

// People get the district wrong, but other first digits mean a street of that name in another town.
const isInRegion = (point, postcode) =>
  !postcode || !point.postcode || point.postcode.padStart(5, "0").startsWith(postcode.slice(0, 2));

const middleOf = (doors) => doors.toSorted((a, b) => a.value - b.value)[doors.length >> 1];

function firstDistinct(ranked, typed) {
  const candidates = [];
  for (const door of ranked) {
    const { point } = door;
    const address = formatAddress(point);
    const isRepeat = (other) =>
      other.address === address && metresBetween(other, point) < SAME_BUILDING_M;
    if (candidates.some(isRepeat)) continue;
    candidates.push({
      address,
      lat: point.lat,
      lon: point.lon,
      differs: differencesOf(door, typed),
    });
    if (candidates.length === MAX_CANDIDATES) break;
  }
  return candidates;
}
