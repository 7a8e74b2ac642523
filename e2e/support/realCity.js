import assert from "node:assert/strict";
import path from "node:path";
import { runCommand } from "../../server/test/support/command.js";
import { startServer } from "../../server/test/support/server.js";
import { browserTest } from "./app.js";

const SAMPLES = process.env.NIGHTLIFE_SAMPLE_DATA;
const FILES = {
  paris: "paris-osm-fr-bars.csv",
  "san-francisco": "san-francisco-abc-bar-licences.csv",
};

export const RUE_DE_LAPPE = { lat: 48.85365, lon: 2.3727 };

/** A browser test whose `run` gets a server with a city's real bars, on a Friday at 22:00 in Paris. */
export const realCityTest = (name, cityId, run) =>
  browserTest(name, async (t) => {
    if (!SAMPLES) return t.skip("NIGHTLIFE_SAMPLE_DATA is not set");
    const server = await startServer(t, { now: Date.parse("2027-01-08T21:00:00Z") });
    const file = path.join(SAMPLES, "venues", FILES[cityId]);
    const words = ["import", "venues", file, "--city", cityId, "--kind", "pub"];
    assert.equal((await runCommand(t, words, server.scratch.env)).code, 0);
    await server.app.directory.sync();
    await run(t, server, (await server.call("GET", `/venues?cityId=${cityId}`)).body.venues);
  });
