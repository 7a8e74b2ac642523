import { applyEvents } from "@nightlife/domain/scene/news.js";
import { cityCache } from "../lib/cityCache";
import { openLiveChannel } from "../lib/liveChannel";
import { liveUrlOf } from "../lib/serverAddress";
import { serverNow } from "../stores/catalogueStore";
import { useCityStore } from "../stores/cityStore";
import { useConnectionStore } from "../stores/connectionStore";
import { refreshMap } from "./refresh";

const CACHE_AT_MOST_EVERY_MS = 5000;

let closeChannel = null;
let cachedAt = 0;

/** Listens to one city's socket, or to none when given null. */
export function listenTo(city) {
  closeChannel?.();
  useConnectionStore.setState({ socketUp: false });
  closeChannel =
    city &&
    openLiveChannel({
      url: liveUrlOf(city.id),
      onEvents: (events) => receive(city, events),
      onPoll: refreshMap,
      onDown() {
        useConnectionStore.setState({ socketUp: false });
        refreshMap();
      },
    });
}

function receive(city, events) {
  const news = applyEvents(useCityStore.getState().news, events);
  const updatedAt = serverNow();
  useConnectionStore.setState({ socketUp: true });
  useCityStore.setState({ news, updatedAt });
  // A snapshot follows a gap or starts an hour, so venues and forecasts may have changed too.
  if (events.some(({ type }) => type === "live.snapshot" || type === "venues.changed"))
    refreshMap();
  if (Math.abs(updatedAt - cachedAt) >= CACHE_AT_MOST_EVERY_MS) {
    cachedAt = updatedAt;
    cityCache.writeNews(city.id, news, updatedAt);
  }
}
