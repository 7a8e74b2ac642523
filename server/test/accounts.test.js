import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, MINUTE_MS, toIso } from "#domain/time.js";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { IDEA } from "./support/routes.js";
import { FRIDAY_EVENING, PASSWORD, startServer } from "./support/server.js";

const signIn = (server, email, password = PASSWORD) =>
  server.call("POST", "/auth/login", { body: { email, password } });

const register = (server, fields) =>
  server.call("POST", "/auth/register", {
    body: { email: "ana@example.test", password: PASSWORD, displayName: "Ana", ...fields },
  });

async function everythingStored(db) {
  const tables = await db.introspection.getTables();
  return JSON.stringify(await Promise.all(tables.map(({ name }) => rowsOf(db, name))));
}

test("registering makes a goer, and stores neither password nor token", async (t) => {
  const server = await startServer(t);
  const { body } = await register(server, { role: "curator", locale: "uk" });
  assert.deepEqual(body.user, {
    id: body.user.id,
    email: "ana@example.test",
    displayName: "Ana",
    role: "goer",
    locale: "uk",
    createdAt: toIso(FRIDAY_EVENING),
  });
  const stored = await everythingStored(server.db);
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(PASSWORD) && !stored.includes(body.token));
});

test("an e-mail is one account, whatever its case, spaces and accents' encoding", async (t) => {
  const server = await startServer(t);
  const fields = { email: " ZOÉ@Example.test ", password: "mot de passé" };
  const answers = await Promise.all(times(4, () => register(server, fields)));
  assert.deepEqual(tally(answers), { ok: 1, email_taken: 3 });
  const decomposed = ["zoé@example.test", fields.password].map((text) => text.normalize("NFD"));
  assert.equal((await signIn(server, ...decomposed)).status, 200);
  assertRefused(await signIn(server, fields.email), 401, "wrong_credentials");
  assertRefused(await signIn(server, "nobody@example.test"), 401, "wrong_credentials");
});

test("a session ends on signing out or after 90 days, and the others go on", async (t) => {
  const server = await startServer(t);
  const phone = await server.signUp("ana");
  const { body: laptop } = await signIn(server, phone.email);
  await server.call("PATCH", "/me", { ...phone, body: { locale: "fr" } });
  await server.call("POST", "/auth/logout", phone);
  assertRefused(await server.call("GET", "/me", phone), 401, "sign_in_required");

  await server.travelTo(FRIDAY_EVENING + 90 * DAY_MS - MINUTE_MS);
  assert.equal((await server.call("GET", "/me", laptop)).body.user.locale, "fr");
  await server.travelTo(FRIDAY_EVENING + 90 * DAY_MS);
  assertRefused(await server.call("GET", "/me", laptop), 401, "sign_in_required");
  // As it would be, had the 90 days really passed.
  await server.db.updateTable("installation").set({ clockTrustedAt: server.clock.now() }).execute();
  await server.app.housekeeping.run();
  assert.deepEqual(await rowsOf(server.db, "sessions"), []);
});

test("ten wrong passwords lock the guesser out for 15 minutes, even when sent together", async (t) => {
  const server = await startServer(t);
  const { email } = await server.signUp("ana");
  const guesses = await Promise.all(times(14, (n) => signIn(server, email, `guess ${n}`)));
  assert.deepEqual(tally(guesses), { wrong_credentials: 10, too_many_requests: 4 });
  const reopensAt = FRIDAY_EVENING + 15 * MINUTE_MS;
  assert.equal((await signIn(server, email)).body.nextAllowedAt, toIso(reopensAt));
  await server.travelTo(reopensAt);
  assert.equal((await signIn(server, email)).status, 200);
});

for (const [TRUST_PROXY, expected] of [
  ["", [401, 429, 429, 429]],
  ["true", [401, 429, 401, 429]],
  ["10.0.0.0/8, 127.0.0.1", [401, 429, 401, 429]],
]) {
  test(`attempts count per address or IPv6 network, with TRUST_PROXY="${TRUST_PROXY}"`, async (t) => {
    const { app } = await startServer(t, { env: { AUTH_ATTEMPTS_PER_MINUTE: "1", TRUST_PROXY } });
    const statuses = [];
    for (const chain of ["192.0.2.1", "192.0.2.9, 192.0.2.1", "2001:db8::1", "2001:db8::2"]) {
      const payload = { email: "ana@example.test", password: PASSWORD };
      const headers = { "x-forwarded-for": chain };
      const answer = await app.inject({ method: "POST", url: "/auth/login", headers, payload });
      statuses.push(answer.statusCode);
    }
    assert.deepEqual(statuses, expected);
  });
}

test("deleting an account leaves nothing of the person and changes no score", async (t) => {
  const server = await startServer(t);
  const [ana, ben, cleo] = await Promise.all(["ana", "ben", "cleo"].map((n) => server.signUp(n)));
  const [shared, lonely] = await server.addVenues([{}, {}]);
  const whereAnaStood = { lat: 48.8533217, lon: 2.3693171 };
  await server.report(ana, { ...lonely, ...whereAnaStood }, 5);
  await server.travelTo(FRIDAY_EVENING + 30 * MINUTE_MS);
  await server.report(ana, lonely, 5);
  await server.report(ana, shared, 5);
  await server.report(ben, shared, 3);
  await server.call("PUT", `/favourites/${shared.id}`, ana);
  await server.call("POST", "/proposals", { ...ana, body: { text: "Porto" } });
  await server.call("POST", "/feedback", { ...ana, body: IDEA });
  await signIn(server, ana.email, "a wrong password");
  for (const voter of [ana, cleo]) {
    await server.call("PUT", "/vote", { ...voter, body: { cityId: "berlin" } });
  }
  const before = await server.scores();
  assert.deepEqual(before.live, {
    [shared.id]: { score: 75, reportCount: 2, reportedAt: "2027-01-08T20:40:00.000Z" },
  });

  for (const leaver of [ana, ben]) await server.call("DELETE", "/me", leaver);

  const stored = await everythingStored(server.db);
  for (const trace of [ana.id, ana.email, '"ana"', "Porto", IDEA.text, whereAnaStood.lat]) {
    assert.ok(!stored.includes(trace), `${trace} is still stored`);
  }
  assert.equal((await rowsOf(server.db, "attempts")).length, 2, "only the address's counts stay");
  const reports = await rowsOf(server.db, "reports");
  assert.equal(new Set(reports.map((report) => report.reporterKey)).size, 3);
  assertRefused(await server.call("GET", "/me", ana), 401, "sign_in_required");
  const { cities } = (await server.call("GET", "/cities")).body;
  assert.equal(cities.find((city) => city.id === "berlin").voteCount, 1);
  assert.equal((await server.call("GET", "/me", cleo)).body.voteCityId, "berlin");
  const restarted = await startServer(t, { scratch: server.scratch, clock: server.clock });
  assert.deepEqual(await restarted.scores(), before);
});
