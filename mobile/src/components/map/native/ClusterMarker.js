import { memo } from "react";
import ClusterBubble from "../ClusterBubble";
import ViewMarker from "./ViewMarker";

// A hot core is smaller than the bubble, so the bubble sits above its point.
const ABOVE_POINT = { x: 0.5, y: 1 };

function ClusterMarker({ id, lat, lon, count, band, label, onPress }) {
  return (
    <ViewMarker
      point={{ lat, lon }}
      anchor={ABOVE_POINT}
      accessibilityLabel={label}
      onPress={() => onPress(id)}
    >
      <ClusterBubble count={count} band={band} />
    </ViewMarker>
  );
}

export default memo(ClusterMarker);
