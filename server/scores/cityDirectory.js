import { cityOfRow, readCityRows } from "../cities/queries.js";
import { readDatabaseId } from "../db/ids.js";
import { notFound } from "../refusal.js";
import { sharedTurns } from "../sharedTurns.js";
import { readVenueRow } from "../venues/queries.js";
import { LiveCity } from "./liveCity.js";

// Polling a few counters works alike on both engines, and after an outage it has missed nothing.
const POLL_EVERY_MS = 250;

/** Every city, kept in step with its row in the database. */
export class CityDirectory {
  #services;
  #liveCities = new Map();
  #listed = [];
  #readRows = sharedTurns(() => this.#list());
  #timer;

  constructor({ db, clock, faults }) {
    this.#services = { db, clock, faults };
  }

  async start() {
    this.databaseId = await readDatabaseId(this.#services.db);
    await this.sync();
    this.#timer = setInterval(() => this.#poll(), POLL_EVERY_MS);
  }

  async stop() {
    clearInterval(this.#timer);
    await this.#readRows.settled();
    await Promise.all([...this.#liveCities.values()].map((city) => city.stop()));
  }

  /** A city that has just gone live is left out until its map is built, or has failed to be. */
  get cities() {
    return this.#listed
      .map(({ city }) => city)
      .filter(({ id, status }) => status !== "live" || this.#liveCities.get(id)?.tried);
  }

  liveCity(cityId) {
    const city = this.#liveCities.get(cityId);
    if (!city) throw notFound();
    return city;
  }

  mapOf(cityId) {
    return this.liveCity(cityId).map;
  }

  /** The map that knows of a stored venue, or null while its city is failing to read it. */
  async mapWith(venueId) {
    const find = () => [...this.#liveCities.values()].find((city) => city.knows(venueId));
    // Another process may have added it a moment ago.
    if (!find()) await this.sync([(await readVenueRow(this.#services.db, venueId)).cityId]);
    return find()?.map ?? null;
  }

  /** Shows what was stored before the call, as far as it can be read, in some maps or in all. */
  async sync(cityIds) {
    const rows = (await this.#liveRows()).filter(({ id }) => cityIds?.includes(id) ?? true);
    await Promise.all(rows.map((row) => this.#liveCityOf(row).follow(row)));
  }

  /** Awaits a write, then shows it: in the list of cities, and in the map of a venue's city. */
  async show(write) {
    const result = await write;
    await this.sync([result?.cityId]);
    return result;
  }

  async #poll() {
    for (const city of this.#liveCities.values()) city.keepTime();
    for (const row of await this.#liveRows()) this.#liveCityOf(row).poll(row);
  }

  async #liveRows() {
    const read = await this.#services.faults.attempt("cities", this.#readRows);
    return read ? this.#listed.map(({ row }) => row).filter(({ status }) => status === "live") : [];
  }

  async #list() {
    const { db, faults } = this.#services;
    const listed = [];
    for (const row of await readCityRows(db)) {
      await faults.attempt(`listing ${row.id}`, () => listed.push({ row, city: cityOfRow(row) }));
    }
    this.#listed = listed;
  }

  #liveCityOf({ id }) {
    if (!this.#liveCities.has(id)) this.#liveCities.set(id, new LiveCity(this.#services));
    return this.#liveCities.get(id);
  }
}
