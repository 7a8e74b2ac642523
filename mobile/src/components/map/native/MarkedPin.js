import { memo } from "react";
import NewsMark from "../NewsMark";
import ViewMarker from "./ViewMarker";

function MarkedPin({ venue, mark, reading, label, onPress }) {
  return (
    <ViewMarker point={venue} accessibilityLabel={label} onPress={() => onPress(venue)}>
      <NewsMark mark={mark} reading={reading} />
    </ViewMarker>
  );
}

export default memo(MarkedPin);
