import { cityOfRow, readCityRows } from "../cities/queries.js";
import { loggable } from "../http/errors.js";
import { notFound } from "../refusal.js";
import { HOUSEKEEPING_EVERY_MS, keepHouse } from "../housekeeping.js";
import { CityMap } from "./cityMap.js";
import { sampleEndedHours } from "./history.js";

// Polling a few counters works alike on both engines, and after an outage it has missed nothing.
const POLL_EVERY_MS = 250;

/** Every city and each live one's map, kept in step with the database and the clock. */
export class Atlas {
  #db;
  #clock;
  #log;
  #maps = new Map();
  #timer;
  #running = Promise.resolve();
  #waiting = null;
  #failing = false;
  #housekeepingAt = 0;

  constructor({ db, clock, log }) {
    this.#db = db;
    this.#clock = clock;
    this.#log = log;
  }

  async start() {
    await this.sync();
    this.#timer = setInterval(() => {
      for (const map of this.#maps.values()) map.keepTime();
      if (!this.#waiting) this.#syncIfAble();
    }, POLL_EVERY_MS);
  }

  async stop() {
    clearInterval(this.#timer);
    await this.#running;
  }

  mapOf(cityId) {
    const map = this.#maps.get(cityId);
    if (!map) throw notFound();
    return map;
  }

  /** The map of a stored venue's city, once that map knows of the venue. */
  async mapWith({ id, cityId }) {
    // Another process may have added it a moment ago.
    if (!this.#maps.get(cityId)?.knows(id)) await this.sync();
    const map = this.mapOf(cityId);
    map.keepTime();
    return map;
  }

  /** Resolves once everything stored before the call shows. Callers share the next pass. */
  sync() {
    if (!this.#waiting) {
      this.#waiting = this.#running.then(() => {
        this.#waiting = null;
        return this.#readChanges();
      });
      this.#running = this.#waiting.catch(() => {});
    }
    return this.#waiting;
  }

  /** Awaits a write, then shows it. The write stands even if the database then goes away. */
  async show(write) {
    const result = await write;
    await this.#syncIfAble();
    return result;
  }

  async #syncIfAble() {
    try {
      await this.sync();
      if (this.#failing) this.#log.warn("following the database again");
      this.#failing = false;
    } catch (error) {
      if (!this.#failing)
        this.#log.error(loggable(error), "cannot follow the database; serving from memory");
      this.#failing = true;
    }
  }

  async #readChanges() {
    const now = this.#clock.now();
    this.databaseId ??= (
      await this.#db.selectFrom("installation").selectAll().executeTakeFirstOrThrow()
    ).databaseId;
    const rows = await readCityRows(this.#db);
    for (const row of rows.filter(({ status }) => status === "live")) {
      const city = cityOfRow(row);
      const sampledUntil = await sampleEndedHours(this.#db, city, row.sampledUntil, now);
      const map =
        this.#maps.get(city.id) ?? new CityMap({ db: this.#db, clock: this.#clock, city });
      await map.follow({ ...row, sampledUntil });
      this.#maps.set(city.id, map);
    }
    // Last, so that a city is never listed as live before its map answers.
    this.cities = rows.map(cityOfRow);
    if (now >= this.#housekeepingAt) {
      await keepHouse(this.#db, now);
      this.#housekeepingAt = now + HOUSEKEEPING_EVERY_MS;
    }
  }
}
