import { memo } from "react";
import { useTranslation } from "react-i18next";
import { BAND_COLORS, DISABLED_OPACITY } from "../../../constants/theme";
import { clusterLabel } from "../../../utils/wording";
import ClusterBubble from "../ClusterBubble";
import PinShape from "./PinShape";
import SketchMarker from "./SketchMarker";

const BARE = {
  display: "block",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
  pointerEvents: "auto",
};

/** A pin or, with a `count`, a cluster. The map handles its click, knowing it by `markerKey`. */
function MarkerButton({ map, markerKey, lat, lon, band, count, label }) {
  // A memoised marker would otherwise keep its label in the old language.
  useTranslation();
  const opacity = band === "closed" && !count ? DISABLED_OPACITY : 1;
  return (
    <SketchMarker map={map} lat={lat} lon={lon}>
      <button
        type="button"
        aria-label={count ? clusterLabel(count, band) : label}
        data-key={markerKey}
        data-band={band}
        data-testid={count ? "cluster" : "pin"}
        style={{ ...BARE, opacity, marginBottom: count ? 7 : 0 }}
      >
        {count ? (
          <ClusterBubble count={count} band={band} />
        ) : (
          <PinShape color={BAND_COLORS[band].fill} />
        )}
      </button>
    </SketchMarker>
  );
}

export default memo(MarkerButton);
