import { createSlice } from "@reduxjs/toolkit";
import { fieldsWhere, isOlderRevision } from "@tow/rules";
import { epochBegan, markUnchecked } from "./stream.js";

/** In a new epoch the server's word stands, whatever its revision. */
export const isOldNews = (job, known) => isOlderRevision(job, known) && !known.isUnchecked;

const CONTACT = fieldsWhere(({ driverSees }) => driverSees === "whileActive");

export const withoutContact = (job) =>
  Object.fromEntries(Object.entries(job).filter(([field]) => !CONTACT.includes(field)));

/** The server's jobs by id: offers, the held job, and jobs that ended lately. */
export const jobs = createSlice({
  name: "jobs",
  initialState: {},
  reducers: {
    jobReceived: (state, { payload: job }) => {
      const known = state[job.id];
      if (isOldNews(job, known)) return;
      // An answer that was already on its way must not bring back an offer that has closed.
      const isSameOffer = job.status === "offered" && known?.offerExpiresAt === job.offerExpiresAt;
      const next = isSameOffer ? { ...job, closedAs: known.closedAs } : job;
      if (JSON.stringify(next) !== JSON.stringify(known)) state[job.id] = next;
    },
    /** `closedAs` says why, or is null for an offer that is open again. */
    offerMarked: (state, { payload: { jobId, closedAs } }) => {
      const job = state[jobId];
      if (job?.status === "offered" && (job.closedAs || closedAs)) job.closedAs = closedAs;
    },
    contactForgotten: (state, { payload: jobId }) => {
      state[jobId] = withoutContact(state[jobId]);
    },
    /** Unlike a forgotten job, it keeps its thread and its waybills. */
    jobRemoved: (state, { payload: jobId }) => {
      delete state[jobId];
    },
    jobsForgotten: (state, { payload: ids }) => {
      for (const id of ids) delete state[id];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(epochBegan, (state) => markUnchecked(Object.values(state))),
});

export const { jobReceived, offerMarked, contactForgotten, jobRemoved, jobsForgotten } =
  jobs.actions;

/** A slice of things by job id, which go when their job does. `onEpoch` reduces `epochBegan`. */
export const createPerJobSlice = (name, reducers, onEpoch = () => {}) =>
  createSlice({
    name,
    initialState: {},
    reducers,
    extraReducers: (builder) =>
      builder.addCase(jobsForgotten, jobs.caseReducers.jobsForgotten).addCase(epochBegan, onEpoch),
  });
