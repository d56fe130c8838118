import { createPerJobSlice } from "./jobs.js";

/** By job, the latest from `makeEstimate`, and the job's `sentRevision` once dispatch has it. */
export const estimates = createPerJobSlice(
  "estimates",
  {
    estimateMade: (state, { payload: { jobId, estimate } }) => {
      state[jobId] = estimate;
    },
    estimateSent: (state, { payload: { jobId, computedAt, revision } }) => {
      if (state[jobId]?.computedAt === computedAt) state[jobId].sentRevision = revision;
    },
    estimateDropped: (state, { payload: jobId }) => {
      delete state[jobId];
    },
  },
  (state) => Object.values(state).forEach((estimate) => delete estimate.sentRevision),
);

export const { estimateMade, estimateSent, estimateDropped } = estimates.actions;
