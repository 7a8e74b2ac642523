#!/usr/bin/env node
import { Command } from "commander";
import { cityCommand } from "./cityCommand.js";
import { importCommand } from "./importCommand.js";
import { reportsCommand } from "./reportsCommand.js";
import { demoCommand, serveCommand } from "./serveCommands.js";
import { statusCommand } from "./statusCommand.js";
import { curatorCommand, userCommand } from "./userCommands.js";

const program = new Command("nightlife").description("The Nightlife Heat Map server and its tools");
for (const command of [
  serveCommand,
  demoCommand,
  importCommand,
  statusCommand,
  curatorCommand,
  userCommand,
  reportsCommand,
  cityCommand,
])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection to a name with several addresses has a code but no message.
  console.error(`nightlife: ${(error.message || error.code).replace(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
