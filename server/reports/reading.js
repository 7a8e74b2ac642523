import { setImmediate as letRequestsRun } from "node:timers/promises";
import { LIVE_WINDOW_MS } from "#domain/liveScore.js";

const PAGE_SIZE = 1000;

const selectStanding = (db) =>
  db
    .selectFrom("reports")
    .select(["number", "venueId", "reporterKey", "level", "reportedAt"])
    .where("voided", "=", 0)
    .where("banned", "=", 0);

export const selectReports = (db, cityId) => selectStanding(db).where("cityId", "=", cityId);

export const readReportsOf = (db, venueIds) =>
  selectStanding(db).where("venueId", "in", venueIds).orderBy("reportedAt").execute();

/** The reports that can still count at an instant, or that came after it. */
export const selectReportsCountingAt = (db, cityId, instant) =>
  selectReports(db, cityId).where("reportedAt", ">", instant - LIVE_WINDOW_MS);

/** A city's reports after a number, in order. */
export function reportPagesAfter(db, cityId, number) {
  return pages({ number }, (last) =>
    selectReports(db, cityId).where("number", ">", last.number).orderBy("number"),
  );
}

/** A city's reports from an instant on, up to a number. */
export function reportPagesSince(db, cityId, since, lastNumber) {
  return pages({ reportedAt: since, number: 0 }, ({ reportedAt, number }) =>
    selectReports(db, cityId)
      .where("reportedAt", ">=", reportedAt)
      .where((where) => where("reportedAt", ">", reportedAt).or("number", ">", number))
      .where("number", "<=", lastNumber)
      .orderBy("reportedAt")
      .orderBy("number"),
  );
}

export function groupByVenue(rows) {
  const groups = new Map();
  for (const row of rows) {
    if (groups.has(row.venueId)) groups.get(row.venueId).push(row);
    else groups.set(row.venueId, [row]);
  }
  return groups;
}

async function* pages(start, queryAfter) {
  for (let last = start; ; await letRequestsRun()) {
    const page = await queryAfter(last).limit(PAGE_SIZE).execute();
    if (page.length > 0) yield page;
    if (page.length < PAGE_SIZE) return;
    last = page.at(-1);
  }
}
