import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { replaceAddresses } from "../../geocoder/store.js";
import { createWorkbench } from "../import/support.js";

const STREETS = {
  paris: [
    ["Boulevard Saint-Germain", "75005", "10", "11", "12", "12 bis", "12 t", "14", "40"],
    ["Rue du Faubourg Saint-Denis", "75010", "5"],
    ["Rue Réaumur", "75002", "55"],
    ["Quai de Paris", "", "5"],
    ["Rue du 8 Mai 1945", "", "3"],
    ["Rue La Fayette", "", "1"],
    ["Rue Oberkampf", "", "9"],
    ["Rue Moret", "", "2"],
    ["Rue François Ier", "", "64"],
    ["Rue de l'Église", "75015", "7"],
    ["Rue de l'Église", "92200", "7"],
  ],
  "los-angeles": [
    ["W 07TH ST", "90017", "600"],
    ["E 07TH ST", "90014", "600"],
    ["N AVENUE 54", "", "120"],
    ["VENTURA BLVD", "91604", "12345"],
    ["E ST", "", "100"],
    ["OFARRELL ST", "", "20"],
    ["VAN NESS AVE", "", "30"],
  ],
  kyiv: [
    ["вулиця Хрещатик", "", "22", "22-А", "7/11"],
    ["вулиця Петра Сагайдачного", "", "10"],
    ["Велика Васильківська вулиця", "", "5"],
    ["Солом'янська площа", "", "2", "10-16", "18"],
    ["вулиця Шота Руставелі", "", "3"],
    ["вул. І. Франка", "", "9"],
    ["бульвар Тараса Шевченка", "", "4"],
  ],
};

const GERMAIN = (number) => `${number} Boulevard Saint-Germain, 75005`;

// What is typed, and the best candidate; undefined where any point would be a wrong one.
const ANSWERS = {
  paris: [
    ["12 BD ST GERMAIN", GERMAIN(12)],
    ["12, boulevard Saint Germain, 75006 Paris, France", GERMAIN(12)],
    ["Le Phare, 12 bd. St-Germain Paris 5e", GERMAIN(12)],
    ["12bis bd saint-germain", GERMAIN("12 bis")],
    ["12 B bd saint-germain", GERMAIN("12 bis")],
    ["12 ter bd saint-germain", GERMAIN("12 t")],
    ["10-12 bd saint-germain", GERMAIN(10)],
    ["bd saint-germain 14", GERMAIN(14)],
    ["36 bd saint-germain", GERMAIN(40)],
    ["9 bd saint-germain", GERMAIN(11)],
    ["boulevard Saint-Germain", GERMAIN("12 bis")],
    ["5 r. du Fbg St Denis", "5 Rue du Faubourg Saint-Denis, 75010"],
    ["55 reaumur 75002", "55 Rue Réaumur, 75002"],
    ["5 quai de Paris Paris", "5 Quai de Paris"],
    ["rue du 8 mai 1945", "3 Rue du 8 Mai 1945"],
    ["1 rue Lafayette", "1 Rue La Fayette"],
    ["9 rue Oberkamf", "9 Rue Oberkampf"],
    ["64 rue François 1er", "64 Rue François Ier"],
    ["7 rue de l’eglise 92200 Neuilly", "7 Rue de l'Église, 92200"],
    ["5 rue Saint-Denis", undefined],
    ["55 avenue Réaumur", undefined],
    ["2 rue Morel", undefined],
    ["55 rue Réaumur, 69001 Lyon", undefined],
    ["5 rue Inconnue, Paris", undefined],
    ["12 rue", undefined],
  ],
  "los-angeles": [
    ["600 West Seventh Street, Los Angeles, CA 90017", "600 W 07TH ST, 90017"],
    ["600 E 7th St Los Angeles CA", "600 E 07TH ST, 90014"],
    ["600 7th St #210, 90014-1234", "600 E 07TH ST, 90014"],
    ["120 North Avenue 54", "120 N AVENUE 54"],
    ["12345 Ventura Boulevard Suite 3, Studio City", "12345 VENTURA BLVD, 91604"],
    ["100 E Street", "100 E ST"],
    ["20 O'Farrell St.", "20 OFARRELL ST"],
    ["600 W 8th St", undefined],
    ["30 South Van Ness Ave", undefined],
  ],
  kyiv: [
    ["вул. Хрещатик, 22", "вулиця Хрещатик, 22"],
    ["01001, м. Київ, ВУЛ.ХРЕЩАТИК, буд. 22а, кв. 5", "вулиця Хрещатик, 22-А"],
    ["Хрещатик 7/11 Київ", "вулиця Хрещатик, 7/11"],
    ["22 Хрещатик, Kyiv", "вулиця Хрещатик, 22"],
    ["вул. Сагайдачного, 10", "вулиця Петра Сагайдачного, 10"],
    ["вул. Велика Васильківська 5", "Велика Васильківська вулиця, 5"],
    ["пл. Соломʼянська, 2", "Солом'янська площа, 2"],
    ["б-р Шевченка, 4", "бульвар Тараса Шевченка, 4"],
    ["вул. П. Сагайдачного, 10", "вулиця Петра Сагайдачного, 10"],
    ["бульв. Шевченка Т.Г., 4", "бульвар Тараса Шевченка, 4"],
    ["вул. В.Васильківська, 5", "Велика Васильківська вулиця, 5"],
    ["вул. Ш. Руставелі, 3", "вулиця Шота Руставелі, 3"],
    ["вулиця Івана Франка, 9", "вул. І. Франка, 9"],
    ["Солом'янська площа, 16", "Солом'янська площа, 10-16"],
    ["вул. Павла Сагайдачного, 10", undefined],
    ["вул. М. Васильківська, 5", undefined],
    ["вул. Васильківська, 5", undefined],
    ["пров. Хрещатик, 22", undefined],
  ],
};

