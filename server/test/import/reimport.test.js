import assert from "node:assert/strict";
import { test } from "node:test";
import { createVenue, editVenue } from "../../venues/queries.js";
import { NOW, createWorkbench, lines } from "./support.js";

const LATER = { now: NOW + 60_000 };
const HEADER = "id,name,lat,lon,hours";
const tally = ({ added, updated, unchanged }) => [added, updated, unchanged];
const namesOf = async (bench) => (await bench.venues()).map((venue) => venue.name);

const edit = (bench, { id, updatedAt }, changes) =>
  editVenue(bench.db, id, { updatedAt, ...changes }, NOW);

const versionOf = (bench) =>
  bench.db.selectFrom("cities").select("venuesVersion").where("id", "=", "paris").execute();

test("the same file again changes nothing, and a changed one tells running servers", async (t) => {
  const bench = await createWorkbench(t);
  const content = lines(
    HEADER,
    "node/1,Le Phare,48.85,2.35,Fr 18:00-02:00",
    ",Le Quai,48.86,2.36,",
  );
  await bench.importVenues(content);
  const [venues, version] = [await bench.venues(), await versionOf(bench)];
  assert.deepEqual(tally(await bench.importVenues(content, LATER)), [0, 0, 2]);
  assert.deepEqual([await bench.venues(), await versionOf(bench)], [venues, version]);

  const changed = content.replace("Fr 18:00-02:00", "");
  assert.deepEqual(tally(await bench.importVenues(changed, { ...LATER, force: true })), [0, 1, 1]);
  const [phare, quai] = await bench.venues();
  assert.deepEqual([phare.openingHours, Date.parse(phare.updatedAt)], [[], LATER.now]);
  assert.deepEqual(quai, venues[1]);
  assert.notDeepEqual(await versionOf(bench), version);
});

test("a source id follows a venue that is renamed or moved", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(
    lines(HEADER, "node/1,Le Phare,48.85,2.35,", "7,Le Quai,48.86,2.36,", "8,Le Pont,48.87,2.37,"),
  );
  const counts = await bench.importVenues(
    lines(HEADER, "node/1,La Tour,48.8,2.3,", "7,La Rive,48.86,2.36,", "8.0,Le Pont,48.88,2.3,"),
  );
  assert.deepEqual(tally(counts), [0, 3, 0]);
  assert.deepEqual(await namesOf(bench), ["La Tour", "La Rive", "Le Pont"]);
});

test("row numbers, shifted or from another file, overwrite no other venue", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(lines(HEADER, "1,Le Phare,48.85,2.35,", "2,Le Quai,48.8503,2.35,"));
  await bench.importVenues(lines(HEADER, "1,Le Quai,48.8503,2.35,", "2,Le Phare,48.85,2.35,"));
  await bench.importVenues(lines(HEADER, "1,La Tour,48.87,2.3,"));
  assert.deepEqual(await namesOf(bench), ["Le Phare", "Le Quai", "La Tour"]);
});

test("a curator's edits and archiving survive, while other fields follow the file", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(lines(HEADER, ",Le Phare,48.85,2.35,", ",Le Quai,48.86,2.36,"));
  const [phare, quai] = await bench.venues();
  await edit(bench, phare, { name: "Le Grand Phare", lat: 48.87 });
  await edit(bench, quai, { status: "archived" });

  const newer = lines(HEADER, ",Le Phare,48.85,2.3501,Fr 18:00-02:00", ",Le Quai,48.86,2.36,24/7");
  assert.deepEqual(tally(await bench.importVenues(newer)), [0, 2, 0]);
  const [edited, archived] = await bench.venues();
  assert.deepEqual(
    [edited.name, edited.lat, edited.lon, edited.openingHours.length, archived.status],
    ["Le Grand Phare", 48.87, 2.35, 1, "archived"],
  );
  assert.deepEqual(tally(await bench.importVenues(newer)), [0, 0, 2]);
});

test("a venue that a curator made is neither doubled nor changed", async (t) => {
  const bench = await createWorkbench(t);
  const blanks = { address: "", openingHours: [], musicStyles: [], clientele: [] };
  const fields = { cityId: "paris", name: "Le Phare", kind: "lounge", dressCode: "chic" };
  const own = await createVenue(bench.db, { ...blanks, ...fields, lat: 48.85, lon: 2.35 }, NOW);
  const { skipped } = await bench.importVenues(lines(HEADER, ",le phare,48.8501,2.35,24/7"));
  assert.deepEqual([skipped, await bench.venues()], [{ duplicate: 1 }, [own]]);
});

test("a file with fewer columns, or no --kind, erases nothing", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(lines(HEADER, "node/1,Le Phare,48.85,2.35,24/7"), { kind: "pub" });
  const counts = await bench.importVenues(lines("name,lat,lon", "Le Phare,48.85,2.35"));
  assert.deepEqual(tally(counts), [0, 0, 1]);
});

test("two imports at once add each venue once, over several batches", async (t) => {
  const bench = await createWorkbench(t);
  const rows = Array.from({ length: 1500 }, (_, at) => `Bar ${at},${48.8 + at / 20_000},2.35`);
  const content = lines("name,lat,lon", ...rows);
  const [one, other] = await Promise.all([
    bench.importVenues(content),
    bench.importVenues(content),
  ]);
  assert.deepEqual([one.added + other.added, (await bench.venues()).length], [1500, 1500]);
  assert.deepEqual(tally(await bench.importVenues(content, { kind: "pub" })), [0, 1500, 0]);
});
