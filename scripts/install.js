// Installs the dependencies unless those of the lock file are already there.
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { ROOT, npm } from "./run.js";

const packagesIn = (file) => JSON.parse(readFileSync(path.join(ROOT, file), "utf8")).packages;
// npm writes this file last, so an interrupted install has none.
const RECEIPT = "node_modules/.package-lock.json";

function isUpToDate() {
  const installed = packagesIn(RECEIPT);
  return Object.entries(packagesIn("package-lock.json")).every(
    ([place, { version, optional, devOptional }]) =>
      place === "" || optional || devOptional || installed[place]?.version === version,
  );
}

const FLAGS = ["--include=dev", "--no-audit", "--no-fund"];
if (!existsSync(path.join(ROOT, RECEIPT))) npm("ci", ...FLAGS);
else if (!isUpToDate()) npm("install", ...FLAGS);
