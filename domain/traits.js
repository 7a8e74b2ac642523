export const KINDS = [
  "pub",
  "lounge",
  "cocktail_bar",
  "nightclub",
  "student_club",
  "techno_club",
  "beach_party",
  "other",
];

export const MUSIC_STYLES = [
  "techno",
  "house",
  "hip_hop",
  "pop",
  "rock",
  "jazz",
  "latin",
  "disco",
  "live",
];

export const DRESS_CODES = ["casual", "smart_casual", "chic", "none"];

export const CLIENTELES = [
  "students",
  "twenties",
  "thirty_plus",
  "lgbtq",
  "locals",
  "international",
  "after_work",
];

const isMusicStyle = (value) => MUSIC_STYLES.includes(value);
const isClientele = (value) => CLIENTELES.includes(value);

/** A venue as this version can show it, though a later server may have added kinds and traits. */
export function withKnownTraits(venue) {
  const { musicStyles, clientele } = venue;
  const kind = KINDS.includes(venue.kind) ? venue.kind : "other";
  const dressCode = DRESS_CODES.includes(venue.dressCode) ? venue.dressCode : "none";
  const isKnown =
    kind === venue.kind &&
    dressCode === venue.dressCode &&
    musicStyles.every(isMusicStyle) &&
    clientele.every(isClientele);
  if (isKnown) return venue;
  return {
    ...venue,
    kind,
    dressCode,
    musicStyles: musicStyles.filter(isMusicStyle),
    clientele: clientele.filter(isClientele),
  };
}
