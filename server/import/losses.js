import { formatCount } from "./skipped.js";

const MAX_SHARE_LOST = 1 / 5;

/**
 * Stops an import that takes away so much that the file is probably the wrong one. Each loss is
 * `{ what, had, lost }`. A dry run goes on, and gets the objection that a real one would meet.
 */
export function checkLosses(losses, { force, dryRun }) {
  const heavy = losses
    .filter(({ had, lost }) => lost > had * MAX_SHARE_LOST)
    .map(({ what, had, lost }) => `${formatCount(lost)} of ${formatCount(had)} ${what}`);
  if (force || heavy.length === 0) return undefined;

  const objection = `The city would lose ${heavy.join(" and ")}. If the file is right, add --force`;
  if (dryRun) return objection;
  throw new Error(objection);
}
