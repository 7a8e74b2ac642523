import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

export const executablePath =
  process.env.CHROMIUM ??
  process.env.PATH.split(path.delimiter)
    .flatMap((folder) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(folder, name)),
    )
    .find(existsSync);

export const launchChromium = () =>
  chromium.launch({ executablePath, args: ["--enable-unsafe-swiftshader"] });
