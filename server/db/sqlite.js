import { mkdirSync } from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteDialect, SqliteDriver } from "kysely";
import { LRUCache } from "lru-cache";

export const sqliteFile = (dataDir) => path.join(dataDir, "towing.sqlite");

// A transaction that reads first could not later write if the command line wrote in between.
class WriteFirstDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

const connect = (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir), { timeout: 5000 });
  database.pragma("journal_mode = WAL");
  // In WAL mode the default does not sync, and an acknowledged step must survive a power cut.
  database.pragma("synchronous = FULL");
  database.pragma("foreign_keys = ON");
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
};

export const sqliteEngine = (dataDir) => {
  const config = { database: connect(dataDir) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriteFirstDriver(config);
  // SQLite has one writer at a time, so there is nothing more to lock.
  return { dialect, lock: async () => {} };
};
