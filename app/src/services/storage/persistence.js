import {
  NOTHING_PERSISTED,
  persistedReducer,
  persistedReplaced,
} from "../../store/persisted/index.js";
import { noticeRaised } from "../../store/persisted/notices.js";
import { LANES } from "../../store/persisted/outbox.js";
import { BROKEN, decode, encode, isReadable, prefixOf } from "./records.js";
import { serialQueue } from "../concurrency.js";

// Written in this order and before the outbox, so that an item never leaves storage before the
// record of what became of it has arrived there, nor arrives before what is known of its time.
const RESULTS = ["clock", "notices", "lost", "pastSteps", "shift", "jobs", "threads"];
// These can be fetched or worked out again, so failing to write one holds up nothing.
const CACHES = Object.keys(NOTHING_PERSISTED).filter(
  (name) => ![...RESULTS, "outbox"].includes(name),
);

const recordsOf = (persisted) =>
  new Map([
    ...RESULTS.map((name) => [name, persisted[name]]),
    ...LANES.flatMap((lane) =>
      persisted.outbox[lane].map((chunk) => [`${lane}/${chunk.number}`, chunk]),
    ),
    ...CACHES.map((name) => [name, persisted[name]]),
  ]);

const stateFrom = (records) => {
  const persisted = {
    ...NOTHING_PERSISTED,
    outbox: Object.fromEntries(LANES.map((lane) => [lane, []])),
  };
  for (const [name, data] of records) {
    const [lane, number] = name.split("/");
    if (data === BROKEN) continue;
    if (number) persisted.outbox[lane].push(data);
    else if (name in persisted) persisted[name] = data;
  }
  for (const lane of LANES) persisted.outbox[lane].sort((a, b) => a.number - b.number);
  return persisted;
};

const readRecords = async (storage, prefix) => {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const entries = keys.length > 0 ? await storage.multiGet(keys) : [];
  const present = entries.filter(([, text]) => text !== null);
  const named = present.map(([key, text]) => [key.slice(prefix.length), text]);
  // Frozen here, or the store would walk every waiting point and old job to freeze it.
  return new Map(named.map(([name, text]) => [name, Object.freeze(decode(text, name))]));
};

/** What is stored once `change` is made, or undefined if it comes to no action. */
const reduce = (state, change) => {
  if (typeof change === "function") return reduce(state, change(state));
  if (!Array.isArray(change)) return change ? persistedReducer(state.persisted, change) : undefined;
  return change.reduce(
    (persisted, part) => reduce(persisted ? { ...state, persisted } : state, part) ?? persisted,
    undefined,
  );
};

/**
 * Loads a driver's data into the store, and is from then on the only thing that changes it.
 * Rejects if storage cannot be read, having written nothing.
 *
 * A change is an action, a list of changes, or a function from the state so far to a change. They run
 * one at a time, so a function can check the state and act on it with no race.
 */
export const openPersistence = async ({ storage, newId, now, logError }, store, driverId) => {
  const prefix = prefixOf(driverId);
  const found = await readRecords(storage, prefix);
  const written = new Map([...recordsOf(NOTHING_PERSISTED), ...found]);
  const enqueue = serialQueue();
  let isClosed = false;

  const writeRecord = async (name, data) => {
    const text = encode(data);
    // A write that fails may still have landed.
    written.set(name, BROKEN);
    // Only copies of the server's records can grow too large, and those are fetched again.
    if (isReadable(text)) await storage.setItem(prefix + name, text);
    written.set(name, data);
  };

  const write = async (persisted) => {
    const records = recordsOf(persisted);
    for (const [name, data] of records) {
      if (written.get(name) === data) continue;
      if (CACHES.includes(name)) await writeRecord(name, data).catch(() => {});
      else await writeRecord(name, data);
    }
    for (const name of [...written.keys()].filter((known) => !records.has(known))) {
      written.set(name, BROKEN);
      await storage.removeItem(prefix + name);
      written.delete(name);
    }
  };

  const logFailure = (error) => void logError(error, "Writing storage");

  const apply = (change, save) =>
    enqueue(async () => {
      const state = store.getState();
      const changed = reduce(state, change);
      const next = changed ?? state.persisted;
      await save(next, state.persisted);
      if (next !== state.persisted) store.dispatch(persistedReplaced(next));
      return changed !== undefined;
    });

  const persistence = {
    /** For what the driver confirms: rejects, and shows nothing, unless it was written. */
    commit: async (change) => {
      if (isClosed) throw new Error("Storage is closed");
      return apply(change, async (next, current) => {
        await write(current);
        await write(next).catch(async (error) => {
          logFailure(error);
          await write(current).catch(() => {});
          throw error;
        });
      });
    },

    /** For what must show even with storage full. What was not written goes with the next change. */
    commitBestEffort: async (change) =>
      !isClosed && apply(change, (next) => write(next).catch(logFailure)),

    /** Resolves once the changes that are under way have ended. */
    close: () => {
      isClosed = true;
      return enqueue(() => {});
    },
  };

  store.dispatch(persistedReplaced(stateFrom(found)));
  if ([...found].some(([name, data]) => data === BROKEN && name.includes("/"))) {
    await persistence.commitBestEffort(noticeRaised({ id: newId(), code: "damaged", at: now() }));
  }
  return persistence;
};
