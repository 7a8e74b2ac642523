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
