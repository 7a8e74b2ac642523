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

function blankHour({ venues }, start) {
  return {
    start,
    hasData: false,
    readings: new Int8Array(venues.length).fill(NO_DATA),
    learned: new Uint8Array(venues.length),
    reportCounts: new Uint16Array(venues.length),
  };
}
