import { useDeferredValue, useEffect, useMemo } from "react";
import { isInCity } from "@nightlife/domain/geo.js";
import { cameraAround, cameraOnNearest } from "@nightlife/domain/scene/camera.js";
import { areaScore, frameView } from "@nightlife/domain/scene/frame.js";
import { FEW_MATCHES, shownRows } from "@nightlife/domain/scene/markers.js";
import { sceneAt } from "@nightlife/domain/scene/scene.js";
import { selectVenues } from "@nightlife/domain/scene/selection.js";
import { moveCamera, useCameraStore } from "../stores/cameraStore";
import { selectStep, selectTable, selectWheel, useCityStore } from "../stores/cityStore";
import { usePreferencesStore } from "../stores/preferencesStore";

/** The scene, in stages that are each redone only when their own inputs change. */
export function useScene(size, position) {
  const table = useCityStore(selectTable);
  const wheel = useCityStore(selectWheel);
  // The wheel answers first; the map follows in slices that a newer step can interrupt.
  const step = useDeferredValue(useCityStore(selectStep));
  const hour = wheel?.[step];
  const camera = useCameraStore((state) => state.camera);
  const aim = useCameraStore((state) => state.aim);
  const { kinds, musicStyles, dressCodes, clientele, openOnly } = usePreferencesStore(
    (state) => state.filters,
  );

  const selection = useMemo(
    () => table && selectVenues(table, { kinds, musicStyles, dressCodes, clientele }),
    [table, kinds, musicStyles, dressCodes, clientele],
  );
  // From another city, "nearer" would only mean the edge of the view that faces it.
  const origin = table && position && isInCity(position, table.city) ? position : null;
  const frame = useMemo(
    () => selection && camera && size && frameView(selection, { ...camera, ...size }, origin),
    [selection, camera, size, origin],
  );
  const scene = useMemo(() => frame && sceneAt(frame, hour, openOnly), [frame, hour, openOnly]);
  const areaScores = useMemo(
    () => frame && wheel.map((each) => areaScore(frame, each)),
    [frame, wheel],
  );

  useEffect(() => {
    if (!aim || !scene) return;
    if (aim.around) return moveCamera(cameraAround(aim.around, table, selection.rows, size));
    const lost = scene.fewMatches || scene.inViewCount === 0;
    if (scene.matchCount === 0 || (aim.onlyIfLost && !lost))
      return useCameraStore.setState({ aim: null });
    moveCamera(
      cameraOnNearest(camera, table, shownRows(selection.rows, hour, openOnly), size, FEW_MATCHES),
    );
  }, [aim, scene, table, selection, size, camera, hour, openOnly]);

  return { wheel, hour, camera, frame, scene, areaScores };
}
