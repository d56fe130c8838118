import { Kysely } from "kysely";
import { reasonFor } from "./faults.js";
import { migrate } from "./migrate.js";
import { postgresEngine } from "./postgres.js";
import { sqliteEngine } from "./sqlite.js";

/** Opens and migrates the database. `lock(tx, key)` holds `key` until that transaction ends. */
export const openDatabase = async ({ dataDir, databaseUrl, log }) => {
  const engine = databaseUrl ? postgresEngine(databaseUrl, log) : sqliteEngine(dataDir);
  const db = new Kysely({ dialect: engine.dialect });
  try {
    await migrate(db);
    await engine.afterMigrating?.(db);
  } catch (cause) {
    await db.destroy();
    throw new Error(`Cannot use the database ${engine.place}: ${reasonFor(cause)}`, { cause });
  }
  return { db, lock: engine.lock, freeBytes: engine.freeBytes };
};
