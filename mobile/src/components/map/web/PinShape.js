import { PIN_SIZES } from "@nightlife/domain/scene/pinBoxes.js";
import { COLORS } from "../../../constants/theme";

export default function PinShape({ color, width = PIN_SIZES.plain.width }) {
  return (
    <svg width={width} viewBox="0 0 22 30" display="block" aria-hidden>
      <path
        d="M11 29C8 23 1 18 1 11a10 10 0 0 1 20 0c0 7-7 12-10 18Z"
        fill={color}
        stroke={COLORS.ink}
        strokeWidth={1.5}
      />
      <circle cx={11} cy={11} r={3.6} fill={COLORS.ink} />
    </svg>
  );
}
