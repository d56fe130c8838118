import { upgrade } from "./upgrades.js";

/** Raise this when a stored shape changes, and add its step to upgrades.js. */
const FORMAT = 3;

// iOS keeps all values of up to 1,024 characters in one file, which it rewrites whole.
const OWN_FILE_LENGTH = 1025;
// Android writes a value of over 2 MB, and then fails every read that includes it.
const READABLE_BYTES = 1_900_000;

export const BROKEN = Symbol("broken record");

export const encode = (data) => JSON.stringify({ format: FORMAT, data }).padEnd(OWN_FILE_LENGTH);

export const isReadable = (text) =>
  text.length * 3 < READABLE_BYTES || new TextEncoder().encode(text).length < READABLE_BYTES;

const parse = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Upgrades the record called `name`. Throws for one from a later release, so that it is left alone. */
export const decode = (text, name) => {
  const record = parse(text);
  if (record?.format > FORMAT) throw new Error(`Stored in format ${record.format}`);
  return record?.format ? upgrade(record, name) : BROKEN;
};

export const OWNER_KEY = "tow/owner";
export const prefixOf = (driverId) => `tow/${driverId}/`;

/** Removes what is stored for every driver but this one. */
export const eraseOthers = async (storage, driverId) => {
  const isOthers = (key) =>
    key.startsWith("tow/") && key !== OWNER_KEY && !key.startsWith(prefixOf(driverId));
  const keys = (await storage.getAllKeys()).filter(isOthers);
  if (keys.length > 0) await storage.multiRemove(keys);
};
