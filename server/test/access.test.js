import assert from "node:assert/strict";
import { subscribe, unsubscribe } from "node:diagnostics_channel";
import { test } from "node:test";
import { openSession } from "../accounts/sessions.js";
import { setRole } from "../accounts/users.js";
import { assertRefused } from "./support/answers.js";
import { callRoute, routeTable, setScene } from "./support/routes.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";

// The browser preview's files, and what Fastify and CORS add by themselves.
const NOT_API = /^(HEAD|OPTIONS) |^GET \/\*?$/;
// Allowed, but only a WebSocket gets further, and an e-mail registers once.
const REFUSED_FOR_OTHER_REASONS = {
  "GET /live": "invalid_input",
  "POST /auth/register": "email_taken",
};

function refusalFor(role, allowed) {
  if (allowed === "anyone") return null;
  if (role === "guest") return [401, "sign_in_required"];
  if (allowed === "curator" && role !== "curator") return [403, "curator_only"];
  return allowed === "owner" && role !== "goer" ? [404, "not_found"] : null;
}

async function startRecordingRoutes(t) {
  const routes = new Set();
  const record = ({ fastify }) =>
    fastify.addHook("onRoute", ({ method, url }) => {
      for (const one of [method].flat()) routes.add(`${one} ${url.replace(/:(\w+)/, "{$1}")}`);
    });
  subscribe("fastify.initialization", record);
  const server = await startServer(t);
  unsubscribe("fastify.initialization", record);
  return { server, routes: [...routes].filter((route) => !NOT_API.test(route)).sort() };
}

test("every route answers a guest, a goer, another goer and a curator as it should", async (t) => {
  const { server, routes } = await startRecordingRoutes(t);
  const scene = await setScene(server);
  const table = routeTable(scene);
  assert.deepEqual(table.map(([route]) => route).sort(), routes, "the table must list every route");

  for (const [route, allowed, call] of table) {
    for (const role of ["guest", "other", "curator", "goer"]) {
      const token = scene[role] && (await openSession(server.db, scene[role].id, FRIDAY_EVENING));
      const answer = await callRoute(server, route, call, token);
      const refusal = refusalFor(role, allowed);
      const outcome = `${route} as ${role}: ${answer.status} ${answer.body?.code}`;
      if (refusal) assert.equal(outcome, `${route} as ${role}: ${refusal.join(" ")}`);
      else if (answer.status >= 300) {
        assert.equal(answer.body.code, REFUSED_FOR_OTHER_REASONS[route], outcome);
      }
    }
  }
});

test("the role is checked on every call", async (t) => {
  const server = await startServer(t);
  const { token, email } = await server.signUp("cleo", "curator");
  assert.equal((await server.call("GET", "/curator/feedback", { token })).status, 200);
  await setRole(server.db, email, "goer");
  assertRefused(await server.call("GET", "/curator/feedback", { token }), 403, "curator_only");
});

test("the OpenAPI document describes every route, its input and who must sign in", async (t) => {
  const server = await startServer(t);
  const table = routeTable(await setScene(server)).filter(([route]) => !route.endsWith(".json"));
  const { body: document } = await server.call("GET", "/openapi.json");
  assert.equal(document.openapi, "3.1.0");
  assert.equal(Object.values(document.paths).flatMap(Object.keys).length, table.length);
  for (const [route, allowed, call] of table) {
    const [method, path] = route.split(" ");
    const operation = document.paths[path][method.toLowerCase()];
    assert.ok(operation.summary, route);
    assert.equal(Boolean(operation.security), allowed !== "anyone", route);
    assert.equal(Boolean(operation.requestBody), Boolean(call?.body), route);
  }
  const { requestBody, responses } = document.paths["/reports"].post;
  const schemaOf = ({ content }) => content["application/json"].schema;
  assert.deepEqual(schemaOf(requestBody).required, ["lat", "lon", "venueId", "level"]);
  assert.ok(schemaOf(responses["4XX"]).properties.code.enum.includes("too_far"));
});
