import { createSlice } from "@reduxjs/toolkit";

const STORED_DRAFTS = "towing.deskDrafts";

/** Unsent comments by job, so that neither a look at another job nor a reload loses one. */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: () => JSON.parse(sessionStorage.getItem(STORED_DRAFTS)) ?? {},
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

export const keepDrafts = (store) => {
  let stored = store.getState().drafts;
  store.subscribe(() => {
    const { drafts } = store.getState();
    if (drafts !== stored) sessionStorage.setItem(STORED_DRAFTS, JSON.stringify(drafts));
    stored = drafts;
  });
};

export const forgetDrafts = () => sessionStorage.removeItem(STORED_DRAFTS);
