import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, toIso } from "#domain/time.js";
import { launchCity } from "../operator/cities.js";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";

async function startVoting(t, voterCount) {
  const server = await startServer(t);
  const voters = await Promise.all(times(voterCount, (n) => server.signUp(`voter${n}`, "curator")));
  const vote = (voter, cityId) => server.call("PUT", "/vote", { ...voter, body: { cityId } });
  async function counts() {
    const { cities } = (await server.call("GET", "/cities")).body;
    const voted = cities.filter((city) => city.voteCount !== 0);
    return Object.fromEntries(voted.map((city) => [city.id, city.voteCount]));
  }
  return { server, voters, vote, counts };
}

test("one vote each, for a candidate, which can be moved or withdrawn", async (t) => {
  const { server, voters, vote, counts } = await startVoting(t, 2);
  const [ana, ben] = voters;
  for (const voter of [ana, ana, ben]) await vote(voter, "berlin");
  assert.deepEqual(await counts(), { berlin: 2 });
  await vote(ana, "lyon");
  assertRefused(await vote(ana, "paris"), 409, "city_not_candidate");
  assertRefused(await vote(ana, "atlantis"), 404, "not_found");
  assert.deepEqual(await counts(), { berlin: 1, lyon: 1 });
  for (const voter of [ana, ana]) await server.call("DELETE", "/vote", voter);
  assert.deepEqual(await counts(), { berlin: 1 });
});

test("counts stay exact while people swap votes at once", async (t) => {
  const { server, voters, vote, counts } = await startVoting(t, 5);
  const swaps = times(40, (n) => vote(voters[n % 5], n % 2 ? "berlin" : "lyon"));
  assert.deepEqual(tally(await Promise.all(swaps)), { ok: 40 });
  const votes = await rowsOf(server.db, "votes");
  const { berlin = 0, lyon = 0 } = await counts();
  assert.equal(berlin, votes.filter((row) => row.cityId === "berlin").length);
  assert.equal(berlin + lyon, 5);
});

test("removing or launching a candidate frees its votes", async (t) => {
  const { server, voters, vote, counts } = await startVoting(t, 2);
  await vote(voters[0], "berlin");
  await vote(voters[1], "lyon");
  const place = { centerLat: 52.52, centerLon: 13.4, radiusKm: 20, timezone: "Europe/Berlin" };
  await launchCity(server.db, "berlin", place);
  await server.app.directory.sync();
  await server.call("DELETE", "/curator/cities/lyon", voters[0]);
  assert.deepEqual([await counts(), await rowsOf(server.db, "votes")], [{}, []]);
  assert.equal((await server.call("GET", "/scores?cityId=berlin")).status, 200);
  for (const method of ["PATCH", "DELETE"]) {
    const answer = await server.call(method, "/curator/cities/berlin", { ...voters[0], body: {} });
    assertRefused(answer, 409, "city_not_candidate");
  }
});

test("a candidate's id is its name wherever that is free", async (t) => {
  const { server, voters } = await startVoting(t, 1);
  const add = async (name) => {
    const body = { name, country: "br" };
    return (await server.call("POST", "/curator/cities", { ...voters[0], body })).body.city;
  };
  const { id, country, status } = await add("São Paulo");
  assert.deepEqual([id, country, status], ["sao-paulo", "BR", "candidate"]);
  assert.match((await add("Paris")).id, /^paris-./);
});

test("three proposals a day, even when sent together", async (t) => {
  const { server, voters } = await startVoting(t, 1);
  const propose = (text) => server.call("POST", "/proposals", { ...voters[0], body: { text } });
  const answers = await Promise.all(times(6, () => propose("Porto")));
  assert.deepEqual(tally(answers), { ok: 3, daily_proposal_limit: 3 });
  assert.equal((await propose("Porto")).body.nextAllowedAt, toIso(FRIDAY_EVENING + DAY_MS));
  await server.travelTo(FRIDAY_EVENING + DAY_MS);
  await propose("Одеса");
  const { proposals } = (await server.call("GET", "/curator/proposals", voters[0])).body;
  assert.deepEqual(
    proposals.map((proposal) => proposal.text),
    ["Одеса", "Porto", "Porto", "Porto"],
  );
});

test("a city is a candidate once, under a real country and an id that can be typed", async (t) => {
  const server = await startServer(t);
  const cleo = await server.signUp("cleo", "curator");
  async function add(name, country) {
    const { body } = await server.call("POST", "/curator/cities", {
      ...cleo,
      body: { name, country },
    });
    return body.code ?? body.city.id;
  }

  assert.deepEqual((await Promise.all([add("Одеса", "UA"), add("Odesa", "ua")])).sort(), [
    "city_exists",
    "odesa",
  ]);
  for (const twin of [
    ["BERLÍN", "DE"],
    ["paris", "FR"],
    ["Kiev", "UA"],
    ["New-York", "US"],
  ]) {
    assert.equal(await add(...twin), "city_exists");
  }
  assert.deepEqual(
    [await add("Łódź", "PL"), await add("Atlantis", "XX")],
    ["lodz", "invalid_input"],
  );
  const renamed = await server.call("PATCH", "/curator/cities/lyon", {
    ...cleo,
    body: { name: "Paris" },
  });
  assert.deepEqual([renamed.status, renamed.body.code], [409, "city_exists"]);
});

test("proposing a live city is refused, and uses up nothing", async (t) => {
  const server = await startServer(t);
  const ana = await server.signUp("ana");
  for (const text of ["PARIS", "Київ", "Paris, France"]) {
    const { body } = await server.call("POST", "/proposals", { ...ana, body: { text } });
    assert.equal(body.code, "city_not_candidate");
  }
  assert.deepEqual(await rowsOf(server.db, "proposals"), []);
});
