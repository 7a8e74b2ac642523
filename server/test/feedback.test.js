import assert from "node:assert/strict";
import { test } from "node:test";
import { insertAll } from "../db/batches.js";
import { assertRefused, tally, times } from "./support/answers.js";
import { IDEA, setScene } from "./support/routes.js";
import { startServer } from "./support/server.js";

async function startInbox(t) {
  const server = await startServer(t);
  const send = (goer, fields) =>
    server.call("POST", "/feedback", { ...goer, body: { ...IDEA, ...fields } });
  return { server, send, ...(await setScene(server)) };
}

test("feedback is its author's own, and can be deleted only while open", async (t) => {
  const { server, send, other, curator, venue } = await startInbox(t);
  assert.deepEqual(Object.keys((await send(other, { text: "123456789" })).body.fields), ["text"]);
  assertRefused(await send(other, { venueId: "v999" }), 404, "not_found");
  const { feedback } = (await send(other, { venueId: venue.id })).body;
  assert.deepEqual([feedback.status, feedback.venueName], ["open", venue.name]);
  const list = async () => (await server.call("GET", "/feedback", other)).body.feedback;
  assert.deepEqual(await list(), [feedback]);

  const mark = (status) =>
    server.call("PATCH", `/curator/feedback/${feedback.id}`, { ...curator, body: { status } });
  const remove = () => server.call("DELETE", `/feedback/${feedback.id}`, other);
  await mark("seen");
  assertRefused(await remove(), 409, "feedback_not_open");
  await mark("open");
  assert.deepEqual(await remove(), { status: 204, body: undefined });
  assert.deepEqual(await list(), []);
  assertRefused(await mark("closed"), 404, "not_found");
});

test("the inbox is paged newest first, and a page holds while more arrives", async (t) => {
  const { server, send, goer, other, curator, feedback: oldest } = await startInbox(t);
  server.clock.instant += 1;
  const answers = await Promise.all(times(51, () => send(other)));
  assert.deepEqual(tally(answers), { ok: 50, too_many_requests: 1 });
  const page = async (query) =>
    (await server.call("GET", `/curator/feedback${query}`, curator)).body;
  const first = await page("");
  server.clock.instant += 1;
  await send(goer);
  assert.equal(first.feedback.length, 50);
  const second = await page(`?cursor=${first.nextCursor}`);
  assert.deepEqual(second, { feedback: [oldest], nextCursor: null });
});

test("the inbox has the open items first, across pages, and no status is replaced unseen", async (t) => {
  const server = await startServer(t);
  const cleo = await server.signUp("cleo", "curator");
  const rows = Array.from({ length: 120 }, (_, at) => ({
    ...{ ...IDEA, id: `f${at}`, userId: cleo.id, createdAt: at },
    status: at % 2 ? "closed" : "open",
  })).reverse();
  await insertAll(server.db, "feedback", rows);

  const ids = [];
  for (let query = ""; query !== null;) {
    const { body } = await server.call("GET", `/curator/feedback${query}`, cleo);
    ids.push(...body.feedback.map(({ id }) => id));
    query = body.nextCursor && `?cursor=${body.nextCursor}`;
  }
  const idsOf = (status) => rows.filter((row) => row.status === status).map(({ id }) => id);
  assert.deepEqual(ids, [...idsOf("open"), ...idsOf("closed")]);

  const stale = { ...cleo, body: { status: "seen", was: { status: "open" } } };
  assert.equal(
    (await server.call("PATCH", "/curator/feedback/f1", stale)).body.code,
    "edited_meanwhile",
  );
});
