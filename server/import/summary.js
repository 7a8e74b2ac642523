import { formatCount, listCounts } from "./skipped.js";

const EXAMPLES = 5;
const BOOKKEEPING = ["importedAs", "sourceId"];

export function summariseVenues(result, { dryRun }) {
  const { added, updated, unchanged, skipped, withHours, notes } = result;
  const { missing, archived, withoutKind, read, plan } = result;
  return [
    line("Added", added),
    line("Updated", updated),
    line("Unchanged", unchanged),
    breakdown("Skipped", skipped),
    line("With opening hours", withHours),
    breakdown("Values left out", notes),
    archived > 0 && line("Archived", archived),
    missing > archived &&
      `${line("Missing from the file", missing)} (--archive-missing archives them)`,
    withoutKind > read / 2 &&
      `Most kinds are unknown (${formatCount(withoutKind)} of ${formatCount(read)}), and new ` +
        'venues show as "Other". Add --kind pub, or --column kind=HEADER',
    ...(dryRun ? examplesOf(plan) : []),
  ].filter(Boolean);
}

export function summariseAddresses({ imported, streets, skipped, replaced }, { dryRun }) {
  const lines = [
    line("Addresses", imported),
    line("Streets", streets),
    breakdown("Skipped", skipped),
  ];
  return dryRun ? [...lines, line("Would replace", replaced)] : lines;
}

function examplesOf({ additions, updates, archivals }) {
  const some = (verb, all, describe) =>
    all.slice(0, EXAMPLES).map((one) => `Would ${verb} ${describe(one)}`);
  return [
    ...some("add", additions, ({ name, kind }) => `${JSON.stringify(name)} (${kind})`),
    ...some("update", updates, ({ row, changes }) => {
      const fields = Object.keys(changes).filter((field) => !BOOKKEEPING.includes(field));
      return `${JSON.stringify(row.name)} (${fields.join(", ") || "source"})`;
    }),
    ...some("archive", archivals, ({ row }) => JSON.stringify(row.name)),
  ];
}

const line = (label, count) => `${label}: ${formatCount(count)}`;

function breakdown(label, counts) {
  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  return total > 0 ? `${line(label, total)} (${listCounts(counts)})` : line(label, 0);
}
