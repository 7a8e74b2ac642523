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
