import { createSelector } from "@reduxjs/toolkit";
import { isActive } from "@tow/rules";
import { isOpenOffer, selectJobs } from "./jobs.js";
import { selectDriverId, unreadIn } from "./threads.js";

const asNotice = (job, { id, authorName, body, receivedAt }) => ({
  id,
  code: "comment",
  at: Date.parse(receivedAt),
  jobId: job.id,
  reference: job.reference,
  authorName,
  body,
});

/** All that the driver has still to be told, newest first, with every job's unread comments. */
export const selectNotices = createSelector(
  [
    (state) => state.persisted.notices,
    (state) => state.persisted.threads,
    selectJobs,
    selectDriverId,
  ],
  (stored, threads, jobs, driverId) => {
    const comments = jobs.flatMap((job) =>
      unreadIn(threads[job.id], driverId).map((it) => asNotice(job, it)),
    );
    const isLive = (jobId) =>
      jobs.some((job) => job.id === jobId && (isActive(job.status) || isOpenOffer(job)));
    const isShown = ({ id, isDismissed, endsWithJob, jobId }) =>
      !isDismissed && (!endsWithJob || isLive(jobId)) && !comments.some((it) => it.id === id);
    // After a restore, a request that seems settled may only have been lost.
    const isSure = ({ code, jobId }) => code !== "jobGoesOn" || !threads[jobId]?.isUnchecked;
    return [...stored.filter(isShown).filter(isSure), ...comments]
      .reverse()
      .sort((a, b) => b.at - a.at);
  },
);
