import { useEffect, useMemo, useRef, useState } from "react";
import { Platform, UIManager } from "react-native";
import { Heatmap } from "react-native-maps";
import { HEAT_CEILING, HEAT_RADIUS } from "@nightlife/domain/scene/heatScale.js";
import { HEAT_RAMP } from "../../../constants/heatRamp";

const VIEW_NAME = Platform.select({ android: "AIRMapHeatmap", ios: "AIRGoogleMapHeatmap" });
const REDRAW_EVERY_MS = 150;
// Google scales heat by its heaviest spot. This one, in Antarctica, fixes that scale, and keeps
// the list from being empty, which would crash.
const ANCHOR = { latitude: -84, longitude: 0, weight: HEAT_CEILING };
const GRADIENT = {
  colors: HEAT_RAMP.map(({ color }) => color),
  startPoints: HEAT_RAMP.map(({ level }) => level / HEAT_CEILING),
  // Eight colours per unit of weight, so that the lowest stop has one of its own.
  colorMapSize: 8 * HEAT_CEILING + 1,
};

/** It is a legacy view, which a build may lack; the markers still work without it. */
export const hasHeatView = () => UIManager.hasViewManagerConfig(VIEW_NAME);

export default function HeatLayer({ points }) {
  const drawn = useSteadyPoints(points);
  return useMemo(
    () => (
      <Heatmap points={[...drawn, ANCHOR]} radius={HEAT_RADIUS} opacity={1} gradient={GRADIENT} />
    ),
    [drawn],
  );
}

// New points clear the layer's tiles, so they pass only when they differ, and never in a burst.
function useSteadyPoints(points) {
  const [drawn, setDrawn] = useState(points);
  const drawnAt = useRef(-Infinity);
  useEffect(() => {
    if (areSame(points, drawn)) return;
    const wait = Math.max(0, drawnAt.current + REDRAW_EVERY_MS - performance.now());
    const timer = setTimeout(() => {
      drawnAt.current = performance.now();
      setDrawn(points);
    }, wait);
    return () => clearTimeout(timer);
  }, [points, drawn]);
  return drawn;
}

const areSame = (a, b) =>
  a.length === b.length &&
  a.every(
    ({ latitude, longitude, weight }, i) =>
      latitude === b[i].latitude && longitude === b[i].longitude && weight === b[i].weight,
  );
