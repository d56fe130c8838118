// Builds dist/, the driver app for browsers and the desk, unless it is already up to date.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { ROOT, run } from "./run.js";

const SOURCES = ["app", "desk", "rules", "street-map", "scripts"];
const NOT_SOURCE = ["node_modules", "generated", "android", "ios", "test", ".expo"];
const DIST = `${ROOT}dist`;
const STAMP = `${DIST}/built-from`;

const filesIn = (folder, skipped = []) =>
  fs
    .readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !skipped.includes(entry.name))
    .flatMap((entry) => {
      const file = path.join(folder, entry.name);
      return entry.isDirectory() ? filesIn(file, skipped) : [file];
    });

const fingerprint = () => {
  const files = SOURCES.flatMap((folder) => filesIn(ROOT + folder, NOT_SOURCE));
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
};

const version = fingerprint();
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, "utf8") !== version) {
  console.error("Building the app and the desk for browsers. The first time takes a minute.");
  await (await import("../desk/build.js")).default();
  exportApp(version);
  fs.copyFileSync(`${ROOT}app/generated/viewer-hashes.json`, `${DIST}/viewer-hashes.json`);
  for (const file of filesIn(DIST).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    fs.writeFileSync(`${file}.gz`, gzipSync(fs.readFileSync(file)));
  }
  fs.writeFileSync(STAMP, version);
}
