import assert from "node:assert/strict";
import { test } from "node:test";
import { createWorkbench, lines } from "./support.js";

test("import venues names its database and ends with counts", async (t) => {
  const bench = await createWorkbench(t);
  const file = await bench.save(lines("Enseigne,N,lon", "Le Phare,48.85,2.35", ",48.86,2.36"));
  const options = "--city paris --kind pub --column name=Enseigne --column lat=N --credit Mairie";
  const { code, stdout } = await bench.run("venues", file, ...options.split(" "));
  assert.equal(code, 0);
  assert.match(
    stdout,
    /^Database: .*\nAdded: 1\nUpdated: 0\nUnchanged: 0\nSkipped: 1 \(no name: 1\)/,
  );
  assert.equal((await bench.venues())[0].kind, "pub");
  assert.deepEqual((await bench.city()).credits, ["Mairie"]);
});

test("a running geocoder notices addresses imported by the command", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importAddresses(lines("number,street,lat,lon", "1,Rue Basse,48.85,2.35"));
  assert.equal((await bench.geocode("1 rue Basse")).candidates.length, 1);
  const rows = Array.from({ length: 5000 }, (_, at) => `${at + 1},Rue Haute,48.85,2.35`);
  const file = await bench.save(lines("number,street,lat,lon", ...rows));
  const { stdout } = await bench.run("addresses", file, "--city", "paris");
  assert.match(stdout, /Reading .*%[^]*Addresses: 5,000\nStreets: 1\nSkipped: 0\n$/);
  assert.equal((await bench.geocode("1 rue Basse")).candidates.length, 0);
  assert.equal((await bench.geocode("1 rue Haute")).candidates.length, 1);
});

test("a failure exits non-zero with one line that names the cause", async (t) => {
  const bench = await createWorkbench(t);
  const file = await bench.save(lines("name,lat,lon", "Le Phare,48.85,2.35"));
  const failures = [
    [["venues", "absent.csv", "--city", "paris"], /There is no file "absent.csv"/],
    [["venues", file, "--city", "berlin"], /There is no live city "berlin"/],
    [["venues", file, "--city", "paris", "--kind", "zoo"], /Allowed choices are pub/],
    [["venues", file, "--city", "paris", "--column", "name"], /Use FIELD=HEADER/],
    [["addresses", file, "--city", "paris"], /no column for number or street/],
  ];
  for (const [words, cause] of failures) {
    const { code, stderr } = await bench.run(...words);
    assert.deepEqual([code, stderr.trimEnd().split("\n").length], [1, 1]);
    assert.match(stderr, cause);
  }
  assert.deepEqual(await bench.venues(), []);
});

test("--dry-run prints what the real run then does, and writes nothing", async (t) => {
  const bench = await createWorkbench(t);
  await bench.importVenues(lines("name,lat,lon", "Le Phare,48.85,2.35", "Le Quai,48.86,2.36"));
  const before = [await bench.venues(), await bench.city()];
  const file = await bench.save(
    lines("name,amenity,lat,lon", "Le Phare,pub,48.85,2.35", "La Tour,bar,48.87,2.3"),
  );
  const run = async (...options) =>
    (await bench.run("venues", file, "--city", "paris", "--archive-missing", ...options)).stdout;

  const preview = await run("--dry-run");
  assert.match(
    preview,
    /add "La Tour" \(pub\)\n.*update "Le Phare" \(kind\)\n.*archive "Le Quai"\n.*--force/,
  );
  assert.deepEqual([await bench.venues(), await bench.city()], before);

  const done = await run("--force");
  assert.match(done, /Added: 1\nUpdated: 1\n[^]*Archived: 1\n$/);
  assert.ok(preview.startsWith(done));
});

test("the summary says when most kinds are unknown", async (t) => {
  const bench = await createWorkbench(t);
  const words = [
    "venues",
    await bench.save(lines("name,lat,lon", "Le Phare,48.85,2.35")),
    "--city",
    "paris",
  ];

  assert.match((await bench.run(...words)).stdout, /Most kinds are unknown.*--kind pub/);
  assert.doesNotMatch((await bench.run(...words, "--kind", "pub")).stdout, /unknown/);
});
