import { memo } from "react";
import NameTag from "../NameTag";
import SketchMarker, { LAYERS } from "./SketchMarker";

const ANCHORS = { above: "bottom", below: "top", left: "bottom-right", right: "bottom-left" };

/** Hidden from screen readers, since the marker beside it says the same. */
function SketchTag({ map, markerKey, point, ...tag }) {
  return (
    <SketchMarker
      map={map}
      lat={point.lat}
      lon={point.lon}
      anchor={ANCHORS[tag.side]}
      layer={tag.side === "above" ? LAYERS.chosenName : LAYERS.name}
    >
      <div aria-hidden data-key={markerKey} data-testid={`name-${tag.side}`}>
        <NameTag {...tag} />
      </div>
    </SketchMarker>
  );
}

export default memo(SketchTag);
