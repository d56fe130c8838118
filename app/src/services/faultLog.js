import { serialQueue } from "./concurrency.js";
import { BROKEN, decode, encode } from "./storage/records.js";

// Outside "tow/", which is erased when the driver changes: the faults are the phone's.
const KEY = "tow.log";
const LINES_KEPT = 100;
const LINE_LENGTH = 200;
// With no signal the same tasks fail for hours, and must neither fill the log nor wear the storage.
const SAME_SPELL_MS = 10 * 60_000;
const REPEATS_SAVED_EVERY_MS = 60_000;

const WORD = /[a-zÀ-ɏ]+/gi;
const QUOTED = /(["`“]|(?:^|\W)').*(["`”]|'(?!\w))/g;
// Numbers, addresses, paths, other scripts, and anything as long as a token.
const NOT_PROSE = /\S*(?:[\d/@=]|[^\s!-ɏ]|\S{24})\S*/g;

const wordsIn = (data) => {
  const words = new Set();
  JSON.stringify(data, (_key, value) => {
    if (typeof value === "string") value.match(WORD)?.forEach((it) => words.add(it.toLowerCase()));
    return value;
  });
  return words;
};

/** An error's message may quote anything, so it also loses each word that is in the driver's `data`. */
const describeError = (error, data) => {
  if (typeof error?.message !== "string") return `Thrown: ${typeof error}`;
  const known = wordsIn(data);
  const message = error.message
    .split("\n")[0]
    .slice(0, 10 * LINE_LENGTH)
    .replace(QUOTED, " *")
    .replace(NOT_PROSE, "*")
    .replace(WORD, (word) => (known.has(word.toLowerCase()) ? "*" : word));
  const callers = [...String(error.stack).matchAll(/^\s+at (?:async )?([\w.]+) \(/gm)].slice(0, 3);
  const labels = [error.name, error.code].filter((it) => /^[A-Z][A-Za-z_]*$/.test(it));
  return [`${labels.join(" ")}: ${message}`, ...callers.map(([, name]) => name)].join(" < ");
};

/** Returns whether it only repeats a recent line. */
const addTo = (lines, line) => {
  const same = lines.findLast(({ text }) => text === line.text);
  const isRepeat = Math.abs(line.at - same?.lastAt) < SAME_SPELL_MS;
  if (isRepeat) Object.assign(same, { lastAt: line.lastAt, count: same.count + line.count });
  else lines.push({ ...line });
  lines.splice(0, lines.length - LINES_KEPT);
  return isRepeat;
};

const toIso = (time) => new Date(time).toISOString();

const formatLine = ({ text, at, lastAt, count }) =>
  `${toIso(at)} ${text}${count > 1 ? ` (${count} times, until ${toIso(lastAt)})` : ""}`;

/** What has gone wrong on this phone, for Phone check to share. It holds no token, place or message. */
export const createFaultLog = ({ storage, store, now }) => {
  const enqueue = serialQueue();
  const early = [];
  let savedAt = 0;
  let lines = null;
  let last = {};

  /** Rejects while storage cannot be read, so that nothing is written over what it holds. */
  const load = async () => {
    if (lines) return;
    const stored = decode(await storage.getItem(KEY));
    lines = stored === BROKEN ? [] : stored;
    early.forEach((line) => addTo(lines, line));
  };

  const save = async () => {
    await load();
    if (store.getState().session.phase !== "elsewhere") await storage.setItem(KEY, encode(lines));
  };

  /** For our own words. Resolves once the line is stored, if it can be. */
  const note = async (text) => {
    const at = now();
    const isRepeat = addTo(lines ?? early, {
      text: text.slice(0, LINE_LENGTH),
      at,
      lastAt: at,
      count: 1,
    });
    if (isRepeat && Math.abs(at - savedAt) < REPEATS_SAVED_EVERY_MS) return;
    savedAt = at;
    await enqueue(save).catch(() => {});
  };

  return {
    note,
    noteError: (error, source) => {
      const { persisted, session } = store.getState();
      // Describing walks all that is stored, and full storage gives the same error at every fix.
      if (!error?.message || error.message !== last.message) {
        last = { message: error?.message, text: describeError(error, [persisted, session]) };
      }
      return note(`${source}: ${last.text}`);
    },
    read: async () => {
      await enqueue(load).catch(() => {});
      return (lines ?? early).map(formatLine).join("\n");
    },
  };
};
