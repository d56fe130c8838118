import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { fileURLToPath } from "node:url";

export const CLI = fileURLToPath(new URL("../server/cli.js", import.meta.url));

export const freePort = async () => {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
};

const launch = (args, env, wrapper = []) => {
  const [program, ...rest] = [...wrapper, process.execPath, CLI, ...args];
  // The caller's own settings could point the command at a real database.
  const inherited = Object.entries(process.env).filter(([name]) => !name.startsWith("TOWING_"));
  const child = spawn(program, rest, {
    env: { ...Object.fromEntries(inherited), ...env },
  });
  const output = { stdout: "", stderr: "" };
  for (const name of Object.keys(output)) child[name].on("data", (text) => (output[name] += text));
  const ended = once(child, "close").then(([code]) => ({ code, ...output }));
  return { child, output, ended };
};

/** Runs `towing` to its end. Resolves to `{code, stdout, stderr}`. */
export const towing = (args, env) => launch(args, env).ended;

export const addCompanyTo = async (store, name = "Harbour Towing") =>
  JSON.parse((await towing(["company", "add", name, ...store.args])).stdout);

/**
 * `towing serve` in a process of its own, on a free port. `stop(signal)` resolves as `towing` does.
 * A `wrapper` is the start of a command line that runs it.
 */
export const serve = async (args, env, wrapper) => {
  const { child, output, ended } = launch(["serve", "--port", "0", ...args], env, wrapper);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on("data", function findAddress() {
      const found = output.stdout.match(/listening at (http:[^"]+)"/)?.[1];
      if (!found) return;
      child.stdout.off("data", findAddress);
      resolve(found);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)));
  });
  const stop = (signal = "SIGTERM") => {
    child.kill(signal);
    return ended;
  };
  return { url, pid: child.pid, output, stop };
};
