// A city's venues, forecasts and news. Each starts from the device's copy, if there is one.
import { skipToken } from "@tanstack/react-query";
import { applyEvents } from "@nightlife/domain/scene/news.js";
import { forecastsAfter, venuesAfter } from "@nightlife/domain/scene/venueChanges.js";
import { HOUR_MS } from "@nightlife/domain/time.js";
import { cityCache } from "../lib/cityCache";
import { queryClient, refresh, revalidate } from "../lib/queryClient";
import { venueChangesShape } from "../lib/shapes";
import { mapService } from "../services/mapService";
import { useConnectionStore } from "../stores/connectionStore";
import { MAP_DATA, serverNow } from "./catalogue";

export const EVERY_CITY = { queryKey: [...MAP_DATA.queryKey, "city"] };
export const cityData = (cityId) => ({ queryKey: [...EVERY_CITY.queryKey, cityId] });

/** The data that the device already holds, and need not be written again. */
export const onDevice = new WeakSet();

// Comparing lists this long would cost more than drawing them again.
const partOf = (cityId, name, queryFn) => ({
  queryKey: [...cityData(cityId).queryKey, name],
  queryFn,
  structuralSharing: false,
});
const read = ({ queryKey }) => queryClient.getQueryData(queryKey);
const write = ({ queryKey }, data) => queryClient.setQueryData(queryKey, data);

export const venuesQuery = (cityId) =>
  partOf(cityId, "venues", async () =>
    mapService.venues(cityId, await restore(venuesQuery(cityId))),
  );

export const forecastsQuery = (cityId) =>
  partOf(cityId, "forecasts", async () => {
    await Promise.all([restore(newsQuery(cityId)), restore(forecastsQuery(cityId))]);
    const { live, unconfirmed, ...forecasts } = await mapService.scores(cityId);
    // While the socket is up it alone gives news, so a slow fetch cannot undo a newer event.
    if (useConnectionStore.getState().socketCityId !== cityId) {
      hear(cityId, [
        { type: "live.snapshot", hourStart: forecasts.hourStarts[0], live, unconfirmed },
      ]);
    }
    return forecasts;
  });

/** Holds { news, updatedAt }, and is only ever written to. */
export const newsQuery = (cityId) => partOf(cityId, "news", skipToken);

/** Takes in a frame of events. Even an empty one vouches for the news so far. */
export function hear(cityId, events) {
  write(newsQuery(cityId), (heard) => ({
    news: applyEvents(heard?.news, events),
    updatedAt: serverNow(),
  }));
}

export function hearOfVenues(cityId, event) {
  const [listed, scores] = [read(venuesQuery(cityId)), read(forecastsQuery(cityId))];
  const changes = venueChangesShape.safeParse(event).data;
  // An answer on its way may be older than the event, and would undo it.
  const isSettled = listed && queryClient.isFetching(cityData(cityId)) === 0;
  if (!changes || !isSettled || scores?.hourStarts[0] !== event.hourStart) return refresh(MAP_DATA);
  write(venuesQuery(cityId), { venues: venuesAfter(listed.venues, changes) });
  write(forecastsQuery(cityId), forecastsAfter(scores, changes));
}

export function hearOwnReport({ id, cityId }, answer) {
  const heard = read(newsQuery(cityId));
  // The socket may already have brought this report, or a later one.
  if (!heard || heard.news.live[id]?.reportCount > answer.reportCount) return;
  write(newsQuery(cityId), {
    ...heard,
    news: applyEvents(heard.news, [{ type: "score.updated", ...answer }]),
  });
}

export function revalidateIfHourEnded(cityId, now) {
  if (now >= Date.parse(read(forecastsQuery(cityId))?.hourStarts[0]) + HOUR_MS)
    revalidate(MAP_DATA);
}

async function restore(query) {
  if (read(query)) return read(query);
  const [cityId, name] = query.queryKey.slice(-2);
  const stored = await cityCache[name].read(cityId);
  if (stored) onDevice.add(stored);
  return write(query, (held) => held ?? stored);
}
