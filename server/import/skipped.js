export const SKIPPED = {
  noName: "no name",
  longName: "name too long",
  noStreet: "no street",
  noNumber: "no number",
  noPosition: "no position",
  notDegrees: "position not in degrees",
  swapped: "latitude and longitude swapped",
  outside: "outside the city",
  notNightlife: "not nightlife",
  closed: "closed",
  duplicate: "duplicate",
};

export function countIn(counts, label, more = 1) {
  counts[label] = (counts[label] ?? 0) + more;
}

export const formatCount = (count) => count.toLocaleString("en");

export const listCounts = (counts) =>
  Object.entries(counts)
    .map(([label, count]) => `${label}: ${formatCount(count)}`)
    .join(", ");

/** Stops an import whose skipped rows show that the file as a whole was misread. */
export function requireUsableRows(usable, skipped, city) {
  if (skipped[SKIPPED.swapped] > usable) {
    throw new Error(
      "Latitude and longitude are swapped: the rows lie in the city only when read the other way " +
        "round. Swap them in the file, or use --column lat=HEADER --column lon=HEADER",
    );
  }
  if (usable > 0) return;
  const reasons = listCounts(skipped);
  throw new Error(
    reasons ? `No row is usable in ${city.name} (${reasons})` : "The file has no rows",
  );
}
