import { promises as fs } from "node:fs";
import { Migrator } from "kysely";

const FOLDER = new URL("migrations/", import.meta.url);

const getMigrations = async () => {
  const files = await fs.readdir(FOLDER);
  const load = async (file) => [file.replace(/\.js$/, ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

/** Applies what is pending in one transaction, which servers that start together take in turn. */
export const migrate = async (db) => {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new Error("a newer release of towing has upgraded it. Run that release, or a later one.");
  }
  if (error) throw error;
};
