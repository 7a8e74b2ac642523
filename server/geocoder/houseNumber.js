import { foldText } from "#domain/text.js";

// Patterns of "12", "46-48", "22/1" or "12 1/2", and of what may follow: "bis", "b", "-а".
export const DIGITS = String.raw`\d{1,6}(?: ?[-–/] ?\d{1,6}| 1/2)?`;
export const SUFFIX = String.raw`[ -]?(?:bis|ter|quater|\p{L})`;

const SAME_SUFFIX = new Map(Object.entries({ bis: "b", ter: "t", quater: "q", а: "a", б: "b" }));

// Between one door and the next on the same side, so that the same side wins a near tie.
const OTHER_SIDE = 1.5;
const OTHER_SUFFIX = 0.5;

export function parseHouseNumber(text) {
  const [, digits, rest] = foldText(text).match(/(\d+)(.*)/s) ?? [];
  const suffix = rest?.replace(/[^\p{L}\p{N}]/gu, "");
  return { value: Number(digits), suffix: SAME_SUFFIX.get(suffix) ?? suffix };
}

/** How far apart two doors of a street are, in house numbers; 0 for the same door. */
export function doorsBetween(a, b) {
  const gap = Math.abs(a.value - b.value);
  if (gap === 0) return a.suffix === b.suffix ? 0 : OTHER_SUFFIX;
  return gap % 2 === 0 ? gap : gap + OTHER_SIDE;
}
