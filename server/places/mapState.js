import Database from "better-sqlite3";
import { mapFolder } from "../streets/mapFolder.js";
import { openStreets } from "../streets/openStreets.js";
import { placesFileIn } from "./placesFile.js";

const isReadable = (file) => {
  let db;
  try {
    db = new Database(file, { readonly: true });
    return Boolean(db.prepare("select 1 from place"));
  } catch {
    return false;
  } finally {
    db?.close();
  }
};

/** The imported map's `bounds`, and the `file` of its places if it can be searched. */
export const readMapState = (dataDir) => {
  const { about, close } = openStreets(dataDir);
  close();
  const { bounds } = about;
  if (!bounds) return { bounds, search: "no_map" };
  const file = placesFileIn(mapFolder(dataDir));
  // Version 1.0.0 listed no places when it imported a map.
  return isReadable(file) ? { bounds, search: "ready", file } : { bounds, search: "needs_import" };
};
