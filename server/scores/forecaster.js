import { setImmediate as letRequestsRun } from "node:timers/promises";
import { forecastScore, learnedScore } from "#domain/forecast.js";
import { isOpenAt, scheduleOf } from "#domain/schedule.js";
import { slotOf, toIso, weekMinuteOf, wheelHourStarts } from "#domain/time.js";

const NOT_LEARNED = -1;

/** Forecasts for one list of a city's venues, from history that it holds as a byte per slot. */
export class Forecaster {
  #city;
  #venues = new Map();
  #learnedBySlot = new Map();

  constructor(city, venues) {
    this.#city = city;
    venues.forEach((venue, index) => {
      this.#venues.set(venue.id, { index, kind: venue.kind, schedule: scheduleOf(venue, city) });
    });
  }

  has(venueId) {
    return this.#venues.has(venueId);
  }

  /** Reads the slots that it lacks, and returns those. */
  async loadSlots(db, slots) {
    const missing = [...new Set(slots)].filter((slot) => !this.#learnedBySlot.has(slot));
    for (const slot of missing) await this.#readSlot(db, slot);
    return missing;
  }

  async reloadSlots(db, slots) {
    for (const slot of new Set(slots)) {
      if (this.#learnedBySlot.has(slot)) await this.#readSlot(db, slot);
    }
  }

  /** A venue as the live-score rules want it. */
  placeOf(venueId) {
    const venue = this.#venues.get(venueId);
    const hasLearned = (slot) => this.#learned(venue, slot) !== null;
    return { schedule: venue.schedule, zone: this.#city.timezone, hasLearned };
  }

  forecastAt(venueId, instant) {
    const venue = this.#venues.get(venueId);
    const slot = slotOf(instant, this.#city.timezone);
    const learned = this.#learned(venue, slot);
    return {
      score: forecastScore(venue.kind, venue.schedule, slot, learned),
      open: isOpenAt(venue.schedule, weekMinuteOf(instant, this.#city.timezone), learned !== null),
    };
  }

  /** The members of a /scores answer that stay the same for an hour, as JSON text. */
  serialiseWheel(from) {
    const hourStarts = wheelHourStarts(from, this.#city.timezone);
    const slots = hourStarts.map((start) => slotOf(start, this.#city.timezone));
    const forecasts = {};
    const ownHistory = {};
    for (const [id, venue] of this.#venues) {
      let learnedSteps = 0;
      forecasts[id] = slots.map((slot, step) => {
        const learned = this.#learned(venue, slot);
        if (learned !== null) learnedSteps |= 1 << step;
        return forecastScore(venue.kind, venue.schedule, slot, learned);
      });
      if (learnedSteps > 0) ownHistory[id] = learnedSteps;
    }
    return JSON.stringify({ hourStarts: hourStarts.map(toIso), forecasts, ownHistory }).slice(
      1,
      -1,
    );
  }

  // A slot that could not be read yet falls back to what is typical, and is labelled so.
  #learned({ index }, slot) {
    const score = this.#learnedBySlot.get(slot)?.[index] ?? NOT_LEARNED;
    return score === NOT_LEARNED ? null : score;
  }

  async #readSlot(db, slot) {
    const rows = await db
      .selectFrom("history")
      .select(["venueId", "samples"])
      .where("cityId", "=", this.#city.id)
      .where("slot", "=", slot)
      .execute();
    const learned = new Int8Array(this.#venues.size).fill(NOT_LEARNED);
    for (const { venueId, samples } of rows) {
      const venue = this.#venues.get(venueId);
      if (venue) learned[venue.index] = learnedScore(JSON.parse(samples)) ?? NOT_LEARNED;
    }
    this.#learnedBySlot.set(slot, learned);
    await letRequestsRun();
  }
}
