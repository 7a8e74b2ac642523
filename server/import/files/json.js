import { JSONParser, TokenType } from "@streamparser/json";
import { placeOfGeometry } from "./geometry.js";
import { createOverpassReader } from "./overpass.js";
import { isObject, withPaths } from "./properties.js";

const MAX_DEPTH = 32;
const MAX_KEYS_NAMED = 1000;
const LISTS = ["features", "elements", "results", "records"];
const OPENERS = [TokenType.LEFT_BRACE, TokenType.LEFT_BRACKET];
const CLOSERS = [TokenType.RIGHT_BRACE, TokenType.RIGHT_BRACKET];

/** Reads GeoJSON (a collection, or a feature per line), Overpass JSON or a list of objects. */
export async function readJson({ chunks, columns, onRecord, onItemEnd }) {
  const keys = new Set();
  const overpass = createOverpassReader(emit);

  let hasGeometry = false;

  function emit(properties, fromFormat) {
    const { paths, values } = withPaths(properties);
    for (const path of paths) {
      if (keys.size < MAX_KEYS_NAMED || columns.countKnown([path]) > 0) keys.add(path);
    }
    hasGeometry ||= fromFormat !== undefined;
    onRecord({ ...columns.readerOf(paths)(values), ...fromFormat });
  }

  function readItem(item, list) {
    onItemEnd();
    if (!isObject(item)) return;
    if (list === "elements") return overpass.add(item);
    // Opendatasoft's older exports wrap each row in `fields`.
    if (item.type !== "Feature" && list !== "features")
      return emit(item.recordid ? { ...item.fields } : item);
    const { id, properties, geometry } = item;
    emit({ ...(id === undefined ? {} : { id }), ...properties }, placeOfGeometry(geometry));
  }

  function readDocument(document) {
    if (Array.isArray(document)) return;
    if (!LISTS.some((list) => Array.isArray(document[list]))) return readItem(document);
    if (/error/.test(document.remark)) {
      throw new Error(`Overpass cut this export short: ${document.remark}`);
    }
  }

  await parse(chunks, readItem, readDocument);
  overpass.finish();
  const fault = keys.size > 0 && columns.faultOf([...keys], hasGeometry ? ["position"] : []);
  if (fault) throw new Error(fault);
}

// Items are handed over and dropped one by one, so that memory does not grow with the file.
async function parse(chunks, onItem, onDocument) {
  const parser = new JSONParser({ separator: "" });
  let depth = 0;
  let ownError;
  parser.onToken = ({ token }) => {
    depth += OPENERS.includes(token) - CLOSERS.includes(token);
    if (depth > MAX_DEPTH) {
      throw (ownError = new Error(`The JSON is nested more than ${MAX_DEPTH} levels deep`));
    }
  };
  parser.onValue = ({ value, parent, stack }) => {
    const list = stack[1]?.key;
    const isListed = stack.length === 1 || (stack.length === 2 && LISTS.includes(list));
    try {
      if (isListed && Array.isArray(parent)) onItem(parent.pop(), list);
      else if (stack.length === 0 && isObject(value)) onDocument(value);
    } catch (error) {
      throw (ownError = error);
    }
  };
  parser.onError = (cause) => {
    throw (ownError ??= new Error(`The file is not valid JSON: ${cause.message}`, { cause }));
  };
  for await (const chunk of chunks) parser.write(chunk.replaceAll("\x1e", ""));
  if (depth > 0) throw new Error("The file is not valid JSON: it is cut short");
  if (!parser.isEnded) parser.end();
}
