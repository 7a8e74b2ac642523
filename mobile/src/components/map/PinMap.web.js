import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { WALKING_ZOOM } from "@nightlife/domain/scene/camera.js";
import { COLORS, RADII } from "../../constants/theme";
import MapUnavailable from "./MapUnavailable";
import PinShape from "./web/PinShape";
import SketchMarker from "./web/SketchMarker";
import { pointOfLngLat, useSketchMap } from "./web/useSketchMap";

export default function PinMap({ point, centre, onChange }) {
  const { t } = useTranslation();
  const { map, failed, attach } = useSketchMap({ ...(point ?? centre), zoom: WALKING_ZOOM + 1 });
  const { lat, lon } = point ?? centre;
  useEffect(
    () => map?.on("click", ({ lngLat }) => onChange(pointOfLngLat(lngLat))).unsubscribe,
    [map, onChange],
  );
  useEffect(() => {
    map?.easeTo({ center: [lon, lat], duration: 200 });
  }, [map, lat, lon]);

  if (failed) return <MapUnavailable text={t("map.noWebGl")} />;
  return (
    <div ref={attach} style={{ height: 220, borderRadius: RADII.field }}>
      {map && point && (
        <SketchMarker map={map} lat={lat} lon={lon} onDragEnd={onChange}>
          <div role="img" aria-label={t("map.venuePin")} data-testid="venue-pin">
            <PinShape color={COLORS.brand} width={34} />
          </div>
        </SketchMarker>
      )}
    </div>
  );
}
