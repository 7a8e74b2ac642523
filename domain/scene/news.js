// A city's news is { hourStart, live, unconfirmed }, the last two by venue id.
import { LIVE_WINDOW_MS } from "../liveScore.js";
import { isOpenAt } from "../schedule.js";
import { HOUR_MS, weekMinuteOf } from "../time.js";

/** The news in a /scores answer or a snapshot, with the hour that it belongs to. */
export const newsFrom = (hourStart, { live, unconfirmed }) => ({
  hourStart: Date.parse(hourStart),
  live,
  unconfirmed,
});

/** One venue's news, from a `score.updated` event or an answer of the same shape. */
export function newsOfScore({ source, score, reportCount, reportedAt, unconfirmed }) {
  return source === "live" ? { live: { score, reportCount, reportedAt } } : { unconfirmed };
}

/** The news after a frame of socket events. The same object if none of them touches a score. */
export function applyEvents(news, events) {
  let next = news;
  let owned = false;
  for (const event of events) {
    if (event.type === "live.snapshot") [next, owned] = [newsFrom(event.hourStart, event), false];
    if (event.type !== "score.updated") continue;
    const hourStart = Date.parse(event.hourStart);
    if (hourStart < next?.hourStart) continue;
    if (hourStart !== next?.hourStart) next = { hourStart, live: {}, unconfirmed: {} };
    else if (!owned)
      next = { hourStart, live: { ...next.live }, unconfirmed: { ...next.unconfirmed } };
    owned = true;
    const told = newsOfScore(event);
    for (const kind of ["live", "unconfirmed"]) {
      if (told[kind]) next[kind][event.venueId] = told[kind];
      else delete next[kind][event.venueId];
    }
  }
  return next;
}

/**
 * What is left, with no word from the server, of the news last heard at `heardAt`: each piece stands
 * until its newest report is too old or its venue closes.
 */
export function newsStillStanding({ city, rowById, schedules }, news, heardAt, now) {
  const [then, present] = [heardAt, now].map((instant) => weekMinuteOf(instant, city.timezone));
  function stands([id, { reportedAt }]) {
    const schedule = schedules[rowById.get(id)];
    // With no time of its own, a score is trusted for its hour.
    const lapsesAt = reportedAt
      ? Date.parse(reportedAt) + LIVE_WINDOW_MS
      : news.hourStart + HOUR_MS;
    return schedule && now < lapsesAt && (isOpenAt(schedule, present) || !isOpenAt(schedule, then));
  }
  const standing = (byId) => Object.fromEntries(Object.entries(byId).filter(stands));
  return { ...news, live: standing(news.live), unconfirmed: standing(news.unconfirmed) };
}
