// How addresses are spelled in English, French and Ukrainian. The first spelling stands for all.
import { foldText } from "#domain/text.js";

const STREET_TYPES = [
  "alley aly",
  "allee allees all",
  "avenue ave av",
  "boulevard blvd bd bld boul bvd",
  "chemin chem ch",
  "circle cir",
  "cite",
  "cour",
  "cours crs",
  "court ct",
  "drive dr docteur",
  "galerie",
  "highway hwy",
  "impasse imp",
  "lane ln",
  "parkway pkwy",
  "passage pass psg",
  "place pl",
  "plaza plz",
  "pont",
  "port",
  "porte pte",
  "quai qu",
  "road rd",
  "route rte",
  "rue r",
  "square sq",
  "street st str saint sainte ste",
  "terrace ter terr",
  "trail trl tr",
  "villa",
  "way wy",
  "бульвар бул бульв",
  "вулиця вул улица ул",
  "набережна наб",
  "площа пл площадь",
  "провулок пров переулок пер",
  "проспект просп пр",
  "узвіз узв",
  "шосе ш",
];

const DIRECTIONS = ["north n", "south s", "east e", "west w"];

const OTHER_WORDS = [
  "faubourg fbg fg faub",
  "general gal gen",
  "marechal mal",
  "mount mt",
  "president pdt",
  "академіка акад",
  "велика вел",
  "1 first premier ier",
  "2 second",
  "3 third",
  "4 fourth quatre",
  "5 fifth",
  "6 sixth",
  "7 seventh",
  "8 eighth huit",
  "9 ninth",
  "10 tenth",
];

const spellingsOf = (line) => foldText(line).split(" ");
const mainSpellings = (lines) => new Set(lines.map((line) => spellingsOf(line)[0]));

export const MAIN_SPELLING = new Map(
  [...STREET_TYPES, ...DIRECTIONS, ...OTHER_WORDS]
    .map(spellingsOf)
    .flatMap((spellings) => spellings.map((spelling) => [spelling, spellings[0]])),
);

export const TYPE_WORDS = mainSpellings(STREET_TYPES);
export const DIRECTION_WORDS = mainSpellings(DIRECTIONS);

/** Words that people add or drop freely. */
export const PARTICLES = new Set(spellingsOf("de du des d la le les l et of the"));

/** Great, little, upper and the like: these tell two streets apart, as a given name does not. */
export const QUALIFIERS = new Set(
  spellingsOf("велика великий мала малий нова новий стара старий верхня верхній нижня нижній"),
);

/** Words beside a city's name that make no other town of it. */
export const CITY_QUALIFIERS = new Set(
  spellingsOf(
    "м місто г ca calif california us usa united states france ukraine україна cedex arr arrondissement",
  ),
);
