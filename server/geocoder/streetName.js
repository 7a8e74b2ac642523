import { foldText } from "#domain/text.js";
import { DIRECTION_WORDS, MAIN_SPELLING, PARTICLES, QUALIFIERS, TYPE_WORDS } from "./vocabulary.js";

const ORDINAL = /^0*(\d+)(?:st|nd|rd|th|er|ere|e|eme)?$/;

export const isCyrillic = (text) => /\p{Script=Cyrillic}/u.test(text);

/** A street's words, each in its main spelling: "07TH ST" and "Seventh Street" give the same. */
export function wordsOf(text) {
  const plain = foldText(text)
    .replaceAll("œ", "oe")
    .replace(/(?<=[а-яіє])['’ʼ`]/g, "")
    .replace(/(?<![а-яіє])(б|пр)-[рт](?![а-яіє])/g, (_, start) => (start === "б" ? "бул" : start));
  return (plain.match(/[\p{L}\p{N}]+/gu) ?? []).map(
    (word) => MAIN_SPELLING.get(word) ?? word.replace(ORDINAL, "$1"),
  );
}

/** Splits "W Sunset Blvd" into its direction, the words of its name and its type. */
export function parseStreetName(text) {
  const words = wordsOf(text);
  // "E St" and "Avenue N" are named by their letter.
  const isDirection = (word) =>
    DIRECTION_WORDS.has(word) && words.filter((other) => !TYPE_WORDS.has(other)).length > 1;
  const direction = takeFromEitherEnd(words, isDirection);
  // In front, "St" is a saint.
  const isType = (word, at) =>
    TYPE_WORDS.has(word) && words.length > 1 && !(at === 0 && word === "street");
  const type = takeFromEitherEnd(words, isType);
  return { direction, type, words };
}

export const essentialWords = (words) => words.filter((word) => !PARTICLES.has(word));

/** What a name is looked up by: in any order, and with any spacing ("La Fayette", "Lafayette"). */
export function keysOf(words) {
  const essential = essentialWords(words);
  if (essential.length === 0) return words.length === 1 && words[0].length === 1 ? words : [];
  return [...new Set([essential.toSorted().join(""), essential.join(""), words.join("")])];
}

/** Ukrainian streets named after people go by the surname too: Сагайдачного for Петра Сагайдачного. */
export function shortKeysOf(words) {
  const isPersonal =
    words.length > 1 && words.every((word) => isCyrillic(word) && !QUALIFIERS.has(word));
  return isPersonal ? [words.at(-1)] : [];
}

/** And by an initial, before or after it: Б. Хмельницького, В. Васильківська. */
export function initialledKeysOf(words) {
  if (words.length < 2 || !words.every(isCyrillic)) return [];
  const keysFor = (surname, others) =>
    surname.length > 1 ? others.map((word) => `${word[0]}.${surname}`) : [];
  return [...keysFor(words.at(-1), words.slice(0, -1)), ...keysFor(words[0], words.slice(1))];
}

export const hasInitial = (text) => /(?:^|[ .])\p{Script=Cyrillic}(?:[ .]|$)/u.test(text);

function takeFromEitherEnd(words, isWanted) {
  if (isWanted(words[0], 0)) return words.shift();
  return isWanted(words.at(-1), words.length - 1) ? words.pop() : undefined;
}
