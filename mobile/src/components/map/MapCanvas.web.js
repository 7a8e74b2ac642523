import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { TOUCH_SIZE } from "../../constants/theme";
import { clusterLabel, pinLabel } from "../../utils/evidenceWording";
import MapUnavailable from "./MapUnavailable";
import UserDot from "./UserDot";
import { drawHeat } from "./web/heatLayer";
import MarkerButton from "./web/MarkerButton";
import SketchMarker from "./web/SketchMarker";
import { cameraOf, toMapCamera, useSketchMap } from "./web/useSketchMap";

const MARKER_MIDDLE = 18;

function MapCanvas({ scene, now, move, userPosition, onCameraChange, onPinPress, onClusterPress }) {
  const { t } = useTranslation();
  const { map, failed, attach } = useSketchMap(move);
  const { pins = [], clusters = [] } = scene ?? {};

  useEffect(
    () =>
      map?.on(
        "moveend",
        ({ originalEvent, sent }) => !sent && onCameraChange(cameraOf(map), Boolean(originalEvent)),
      ).unsubscribe,
    [map, onCameraChange],
  );

  useEffect(() => {
    const camera = toMapCamera(move);
    map?.easeTo(
      { ...camera, duration: map.getBounds().contains(camera.center) ? 350 : 0 },
      { sent: true },
    );
  }, [map, move]);

  useEffect(() => {
    if (map) drawHeat(map, scene?.heat ?? [], scene?.zoomLevel ?? 0);
  }, [map, scene]);

  useEffect(() => {
    return map?.on("click", (event) => {
      const marker = markerTapped(map, event, scene ? [...scene.pins, ...scene.clusters] : []);
      if (marker?.entry) onPinPress(marker.entry.venue);
      else if (marker) onClusterPress(marker.rows);
    }).unsubscribe;
  }, [map, scene, onPinPress, onClusterPress]);

  if (failed) return <MapUnavailable text={t("map.noWebGl")} />;
  return (
    <div
      ref={attach}
      style={{ flex: 1, isolation: "isolate" }}
      data-testid="map"
      data-heat-points={map ? scene?.heat.length : 0}
    >
      {map && (
        <>
          {userPosition && (
            <SketchMarker map={map} {...userPosition} anchor="center">
              <div role="img" aria-label={t("map.you")}>
                <UserDot />
              </div>
            </SketchMarker>
          )}
          {pins.map(({ key, entry, mark }) => (
            <MarkerButton
              key={key}
              markerKey={key}
              map={map}
              lat={entry.venue.lat}
              lon={entry.venue.lon}
              reading={entry.reading}
              mark={mark}
              label={pinLabel(entry, now)}
            />
          ))}
          {/* Unlike a native marker, these can change in place, so they are keyed by place alone. */}
          {clusters.map(({ key, lat, lon, rows, open, mark }) => (
            <MarkerButton
              key={`${lat},${lon}`}
              markerKey={key}
              map={map}
              lat={lat}
              lon={lon}
              count={rows.length}
              open={open}
              mark={mark}
              label={clusterLabel({ rows, open, mark })}
            />
          ))}
        </>
      )}
    </div>
  );
}

export default memo(MapCanvas);

// Markers are drawn small so that the heat shows, so a tap within a thumb's reach of one counts.
function markerTapped(map, { originalEvent, point }, markers) {
  const key = originalEvent.target.closest("[data-key]")?.dataset.key;
  if (key) return markers.find((marker) => marker.key === key);
  const away = (marker) => {
    const { lat, lon } = marker.entry?.venue ?? marker;
    const { x, y } = map.project([lon, lat]);
    return Math.hypot(x - point.x, y - MARKER_MIDDLE - point.y);
  };
  return markers
    .filter((marker) => away(marker) <= TOUCH_SIZE / 2)
    .sort((a, b) => away(a) - away(b))[0];
}
