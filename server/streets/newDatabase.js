import fs from "node:fs";
import Database from "better-sqlite3";

/** Hands `fill` a new database that is never synced: a failed build is thrown away whole. */
export const withNewDatabase = async (file, fill) => {
  fs.rmSync(file, { force: true });
  const db = new Database(file);
  try {
    db.exec("pragma journal_mode = memory; pragma synchronous = off; begin");
    await fill(db);
    db.exec("commit");
  } finally {
    db.close();
  }
};
