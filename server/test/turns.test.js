import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as nextTurn } from "node:timers/promises";
import { createTurns } from "../limits/turns.js";

test("addresses take turns, and a request whose client has gone never starts", async () => {
  const inTurn = createTurns();
  const started = [];
  const send = (name, ip, destroyed) =>
    inTurn({ ip, socket: { destroyed } }, () => started.push(name));
  send("first", "2001:db8::1");
  send("gone", "2001:db8::2", true);
  send("second", "2001:db8::3");
  send("bystander", "192.0.2.1");

  await nextTurn();
  assert.deepEqual(started, ["first", "bystander"]);
  await nextTurn();
  assert.deepEqual(started, ["first", "bystander", "second"]);
});
