import { CLIENTELES, DRESS_CODES, MUSIC_STYLES } from "#domain/traits.js";
import { isYes, keyOf } from "../columns.js";
import { kindCellOf } from "./kinds.js";

const byKey = (values, synonyms = {}) =>
  new Map(
    values.flatMap((value) =>
      [value, ...(synonyms[value] ?? [])].map((word) => [keyOf(word), value]),
    ),
  );

const TRAIT_BY_KEY = {
  musicStyles: byKey(MUSIC_STYLES, {
    hip_hop: ["rap"],
    latin: ["latino", "salsa", "reggaeton"],
    rock: ["metal", "punk", "hard rock"],
    live: ["live music"],
  }),
  clientele: byKey(CLIENTELES, { lgbtq: ["lgbt", "gay", "lesbian"] }),
  dressCode: byKey(DRESS_CODES),
};

// A trait, the field in which OpenStreetMap says yes to it, and the categories that imply it.
const IMPLIED = {
  musicStyles: [
    { trait: "live", flag: "liveMusic", category: /music.venue|live.music|piano.bar/i },
    { trait: "jazz", category: /jazz/i },
    { trait: "rock", category: /rock.(?:club|bar)/i },
    { trait: "latin", category: /salsa/i },
  ],
  clientele: [{ trait: "lgbtq", flag: "lgbtq", category: /\b(?:gay|lesbian|lgbt)/i }],
};

export const TRAIT_FIELDS = {
  musicStyles: ["music styles", "music style", "music"],
  dressCode: ["dress code"],
  clientele: ["clientele"],
  musicGenre: ["music_genre"],
  liveMusic: ["live_music", "music:live"],
  lgbtq: ["lgbtq", "gay", "lesbian", /^(?:lgbtq|gay)(?:men|women|bears|trans|only)$/],
};

/** A record's traits; undefined where it says nothing. `onUnknown` hears of words left out. */
export function traitsOf(record, onUnknown) {
  function listedIn(cell, field) {
    if (cell === undefined) return undefined;
    const traits = keysIn(cell).map((key) => TRAIT_BY_KEY[field].get(key));
    if (traits.includes(undefined)) onUnknown();
    return traits.filter(Boolean);
  }

  function allOf(field, tagged = []) {
    const listed = listedIn(record[field], field);
    const implied = IMPLIED[field]
      .filter(({ flag, category }) => isYes(record[flag]) || category.test(kindCellOf(record)))
      .map(({ trait }) => trait);
    const traits = [...(listed ?? []), ...tagged, ...implied];
    const isDenied = IMPLIED[field].some(({ flag }) => record[flag] === "no");
    return traits.length > 0 || isDenied ? [...new Set(traits)] : listed;
  }

  const dressCodes = listedIn(record.dressCode, "dressCode");
  return {
    musicStyles: allOf("musicStyles", listedIn(record.musicGenre, "musicStyles")),
    clientele: allOf("clientele"),
    dressCode: dressCodes && (dressCodes[0] ?? "none"),
  };
}

/** The words of a cell such as "Techno; hip hop", "30+" or ["techno"], as keys. */
const keysIn = (cell) =>
  cell
    .replace("30+", "thirty_plus")
    .split(/[;,|/]/)
    .map(keyOf)
    .filter(Boolean);
