import { BAND_STARTS } from "@nightlife/domain/scene/heat.js";
import { BAND_COLORS } from "./theme";

const { cool, mild, warm, hot } = BAND_STARTS;
// A band's colour gives way to the next over the last stretch before that one starts.
const BLEND_FROM = 0.6;

/** Summed heat weights and their colours, for the phone's map and the browser's alike. */
export const HEAT_RAMP = [
  [cool, "cool", 0.12],
  [mild * BLEND_FROM, "cool", 0.5],
  [mild, "mild", 0.52],
  [warm * BLEND_FROM, "mild", 0.66],
  [warm, "warm", 0.76],
  [hot * BLEND_FROM, "warm", 0.88],
  [hot, "hot", 0.92],
  [hot * 2, "hot", 1],
].map(([level, band, opacity]) => ({ level, color: withOpacity(BAND_COLORS[band].fill, opacity) }));

function withOpacity(hex, opacity) {
  return (
    hex +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, "0")
  );
}
