import { NIGHT_STARTS_AT } from "@nightlife/domain/kindDefaults.js";
import { doorAt, periodAt } from "@nightlife/domain/listedHours.js";
import { DAY_MINUTES, clockOfMinutes } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";

const dayText = (weekday) => i18n.t(`shortWeekdays.${weekday}`);

/** "Open until 02:30" or "Opens 23:30", with the day unless that is today or tonight. */
export function doorText({ venue, schedule, minute }) {
  const door = doorAt(schedule, minute);
  if (!door) return null;
  const { open, until } = door;
  if (until === null) return i18n.t("venue.alwaysOpen");
  const period = periodAt(venue.openingHours, minute);
  if (period?.openEnd) return i18n.t("venue.openFrom", { time: period.open });

  const clock = clockOfMinutes(until);
  const nextMorning = minute - (minute % DAY_MINUTES) + DAY_MINUTES + NIGHT_STARTS_AT * 60;
  const isFar = until - minute >= DAY_MINUTES || (!open && until >= nextMorning);
  const time = isFar ? `${dayText(Math.floor(until / DAY_MINUTES) % 7)} ${clock}` : clock;
  return i18n.t(open ? "venue.openUntil" : "venue.opens", { time });
}

export const daysText = (weekdays) =>
  [...new Set([weekdays[0], weekdays.at(-1)])].map(dayText).join("–");

function periodText({ open, close, openEnd }) {
  if (openEnd) return i18n.t("venue.from", { time: open });
  return open === close ? i18n.t("venue.allDay") : `${open}–${close}`;
}

export const periodsText = (periods, separator) =>
  periods.map(periodText).join(separator) || i18n.t("levels.closed");
