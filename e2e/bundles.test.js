// What can be checked of the phone builds without a platform SDK.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs";
import { createRequire } from "node:module";
import os from "node:os";
import path from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

const APP = fileURLToPath(new URL("../mobile", import.meta.url));
const EXPO = createRequire(path.join(APP, "package.json")).resolve("expo/bin/cli");
const MOST_ANDROID_BYTES = 5_000_000;
// Hermes ships no compiler for Linux on Arm.
const HAS_BYTECODE = process.platform !== "linux" || process.arch === "x64";

function expo(args, cwd, settings) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_DOTENV: "1" };
  return promisify(execFile)(process.execPath, [EXPO, ...args], {
    cwd,
    env: { ...env, ...settings },
  });
}

function scratchFolder(t) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), "nightlife-phone-"));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
}

for (const platform of ["android", "ios"]) {
  test(`the ${platform} bundle exports, with Google's map and not the browser's`, async (t) => {
    const folder = scratchFolder(t);
    // Android's release build moves Hermes's debug tables into a source map, and so does this.
    const flags = HAS_BYTECODE ? ["--source-maps"] : ["--no-bytecode"];
    await expo(["export", "--platform", platform, "--output-dir", folder, ...flags], APP);

    const { fileMetadata } = JSON.parse(fs.readFileSync(path.join(folder, "metadata.json")));
    const bundle = fs.readFileSync(path.join(folder, fileMetadata[platform].bundle));
    t.diagnostic(`${bundle.length} bytes`);
    assert.ok(bundle.includes(`GOOGLE_MAPS_${platform.toUpperCase()}_KEY`));
    assert.ok(!bundle.includes("maplibregl"));
    if (platform === "android" && HAS_BYTECODE) {
      assert.ok(bundle.length <= MOST_ANDROID_BYTES, `${bundle.length} bytes of bytecode`);
    }
  });
}

test("prebuild puts the environment's keys in place, and asks for location in use only", async (t) => {
  // Prebuild writes beside the config and edits package.json, so it gets a copy.
  const folder = scratchFolder(t);
  for (const name of ["app.config.js", "package.json", "assets", "src/locales"]) {
    fs.cpSync(path.join(APP, name), path.join(folder, name), { recursive: true });
  }
  fs.symlinkSync(path.join(APP, "../node_modules"), path.join(folder, "node_modules"), "junction");
  await expo(["prebuild", "--no-install"], folder, {
    GOOGLE_MAPS_ANDROID_KEY: "android-test-key",
    GOOGLE_MAPS_IOS_KEY: "ios-test-key",
  });

  const read = (file) => fs.readFileSync(path.join(folder, file), "utf8");
  const manifest = read("android/app/src/main/AndroidManifest.xml");
  assert.match(manifest, /geo\.API_KEY" android:value="android-test-key"/);
  assert.match(manifest, /SYSTEM_ALERT_WINDOW" tools:node="remove"/);
  assert.doesNotMatch(manifest, /ACCESS_BACKGROUND_LOCATION/);
  assert.match(read("ios/Nightlife/AppDelegate.swift"), /provideAPIKey\("ios-test-key"\)/);
  assert.match(read("ios/Podfile"), /react-native-maps\/Google/);
  const plist = read("ios/Nightlife/Info.plist");
  assert.match(plist, /NSLocationWhenInUseUsageDescription/);
  assert.match(plist, /NSMotionUsageDescription/);
  assert.match(plist, /UIApplicationSceneManifest/);
  assert.doesNotMatch(plist, /NSLocationAlways|NSFaceIDUsage/);
  assert.match(
    read("ios/Nightlife/Supporting/fr.lproj/InfoPlist.strings"),
    /NSLocationWhenInUse.*autour de vous/,
  );
});
