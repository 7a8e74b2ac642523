import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { DAY_MS, MINUTE_MS } from "#domain/time.js";
import { reportsBetween, reviseReports } from "../operator/reports.js";
import { assertRefused, rowsOf } from "./support/answers.js";
import { startAtBar } from "./support/bar.js";
import { runCommand } from "./support/command.js";
import { createScratchDatabase } from "./support/database.js";
import { PASSWORD, everyDay, startServer } from "./support/server.js";

// In the past, since the commands go by the real clock.
const A_FRIDAY = Date.parse("2026-01-09T20:10:00Z");
const runOn = async (t, { scratch }, line) =>
  (await runCommand(t, line.split(" "), scratch.env)).stdout;
const signIn = (server, { email }, password = PASSWORD) =>
  server.call("POST", "/auth/login", { body: { email, password } });

test("a ban ends sessions, vote and reports; lifting it undoes no void", async (t) => {
  const { server, bar, ana, ben, bothReport } = await startAtBar(t, A_FRIDAY);
  const [other] = await server.addVenues([{}]);
  await bothReport(4);
  for (const goer of [ana, ben]) await server.report(goer, other, 4);
  await server.call("PUT", "/vote", { ...ana, body: { cityId: "lyon" } });
  async function liveAfter(line) {
    await runOn(t, server, line);
    await server.app.directory.sync();
    return Object.keys((await server.scores()).live).sort();
  }
  const period = `--city paris --since 2026-01-09T21:00 --until 2026-01-09T21:11 --venue ${bar.id}`;

  assert.match(
    await runOn(t, server, `reports void ${period} --dry-run`),
    /Would void 2 reports of 1 venue/,
  );
  assert.deepEqual(await liveAfter("reports void --city paris --since 2026-01-09T21:11"), [
    bar.id,
    other.id,
  ]);
  assert.deepEqual(await liveAfter(`reports void ${period}`), [other.id]);
  assert.deepEqual(await liveAfter(`user ban ${ana.email}`), []);
  assertRefused(await server.call("GET", "/me", ana), 401, "sign_in_required");
  assertRefused(await signIn(server, ana), 403, "account_banned");
  assert.deepEqual(await rowsOf(server.db, "votes"), []);
  assert.deepEqual(await liveAfter(`user unban ${ana.email}`), [other.id]);
  assert.equal((await signIn(server, ana)).status, 200);
  assert.deepEqual(await liveAfter(`reports restore ${period}`), [bar.id, other.id]);
});

test("a reset gives a new password and ends the sessions", async (t) => {
  const { server, ana } = await startAtBar(t);
  const [, password] = /New password: (\S+)/.exec(
    await runOn(t, server, `user reset-password ${ana.email}`),
  );
  assertRefused(await server.call("GET", "/me", ana), 401, "sign_in_required");
  assertRefused(await signIn(server, ana), 401, "wrong_credentials");
  assert.equal((await signIn(server, ana, password)).status, 200);
});

test("status counts what is known, and who reports", async (t) => {
  const fields = { openingHours: everyDay("00:00", "00:00"), musicStyles: ["jazz"] };
  const { server, bar, ana, bothReport } = await startAtBar(t, Date.now() - 3 * DAY_MS, { fields });
  await server.addVenues([{ openingHours: [] }]);
  await bothReport(5);
  await server.travelTo(Date.now() - 2 * DAY_MS);
  await server.report(ana, bar, 5);
  await server.travelTo(Date.now());
  await bothReport(5);
  const printed = await runOn(t, server, "status --city paris");
  for (const line of [
    "Venues: 2; 50% with hours, 50% with traits",
    "Last day: 2 reports from 2 reporters",
    "Last week: 5 reports from 2 reporters",
    "Live now: 1 venue",
    "ana@example.test (3), ben@example.test (2)",
  ]) {
    assert.ok(printed.includes(line), `${line} in ${printed}`);
  }
  await server.addVenues([
    {
      cityId: "kyiv",
      openingHours: [{ weekday: 1, open: "20:00", close: "22:00" }],
      history: { 44: [5, 5, 5] },
    },
  ]);
  assert.match(await runOn(t, server, "status --city kyiv"), /history or a lean: 50%/);
});

test("a city launched in the wrong place says where it is, and can be corrected", async (t) => {
  const server = await startServer(t);
  const launched = await runOn(
    t,
    server,
    "city launch lyon --center 4.84,45.76 --radius 9 --timezone Asia/Kolkata",
  );
  assert.match(launched, /latitude 4.84° N, longitude 45.76° E/);
  await server.app.directory.sync();
  assert.match(
    await runOn(
      t,
      server,
      "city set lyon --center 45.76,4.84 --timezone Europe/Paris --closes-by 01:00",
    ),
    /latitude 45.76° N.*9 km.*01:00/s,
  );
  assert.match(await runOn(t, server, "city set lyon --closes-by none"), /Closes by: none/);
  await server.app.directory.sync();
  assert.equal(
    (await server.call("GET", "/scores?cityId=lyon")).body.hourStarts[0],
    "2027-01-08T20:00:00.000Z",
  );
});

test("a new database is announced, once", async (t) => {
  const scratch = await createScratchDatabase();
  t.after(scratch.drop);
  assert.match(await runOn(t, { scratch }, "status"), /Made a new, empty database.*NIGHTLIFE_DATA/);
  assert.doesNotMatch(await runOn(t, { scratch }, "status"), /Made a new/);
});

test("voiding gives a database that never had those reports, and restoring the first one", async (t) => {
  const anyReport = fc.record({
    week: fc.nat(4),
    half: fc.nat(4),
    goer: fc.nat(1),
    venue: fc.nat(1),
    level: fc.integer({ min: 1, max: 5 }),
  });
  const instantOf = ({ week, half }) => A_FRIDAY + week * 7 * DAY_MS + (8 + half) * 30 * MINUTE_MS;

  async function replay(reports) {
    const { server, bar, ana, ben } = await startAtBar(t, A_FRIDAY);
    const venues = [bar, ...(await server.addVenues([{ openingHours: [] }]))];
    for (const report of reports.toSorted((a, b) => instantOf(a) - instantOf(b))) {
      await server.travelTo(instantOf(report));
      await server.report([ana, ben][report.goer], venues[report.venue], report.level);
    }
    await server.travelTo(instantOf({ week: 4, half: 4 }));
    return server;
  }
  async function stateOf(server) {
    await server.app.directory.sync();
    return [
      await server.scores(),
      await server.db
        .selectFrom("history")
        .selectAll()
        .orderBy("venueId")
        .orderBy("slot")
        .execute(),
    ];
  }

  const property = fc.asyncProperty(
    fc.array(anyReport, { minLength: 50, maxLength: 60 }),
    anyReport,
    anyReport,
    async (reports, ...ends) => {
      const [since, until] = ends.map(instantOf).sort((a, b) => a - b);
      const full = await replay(reports);
      const spared = await replay(
        reports.filter((report) => instantOf(report) < since || instantOf(report) >= until),
      );
      const before = await stateOf(full);
      assert.notDeepEqual(before[1], []);
      const which = reportsBetween({ cityId: "paris", since, until });
      await reviseReports(full.db, which, { voided: 1 });
      assert.deepEqual(await stateOf(full), await stateOf(spared));
      await reviseReports(full.db, which, { voided: 0 });
      assert.deepEqual(await stateOf(full), before);
      await Promise.all([full.stop(), spared.stop()]);
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 6, endOnFailure: true });
});
