import { execFile, execFileSync } from "node:child_process";
import { chownSync, existsSync, readdirSync, rmSync } from "node:fs";
import path from "node:path";
import { promisify } from "node:util";
import { freePort } from "./command.js";
import { scratchFolder } from "./stores.js";

const DEBIAN = "/usr/lib/postgresql";

/** The folder that holds PostgreSQL's programs, if they are installed. */
export const findPostgres = () => {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN) : [];
  const folders = versions.map((version) => path.join(DEBIAN, version, "bin"));
  return [...folders, ...process.env.PATH.split(path.delimiter)].find((folder) =>
    ["initdb", "pg_ctl"].every((program) => existsSync(path.join(folder, program))),
  );
};

// PostgreSQL refuses to run as root.
const unprivileged = () => {
  const idOf = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return process.getuid() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : {};
};

/** A throwaway PostgreSQL on a free loopback port. `crash` stops it with no warning. */
export const startCluster = async () => {
  const [programs, folder, port] = [findPostgres(), await scratchFolder(), await freePort()];
  const user = unprivileged();
  if (user.uid) chownSync(folder, user.uid, user.gid);
  const run = (program, ...args) =>
    promisify(execFile)(path.join(programs, program), ["-D", folder, ...args], {
      cwd: folder,
      ...user,
    });
  const settings = `-h 127.0.0.1 -p ${port} -k '' -c max_connections=300`;
  const start = () => run("pg_ctl", "start", "-l", "log", "-o", settings);
  const crash = () => run("pg_ctl", "stop", "-m", "immediate");

  await run("initdb", "-U", "towing", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync");
  await start();
  return {
    url: `postgres://towing@127.0.0.1:${port}/postgres`,
    start,
    crash,
    restart: () => run("pg_ctl", "stop", "-m", "fast").then(start),
    remove: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
};
