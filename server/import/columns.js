import { foldText } from "#domain/text.js";
import { parseTags } from "./tags.js";

const NO_VALUE = /^(?:NA|#?[Nn]\/[Aa]|NULL|null|NaN|nan|\\N|[-–—])$/;
const NEEDS_CLEANING = /[^ -~]| {2}/;
const MAX_REMEMBERED_HEADERS = 10_000;
const MAX_LISTED_LENGTH = 300;

/** A header or a word without its case, accents, spacing and punctuation. */
export const keyOf = (text) => foldText(text).replace(/[^\p{L}\p{N}@]/gu, "");

/** Undoes what a spreadsheet does to a label that looks like a number: 12.0, "75 002". */
export const asTyped = (text) =>
  text?.replace(/^(\d{1,3})[ ,.](\d{3})$/, "$1$2").replace(/^(\d+)[.,]0+$/, "$1");

/**
 * Finds an importer's fields among a file's headers, or a JSON object's keys.
 * `fields` has each field's usual headers, best first, and `chosen` those given with --column.
 * Each of `needs` lists the sets of fields that would meet it.
 */
export function createColumns({ fields, needs }, chosen = []) {
  const headersByField = { ...fields, tags: ["other_tags", "tags"] };
  const chosenByField = new Map(chosen.map(([name, header]) => [fieldNamed(name), header]));
  const taken = new Set([...chosenByField.values()].map(keyOf));
  const meanings = new Map();
  for (const [field, headers] of Object.entries(headersByField)) {
    const keys = chosenByField.has(field)
      ? [keyOf(chosenByField.get(field))]
      : headers.map(keyOf).filter((key) => !taken.has(key));
    keys.forEach((key, rank) => meanings.set(key, { field, rank }));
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
    const meaning = meanings.get(keyOf(header));
    if (remembered.size < MAX_REMEMBERED_HEADERS) remembered.set(header, meaning);
    return meaning;
  }

  function locate(headers) {
    const found = [];
    headers.forEach((header, at) => {
      const meaning = meaningOf(header);
      if (meaning) found.push({ field: meaning.field, rank: meaning.rank, at });
    });
    return found.sort((a, b) => a.rank - b.rank);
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

  /** What keeps these headers from being the file's header row, if anything. */
  function faultOf(headers) {
    const present = new Set(locate(headers).map(({ field }) => field));
    const unmet = needs.find((sets) => !sets.some((set) => set.every((one) => present.has(one))));
    if (!unmet) return faultOfChosen(headers);
    const missing = unmet[0].filter((field) => !present.has(field));
    const fix = missing.map((field) => `--column ${field}=HEADER`).join(" ");
    return (
      faultOfChosen(headers) ??
      `Found no column for ${missing.join(" or ")}; name it with ${fix}. ${describe(headers)}`
    );
  }

  return { readerOf, faultOf, faultOfChosen, countKnown: (headers) => locate(headers).length };
}

function fill(record, found, values) {
  for (const { field, at } of found) record[field] ||= textOf(values[at]);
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
    .replace(/[\u200b\u00ad]/g, "")
    .replace(/[\s\p{Cc}]+/gu, " ");

const describe = (headers) =>
  `The file has: ${clean(headers.join(", ").slice(0, MAX_LISTED_LENGTH))}`;
