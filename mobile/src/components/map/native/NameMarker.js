import { memo } from "react";
import NameTag, { TAG_ANCHORS } from "../NameTag";
import ViewMarker from "./ViewMarker";

function NameMarker({ venue, side, gap, onPress }) {
  return (
    <ViewMarker point={venue} anchor={TAG_ANCHORS[side]} onPress={() => onPress(venue)}>
      <NameTag text={venue.name} side={side} gap={gap} />
    </ViewMarker>
  );
}

export default memo(NameMarker);
