import { createSlice, original } from "@reduxjs/toolkit";
import { LIMITS } from "@tow/rules";

const JOBS_KEPT = LIMITS.historyDays * 20;
const THREADS_KEPT = 100;
const KEPT_MS = LIMITS.historyDays * 86_400_000;

export const newestFirst = (a, b) => Date.parse(b.endedAt) - Date.parse(a.endedAt);

// A whole event is most of a job's size, and all of History is read at each start.
const briefly = ({ toStatus, at, tappedAt, timeUncertain, recordedBy }) => ({
  toStatus,
  at,
  recordedBy,
  ...(tappedAt && { tappedAt }),
  ...(timeUncertain && { timeUncertain }),
});

const bounded = (jobs) =>
  jobs
    .sort(newestFirst)
    .slice(0, JOBS_KEPT)
    .map((job, index) => ({
      ...job,
      events: job.events.map(briefly),
      comments: index < THREADS_KEPT ? job.comments : undefined,
    }));

/** Ended jobs, newest first, each with its `comments` if this phone has had them. Null until known. */
export const history = createSlice({
  name: "history",
  initialState: null,
  reducers: {
    historyFetched: (state, { payload: jobs }) => {
      const threads = new Map((state ? original(state) : []).map((job) => [job.id, job.comments]));
      return bounded(jobs.map((job) => ({ ...job, comments: threads.get(job.id) })));
    },
    jobArchived: (state, { payload: { job, comments } }) => {
      const isKept = ({ id, endedAt }) =>
        id !== job.id && Date.parse(job.endedAt) - Date.parse(endedAt) < KEPT_MS;
      return bounded([{ ...job, comments }, ...(state ? original(state) : []).filter(isKept)]);
    },
    oldThreadFetched: (state, { payload: { jobId, comments } }) => {
      const job = state?.find(({ id }) => id === jobId);
      if (job) job.comments = comments;
    },
  },
});

export const { historyFetched, jobArchived, oldThreadFetched } = history.actions;
