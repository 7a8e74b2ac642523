import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbench, lines } from "./support.js";

const REGISTERS = {
  "France's BAN": [
    "paris",
    "numero;rep;nom_voie;code_postal;x;y;lon;lat\n4;bis;Rue Neuve;75001;650852.91;6862571.27;2.33;48.86",
    "4 bis Rue Neuve, 75001",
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
  const counts = await bench.importAddresses(
    lines(
      "number,street,lat,lon",
      ...["1,Rue Neuve,48.85,2.35", "1,Rue Neuve,48.85,2.35", "2,RUE NEUVE,48.851,2.35"],
      ...[",Rue Neuve,48.85,2.35", "3,,48.85,2.35", "4,Rue Neuve,,", "5,Rue Neuve,45.7,4.8"],
    ),
  );
  assert.deepEqual(counts, {
    imported: 2,
    streets: 1,
    skipped: {
      duplicate: 1,
      "no number": 1,
      "no street": 1,
      "no position": 1,
      "outside the city": 1,
    },
  });
});
