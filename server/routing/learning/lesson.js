import { promisify } from "node:util";
import zlib from "node:zlib";
import { SLOTS } from "./grid.js";
import { COLUMNS } from "./regression.js";

/**
 * Raise this with any change to the traits, the regression or what a lesson holds. A lesson that was
 * saved with another version is never read, and is learned again from the stored legs.
 */
export const LESSON_VERSION = 1;

const [gzip, gunzip] = [zlib.gzip, zlib.gunzip].map(promisify);

const TABLES = {
  sharedEffects: [Float64Array, COLUMNS],
  covariance: [Float64Array, COLUMNS * COLUMNS],
  placeEffects: [Float32Array, SLOTS],
  certainties: [Float32Array, SLOTS],
  recentMisses: [Float32Array, SLOTS],
  cellSeconds: [Float32Array, SLOTS],
  cellMetres: [Float32Array, SLOTS],
};

const newNotes = () => ({
  legs: 0,
  firstObservations: [],
  latestAt: 0,
  columns: {},
  run: 0,
  slownesses: [],
  usualSlowness: 0,
  aims: { departure: { misses: [], aim: 0 }, underWay: { misses: [], aim: 0 } },
  misses: {},
});

export const newLesson = () => ({
  ...newNotes(),
  ...Object.fromEntries(
    Object.entries(TABLES).map(([name, [Table, length]]) => [name, new Table(length)]),
  ),
});

/** All that a company has learned, by `road` and by straight `line`, up to observation `seq`. */
export const newLessons = () => ({ seq: 0, road: newLesson(), line: newLesson() });

const bytesOf = ({ road, line }) =>
  [road, line].flatMap((lesson) =>
    Object.keys(TABLES).map((name) => Buffer.from(lesson[name].buffer)),
  );

export const packLessons = async (lessons) => ({
  version: LESSON_VERSION,
  seq: lessons.seq,
  notes: JSON.stringify(lessons, (key, value) => (key in TABLES ? undefined : value)),
  tables: await gzip(Buffer.concat(bytesOf(lessons)), { level: 1 }),
});

export const unpackLessons = async ({ seq, notes, tables }) => {
  const { road, line } = JSON.parse(notes);
  const lessons = { seq, road: { ...newLesson(), ...road }, line: { ...newLesson(), ...line } };
  const stored = await gunzip(tables, { chunkSize: 2 ** 20 });
  bytesOf(lessons).reduce((offset, table) => offset + stored.copy(table, 0, offset), 0);
  return lessons;
};
