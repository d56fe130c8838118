// Runs the Expo command line in app/, with no network and no telemetry.
import buildViewer from "../app/viewer/build.js";
import { ROOT, binOf, run } from "./run.js";

// Every bundle holds the waybill viewer's page.
await buildViewer();

run(process.execPath, [binOf("expo/bin/cli"), ...process.argv.slice(2)], {
  cwd: `${ROOT}app`,
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_NO_TYPESCRIPT_SETUP: "1", ...process.env },
});
