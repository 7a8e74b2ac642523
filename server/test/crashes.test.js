import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { once } from "node:events";
import http from "node:http";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { rowsOf, times } from "./support/answers.js";
import { startListening } from "./support/command.js";
import { createScratchDatabase } from "./support/database.js";
import { eventually } from "./support/eventually.js";
import { BASTILLE, PASSWORD, startServer } from "./support/server.js";
import { watchCity } from "./support/socket.js";

const DIE_WHILE_MIGRATING = fileURLToPath(new URL("support/dieWhileMigrating.js", import.meta.url));

test("every acknowledged report survives kill -9, again and again", async (t) => {
  const setup = await startServer(t, { now: Date.now() });
  const venues = await setup.addVenues(times(20, () => ({})));
  const acknowledged = [];

  for (const killAfter of [3, 17, 31, 50]) {
    const goers = await Promise.all(times(4, (n) => setup.signUp(`goer${killAfter}-${n}`)));
    const server = await startListening(t, ["serve"], setup.scratch.env);
    const killAt = acknowledged.length + killAfter;
    const reportEverywhere = async ({ id, token }) => {
      for (const { id: venueId } of venues) {
        const body = { venueId, level: 3, ...BASTILLE };
        const answer = await server.call("POST", "/reports", { token, body }).catch(() => null);
        if (!answer) return;
        assert.equal(answer.status, 201);
        if (acknowledged.push(`${id} ${venueId}`) === killAt) server.stop("SIGKILL");
      }
    };
    await Promise.all(goers.map(reportEverywhere));
    await server.ended;
  }

  const stored = (await rowsOf(setup.db, "reports")).map((row) => `${row.userId} ${row.venueId}`);
  assert.deepEqual(
    acknowledged.filter((report) => !stored.includes(report)),
    [],
  );
});

test("kill -9 during the first migration leaves a database that starts", async (t) => {
  const scratch = await createScratchDatabase();
  for (const statement of ['create table "venues"', 'insert into "cities"', 'table "streets"']) {
    const args = [DIE_WHILE_MIGRATING, JSON.stringify(scratch.location), statement];
    const [, signal] = await once(execFile(process.execPath, args), "exit");
    assert.equal(signal, "SIGKILL", statement);
  }
  const server = await startServer(t, { scratch });
  t.after(scratch.drop);
  assert.equal((await server.call("GET", "/cities")).body.cities.length, 9);
});

test("SIGTERM lets a request under way finish, closes sockets and exits with 0", async (t) => {
  const scratch = await createScratchDatabase();
  const server = await startListening(t, ["serve"], scratch.env);
  t.after(scratch.drop);
  const watcher = await watchCity(t, server);
  const request = http.request(`${server.url}/auth/register`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(request, "continue");

  const ended = server.stop("SIGTERM");
  assert.equal(await watcher.closed, 1001);
  await eventually(() => assert.rejects(server.call("GET", "/health")));
  request.end(JSON.stringify({ email: "ana@example.test", password: PASSWORD, displayName: "A" }));
  const [response] = await once(request, "response");
  assert.equal(response.resume().statusCode, 200);
  const { code, stderr } = await ended;
  assert.deepEqual([code, stderr], [0, ""]);
});
