// An hour of the wheel is { start, hasData, readings, learned, reportCounts }, a cell per table row.
import { CLOSED, NO_DATA } from "../levels.js";
import { isOpenAt, isOpenInSlot } from "../schedule.js";
import { slotOf, weekMinuteOf, wheelHourStarts } from "../time.js";

/** The hours that a /scores answer covers. Done once per answer. */
export function readForecasts(table, scores) {
  const hours = scores.hourStarts.map((iso) => ({
    ...blankHour(table, Date.parse(iso)),
    hasData: true,
  }));
  const slots = hours.map((hour) => slotOf(hour.start, table.city.timezone));
  table.venues.forEach(({ id }, row) => {
    const forecasts = scores.forecasts[id];
    if (!forecasts) return;
    const ownHistory = scores.ownHistory[id] ?? 0;
    for (let step = 0; step < hours.length; step++) {
      const learned = (ownHistory >> step) & 1;
      const open = forecasts[step] > 0 || isOpenInSlot(table.schedules[row], slots[step], learned);
      hours[step].readings[row] = open ? forecasts[step] : CLOSED;
      hours[step].learned[row] = learned;
    }
  });
  return hours;
}

/** The wheel's hours at an instant. Now goes by the present minute. */
export function wheelAt(table, forecastHours, now) {
  const [present, ...later] = wheelHourStarts(now, table.city.timezone).map(
    (start) => forecastHours.find((hour) => hour.start === start) ?? blankHour(table, start),
  );
  const minute = weekMinuteOf(now, table.city.timezone);
  const readings = present.readings.slice();
  for (let row = 0; row < readings.length; row++) {
    if (readings[row] >= 0 && !isOpenAt(table.schedules[row], minute, present.learned[row])) {
      readings[row] = CLOSED;
    }
  }
  return [{ ...present, readings }, ...later];
}

/** Lays live scores over Now, as long as the hour that they belong to lasts. */
export function withLive(table, wheel, live) {
  const [present, ...later] = wheel;
  if (live?.hourStart !== present.start) return wheel;
  const readings = present.readings.slice();
  const reportCounts = new Uint16Array(readings.length);
  for (const id in live.scores) {
    const row = table.rowById.get(id);
    if (row === undefined) continue;
    readings[row] = live.scores[id].score;
    reportCounts[row] = live.scores[id].reportCount;
  }
  return [{ ...present, readings, reportCounts }, ...later];
}

/** The live scores of a /scores answer or a snapshot, with the hour that they belong to. */
export const liveFrom = (hourStart, scores) => ({ hourStart: Date.parse(hourStart), scores });

/** Live scores after a frame of socket events. The same object if none of them touches a score. */
export function applyEvents(live, events) {
  let next = live;
  let owned = false;
  for (const event of events) {
    if (event.type === "live.snapshot")
      [next, owned] = [liveFrom(event.hourStart, event.live), false];
    if (event.type !== "score.updated") continue;
    const hourStart = Date.parse(event.hourStart);
    if (hourStart < next?.hourStart) continue;
    if (hourStart !== next?.hourStart) next = { hourStart, scores: {} };
    else if (!owned) next = { hourStart, scores: { ...next.scores } };
    owned = true;
    const { venueId, score, reportCount } = event;
    if (event.source === "live") next.scores[venueId] = { score, reportCount };
    else delete next.scores[venueId];
  }
  return next;
}

function blankHour({ venues }, start) {
  return {
    start,
    hasData: false,
    readings: new Int8Array(venues.length).fill(NO_DATA),
    learned: new Uint8Array(venues.length),
    reportCounts: new Uint16Array(venues.length),
  };
}
