import { existsSync, mkdirSync, statfsSync } from "node:fs";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import Database from "better-sqlite3";
import { CompiledQuery, SqliteAdapter, SqliteDialect, SqliteDriver, sql } from "kysely";
import { LRUCache } from "lru-cache";

const BUSY_MS = 5000;

export const sqliteFile = (dataDir) => path.join(dataDir, "towing.sqlite");

export const requireSqliteFile = (dataDir) => {
  const file = sqliteFile(dataDir);
  if (!existsSync(file)) throw new Error(`There is no database at ${file}. Check --data.`);
  return file;
};

// A transaction that reads first could not later write if the command line wrote in between.
class WriteFirstDriver extends SqliteDriver {
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw("begin immediate"));
  }
}

// SQLite can roll back a schema change, so a crash never leaves half a migration.
class WholeMigrationsAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

// Of two processes that open a new file together, SQLite refuses one without making it wait.
const turnOnWal = async (database, triesLeft = 5) => {
  try {
    database.pragma("journal_mode = WAL");
  } catch (error) {
    if (error.code !== "SQLITE_BUSY" || triesLeft === 0) throw error;
    await sleep(20).then(() => turnOnWal(database, triesLeft - 1));
  }
};

const connect = async (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Database(sqliteFile(dataDir), { timeout: BUSY_MS });
  await turnOnWal(database);
  // In WAL mode the default does not sync, and an acknowledged step must survive a power cut.
  database.pragma("synchronous = FULL");
  // The log keeps the size of its largest transaction, such as an upgrade, unless it is cut back.
  database.pragma(`journal_size_limit = ${16 * 1024 * 1024}`);
  database.pragma("foreign_keys = ON");
  // What is erased must not stay readable in the file's free pages.
  database.pragma("secure_delete = ON");
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    // A full disk rolls the transaction back by itself, and Kysely looks here to find that out.
    get inTransaction() {
      return database.inTransaction;
    },
  };
};

/** Old copies of pages last until the log is emptied. It waits for no backup: a later call does the rest. */
const clearLog = (db) =>
  db.connection().execute(async (connection) => {
    const pragma = (text) => sql.raw(`pragma ${text}`).execute(connection);
    await pragma("busy_timeout = 0");
    await pragma("wal_checkpoint(truncate)").finally(() => pragma(`busy_timeout = ${BUSY_MS}`));
  });

/** Releases before 3.0.0 left what they overwrote readable, so their file is rewritten once. */
const clearOldPages = async (db) => {
  const { rows } = await sql`pragma user_version`.execute(db);
  if (rows[0].user_version > 0) return;
  await sql`vacuum`.execute(db);
  await sql`pragma user_version = 1`.execute(db);
};

export const sqliteEngine = (dataDir) => {
  const config = { database: () => connect(dataDir) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new WriteFirstDriver(config);
  dialect.createAdapter = () => new WholeMigrationsAdapter();
  const freeBytes = () => {
    const { bavail, bsize } = statfsSync(dataDir);
    return bavail * bsize;
  };
  return {
    place: sqliteFile(dataDir),
    dialect,
    // Each insert of many points would open a file for its undo log. A migration's may be too large.
    afterMigrating: (db) => sql`pragma temp_store = memory`.execute(db),
    // SQLite has one writer at a time, so there is nothing more to lock.
    lock: async () => {},
    freeBytes,
    clearLog,
    clearOldPages,
  };
};
