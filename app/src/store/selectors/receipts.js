import { createSelector } from "@reduxjs/toolkit";
import { isFromDispatch } from "./threads.js";

const idsOf = (records) => records.map(({ id }) => id);

const receiptFor = (revision, thread, waybills = []) => ({
  ...(revision > 0 && { revision }),
  storedCommentIds: idsOf((thread?.comments ?? []).filter(isFromDispatch)),
  readCommentIds: thread?.readIds ?? [],
  savedWaybillIds: idsOf(waybills.filter(({ localPath }) => localPath)),
});

/** The part of `receipt` that is not in `sent`. */
const newsIn = ({ revision, ...lists }, sent) => ({
  ...(revision > (sent.revision ?? 0) && { revision }),
  ...Object.fromEntries(
    Object.entries(lists)
      .map(([name, ids]) => [name, ids.filter((id) => !sent[name]?.includes(id))])
      .filter(([, ids]) => ids.length > 0),
  ),
});

/** For each job that has one to send: the whole `receipt`, and the `news` in it. */
export const selectDueReceipts = createSelector(
  ["jobs", "receipts", "threads", "waybills"].map((name) => (state) => state.persisted[name]),
  (jobs, receipts, threads, waybills) =>
    Object.keys(jobs)
      .map((jobId) => {
        const receipt = receiptFor(receipts[jobId]?.revision, threads[jobId], waybills[jobId]);
        return { jobId, receipt, news: newsIn(receipt, receipts[jobId]?.sent ?? {}) };
      })
      .filter(({ news }) => Object.keys(news).length > 0),
);
