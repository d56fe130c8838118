import fs from "node:fs";
import path from "node:path";
import Database from "better-sqlite3";
import { STREETS_FILE } from "./kinds.js";
import { mapFolder } from "./mapFolder.js";

const NO_MAP = { about: { bounds: null }, tileAt: () => undefined, close: () => {} };

/** The file stays open, so an import that replaces it changes nothing until the next start. */
export const openStreets = (dataDir, onDamaged = () => {}) => {
  const file = path.join(mapFolder(dataDir), STREETS_FILE);
  if (!fs.existsSync(file)) return NO_MAP;
  try {
    const db = new Database(file, { readonly: true });
    const about = JSON.parse(db.prepare("select json from about").pluck().get());
    const tile = db.prepare("select gzipped from tile where (z, x, y) = (:z, :x, :y)").pluck();
    return { about, tileAt: ({ z, x, y }) => tile.get({ z, x, y }), close: () => db.close() };
  } catch (error) {
    onDamaged(`Maps will show no streets: ${file} is damaged (${error.message}). Import it again.`);
    return NO_MAP;
  }
};
