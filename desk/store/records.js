import { createSlice } from "@reduxjs/toolkit";
import { isOlderRevision } from "@tow/rules";

const DOUBTED = -1;

const dropWhere = (table, isGone) => {
  for (const [key, record] of Object.entries(table)) if (isGone(record)) delete table[key];
};

export const jobsSlice = createSlice({
  name: "jobs",
  initialState: {},
  reducers: {
    received: (jobs, { payload: { records } }) => {
      for (const job of records) {
        if (!isOlderRevision(job, jobs[job.id])) jobs[job.id] = job;
      }
    },
    // A server that was restored from a backup has lower revisions, and lacks some jobs.
    doubted: (jobs) => Object.values(jobs).forEach((job) => (job.revision = DOUBTED)),
    doubtedDropped: (jobs) => dropWhere(jobs, (job) => job.revision === DOUBTED),
  },
});

export const { doubted, doubtedDropped } = jobsSlice.actions;

/**
 * A table of records that have no revision. `asOf` is when an answer was asked for or an event was
 * heard, on this page's own clock, so a slow list never undoes an event that overtook it.
 */
const tableSlice = (name, keyField) =>
  createSlice({
    name,
    initialState: {},
    reducers: {
      received: (table, { payload: { records, asOf, isWhole } }) => {
        for (const record of records) {
          const stamped = { asOf, ...record };
          const key = record[keyField];
          if (!(table[key]?.asOf > stamped.asOf)) table[key] = stamped;
        }
        if (isWhole) dropWhere(table, (record) => record.asOf < asOf);
      },
    },
  });

export const driversSlice = tableSlice("drivers", "id");
export const trucksSlice = tableSlice("trucks", "id");
/** Apart from the drivers, so that a truck's move redraws no list. */
export const positionsSlice = tableSlice("positions", "driverId");

const TABLES = {
  jobs: jobsSlice,
  drivers: driversSlice,
  trucks: trucksSlice,
  positions: positionsSlice,
};

/** Stores a record, or a list of them, in the named table. A list that `isWhole` replaces it. */
export const receive =
  (table, answer, asOf = performance.now(), isWhole = false) =>
  (dispatch) => {
    const records = [answer].flat();
    dispatch(TABLES[table].actions.received({ records, asOf, isWhole }));
    if (table !== "drivers") return;
    const positions = records.flatMap((driver) => driver.position ?? []);
    dispatch(positionsSlice.actions.received({ records: positions, asOf, isWhole }));
  };
