// Runs the Expo command line in app/, with no network and no telemetry.
import { createRequire } from "node:module";
import { ROOT, run } from "./run.js";

run(
  process.execPath,
  [createRequire(import.meta.url).resolve("expo/bin/cli"), ...process.argv.slice(2)],
  {
    cwd: `${ROOT}app`,
    env: {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      ...process.env,
    },
  },
);
