// The test server in a process of its own, for the app's tests, which cannot import it.
import { IN_MEMORY } from "../../db/open.js";
import { replaceAddresses } from "../../geocoder/store.js";
import { rowsOf } from "./answers.js";
import { startServer } from "./server.js";

let server;

const EXTRAS = {
  async start(options) {
    await server?.stop();
    server = await startServer({ after() {} }, { ...options, scratch: { location: IN_MEMORY } });
    return server.app.server.address().port;
  },
  rowsOf: (table) => rowsOf(server.db, table),
  skip: (ms) => server.travelTo(server.clock.now() + ms),
  loadAddresses: (points) => replaceAddresses(server.db, "paris", points),
};

process.on("message", async ({ id, name, given }) => {
  process.send({ id, result: await (EXTRAS[name] ?? server[name])(...given) });
});
process.on("disconnect", () => process.exit());
