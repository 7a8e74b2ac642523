import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS } from "#domain/time.js";
import { rowsOf } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { IDEA } from "./support/routes.js";
import { BASTILLE, aVenue, startServer } from "./support/server.js";

const send = ({ app }, { token }, url, payload, key = "first try") =>
  app.inject({
    method: "POST",
    url,
    payload,
    headers: { authorization: `Bearer ${token}`, "idempotency-key": key },
  });

test("a write sent again, at once or later, to any server, is stored once and answered alike", async (t) => {
  const { server, bar } = await startAtBar(t);
  const other = await startServer(t, server);
  const user = await server.signUp("cleo", "curator");
  for (const [url, table, body] of [
    ["/reports", "reports", { venueId: bar.id, level: 4, ...BASTILLE }],
    ["/feedback", "feedback", IDEA],
    ["/proposals", "proposals", { text: "Porto" }],
    ["/curator/venues", "venues", aVenue()],
    ["/curator/cities", "cities", { name: "Porto", country: "PT" }],
  ]) {
    const before = (await rowsOf(server.db, table)).length;
    const answers = await Promise.all(
      [server, other, server].map((each) => send(each, user, url, body)),
    );
    await server.travelTo(server.clock.now() + 2 * HOUR_MS);
    answers.push(await send(other, user, url, body));
    for (const { statusCode, payload } of answers)
      assert.deepEqual([statusCode, payload], [201, answers[0].payload], url);
    assert.equal((await rowsOf(server.db, table)).length, before + 1, url);
  }
  await other.stop();
});

test("a key belongs to one user and route, for a day, and a refusal does not use it up", async (t) => {
  const { server, ana, ben } = await startAtBar(t);
  assert.equal((await send(server, ana, "/feedback", { ...IDEA, venueId: "v0" })).statusCode, 404);
  assert.equal((await send(server, ana, "/feedback", IDEA, "k".repeat(65))).statusCode, 400);
  await send(server, ana, "/proposals", { text: "Porto" });
  await send(server, ana, "/feedback", IDEA);
  await send(server, ben, "/feedback", IDEA);
  server.clock.instant += DAY_MS;
  await send(server, ana, "/feedback", IDEA);
  assert.equal((await rowsOf(server.db, "feedback")).length, 3);
  await server.app.housekeeping.run();
  assert.equal((await rowsOf(server.db, "receipts")).length, 1);
});
