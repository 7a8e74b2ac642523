import { foldText } from "#domain/text.js";

// Patterns of "12", "46-48", "2-4/7", "10а/2" or "12 1/2", and of what may follow: "bis", "b", "-а".
export const DIGITS = String.raw`\d{1,6}(?: 1/2|(?:(?:-?\p{L}/| ?[-–/] ?)\d{1,6}){0,3})`;
export const SUFFIX = String.raw`[ -]?(?:bis|ter|quater|\p{L})`;

const SAME_SUFFIX = new Map(Object.entries({ bis: "b", ter: "t", quater: "q", а: "a", б: "b" }));

// Between one door and the next on the same side, so that the same side wins a near tie.
const OTHER_SIDE = 1.5;
const OTHER_SUFFIX = 0.5;
const WITHIN_RANGE = 0.25;

export function parseHouseNumber(text) {
  const [, digits, rest] = foldText(text).match(/(\d+)(.*)/s) ?? [];
  const suffix = rest?.replace(/[^\p{L}\p{N}]/gu, "");
  const last = Math.max(digits, rest?.match(/^ ?[-–] ?(\d+)/)?.[1] ?? 0);
  return { value: Number(digits), last, suffix: SAME_SUFFIX.get(suffix) ?? suffix };
}

/** How far a door, which may span numbers as 30-36 does, is from the wanted one; 0 if it is that. */
export function doorsBetween(door, wanted) {
  if (door.value === wanted.value && door.suffix === wanted.suffix) return 0;
  const gap = Math.max(door.value - wanted.value, wanted.value - door.last, 0);
  const side = (door.value - wanted.value) % 2 === 0 ? 0 : OTHER_SIDE;
  return gap + side || (door.last > door.value ? WITHIN_RANGE : OTHER_SUFFIX);
}
