import * as Location from "expo-location";
import { REPORT_RANGE_M } from "@nightlife/domain/limits.js";
import { Failure } from "./failure";

const GIVE_UP_AFTER_MS = 10_000;
const RECENT_ENOUGH_MS = 120_000;

const pointOf = ({ coords }) => ({ lat: coords.latitude, lon: coords.longitude });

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
  return known && pointOf(known);
}

export const roughPosition = async () => pointOf(await freshFix(Location.Accuracy.Balanced));

/** A fresh position, exact enough to tell whether the user is at a venue. */
export async function exactPosition() {
  const { ios, android } = await requirePermission(true);
  if (ios?.accuracy === "reduced" || android?.accuracy === "coarse") {
    throw new Failure({ code: "location_approximate" });
  }
  const fix = await freshFix(Location.Accuracy.Highest);
  if (fix.coords.accuracy > REPORT_RANGE_M) throw new Failure({ code: "location_inexact" });
  return pointOf(fix);
}

function freshFix(accuracy) {
  return new Promise((resolve, reject) => {
    const giveUp = () => reject(new Failure({ code: "location_unavailable" }));
    const timer = setTimeout(giveUp, GIVE_UP_AFTER_MS);
    // Only a precise fix is worth interrupting for, with Android's offer to turn location on.
    const mayShowUserSettingsDialog = accuracy === Location.Accuracy.Highest;
    Location.getCurrentPositionAsync({ accuracy, maximumAge: 0, mayShowUserSettingsDialog })
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });
}
