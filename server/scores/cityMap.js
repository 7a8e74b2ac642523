import { EventEmitter } from "node:events";
import {
  HOUR_MS,
  MINUTE_MS,
  WEEK_SLOTS,
  WHEEL_STEPS,
  hourStartOf,
  slotOf,
  toIso,
} from "#domain/time.js";
import { buildDocument } from "../http/document.js";
import { groupByVenue, readReportsAfter } from "../reports/queries.js";
import { VenueListing } from "../venues/listing.js";
import { Forecaster } from "./forecaster.js";
import { recentSlots } from "./history.js";
import { LiveBoard } from "./liveBoard.js";

const RECOMPUTE_EVERY_MS = 5 * MINUTE_MS;
const REBUILD_AT_MOST_EVERY_MS = 1000;
// Read ahead, so that a new hour needs nothing from the database.
const SPARE_HOURS = 2;

/** One city's map in memory. It follows the database, and emits "event" for the city's sockets. */
export class CityMap extends EventEmitter {
  #db;
  #clock;
  #forecaster;
  #board = new LiveBoard();
  #seen = {};
  #readingReports = Promise.resolve();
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
    this.#forecaster = new Forecaster(city);
    this.city = city;
    this.listing = new VenueListing(city.id);
  }

  /** Reads whatever the counters in the city's row say has changed, whoever changed it. */
  async follow({ venuesVersion, sampledUntil, lastReportNumber }) {
    const edited = venuesVersion !== this.#seen.venuesVersion;
    if (edited) {
      await this.listing.refresh(this.#db, (page) => this.#forecaster.putVenues(this.#db, page));
    }
    const wheelChanged = await this.#readHistory(sampledUntil);
    Object.assign(this.#seen, { venuesVersion, sampledUntil });
    if (edited || wheelChanged) {
      this.#recompute({ forecastsChanged: true });
      this.emit("event", { type: "venues.changed" });
    }
    if (lastReportNumber !== this.#seen.lastReportNumber) {
      await this.followReports();
      this.#seen.lastReportNumber = Math.max(lastReportNumber, this.#seen.lastReportNumber ?? 0);
    }
    this.keepTime();
  }

  /** Reads take turns, so that an older answer never replaces a newer one. */
  followReports() {
    const read = this.#readingReports.then(() => this.#readReports());
    this.#readingReports = read.catch(() => {});
    return read;
  }

  /** Recomputes if it is due. It needs no database, so scores keep ageing through an outage. */
  keepTime() {
    if (this.#clock.now() >= this.#recomputeAt) this.#recompute({ forecastsChanged: false });
  }

  knows(venueId) {
    return this.#forecaster.knows(venueId);
  }

  /** Whether a venue is on the map, which an archived one is not. */
  has(venueId) {
    return this.#forecaster.isActive(venueId);
  }

  scoreOf(venueId) {
    const live = this.#board.get(venueId);
    return {
      venueId,
      hourStart: toIso(this.#hourStart),
      score: live?.score ?? this.#forecaster.forecastAt(venueId, this.#hourStart).score,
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

  /** The /scores answer from an hour's start; any hour up to the present one means the present. */
  scoresDocument(from) {
    this.keepTime();
    if (from > this.#hourStart) return this.#laterDocument(from);
    if (!this.#present || (this.#present.outdated && performance.now() > this.#present.keptUntil)) {
      this.#present = {
        keptUntil: performance.now() + REBUILD_AT_MOST_EVERY_MS,
        document: this.#buildScores(this.#wheelJson, this.#board),
      };
    }
    return this.#present.document;
  }

  #slotsFrom(instant, count) {
    const zone = this.city.timezone;
    return [
      ...Array.from({ length: count }, (_, step) => slotOf(instant + step * HOUR_MS, zone)),
      ...recentSlots(instant, zone),
    ];
  }

  // Says whether the wheel rests on anything that it read, as it does after an outage.
  async #readHistory(sampledUntil) {
    const since = this.#seen.sampledUntil;
    const hours = Math.min(WEEK_SLOTS + 1, (sampledUntil - since) / HOUR_MS);
    const sampled = hours > 0 ? this.#slotsFrom(since, hours) : [];
    await this.#forecaster.reloadSlots(this.#db, sampled);
    if (sampled.length > 0) this.#laterDocuments.clear();
    const slots = this.#slotsFrom(this.#clock.now(), WHEEL_STEPS + SPARE_HOURS);
    const read = [...sampled, ...(await this.#forecaster.loadSlots(this.#db, slots))];
    return slots.slice(0, WHEEL_STEPS).some((slot) => read.includes(slot));
  }

  async #readReports() {
    const { reports, lastNumber } = await readReportsAfter(
      this.#db,
      this.city.id,
      this.#seen.lastReportNumber,
      this.#clock.now(),
    );
    if (reports.length === 0) return;
    this.#seen.lastReportNumber = lastNumber;
    this.keepTime();
    this.#computedAt = this.#clock.now();
    const byVenue = groupByVenue(reports);
    const changed = this.#board.takeReports(byVenue, this.#forecaster, this.#computedAt);
    if (changed.length > 0 && this.#present) this.#present.outdated = true;
    this.#announce(changed);
  }

  #recompute({ forecastsChanged }) {
    const now = this.#clock.now();
    const hourStart = hourStartOf(now, this.city.timezone);
    const newHour = hourStart !== this.#hourStart;
    if (newHour || forecastsChanged) {
      this.#wheelJson = this.#forecaster.serialiseWheel(hourStart);
      this.#laterDocuments.clear();
    }
    this.#hourStart = hourStart;
    this.#computedAt = now;
    this.#recomputeAt = now - (now % RECOMPUTE_EVERY_MS) + RECOMPUTE_EVERY_MS;
    this.#present = null;
    const changed = this.#board.rescoreAll(this.#forecaster, now);
    const listed = changed.filter((venueId) => this.has(venueId));
    if (newHour || listed.length < changed.length) this.emit("event", this.liveSnapshot());
    this.#announce(listed);
  }

  #announce(venueIds) {
    for (const venueId of venueIds) {
      this.emit("event", { type: "score.updated", ...this.scoreOf(venueId) });
    }
  }

  // All 168 may be kept, since a smaller cache would let a guest cycle through them at our cost.
  #laterDocument(hourStart) {
    if (!this.#laterDocuments.has(hourStart)) {
      const document = this.#forecaster
        .loadSlots(this.#db, this.#slotsFrom(hourStart, WHEEL_STEPS))
        .then(() => this.#buildScores(this.#forecaster.serialiseWheel(hourStart), {}));
      document.catch(() => this.#laterDocuments.delete(hourStart));
      this.#laterDocuments.set(hourStart, document);
    }
    return this.#laterDocuments.get(hourStart);
  }

  #buildScores(wheelJson, live) {
    return buildDocument(
      `{"computedAt":"${toIso(this.#computedAt)}",${wheelJson},"live":${JSON.stringify(live)}}`,
    );
  }
}
