import { existsSync, renameSync, rmSync, writeFileSync } from "node:fs";
import Database from "better-sqlite3";
import { reasonFor } from "./faults.js";
import { requireSqliteFile } from "./sqlite.js";

/** Copies the database as it stands at one moment. `file` appears only once it is whole. */
export const backUp = (dataDir, file) => {
  const source = requireSqliteFile(dataDir);
  if (existsSync(file)) throw new Error(`${file} already exists. Give a new name.`);
  const unfinished = `${file}.${process.pid}.part`;
  const database = new Database(source, { readonly: true });
  try {
    writeFileSync(unfinished, "", { mode: 0o600 });
    database.pragma("synchronous = FULL");
    database.prepare("vacuum into ?").run(unfinished);
    renameSync(unfinished, file);
  } catch (cause) {
    rmSync(unfinished, { force: true });
    throw new Error(`Cannot save ${file}: ${reasonFor(cause)}`, { cause });
  } finally {
    database.close();
  }
};
