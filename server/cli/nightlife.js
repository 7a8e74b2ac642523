#!/usr/bin/env node
import { Command } from "commander";
import { importCommand } from "./importCommand.js";
import { demoCommand, serveCommand } from "./serveCommands.js";
import { cityCommand, curatorCommand } from "./staffCommands.js";

const program = new Command("nightlife").description("The Nightlife Heat Map server and its tools");
for (const command of [serveCommand, demoCommand, importCommand, curatorCommand, cityCommand])
  program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection to a name with several addresses has a code but no message.
  console.error(`nightlife: ${(error.message || error.code).replace(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
