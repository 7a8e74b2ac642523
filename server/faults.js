import { MINUTE_MS } from "#domain/time.js";
import { loggable } from "./http/errors.js";

const REMARK_AT_MOST_EVERY_MS = 10 * MINUTE_MS;

/** The jobs that are failing just now. Each is logged as it fails and as it recovers. */
export class Faults {
  #log;
  #failingUntil = new Map();
  #quietUntil = new Map();

  constructor(log) {
    this.#log = log;
  }

  /** Says whether the work succeeded. */
  async attempt(job, work) {
    try {
      await work();
      this.recover(job);
      return true;
    } catch (error) {
      if (!this.#failingUntil.has(job)) this.#log.error({ job, ...loggable(error) }, "failing");
      this.fail(job, Infinity);
      return false;
    }
  }

  fail(job, forMs) {
    this.#failingUntil.set(job, performance.now() + forMs);
  }

  recover(job) {
    if (this.#failingUntil.delete(job)) this.#log.warn({ job }, "working again");
  }

  /** Logs what an operator should know, but not each time that it happens. */
  remark(message, details = {}) {
    if (performance.now() < this.#quietUntil.get(message)) return;
    this.#quietUntil.set(message, performance.now() + REMARK_AT_MOST_EVERY_MS);
    this.#log.warn(details, message);
  }

  list() {
    return [...this.#failingUntil.keys()]
      .filter((job) => this.#failingUntil.get(job) > performance.now())
      .sort();
  }
}
