import kyiv from "./kyiv.js";
import losAngeles from "./losAngeles.js";
import paris from "./paris/index.js";
import sanFrancisco from "./sanFrancisco.js";
import strasbourg from "./strasbourg.js";

// Approximate drawings, good for finding one's way but not for measuring.
// A path is one "lat,lon lat,lon …" string, so that formatting keeps it on one line.
// A road may be an array of paths. Islands are land drawn over the water; river widths are metres.
export default [paris, strasbourg, kyiv, losAngeles, sanFrancisco];
