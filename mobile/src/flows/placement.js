// Which city is on screen, and where its map looks.
import { centreOf, cityAt, isInCity, nearestCity } from "@nightlife/domain/geo.js";
import { WALKING_ZOOM } from "@nightlife/domain/scene/camera.js";
import { recentPosition, requirePermission, roughPosition } from "../lib/position";
import { useCameraStore } from "../stores/cameraStore";
import { liveCityById, selectLiveCities, useCatalogueStore } from "../stores/catalogueStore";
import { NO_CITY, useCityStore } from "../stores/cityStore";
import { selectPosition, useLocationStore } from "../stores/locationStore";
import { usePreferencesStore } from "../stores/preferencesStore";

const liveCities = () => selectLiveCities(useCatalogueStore.getState());

/** Opens the map on the best place known so far. Does nothing after the first fix. */
export function placeMap() {
  const { databaseId, demoStart } = useCatalogueStore.getState();
  if (useCameraStore.getState().settled || databaseId === null) return;
  const { fix, standIn } = useLocationStore.getState();
  const unplaced = useCityStore.getState().city === null;

  if (demoStart) {
    const city = liveCityById(demoStart.cityId);
    if (fix && isInCity(fix, city)) return showOwnPosition(fix);
    if (unplaced) showPlace(city, demoStart, false);
    if (!standIn)
      useLocationStore.setState({ standIn: { lat: demoStart.lat, lon: demoStart.lon } });
  } else if (fix) {
    showOwnPosition(fix);
  } else if (unplaced) {
    const lastCity = liveCityById(usePreferencesStore.getState().lastCityId);
    if (lastCity) showPlace(lastCity, centreOf(lastCity), false);
  }
}

export function jumpToCity(city) {
  const position = selectPosition(useLocationStore.getState());
  showPlace(city, position && isInCity(position, city) ? position : centreOf(city), true);
}

export function jumpToNearestCity() {
  jumpToCity(nearestCity(useCameraStore.getState().camera, liveCities()));
}

export function showVenueOnMap(venue) {
  showPlace(liveCityById(venue.cityId), venue, true);
}

/** Frames the matches nearest to the view, unless `onlyIfLost` is set and plenty show already. */
export function frameMatches({ onlyIfLost }) {
  useCameraStore.setState({ aim: { matches: true, onlyIfLost }, settled: true });
}

export async function locateMe() {
  await requirePermission(true);
  const fix = await roughPosition();
  useLocationStore.setState({ fix });
  showOwnPosition(fix);
}

/** Keeps distances right as the user walks. With `ask`, prompts for permission if it is undecided. */
export async function updateFix({ ask }) {
  try {
    await requirePermission(ask);
    const recent = useLocationStore.getState().fix ? null : await recentPosition();
    if (recent) useLocationStore.setState({ fix: recent });
    const fix = await roughPosition();
    useLocationStore.setState((state) =>
      state.fix?.lat === fix.lat && state.fix.lon === fix.lon ? state : { fix },
    );
  } catch ({ code }) {
    if (code === "location_denied") useLocationStore.setState({ fix: null });
  }
  useLocationStore.setState({ searched: true });
}

function showOwnPosition(fix) {
  const city =
    cityAt(fix, liveCities()) ??
    useCityStore.getState().city ??
    liveCityById(usePreferencesStore.getState().lastCityId) ??
    nearestCity(fix, liveCities());
  if (!city) return;
  showPlace(city, fix, true);
  useLocationStore.setState({ standIn: null });
}

function showPlace(city, { lat, lon }, settled) {
  const camera = { lat, lon, zoom: WALKING_ZOOM };
  useCameraStore.setState({ camera, move: camera, aim: { around: { lat, lon } }, settled });
  if (useCityStore.getState().city?.id === city.id) return;
  useCityStore.setState({ ...NO_CITY, city });
  usePreferencesStore.setState({ lastCityId: city.id });
}
