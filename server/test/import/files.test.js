import assert from "node:assert/strict";
import { test } from "node:test";
import { gzipSync } from "node:zlib";
import iconv from "iconv-lite";
import { createWorkbench, feature, lines } from "./support.js";

// One table that serves both importers.
const HEADERS = ["name", "number", "street", "postcode", "lat", "lon"];
const ROWS = [
  ["Cœur à 2€", "12", "Rue Réaumur", "75002", "48.85", "2.35"],
  ["Chez Zoé", "3", "Quai Neuf", "75010", "48.86", "2.36"],
];
const table = (separator, rows = [HEADERS, ...ROWS]) =>
  lines(...rows.map((row) => row.join(separator)));
const CSV = table(",");
const OBJECTS = ROWS.map((row) => Object.fromEntries(row.map((cell, at) => [HEADERS[at], cell])));
const FEATURES = OBJECTS.map(({ lat, lon, ...properties }) =>
  feature(properties, { type: "Point", coordinates: [Number(lon), Number(lat)] }),
);
const GEOJSON = JSON.stringify({ type: "FeatureCollection", features: FEATURES });
const MEGABYTE = 1024 * 1024;

const SAME_AS_CLEAN = {
  tabs: [table("\t")],
  "bars and padding": [table(" | ")],
  "semicolons and decimal commas": [table(";").replaceAll(".", ",")],
  "quoted decimal commas": [CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
  "a title and empty rows": [
    `[Draft] Bars, 2027\n\nsep=;\n${table(";").replaceAll("\n", "\n;;\n")}`,
  ],
  "headers in capitals": [table(",", [HEADERS.map((name) => ` ${name.toUpperCase()}`), ...ROWS])],
  "labels formatted as numbers": [CSV.replace("75002", "75 002").replace(",12,", ",12.0,")],
  "Windows line ends and a BOM": [`\ufeff${CSV.replaceAll("\n", "\r\n")}`],
  "old Mac line ends": [CSV.replaceAll("\n", "\r")],
  "full-width digits": [CSV.replace("48.85", "４８.８５")],
  "decomposed accents": [CSV.normalize("NFD")],
  "UTF-16": [iconv.encode(table("\t"), "utf-16le", { addBOM: true })],
  "big-endian UTF-16 JSON": [iconv.encode(GEOJSON, "utf-16be", { addBOM: true })],
  "a named code page": [iconv.encode(CSV, "windows-1252"), { encoding: "cp1252" }],
  "a named column": [CSV.replace("street", "Axe"), { column: [["street", "AXE"]] }],
  "mislabelled axes put right": [
    CSV.replace("lat,lon", "lon,lat"),
    { column: Object.entries({ lat: "lon", lon: "lat" }) },
  ],
  gzip: [gzipSync(CSV)],
  "gzipped GeoJSON": [gzipSync(GEOJSON)],
  "a feature per line": [lines(...FEATURES.map((one) => JSON.stringify(one)))],
  "a list of objects": [OBJECTS],
  "a position as an object": [
    OBJECTS.map(({ lat, lon, ...row }) => ({ ...row, geo_point_2d: { lon, lat } })),
  ],
  "Opendatasoft's records": [
    { records: OBJECTS.map((fields) => ({ recordid: fields.name, fields })) },
  ],
  "a named path": [
    OBJECTS.map(({ street, ...row }) => ({ ...row, on: [{ axis: street }] })),
    { column: [["street", "on.0.axis"]] },
  ],
};

const REFUSED = {
  PBF: [Buffer.from("\0\0\0\r\n\tOSMHeader\x18"), /OpenStreetMap PBF.*osmium export/],
  "gzipped OSM XML": [
    gzipSync('<?xml version="1.0"?>\n<osm version="0.6">'),
    /OpenStreetMap XML.*osmium/,
  ],
  xlsx: [Buffer.from("PK\x03\x04\x14\0[Content_Types].xml"), /xlsx.*Save it as CSV/],
  zip: [Buffer.from("PK\x03\x04\x14\0bars.csv"), /zip archive.*Unzip/],
  "a key that JSON lacks": [
    JSON.stringify(OBJECTS).replaceAll('"lat"', '"north"'),
    /--column lat=HEADER.*has: name, number/,
  ],
  "an empty file": ["", /is empty/],
  "only a header": [lines(HEADERS.join(",")), /has no rows/],
  "an unnamed code page": [iconv.encode(CSV, "windows-1252"), /not UTF-8.*--encoding/],
  "UTF-16 without a BOM": [iconv.encode("name,lat", "utf-16le"), /not UTF-8.*--encoding/],
  "an unknown encoding": [CSV, /--encoding klingon is unknown/, { encoding: "klingon" }],
  "swapped axes": [CSV.replace("lat,lon", "lon,lat"), /Latitude and longitude are swapped/],
  "another city": [CSV, /No row is usable in Kyiv \(outside the city: 2\)/, { cityId: "kyiv" }],
  "a missing column": [CSV.replace("lat", "north"), /--column lat=HEADER.*has: name, number/],
  "a --column that is absent": [CSV, /no column "Axe"/, { column: [["street", "Axe"]] }],
  "a --column that JSON lacks": [GEOJSON, /no column "Axe"/, { column: [["street", "Axe"]] }],
  "a --column for no field": [CSV, /no field "colour"/, { column: [["colour", "name"]] }],
  "shifted cells": [CSV.replace("48.86", "48,86"), /Row 3 has more cells than the header/],
  "an open quote": [CSV.replace("Chez", '"Chez'), /Row 3 has a quote/],
  "a cut gzip": [gzipSync(CSV).subarray(0, -10), /gzip file is damaged/],
  "cut JSON": [GEOJSON.slice(0, -2), /not valid JSON/],
  "broken JSON": [GEOJSON.replace("}]}", "},]}"), /^The file is not valid JSON: Unexpected/],
  "deep JSON": ["[".repeat(100_000), /nested more than 32/],
  "an endless row": [`${CSV}"${"x".repeat(5 * MEGABYTE)}`, /over the limit of 4 MB/],
  "an Overpass time-out": [{ elements: [], remark: "runtime error: timed out" }, /cut this export/],
};

async function contentsOf(bench) {
  const venues = await bench.venues();
  const found = await Promise.all(
    ["12 rue Réaumur", "3 quai Neuf"].map((one) => bench.geocode(one)),
  );
  return { venues, points: found.flatMap(({ candidates }) => candidates) };
}

test("a file as people save it gives the same as a clean one", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(CSV);
  await bench.importAddresses(CSV);
  const clean = await contentsOf(bench);
  assert.equal(clean.venues[0].name, "Cœur à 2€");
  assert.deepEqual(clean.points[0], {
    address: "12 Rue Réaumur, 75002",
    lat: 48.85,
    lon: 2.35,
    differs: [],
  });
  for (const [name, [content, options]] of Object.entries(SAME_AS_CLEAN)) {
    await t.test(name, async () => {
      const { unchanged, skipped } = await bench.importVenues(content, options);
      const addresses = await bench.importAddresses(content, options);
      assert.deepEqual([unchanged, skipped, addresses.skipped], [2, {}, {}]);
      assert.deepEqual(await contentsOf(bench), clean);
    });
  }
});

