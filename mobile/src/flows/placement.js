// Which city is on screen, and where its map looks.
import { centreOf, cityAt, isInCity, nearestCity } from "@nightlife/domain/geo.js";
import { WALKING_ZOOM } from "@nightlife/domain/scene/camera.js";
import { recentPosition, requirePermission, roughPosition } from "../lib/position";
import { knownCatalogue, liveCities, liveCityById } from "../queries/catalogue";
import { aimAround, moveCamera, settleCamera, useCameraStore } from "../stores/cameraStore";
import { showCity, shownCityId } from "../stores/cityStore";
import { noteFix, noteSearched, pretendAt, useLocationStore } from "../stores/locationStore";
import { rememberCity, usePreferencesStore } from "../stores/preferencesStore";

const lastCity = () => liveCityById(usePreferencesStore.getState().lastCityId);

/** Opens the map on the best place known so far. Does nothing after the first fix. */
export function placeMap() {
  const { databaseId, demoStart } = knownCatalogue();
  if (useCameraStore.getState().settled || databaseId === null) return;
  const { fix } = useLocationStore.getState();
  const opening = lastCity() ?? liveCityById(demoStart?.cityId);
  if (fix && (!demoStart || isInCity(fix, opening))) return showOwnPosition(fix);
  if (!opening || shownCityId()) return;
  showCity(opening.id);
  aimAround(arriveIn(opening));
}

export const jumpToCity = (city) => showPlace(city, arriveIn(city));

/** For a city that the user has panned to, so the camera stays. */
export function showCityInView(city) {
  arriveIn(city);
  chooseCity(city);
}

export function jumpToNearestCity() {
  jumpToCity(nearestCity(useCameraStore.getState().camera, liveCities()));
}

export function showPlace(city, point) {
  chooseCity(city);
  aimAround(point);
}

export async function locateMe() {
  await requirePermission(true);
  const fix = await roughPosition();
  noteFix(fix);
  showOwnPosition(fix);
}

/** Keeps distances right as the user walks. With `ask`, prompts for permission if it is undecided. */
export async function updateFix({ ask }) {
  try {
    await requirePermission(ask);
    const recent = useLocationStore.getState().fix ? null : await recentPosition();
    if (recent) noteFix(recent);
    noteFix(await roughPosition());
  } catch ({ code }) {
    if (code === "location_denied") noteFix(null);
  }
  noteSearched();
}

function showOwnPosition(fix) {
  const city =
    cityAt(fix, liveCities()) ??
    liveCityById(shownCityId()) ??
    lastCity() ??
    nearestCity(fix, liveCities());
  if (!city) return;
  const { camera } = useCameraStore.getState();
  chooseCity(city);
  if (camera?.zoom > WALKING_ZOOM) moveCamera({ ...fix, zoom: camera.zoom });
  else aimAround(fix);
  pretendAt(null);
}

// Where a visit starts. The demo pretends that the user stands there, so that they can report.
function arriveIn(city) {
  const { demoStart } = knownCatalogue();
  const { fix } = useLocationStore.getState();
  const isThere = fix && isInCity(fix, city);
  const start = demoStart?.cityId === city.id ? demoStart : centreOf(city);
  pretendAt(demoStart && !isThere ? start : null);
  return isThere ? fix : start;
}

function chooseCity(city) {
  settleCamera();
  showCity(city.id);
  rememberCity(city);
}
