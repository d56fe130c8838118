import { createPerJobSlice } from "./jobs.js";

/** By job, the latest: `{stop, from, computedAt, etaSeconds, approximate, mayRetry, isSent}`. */
export const estimates = createPerJobSlice("estimates", {
  estimateMade: (state, { payload: { jobId, estimate } }) => {
    state[jobId] = estimate;
  },
  estimateSent: (state, { payload: { jobId, computedAt } }) => {
    if (state[jobId]?.computedAt === computedAt) state[jobId].isSent = true;
  },
});

export const { estimateMade, estimateSent } = estimates.actions;
