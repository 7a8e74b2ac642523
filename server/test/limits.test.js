import assert from "node:assert/strict";
import net from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { MINUTE_MS } from "#domain/time.js";
import { insertAll } from "../db/batches.js";
import { assertRefused, rowsOf, tally, times } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { eventually } from "./support/eventually.js";
import { FRIDAY_EVENING, PASSWORD, startServer } from "./support/server.js";

const post = (server, path, body, remoteAddress) =>
  server.call("POST", path, { body, remoteAddress });
const signUpFrom = (server, name, address) =>
  post(
    server,
    "/auth/register",
    { email: `${name}@example.test`, password: PASSWORD, displayName: "A" },
    address,
  );

test("favourites stop at 200, and those already stored stay", async (t) => {
  const { server, bar, ana } = await startAtBar(t);
  const venues = await server.addVenues(times(201, () => ({})));
  await insertAll(
    server.db,
    "favourites",
    venues.map(({ id }) => ({ userId: ana.id, venueId: id, createdAt: 0 })),
  );
  const save = ({ id }, method = "PUT") => server.call(method, `/favourites/${id}`, ana);
  assert.equal((await server.call("GET", "/favourites", ana)).body.favourites.length, 201);
  assert.equal((await save(venues[0])).status, 204);
  await save(venues[0], "DELETE");
  assertRefused(await save(bar), 409, "too_many_favourites");
  await save(venues[1], "DELETE");
  assert.equal((await save(bar)).status, 204);
});

test("a connection that does not wait for its answers gets a few, and is closed", async (t) => {
  const { server, ana } = await startAtBar(t);
  for (const path of ["/favourites", "/venues?cityId=paris"]) {
    const socket = net.connect(server.app.server.address().port, "127.0.0.1");
    const request = `GET ${path} HTTP/1.1\r\nhost: x\r\nauthorization: Bearer ${ana.token}\r\n`;
    socket.write(`${request}\r\n`.repeat(299) + `${request}connection: close\r\n\r\n`);
    assert.deepEqual((await text(socket)).match(/(?<=HTTP\/1.1 )\d+/g), [
      ...Array(8).fill("200"),
      "429",
    ]);
  }
});

test("a user's calls are limited by the minute, writes included, and nobody else's", async (t) => {
  const { server, ana, ben } = await startAtBar(t, FRIDAY_EVENING, {
    env: { USER_REQUESTS_PER_MINUTE: "5" },
  });
  const vote = (user) => server.call("PUT", "/vote", { ...user, body: { cityId: "lyon" } });
  assert.deepEqual(tally(await Promise.all(times(9, () => vote(ana)))), {
    ok: 5,
    too_many_requests: 4,
  });
  assert.equal((await vote(ben)).status, 204);
  assert.equal(server.log.filter((line) => line.includes("USER_REQUESTS_PER_MINUTE")).length, 1);
});

test("one address registers 50 a day, deleted or not, and reports 40 venues in any hour", async (t) => {
  const server = await startServer(t);
  const venues = await server.addVenues(times(42, () => ({})));
  const answers = await Promise.all(times(53, (n) => signUpFrom(server, `goer${n}`)));
  assert.deepEqual(tally(answers), { ok: 50, too_many_requests: 3 });
  const [leaver, ...crowd] = answers.filter(({ status }) => status === 200).map(({ body }) => body);
  await server.call("DELETE", "/me", leaver);
  assertRefused(await signUpFrom(server, "again"), 429, "too_many_requests");
  assert.equal((await signUpFrom(server, "again", "192.0.2.7")).status, 200);

  const allReport = async (venueOf) =>
    tally(await Promise.all(times(41, (n) => server.report(crowd[n], venueOf(n), 5))));
  assert.deepEqual(await allReport(() => venues[41]), { ok: 41 });
  await server.travelTo(FRIDAY_EVENING + 59 * MINUTE_MS);
  assert.deepEqual(await allReport((n) => venues[n]), { ok: 39, too_many_requests: 2 });
  await server.travelTo(FRIDAY_EVENING + 61 * MINUTE_MS);
  assert.deepEqual(await allReport((n) => venues[n]), {
    report_too_soon: 39,
    ok: 1,
    too_many_requests: 1,
  });
  assert.match(server.log.join(), /REGISTRATIONS_PER_DAY.*REPORTED_VENUES_PER_HOUR/s);
  const stored = await Promise.all(
    ["allowances", "attempts", "knownAddresses"].map((table) => rowsOf(server.db, table)),
  );
  assert.doesNotMatch(JSON.stringify([stored, server.log]), /192\.0\.2|127\.0\.0/);
});

test("guessers lock themselves out, and past a ceiling only addresses that never signed in", async (t) => {
  const server = await startServer(t);
  const { email } = await server.signUp("ana");
  const signIn = (password, address) => post(server, "/auth/login", { email, password }, address);
  const guess = (count, addressOf) =>
    Promise.all(times(count, (n) => signIn("a guess", `192.0.2.${addressOf(n)}`)));
  assert.deepEqual(tally(await guess(12, () => 200)), {
    wrong_credentials: 10,
    too_many_requests: 2,
  });
  assert.equal((await signIn(PASSWORD, "198.51.100.1")).status, 200);
  await guess(90, (n) => n);
  assertRefused(await signIn(PASSWORD, "198.51.100.2"), 429, "too_many_requests");
  for (const known of ["198.51.100.1", "127.0.0.1"])
    assert.equal((await signIn(PASSWORD, known)).status, 200);
});

test("a proxy that is not trusted is remarked on", async (t) => {
  const { app, log } = await startServer(t);
  await app.inject({
    method: "POST",
    url: "/auth/login",
    headers: { "x-forwarded-for": "192.0.2.1" },
    payload: {},
  });
  await eventually(() => assert.match(log.join(), /Set TRUST_PROXY/));
});
