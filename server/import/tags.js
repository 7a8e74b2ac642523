const HSTORE_PAIR = /(?:^|,) ?"((?:[^"\\]|\\.)*)" ?=> ?"((?:[^"\\]|\\.)*)"/g;

const unescape = (text) => text.replace(/\\(.)/g, "$1");

/** The OpenStreetMap tags that an export packs into one cell, as JSON or as "key"=>"value". */
export function parseTags(cell) {
  if (cell.startsWith("{")) {
    const tags = Object.entries(parseJsonCell(cell) ?? {});
    return Object.fromEntries(tags.filter(([, value]) => typeof value !== "object"));
  }
  return Object.fromEntries(
    [...cell.matchAll(HSTORE_PAIR)].map(([, key, value]) => [unescape(key), unescape(value)]),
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
