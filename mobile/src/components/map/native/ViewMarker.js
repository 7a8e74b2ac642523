import { useEffect, useState } from "react";
import { Marker } from "react-native-maps";
import { coordinateOf } from "./coordinates";

const FIRST_DRAW_MS = 600;
// A hot core is smaller than a marker, so markers sit above their point.
const ABOVE_POINT = { x: 0.5, y: 1 };

export const CENTRED = { x: 0.5, y: 0.5 };

/** A marker drawn from a child view that never changes. */
export default function ViewMarker({ point, ...markerProps }) {
  // Tracking copies the view to a bitmap over and over, but with none the marker can stay blank.
  const [isTracking, setTracking] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setTracking(false), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={coordinateOf(point)}
      anchor={ABOVE_POINT}
      tracksViewChanges={isTracking}
      {...markerProps}
    />
  );
}
