import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";
import { ROOT } from "../../../scripts/run.js";
import { scratchFolder } from "../../../testing/server.js";

const SERVER = "https://dispatch.example.com";

const expo = (args, env) =>
  promisify(execFile)(process.execPath, [`${ROOT}scripts/expo.js`, ...args], {
    env: { ...process.env, CI: "1", EXPO_PUBLIC_SERVER_URL: SERVER, ...env },
  });

const scratch = async (t) => {
  const folder = await scratchFolder();
  t.after(() => fs.rm(folder, { recursive: true }));
  return folder;
};

/** Generates the native projects from a copy of the app's configuration, leaving the checkout alone. */
const prebuild = async (t, env) => {
  const root = await scratch(t);
  for (const file of ["package.json", "app/package.json", "app/app.config.js", "app/resources"]) {
    await fs.cp(ROOT + file, path.join(root, file), { recursive: true });
  }
  await fs.symlink(`${ROOT}node_modules`, `${root}/node_modules`, "junction");
  await expo(["prebuild", `${root}/app`, "--no-install"], env);
  const read = (file) => fs.readFile(`${root}/app/${file}`, "utf8");
  return {
    manifest: await read("android/app/src/main/AndroidManifest.xml"),
    plist: await read("ios/TowingDriver/Info.plist"),
    entitlements: await read("ios/TowingDriver/TowingDriver.entitlements"),
  };
};

test("the native projects ask for background location, and for nothing that the app does not use", async (t) => {
  const { manifest, plist, entitlements } = await prebuild(t);
  const asked = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"\/>/g),
  ].map(([, name]) => name);
  for (const name of [
    "ACCESS_FINE_LOCATION",
    "ACCESS_BACKGROUND_LOCATION",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_LOCATION",
    "VIBRATE",
  ]) {
    assert.ok(asked.includes(name), name);
  }
  assert.doesNotMatch(asked.join(), /STORAGE|ALERT_WINDOW|RECORD_AUDIO|ACTIVITY_RECOGNITION/);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /geo\.API_KEY|usesCleartextTraffic="true"/);

  assert.match(
    plist,
    /<key>UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
  );
  for (const key of [
    "NSLocationWhenInUseUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
  ]) {
    assert.match(plist, new RegExp(`<key>${key}</key>\\s*<string>[^<]*dispatch can see it`));
  }
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(plist, /NSFaceIDUsageDescription|NSMotionUsageDescription/);
  assert.doesNotMatch(entitlements, /aps-environment/);
});

test("map keys come from the build's environment", async (t) => {
  const { manifest, plist } = await prebuild(t, {
    GOOGLE_MAPS_ANDROID_KEY: "for-android",
    GOOGLE_MAPS_IOS_KEY: "for-ios",
  });
  assert.match(manifest, /geo\.API_KEY" android:value="for-android"/);
  assert.match(plist, /<key>GMSApiKey<\/key>\s*<string>for-ios</);
});

test("a release build refuses a server address that is not https", async () => {
  const env = {
    EAS_BUILD_PROFILE: "production",
    EXPO_PUBLIC_SERVER_URL: "http://dispatch.example.com",
  };
  await assert.rejects(expo(["config"], env), /https:\/\/ address/);
});

test("the Android and iOS bundles export, with no test stand-in and no browser code in them", async (t) => {
  const folder = await scratch(t);
  // Hermes' compiler has no build for Linux on Arm.
  const plain = process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : [];
  await expo(["export", "-p", "android", "-p", "ios", "--output-dir", folder, ...plain]);
  const { fileMetadata } = JSON.parse(await fs.readFile(`${folder}/metadata.json`, "utf8"));
  for (const platform of ["android", "ios"]) {
    const bundle = await fs.readFile(path.join(folder, fileMetadata[platform].bundle), "latin1");
    for (const text of [SERVER, "tow-location"])
      assert.ok(bundle.includes(text), `${platform} lacks ${text}`);
    for (const text of ["fake-access-token", "leaflet", "pdfjs"])
      assert.ok(!bundle.includes(text), `${platform} holds ${text}`);
  }
});
