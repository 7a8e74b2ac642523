import { distance } from "fastest-levenshtein";
import { keyOf } from "../columns.js";
import { createIdentityIndex, createNeighbourhood } from "./identity.js";
import { labelsIn } from "./kinds.js";

const SAME_SPOT_M = 10;
const MAX_SHARE_RESPELT = 0.3;
const COMMON_WORDS = / (?:le|la|les|l|the|and|et|chez|bar|pub|cafe|club|бар|паб|клуб)(?= )/g;

const ownWords = new WeakMap();

/** Maps a file's venues to the stored identities that they are, from the surest sign to the least. */
export function matchToStored(venues, identities) {
  const matches = new Map();
  const unclaimed = new Set(identities);
  const unmatched = () => venues.filter((venue) => !matches.has(venue));

  function claim(find) {
    for (const venue of unclaimed.size > 0 ? unmatched() : []) {
      const match = find(venue).find((identity) => unclaimed.has(identity));
      if (unclaimed.delete(match)) matches.set(venue, match);
    }
  }

  const stored = createIdentityIndex();
  identities.forEach(stored.add);
  // Names and places go first, because an id may be a row number that the next export shifts.
  claim((venue) => stored.withSamePlace(venue).filter(({ isImported }) => isImported));
  claim(stored.withSameId);

  const storedNear = createNeighbourhood(unclaimed);
  const isAlike = (venue, old) =>
    mayBeOne(venue, old) && isRespelling(venue, old, MAX_SHARE_RESPELT);
  const alike = new Map();
  claim((venue) => {
    alike.set(
      venue,
      storedNear(venue).filter((old) => isAlike(venue, old)),
    );
    return [
      ...stored.withSamePlace(venue),
      ...alike.get(venue).filter((old) => isRespelling(venue, old, 0)),
    ];
  });

  // A file that lacks most of the city is another list, whose bar may well share an address.
  const sure = new Map(matches);
  const half = identities.filter(isListed).length / 2;
  const departures = () => [...unclaimed].filter(isListed);
  claim((venue) => alike.get(venue).filter(({ isImported }) => isImported));
  const renames = renamesAmong(unmatched(), departures());
  claim((venue) => renames.get(venue) ?? []);
  return departures().length <= half ? matches : sure;
}

const mayBeOne = (venue, old) =>
  !(venue.sourceId && old.sourceId) && [venue.kind ?? old.kind, "other"].includes(old.kind);

// A new name where an archived bar stood is a new bar.
const isListed = ({ isImported, status }) => isImported && status === "active";

/** One bar has left a spot and one has come, with neither ids nor kinds to tell them apart. */
function renamesAmong(arrivals, departures) {
  if (departures.length === 0) return new Map();
  const arrivedNear = createNeighbourhood(arrivals);
  const leftNear = createNeighbourhood(departures);
  const pairs = arrivals.map((venue) => [venue, leftNear(venue, SAME_SPOT_M)]);
  return new Map(
    pairs.filter(
      ([venue, [old, ...others]]) =>
        old &&
        others.length === 0 &&
        arrivedNear(old, SAME_SPOT_M).length === 1 &&
        mayBeOne(venue, old),
    ),
  );
}

function isRespelling(venue, old, share) {
  const [one, other] = [venue, old].map(ownWordsOf);
  const slips = Math.max(one.length, other.length) * share;
  const digitsOf = (text) => text.replace(/\D/g, "");
  return one !== "" && distance(one, other) <= slips && digitsOf(one) === digitsOf(other);
}

function ownWordsOf(venue) {
  if (!ownWords.has(venue))
    ownWords.set(venue, keyOf(labelsIn(venue.name).join("").replace(COMMON_WORDS, "")));
  return ownWords.get(venue);
}
