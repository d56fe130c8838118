import { promises as fs } from "node:fs";
import { Kysely, Migrator } from "kysely";
import { reasonFor } from "./faults.js";
import { postgresEngine } from "./postgres.js";
import { sqliteEngine } from "./sqlite.js";

const FOLDER = new URL("migrations/", import.meta.url);

const getMigrations = async () => {
  const files = await fs.readdir(FOLDER);
  const load = async (file) => [file.replace(/\.js$/, ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

export const migratorOf = (db) => new Migrator({ db, provider: { getMigrations } });

/** Applies what is pending in one transaction, which servers that start together take in turn. */
const migrate = async (db) => {
  const { error } = await migratorOf(db).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error("a newer release of towing has upgraded it. Run that release, or a later one.");
  }
  if (error) throw error;
};

/**
 * Opens and migrates the database. `lock(tx, key)` holds `key` until that transaction ends, and
 * `clearLog()` takes what has been erased off the disk.
 */
export const openDatabase = async ({ dataDir, databaseUrl, log, isServer }) => {
  const engine = databaseUrl ? postgresEngine(databaseUrl, log) : sqliteEngine(dataDir);
  const db = new Kysely({ dialect: engine.dialect });
  try {
    await migrate(db);
    // A command would hold up the server beside it.
    if (isServer) {
      await engine.clearOldPages?.(db).catch((error) => {
        log.warn(`The next start will try again to rewrite the database: ${reasonFor(error)}`);
      });
    }
    await engine.afterMigrating?.(db);
  } catch (cause) {
    await db.destroy();
    throw new Error(`Cannot use the database ${engine.place}: ${reasonFor(cause)}`, { cause });
  }
  return {
    db,
    lock: engine.lock,
    freeBytes: engine.freeBytes,
    clearLog: async () => engine.clearLog?.(db),
  };
};
