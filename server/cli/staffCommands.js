import { Command, InvalidArgumentError } from "commander";
import { z } from "zod";
import { email, point } from "#domain/inputs.js";
import { setRole } from "../accounts/users.js";
import { launchCity } from "../cities/queries.js";
import { withDatabase } from "./withDatabase.js";

const parseWith = (schema, hint) => (value) => {
  const { success, data } = schema.safeParse(value);
  if (!success) throw new InvalidArgumentError(hint);
  return data;
};

const centre = z
  .string()
  .regex(/^\s*-?[\d.]+\s*,\s*-?[\d.]+\s*$/)
  .transform((text) => text.split(",").map(Number))
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(point);

const roleCommand = (name, role, description) =>
  new Command(name)
    .description(description)
    .argument(
      "<email>",
      "the e-mail of a registered user",
      parseWith(email, "That is not an e-mail address."),
    )
    .action((address) =>
      withDatabase(async (db) => {
        await setRole(db, address, role);
        console.log(`${address} is now a ${role}.`);
      }),
    );

export const curatorCommand = new Command("curator")
  .description("change a registered user's role")
  .addCommand(roleCommand("add", "curator", "make a user a curator"))
  .addCommand(roleCommand("remove", "goer", "make a curator a goer again"));

const launchCommand = new Command("launch")
  .description("make a candidate city live and free its votes")
  .argument("<id>", "the candidate's id, as GET /cities and the curator console show it")
  .requiredOption(
    "--center <lat,lon>",
    "the city's centre",
    parseWith(centre, "Use degrees, as in 52.52,13.405."),
  )
  .requiredOption(
    "--radius <km>",
    "how far the city reaches",
    parseWith(z.coerce.number().gt(0).max(200), "Use kilometres, up to 200."),
  )
  .requiredOption("--timezone <zone>", "an IANA name, such as Europe/Berlin")
  .action((id, { center, radius, timezone }) =>
    withDatabase(async (db) => {
      const city = await launchCity(db, id, {
        centerLat: center.lat,
        centerLon: center.lon,
        radiusKm: radius,
        timezone,
      });
      console.log(
        `${city.name} is live. Load its venues with: nightlife import venues FILE --city ${id}`,
      );
    }),
  );

export const cityCommand = new Command("city")
  .description("manage cities")
  .addCommand(launchCommand);
