import { existsSync, readdirSync, statSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./run.js";

/** The full paths of a folder's files, in order. A missing folder has none. */
export function filesIn(folder, { recursive = true } = {}) {
  const place = path.resolve(ROOT, folder);
  if (!existsSync(place)) return [];
  return readdirSync(place, { recursive })
    .map((name) => path.join(place, name))
    .filter((file) => statSync(file).isFile())
    .sort();
}
