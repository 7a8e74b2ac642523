import assert from "node:assert/strict";
import { once } from "node:events";
import WebSocket from "ws";
import { eventually } from "./eventually.js";

/** Opens a city's socket and waits for its snapshot. `next` takes the next event of a type. */
export async function watchCity(t, { url }, cityId = "paris") {
  const socket = new WebSocket(`${url}/live?cityId=${cityId}`);
  const frames = [];
  const unread = [];
  socket.on("message", (data) => {
    frames.push(JSON.parse(data));
    unread.push(...frames.at(-1));
  });
  const closed = new Promise((resolve) => socket.on("close", resolve));
  t.after(() => socket.terminate());
  await once(socket, "open");
  socket.on("error", () => {});

  const next = (type, source) =>
    eventually(() => {
      const index = unread.findIndex(
        (event) => event.type === type && (!source || event.source === source),
      );
      assert.notEqual(index, -1, `no ${type} event`);
      return unread.splice(index, 1)[0];
    });
  return { socket, frames, unread, closed, next, snapshot: await next("live.snapshot") };
}
