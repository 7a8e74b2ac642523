import { LIVE_WINDOW_MS, liveScoreAt } from "#domain/liveScore.js";

/** A city's recent reports and the live scores that rest on them. */
export class LiveBoard {
  #reportsByVenue = new Map();
  #scores = new Map();

  get(venueId) {
    return this.#scores.get(venueId);
  }

  toJSON() {
    return Object.fromEntries(this.#scores);
  }

  /** Replaces some venues' reports, and returns the ids of those whose live score changed. */
  takeReports(reportsByVenue, forecaster, now) {
    for (const [venueId, reports] of reportsByVenue) this.#reportsByVenue.set(venueId, reports);
    return [...reportsByVenue.keys()].filter((venueId) => this.#rescore(venueId, forecaster, now));
  }

  /** Lets every score age to `now`, and returns the ids of those that changed. */
  rescoreAll(forecaster, now) {
    return this.takeReports(new Map(this.#reportsByVenue), forecaster, now);
  }

  #rescore(venueId, forecaster, now) {
    const reports = this.#reportsByVenue.get(venueId);
    const before = this.#scores.get(venueId);
    const after = forecaster.isActive(venueId)
      ? liveScoreAt(forecaster.placeOf(venueId), reports, now)
      : null;
    if (after) this.#scores.set(venueId, after);
    else this.#scores.delete(venueId);
    if (reports.every((report) => report.reportedAt <= now - LIVE_WINDOW_MS)) {
      this.#reportsByVenue.delete(venueId);
    }
    return before?.score !== after?.score || before?.reportCount !== after?.reportCount;
  }
}
