import assert from "node:assert/strict";
import { test } from "node:test";
import { replaceAddresses, replaceStreets } from "../../geocoder/store.js";
import { createStreetList } from "../../geocoder/streetList.js";
import { createWorkbench } from "../import/support.js";

// Enough to be written in two batches.
const STREET_COUNT = 1500;

function streetsAt(lat) {
  const list = createStreetList();
  for (let at = 1; at <= STREET_COUNT; at++) {
    list.add({ number: "1", street: `Rue ${at}`, lat, lon: 2.35 });
  }
  return list.streets();
}

async function latitudesOfFirstAndLast(bench) {
  const answers = await Promise.all([1, STREET_COUNT].map((at) => bench.geocode(`1 rue ${at}`)));
  return answers.map(({ candidates }) => candidates[0]?.lat);
}

test("an interrupted import leaves the old addresses in use, and the next clears up", async (t) => {
  const bench = await createWorkbench(t);
  await replaceStreets(bench.db, "paris", streetsAt(48.81));
  const interrupt = () => assert.fail("interrupted");
  await assert.rejects(replaceStreets(bench.db, "paris", streetsAt(48.82), interrupt));
  assert.deepEqual(await latitudesOfFirstAndLast(bench), [48.81, 48.81]);

  await replaceStreets(bench.db, "paris", streetsAt(48.83));
  assert.deepEqual(await latitudesOfFirstAndLast(bench), [48.83, 48.83]);
  const rows = await bench.db.selectFrom("streets").select("number").execute();
  assert.equal(rows.length, STREET_COUNT);
});

test("of two imports at once the later wins whole, and the earlier says so", async (t) => {
  const bench = await createWorkbench(t);
  let later;
  const startLater = () => (later ??= replaceStreets(bench.db, "paris", streetsAt(48.82)));
  await assert.rejects(
    replaceStreets(bench.db, "paris", streetsAt(48.81), startLater),
    /taken over/,
  );
  await later;
  assert.deepEqual(await latitudesOfFirstAndLast(bench), [48.82, 48.82]);
});

test("replacing one city's addresses leaves another's", async (t) => {
  const bench = await createWorkbench(t);
  await replaceStreets(bench.db, "paris", streetsAt(48.81));
  for (const lat of [48.58, 48.59]) {
    await replaceAddresses(bench.db, "strasbourg", [
      { number: "1", street: "Rue 1", lat, lon: 7.7 },
    ]);
  }
  assert.deepEqual(await latitudesOfFirstAndLast(bench), [48.81, 48.81]);
});
