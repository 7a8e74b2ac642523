import assert from "node:assert/strict";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { metresBetween } from "#domain/geo.js";
import { venueInput } from "#domain/inputs.js";
import { parseOpeningHours } from "../../import/hours/openingHours.js";
import { createWorkbench } from "./support.js";

const FOLDER = process.env.NIGHTLIFE_SAMPLE_DATA;
const skip = !FOLDER && "NIGHTLIFE_SAMPLE_DATA does not name a folder of real exports";

async function load(bench, what, name, cityId, ...options) {
  const file = path.join(FOLDER, what, name);
  const { code, stdout, stderr } = await bench.run(what, file, "--city", cityId, ...options);
  assert.equal(code, 0, stderr);
  return stdout;
}

test(
  "Paris's bars load, and 95% of their addresses geocode to within 50 m",
  { skip },
  async (t) => {
    const bench = await createWorkbench(t);
    const loadBars = () => load(bench, "venues", "paris-osm-fr-bars.csv", "paris", "--kind", "pub");
    await loadBars();
    assert.match(await loadBars(), /Added: 0\nUpdated: 0\n/);
    const bars = await bench.venues();
    assert.ok(bars.length >= 1340, `${bars.length} bars`);
    assert.ok(bars.filter((bar) => bar.openingHours.length > 0).length >= 277);
    assert.deepEqual((await bench.city()).credits, ["© OpenStreetMap contributors"]);

    const stdout = await load(bench, "addresses", "paris-ban-adresses-75.csv.gz", "paris");
    assert.match(stdout, /Addresses: 158,048/);
    const numbered = bars.filter((bar) => /^\d/.test(bar.address));
    let near = 0;
    for (const bar of numbered) {
      const [best] = (await bench.geocode(bar.address)).candidates;
      if (best && metresBetween(best, bar) <= 50) near++;
    }
    t.diagnostic(`${near} of ${numbered.length} addresses within 50 m`);
    assert.ok(numbered.length >= 440 && near / numbered.length >= 0.95);
  },
);

for (const [name, cityId, count, credits] of [
  ["strasbourg-osm-fr-bars.csv", "strasbourg", 115, 1],
  ["san-francisco-abc-bar-licences.csv", "san-francisco", 405, 0],
  ["los-angeles-osm-2012.csv", "los-angeles", 19, 1],
]) {
  test(`${name} gives ${count} valid venues`, { skip }, async (t) => {
    const bench = await createWorkbench(t);
    await load(bench, "venues", name, cityId);
    const venues = (await bench.venues(cityId)).map((venue) => venueInput.parse(venue));
    assert.deepEqual([venues.length, (await bench.city(cityId)).credits.length], [count, credits]);
  });
}

for (const [name, cityId, typed, found] of [
  ["san-francisco-eas-excerpt.csv", "san-francisco", "27 Octavia Street", "27 OCTAVIA ST"],
  ["los-angeles-city-addresses-sample.csv", "los-angeles", "8686 Edwin Drive", "8686 W EDWIN DR"],
]) {
  test(`${name} knows ${typed}`, { skip }, async (t) => {
    const bench = await createWorkbench(t);
    await load(bench, "addresses", name, cityId);
    const { candidates } = await bench.geocode(typed, cityId);
    assert.equal(candidates[0].address.split(",")[0], found);
  });
}

test("94% of the ways in which France's bars write their hours are read", { skip }, async () => {
  const list = await readFile(path.join(FOLDER, "venues", "opening-hours-france.txt"), "utf8");
  const texts = list.trim().split("\n");

  assert.ok(texts.filter(parseOpeningHours).length / texts.length >= 0.94);
});
