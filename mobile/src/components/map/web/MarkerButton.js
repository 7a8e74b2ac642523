import { memo } from "react";
import { bandOf } from "@nightlife/domain/levels.js";
import { BAND_COLORS, DISABLED_OPACITY } from "../../../constants/theme";
import ClusterBubble from "../ClusterBubble";
import NewsMark from "../NewsMark";
import PinShape from "./PinShape";
import SketchMarker, { LAYERS } from "./SketchMarker";

const BARE = {
  display: "block",
  padding: 0,
  border: 0,
  background: "none",
  cursor: "pointer",
  pointerEvents: "auto",
};

/** A pin or, with a `count`, a cluster. The map handles its click, knowing it by `markerKey`. */
function MarkerButton({ map, markerKey, lat, lon, reading, count, open, mark, chosen, label }) {
  const band = count ? undefined : bandOf(reading);
  const opacity = band === "closed" && !mark ? DISABLED_OPACITY : 1;
  const pin = () =>
    mark ? <NewsMark mark={mark} reading={reading} /> : <PinShape color={BAND_COLORS[band].fill} />;
  return (
    <SketchMarker
      map={map}
      lat={lat}
      lon={lon}
      layer={LAYERS[chosen ? "chosen" : (mark ?? "plain")]}
    >
      <button
        type="button"
        aria-label={label}
        data-key={markerKey}
        data-band={band}
        data-mark={mark}
        data-testid={count ? "cluster" : "pin"}
        style={{ ...BARE, opacity, marginBottom: count ? 7 : 0 }}
      >
        {count ? <ClusterBubble count={count} open={open} mark={mark} /> : pin()}
      </button>
    </SketchMarker>
  );
}

export default memo(MarkerButton);
