import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { bandOf } from "@nightlife/domain/levels.js";
import { TOUCH_SIZE } from "../../constants/theme";

import { pinLabel } from "../../utils/wording";
import MapUnavailable from "./MapUnavailable";
import UserDot from "./UserDot";
import { drawHeat } from "./web/heatLayer";
import MarkerButton from "./web/MarkerButton";
import SketchMarker from "./web/SketchMarker";
import { cameraOf, toMapCamera, useSketchMap } from "./web/useSketchMap";

const MARKER_MIDDLE = 18;

function MapCanvas({ scene, move, userPosition, onCameraChange, onPinPress, onClusterPress }) {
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
      if (marker?.venue) onPinPress(marker.venue);
      else if (marker) onClusterPress(marker.rows);
    }).unsubscribe;
  }, [map, scene, onPinPress, onClusterPress]);

  if (failed) return <MapUnavailable text={t("map.noWebGl")} />;
  return (
    <div
      ref={attach}
      style={{ flex: 1 }}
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
          {pins.map(({ key, venue, reading }) => (
            <MarkerButton
              key={key}
              markerKey={key}
              map={map}
              lat={venue.lat}
              lon={venue.lon}
              band={bandOf(reading)}
              label={pinLabel(venue, reading)}
            />
          ))}
          {/* Unlike a native marker, these can change in place, so they are keyed by place alone. */}
          {clusters.map(({ key, lat, lon, rows, band }) => (
            <MarkerButton
              key={`${lat},${lon}`}
              markerKey={key}
              map={map}
              lat={lat}
              lon={lon}
              band={band}
              count={rows.length}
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
    const { lat, lon } = marker.venue ?? marker;
    const { x, y } = map.project([lon, lat]);
    return Math.hypot(x - point.x, y - MARKER_MIDDLE - point.y);
  };
  return markers
    .filter((marker) => away(marker) <= TOUCH_SIZE / 2)
    .sort((a, b) => away(a) - away(b))[0];
}
