import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { startServer } from "../server/test/support/server.js";
import { browserTest, openApp, seeText } from "./support/app.js";
import { seeHeat } from "./support/map.js";

const NIGHTLIFE = fileURLToPath(new URL("../server/cli/nightlife.js", import.meta.url));
const SAMPLES = process.env.NIGHTLIFE_SAMPLE_DATA;

browserTest("imported Paris bars are warm on Friday at 22:00 and cooler on Monday", async (t) => {
  if (!SAMPLES) return t.skip("NIGHTLIFE_SAMPLE_DATA is not set");
  const server = await startServer(t);
  const file = path.join(SAMPLES, "venues/paris-osm-fr-bars.csv");
  const command = [NIGHTLIFE, "import", "venues", file, "--city", "paris", "--kind", "pub"];
  await promisify(execFile)(process.execPath, command, {
    env: { ...process.env, ...server.scratch.env },
  });

  async function bandsAt(iso) {
    await server.travelTo(Date.parse(iso));
    const page = await openApp(t, server);
    await seeHeat(page);
    await seeText(page, "© OpenStreetMap contributors");
    const bands = await page
      .locator("[data-band]")
      .evaluateAll((markers) => markers.map((marker) => marker.dataset.band));
    return [...new Set(bands)].filter((band) => band !== "closed");
  }
  assert.deepEqual(await bandsAt("2027-01-08T21:00:00Z"), ["warm"]);
  assert.deepEqual(await bandsAt("2027-01-11T21:00:00Z"), ["mild"]);
});
