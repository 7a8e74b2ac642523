import maplibre from "maplibre-gl";
import { useEffect, useState } from "react";
import { createPortal } from "react-dom";
import { pointOfLngLat } from "./useSketchMap";

export const LAYERS = { name: 0, plain: 1, unconfirmed: 2, live: 3, chosenName: 4, chosen: 5 };

export default function SketchMarker({
  map,
  lat,
  lon,
  anchor = "bottom",
  layer = 0,
  onDragEnd,
  children,
}) {
  const [marker] = useState(() => {
    const element = document.createElement("div");
    // Its content is what takes taps and has a role.
    element.setAttribute("role", "presentation");
    element.style.pointerEvents = onDragEnd ? "auto" : "none";
    return new maplibre.Marker({ element, anchor, draggable: Boolean(onDragEnd) }).setLngLat([
      lon,
      lat,
    ]);
  });
  useEffect(() => {
    marker.addTo(map).getElement().removeAttribute("aria-label");
    return () => marker.remove();
  }, [marker, map]);
  useEffect(() => {
    marker.setLngLat([lon, lat]);
  }, [marker, lat, lon]);
  useEffect(() => {
    marker.getElement().style.setProperty("z-index", layer);
  }, [marker, layer]);
  useEffect(
    () => marker.on("dragend", () => onDragEnd(pointOfLngLat(marker.getLngLat()))).unsubscribe,
    [marker, onDragEnd],
  );
  return createPortal(children, marker.getElement());
}
