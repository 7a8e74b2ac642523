import { memo, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { TOUCH_SIZE } from "../../constants/theme";
import { clusterLabel, pinLabel } from "../../utils/evidenceWording";
import ChosenRing from "./ChosenRing";
import MapUnavailable from "./MapUnavailable";
import UserDot, { USER_DOT_RADIUS } from "./UserDot";
import { drawHeat } from "./web/heatLayer";
import MarkerButton from "./web/MarkerButton";
import SketchMarker, { LAYERS } from "./web/SketchMarker";
import SketchTag from "./web/SketchTag";
import { cameraOf, toMapCamera, useSketchMap } from "./web/useSketchMap";

const MARKER_MIDDLE = 18;

function MapCanvas({
  scene,
  now,
  move,
  userPosition,
  pretending,
  onCameraChange,
  onPinPress,
  onClusterPress,
}) {
  const { t } = useTranslation();
  const { map, failed, attach } = useSketchMap(move);
  const { pins = [], clusters = [], names = [], chosen } = scene ?? {};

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
      const marker =
        scene && markerTapped(map, event, [...scene.pins, ...scene.clusters, ...scene.names]);
      if (marker?.rows) onClusterPress(marker.rows);
      else if (marker) onPinPress(placeOf(marker));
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
              <div role="img" aria-label={t(pretending ? "map.pretend" : "map.you")}>
                <UserDot />
              </div>
            </SketchMarker>
          )}
          {pretending && (
            <SketchTag
              map={map}
              point={userPosition}
              text={t("map.pretend")}
              side="below"
              gap={USER_DOT_RADIUS}
            />
          )}
          {chosen && (
            <SketchMarker
              map={map}
              lat={chosen.lat}
              lon={chosen.lon}
              anchor="center"
              layer={LAYERS.live}
            >
              <ChosenRing />
            </SketchMarker>
          )}
          {names.map(({ key, venue, side, gap }) => (
            <SketchTag
              key={key}
              markerKey={key}
              map={map}
              point={venue}
              text={venue.name}
              side={side}
              gap={gap}
            />
          ))}
          {pins.map(({ key, entry, mark }) => (
            <MarkerButton
              key={key}
              markerKey={key}
              map={map}
              lat={entry.venue.lat}
              lon={entry.venue.lon}
              chosen={entry.venue === chosen}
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

const placeOf = (marker) => marker.entry?.venue ?? marker.venue ?? marker;

// Markers are drawn small so that the heat shows, so a tap within a thumb's reach of one counts.
function markerTapped(map, { originalEvent, point }, markers) {
  const key = originalEvent.target.closest("[data-key]")?.dataset.key;
  if (key) return markers.find((marker) => marker.key === key);
  const away = (marker) => {
    const { lat, lon } = placeOf(marker);
    const { x, y } = map.project([lon, lat]);
    return Math.hypot(x - point.x, y - MARKER_MIDDLE - point.y);
  };
  return markers
    .filter((marker) => away(marker) <= TOUCH_SIZE / 2)
    .sort((a, b) => away(a) - away(b))[0];
}
