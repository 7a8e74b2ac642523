import { LEAN_WINDOW_MS, weekOfLeans } from "#domain/lean.js";

const NUMBERS_PER_REPORT = 3;

/** A city's reports of the last eight weeks, and the leans that rest on them. */
export class LeanLedger {
  #reporterNumbers = new Map();
  #pages = new Map();

  add(reports) {
    for (const { venueId, reporterKey, level, reportedAt } of reports) {
      if (!this.#pages.has(venueId)) this.#pages.set(venueId, { packed: [], holdsUntil: 0 });
      const page = this.#pages.get(venueId);
      // As bare numbers a report takes a fifth of the memory.
      page.packed.push(this.#numberOf(reporterKey), level, reportedAt);
      page.holdsUntil = Math.min(page.holdsUntil, reportedAt);
    }
  }

  /** A venue's leans by slot, or null. They are worked out again only if a report came or went. */
  weekOf(venueId, place, hourStart) {
    const page = this.#pages.get(venueId);
    if (!page) return null;
    if (page.kind === place.kind && hourStart <= page.holdsUntil) return page.week;

    const reports = unpack(page.packed, hourStart - LEAN_WINDOW_MS);
    page.kind = place.kind;
    page.week = weekOfLeans(place, reports, hourStart);
    page.holdsUntil = Infinity;
    page.packed.length = 0;
    for (const { reporterKey, level, reportedAt } of reports) {
      page.packed.push(reporterKey, level, reportedAt);
      const comesOrGoes = reportedAt < hourStart ? reportedAt + LEAN_WINDOW_MS : reportedAt;
      page.holdsUntil = Math.min(page.holdsUntil, comesOrGoes);
    }
    return page.week;
  }

  #numberOf(reporterKey) {
    const numbers = this.#reporterNumbers;
    if (!numbers.has(reporterKey)) numbers.set(reporterKey, numbers.size);
    return numbers.get(reporterKey);
  }
}

function unpack(packed, since) {
  const reports = [];
  for (let at = 0; at < packed.length; at += NUMBERS_PER_REPORT) {
    const report = { reporterKey: packed[at], level: packed[at + 1], reportedAt: packed[at + 2] };
    if (report.reportedAt >= since) reports.push(report);
  }
  return reports;
}
