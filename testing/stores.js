import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

export const scratchFolder = () => mkdtemp(path.join(tmpdir(), "towing-"));

/** Runs one statement on a connection of its own, and resolves to its rows. */
export const queryPostgres = async (url, text) => {
  const client = new pg.Client(url);
  await client.connect();
  return (await client.query(text).finally(() => client.end())).rows;
};

const scratchDatabase = async (clusterUrl) => {
  const name = `towing_${randomUUID().replaceAll("-", "")}`;
  await queryPostgres(clusterUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(clusterUrl), { pathname: name }).href,
    drop: () => queryPostgres(clusterUrl, `drop database ${name} with (force)`),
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
    remove: async () => {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};
