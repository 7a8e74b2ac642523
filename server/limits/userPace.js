import { MINUTE_MS } from "#domain/time.js";
import { Refusal } from "../refusal.js";

/** What one signed-in user may ask of this server. */
export class UserPace {
  #clock;
  #perMinute;
  #minutes = new Map();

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
}
