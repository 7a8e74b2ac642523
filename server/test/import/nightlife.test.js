import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbench, feature, lines } from "./support.js";

const overpass = (...tagSets) => ({
  elements: tagSets.map((tags, id) => ({
    type: "node",
    id,
    lat: 48.85,
    lon: 2.35,
    tags: { name: `Place ${id}`, ...tags },
  })),
});
const csv = (header, ...rows) =>
  lines(`name;lat;lon;${header}`, ...rows.map((row, at) => `Place ${at};48.85;2.35;${row}`));
const describe = ({ kind, musicStyles, clientele }) =>
  [kind, ...musicStyles, ...clientele].join(" ");
const shape = (type, coordinates) =>
  feature({ name: type }, { type, coordinates: JSON.parse(coordinates) });

// A file, the venues that it gives and the rows that it skips.
const FILES = {
  "bars that have closed": [
    overpass(
      { amenity: "bar", "was:amenity": "bank", disused: "no", opening_hours: "Mo off" },
      { amenity: "bar", opening_hours: "Closed" },
      { amenity: "bar", opening_hours: "off" },
      { amenity: "bar", opening_hours: "Mo-Su off" },
      { amenity: "pub", disused: "no", abandoned: "yes" },
      { amenity: "pub", name: "The Anchor (closed)" },
      { "demolished:amenity": "pub" },
      { "disused:amenity": "pub", opening_hours: "24/7" },
    ),
    ["pub"],
    { closed: 7 },
  ],
  "other things on the map": [
    overpass(
      { amenity: "bar", shop: "tobacco" },
      { shop: "books" },
      { club: "chess" },
      { building: "yes" },
    ),
    ["pub"],
    { "not nightlife": 3 },
  ],
  "a table of all of a map's points": [
    csv("osm_id;amenity;highway", "1;pub;", "2;;bus_stop", "3;;"),
    ["pub"],
    { "not nightlife": 2 },
  ],
  "a list of bars, of which one sells tobacco": [
    csv("shop", "", "", "tobacco"),
    ["other", "other", "other"],
    {},
  ],
  "roads and districts": [
    [
      shape("Point", "[2.35, 48.85]"),
      shape("LineString", "[[2.35, 48.85], [2.351, 48.85]]"),
      shape("Polygon", "[[[2.35, 48.85], [2.37, 48.85], [2.37, 48.87], [2.35, 48.85]]]"),
    ],
    ["other"],
    { "not nightlife": 2 },
  ],
  "a directory's categories": [
    csv(
      "Main Category",
      "Tiki Bars",
      "SPEAKEASIES",
      "Dance Clubs",
      "hookah_bar",
      "Gay Bar",
      "Jazz Club",
      "music_venue",
      "Juice Bar",
      "Barber",
      "Golf Club",
      "Airport Lounge",
    ),
    ["pub", "cocktail_bar", "nightclub", "lounge", "pub lgbtq", "other jazz", "other live"],
    { "not nightlife": 4 },
  ],
  "Foursquare's places": [
    csv(
      "date_closed;fsq_category_labels",
      ";[Retail > Florist, Dining and Drinking > Bar > Lounge]",
      "2020-05-01;[Dining and Drinking > Bar]",
      "43952;[Dining and Drinking > Bar]",
      ";[Retail > Pharmacy]",
      ";[]",
      ";",
    ),
    ["lounge"],
    { closed: 2, "not nightlife": 3 },
  ],
  "OpenStreetMap's tags for music and clientele": [
    overpass(
      { amenity: "bar", "lgbtq:women": "primary", live_music: "yes" },
      { amenity: "bar", lgbtq: "welcome", live_music: "no" },
      { amenity: "bar", gay: "yes", "music:genre": "jazz;salsa" },
      { amenity: "nightclub", music_genre: "Techno;house" },
    ),
    ["pub live lgbtq", "pub", "pub jazz latin lgbtq", "techno_club techno house"],
    {},
  ],
};

for (const [name, [content, venues, skipped]] of Object.entries(FILES)) {
  test(`takes the nightlife from ${name}`, async (t) => {
    const bench = await createWorkbench(t);
    const result = await bench.importVenues(content);

    assert.deepEqual([(await bench.venues()).map(describe), result.skipped], [venues, skipped]);
  });
}

test("reads Overture's nested places, and never takes an object for a name", async (t) => {
  const bench = await createWorkbench(t);
  const place = (name, category, status) =>
    feature(
      {
        type: "place",
        names: { primary: name },
        categories: { primary: category },
        addresses: [{ freeform: "3 Quai Neuf" }],
        operating_status: status,
      },
      { type: "Point", coordinates: [2.35, 48.85] },
    );
  const places = [
    place("Le Phare", "dance_club", "open"),
    place("Le Quai", "bar", "permanently_closed"),
    place("Le Pain", "bakery"),
    feature({ names: { primary: "Le Flou" } }, { type: "Point", coordinates: [2.35, 48.85] }),
  ];

  await assert.rejects(bench.importVenues(places, { column: [["name", "names"]] }), /no name: 2/);
  await bench.importVenues(places);

  const venues = (await bench.venues()).map(({ name, kind, address }) => [name, kind, address]);
  assert.deepEqual(
    [venues, (await bench.city()).credits],
    [[["Le Phare", "nightclub", "3 Quai Neuf"]], []],
  );
});

test("credits OpenStreetMap for an export that has its tags but not its ids", async (t) => {
  const bench = await createWorkbench(t);
  const bar = feature(
    { amenity: "pub", name: "Le Phare" },
    { type: "Point", coordinates: [2.35, 48.85] },
  );
  await bench.importVenues(`\x1e${JSON.stringify(bar)}\n`);

  assert.deepEqual((await bench.city()).credits, ["© OpenStreetMap contributors"]);
});
