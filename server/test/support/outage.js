import { once } from "node:events";
import net from "node:net";
import Sqlite from "better-sqlite3";
import { POSTGRES_URL, createScratchDatabase } from "./database.js";

/** A scratch database that can `goAway` and `comeBack`. Only its own connections are touched. */
export async function createFragileDatabase(t, patienceMs) {
  const scratch = await createScratchDatabase();
  const fragile = await (POSTGRES_URL ? behindProxy : lockable)(t, scratch.location);
  t.after(scratch.drop);
  return { ...fragile, location: { ...fragile.location, patienceMs } };
}

// A file does not go away, but another program can hold its write lock.
function lockable(t, location) {
  const other = new Sqlite(location.file);
  t.after(() => other.close());
  return {
    location,
    goAway: () => other.exec("begin immediate"),
    comeBack: () => other.exec("rollback"),
  };
}

async function behindProxy(t, { url }) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  let state = "up";
  const forward = (from, to) => {
    sockets.add(from);
    from.on("data", (data) => state === "up" && to.write(data));
    from.on("error", () => {}).on("close", () => sockets.delete(from) && to.destroy());
  };
  const proxy = net.createServer({ noDelay: true }, (client) => {
    if (state === "down") return client.destroy();
    const server = net.connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    forward(client, server);
    forward(server, client);
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  const enter = (next) => {
    state = next;
    for (const socket of sockets) socket.destroy();
  };
  t.after(() => {
    enter("down");
    proxy.close();
  });
  const host = `127.0.0.1:${proxy.address().port}`;
  return {
    location: { url: Object.assign(new URL(url), { host }).href },
    goAway: () => enter("down"),
    fallSilent: () => (state = "silent"),
    comeBack: () => enter("up"),
  };
}
