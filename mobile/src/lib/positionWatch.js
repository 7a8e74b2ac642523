import * as Location from "expo-location";

const FRESH_FOR_MS = 15_000;

/** Passes on each fresh fix's coordinates, and resolves to a subscription with `remove`. */
export function watchPosition({ exact, onFix, onError }) {
  let isFirst = true;
  const options = {
    accuracy: exact ? Location.Accuracy.Highest : Location.Accuracy.Balanced,
    timeInterval: 1000,
    distanceInterval: 0,
    // Only a precise fix is worth interrupting for, with Android's offer to turn location on.
    mayShowUserSettingsDialog: exact,
  };
  function receive({ coords, timestamp }) {
    // A watch may open with the last fix that the phone remembers.
    if (!isFirst || Date.now() - timestamp < FRESH_FOR_MS) onFix(coords);
    isFirst = false;
  }
  return Location.watchPositionAsync(options, receive).catch(onError);
}
