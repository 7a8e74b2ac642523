import { EventEmitter } from "node:events";
import { isAhead } from "#domain/time.js";
import { cityOfRow } from "../cities/queries.js";
import { Refusal } from "../refusal.js";
import { sharedTurns } from "../sharedTurns.js";
import { CityAnswers } from "./cityAnswers.js";
import { CityFollower } from "./cityFollower.js";
import { CityModel } from "./cityModel.js";
import { rewindHistory, sampleEndedHours } from "./history.js";

const RETRY_AFTER_MS = 1000;

// What a map takes as given. When any of it changes, following is not enough.
const basisOf = ({ revision, timezone, closesBy }) => `${revision} ${timezone} ${closesBy}`;

/** Reads a city's { model, follower, answers } from the database. */
export async function buildMap({ db, clock }, row) {
  const model = new CityModel(cityOfRow(row), clock);
  const answers = new CityAnswers(model);
  const follower = new CityFollower({ db, clock, model, listing: answers.listing });
  await follower.follow(row);
  await follower.followReports();
  return { basis: basisOf(row), model, follower, answers };
}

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

  async #attempt(listed) {
    const { db, clock, faults } = this.#services;
    const done = await faults.attempt(`city ${listed.id}`, async () => {
      const city = cityOfRow(listed);
      const isMisdated = isAhead(listed.sampledUntil, clock.now());
      if (isMisdated) faults.remark("History is ahead of the clock; taking it back to the present");
      const row = isMisdated ? await rewindHistory(db, city, clock.now()) : listed;
      // A map that has been in the future has forgotten reports that still count.
      const holds =
        this.#map?.basis === basisOf(row) && !isAhead(this.#map.model.computedAt, clock.now());
      if (holds) await this.#map.follower.follow(row);
      else await this.#rebuild(row);
      const sampledUntil = await sampleEndedHours(db, city, row.sampledUntil, clock.now());
      if (sampledUntil !== row.sampledUntil)
        await this.#map.follower.follow({ ...row, sampledUntil });
    });
    this.tried = true;
    this.#retryAt = done ? 0 : performance.now() + RETRY_AFTER_MS;
  }

  // The old map answers until the new one is whole.
  async #rebuild(row) {
    const map = await buildMap(this.#services, row);
    this.#map?.model.off("event", this.#forward);
    this.#map = map;
    map.model.on("event", this.#forward);
    this.#forward(map.model.snapshot());
    this.#forward({ type: "venues.changed" });
  }
}
