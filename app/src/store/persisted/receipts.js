import { createPerJobSlice } from "./jobs.js";

const entryFor = (state, jobId) => (state[jobId] ??= { revision: 0, sent: {} });

/** By job: the `revision` that dispatch should know the phone has, and the last receipt `sent`. */
export const receipts = createPerJobSlice(
  "receipts",
  {
    revisionStored: (state, { payload: { id, revision } }) => {
      const entry = entryFor(state, id);
      entry.revision = Math.max(entry.revision, revision);
    },
    receiptSent: (state, { payload: { jobId, receipt } }) => {
      entryFor(state, jobId).sent = receipt;
    },
  },
  () => ({}),
);

export const { revisionStored, receiptSent } = receipts.actions;
