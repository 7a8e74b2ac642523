import { EventEmitter } from "node:events";
import { evidenceNow } from "#domain/evidence.js";
import { WHEEL_MEMBERS, wheelRecordOf } from "#domain/forecast.js";
import {
  MINUTE_MS,
  hourStartOf,
  slotOf,
  toIso,
  weekMinuteOf,
  wheelHourStarts,
} from "#domain/time.js";
import { Forecaster } from "./forecaster.js";
import { NewsBoard } from "./newsBoard.js";

const RECOMPUTE_EVERY_MS = 5 * MINUTE_MS;

/**
 * What a city's venues read, from what it has been given. It never waits and needs no database, so
 * scores keep ageing through an outage. It emits "event" for sockets, and "forecasts", "samples"
 * and "news" when answers that rest on those are out of date.
 */
export class CityModel extends EventEmitter {
  #clock;
  #forecaster;
  #board;
  #recomputeAt;
  #forecastsMoved = false;

  constructor(city, clock) {
    super();
    this.city = city;
    this.#clock = clock;
    this.#forecaster = new Forecaster(city);
    this.#board = new NewsBoard((venueId) => this.#forecaster.placeOf(venueId));
    this.#recompute();
  }

  putVenues(venues) {
    this.#forecastsMoved ||= !venues.every((venue) => this.#forecaster.isUnmovedBy(venue));
    this.#forecaster.putVenues(venues);
  }

  putHistory(rows) {
    this.#forecaster.putHistory(rows);
  }

  /** To be called once a change of venues, or of the wheel's history, has been put in whole. */
  announceForecasts() {
    this.#renewForecasts();
    this.emit("event", { type: "venues.changed" });
  }

  /** Likewise for a few venues, which travel in the event so that nobody has to fetch the city. */
  announceVenues(venues) {
    if (this.#forecastsMoved) this.#renewForecasts();
    const zone = this.city.timezone;
    const slots = wheelHourStarts(this.hourStart, zone).map((start) => slotOf(start, zone));
    const members = Object.fromEntries(WHEEL_MEMBERS.map((name) => [name, {}]));
    for (const { id } of venues.filter((venue) => this.has(venue.id))) {
      const record = wheelRecordOf(this.forecastsOf(id, slots));
      for (const name in record) members[name][id] = record[name];
    }
    this.emit("event", {
      type: "venues.changed",
      venues,
      hourStart: toIso(this.hourStart),
      ...members,
    });
  }

  /** Likewise for new samples, which bear only on the week ahead. */
  announceSamples() {
    this.emit("samples");
  }

  addReports(reports) {
    this.keepTime();
    this.#forecaster.addReports(reports);
    // Read late, as after an outage, a report of an earlier hour moves this hour's leans.
    if (reports.some(({ reportedAt }) => reportedAt < this.hourStart)) this.emit("forecasts");
    const changed = this.#board.addReports(reports, this.#clock.now());
    if (changed.length > 0) this.emit("news", { urgent: false });
    this.#announce(changed);
  }

  keepTime() {
    if (this.#clock.now() >= this.#recomputeAt) this.#recompute();
  }

  knows(venueId) {
    return this.#forecaster.knows(venueId);
  }

  /** Whether a venue is on the map, which an archived one is not. */
  has(venueId) {
    return this.#forecaster.isActive(venueId);
  }

  venueIds() {
    return this.#forecaster.venueIds();
  }

  /** A venue's evidence for each of some slots of the week. */
  forecastsOf(venueId, slots) {
    return this.#forecaster.forecastsOf(venueId, slots, this.hourStart);
  }

  evidenceOf(venueId) {
    this.keepTime();
    return evidenceNow(
      this.#forecaster.scheduleOf(venueId),
      weekMinuteOf(this.#clock.now(), this.city.timezone),
      this.#presentForecastOf(venueId),
      this.#board.newsOf(venueId),
    );
  }

  /** What a venue will score once these reports of it have been read. */
  scoreFrom(venueId, reports) {
    this.keepTime();
    return this.#scoreOf(venueId, this.#board.newsFrom(venueId, reports, this.#clock.now()));
  }

  #scoreOf(venueId, { live, unconfirmed }) {
    const which = { venueId, hourStart: toIso(this.hourStart) };
    if (live) return { ...which, source: "live", ...live };
    const score = Math.max(0, this.#presentForecastOf(venueId).reading);
    return { ...which, source: "forecast", score, reportCount: 0, unconfirmed };
  }

  news() {
    return this.#board.toJSON();
  }

  snapshot() {
    return { type: "live.snapshot", hourStart: toIso(this.hourStart), ...this.news() };
  }

  #presentForecastOf(venueId) {
    return this.forecastsOf(venueId, [slotOf(this.hourStart, this.city.timezone)])[0];
  }

  #renewForecasts() {
    this.#forecastsMoved = false;
    this.emit("forecasts");
    this.#recompute();
  }

  #recompute() {
    const now = this.#clock.now();
    const hourStart = hourStartOf(now, this.city.timezone);
    const newHour = hourStart !== this.hourStart;
    this.hourStart = hourStart;
    // Reports leave this alone, since it would publish their exact time.
    this.computedAt = now;
    this.#recomputeAt = now - (now % RECOMPUTE_EVERY_MS) + RECOMPUTE_EVERY_MS;
    const changed = this.#board.rescoreAll(now);
    if (newHour) this.emit("forecasts");
    this.emit("news", { urgent: true });
    const listed = changed.filter((venueId) => this.has(venueId));
    if (newHour || listed.length < changed.length) this.emit("event", this.snapshot());
    this.#announce(listed);
  }

  #announce(venueIds) {
    for (const venueId of venueIds) {
      this.emit("event", {
        type: "score.updated",
        ...this.#scoreOf(venueId, this.#board.newsOf(venueId)),
      });
    }
  }
}
