import { readFileSync, writeFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import Database from "better-sqlite3";
import { Kysely } from "kysely";
import { migratorOf } from "../server/db/open.js";
import { postgresEngine } from "../server/db/postgres.js";
import { sqliteEngine, sqliteFile } from "../server/db/sqlite.js";
import { startTestServer } from "./server.js";
import { scratchStore } from "./stores.js";

export const SAMPLES = new URL("../server/test/samples/", import.meta.url);

/** Gives an empty store a release's tables, by default 1.0.0's, and these rows: `{table: [row]}`. */
export const storeAsReleased = async ({ dataDir, databaseUrl }, tables, migration = "002-legs") => {
  const engine = databaseUrl ? postgresEngine(databaseUrl, console) : sqliteEngine(dataDir);
  const db = new Kysely({ dialect: engine.dialect });
  await migratorOf(db).migrateTo(migration);
  for (const [table, rows] of Object.entries(tables)) {
    // A migration may have put a first row there.
    await db.deleteFrom(table).execute();
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
  }
  await db.destroy();
};

const copyToPostgres = (store) => {
  const source = new Database(sqliteFile(store.dataDir));
  const valuesOf = (query) => source.prepare(query).pluck().all();
  const names = valuesOf(
    "select name from sqlite_master where type = 'table' and name not like 'kysely%'",
  );
  const tables = names.map((name) => [name, source.prepare(`select * from ${name}`).all()]);
  const [migration] = valuesOf("select max(name) from kysely_migration");
  source.close();
  return storeAsReleased(store, Object.fromEntries(tables), migration);
};

/** A test server on a release's sample, at the time it was made. Resolves to `{server, sample}`. */
export const serveSample = async (release, options) => {
  const read = (type) => readFileSync(new URL(`${release}.${type}`, SAMPLES));
  const sample = JSON.parse(read("json"));
  const store = await scratchStore();
  writeFileSync(sqliteFile(store.dataDir), gunzipSync(read("sqlite.gz")));
  if (store.databaseUrl) await copyToPostgres(store);
  const settings = { store, now: () => sample.madeAt, isSweeping: false, ...options };
  return { server: await startTestServer(settings), sample };
};
