import { setImmediate as letRequestsRun } from "node:timers/promises";
import { LEAN_WINDOW_MS } from "#domain/lean.js";
import { HOUR_MS, WEEK_SLOTS, WHEEL_STEPS, hourStartOf, slotOf } from "#domain/time.js";
import { inBatches } from "../db/batches.js";
import { reportPagesAfter, reportPagesSince } from "../reports/reading.js";
import { sharedTurns } from "../sharedTurns.js";
import { readPageRows, readPagesChangedSince } from "../venues/pages.js";
import { venueOfRow } from "../venues/rows.js";
import { recentSlots } from "./history.js";
import { readHistory } from "./historyRows.js";

// Read ahead, so that a new hour needs nothing from the database.
const SPARE_HOURS = 2;
const MOST_VENUES_IN_AN_EVENT = 10;

/** Reads into a city's model whatever the counters in its row say has changed, whoever changed it. */
export class CityFollower {
  #db;
  #clock;
  #model;
  #listing;
  #row;
  #seen = { venuesVersion: -1 };
  #heldSlots = new Set();
  #wantedSlots = new Set();
  #readForecasts = sharedTurns(() => this.#readVenuesAndHistory(this.#row));

  /** Has turns of its own, so that a report never waits for an import to be read. */
  followReports = sharedTurns(() => this.#readReports());

  constructor({ db, clock, model, listing }) {
    this.#db = db;
    this.#clock = clock;
    this.#model = model;
    this.#listing = listing;
  }

  async follow(row) {
    this.#row = row;
    await this.#readForecasts();
    if (row.lastReportNumber !== this.#seen.lastReportNumber) await this.followReports();
    this.#model.keepTime();
  }

  /** Reads the history that a wheel starting at a later hour rests on. */
  async readWheelFrom(hourStart) {
    const slots = this.#slotsFrom(hourStart, WHEEL_STEPS);
    if (slots.every((slot) => this.#heldSlots.has(slot))) return;
    for (const slot of slots) this.#wantedSlots.add(slot);
    await this.#readForecasts();
  }

  async #readVenuesAndHistory({ venuesVersion, sampledUntil }) {
    const edited = venuesVersion === this.#seen.venuesVersion ? [] : await this.#readVenues();
    const wheelChanged = await this.#readHistory(sampledUntil);
    Object.assign(this.#seen, { venuesVersion, sampledUntil });
    if (wheelChanged || edited.length > MOST_VENUES_IN_AN_EVENT) this.#model.announceForecasts();
    else if (edited.length > 0) this.#model.announceVenues(edited);
  }

  // Returns the venues that changed, or enough of them to show that they are many.
  async #readVenues() {
    const edited = [];
    const since = this.#seen.venuesVersion;
    const cityId = this.#model.city.id;
    for (const page of await readPagesChangedSince(this.#db, cityId, since)) {
      const rows = await readPageRows(this.#db, cityId, page);
      const venues = rows.map(venueOfRow);
      if (edited.length <= MOST_VENUES_IN_AN_EVENT)
        edited.push(...venues.filter((_, at) => rows[at].version > since));
      const newIds = venues.map(({ id }) => id).filter((id) => !this.#model.knows(id));
      const history = [];
      for (const slot of newIds.length > 0 ? this.#heldSlots : []) {
        history.push(await readHistory(this.#db, cityId, [slot], newIds));
        await letRequestsRun();
      }
      this.#model.putVenues(venues);
      for (const rows of history) this.#model.putHistory(rows);
      this.#listing.putPage(page, venues);
      await letRequestsRun();
    }
    return edited;
  }

  // Says whether the wheel rests on anything that it read, as it does after an outage.
  async #readHistory(sampledUntil) {
    const since = this.#seen.sampledUntil;
    const hours = Math.min(WEEK_SLOTS + 1, (sampledUntil - since) / HOUR_MS);
    const sampled = hours > 0 ? this.#slotsFrom(since, hours) : [];
    const coming = this.#slotsFrom(this.#clock.now(), WHEEL_STEPS + SPARE_HOURS);
    const due = new Set([
      ...sampled.filter((slot) => this.#heldSlots.has(slot)),
      ...[...coming, ...this.#wantedSlots].filter((slot) => !this.#heldSlots.has(slot)),
    ]);
    for (const slot of due) {
      for (const ids of inBatches(this.#model.venueIds())) {
        this.#model.putHistory(await readHistory(this.#db, this.#model.city.id, [slot], ids));
        await letRequestsRun();
      }
      this.#heldSlots.add(slot);
    }
    if (sampled.length > 0) this.#model.announceSamples();
    return coming.slice(0, WHEEL_STEPS).some((slot) => due.has(slot));
  }

  async #readReports() {
    const { id, timezone } = this.#model.city;
    if (this.#seen.lastReportNumber === undefined) {
      const since = hourStartOf(this.#clock.now(), timezone) - LEAN_WINDOW_MS;
      const { lastReportNumber } = this.#row;
      for await (const reports of reportPagesSince(this.#db, id, since, lastReportNumber)) {
        this.#model.addReports(reports);
      }
      this.#seen.lastReportNumber = lastReportNumber;
    }
    for await (const reports of reportPagesAfter(this.#db, id, this.#seen.lastReportNumber)) {
      this.#model.addReports(reports);
      this.#seen.lastReportNumber = reports.at(-1).number;
    }
  }

  #slotsFrom(instant, count) {
    const zone = this.#model.city.timezone;
    return [
      ...Array.from({ length: count }, (_, step) => slotOf(instant + step * HOUR_MS, zone)),
      ...recentSlots(instant, zone),
    ];
  }
}
