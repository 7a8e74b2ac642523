import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { isInCity } from "@nightlife/domain/geo.js";
import { indexClusters } from "@nightlife/domain/scene/clusters.js";
import { areaScore, frameView } from "@nightlife/domain/scene/frame.js";
import { withNames } from "@nightlife/domain/scene/names.js";
import { sceneAt } from "@nightlife/domain/scene/scene.js";
import { selectVenues } from "@nightlife/domain/scene/selection.js";
import { entryAt } from "@nightlife/domain/scene/timeline.js";
import { useCameraStore } from "../stores/cameraStore";
import { useCityStore } from "../stores/cityStore";
import { usePreferencesStore } from "../stores/preferencesStore";

const FIRST_PAINT_MS = 32;

/** The scene, in stages that are each redone only when their own inputs change. */
export function useScene({ table, wheel, step: chosenStep }, size, position) {
  // The wheel answers first; the map follows in slices that a newer step can interrupt.
  const step = useDeferredValue(chosenStep);
  const hour = wheel?.[step];
  const chosenId = useCityStore((state) => state.chosenVenueId);
  const camera = useCameraStore((state) => state.camera);
  const filters = usePreferencesStore((state) => state.filters);

  const clusterIndex = useClusterIndex(table);
  const selection = useMemo(() => table && selectVenues(table, filters), [table, filters]);
  const view = useMemo(() => camera && size && { ...camera, ...size }, [camera, size]);
  // From another city, "nearer" would only mean the edge of the view that faces it.
  const origin = table && position && isInCity(position, table.city) ? position : null;
  const frame = useMemo(
    () => selection && view && frameView(selection, view, origin, clusterIndex),
    [selection, view, origin, clusterIndex],
  );
  const scene = useMemo(() => {
    if (!frame) return null;
    const row = table.rowById.get(chosenId);
    const chosen = row === undefined ? null : entryAt(table, hour, row);
    return withNames(sceneAt(frame, hour, filters.openOnly), frame.view, chosen);
  }, [table, frame, hour, filters, chosenId]);
  const areaScores = useMemo(
    () => frame && wheel.map((each) => areaScore(frame, each)),
    [frame, wheel],
  );

  return { wheel, hour, view, frame, scene, areaScores, isBehind: step !== chosenStep };
}

// A city's clusters wait until its first heat is on screen.
function useClusterIndex(table) {
  const cityId = table?.city.id;
  const [paintedId, setPaintedId] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setPaintedId(cityId), FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [cityId]);
  const painted = paintedId === cityId;
  return useMemo(() => (table && painted ? indexClusters(table) : null), [table, painted]);
}
