import assert from "node:assert/strict";
import { once } from "node:events";
import net from "node:net";
import { test } from "node:test";
import { promisify } from "node:util";
import { HEARTBEAT_MS } from "#domain/limits.js";
import { MINUTE_MS } from "#domain/time.js";
import { startAtBar } from "./support/bar.js";
import { eventually } from "./support/eventually.js";
import { FRIDAY_EVENING, startServer } from "./support/server.js";
import { watchCity } from "./support/socket.js";

const hourStart = "2027-01-08T20:00:00.000Z";
const connectionsOf = ({ app }) => promisify(app.server.getConnections).call(app.server);
const countIs = (server, count) =>
  eventually(async () => assert.equal(await connectionsOf(server), count));

test("a report reaches its city's sockets, and a late one starts from the snapshot", async (t) => {
  const { server, bar, bothReport } = await startAtBar(t);
  const [paris, kyiv] = [await watchCity(t, server), await watchCity(t, server, "kyiv")];
  assert.deepEqual(paris.frames, [
    [{ type: "live.snapshot", hourStart, live: {}, unconfirmed: {} }],
  ]);
  const { body } = await bothReport(4);
  assert.deepEqual(await paris.next("score.updated", "live"), { type: "score.updated", ...body });
  const { snapshot } = await watchCity(t, server);
  assert.deepEqual(snapshot.live, {
    [bar.id]: { score: 75, reportCount: 2, reportedAt: body.reportedAt },
  });
  assert.deepEqual(kyiv.unread, []);
  await assert.rejects(watchCity(t, server, "berlin"), /404/);
});

test("a score that drifts or falls back is announced, on the hour too", async (t) => {
  const { server, bar, ana, ben } = await startAtBar(t, FRIDAY_EVENING + 20 * MINUTE_MS);
  await server.report(ana, bar, 1);
  await server.travelTo(FRIDAY_EVENING + 65 * MINUTE_MS);
  await server.report(ben, bar, 5);
  const watcher = await watchCity(t, server);
  await server.travelTo(FRIDAY_EVENING + 95 * MINUTE_MS);
  assert.equal((await watcher.next("score.updated")).score, 80);

  await server.travelTo(Date.parse("2027-01-08T22:00:00Z"));
  assert.deepEqual((await watcher.next("live.snapshot")).live, {});
  const { score, source, reportCount } = await watcher.next("score.updated");
  assert.deepEqual([score, source, reportCount], [72, "forecast", 0]);
});

test("a curator's edit reaches open maps, and archiving takes the live score away", async (t) => {
  const { server, bar, bothReport } = await startAtBar(t);
  await bothReport(4);
  const watcher = await watchCity(t, server);
  await server.editVenue(await server.signUp("cleo", "curator"), bar, { status: "archived" });
  await watcher.next("venues.changed");
  assert.deepEqual((await watcher.next("live.snapshot")).live, {});
});

test("the heartbeat is an empty frame, and drops a socket that has gone deaf", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const server = await startServer(t);
  const [healthy, deaf] = [await watchCity(t, server), await watchCity(t, server)];
  deaf.socket.pause();
  const beat = async () => {
    t.mock.timers.tick(HEARTBEAT_MS);
    await once(healthy.socket, "ping");
    // A round trip of its own shows that the server has read its pong.
    healthy.socket.ping();
    await once(healthy.socket, "pong");
  };
  await beat();
  await beat();
  await countIs(server, 1);
  await eventually(() => assert.deepEqual(healthy.frames.slice(1), [[], []]));
});

test("a socket that never reads is dropped once its backlog is large", async (t) => {
  const { server, bothReport } = await startAtBar(t);
  const [healthy, stuck] = [await watchCity(t, server), await watchCity(t, server)];
  stuck.socket.pause();
  // Real events would take hours to fill the kernel's buffers.
  const bulky = { type: "bulk", filler: "x".repeat(500_000) };
  for (let sent = 0; sent < 200 && (await connectionsOf(server)) > 1; sent++) {
    server.app.directory.liveCity("paris").emit("event", bulky);
    await healthy.next("bulk");
  }
  await countIs(server, 1);
  await bothReport(4);
  assert.equal((await healthy.next("score.updated", "live")).score, 75);
});

test("sockets that flood or send a large frame are dropped, and the others go on", async (t) => {
  const { server, bothReport } = await startAtBar(t);
  const healthy = await watchCity(t, server);
  healthy.socket.send("x".repeat(1024));
  for (const [kind, count, size] of [
    ["send", 1000, 10],
    ["ping", 1000, 10],
    ["pong", 1000, 10],
    ["send", 1, 1025],
  ]) {
    const { socket, closed } = await watchCity(t, server);
    for (let sent = 0; sent < count; sent++) socket[kind]("x".repeat(size));
    await closed;
  }
  await bothReport(4);
  assert.equal((await healthy.next("score.updated", "live")).score, 75);
});

test("an upgrade asked of another route does not keep its connection", async (t) => {
  const { app } = await startServer(t);
  const hangUps = ["/cities", "/scores?cityId=paris", "/nowhere"].map((path) => {
    const socket = net.connect(app.server.address().port, "127.0.0.1").resume();
    socket.write(`GET ${path} HTTP/1.1\r\nhost: x\r\nconnection: upgrade\r\nupgrade: h2c\r\n\r\n`);
    return once(socket, "close");
  });
  await Promise.all(hangUps);
});

test("edited venues travel in small events, each of two in one tick too", async (t) => {
  const { server, bar } = await startAtBar(t);
  const [other] = await server.addVenues([{}]);
  const watcher = await watchCity(t, server);
  const { body } = await server.editVenue(await server.signUp("cleo", "curator"), bar, {
    kind: "lounge",
  });
  const event = await watcher.next("venues.changed");
  assert.deepEqual(
    [event.venues, event.forecasts],
    [[body.venue], { [bar.id]: (await server.scores()).forecasts[bar.id] }],
  );
  assert.ok(JSON.stringify(event).length < 1000);

  for (const venue of [bar, other])
    server.app.directory.mapOf("paris").model.announceVenues([venue]);
  for (const venue of [bar, other])
    assert.deepEqual((await watcher.next("venues.changed")).venues, [venue]);
});
