import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { cameraAround, cameraOnNearest, cameraRevealing } from "@nightlife/domain/scene/camera.js";
import { FEW_MATCHES, shownRows } from "@nightlife/domain/scene/markers.js";
import { MAP_SHEET_SHARE } from "../constants/theme";
import { dropAim, moveCamera, useCameraStore } from "../stores/cameraStore";
import { usePreferencesStore } from "../stores/preferencesStore";

// An opened venue's pin and name stay clear of the controls, the screen's sides and the sheet.
const ROOM = { above: 150, beside: 95, below: 24 };

/** Turns the camera's aim into a move, once there is a scene to aim by. */
export function useCameraAim({ frame, hour, scene, isBehind, isCityInView }) {
  const aim = useCameraStore((state) => state.aim);
  const openOnly = usePreferencesStore((state) => state.filters.openOnly);
  const { height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    if (!aim || !scene || isBehind) return;
    // A drag between the render and this effect has dropped the aim.
    if (aim !== useCameraStore.getState().aim) return;
    const {
      view,
      selection: { table, rows },
    } = frame;

    function aimedCamera() {
      if (aim.around) return cameraAround(aim.around, table, rows, view);
      if (aim.venue) {
        const bottom = height * (1 - MAP_SHEET_SHARE) - ROOM.below;
        return cameraRevealing(aim.venue, view, {
          left: ROOM.beside,
          right: view.width - ROOM.beside,
          top: Math.min(bottom, top + ROOM.above),
          bottom,
        });
      }
      const lost = isCityInView && (scene.fewMatches || scene.inViewCount === 0);
      if (scene.matchCount === 0 || (aim.onlyIfLost && !lost)) return null;
      return cameraOnNearest(view, table, shownRows(rows, hour, openOnly), view, FEW_MATCHES);
    }

    const camera = aimedCamera();
    if (camera) moveCamera(camera);
    else dropAim();
  }, [aim, frame, hour, scene, isBehind, isCityInView, openOnly, height, top]);
}
