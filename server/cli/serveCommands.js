import { Command } from "commander";
import { readSettings } from "../settings.js";
import { withDatabase } from "./withDatabase.js";

export const serveCommand = new Command("serve")
  .description("serve the API, the socket and the browser preview")
  .action(async () => {
    const { serveUntilStopped } = await import("./listen.js");
    await withDatabase((db, settings) => serveUntilStopped({ db, settings, clock: Date }));
  });

export const demoCommand = new Command("demo")
  .description("serve invented venues and goers from a throw-away database")
  .option("--city <id>", "the city where it is Friday 21:10", "paris")
  .action(async ({ city }) => {
    const { serveUntilStopped } = await import("./listen.js");
    const { createDemo } = await import("../demo/demo.js");
    const settings = readSettings({ ...process.env, DATABASE_URL: "", NIGHTLIFE_DATA: "" });
    console.log("Database: throw-away, in memory. Inventing venues and eight weeks of history…");
    const { db, clock, start, accounts, startGoers } = await createDemo(city);
    for (const { role, email, password } of accounts) {
      console.log(`Sign in as a ${role}: ${email} / ${password}`);
    }
    await serveUntilStopped({ db, clock, settings, demo: start }, startGoers);
    await db.destroy();
  });
