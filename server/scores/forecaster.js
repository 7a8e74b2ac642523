import { isDeepStrictEqual } from "node:util";
import { forecastOf, learnedScore } from "#domain/forecast.js";
import { scheduleOf } from "#domain/schedule.js";
import { WEEK_SLOTS } from "#domain/time.js";
import { LeanLedger } from "./leanLedger.js";

const NOT_LEARNED = -1;

/** Forecasts for a city's venues, from history that it holds as a byte per venue and slot. */
export class Forecaster {
  #city;
  #venues = new Map();
  #ledger = new LeanLedger();

  constructor(city) {
    this.#city = city;
  }

  /** Adds or replaces venues. Archived ones are kept too, so that a restored one has its history. */
  putVenues(venues) {
    for (const venue of venues) {
      this.#venues.set(venue.id, {
        history: this.#venues.get(venue.id)?.history ?? new Int8Array(WEEK_SLOTS).fill(NOT_LEARNED),
        active: venue.status === "active",
        kind: venue.kind,
        schedule: scheduleOf(venue, this.#city),
        zone: this.#city.timezone,
      });
    }
  }

  /** Whether a venue's new record would leave its forecasts as they are, as a new name does. */
  isUnmovedBy(venue) {
    const held = this.#venues.get(venue.id);
    return (
      held?.kind === venue.kind &&
      held.active === (venue.status === "active") &&
      isDeepStrictEqual(held.schedule, scheduleOf(venue, this.#city))
    );
  }

  putHistory(rows) {
    for (const { venueId, slot, samples } of rows) {
      this.#venues.get(venueId).history[slot] = learnedScore(samples) ?? NOT_LEARNED;
    }
  }

  addReports(reports) {
    this.#ledger.add(reports);
  }

  knows(venueId) {
    return this.#venues.has(venueId);
  }

  isActive(venueId) {
    return this.#venues.get(venueId)?.active ?? false;
  }

  venueIds() {
    return [...this.#venues.keys()];
  }

  scheduleOf(venueId) {
    return this.#venues.get(venueId).schedule;
  }

  /** A venue as the live-score rules want it, or null if it is not on the map. */
  placeOf(venueId) {
    if (!this.isActive(venueId)) return null;
    const venue = this.#venues.get(venueId);
    const hasLearned = (slot) => learnedAt(venue, slot) !== null;
    return { schedule: venue.schedule, zone: venue.zone, hasLearned };
  }

  forecastsOf(venueId, slots, presentHourStart) {
    const venue = this.#venues.get(venueId);
    const leans = this.#ledger.weekOf(venueId, venue, presentHourStart);
    return slots.map((slot) => forecastOf(venue, slot, learnedAt(venue, slot), leans?.[slot] ?? 0));
  }
}

// A slot that could not be read yet falls back to what is typical, and is labelled so.
function learnedAt({ history }, slot) {
  return history[slot] === NOT_LEARNED ? null : history[slot];
}
