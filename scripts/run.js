import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import { fileURLToPath } from "node:url";

export const ROOT = fileURLToPath(new URL("..", import.meta.url));

export const binOf = createRequire(import.meta.url).resolve;

/** Runs a program in the checkout, and stops this one if it fails. */
export const run = (command, args, options) => {
  const shell = process.platform === "win32" && command !== process.execPath;
  const { status, stdout, stderr } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: "inherit",
    shell,
    ...options,
  });
  if (status === 0) return;
  // Only with `stdio: "pipe"`, for a program whose output matters only when it fails.
  if (stdout) console.error(`${stdout}${stderr}`);
  process.exit(status ?? 1);
};
