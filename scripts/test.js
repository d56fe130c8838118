// Runs every test: Node's for the rules, the server and the app's core; Jest's for the screens on
// both phones' presets; and Playwright's in a real browser.
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import { ROOT, binOf, run } from "./run.js";

const FOLDERS = ["rules", "server", "desk", "demo", "street-map", "scripts", "app/test"];

const nodeTests = FOLDERS.flatMap((folder) =>
  readdirSync(ROOT + folder, { recursive: true })
    .filter((file) => file.endsWith(".test.js"))
    .map((file) => `${folder}/${file}`),
);

run(process.execPath, [
  "--test",
  "--test-reporter=spec",
  `--test-concurrency=${availableParallelism()}`,
  ...nodeTests,
]);
run(process.execPath, [binOf("jest/bin/jest"), "--maxWorkers=2"], { cwd: `${ROOT}app` });
run(process.execPath, [binOf("@playwright/test/cli"), "test"]);
