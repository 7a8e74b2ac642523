import { foldText } from "#domain/text.js";
import { KINDS } from "#domain/traits.js";
import { isYes } from "../columns.js";

const anyOf = (words) => new RegExp(` (?:${foldText(words)})s? `, "u");

// The first that fits wins, so the particular stand before the general.
const KIND_WORDS = [
  ["techno_club", "techno ?club"],
  ["student_club", "student ?club"],
  ["beach_party", "beach ?party|beach club"],
  ["cocktail_bar", "cocktail|cocktailbar|speakeasy|speakeasie|коктейль|коктейльний"],
  ["nightclub", "night ?club|dance club|disco|discothèque|boîtes? de nuit|нічний клуб"],
  ["lounge", "lounge|hookah|shisha|chicha|кальян|кальянна|лаунж"],
  ["pub", "bar|(?:gastro|brew)?pub|biergarten|beer (?:garden|hall)|taproom|tavern|saloon|бар|паб"],
  ["other", "jazz|(?:blues|rock|salsa) club|music venue|karaoke|караоке|cabaret"],
  ["other", "nightlife|(?<=^ )(?:other|club|клуб)(?=s? $)"],
].map(([kind, words]) => [kind, anyOf(words)]);

// What else is called a bar or a lounge.
const LOOKALIKES = anyOf(
  "juice|smoothie|salad|sushi|snack|coffee|espresso|tea|milk|oyster|raw|noodle|ramen|poke|" +
    "sandwich|dessert|nail|brow|lash|blow|beauty|oxygen|airport|store|shop|supply|supplie|school|" +
    "association|crawl|jus|salade|ongle|суші|салат",
);

/** The labels of a cell such as "cafe;bar" or "[Dining > Bar, Arts]", as words between spaces. */
export const labelsIn = (cell) =>
  foldText(cell)
    .split(/[;,|/&]|' '/)
    .map((label) => ` ${label.replace(/[^\p{L}\p{N}]+/gu, " ").trim()} `);

export const kindCellOf = (record) =>
  record.kind || record.amenity || record.placeCategory || record.category || "";

/** A record's kind: `fallback` if it names none, and null if what it names is not nightlife. */
export function kindOf(record, fallback) {
  const cell = kindCellOf(record);
  const kind = cell ? kindNamed(cell) : fallback;
  const isBar = kind === "pub" && !/pub|garten/i.test(cell);
  if (isBar && hasCocktails(record)) return "cocktail_bar";
  return kind === "nightclub" && /^techno\b/i.test(record.musicGenre) ? "techno_club" : kind;
}

function kindNamed(cell) {
  if (KINDS.includes(cell)) return cell;
  const labels = labelsIn(cell).filter((label) => !LOOKALIKES.test(label));
  return KIND_WORDS.find(([, words]) => labels.some((label) => words.test(label)))?.[0] ?? null;
}

const hasCocktails = ({ cocktails = "", cuisine = "" }) =>
  isYes(cocktails) || /cocktail/i.test(cocktails + cuisine);
