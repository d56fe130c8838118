import { createSlice } from "@reduxjs/toolkit";

/** Unsent comments by job, so that looking at another job loses none. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: {},
  reducers: {
    draftChanged: (drafts, { payload: { jobId, text } }) => {
      drafts[jobId] = text;
    },
    // Whatever was typed while the comment was on its way stays.
    draftSent: (drafts, { payload: { jobId, text } }) => {
      if (drafts[jobId].startsWith(text)) drafts[jobId] = drafts[jobId].slice(text.length);
    },
  },
});

export const { draftChanged, draftSent } = draftsSlice.actions;
