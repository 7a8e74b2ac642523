import { readdirSync } from "node:fs";
import path from "node:path";
import { ROOT } from "./run.js";

/** The full paths of a folder's files, in order. A missing folder has none. */
export function filesIn(folder, skipped) {
  const place = path.resolve(ROOT, folder);
  return readdirSync(place, { withFileTypes: true })
    .filter(({ name }) => !skipped?.test(name))
    .flatMap((entry) => {
      const file = path.join(place, entry.name);
      return entry.isDirectory() ? filesIn(file, skipped) : file;
    })
    .sort();
}
