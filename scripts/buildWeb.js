// Builds dist/, the driver app for browsers, the desk and the demo page, where it is out of date.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { ROOT, run } from "./run.js";

const SHARED_SOURCES = ["rules", "street-map", "scripts"];
const NOT_SOURCE = ["node_modules", "generated", "android", "ios", "test", ".expo"];
const DIST = `${ROOT}dist`;

const filesIn = (folder, skipped = []) =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skipped.includes(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(file, skipped) : [file];
    });

const fingerprint = (part) => {
  const files = [part, ...SHARED_SOURCES].flatMap((folder) => filesIn(ROOT + folder, NOT_SOURCE));
  const digest = createHash("sha256");
  for (const file of [`${ROOT}package-lock.json`, ...files]) digest.update(fs.readFileSync(file));
  return digest.digest("hex");
};

const exportApp = (version) => {
  // The web build always talks to the server that serves it.
  const env = { ...process.env, TOWING_WEB_PATH: "/app", EXPO_PUBLIC_SERVER_URL: "" };
  const folder = `${DIST}/app.new`;
  run(process.execPath, ["scripts/expo.js", "export", "-p", "web", "--output-dir", folder], {
    env,
    stdio: "pipe",
  });
  const files = filesIn(folder)
    .map((file) => path.relative(folder, file).replaceAll(path.sep, "/"))
    .filter((file) => !["sw.js", "index.html", "metadata.json"].includes(file));
  const worker = fs.readFileSync(`${folder}/sw.js`, "utf8");
  fs.writeFileSync(
    `${folder}/sw.js`,
    `self.BUILD = ${JSON.stringify({ version, files })};\n${worker}`,
  );
  fs.rmSync(`${DIST}/app`, { recursive: true, force: true });
  fs.renameSync(folder, `${DIST}/app`);
  fs.copyFileSync(`${ROOT}app/generated/viewer-hashes.json`, `${DIST}/viewer-hashes.json`);
};

const BUILDS = {
  desk: async () => (await import("../desk/build.js")).default(),
  demo: async () => (await import("../demo/build.js")).default(),
  app: exportApp,
};

for (const [part, build] of Object.entries(BUILDS)) {
  const [version, stamp] = [fingerprint(part), `${DIST}/${part}.built-from`];
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === version) continue;
  console.error(`Building the ${part} for browsers.`);
  await build(version);
  for (const file of filesIn(`${DIST}/${part}`).filter((name) =>
    /\.(js|css|html|ttf)$/.test(name),
  )) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)));
  }
  fs.writeFileSync(stamp, version);
}
