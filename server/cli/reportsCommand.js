import { Command } from "commander";
import { formatClock, formatDate, parseInstant } from "#domain/time.js";
import { readLiveCity } from "../cities/queries.js";
import { counted } from "../counted.js";
import { reportsBetween, reviseReports, tallyReports } from "../operator/reports.js";
import { selectVenues } from "../venues/queries.js";
import { withDatabase } from "./withDatabase.js";

export function describeTally(tally) {
  return `${counted(
    tally.reduce((sum, { count }) => sum + count, 0),
    "report",
  )} of ${counted(tally.length, "venue")}`;
}

const flagCommand = (name, description, voided, done) =>
  new Command(name)
    .description(description)
    .requiredOption("--city <id>", "a live city, such as paris")
    .requiredOption(
      "--since <time>",
      "as in 2027-01-08T22:00, in the city's time unless it has an offset",
    )
    .option("--until <time>", "likewise, and not included (default: now)")
    .option("--venue <id>", "only this venue's")
    .option("--dry-run", "count them, and change nothing")
    .action((options) =>
      withDatabase(async (db) => {
        const which = await chosenReports(db, options);
        if (options.dryRun)
          console.log(`Would ${name} ${describeTally(await tallyReports(db, which))}.`);
        else console.log(`${done} ${describeTally(await reviseReports(db, which, { voided }))}.`);
      }),
    );

export const reportsCommand = new Command("reports")
  .description("take reports out of every score, or put them back")
  .addCommand(flagCommand("void", "take a period's reports out, whoever made them", 1, "Voided"))
  .addCommand(flagCommand("restore", "put them back, except a banned account's", 0, "Restored"));

async function chosenReports(db, { city: cityId, venue: venueId, ...times }) {
  const { name, timezone } = await readLiveCity(db, cityId);
  const [since, until] = ["since", "until"].map((option) => {
    const instant = option in times ? parseInstant(times[option], timezone) : Date.now();
    if (Number.isNaN(instant)) throw new Error(`--${option}: use a time like 2027-01-08T22:00`);
    return instant;
  });
  const [from, to] = [since, until].map(
    (instant) => `${formatDate(instant, timezone)} ${formatClock(instant, timezone)}`,
  );
  if (since >= until) throw new Error(`The period from ${from} to ${to} is empty`);
  if (
    venueId !== undefined &&
    !(await selectVenues(db, cityId).where("id", "=", venueId).executeTakeFirst())
  ) {
    throw new Error(`${name} has no venue "${venueId}"`);
  }
  console.log(`From ${from} to ${to}, ${name} time.`);
  return reportsBetween({ cityId, venueId, since, until });
}
