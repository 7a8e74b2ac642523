// An hour of the wheel is { start, minute, hasData, readings, grades, leans, news }: its minute of
// the week, and a cell per table row. `news` has cells only for live and unconfirmed venues.
import { evidenceNow, forecastGrade } from "../evidence.js";
import { CLOSED, NO_DATA } from "../levels.js";
import { isOpenInSlot } from "../schedule.js";
import { weekMinuteOf, wheelHourStarts } from "../time.js";

const NO_NEWS = {};

/** The hours that a /scores answer covers. Done once per answer. */
export function readForecasts(table, scores) {
  const hours = scores.hourStarts.map((iso) => ({
    ...blankHour(table, Date.parse(iso)),
    hasData: true,
  }));
  const { venues, schedules } = table;
  const columnOf = (byId) => venues.map(({ id }) => byId[id]);
  const [forecasts, ownHistory, ownLeans] = [scores.forecasts, scores.ownHistory, scores.leans].map(
    columnOf,
  );
  hours.forEach(({ minute, readings, grades, leans }, step) => {
    const slot = minute / 60;
    for (let row = 0, count = venues.length; row < count; row++) {
      const score = forecasts[row]?.[step];
      if (score === undefined) continue;
      const learned = (ownHistory[row] >> step) & 1;
      if (score === 0 && !isOpenInSlot(schedules[row], slot, learned)) {
        readings[row] = CLOSED;
        continue;
      }
      const lean = ownLeans[row]?.[step] ?? 0;
      readings[row] = score;
      grades[row] = forecastGrade(learned, lean);
      leans[row] = lean;
    }
  });
  return hours;
}

/** The wheel's hours at an instant. Now goes by the present minute. */
export function wheelAt(table, forecastHours, now) {
  const [forecast, ...later] = wheelHourStarts(now, table.city.timezone).map(
    (start) => forecastHours.find((hour) => hour.start === start) ?? blankHour(table, start),
  );
  const present = { ...copyOf(forecast), minute: weekMinuteOf(now, table.city.timezone) };
  for (let row = 0; row < table.venues.length; row++) bringUpToDate(table, present, row, NO_NEWS);
  return [present, ...later];
}

/** Lays a city's news over Now. */
export function withNews(table, wheel, news) {
  const [forecast, ...later] = wheel;
  if (!news) return wheel;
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
    schedule: schedules[row],
    minute: hour.minute,
    reading: hour.readings[row],
    grade: hour.grades[row],
    lean: hour.leans[row],
    live: hour.news[row]?.live,
    unconfirmed: hour.news[row]?.unconfirmed,
  };
}

export function blankHour({ venues, city }, start) {
  return {
    start,
    minute: weekMinuteOf(start, city.timezone),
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
