import assert from "node:assert/strict";
import { existsSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { test } from "node:test";
import { readSettings } from "../settings.js";
import { runCommand, startListening } from "./support/command.js";
import { eventually } from "./support/eventually.js";
import { startServer } from "./support/server.js";

const launch = (
  id,
  { center = "-33.92,18.42", radius = "20", zone = "Africa/Johannesburg" } = {},
) => `city launch ${id} --center ${center} --radius ${radius} --timezone ${zone}`;

test("each command has help", async (t) => {
  for (const command of ["serve", "demo", "curator add", "city launch"]) {
    const { code, stdout } = await runCommand(t, [...command.split(" "), "--help"]);
    assert.equal(code, 0);
    assert.match(stdout, new RegExp(`^Usage: nightlife ${command}`));
  }
});

test("curator and city launch reach a running server", async (t) => {
  const server = await startServer(t);
  const run = (line) => runCommand(t, line.split(" "), server.scratch.env);
  const ana = await server.signUp("ana");
  const role = async () => (await server.call("GET", "/me", ana)).body.user.role;

  assert.match((await run("curator add ANA@example.test")).stdout, /^Database: .*now a curator/s);
  assert.equal(await role(), "curator");
  await run("curator remove ana@example.test");
  assert.equal(await role(), "goer");

  assert.equal((await run(launch("berlin"))).code, 0);
  await eventually(async () => {
    const { cities } = (await server.call("GET", "/cities")).body;
    const { status, centerLat, radiusKm } = cities.find((city) => city.id === "berlin");
    assert.deepEqual([status, centerLat, radiusKm], ["live", -33.92, 20]);
  });
});

test("a failure is one line that names the cause", async (t) => {
  const server = await startServer(t);
  const port = String(server.app.server.address().port);
  const failures = [
    ["curator add nobody@example.test", /No account has the e-mail/],
    [launch("paris"), /Paris is already live/],
    [launch("lyon", { zone: "Mars/Olympus" }), /not a time zone/],
    [launch("lyon", { center: "45.7.6,4.8" }), /Use degrees/],
    ["city set lyon --radius 9", /no live city "lyon"/],
    ["user ban nobody@example.test", /No account has the e-mail/],
    ["reports void --city paris --since yesterday", /--since: use a time like/],
    ["reports void --city paris --since 2020-01-01 --venue v9", /Paris has no venue "v9"/],
    ["demo --city atlantis", /no live city "atlantis".*paris/],
    ["serve", /EADDRINUSE/, { PORT: port }],
    // The server under test answers HTTP on that port, which to the driver is a broken database.
    ["serve", /./, { DATABASE_URL: `postgres://ana:hunter22@127.0.0.1:${port}/nightlife` }],
  ];
  await Promise.all(
    failures.map(async ([line, cause, env]) => {
      const ended = await runCommand(t, line.split(" "), { ...server.scratch.env, ...env });
      assert.equal(ended.code, 1, line);
      assert.match(ended.stderr, /^.+\n$/, line);
      assert.match(ended.stderr, cause);
      assert.doesNotMatch(ended.stdout + ended.stderr, /hunter22/);
    }),
  );
});

test("the demo ignores the database settings and starts at Friday 21:10, live", async (t) => {
  const folder = path.join(tmpdir(), `nightlife-unused-${process.pid}`);
  const env = { NIGHTLIFE_DATA: folder, DATABASE_URL: "not a database" };
  const demo = await startListening(t, ["demo", "--city", "strasbourg"], env);
  const catalogue = (await demo.call("GET", "/cities")).body;
  const format = { timeZone: "Europe/Paris", weekday: "long", hour: "numeric", minute: "numeric" };
  assert.match(new Date(catalogue.now).toLocaleString("en-GB", format), /^Friday,? 21:1/);
  assert.deepEqual([catalogue.demo, catalogue.demoStart.cityId], [true, "strasbourg"]);
  const scores = (await demo.call("GET", "/scores?cityId=strasbourg")).body;
  for (const kind of ["live", "unconfirmed", "ownHistory", "leans"])
    assert.notDeepEqual(scores[kind], {}, kind);
  assert.ok(
    Object.keys(scores.forecasts).some((id) => !scores.ownHistory[id] && !scores.leans[id]),
  );

  const [, email, password] = /curator: (\S+) \/ (\S+)/.exec(demo.output.stdout);
  const { body } = await demo.call("POST", "/auth/login", { body: { email, password } });
  assert.equal(body.user.role, "curator");
  assert.equal((await demo.stop("SIGINT")).code, 0);
  assert.ok(!existsSync(folder));
});

test("settings have safe defaults, and a bad one is named", () => {
  assert.deepEqual(readSettings({ PORT: "" }), {
    port: 4000,
    host: "127.0.0.1",
    database: { file: path.resolve("data/nightlife.sqlite") },
    authAttemptsPerMinute: 30,
    registrationsPerDay: 50,
    reportedVenuesPerHour: 40,
    userRequestsPerMinute: 600,
    trustProxy: false,
  });
  const bad = {
    PORT: "x",
    DATABASE_URL: "mysql://",
    AUTH_ATTEMPTS_PER_MINUTE: "0",
    TRUST_PROXY: "2",
  };
  for (const [name, value] of Object.entries(bad)) {
    assert.throws(() => readSettings({ [name]: value }), new RegExp(`^Error: ${name}: `));
  }
});
