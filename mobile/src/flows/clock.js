import { focusManager } from "@tanstack/react-query";
import { MINUTE_MS } from "@nightlife/domain/time.js";
import { serverNow } from "../queries/catalogue";
import { revalidateIfHourEnded } from "../queries/city";
import { reachMinute, shownCityId, useCityStore } from "../stores/cityStore";

let timer;

/** Follows the server's clock, minute by minute. */
export function keepTime() {
  const now = serverNow();
  const minute = now - (now % MINUTE_MS);
  clearTimeout(timer);
  timer = setTimeout(keepTime, minute + MINUTE_MS - now);
  if (minute === useCityStore.getState().minute) return;
  reachMinute(minute);
  if (focusManager.isFocused()) revalidateIfHourEnded(shownCityId(), minute);
}
