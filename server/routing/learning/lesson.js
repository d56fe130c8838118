import { SLOTS } from "./grid.js";
import { COLUMNS } from "./regression.js";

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
  /** The last observation learned from, and how many were whole legs. */
  seq: 0,
  legs: 0,
  firstObservations: [],
  latestAt: 0,
  columns: {},
  run: 0,
  slownesses: [],
  usualSlowness: 0,
  departureMisses: [],
  aim: 0,
  misses: {},
});

/** All that a company has learned: empty, or from what `packLesson` gave. */
export const openLesson = (packed) => {
  const lesson = packed ? JSON.parse(packed.notes) : newNotes();
  let offset = 0;
  for (const [name, [Table, length]] of Object.entries(TABLES)) {
    const table = (lesson[name] = new Table(length));
    if (packed)
      Buffer.from(table.buffer).set(packed.tables.subarray(offset, offset + table.byteLength));
    offset += table.byteLength;
  }
  return lesson;
};

export const packLesson = (lesson) => ({
  notes: JSON.stringify(lesson, (key, value) => (key in TABLES ? undefined : value)),
  tables: Buffer.concat(Object.keys(TABLES).map((name) => Buffer.from(lesson[name].buffer))),
});
