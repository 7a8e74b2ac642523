import { setTimeout as sleep } from "node:timers/promises";
import { inBatches } from "./batches.js";

// A writer that waits for SQLite's lock only tries again now and then, so it needs a real gap.
const PAUSE_MS = 25;

/** Runs a long write batch by batch, leaving gaps in which a running server gets its turn. */
export async function inTurns(rows, writeBatch, onProgress, batchSize) {
  let written = 0;
  for (const batch of inBatches(rows, batchSize)) {
    if (written > 0) await sleep(PAUSE_MS);
    await writeBatch(batch);
    written += batch.length;
    onProgress?.(written / rows.length);
  }
}
