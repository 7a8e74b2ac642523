import { EventEmitter } from "node:events";
import { HOUR_MS, MINUTE_MS, WHEEL_STEPS, hourStartOf, slotOf, toIso } from "#domain/time.js";
import { buildDocument } from "../http/document.js";
import { groupByVenue, readReportsAfter } from "../reports/queries.js";
import { readVenues } from "../venues/queries.js";
import { Forecaster } from "./forecaster.js";
import { recentSlots } from "./history.js";
import { LiveBoard } from "./liveBoard.js";

const RECOMPUTE_EVERY_MS = 5 * MINUTE_MS;
const REBUILD_AT_MOST_EVERY_MS = 1000;
// Read ahead, so that a new hour needs nothing from the database.
const SPARE_HOURS = 2;
const LATER_DOCUMENTS_KEPT = 4;

/** One city's map in memory. It follows the database, and emits "event" for the city's sockets. */
export class CityMap extends EventEmitter {
  #db;
  #clock;
  #forecaster;
  #board = new LiveBoard();
  #seen = {};
  #queue = Promise.resolve();
  #hourStart;
  #computedAt;
  #recomputeAt = 0;
  #wheelJson;
  #present = null;
  #laterDocuments = new Map();

  constructor({ db, clock, city }) {
    super();
    this.#db = db;
    this.#clock = clock;
    this.city = city;
  }

  /** Reads whatever the counters in the city's row say has changed, whoever changed it. */
  follow({ venuesVersion, sampledUntil, lastReportNumber }) {
    return this.#inTurn(async () => {
      const slots = this.#slotsFrom(this.#clock.now(), WHEEL_STEPS + SPARE_HOURS);
      const stale =
        venuesVersion === this.#seen.venuesVersion
          ? await this.#readHistory(slots, sampledUntil)
          : await this.#readVenues(slots);
      Object.assign(this.#seen, { venuesVersion, sampledUntil });
      if (stale) {
        this.#recompute({ forecastsChanged: true });
        this.emit("event", { type: "venues.changed" });
      }
      if (lastReportNumber !== this.#seen.lastReportNumber) {
        await this.#readReports();
        this.#seen.lastReportNumber = Math.max(lastReportNumber, this.#seen.lastReportNumber ?? 0);
      }
    });
  }

  followReports() {
    return this.#inTurn(() => this.#readReports());
  }

  /** Recomputes if it is due. It needs no database, so scores keep ageing through an outage. */
  keepTime() {
    if (this.#clock.now() >= this.#recomputeAt) this.#recompute({ forecastsChanged: false });
  }

  has(venueId) {
    return this.#forecaster.has(venueId);
  }

  scoreOf(venueId) {
    const live = this.#board.get(venueId);
    const forecast = this.#forecaster.forecastAt(venueId, this.#computedAt);
    return {
      venueId,
      hourStart: toIso(this.#hourStart),
      score: live?.score ?? forecast.score,
      source: live ? "live" : "forecast",
      reportCount: live?.reportCount ?? 0,
    };
  }

  isOpenNow(venueId) {
    return (
      Boolean(this.#board.get(venueId)) ||
      this.#forecaster.forecastAt(venueId, this.#clock.now()).open
    );
  }

  liveSnapshot() {
    return { type: "live.snapshot", hourStart: toIso(this.#hourStart), live: this.#board.toJSON() };
  }

  scoresDocument(from) {
    this.keepTime();
    if (from >= this.#hourStart + HOUR_MS)
      return this.#laterDocument(hourStartOf(from, this.city.timezone));
    const now = this.#clock.now();
    if (
      !this.#present ||
      (this.#present.outdated && now >= this.#present.builtAt + REBUILD_AT_MOST_EVERY_MS)
    ) {
      this.#present = { builtAt: now, document: this.#buildScores(this.#wheelJson, this.#board) };
    }
    return this.#present.document;
  }

  #inTurn(work) {
    const result = this.#queue.then(work);
    this.#queue = result.catch(() => {});
    return result;
  }

  #slotsFrom(instant, count) {
    const zone = this.city.timezone;
    return [
      ...Array.from({ length: count }, (_, step) => slotOf(instant + step * HOUR_MS, zone)),
      ...recentSlots(instant, zone),
    ];
  }

  async #readVenues(slots) {
    const venues = (await readVenues(this.#db, this.city.id)).filter(
      (venue) => venue.status === "active",
    );
    const forecaster = new Forecaster(this.city, venues);
    await forecaster.loadSlots(this.#db, slots);
    this.venuesDocument = await buildDocument(JSON.stringify({ venues }));
    this.#forecaster = forecaster;
    return true;
  }

  // Says whether the wheel rests on anything that it read, as it does after an outage.
  async #readHistory(slots, sampledUntil) {
    const hoursSampled = Math.min(169, (sampledUntil - this.#seen.sampledUntil) / HOUR_MS);
    const sampled = hoursSampled > 0 ? this.#slotsFrom(this.#seen.sampledUntil, hoursSampled) : [];
    await this.#forecaster.reloadSlots(this.#db, sampled);
    const read = [...sampled, ...(await this.#forecaster.loadSlots(this.#db, slots))];
    return slots.slice(0, WHEEL_STEPS).some((slot) => read.includes(slot));
  }

  async #readReports() {
    const reports = await readReportsAfter(
      this.#db,
      this.city.id,
      this.#seen.lastReportNumber,
      this.#clock.now(),
    );
    if (reports.length === 0) return;
    this.#seen.lastReportNumber = reports.reduce((last, { number }) => Math.max(last, number), 0);
    this.keepTime();
    this.#computedAt = this.#clock.now();
    const changed = this.#board.takeReports(
      groupByVenue(reports),
      this.#forecaster,
      this.#computedAt,
    );
    if (changed.length > 0 && this.#present) this.#present.outdated = true;
    this.#announce(changed);
  }

  #recompute({ forecastsChanged }) {
    const now = this.#clock.now();
    const hourStart = hourStartOf(now, this.city.timezone);
    const newHour = hourStart !== this.#hourStart;
    if (newHour || forecastsChanged) this.#wheelJson = this.#forecaster.serialiseWheel(hourStart);
    this.#hourStart = hourStart;
    this.#computedAt = now;
    this.#recomputeAt = now - (now % RECOMPUTE_EVERY_MS) + RECOMPUTE_EVERY_MS;
    this.#present = null;
    this.#laterDocuments.clear();
    const changed = this.#board.rescoreAll(this.#forecaster, now);
    if (newHour || !changed.every((venueId) => this.has(venueId)))
      this.emit("event", this.liveSnapshot());
    else this.#announce(changed);
  }

  #announce(venueIds) {
    for (const venueId of venueIds)
      this.emit("event", { type: "score.updated", ...this.scoreOf(venueId) });
  }

  async #laterDocument(hourStart) {
    const forecaster = this.#forecaster;
    await forecaster.loadSlots(this.#db, this.#slotsFrom(hourStart, WHEEL_STEPS));
    if (forecaster !== this.#forecaster) return this.#laterDocument(hourStart);
    if (!this.#laterDocuments.has(hourStart)) {
      if (this.#laterDocuments.size >= LATER_DOCUMENTS_KEPT) this.#laterDocuments.clear();
      this.#laterDocuments.set(
        hourStart,
        this.#buildScores(forecaster.serialiseWheel(hourStart), {}),
      );
    }
    return this.#laterDocuments.get(hourStart);
  }

  #buildScores(wheelJson, live) {
    return buildDocument(
      `{"computedAt":"${toIso(this.#computedAt)}",${wheelJson},"live":${JSON.stringify(live)}}`,
    );
  }
}
