const MAX_PATH_LENGTH = 60;

export const isObject = (value) => typeof value === "object" && value !== null;

/** An object's values, with the nested ones also under dotted paths such as names.primary. */
export function withPaths(properties) {
  const paths = [];
  const values = [];
  function add(path, value) {
    paths.push(path);
    values.push(value);
    if (!isObject(value) || path.length > MAX_PATH_LENGTH) return;
    // Of a list, such as a place's addresses, the first is the main one.
    const keys = Array.isArray(value) ? [0] : Object.keys(value);
    for (const key of keys) add(`${path}.${key}`, value[key]);
  }
  for (const key of Object.keys(properties)) add(key, properties[key]);
  return { paths, values };
}
