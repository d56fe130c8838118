import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import fs from "node:fs/promises";
import path from "node:path";
import { after, test } from "node:test";
import { promisify } from "node:util";
import { PALETTE } from "@tow/rules";
import { ROOT } from "../../../scripts/run.js";
import { scratchFolder } from "../../../testing/server.js";
import { wordsFor } from "../../src/words/index.js";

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
  const inApp = ["package.json", "app.config.js", "resources", "src/words"];
  for (const file of ["package.json", ...inApp.map((name) => `app/${name}`)]) {
    await fs.cp(ROOT + file, path.join(root, file), { recursive: true });
  }
  await fs.symlink(`${ROOT}node_modules`, `${root}/node_modules`, "junction");
  await expo(["prebuild", `${root}/app`, "--no-install"], env);
  const read = (file) => fs.readFile(`${root}/app/${file}`, "utf8");
  return {
    read,
    manifest: await read("android/app/src/main/AndroidManifest.xml"),
    plist: await read("ios/TowingDriver/Info.plist"),
    entitlements: await read("ios/TowingDriver/TowingDriver.entitlements"),
  };
};

const { read, manifest, plist, entitlements } = await prebuild({ after });

test("the native projects ask for background location, and for nothing that the app does not use", () => {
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
  assert.doesNotMatch(
    asked.join(),
    /STORAGE|ALERT_WINDOW|RECORD_AUDIO|MEDIA_PLAYBACK|ACTIVITY_RECOGNITION/,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /geo\.API_KEY|usesCleartextTraffic="true"/);

  assert.match(
    plist,
    /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>location<\/string>\s*<\/array>/,
  );
  for (const key of [
    "NSLocationWhenInUseUsageDescription",
    "NSLocationAlwaysAndWhenInUseUsageDescription",
  ]) {
    assert.match(plist, new RegExp(`<key>${key}</key>\\s*<string>[^<]*dispatch can see it`));
  }
  assert.match(plist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.doesNotMatch(plist, /NS(FaceID|Motion|Microphone)UsageDescription/);
  assert.match(plist, /<key>ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
  assert.doesNotMatch(entitlements, /aps-environment/);
});

test("offers and reminders have their sounds, an icon and the level that passes a Focus", async () => {
  assert.match(entitlements, /usernotifications\.time-sensitive<\/key>\s*<true\/>/);
  const project = await read("ios/TowingDriver.xcodeproj/project.pbxproj");
  for (const sound of ["offer.wav", "reminder.wav"]) {
    assert.ok(project.includes(`${sound} in Resources`), sound);
    assert.match(await read(`android/app/src/main/res/raw/${sound}`), /^RIFF/);
  }
  assert.match(
    manifest,
    /default_notification_icon" android:resource="@drawable\/notification_icon/,
  );
});

test("the launch screen is the truck on the brand's colour, and dark at night", async () => {
  const res = "android/app/src/main/res";
  const background = async (folder) =>
    (await read(`${res}/${folder}/colors.xml`)).match(/splashscreen_background">(.*)</)[1];
  assert.equal(await background("values"), PALETTE.day.brand);
  assert.equal(await background("values-night"), PALETTE.night.page);
  assert.match(
    await read(`${res}/values/styles.xml`),
    /AnimatedIcon">@drawable\/splashscreen_logo/,
  );
  const storyboard = await read("ios/TowingDriver/SplashScreen.storyboard");
  const [, image] = storyboard.match(/<imageView [^>]*image="(\w+)"/);
  assert.match(await read(`ios/TowingDriver/Images.xcassets/${image}.imageset/image.png`), /^.PNG/);
});

test("Android pings its HTTP connections, from before React Native starts", async () => {
  assert.match(
    await read("android/app/src/main/java/com/example/towing/driver/MainApplication.kt"),
    /NetworkingModule\.setCustomClientBuilder[^}]*pingInterval\(15, [^}]*\}.*loadReactNative\(this/s,
  );
  // That cannot be compiled here, so this notices when an upgrade takes the hook away.
  const network = "react-native/ReactAndroid/src/main/java/com/facebook/react/modules/network";
  assert.match(
    await fs.readFile(`${ROOT}node_modules/${network}/NetworkingModule.kt`, "utf8"),
    /public class NetworkingModule.*public fun setCustomClientBuilder/s,
  );
});

test("a phone set to Spanish names the app, and asks for location, in Spanish", async () => {
  const { appName, locationPermission } = wordsFor("es").phone;
  const texts = await read("ios/TowingDriver/Supporting/es.lproj/InfoPlist.strings");
  for (const [, key] of plist.matchAll(/<key>(NSLocation\w+UsageDescription)</g)) {
    assert.match(texts, new RegExp(`"?${key}"? = "${locationPermission}"`));
  }
  assert.ok((await read("android/app/src/main/res/values-b+es/strings.xml")).includes(appName));
});

test("map keys come from the build's environment", async (t) => {
  const keyed = await prebuild(t, {
    GOOGLE_MAPS_ANDROID_KEY: "for-android",
    GOOGLE_MAPS_IOS_KEY: "for-ios",
  });
  assert.match(keyed.manifest, /geo\.API_KEY" android:value="for-android"/);
  assert.match(keyed.plist, /<key>GMSApiKey<\/key>\s*<string>for-ios</);
});

test("a release build refuses a server address that is not https", async () => {
  const env = {
    EAS_BUILD_PROFILE: "production",
    EXPO_PUBLIC_SERVER_URL: "http://dispatch.example.com",
  };
  await assert.rejects(expo(["config"], env), /https:\/\/ address/);
});

test("the privacy policy's address must be https, and a store build warns when it has none", async () => {
  await assert.rejects(
    expo(["config"], { EXPO_PUBLIC_PRIVACY_URL: "privacy.html" }),
    /PRIVACY_URL/,
  );
  const { stderr } = await expo(["config"], { EAS_BUILD_PROFILE: "production" });
  assert.match(stderr, /EXPO_PUBLIC_PRIVACY_URL is not set/);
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
