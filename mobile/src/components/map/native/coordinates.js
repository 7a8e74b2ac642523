import { MAX_ZOOM, MIN_ZOOM } from "@nightlife/domain/scene/camera.js";

// Google's map crashes from zoom 22.
const allowedZoom = (zoom) => Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));

export const coordinateOf = ({ lat, lon }) => ({ latitude: lat, longitude: lon });

export const pointOf = ({ latitude, longitude }) => ({ lat: latitude, lon: longitude });

/** Android crashes on an initial camera that has no pitch or heading. */
export const nativeCameraOf = (camera) => ({
  center: coordinateOf(camera),
  zoom: allowedZoom(camera.zoom),
  pitch: 0,
  heading: 0,
});

/** The camera that shows a region `width` points wide, or null for a map that has no size yet. */
export function cameraOfRegion(region, width) {
  // The span is negative across the 180th meridian.
  const degrees = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  const zoom = Math.log2((360 * width) / (256 * degrees));
  return Number.isFinite(zoom) ? { ...pointOf(region), zoom: allowedZoom(zoom) } : null;
}
