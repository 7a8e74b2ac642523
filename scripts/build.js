// Exports the app for the browser into preview/, which the server serves.
import { createHash } from "node:crypto";
import fs from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { filesIn } from "./files.js";
import { ROOT, node } from "./run.js";

const APP = path.join(ROOT, "mobile");
const PREVIEW = path.join(ROOT, "preview");
const CACHE = path.join(ROOT, "node_modules/.cache/preview");
const STAMP = path.join(CACHE, "sources.sha256");
const NOT_SOURCES = /^(\..*|node_modules|test|android|ios)$/;
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/;

const sources = hashSources();
if (isBuiltFrom(sources)) {
  console.log("The browser preview is up to date.");
} else {
  // Built aside, so that a failed build leaves the last good one in place.
  const draft = path.join(APP, ".expo", `preview-${process.pid}`);
  exportApp(draft);
  addCompressedTwins(draft);
  fs.rmSync(PREVIEW, { recursive: true, force: true });
  fs.renameSync(draft, PREVIEW);
  fs.writeFileSync(STAMP, sources);
}

function hashSources() {
  const files = [
    ...["domain", "mobile"].flatMap((workspace) => filesIn(workspace, NOT_SOURCES)),
    ...["package-lock.json", "scripts/build.js"].map((file) => path.join(ROOT, file)),
  ];
  const hash = createHash("sha256");
  for (const file of files) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest("hex");
}

function isBuiltFrom(hash) {
  const isThere = [STAMP, path.join(PREVIEW, "index.html")].every(fs.existsSync);
  return isThere && fs.readFileSync(STAMP, "utf8") === hash;
}

function exportApp(folder) {
  const expo = createRequire(path.join(APP, "package.json")).resolve("expo/bin/cli");
  fs.mkdirSync(CACHE, { recursive: true });
  node([expo, "export", "--platform", "web", "--output-dir", folder], {
    cwd: APP,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      // The preview calls the server that serves it, whatever address a phone build was given.
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "",
      // Metro's cache holds such addresses inlined, so the preview has a cache of its own.
      TMPDIR: CACHE,
      TEMP: CACHE,
    },
  });
}

function addCompressedTwins(folder) {
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file), { level: 9 }));
  }
}
