import { HEAT_RADIUS, HEAT_TILE_SIZE } from "@nightlife/domain/scene/heatScale.js";
import { HEAT_RAMP } from "../../../constants/heatRamp";
import { COLORS } from "../../../constants/theme";
import { FIRST_LABEL_LAYER } from "./sketchStyle";

const TOP_LEVEL = HEAT_RAMP.at(-1).level;
// MapLibre's kernel peaks at this, where Google's peaks at 1.
const KERNEL_PEAK = 1 / Math.sqrt(2 * Math.PI);

/** Draws the scene's points with the kernel and ramp of the phone's map. */
export function drawHeat(map, heat, zoomLevel) {
  if (!map.getSource("heat")) addLayer(map);
  const features = heat.map(({ latitude, longitude, weight }) => ({
    type: "Feature",
    properties: { weight },
    geometry: { type: "Point", coordinates: [longitude, latitude] },
  }));
  map.getSource("heat").setData({ type: "FeatureCollection", features });
  // Google stretches a level's tiles until the next level. MapLibre counts zoom from one lower.
  const radius = (HEAT_RADIUS * 256) / HEAT_TILE_SIZE;
  map.setPaintProperty("heat", "heatmap-radius", [
    "interpolate",
    ["exponential", 2],
    ["zoom"],
    zoomLevel - 4,
    radius / 8,
    zoomLevel + 1,
    radius * 4,
  ]);
}

function addLayer(map) {
  map.addSource("heat", { type: "geojson", data: { type: "FeatureCollection", features: [] } });
  const stops = HEAT_RAMP.flatMap(({ level, color }) => [level / TOP_LEVEL, color]);
  const paint = {
    "heatmap-weight": ["get", "weight"],
    "heatmap-intensity": 1 / (KERNEL_PEAK * TOP_LEVEL),
    "heatmap-color": ["interpolate", ["linear"], ["heatmap-density"], 0, COLORS.clear, ...stops],
    "heatmap-radius-transition": { duration: 0 },
  };
  map.addLayer({ id: "heat", type: "heatmap", source: "heat", paint }, FIRST_LABEL_LAYER);
}
