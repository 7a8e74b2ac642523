import { loggable } from "./http/errors.js";

/** The background jobs that are failing just now. Each is logged as it fails and as it recovers. */
export class Faults {
  #log;
  #failing = new Set();

  constructor(log) {
    this.#log = log;
  }

  /** Says whether the work succeeded. */
  async attempt(job, work) {
    try {
      await work();
      if (this.#failing.delete(job)) this.#log.warn({ job }, "working again");
      return true;
    } catch (error) {
      if (!this.#failing.has(job)) this.#log.error({ job, ...loggable(error) }, "failing");
      this.#failing.add(job);
      return false;
    }
  }

  list() {
    return [...this.#failing].sort();
  }
}
