import assert from "node:assert/strict";
import net from "node:net";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import fc from "fast-check";
import { sql } from "kysely";
import { loggable } from "../http/errors.js";
import { REFUSAL_CODES } from "../refusal.js";
import { assertRefused } from "./support/answers.js";
import { callRoute, routeTable, setScene } from "./support/routes.js";
import { PASSWORD, startServer } from "./support/server.js";

const AWKWARD = [
  ...["", " ", "\0", "a\0b and more text", "\ud800 half a pair", "__proto__", "constructor"],
  ...["'; drop table users; --", "%", "x".repeat(3000), "😀".repeat(60), "paris", "berlin", "v1"],
  ...["0000-01-01T00:00:00Z", "9999-12-31T23:59:59-23:59", "999999999999999.a", "24:00"],
  ...[0, -1, 1.5, 2 ** 31, 1e308, 5e-324, null, true, [], {}, [[]], [null], [{}]],
];
const anyValue = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
  { arbitrary: fc.string({ unit: "binary" }), weight: 1 },
  { arbitrary: fc.jsonValue({ maxDepth: 2 }), weight: 1 },
);

// Mostly valid calls with a field or two spoiled, since those get past validation to the database.
function spoiled({ id = "x", query = { x: "" }, body } = {}) {
  const withSpoiledFields = (valid) =>
    fc
      .dictionary(fc.constantFrom(...Object.keys(valid)), anyValue, { maxKeys: 2 })
      .map((fields) => ({ ...valid, ...fields }));
  const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));
  return fc.record({
    id: fc.oneof(fc.constant(id), anyValue.map(asText)).map((value) => value.toWellFormed()),
    query: withSpoiledFields(query).map((fields) =>
      Object.entries(fields).map(([name, value]) => [name, asText(value)]),
    ),
    body: body ? withSpoiledFields(body) : fc.constant(undefined),
  });
}

function assertAnswered({ status, body }, call) {
  const context = `${JSON.stringify(call).slice(0, 500)} gave ${status} ${body?.code}`;
  assert.ok(status < 300 || (status < 500 && REFUSAL_CODES.includes(body.code)), context);
}

test("random bodies and queries on every route never give a 500", async (t) => {
  const server = await startServer(t);
  const scene = await setScene(server);
  let newestVersion = scene.venue.updatedAt;
  for (const [route, , valid] of routeTable(scene).filter(([, , call]) => call)) {
    const [method, path] = route.split(" ");
    for (const call of fc.sample(spoiled(valid), { seed: 2027, numRuns: 40 })) {
      // Each edit needs the newest version, or all but the first would stop at edited_meanwhile.
      if (call.body?.updatedAt === scene.venue.updatedAt) call.body.updatedAt = newestVersion;
      const answer = await callRoute(server, route, call, scene.curator.token);
      assertAnswered(answer, [route, call]);
      if (answer.body?.venue?.id === scene.venue.id) newestVersion = answer.body.venue.updatedAt;
    }
    if (method === "GET") continue;
    for (const payload of fc.sample(fc.oneof(fc.json(), fc.string()), { seed: 7, numRuns: 10 })) {
      const authorization = `Bearer ${scene.curator.token}`;
      const headers = { authorization, "content-type": "application/json" };
      const url = path.replace(/\{\w+\}/, "x");
      const { statusCode, body } = await server.app.inject({ method, url, headers, payload });
      assertAnswered({ status: statusCode, body: body && JSON.parse(body) }, [route, payload]);
    }
  }
  for (const path of ["/cities", "/venues?cityId=paris", "/favourites", "/curator/feedback"]) {
    assert.equal((await server.call("GET", path, scene.curator)).status, 200, path);
  }
});

test("requests that are too large or malformed get a code", async (t) => {
  const server = await startServer(t);
  const send = async (path, options) => {
    const response = await fetch(server.url + path, options);
    return { status: response.status, body: await response.json() };
  };
  const post = (body, type = "application/json") =>
    send("/auth/login", { method: "POST", body, headers: { "content-type": type } });
  assertRefused(await post("{}".padEnd(32 * 1024 + 1)), 413, "too_large");
  assertRefused(await send(`/cities?${"x".repeat(20_000)}`), 413, "too_large");
  assertRefused(await send("/nowhere"), 404, "not_found");
  for (const answer of [
    await post("{}".padEnd(32 * 1024)),
    await post('{"__proto__":{}}'),
    await post("<a/>", "text/xml"),
    await post(""),
    await send("/%zz"),
  ]) {
    assertRefused(answer, 400, "invalid_input");
  }
  const raw = net.connect(server.app.server.address().port, "127.0.0.1");
  raw.write("not HTTP\r\n\r\n");
  assert.match(await text(raw), /^HTTP\/1.1 400 .*"code":"invalid_input"/s);
});

test("a page on another origin may call every method", async (t) => {
  const { app } = await startServer(t);
  const headers = { origin: "https://app.example.test", "access-control-request-method": "PUT" };
  for (const url of ["/vote", "/scores?cityId=paris", "/scores"]) {
    const preflight = await app.inject({ method: "OPTIONS", url, headers });
    assert.match(preflight.headers["access-control-allow-methods"], /PUT, PATCH, DELETE/);
    assert.equal((await app.inject({ url, headers })).headers["access-control-allow-origin"], "*");
  }
});

test("no log line holds a password, a token or a position, even on a fault", async (t) => {
  let log = "";
  const server = await startServer(t, {
    logger: { level: "trace", stream: { write: (line) => (log += line) } },
  });
  const scene = await setScene(server);
  const calls = routeTable(scene).slice(0, -2);
  const callAll = async () => {
    for (const [route, , call] of calls) await callRoute(server, route, call, scene.goer.token);
  };
  await callAll();
  for (const table of ["reports", "attempts"])
    await sql`drop table ${sql.id(table)}`.execute(server.db);
  await callAll();

  assert.deepEqual((await server.report(scene.other, scene.venue, 3)).body, {
    code: "server_error",
    message: "Something went wrong on the server",
  });
  assert.match(log, /"route":"\/reports".*server_error/);
  for (const secret of [PASSWORD, scene.goer.token, scene.goer.email, scene.venue.lat]) {
    assert.ok(!log.includes(secret), `${secret} is in the log`);
  }
  const quoting = new Error("Failing row contains (\n  at 48.8532, 2.3692)");
  assert.doesNotMatch(JSON.stringify(loggable(quoting)), /48\.8532/);
});
