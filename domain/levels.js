// A reading is a score from 0 to 100 or one of these two states, which sort below every score.
export const CLOSED = -1;
export const NO_DATA = -2;

export const LEVEL_NAMES = ["empty", "quiet", "lively", "busy", "packed"];

export const BANDS = [
  { name: "cool", min: 0, max: 19 },
  { name: "mild", min: 20, max: 49 },
  { name: "warm", min: 50, max: 79 },
  { name: "hot", min: 80, max: 100 },
];

export const scoreOfLevel = (level) => (level - 1) * 25;

export const nearestLevel = (score) => Math.round(score / 25) + 1;

export function levelNameOf(reading) {
  return reading < 0 ? stateName(reading) : LEVEL_NAMES[nearestLevel(reading) - 1];
}

export function bandOf(reading) {
  return reading < 0 ? stateName(reading) : BAND_BY_SCORE[reading];
}

const BAND_BY_SCORE = BANDS.flatMap(({ name, min, max }) => Array(max - min + 1).fill(name));

function stateName(reading) {
  return reading === CLOSED ? "closed" : "no_data";
}
