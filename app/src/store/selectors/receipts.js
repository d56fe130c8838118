import { createSelector } from "@reduxjs/toolkit";
import { selectJobs } from "./jobs.js";
import { isFromDispatch } from "./threads.js";

const idsOf = (records) => records.map(({ id }) => id);

const receiptFor = (job, revision, thread, waybills = []) => {
  const isHeld = job.status !== "offered" && !job.handedOver;
  return {
    // Not before the steps that wait, which the server may judge by what had reached the phone.
    ...(revision > 0 && job.waiting.length === 0 && { revision }),
    storedCommentIds: idsOf((thread?.comments ?? []).filter(isFromDispatch)),
    readCommentIds: thread?.readIds ?? [],
    savedWaybillIds: idsOf(waybills.filter(({ localPath }) => isHeld && localPath)),
  };
};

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
  [
    selectJobs,
    ...["receipts", "threads", "waybills"].map((name) => (state) => state.persisted[name]),
  ],
  (jobs, receipts, threads, waybills) =>
    jobs
      .filter((job) => !job.isUnchecked)
      .map((job) => {
        const { revision, sent = {} } = receipts[job.id] ?? {};
        const receipt = receiptFor(job, revision, threads[job.id], waybills[job.id]);
        return {
          jobId: job.id,
          assignmentSeq: job.assignmentSeq,
          receipt,
          news: newsIn(receipt, sent),
        };
      })
      .filter(({ news }) => Object.keys(news).length > 0),
);
