import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";

/**
 * Refuses a second server on one SQLite folder, since neither would hear the other's events.
 * The claim is a file lock, which the system frees however the process ends. Returns `release`.
 */
export const claimFolder = (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const lock = new Database(path.join(dataDir, "server.lock"), { timeout: 500 });
  try {
    lock.exec("pragma journal_mode = memory; begin exclusive");
  } catch (cause) {
    lock.close();
    if (cause.code !== "SQLITE_BUSY") throw cause;
    const cure = "Stop it, give another --data, or use PostgreSQL for several servers.";
    throw new Error(`Another server is using ${dataDir}. ${cure}`, { cause });
  }
  return () => lock.close();
};
