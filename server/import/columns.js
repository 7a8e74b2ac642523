import { foldText } from "#domain/text.js";
import { parseTags } from "./tags.js";

const NO_VALUE = /^(?:NA|#?[Nn]\/[Aa]|NULL|null|NaN|nan|\\N|[-–—])$/;
const NEEDS_CLEANING = /[^ -~]| {2}/;
const FULL_WIDTH = /[\uff01-\uff5e]+/g;
const NESTED = /^(?:\[ ?)?\{ ?(?:["'}]|\w+[=:])|^\[ ?["'\]]/;
const MAX_REMEMBERED_HEADERS = 10_000;
const MAX_LISTED_LENGTH = 300;

/** A header or a word without its case, accents, spacing and punctuation. */
export const keyOf = (text) => foldText(text).replace(/[^\p{L}\p{N}@]/gu, "");

export const isYes = (text = "") => /^(?:yes|true|1|oui|так|only|primary|served)$/i.test(text);

/** Undoes what a spreadsheet does to a label that looks like a number: 12.0, "75 002". */
export const asTyped = (text) =>
  /^\d+[ ,.]\d+$/.test(text) ? text.replace(/^(\d{1,3})[ ,.](\d{3})$|[.,]0+$/, "$1$2") : text;

/**
 * Finds an importer's fields among a file's headers, or a JSON object's keys.
 * `fields` has each field's usual headers, best first, then any pattern for their keys; `chosen` has
 * those given with --column. Each of `needs` lists the sets of fields that would meet it.
 * A field in `shown` reaches users as it is, so an object or a list leaves it empty.
 * In one of the `flags`, a yes under any of its headers wins.
 */
export function createColumns({ fields, needs, shown, flags = [] }, chosen = []) {
  const headersByField = { ...fields, tags: ["other_tags", "tags"] };
  const chosenByField = new Map(chosen.map(([name, header]) => [fieldNamed(name), header]));
  const taken = new Set([...chosenByField.values()].map(keyOf));
  const meanings = new Map();
  const patterns = [];
  for (const [field, headers] of Object.entries(headersByField)) {
    const isChosen = chosenByField.has(field);
    (isChosen ? [chosenByField.get(field)] : headers).forEach((header, rank) => {
      const meaning = {
        field,
        rank,
        isShown: shown.includes(field),
        isFlag: flags.includes(field),
      };
      if (header instanceof RegExp) patterns.push({ ...meaning, pattern: header });
      else if (isChosen || !taken.has(keyOf(header))) meanings.set(keyOf(header), meaning);
    });
  }
  const remembered = new Map();

  function fieldNamed(name) {
    const names = Object.keys(headersByField);
    const field = names.find((known) => keyOf(known) === keyOf(name));
    if (!field) throw new Error(`--column has no field "${name}"; it has ${names.join(", ")}`);
    return field;
  }

  // JSON names its keys again in every record.
  function meaningOf(header) {
    if (remembered.has(header)) return remembered.get(header);
    const key = keyOf(header);
    const meaning = meanings.get(key) ?? patterns.find(({ pattern }) => pattern.test(key));
    if (remembered.size < MAX_REMEMBERED_HEADERS) remembered.set(header, meaning);
    return meaning;
  }

  function locate(headers) {
    const found = [];
    headers.forEach((header, at) => {
      const meaning = meaningOf(header);
      if (meaning) found.push({ meaning, at });
    });
    return found.sort((a, b) => a.meaning.rank - b.meaning.rank);
  }

  /** A function from a row's values to its record. Tags fill what the columns leave empty. */
  function readerOf(headers) {
    const found = locate(headers);
    return (values) => {
      const record = fill({}, found, values);
      if (!record.tags) return record;
      const tags = parseTags(record.tags);
      return fill(record, locate(Object.keys(tags)), Object.values(tags));
    };
  }

  function faultOfChosen(headers) {
    const keys = headers.map(keyOf);
    const absent = [...chosenByField.values()].find((header) => !keys.includes(keyOf(header)));
    return absent && `There is no column "${absent}". ${describe(headers)}`;
  }

  /** What keeps these headers from being the file's, given the fields that its format `supplies`. */
  function faultOf(headers, supplies = []) {
    const present = new Set([...supplies, ...locate(headers).map(({ meaning }) => meaning.field)]);
    const unmet = needs.find((sets) => !sets.some((set) => set.every((one) => present.has(one))));
    if (!unmet) return faultOfChosen(headers);
    const missing = unmet[0].filter((field) => !present.has(field));
    const fix = missing.map((field) => `--column ${field}=HEADER`).join(" ");
    return (
      faultOfChosen(headers) ??
      `Found no column for ${missing.join(" or ")}; name it with ${fix}. ${describe(headers)}`
    );
  }

  return { readerOf, faultOf, countKnown: (headers) => locate(headers).length };
}

function fill(record, found, values) {
  for (const { meaning, at } of found) {
    if (meaning.isFlag ? isYes(record[meaning.field]) : record[meaning.field]) continue;
    const text = textOf(values[at]);
    record[meaning.field] = meaning.isShown && NESTED.test(text) ? "" : text;
  }
  return record;
}

function textOf(value) {
  const raw = typeof value === "string" ? value : JSON.stringify(value ?? null);
  const text = (NEEDS_CLEANING.test(raw) ? clean(raw) : raw).trim();
  return NO_VALUE.test(text) ? "" : text;
}

const clean = (text) =>
  text
    .toWellFormed()
    .normalize()
    .replace(FULL_WIDTH, (letters) => letters.normalize("NFKC"))
    .replace(/[\u200b\u00ad]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ");

const describe = (headers) =>
  `The file has: ${clean(headers.join(", ").slice(0, MAX_LISTED_LENGTH))}`;
