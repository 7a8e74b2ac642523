import { formatCount, listCounts } from "./skipped.js";

export function summariseVenues({ added, updated, unchanged, skipped, withHours, notes }) {
  return [
    line("Added", added),
    line("Updated", updated),
    line("Unchanged", unchanged),
    breakdown("Skipped", skipped),
    line("With opening hours", withHours),
    breakdown("Values left out", notes),
  ].join("\n");
}

export function summariseAddresses({ imported, streets, skipped }) {
  const lines = [line("Addresses", imported), line("Streets", streets)];
  return [...lines, breakdown("Skipped", skipped)].join("\n");
}

const line = (label, count) => `${label}: ${formatCount(count)}`;

function breakdown(label, counts) {
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return total > 0 ? `${line(label, total)} (${listCounts(counts)})` : line(label, 0);
}
