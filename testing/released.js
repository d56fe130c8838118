import { Kysely, Migrator } from "kysely";
import * as first from "../server/db/migrations/001-dispatch.js";
import * as second from "../server/db/migrations/002-legs.js";
import { postgresEngine } from "../server/db/postgres.js";
import { sqliteEngine } from "../server/db/sqlite.js";

/** Gives an empty store the tables of release 1.0.0, and these rows: `{table: [row]}`. */
export const storeAsReleased = async ({ dataDir, databaseUrl }, tables) => {
  const engine = databaseUrl ? postgresEngine(databaseUrl, console) : sqliteEngine(dataDir);
  const db = new Kysely({ dialect: engine.dialect });
  const getMigrations = async () => ({ "001-dispatch": first, "002-legs": second });
  await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  await db.destroy();
};
