import { promises as fs } from "node:fs";
import { Migrator } from "kysely";

const FOLDER = new URL("migrations/", import.meta.url);

const getMigrations = async () => {
  const files = await fs.readdir(FOLDER);
  const load = async (file) => [file.replace(/\.js$/, ""), await import(new URL(file, FOLDER))];
  return Object.fromEntries(await Promise.all(files.map(load)));
};

export const migrate = async (db) => {
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (error) throw error;
};
