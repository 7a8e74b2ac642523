import { getLocales } from "expo-localization";
import { metresBetween } from "@nightlife/domain/geo.js";
import { levelNameOf } from "@nightlife/domain/levels.js";
import { formatClock, formatDate } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";
import { serverNow } from "../stores/catalogueStore";

const METRES_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;
const usesMiles = getLocales()[0]?.measurementSystem === "us";

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const cityName = (city) =>
  i18n.exists(`cityNames.${city.id}`) ? i18n.t(`cityNames.${city.id}`) : city.name;

export const levelText = (reading) => i18n.t(`levels.${levelNameOf(reading)}`);

/** Null without a position, since distances are then hidden. */
export function distanceText(position, venue) {
  if (!position) return null;
  const metres = metresBetween(position, venue);
  const [large, small, unit, smallUnit] = usesMiles
    ? [metres / METRES_PER_MILE, (metres / METRES_PER_MILE) * FEET_PER_MILE, "miles", "feet"]
    : [metres / 1000, metres, "kilometres", "metres"];
  const tens = Math.round(small / 10) * 10;
  if (tens < 1000) return i18n.t(`units.${smallUnit}`, { value: tens });
  const value = large.toFixed(large < 10 ? 1 : 0).replace(".", i18n.t("units.decimalMark"));
  return i18n.t(`units.${unit}`, { value });
}

/** A time in a city, with its date unless that is today. */
export function momentText(instant, zone) {
  const [date, time] = [formatDate(instant, zone), formatClock(instant, zone)];
  if (date === formatDate(serverNow(), zone)) return time;
  const [, month, day] = date.split("-").map(Number);
  return i18n.t("units.dateAndTime", { day, month: i18n.t(`months.${month}`), time });
}

export const sourceText = (reportCount) =>
  reportCount > 0 ? i18n.t("venue.liveFrom", { count: reportCount }) : i18n.t("venue.forecast");

export const pinLabel = (venue, reading) => `${venue.name}, ${levelText(reading)}`;

export const clusterLabel = (count, band) =>
  `${i18n.t("map.venues", { count })}, ${i18n.t(`bands.${band}`)}`;
