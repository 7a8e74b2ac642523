import { CLIENTELES, DRESS_CODES, KINDS, MUSIC_STYLES } from "#domain/traits.js";
import { keyOf } from "../columns.js";

const byKey = (values) => new Map(values.map((value) => [keyOf(value), value]));
const meaning = (value, words) => words.map((word) => [keyOf(word), value]);

const KIND_BY_KEY = new Map([
  ...byKey(KINDS),
  ...meaning("pub", ["bar", "biergarten", "pub / bar", "wine bar", "бар", "паб"]),
  ...meaning("cocktail_bar", ["bar à cocktails", "коктейль-бар"]),
  ...meaning("nightclub", ["discothèque", "boîte de nuit", "нічний клуб"]),
]);

export const TRAIT_BY_KEY = {
  musicStyles: byKey(MUSIC_STYLES),
  clientele: byKey(CLIENTELES),
  dressCode: byKey(DRESS_CODES),
};

/** The words of a cell such as "Techno; hip hop", "30+" or ["techno"], as keys. */
export const keysIn = (cell) =>
  cell
    .replace("30+", "thirty_plus")
    .split(/[;,|/]/)
    .map(keyOf)
    .filter(Boolean);

/** A record's kind: `fallback` if it names none, and null if what it names is not nightlife. */
export function kindOf(record, fallback) {
  const keys = keysIn(record.kind ?? "");
  if (keys.length === 0)
    return fallback === "pub" && hasCocktails(record) ? "cocktail_bar" : fallback;
  const key = keys.find((known) => KIND_BY_KEY.has(known));
  return key === "bar" && hasCocktails(record) ? "cocktail_bar" : (KIND_BY_KEY.get(key) ?? null);
}

const hasCocktails = ({ cocktails = "", cuisine = "" }) =>
  /^(yes|true|1|only|served|oui)$/i.test(cocktails) || /cocktail/i.test(cocktails + cuisine);
