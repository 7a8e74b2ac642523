import { EventEmitter } from "node:events";
import { cityOfRow } from "../cities/queries.js";
import { Refusal } from "../refusal.js";
import { sharedTurns } from "../sharedTurns.js";
import { CityAnswers } from "./cityAnswers.js";
import { CityFollower } from "./cityFollower.js";
import { CityModel } from "./cityModel.js";
import { sampleEndedHours } from "./history.js";

const RETRY_AFTER_MS = 1000;

// What a map takes as given. When any of it changes, following is not enough.
const basisOf = ({ revision, timezone, closesBy }) => `${revision} ${timezone} ${closesBy}`;

/** One live city. It outlasts its maps, fails alone, and emits "event" for its sockets. */
export class LiveCity extends EventEmitter {
  tried = false;
  #services;
  #map = null;
  #row;
  #retryAt = 0;
  #stopped = false;
  #catchUp = sharedTurns(() => this.#attempt(this.#row));
  #forward = (event) => this.emit("event", event);

  constructor(services) {
    super();
    this.#services = services;
  }

  /** The present { model, follower, answers }. */
  get map() {
    if (!this.#map) throw new Refusal("database_unavailable");
    return this.#map;
  }

  knows(venueId) {
    return this.#map?.model.knows(venueId);
  }

  keepTime() {
    this.#map?.model.keepTime();
  }

  follow(row) {
    this.#row = row;
    return this.#catchUp();
  }

  poll(row) {
    if (!this.#stopped && performance.now() >= this.#retryAt) this.follow(row);
  }

  stop() {
    this.#stopped = true;
    return this.#catchUp.settled();
  }

  async #attempt(row) {
    const { db, clock, faults } = this.#services;
    const done = await faults.attempt(`city ${row.id}`, async () => {
      const city = cityOfRow(row);
      if (this.#map?.basis === basisOf(row)) await this.#map.follower.follow(row);
      else await this.#rebuild(city, row);
      const sampledUntil = await sampleEndedHours(db, city, row.sampledUntil, clock.now());
      if (sampledUntil !== row.sampledUntil)
        await this.#map.follower.follow({ ...row, sampledUntil });
    });
    this.tried = true;
    this.#retryAt = done ? 0 : performance.now() + RETRY_AFTER_MS;
  }

  // The old map answers until the new one is whole.
  async #rebuild(city, row) {
    const { db, clock } = this.#services;
    const model = new CityModel(city, clock);
    const answers = new CityAnswers(model);
    const follower = new CityFollower({ db, clock, model, listing: answers.listing });
    await follower.follow(row);
    await follower.followReports();

    this.#map?.model.off("event", this.#forward);
    this.#map = { basis: basisOf(row), model, follower, answers };
    model.on("event", this.#forward);
    this.#forward(model.snapshot());
    this.#forward({ type: "venues.changed" });
  }
}
