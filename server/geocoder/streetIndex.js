import { addUnder } from "../addUnder.js";
import {
  essentialWords,
  hasInitial,
  initialledKeysOf,
  keysOf,
  parseStreetName,
  shortKeysOf,
} from "./streetName.js";

// In a shorter name, or a numbered one, a slip often makes another street: Bardinet, Cardinet.
const CORRECTABLE_NAME = /^\D{9,}$/;

/** Finds streets by name. It holds no address point, so it stays small. */
export function createStreetIndex() {
  const byKey = new Map();
  const correctable = [];

  function add({ number, name }) {
    const { direction, type, words } = parseStreetName(name);
    const street = { number, direction, type, isShortened: false, hasInitial: hasInitial(name) };
    for (const key of [...keysOf(words), ...initialledKeysOf(words)]) addUnder(byKey, key, street);
    for (const key of shortKeysOf(words)) addUnder(byKey, key, { ...street, isShortened: true });
    const spelling = essentialWords(words).join("");
    if (CORRECTABLE_NAME.test(spelling)) correctable.push(spelling);
  }

  function find(name) {
    const wanted = parseStreetName(name);
    const found = bestUnder(keysOf(wanted.words), wanted);
    if (found.length > 0) return found;
    // Two given names in full are two people, even with one initial.
    const fits = (street) => street.hasInitial || hasInitial(name);
    return bestUnder(initialledKeysOf(wanted.words), wanted, fits);
  }

  /** Forgives one slip of a finger, in a name that no street has. */
  function findMisspelt(name) {
    const wanted = parseStreetName(name);
    if (keysOf(wanted.words).some((key) => byKey.has(key))) return [];
    const typed = essentialWords(wanted.words).join("");
    return bestUnder(
      correctable.filter((known) => isOneSlipApart(typed, known)),
      wanted,
    );
  }

  function bestUnder(keys, wanted, fits = () => true) {
    const streets = keys
      .flatMap((key) => byKey.get(key) ?? [])
      .filter((street) => agrees(street, wanted) && fits(street));
    const least = streets.reduce((best, street) => Math.min(best, looseness(street, wanted)), 3);
    const best = streets.filter((street) => looseness(street, wanted) === least);
    return [...new Set(best.map((street) => street.number))];
  }

  return { add, find, findMisspelt };
}

// A part may be left out, but a Rue is not the Avenue of that name, nor South Van Ness Van Ness.
const agrees = (street, { type, direction }) =>
  (!type || !street.type || type === street.type) && (!direction || direction === street.direction);

const looseness = (street, { type, direction }) =>
  (street.type !== type) + (street.direction !== direction) + street.isShortened;

/** Whether one letter added, dropped, changed or swapped with the next turns `a` into `b`. */
function isOneSlipApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const sameAfter = (inA, inB) => a.slice(at + inA) === b.slice(at + inB);
  if (a.length !== b.length) return a.length > b.length ? sameAfter(1, 0) : sameAfter(0, 1);
  return sameAfter(1, 1) || (a[at] === b[at + 1] && a[at + 1] === b[at] && sameAfter(2, 2));
}
