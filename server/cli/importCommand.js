import { Command, InvalidArgumentError, Option } from "commander";
import { KINDS } from "#domain/traits.js";
import { readLiveCity } from "../cities/queries.js";
import { summariseAddresses, summariseVenues } from "../import/summary.js";
import { withDatabase } from "./withDatabase.js";

export const importCommand = new Command("import").description(
  "load a city's venues or addresses from a file",
);

// The importers are loaded on use, so that a server does not carry their parsers.
fileCommand("venues")
  .description("add and update venues, keeping curators' edits")
  .addOption(new Option("--kind <kind>", "for rows with none (default: other)").choices(KINDS))
  .option("--credit <text>", "source to credit on the map; automatic for OpenStreetMap")
  .option("--archive-missing", "archive imported venues that the file no longer has")
  .action(async (file, options) => {
    const { importVenues } = await import("../import/venues/importVenues.js");
    await runImport(importVenues, summariseVenues, file, { ...options, now: Date.now() });
  });

fileCommand("addresses")
  .description("replace the address points that the geocoder searches")
  .action(async (file, options) => {
    const { importAddresses } = await import("../import/addresses/importAddresses.js");
    await runImport(importAddresses, summariseAddresses, file, options);
  });

function fileCommand(name) {
  return importCommand
    .command(name)
    .argument("<file>", "GeoJSON, Overpass JSON or CSV, gzipped or not")
    .requiredOption("--city <id>", "a live city, such as paris")
    .option("--column <field=header>", "the column that holds a field; repeatable", addColumn)
    .option("--encoding <name>", "for a file not in UTF-8, such as windows-1252")
    .option("--dry-run", "show what would change, and write nothing")
    .option("--force", "go ahead even if the city loses over a fifth of something");
}

function addColumn(text, chosen = []) {
  const [, field, header] = text.match(/^([^=]+)=(.+)$/) ?? [];
  if (!field) throw new InvalidArgumentError("Use FIELD=HEADER, such as name=Enseigne.");
  return [...chosen, [field, header]];
}

async function runImport(importFile, summarise, file, options) {
  const { withProgress } = await import("../import/progress.js");
  await withDatabase(async (db) => {
    const city = await readLiveCity(db, options.city);
    const result = await withProgress((steps) =>
      importFile(db, city, file, { ...options, ...steps }),
    );
    console.log(summarise(result, options).join("\n"));
    if (result.objection) console.log(result.objection);
    if (options.dryRun) console.log("Dry run: nothing was written");
  });
}
