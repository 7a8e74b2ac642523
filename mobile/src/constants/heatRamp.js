import { HEAT_SCALE } from "@nightlife/domain/scene/heatScale.js";
import { BAND_COLORS } from "./theme";

const { cool, mild, warm, hot } = HEAT_SCALE;
// What a point reaches, against its own weight, with six like it around.
const SURROUNDED = 1.34;

/**
 * Summed heat weights and their colours, for the phone's map and the browser's alike. Opacity never
 * falls far, since every glow passes through the bands below its own and would show them as rings.
 */
export const HEAT_RAMP = [
  [cool.starts, "cool", 0.03],
  [cool.lone, "cool", 0.26],
  [cool.full, "cool", 0.36],
  [mild.starts, "mild", 0.28],
  [mild.lone, "mild", 0.35],
  [mild.full, "mild", 0.5],
  [warm.starts, "warm", 0.36],
  [warm.lone * SURROUNDED, "warm", 0.42],
  [warm.full, "warm", 1],
  [warm.full * SURROUNDED, "warm", 1],
  [hot.starts, "hot", 0.9],
  [hot.lone, "hot", 1],
].map(([level, band, opacity]) => ({ level, color: withOpacity(BAND_COLORS[band].fill, opacity) }));

function withOpacity(hex, opacity) {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
