import { metresBetween, nearestFirst } from "./geo.js";
import { DAY_MS, MINUTE_MS, isAhead } from "./time.js";

export const REPORT_RANGE_M = 150;
export const REPORT_INTERVAL_MS = 30 * MINUTE_MS;
const REPORTS_PER_DAY = 20;
export const PROPOSALS_PER_DAY = 3;
export const FEEDBACK_PER_DAY = 50;
export const MOST_FAVOURITES = 200;
// The longest that a healthy socket stays silent.
export const HEARTBEAT_MS = 20_000;

// To the millimetre, so that rounding in the trigonometry cannot refuse exactly 150 m.
export const isInReportRange = (position, venue) =>
  metresBetween(position, venue) <= REPORT_RANGE_M + 0.001;

/** The venues that can be reported from a position, nearest first. */
export function venuesInReportRange(position, venues) {
  return nearestFirst(
    position,
    venues.filter((venue) => isInReportRange(position, venue)),
  );
}

/** Why a report is refused, as { code, nextAllowedAt? }, or null. `earlier` is the user's reports. */
export function reportRefusal({ venue, position, earlier, now }) {
  if (venue.status === "archived") return { code: "venue_archived" };
  if (!isInReportRange(position, venue)) return { code: "too_far" };

  const instants = earlier.map((report) => report.reportedAt);
  const dayOpensAt = nextAllowedInDay(instants, REPORTS_PER_DAY, now);
  const here = earlier.filter(
    (report) => report.venueId === venue.id && !isAhead(report.reportedAt, now),
  );
  const venueOpensAt = Math.max(...here.map((report) => report.reportedAt)) + REPORT_INTERVAL_MS;
  if (venueOpensAt > now) {
    return { code: "report_too_soon", nextAllowedAt: Math.max(venueOpensAt, dayOpensAt ?? 0) };
  }
  return dayOpensAt === null ? null : { code: "daily_report_limit", nextAllowedAt: dayOpensAt };
}

/** When a limit over the last 24 hours next has room, or null if it has room now. */
export function nextAllowedInDay(instants, limit, now) {
  const recent = instants
    .filter((instant) => instant > now - DAY_MS && !isAhead(instant, now))
    .sort((a, b) => b - a);
  return recent.length < limit ? null : recent[limit - 1] + DAY_MS;
}
