#!/usr/bin/env node
import { Command } from "commander";

const program = new Command("nightlife").description("The Nightlife Heat Map server and its tools");

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection to a name with several addresses has a code but no message.
  console.error(`nightlife: ${(error.message || error.code).replace(/\s*\n\s*/g, " ")}`);
  process.exitCode = 1;
}
