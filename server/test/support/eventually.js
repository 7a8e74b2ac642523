import { setTimeout as sleep } from "node:timers/promises";

// Generous, since it only decides how long a failing test takes to say so.
const GIVE_UP_AFTER_MS = 30_000;

/** Repeats a check until it stops throwing, and returns what it returns. */
export async function eventually(check) {
  const giveUpAt = performance.now() + GIVE_UP_AFTER_MS;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (performance.now() > giveUpAt) throw error;
      await sleep(20);
    }
  }
}
