import assert from "node:assert/strict";
import { test } from "node:test";
import { venueInput } from "#domain/inputs.js";
import { createWorkbench, feature, lines } from "./support.js";

const OSM_CREDIT = "© OpenStreetMap contributors";
const placeOf = ({ name, lat, lon }) => [name, +lat.toFixed(5), +lon.toFixed(5)];

test("reads every field of a venue, and the result is one that a curator could save", async (t) => {
  const bench = await createWorkbench(t);
  const counts = await bench.importVenues(
    lines(
      "Name,Kind,Lat,Lng,Address,Opening hours,musicStyles,Dress code,Clientele",
      'Le Phare,Techno club,48.85,2.35,"3 Quai Neuf, Paris",Fr 23:00-06:00,Techno; hip hop,Smart casual,"30+, LGBTQ"',
      "Le Flou,,48.86,2.36,,whenever,polka,,",
    ),
  );
  const [phare, flou] = (await bench.venues()).map((venue) => venueInput.parse(venue));
  assert.deepEqual(phare, {
    ...{ cityId: "paris", name: "Le Phare", kind: "techno_club", lat: 48.85, lon: 2.35 },
    address: "3 Quai Neuf, Paris",
    openingHours: [{ weekday: 5, open: "23:00", close: "06:00" }],
    musicStyles: ["techno", "hip_hop"],
    dressCode: "smart_casual",
    clientele: ["thirty_plus", "lgbtq"],
  });
  const { kind, address, openingHours, musicStyles, dressCode } = flou;
  assert.deepEqual(
    [kind, address, openingHours, musicStyles, dressCode],
    ["other", "", [], [], "none"],
  );
  assert.deepEqual(counts.notes, { "unreadable hours": 1, "unknown traits": 1 });
  assert.deepEqual((await bench.city()).credits, []);
});

test("counts skipped rows by reason", async (t) => {
  const bench = await createWorkbench(t);
  const { added, skipped } = await bench.importVenues(
    lines(
      "name,amenity,lat,lon",
      ...["Le Phare,bar,48.85,2.35", "LE PHARE,bar,48.85001,2.35", "Le Phare,bar,48.86,2.35"],
      ...[" ,bar,48.85,2.35", "NA,bar,48.85,2.35", `${"x".repeat(81)},bar,48.85,2.35`],
      ...["Nulle Part,bar,,", "Zéro,bar,0,0", "Lambert,bar,6862571,650852"],
      ...["Le Lyonnais,bar,45.76,4.83", "À l'Envers,bar,2.35,48.85", "Le Pain,bakery,48.85,2.35"],
    ),
  );
  assert.equal(added, 2);
  assert.deepEqual(skipped, {
    ...{ duplicate: 1, "no name": 2, "name too long": 1, "no position": 2, "not nightlife": 1 },
    ...{ "position not in degrees": 1, "outside the city": 1, "latitude and longitude swapped": 1 },
  });
});

test("maps OpenStreetMap's amenities to kinds, and --kind fills only the gaps", async (t) => {
  const bench = await createWorkbench(t);
  const cases = [
    [{ amenity: "pub" }, "pub"],
    [{ amenity: "biergarten" }, "pub"],
    [{ amenity: "bar", cocktails: "no" }, "pub"],
    [{ amenity: "cafe;bar" }, "pub"],
    [{ amenity: "bar", cocktails: "yes" }, "cocktail_bar"],
    [{ amenity: "bar", "drink:cocktail": "served" }, "cocktail_bar"],
    [{ amenity: "nightclub", cocktails: "yes" }, "nightclub"],
    [{}, "lounge"],
  ];
  const rows = cases.map(([tags], at) => ({ name: `Bar ${at}`, lat: 48.85, lon: 2.35, ...tags }));
  await bench.importVenues(rows, { kind: "lounge" });
  const kinds = (await bench.venues()).map((venue) => venue.kind);
  assert.deepEqual(
    kinds,
    cases.map(([, kind]) => kind),
  );
});

test("reads a position in one cell and the address in other_tags, in both its forms", async (t) => {
  const bench = await createWorkbench(t);
  const content = lines(
    "Geo Point;Nom;Code postal;other_tags",
    '48.85,2.35;Le Phare;75002;"{""addr:housenumber"": ""5"", ""addr:street"": ""Rue Neuve"", ""type"": ""irish""}"',
    'POINT (2.36 48.86);Le Quai;;"""addr:housenumber""=>""7"",""addr:street""=>""Quai Bas"""',
  );
  await bench.importVenues(content, { credit: "City of Paris" });
  await bench.importVenues(content, { credit: "City of Paris" });
  assert.deepEqual(
    (await bench.venues()).map((venue) => [...placeOf(venue), venue.address]),
    [
      ["Le Phare", 48.85, 2.35, "5 Rue Neuve, 75002"],
      ["Le Quai", 48.86, 2.36, "7 Quai Bas"],
    ],
  );
  assert.deepEqual((await bench.city()).credits, [OSM_CREDIT, "City of Paris"]);
});

test("puts GeoJSON lines and areas at their centre", async (t) => {
  const bench = await createWorkbench(t);
  const ring = JSON.parse("[[2.35, 48.85], [2.352, 48.85], [2.352, 48.852], [2.35, 48.85]]");
  const features = [
    feature({ name: "Point", "@id": "node/1" }, { type: "Point", coordinates: [2.3, 48.8, 35] }),
    feature({ name: "Line" }, { type: "LineString", coordinates: ring }),
    feature({ name: "Areas" }, { type: "MultiPolygon", coordinates: [[ring]] }),
    feature({ name: "Nowhere" }, null),
  ];
  const { skipped } = await bench.importVenues({ type: "FeatureCollection", features });
  assert.deepEqual((await bench.venues()).map(placeOf), [
    ["Point", 48.8, 2.3],
    ["Line", 48.851, 2.351],
    ["Areas", 48.851, 2.351],
  ]);
  assert.deepEqual(skipped, { "no position": 1 });
  assert.deepEqual((await bench.city()).credits, [OSM_CREDIT]);
});

test("reads each way in which Overpass gives a position", async (t) => {
  const bench = await createWorkbench(t);
  const low = { lat: 48.85, lon: 2.35 };
  const high = { lat: 48.852, lon: 2.352 };
  const middle = { lat: 48.851, lon: 2.351 };
  const bounds = { minlat: low.lat, minlon: low.lon, maxlat: high.lat, maxlon: high.lon };
  const places = [
    { type: "node", id: 1, ...middle },
    { type: "way", id: 1, center: middle },
    { type: "way", id: 2, geometry: [low, high] },
    { type: "relation", id: 1, bounds },
    { type: "way", id: 3, nodes: [10, 11] },
    { type: "relation", id: 2, members: [{ type: "way", ref: 3 }] },
  ].map((element, at) => ({ ...element, tags: { amenity: "bar", name: `Bar ${at}` } }));
  const corners = [low, high].map((point, at) => ({ type: "node", id: 10 + at, ...point }));
  const { skipped } = await bench.importVenues({ elements: [...places, ...corners] });
  assert.deepEqual(
    (await bench.venues()).map(placeOf),
    places.map(({ tags }) => [tags.name, middle.lat, middle.lon]),
  );
  assert.deepEqual(skipped, {});
  assert.deepEqual((await bench.city()).credits, [OSM_CREDIT]);
});
