const HSTORE_PAIR = /(?:^|,) ?"((?:[^"\\]|\\.)*)" ?=> ?"((?:[^"\\]|\\.)*)"/g;

const unescape = (text) => text.replace(/\\(.)/g, "$1");

/** The OpenStreetMap tags that an export packs into one cell, as JSON or as "key"=>"value". */
export function parseTags(cell) {
  const tags = cell.startsWith("{")
    ? Object.entries(parseJsonCell(cell) ?? {})
    : [...cell.matchAll(HSTORE_PAIR)].map((pair) => pair.slice(1).map(unescape));
  // As a tag, unlike a column, "type" is never a venue's kind.
  return Object.fromEntries(
    tags.filter(([key, value]) => key !== "type" && typeof value !== "object"),
  );
}

/** A cell's JSON, or undefined if it is damaged. */
export function parseJsonCell(cell) {
  try {
    return JSON.parse(cell);
  } catch {
    return undefined;
  }
}
