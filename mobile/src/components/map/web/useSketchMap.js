import "maplibre-gl/dist/maplibre-gl.css";
import maplibre from "maplibre-gl";
import { useCallback, useState } from "react";
import { MAX_ZOOM, MIN_ZOOM } from "@nightlife/domain/scene/camera.js";
import i18n from "../../../lib/i18n";
import { SKETCH_STYLE } from "./sketchStyle";

// MapLibre's tiles are twice the size of Google's, so its zoom is one lower.
export const toMapCamera = ({ lat, lon, zoom }) => ({ center: [lon, lat], zoom: zoom - 1 });
export const pointOfLngLat = ({ lat, lng }) => ({ lat, lon: lng });
export const cameraOf = (map) => ({ ...pointOfLngLat(map.getCenter()), zoom: map.getZoom() + 1 });

/** Give `attach` to a view as its ref. `map` is null until loaded, and `failed` without WebGL. */
export function useSketchMap(initialCamera) {
  const [start] = useState(initialCamera);
  const [state, setState] = useState({ map: null, failed: false });
  const attach = useCallback(
    (container) => {
      if (!container) return;
      try {
        const map = new maplibre.Map({
          container,
          style: SKETCH_STYLE,
          ...toMapCamera(start),
          minZoom: MIN_ZOOM - 1,
          maxZoom: MAX_ZOOM - 1,
          maxPitch: 0,
          dragRotate: false,
          renderWorldCopies: false,
          attributionControl: false,
          locale: { "Map.Title": i18n.t("tabs.Map") },
        });
        map.touchZoomRotate.disableRotation();
        map.keyboard.disableRotation();
        map.once("style.load", () => setState({ map, failed: false }));
        return () => map.remove();
      } catch {
        setState({ map: null, failed: true });
      }
    },
    [start],
  );
  return { ...state, attach };
}
