// An hour of the wheel is { start, hasData, readings, grades, leans, news }, a cell per table row.
// `news` has cells only for venues that are live or have an unconfirmed report.
import { evidenceNow, forecastGrade } from "../evidence.js";
import { CLOSED, NO_DATA } from "../levels.js";
import { isOpenInSlot } from "../schedule.js";
import { slotOf, weekMinuteOf, wheelHourStarts } from "../time.js";

const NO_NEWS = {};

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
    const leans = scores.leans[id];
    for (let step = 0; step < hours.length; step++) {
      const learned = (ownHistory >> step) & 1;
      const lean = leans ? leans[step] : 0;
      const open = forecasts[step] > 0 || isOpenInSlot(table.schedules[row], slots[step], learned);
      const hour = hours[step];
      hour.readings[row] = open ? forecasts[step] : CLOSED;
      hour.grades[row] = forecastGrade(open && learned, lean);
      hour.leans[row] = lean;
    }
  });
  return hours;
}

/** The wheel's hours at an instant. Now goes by the present minute, which it keeps as `minute`. */
export function wheelAt(table, forecastHours, now) {
  const [forecast, ...later] = wheelHourStarts(now, table.city.timezone).map(
    (start) => forecastHours.find((hour) => hour.start === start) ?? blankHour(table, start),
  );
  const present = { ...copyOf(forecast), minute: weekMinuteOf(now, table.city.timezone) };
  for (let row = 0; row < table.venues.length; row++) bringUpToDate(table, present, row, NO_NEWS);
  return [present, ...later];
}

/** Lays a city's news over Now, as long as the hour that it belongs to lasts. */
export function withNews(table, wheel, news) {
  const [forecast, ...later] = wheel;
  if (news?.hourStart !== forecast.start) return wheel;
  const present = copyOf(forecast);
  const tell = (id, ownNews) => {
    const row = table.rowById.get(id);
    if (row === undefined) return;
    bringUpToDate(table, present, row, ownNews);
    present.news[row] = ownNews;
  };
  for (const id in news.unconfirmed) tell(id, { unconfirmed: news.unconfirmed[id] });
  for (const id in news.live) tell(id, { live: news.live[id] });
  return [present, ...later];
}

/** A row at an hour, as cards and sheets want it: the venue, and the evidence for what it reads. */
export function entryAt({ venues, schedules }, hour, row) {
  return {
    venue: venues[row],
    hoursAssumed: schedules[row].assumed,
    reading: hour.readings[row],
    grade: hour.grades[row],
    lean: hour.leans[row],
    live: hour.news[row]?.live,
    unconfirmed: hour.news[row]?.unconfirmed,
  };
}

export function blankHour({ venues }, start) {
  return {
    start,
    hasData: false,
    readings: new Int8Array(venues.length).fill(NO_DATA),
    grades: new Uint8Array(venues.length),
    leans: new Int8Array(venues.length),
    news: new Array(venues.length),
  };
}

function bringUpToDate({ schedules }, { minute, readings, grades, leans }, row, news) {
  const forecast = { reading: readings[row], grade: grades[row], lean: leans[row] };
  const now = evidenceNow(schedules[row], minute, forecast, news);
  readings[row] = now.reading;
  grades[row] = now.grade;
  leans[row] = now.lean;
}

function copyOf({ readings, grades, leans, news, ...rest }) {
  return {
    ...rest,
    readings: readings.slice(),
    grades: grades.slice(),
    leans: leans.slice(),
    news: news.slice(),
  };
}
