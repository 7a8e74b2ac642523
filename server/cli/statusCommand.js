import { Command } from "commander";
import { readCityRows, readLiveCity } from "../cities/queries.js";
import { counted } from "../counted.js";
import { statusOf } from "../operator/status.js";
import { withDatabase } from "./withDatabase.js";

export const statusCommand = new Command("status")
  .description("show how much is known of each city, and who reports most")
  .option("--city <id>", "only this city")
  .action(({ city }) =>
    withDatabase(async (db) => {
      if (city) await readLiveCity(db, city);
      for (const row of await readCityRows(db)) {
        if (row.status === "live" && row.id === (city ?? row.id))
          console.log(describe(row, await statusOf(db, Date, row)));
      }
    }),
  );

function describe(
  { id, name },
  { venues, withHours, withTraits, day, week, live, nightHours, topReporters },
) {
  const share = (part, whole) => `${Math.round((100 * part) / whole) || 0}%`;
  const activity = ({ reports, reporters }) =>
    `${counted(reports, "report")} from ${counted(reporters, "reporter")}`;
  return [
    `\n${name} (${id})`,
    `Venues: ${venues}; ${share(withHours, venues)} with hours, ${share(withTraits, venues)} with traits`,
    `Last day: ${activity(day)}`,
    `Last week: ${activity(week)}`,
    `Live now: ${counted(live, "venue")}`,
    `Open night hours with history or a lean: ${share(nightHours.informed, nightHours.open)}`,
    `Most reports this week: ${topReporters.map(({ email, reports }) => `${email} (${reports})`).join(", ") || "nobody"}`,
  ].join("\n  ");
}