test("a file that cannot be read names the cause and changes nothing", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importAddresses(CSV.replace("48.85", "48.84"));
  const before = await contentsOf(bench);
  for (const [name, [content, message, options]] of Object.entries(REFUSED)) {
    await t.test(name, async () => {
      await assert.rejects(bench.importVenues(content, options), { message });
      await assert.rejects(bench.importAddresses(content, options), { message });
      assert.deepEqual(await contentsOf(bench), before);
    });
  }
});

test("a small archive that unzips past the limit is refused", async (t) => {
  const bench = await createWorkbench(t);
  const megabyte = gzipSync("\n".repeat(MEGABYTE));
  const archive = Buffer.concat([gzipSync(CSV), ...Array(501).fill(megabyte)]);
  await assert.rejects(bench.importVenues(archive), /over the limit of 100 MB/);
  await assert.rejects(bench.importAddresses(archive), /over the limit of 500 MB/);
});

test("letters, quotes and line ends survive the seams of a long file", async (t) => {
  const bench = await createWorkbench(t);
  const name = (at) => `Ніч "${at}", ${"ї".repeat(at % 60)}!`;
  const row = (at) => `${50.4 + at / 50_000},30.5,"${name(at).replaceAll('"', '""')}"\r\n`;
  const numbers = [...Array(4000).keys()];
  await bench.importVenues(`lat,lon,назва\r\n${numbers.map(row).join("")}`, { cityId: "kyiv" });
  const names = (await bench.venues("kyiv")).map((venue) => venue.name);
  assert.deepEqual(names, numbers.map(name));
});