async function benchWithStreets(t) {
  const bench = await createWorkbench(t);
  for (const [cityId, streets] of Object.entries(STREETS)) {
    const points = streets.flatMap(([street, postcode, ...numbers], at) =>
      numbers.map((number) => ({ number, street, postcode, lat: at, lon: parseInt(number) / 1e4 })),
    );
    await replaceAddresses(bench.db, cityId, points);
  }
  return bench;
}

test("finds addresses as people type them, and nothing for a street that it lacks", async (t) => {
  const bench = await benchWithStreets(t);
  for (const [cityId, answers] of Object.entries(ANSWERS)) {
    for (const [typed, best] of answers) {
      await t.test(typed, async () => {
        const { addressesLoaded, candidates } = await bench.geocode(typed, cityId);
        assert.deepEqual([addressesLoaded, candidates[0]?.address], [true, best]);
      });
    }
  }
});

test("offers every exact match, or else the five nearest numbers", async (t) => {
  const bench = await benchWithStreets(t);
  const offered = async (typed) =>
    (await bench.geocode(typed)).candidates.map((one) => one.address);
  assert.deepEqual(await offered("14 bd St-Germain"), [GERMAIN(14)]);
  assert.deepEqual(await offered("16 bd St-Germain"), [14, 12, "12 bis", "12 t", 10].map(GERMAIN));
  assert.equal((await offered("7 rue de l'Église")).length, 2);
});

test("says when a city has no addresses", async (t) => {
  const bench = await benchWithStreets(t);
  const answer = await bench.geocode("55 rue Réaumur", "strasbourg");
  assert.deepEqual(answer, { addressesLoaded: false, candidates: [] });
});

test("any text gets an answer, and case, spacing and the city's name never change it", async (t) => {
  const bench = await benchWithStreets(t);
  const word = fc.constantFrom(..."12 55 bis rue bd st de germain réaumur moret".split(" "));
  const address = fc.array(word, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(
    address,
    fc.string({ unit: "binary" }),
    async (words, noise) => {
      const shouted = ` ${words.join("  ").toUpperCase()}, Paris`;
      assert.deepEqual(await bench.geocode(shouted), await bench.geocode(words.join(" ")));
      assert.ok((await bench.geocode(noise)).candidates.length <= 5);
    },
  );
  await fc.assert(property, { seed: 7, numRuns: 150 });
});

test("says how a candidate differs from what was typed", async (t) => {
  const bench = await benchWithStreets(t);
  for (const [typed, differs, cityId] of [
    ["12 bd St-Germain, 75005 Paris 5e, France", []],
    ["600 W 7th St #2, Los Angeles, CA", [], "los-angeles"],
    ["м. Київ, вул. Хрещатик, 22", [], "kyiv"],
    ["220 bd St-Germain", ["number"]],
    ["rue Moret", ["number"]],
    ["9 rue Oberkamf", ["street"]],
    ["55 rue Réaumur, 75003", ["postcode"]],
    ["55 rue Réaumur, Montreuil", ["town"]],
    ["Бровари, вул. Хрещатик, 22", ["town"], "kyiv"],
  ]) {
    assert.deepEqual((await bench.geocode(typed, cityId)).candidates[0].differs, differs, typed);
  }
});
