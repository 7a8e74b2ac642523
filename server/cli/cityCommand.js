import { Command } from "commander";
import { z } from "zod";
import { clock, point } from "#domain/inputs.js";
import { formatClock, isTimeZone } from "#domain/time.js";
import { counted } from "../counted.js";
import { correctCity, countVenuesOutside, launchCity } from "../operator/cities.js";
import { parseWith } from "./arguments.js";
import { withDatabase } from "./withDatabase.js";

const centre = z
  .string()
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/)
  .transform((text) => text.split(",").map(Number))
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(point);

const PLACE_OPTIONS = [
  [
    "--center <lat,lon>",
    "the city's centre",
    parseWith(centre, "Use degrees, as in 52.52,13.405."),
  ],
  [
    "--radius <km>",
    "how far the city reaches",
    parseWith(z.coerce.number().gt(0).max(200), "Use kilometres, up to 200."),
  ],
  [
    "--timezone <zone>",
    "an IANA name, such as Europe/Berlin",
    parseWith(
      z.string().refine(isTimeZone),
      "That is not a time zone; use a name like Europe/Berlin.",
    ),
  ],
];

function placeCommand(name, description, addOption, change) {
  const command = new Command(name)
    .description(description)
    .argument("<id>", "the city's id, as GET /cities and the curator console show it");
  for (const option of PLACE_OPTIONS) command[addOption](...option);
  return command
    .option(
      "--closes-by <HH:MM|none>",
      "when venues with unknown hours are taken to close",
      parseWith(clock.or(z.literal("none")), "Use HH:MM, or none."),
    )
    .action((id, { center, radius, timezone, closesBy }) =>
      withDatabase(async (db) => {
        const place = {
          centerLat: center?.lat,
          centerLon: center?.lon,
          radiusKm: radius,
          timezone,
        };
        const city = await change(db, id, {
          ...place,
          closesBy: closesBy === "none" ? null : closesBy,
        });
        console.log(describe(city, await countVenuesOutside(db, city)));
      }),
    );
}

export const cityCommand = new Command("city")
  .description("launch or correct a city")
  .addCommand(
    placeCommand(
      "launch",
      "make a candidate city live and free its votes",
      "requiredOption",
      launchCity,
    ),
  )
  .addCommand(placeCommand("set", "correct a live city", "option", correctCity));

function describe({ id, name, centerLat, centerLon, radiusKm, timezone, closesBy }, outside) {
  const degrees = (value, [plus, minus]) => `${Math.abs(value)}° ${value < 0 ? minus : plus}`;
  return [
    `${name} is live.`,
    `  Centre: latitude ${degrees(centerLat, "NS")}, longitude ${degrees(centerLon, "EW")}`,
    `  Radius: ${radiusKm} km${outside > 0 ? `, which leaves out ${counted(outside, "listed venue")}` : ""}`,
    `  Time zone: ${timezone}, where it is now ${formatClock(Date.now(), timezone)}`,
    `  Closes by: ${closesBy ?? "none"}`,
    `Correct it with: nightlife city set ${id}`,
    `Load its venues with: nightlife import venues FILE --city ${id}`,
  ].join("\n");
}
