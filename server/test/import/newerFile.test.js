import assert from "node:assert/strict";
import { test } from "node:test";
import { venueInput } from "#domain/inputs.js";
import { readLiveCity } from "../../cities/queries.js";
import { importVenues } from "../../import/venues/importVenues.js";
import { createVenue, editVenue, selectVenues } from "../../venues/queries.js";
import { venueOfRow } from "../../venues/rows.js";
import { startOnFormat002 } from "../support/oldDatabase.js";
import { NOW, createWorkbench, lines } from "./support.js";

const BARS = ["Le Phare", "Le Quai", "La Tour", "Le Pont", "Le Saint-Amour"].map(
  (name, at) => `${name},bar,48.8${at},2.35,Fr 18:00-02:00`,
);
const fileOf = (...rows) => lines("name,kind,lat,lon,opening_hours", ...rows);
const FIRST = fileOf(...BARS);

async function loadedCity(t, content = FIRST) {
  const bench = await createWorkbench(t);
  await bench.importVenues(content);
  const named = async (name) => (await bench.venues()).find((venue) => venue.name === name);
  const namesWith = async (status) =>
    (await bench.venues()).filter((venue) => venue.status === status).map((venue) => venue.name);
  async function edit(name, changes) {
    const { id, updatedAt } = await named(name);
    return editVenue(bench.db, id, { updatedAt, ...changes }, NOW);
  }
  return { ...bench, named, namesWith, edit };
}

test("a file that blanks over a fifth of the hours is refused unless forced", async (t) => {
  const city = await loadedCity(t);
  const before = await city.venues();
  const blank = FIRST.replaceAll("Fr 18:00-02:00", "");

  await assert.rejects(city.importVenues(blank), /lose 5 of 5 venues' hours.*--force/);
  assert.deepEqual(await city.venues(), before);
  assert.equal((await city.importVenues(FIRST.replace("Fr 18:00-02:00", ""))).updated, 1);
  assert.equal((await city.importVenues(blank, { force: true })).updated, 4);
});

test("venues that left the file are counted, archived on request, and back when it has them", async (t) => {
  const city = await loadedCity(t);
  await createVenue(
    city.db,
    venueInput.parse({ ...(await city.named("Le Quai")), name: "Chez Nous" }),
    NOW,
  );
  const newer = fileOf(BARS[0].replace("Fr 18:00-02:00", "closed"), ...BARS.slice(1));

  assert.equal((await city.importVenues(newer)).missing, 1);
  await assert.rejects(
    city.importVenues(fileOf(BARS[0]), { archiveMissing: true }),
    /4 of 6 venues/,
  );
  assert.deepEqual(await city.namesWith("archived"), []);

  await city.importVenues(newer, { archiveMissing: true });
  assert.deepEqual(await city.namesWith("archived"), ["Le Phare"]);
  await city.importVenues(FIRST);
  assert.deepEqual(await city.namesWith("archived"), []);

  await city.importVenues(newer, { archiveMissing: true });
  await city.edit("Le Phare", { status: "active" });
  assert.equal((await city.importVenues(newer, { archiveMissing: true })).archived, 0);
});

test("without ids, a renamed bar keeps its venue and a respelt archived one stays archived", async (t) => {
  const city = await loadedCity(t);
  const { id } = await city.named("Le Phare");
  await city.edit("Le Saint-Amour", { status: "archived" });

  const { added } = await city.importVenues(
    FIRST.replace("Le Phare", "Zinc").replace("Le Saint-Amour", "Bar St Amour"),
  );

  assert.deepEqual([added, (await city.named("Zinc")).id], [0, id]);
  assert.deepEqual(await city.namesWith("archived"), ["Bar St Amour"]);
});

const UPSTAIRS = BARS[0].replace("Le Phare", "L'Étage");
const NEW_BARS = {
  "beside the old one": [fileOf(UPSTAIRS, ...BARS), 1],
  "in a file of its own": [fileOf(UPSTAIRS), 1],
  "with a similar name, in a file of its own": [fileOf(BARS[0].replace("Le Phare", "La Phase")), 1],
  "with a similar name and another kind": [
    FIRST.replace("Le Phare,bar", "Phare Club,nightclub"),
    1,
  ],
  "of another kind": [FIRST.replace("Le Phare,bar", "L'Étage,nightclub"), 1],
  "with a second newcomer": [
    fileOf(UPSTAIRS, UPSTAIRS.replace("L'Étage", "La Cave"), ...BARS.slice(1)),
    2,
  ],
};

for (const [name, [content, count]] of Object.entries(NEW_BARS)) {
  test(`a bar at another's address is a new venue when it comes ${name}`, async (t) => {
    const city = await loadedCity(t);
    const { added, updated } = await city.importVenues(content);

    assert.deepEqual([added, updated], [count, 0]);
  });
}

test("an open end closes when the venue's kind usually does, whoever chose the kind", async (t) => {
  const content = fileOf("Le Phare,nightclub,48.85,2.35,Fr 19:00+");
  const city = await loadedCity(t, content);
  const until = (close) => [{ weekday: 5, open: "19:00", close, openEnd: true }];

  assert.deepEqual((await city.named("Le Phare")).openingHours, until("06:00"));
  assert.deepEqual((await city.edit("Le Phare", { kind: "pub" })).openingHours, until("02:00"));
  assert.equal((await city.importVenues(content)).unchanged, 1);
});

test("over a database of format 002, hours are corrected and curators' work is kept", async (t) => {
  const [{ db }, bench] = [await startOnFormat002(t), await createWorkbench(t)];
  const file = await bench.save(
    fileOf(
      "Le Merle,pub,48.8532,2.3692,Fr 17:00-02:00",
      'La Grive,bar,48.8541,2.3701,"We-Sa 19:00-24:00; Th-Su 00:00-03:00"',
      "Le Geai,bar,48.855,2.371,",
    ),
  );
  const read = async () => (await selectVenues(db, "paris").execute()).map(venueOfRow);
  const withoutHours = (venues) =>
    venues.map((venue) => ({ ...venue, openingHours: [], updatedAt: "" }));
  const before = await read();

  const { added, updated } = await importVenues(db, await readLiveCity(db, "paris"), file, {
    now: NOW,
  });

  const after = await read();
  assert.deepEqual([added, updated, withoutHours(after)], [0, 1, withoutHours(before)]);
  assert.deepEqual(
    after.find((venue) => venue.name === "La Grive Dorée").openingHours,
    [3, 4, 5, 6].map((weekday) => ({ weekday, open: "19:00", close: "03:00" })),
  );
});
