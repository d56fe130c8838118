import { createSlice } from "@reduxjs/toolkit";

/** The server's jobs by id: offers, the held job, and jobs that ended lately. */
export const jobs = createSlice({
  name: "jobs",
  initialState: {},
  reducers: {
    jobReceived: (state, { payload: job }) => {
      const known = state[job.id];
      if (known?.revision >= job.revision) return;
      // An answer that was already on its way must not bring back an offer that has closed.
      const isSameOffer = job.status === "offered" && known?.offerExpiresAt === job.offerExpiresAt;
      state[job.id] = isSameOffer ? { ...job, closedAs: known.closedAs } : job;
    },
    /** `closedAs` says why, or is null for an offer that dispatch has opened again. */
    offerMarked: (state, { payload: { jobId, closedAs } }) => {
      if (state[jobId]?.status === "offered") state[jobId].closedAs = closedAs;
    },
    jobsForgotten: (state, { payload: ids }) => {
      for (const id of ids) delete state[id];
    },
  },
});

export const { jobReceived, offerMarked, jobsForgotten } = jobs.actions;

/** A slice of things by job id, which go when their job does. */
export const createPerJobSlice = (name, reducers) =>
  createSlice({
    name,
    initialState: {},
    reducers,
    extraReducers: (builder) => builder.addCase(jobsForgotten, jobs.caseReducers.jobsForgotten),
  });
