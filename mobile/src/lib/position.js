import * as Location from "expo-location";
import { REPORT_RANGE_M } from "@nightlife/domain/limits.js";
import { Failure } from "./failure";
import { watchPosition } from "./positionWatch";

const GIVE_UP_AFTER_MS = 20_000;
const RECENT_ENOUGH_MS = 120_000;

const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** Resolves to the permission, asking for it first if `ask` is set. */
export async function requirePermission(ask) {
  const checking = ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync();
  const permission = await checking.catch(() => null);
  if (permission?.status !== "granted") throw new Failure({ code: "location_denied" });
  return permission;
}

export async function recentPosition() {
  const known = await Location.getLastKnownPositionAsync({ maxAge: RECENT_ENOUGH_MS }).catch(
    () => null,
  );
  return known && pointOf(known.coords);
}

export const roughPosition = () => firstFix({ exact: false });

/** A fresh position, exact enough to tell whether the user is at a venue. */
export async function exactPosition() {
  const { ios, android } = await requirePermission(true);
  if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") {
    throw new Failure({ code: "location_approximate" });
  }
  return firstFix({ exact: true });
}

// Asked for one fix, iOS spends some 10 s perfecting it. A watch gives each as it comes.
function firstFix({ exact }) {
  let timer, watching;
  return new Promise((resolve, reject) => {
    let failure = { code: "location_unavailable" };
    const giveUp = () => reject(new Failure(failure));
    function onFix(coords) {
      if (exact && coords.accuracy > REPORT_RANGE_M) failure = { code: "location_inexact" };
      else resolve(pointOf(coords));
    }
    timer = setTimeout(giveUp, GIVE_UP_AFTER_MS);
    watching = watchPosition({ exact, onFix, onError: giveUp });
  }).finally(() => {
    clearTimeout(timer);
    watching.then((subscription) => subscription?.remove());
  });
}
