import { Command } from "commander";
import { email } from "#domain/inputs.js";
import { setRole } from "../accounts/users.js";
import { resetPassword, setBanned } from "../operator/users.js";
import { parseWith } from "./arguments.js";
import { describeTally } from "./reportsCommand.js";
import { withDatabase } from "./withDatabase.js";

const aboutUser = (name, description, work) =>
  new Command(name)
    .description(description)
    .argument(
      "<email>",
      "the e-mail of a registered user",
      parseWith(email, "That is not an e-mail address."),
    )
    .action((address) => withDatabase(async (db) => console.log(await work(db, address))));

const giveRole = (role) => async (db, address) => {
  await setRole(db, address, role);
  return `${address} is now a ${role}.`;
};

export const curatorCommand = new Command("curator")
  .description("change a registered user's role")
  .addCommand(aboutUser("add", "make a user a curator", giveRole("curator")))
  .addCommand(aboutUser("remove", "make a curator a goer again", giveRole("goer")));

const ban = async (db, address) =>
  `${address} is banned. Taken out: ${describeTally(await setBanned(db, address, true))}.`;

const unban = async (db, address) =>
  `${address} may sign in. Put back, unless void: ${describeTally(await setBanned(db, address, false))}.`;

const reset = async (db, address) =>
  `${address} is signed out everywhere. New password: ${await resetPassword(db, address)}`;

export const userCommand = new Command("user")
  .description("ban an account, or reset its password")
  .addCommand(aboutUser("ban", "bar an account, and take its vote and reports out", ban))
  .addCommand(aboutUser("unban", "let it sign in again, and put its reports back", unban))
  .addCommand(
    aboutUser("reset-password", "print a new random password, and end its sessions", reset),
  );
