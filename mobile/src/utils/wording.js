import { getLocales } from "expo-localization";
import { cityNameIn } from "@nightlife/domain/cityNames.js";
import { metresBetween } from "@nightlife/domain/geo.js";
import { MINUTE_MS, formatClock, formatDate } from "@nightlife/domain/time.js";
import i18n from "../lib/i18n";
import { serverNow } from "../queries/catalogue";

const METRES_PER_MILE = 1609.344;
const FEET_PER_MILE = 5280;
const usesMiles = getLocales()[0]?.measurementSystem === "us";

export const joined = (...parts) => parts.filter(Boolean).join(" · ");

export const cityName = (city) => cityNameIn(i18n.language, city);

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

const onDeviceClock = (instant) => instant - new Date(instant).getTimezoneOffset() * MINUTE_MS;

/** A time in a city's zone or, without one, on the device, with its date unless that is today. */
export function momentText(instant, zone) {
  const partsOf = (at) =>
    [formatDate, formatClock].map((format) =>
      zone ? format(at, zone) : format(onDeviceClock(at), "UTC"),
    );
  const [date, time] = partsOf(instant);
  if (date === partsOf(serverNow())[0]) return time;
  const [, month, day] = date.split("-").map(Number);
  return i18n.t("units.dateAndTime", { day, month: i18n.t(`months.${month}`), time });
}
