import { createPerJobSlice } from "./jobs.js";

/** By job, the comment that the driver has half typed. */
export const drafts = createPerJobSlice("drafts", {
  draftChanged: (state, { payload: { jobId, text } }) => {
    if (text) state[jobId] = text;
    else delete state[jobId];
  },
});

export const { draftChanged } = drafts.actions;
