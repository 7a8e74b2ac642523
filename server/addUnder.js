/** Adds an item to the list that a map holds under a key. */
export function addUnder(lists, key, item) {
  if (lists.has(key)) lists.get(key).push(item);
  else lists.set(key, [item]);
}
