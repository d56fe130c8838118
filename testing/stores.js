import { randomUUID } from "node:crypto";
import { copyFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";
import { backUp } from "../server/db/backup.js";
import { sqliteFile } from "../server/db/sqlite.js";

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), "towing-"));

/** Runs one statement on a connection of its own, and resolves to its rows. */
export const queryPostgres = async (url, text) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
};

/** Backs up the folder's database. Returns what puts it back, once the server has stopped. */
export const copySqlite = (dataDir) => {
  const file = path.join(dataDir, `${randomUUID()}.sqlite`);
  backUp(dataDir, file);
  return () => copyFile(file, sqliteFile(dataDir));
};

const scratchDatabase = async (clusterUrl) => {
  const names = [];
  const newName = () => (names[names.length] = `towing_${randomUUID().replaceAll("-", "")}`);
  const create = (name, from) =>
    queryPostgres(clusterUrl, `create database ${name} template ${from}`);
  const drop = (name) => queryPostgres(clusterUrl, `drop database ${name} with (force)`);
  const name = newName();
  await create(name, "template1");
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    /** As `copySqlite`, but nobody may be connected while the copy is made either. */
    copy: async () => {
      const copy = newName();
      await create(copy, name);
      return () => drop(name).then(() => create(name, copy));
    },
    drop: () => Promise.all(names.map(drop)),
  };
};

/**
 * An empty data folder and, given a PostgreSQL to make it in, an empty database. Null asks for
 * SQLite. `args` point the command line at it.
 */
export const scratchStore = async (clusterUrl = process.env.TOWING_TEST_DATABASE_URL) => {
  const dataDir = await scratchFolder();
  const database = clusterUrl ? await scratchDatabase(clusterUrl) : undefined;
  return {
    dataDir,
    databaseUrl: database?.url,
    args: ["--data", dataDir, ...(database ? ["--database-url", database.url] : [])],
    copyDatabase: database?.copy,
    remove: async () => {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
