import { createSlice } from "@reduxjs/toolkit";

const STORED_DRAFTS = "towing.unsentComments";

/**
 * Unsent comments by job, so that neither a look at another job nor a reload loses one. Each is
 * `{text, assignmentSeq, flagId}`: the last two once an addressee, or a flag to answer, is chosen.
 */
export const draftsSlice = createSlice({
  name: "drafts",
  initialState: () => JSON.parse(sessionStorage.getItem(STORED_DRAFTS)) ?? {},
  reducers: {
    draftChanged: (drafts, { payload: { jobId, ...changes } }) => {
      drafts[jobId] = { ...drafts[jobId], ...changes };
    },
    draftSent: (drafts, { payload: { job, text } }) => {
      const draft = drafts[job.id];
      // Whatever was typed while the comment was on its way stays.
      if (draft.text.startsWith(text)) draft.text = draft.text.slice(text.length);
      // A talk with an earlier driver goes on. Any other follows the job to its next driver.
      if (draft.assignmentSeq === job.assignmentSeq) delete draft.assignmentSeq;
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
