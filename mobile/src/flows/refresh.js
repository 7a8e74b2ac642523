import { newsFrom } from "@nightlife/domain/scene/news.js";
import { cityCache } from "../lib/cityCache";
import { retryDelay } from "../lib/liveChannel";
import { mapService } from "../services/mapService";
import { useCameraStore } from "../stores/cameraStore";
import { serverNow, useCatalogueStore } from "../stores/catalogueStore";
import { NO_CITY, useCityStore } from "../stores/cityStore";
import { useConnectionStore } from "../stores/connectionStore";
import { useLocationStore } from "../stores/locationStore";
import { forgetSession } from "./account";

const SLOW_AFTER_MS = 3000;

let running = null;
let failures = 0;
let retryTimer;

/** Fetches cities, venues and scores. A call during a fetch causes one more, so nothing is missed. */
export function refreshMap() {
  const { city } = useCityStore.getState();
  if (running && running.city === city) {
    running.again = true;
    return running.done;
  }
  // A fetch for the city just left is not waited for.
  const run = { city, again: true };
  running = run;
  run.done = (async () => {
    while (run.again && running === run) {
      run.again = false;
      await attempt(run);
    }
    if (running === run) running = null;
  })();
  return run.done;
}

export async function refreshCatalogue() {
  const catalogue = await mapService.catalogue();
  const known = useCatalogueStore.getState().databaseId;
  if (known === catalogue.databaseId) return useCatalogueStore.setState(catalogue);

  // Nothing from another database, the demo's above all, may show against this one.
  await Promise.all([cityCache.clear(), known && forgetSession()]);
  if (useCatalogueStore.getState().databaseId === catalogue.databaseId) return;
  useCatalogueStore.setState({ databaseId: null, cities: [], demoStart: null });
  useCityStore.setState(NO_CITY);
  useLocationStore.setState({ standIn: null });
  useCameraStore.setState(useCameraStore.getInitialState());
  useCatalogueStore.setState(catalogue);
}

async function attempt(run) {
  const report = (state) => running === run && useConnectionStore.setState(state);
  clearTimeout(retryTimer);
  const slowTimer = setTimeout(() => report({ slow: true }), SLOW_AFTER_MS);
  try {
    const { city } = run;
    const { venuesTag } = useCityStore.getState();
    const [, venueList, scores] = await Promise.all([
      refreshCatalogue(),
      city && mapService.venues(city.id, venuesTag),
      city && mapService.scores(city.id),
    ]);
    if (city && city === useCityStore.getState().city) showFetched(city, venueList, scores);
    failures = 0;
    report({ reachable: true, slow: false, failure: null });
  } catch (failure) {
    report({ slow: false, failure });
    if (running === run) retryTimer = setTimeout(refreshMap, retryDelay(failures++));
  } finally {
    clearTimeout(slowTimer);
  }
}

function showFetched(city, venueList, { live, unconfirmed, ...scores }) {
  const state = useCityStore.getState();
  // While the socket is up it alone gives live scores, so a slow fetch cannot undo a newer event.
  const news = useConnectionStore.getState().socketUp
    ? state.news
    : newsFrom(scores.hourStarts[0], { live, unconfirmed });
  const updatedAt = serverNow();
  useCityStore.setState({ ...venueList, scores, news, updatedAt });
  if (venueList) cityCache.writeVenues(city.id, venueList.venues, venueList.venuesTag);
  cityCache.writeScores(city.id, scores);
  cityCache.writeNews(city.id, news, updatedAt);
}
