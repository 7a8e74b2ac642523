import { isDeepStrictEqual } from "node:util";
import { LIVE_WINDOW_MS, newsAt } from "#domain/liveScore.js";

/** A city's recent reports, and the live scores and unconfirmed reports that rest on them. */
export class NewsBoard {
  #placeOf;
  #entries = new Map();

  constructor(placeOf) {
    this.#placeOf = placeOf;
  }

  newsOf(venueId) {
    return this.#entries.get(venueId)?.news ?? {};
  }

  newsFrom(venueId, reports, now) {
    const place = this.#placeOf(venueId);
    return place ? newsAt(place, reports, now) : {};
  }

  toJSON() {
    const all = { live: {}, unconfirmed: {} };
    for (const [venueId, { news }] of this.#entries) {
      for (const kind in news) all[kind][venueId] = news[kind];
    }
    return all;
  }

  /** Returns the ids of the venues whose news changed. */
  addReports(reports, now) {
    const venueIds = new Set();
    for (const report of recent(reports, now)) {
      const { venueId } = report;
      if (!this.#entries.has(venueId)) this.#entries.set(venueId, { reports: [], news: {} });
      this.#entries.get(venueId).reports.push(report);
      venueIds.add(venueId);
    }
    return [...venueIds].filter((venueId) => this.#rescore(venueId, now));
  }

  /** Lets every score age to `now`, and returns the ids of those that changed. */
  rescoreAll(now) {
    return [...this.#entries.keys()].filter((venueId) => this.#rescore(venueId, now));
  }

  #rescore(venueId, now) {
    const before = this.#entries.get(venueId);
    const reports = recent(before.reports, now);
    const news = this.newsFrom(venueId, reports, now);
    if (reports.length > 0) this.#entries.set(venueId, { reports, news });
    else this.#entries.delete(venueId);
    return !isDeepStrictEqual(before.news, news);
  }
}

function recent(reports, now) {
  return reports.filter(({ reportedAt }) => reportedAt > now - LIVE_WINDOW_MS);
}
