import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "#domain/time.js";
import { Refusal } from "../refusal.js";

const TURN_MS = 2;

/** What one signed-in user may ask of this server. */
export class UserPace {
  #clock;
  #perMinute;
  #minutes = new Map();
  #lastTurns = new Map();

  constructor({ clock, settings }) {
    this.#clock = clock;
    this.#perMinute = settings.userRequestsPerMinute;
  }

  count(userId) {
    const now = performance.now();
    for (const [id, { endsAt }] of this.#minutes) {
      if (endsAt > now) break;
      this.#minutes.delete(id);
    }
    if (!this.#minutes.has(userId))
      this.#minutes.set(userId, { count: 0, endsAt: now + MINUTE_MS });
    const minute = this.#minutes.get(userId);
    if (++minute.count <= this.#perMinute) return;
    const nextAllowedAt = this.#clock.now() + minute.endsAt - now;
    throw new Refusal("too_many_requests", { limit: "USER_REQUESTS_PER_MINUTE", nextAllowedAt });
  }

  /** Lets a user's requests start a few milliseconds apart, so that other people's get in between. */
  async awaitTurn(userId) {
    const before = this.#lastTurns.get(userId);
    const turn = Promise.resolve(before).then(() => sleep(TURN_MS));
    this.#lastTurns.set(userId, turn);
    turn.then(() => this.#lastTurns.get(userId) === turn && this.#lastTurns.delete(userId));
    await before;
  }
}
