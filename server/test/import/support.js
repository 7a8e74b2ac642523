import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { readLiveCity } from "../../cities/queries.js";
import { openDatabase } from "../../db/open.js";
import { createGeocoder } from "../../geocoder/geocoder.js";
import { importAddresses } from "../../import/addresses/importAddresses.js";
import { importVenues } from "../../import/venues/importVenues.js";
import { selectVenues } from "../../venues/queries.js";
import { venueOfRow } from "../../venues/rows.js";
import { runCommand } from "../support/command.js";
import { createScratchDatabase } from "../support/database.js";

export const NOW = Date.parse("2027-01-08T20:00:00Z");

/** An empty database and a folder for one test, with the importers and the geocoder on them. */
export async function createWorkbench(t) {
  const scratch = await createScratchDatabase();
  const db = await openDatabase(scratch.location);
  const folder = await mkdtemp(path.join(tmpdir(), "nightlife-import-"));
  t.after(async () => {
    await db.destroy();
    await scratch.drop();
    await rm(folder, { recursive: true });
  });
  const geocoder = createGeocoder(db);
  const city = (id = "paris") => readLiveCity(db, id);
  let files = 0;

  /** Writes text or bytes as they are, and anything else as JSON. */
  async function save(content) {
    const file = path.join(folder, `file-${++files}`);
    const isRaw = typeof content === "string" || Buffer.isBuffer(content);
    await writeFile(file, isRaw ? content : JSON.stringify(content));
    return file;
  }

  const withFile =
    (importFile) =>
    async (content, { cityId, ...options } = {}) =>
      importFile(db, await city(cityId), await save(content), { now: NOW, ...options });

  const run = (...words) => runCommand(t, ["import", ...words], scratch.env);

  return {
    ...{ db, city, save, run },
    importVenues: withFile(importVenues),
    importAddresses: withFile(importAddresses),
    venues: async (cityId = "paris") => (await selectVenues(db, cityId).execute()).map(venueOfRow),
    geocode: async (address, cityId) => geocoder.geocode(await city(cityId), address),
  };
}

export const lines = (...rows) => `${rows.join("\n")}\n`;

export const feature = (properties, geometry) => ({ type: "Feature", properties, geometry });
