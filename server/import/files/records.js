import { readCsv } from "./csv.js";
import { readJson } from "./json.js";
import { MEGABYTE, readText } from "./text.js";

const MAX_RECORD_MEGABYTES = 4;
// The record separator opens each line of a GeoJSON sequence. A title such as "[Draft]" is no JSON.
const JSON_START = /^[\s\x1e]*(\{\s*["}]|\[\s*[[\]{])/; // eslint-disable-line no-control-regex

/**
 * Calls `onRecord` with each row or feature of a CSV or JSON file, as the text of its `columns`.
 * A field that the file lacks is undefined, and an empty one is "".
 */
export async function readRecords(file, columns, options, onRecord) {
  const text = readText(file, options);
  const { value: head = "" } = await text.next();
  let sinceRecord = 0;

  async function* chunks() {
    yield head;
    for await (const chunk of text) {
      sinceRecord += chunk.length;
      if (sinceRecord > MAX_RECORD_MEGABYTES * MEGABYTE) {
        throw new Error(
          `A row or feature is over the limit of ${MAX_RECORD_MEGABYTES} MB; is a quote left open?`,
        );
      }
      yield chunk;
    }
  }

  try {
    if (head.trim() === "") throw new Error("The file is empty");
    const read = JSON_START.test(head) ? readJson : readCsv;
    await read({ head, chunks: chunks(), columns, onRecord, onItemEnd: () => (sinceRecord = 0) });
  } finally {
    await text.return();
  }
}
