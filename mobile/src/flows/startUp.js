import { QueryObserver, focusManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { showLanguage } from "../lib/i18n";
import { queryClient, revalidate } from "../lib/queryClient";
import { knownProfile } from "../queries/account";
import { catalogueQuery, knownCatalogue } from "../queries/catalogue";
import { EVERY_CITY, cityData } from "../queries/city";
import { restoreQueries, storeQueries } from "../queries/persistence";
import { resetCamera } from "../stores/cameraStore";
import { showCity, useCityStore } from "../stores/cityStore";
import { pretendAt, useLocationStore } from "../stores/locationStore";
import { usePreferencesStore } from "../stores/preferencesStore";
import { holdToken } from "../stores/sessionStore";
import { keepTime } from "./clock";
import { reconnect, watchConnection } from "./connection";
import { placeMap, updateFix } from "./placement";
import { listenToShownCity } from "./realtime";
import { endSignedOutSessions, forgetSession, storedToken } from "./session";

const FIX_EVERY_MS = 20_000;

/** Resolves once what the phone has stored is loaded. It waits for no network call. */
export async function startUp() {
  usePreferencesStore.subscribe(({ language }) => showLanguage(language));
  const [token] = await Promise.all([storedToken(), usePreferencesStore.persist.rehydrate()]);
  await restoreQueries({ signedIn: Boolean(token) });
  // iOS keeps a token through a reinstall; without the account stored beside it, it is a leftover.
  if (knownProfile()) holdToken(token);
  else await forgetSession();

  queryClient.invalidateQueries();
  watchConnection();
  watchAppState();
  watchPlace();
  watchCatalogue();
  keepTime();
  placeMap();
  endSignedOutSessions();
  if (usePreferencesStore.getState().onboarded) updateFix({ ask: false });
}

function watchCatalogue() {
  let { databaseId } = knownCatalogue();
  new QueryObserver(queryClient, catalogueQuery).subscribe(({ data }) => {
    const isAnother = databaseId && databaseId !== data.databaseId;
    databaseId = data?.databaseId;
    if (isAnother) startAfresh();
    keepTime();
    placeMap();
  });
}

function watchPlace() {
  useLocationStore.subscribe(({ fix }, before) => fix !== before.fix && placeMap());
  useCityStore.subscribe(({ cityId }, before) => {
    if (cityId === before.cityId) return;
    revalidate(cityData(cityId));
    listenToShownCity();
  });
}

function startAfresh() {
  forgetSession();
  showCity(null);
  pretendAt(null);
  resetCamera();
  queryClient.resetQueries(EVERY_CITY);
}

function watchAppState() {
  const followUser = () =>
    focusManager.isFocused() && useLocationStore.getState().searched && updateFix({ ask: false });
  setInterval(followUser, FIX_EVERY_MS);
  focusManager.setFocused(true);
  AppState.addEventListener("change", (state) => {
    if (focusManager.isFocused() === (state !== "background")) return;
    focusManager.setFocused(state !== "background");
    storeQueries();
    reconnect();
    keepTime();
    followUser();
  });
}
