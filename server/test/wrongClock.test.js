import assert from "node:assert/strict";
import { test } from "node:test";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "#domain/time.js";
import { rowsOf } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";

const A_YEAR_ON = FRIDAY_EVENING + 364 * DAY_MS;
const env = { AUTH_ATTEMPTS_PER_MINUTE: "2" };

const SETTERS = {
  async stepped(_t, server, instant) {
    await server.travelTo(instant);
    return server;
  },
  async restarted(t, server, instant) {
    await server.stop();
    server.clock.instant = instant;
    return startServer(t, { scratch: server.scratch, clock: server.clock, env });
  },
};

for (const [how, setClock] of Object.entries(SETTERS)) {
  test(`a server ${how} a year ahead and back says so, and recovers`, async (t) => {
    const {
      server: first,
      bar,
      ana,
      ben,
      bothReport,
    } = await startAtBar(t, FRIDAY_EVENING, { env });
    await bothReport(2);

    const ahead = await setClock(t, first, A_YEAR_ON);
    assert.match(ahead.log.join(), /clock has jumped ahead/);
    const cleo = await ahead.signUp("cleo");
    for (const goer of [cleo, await ahead.signUp("dan")]) await ahead.report(goer, bar, 5);
    await ahead.travelTo(A_YEAR_ON + 50 * MINUTE_MS);
    await Promise.all(["eve", "fay"].map((name) => ahead.signUp(name)));

    const server = await setClock(t, ahead, FRIDAY_EVENING + 30 * MINUTE_MS);
    assert.match(server.log.join(), /clock has gone back/);
    assert.equal((await server.scores()).live[bar.id].score, 25);
    assert.ok((await server.signUp("gus")).token, "the address is not locked out");
    const positioned = (await rowsOf(server.db, "reports")).filter((row) => row.reporterLat);
    assert.deepEqual(positioned, []);
    for (const goer of [ana, ben, cleo])
      assert.equal((await server.report(goer, bar, 4)).status, 201);

    await server.travelTo(FRIDAY_EVENING + HOUR_MS);
    assert.deepEqual(
      (await rowsOf(server.db, "history")).map((row) => row.samples),
      ["[61]"],
    );
    await server.travelTo(A_YEAR_ON + MINUTE_MS);
    assert.deepEqual((await server.scores()).live, {}, "misdated reports never come alive");
    await server.stop();
  });
}

test("a clock that is a year behind for a while costs no report, history or session", async (t) => {
  const { server, bar, ana, bothReport } = await startAtBar(t);
  await bothReport(4);
  await server.travelTo(FRIDAY_EVENING + HOUR_MS);
  const history = await rowsOf(server.db, "history");
  await server.travelTo(FRIDAY_EVENING - 364 * DAY_MS);
  await server.travelTo(FRIDAY_EVENING + HOUR_MS);
  assert.deepEqual(await rowsOf(server.db, "history"), history);
  assert.equal((await server.scores()).live[bar.id].score, 75);
  assert.equal((await server.call("GET", "/me", ana)).status, 200);
});
