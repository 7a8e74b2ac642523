import { DAY_MS } from "@nightlife/domain/time.js";
import { call } from "./http";

const unanswered = new Map();

/**
 * A POST that is stored once, however often it is tried. It keeps its key until it succeeds, for as
 * long as it says the same `thing`, and at most for `keptMs`.
 */
export async function postOnce(url, { thing, keptMs = DAY_MS, ...options }) {
  const subject = url + JSON.stringify(thing ?? options.data);
  const now = Date.now();
  if (!(now < unanswered.get(subject)?.until)) {
    unanswered.set(subject, { key: `${now}-${Math.random()}`, until: now + keptMs });
  }
  const headers = { "Idempotency-Key": unanswered.get(subject).key };
  const answer = await call("POST", url, { ...options, headers });
  unanswered.delete(subject);
  return answer;
}
