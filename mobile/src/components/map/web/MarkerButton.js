import { memo } from "react";
import { BAND_COLORS, DISABLED_OPACITY } from "../../../constants/theme";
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
  const opacity = band === "closed" && !count ? DISABLED_OPACITY : 1;
  return (
    <SketchMarker map={map} lat={lat} lon={lon}>
      <button
        type="button"
        aria-label={label}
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
