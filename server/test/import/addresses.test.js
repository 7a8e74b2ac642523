import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbench, lines } from "./support.js";

const REGISTERS = {
  "France's BAN": [
    "paris",
    "numero;rep;nom_voie;code_postal;x;y;lon;lat\n4;bis;Rue Neuve;75001;650852.91;6862571.27;2.33;48.86",
    "4 bis Rue Neuve, 75001",
  ],
  "France's BAL": [
    "strasbourg",
    "voie_nom;numero;suffixe;position;long;lat\nQuai Bas;7;ter;entrée;7.75;48.58",
    "7 ter Quai Bas",
  ],
  OpenAddresses: [
    "san-francisco",
    "LON,LAT,NUMBER,STREET,UNIT,CITY,POSTCODE\n-122.42,37.77,15,OAK ST,2,,94102",
    "15 OAK ST, 94102",
  ],
  "San Francisco's EAS": [
    "san-francisco",
    "ADDRESS,ADDR_NUM,ADDR_N_SFX,ST_NAME,ST_TYPE,LONGITUDE,LATITUDE\n9 A 07TH ST,9,A,07TH,ST,-122.41,37.78",
    "9 A 07TH ST",
  ],
  "Los Angeles's register": [
    "los-angeles",
    "HSE_NBR,HSE_FRAC_NBR,HSE_DIR_CD,STR_NM,STR_SFX_CD,LAT,LON\n10250,1/2,W,PALM,DR,34.1,-118.39",
    "10250 1/2 W PALM DR",
  ],
  "OpenStreetMap's tags": [
    "kyiv",
    "@lat\t@lon\taddr:street\taddr:housenumber\n50.45\t30.52\tвулиця Хрещатик\t22-А",
    "вулиця Хрещатик, 22-А",
  ],
  "one cell": ["paris", 'Adresse;Position\n"8 ter rue Haute, Paris";48,86 2,33', "8 ter rue Haute"],
};

for (const [name, [cityId, content, address]] of Object.entries(REGISTERS)) {
  test(`reads the columns of ${name}`, async (t) => {
    const bench = await createWorkbench(t);
    await bench.importAddresses(content, { cityId });
    const { candidates } = await bench.geocode(address, cityId);
    assert.equal(candidates[0].address, address);
  });
}

test("counts addresses, streets and skipped rows", async (t) => {
  const bench = await createWorkbench(t);
  const { imported, streets, skipped } = await bench.importAddresses(
    lines(
      "number,street,lat,lon",
      ...["1,Rue Neuve,48.85,2.35", "1,Rue Neuve,48.85,2.35", "2,RUE NEUVE,48.851,2.35"],
      ...[",Rue Neuve,48.85,2.35", "3,,48.85,2.35", "4,Rue Neuve,,", "5,Rue Neuve,45.7,4.8"],
    ),
  );
  assert.deepEqual(
    { imported, streets, skipped },
    {
      imported: 2,
      streets: 1,
      skipped: {
        duplicate: 1,
        "no number": 1,
        "no street": 1,
        "no position": 1,
        "outside the city": 1,
      },
    },
  );
});

test("reads Kyiv's addresses from one cell", async (t) => {
  const bench = await createWorkbench(t);
  const cells = {
    "вулиця Липова, 9 В": "вулиця Липова, 9 В",
    "вулиця Липова, 1-3/5": "вулиця Липова, 1-3/5",
    "вулиця Липова 10А/2": "вулиця Липова, 10А/2",
    "Осокорки, вулиця Садова, 21": "вулиця Садова, 21",
    "01001, м. Київ, вулиця Садова, буд. 4": "вулиця Садова, 4",
    "вулиця Липова 12, 2 поверх": "вулиця Липова, 12",
    "Осокорки, 136-та Садова вулиця, б. 7": "136-та Садова вулиця, 7",
    "8 Березня вулиця, 5": "8 Березня вулиця, 5",
  };
  const rows = Object.keys(cells).map((cell) => `${cell};50.45;30.52`);
  await bench.importAddresses(lines("адреса;lat;lon", ...rows), { cityId: "kyiv" });

  for (const address of Object.values(cells)) {
    assert.equal((await bench.geocode(address, "kyiv")).candidates[0]?.address, address);
  }
});

test("a file with far fewer addresses replaces the city's only by force", async (t) => {
  const bench = await createWorkbench(t);
  const fileOf = (count) =>
    lines(
      "number,street,lat,lon",
      ...Array.from({ length: count }, (_, at) => `${at + 1},Rue Neuve,48.85,2.35`),
    );
  const nearestToTen = async () => (await bench.geocode("10 rue Neuve")).candidates[0].address;
  await bench.importAddresses(fileOf(10));

  await assert.rejects(bench.importAddresses(fileOf(7)), /lose 3 of 10 addresses.*--force/);
  assert.match((await bench.importAddresses(fileOf(7), { dryRun: true })).objection, /3 of 10/);
  assert.equal(await nearestToTen(), "10 Rue Neuve");

  await bench.importAddresses(fileOf(8));
  assert.equal(await nearestToTen(), "8 Rue Neuve");
  await bench.importAddresses(fileOf(1), { force: true });
  assert.equal(await nearestToTen(), "1 Rue Neuve");
});
