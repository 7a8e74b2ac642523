// Wires the stores to the network, the clock and the app's life cycle.
import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { HOUR_MS, MINUTE_MS } from "@nightlife/domain/time.js";
import { cityCache } from "../lib/cityCache";
import { onSessionRejected } from "../lib/http";
import { serverNow, useCatalogueStore } from "../stores/catalogueStore";
import { useCityStore } from "../stores/cityStore";
import { selectIsOffline, useConnectionStore } from "../stores/connectionStore";
import { useLocationStore } from "../stores/locationStore";
import { usePreferencesStore } from "../stores/preferencesStore";
import { expireSession, refreshProfile, restoreSession } from "./account";
import { placeMap, updateFix } from "./placement";
import { listenTo } from "./realtime";
import { refreshMap } from "./refresh";

const FIX_EVERY_MS = 20_000;

let inForeground = true;
let minuteTimer;

/** Resolves once what the phone has stored is loaded. It waits for no network call. */
export async function startUp() {
  await Promise.all([
    usePreferencesStore.persist.rehydrate(),
    useCatalogueStore.persist.rehydrate(),
    restoreSession(),
  ]);
  onSessionRejected(expireSession);
  keepTime();
  watchStores();
  watchDevice();
  placeMap();
  if (!useCityStore.getState().city) refreshMap();
  refreshProfile();
  if (usePreferencesStore.getState().onboarded) updateFix({ ask: false });
}

function watchStores() {
  useCatalogueStore.subscribe(() => {
    keepTime();
    placeMap();
  });
  useLocationStore.subscribe(placeMap);
  useCityStore.subscribe(({ city }, before) => city !== before.city && loadCity(city));
  useConnectionStore.subscribe((state, before) => {
    onlineManager.setOnline(!selectIsOffline(state));
    if (state.networkUp !== before.networkUp) resume();
    // Any failed call starts the retries that bring the app back without a tap.
    else if (before.reachable && !state.reachable) refreshMap();
  });
}

function watchDevice() {
  // NetInfo would otherwise probe a Google address; our own calls tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    useConnectionStore.setState({ networkUp: isConnected !== false }),
  );
  AppState.addEventListener("change", (state) => {
    if (inForeground === (state !== "background")) return;
    inForeground = !inForeground;
    focusManager.setFocused(inForeground);
    keepTime();
    resume();
    followUser();
  });
  setInterval(followUser, FIX_EVERY_MS);
}

function followUser() {
  if (inForeground && useLocationStore.getState().searched) updateFix({ ask: false });
}

async function loadCity(city) {
  listenTo(null);
  if (!city) return;
  useConnectionStore.setState({ failure: null });
  const cached = await cityCache.read(city.id);
  const shown = useCityStore.getState();
  if (shown.city !== city) return;
  if (cached && !shown.venues) useCityStore.setState(cached);
  reconnect();
}

function resume() {
  if (reconnect()) refreshProfile();
}

// The socket is closed in the background, where it could die unnoticed.
function reconnect() {
  listenTo(
    inForeground && useConnectionStore.getState().networkUp ? useCityStore.getState().city : null,
  );
  if (inForeground) refreshMap();
  return inForeground;
}

function keepTime() {
  const now = serverNow();
  const minute = now - (now % MINUTE_MS);
  const { minute: before, scores } = useCityStore.getState();
  clearTimeout(minuteTimer);
  minuteTimer = setTimeout(keepTime, minute + MINUTE_MS - now);
  if (minute === before) return;
  useCityStore.setState({ minute });
  if (inForeground && scores && minute >= Date.parse(scores.hourStarts[0]) + HOUR_MS) refreshMap();
}
