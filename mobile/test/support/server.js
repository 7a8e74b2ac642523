import { fork } from "node:child_process";
import path from "node:path";

export const BASTILLE = { lat: 48.8532, lon: 2.3692 };
export const PASSWORD = "correct horse battery";

const child = fork(path.join(__dirname, "../../../server/test/support/remote.js"));
const waiting = [];
child.on("message", ({ id, result }) => waiting[id](result));
afterAll(() => child.disconnect());

/** The real server, in memory. Each method is that of the server's own test helper. */
export const server = new Proxy(
  {},
  {
    get:
      (_, name) =>
      (...given) =>
        new Promise((resolve) => child.send({ id: waiting.push(resolve) - 1, name, given })),
  },
);
