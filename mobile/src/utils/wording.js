import { getLocales } from "expo-localization";
import { metresBetween } from "@nightlife/domain/geo.js";
import { formatClock, formatDate } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";
import { liveCityById, serverNow } from "../queries/catalogue";
import { shownCityId } from "../stores/cityStore";

const METRES_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;
const usesMiles = getLocales()[0]?.measurementSystem === "us";

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const cityName = (city) =>
  i18n.exists(`cityNames.${city.id}`) ? i18n.t(`cityNames.${city.id}`) : city.name;

/** Null without a position, since distances are then hidden. */
export const distanceText = (position, venue) =>
  position && lengthText(metresBetween(position, venue));

export function lengthText(metres) {
  const [large, small, unit, smallUnit] = usesMiles
    ? [metres / METRES_PER_MILE, (metres / METRES_PER_MILE) * FEET_PER_MILE, "miles", "feet"]
    : [metres / 1000, metres, "kilometres", "metres"];
  const tens = Math.round(small / 10) * 10;
  if (tens < 1000) return i18n.t(`units.${smallUnit}`, { value: tens });
  const value = large.toFixed(large < 10 ? 1 : 0).replace(".", i18n.t("units.decimalMark"));
  return i18n.t(`units.${unit}`, { value });
}

export const shownZone = () => liveCityById(shownCityId())?.timezone ?? "UTC";

/** A time in a city, with its date unless that is today. */
export function momentText(instant, zone) {
  const [date, time] = [formatDate(instant, zone), formatClock(instant, zone)];
  if (date === formatDate(serverNow(), zone)) return time;
  const [, month, day] = date.split("-").map(Number);
  return i18n.t("units.dateAndTime", { day, month: i18n.t(`months.${month}`), time });
}
