import { Kysely } from "kysely";
import { migrate } from "./migrate.js";
import { postgresEngine } from "./postgres.js";
import { sqliteEngine } from "./sqlite.js";

/** Opens and migrates the database. `lock(tx, key)` holds `key` until that transaction ends. */
export const openDatabase = async ({ dataDir, databaseUrl, log }) => {
  const { dialect, lock } = databaseUrl ? postgresEngine(databaseUrl, log) : sqliteEngine(dataDir);
  const db = new Kysely({ dialect });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return { db, lock };
};
