import { memo } from "react";
import ClusterBubble from "../ClusterBubble";
import ViewMarker from "./ViewMarker";

function ClusterMarker({ id, lat, lon, count, open, mark, label, onPress }) {
  return (
    <ViewMarker point={{ lat, lon }} accessibilityLabel={label} onPress={() => onPress(id)}>
      <ClusterBubble count={count} open={open} mark={mark} />
    </ViewMarker>
  );
}

export default memo(ClusterMarker);
