import { createSelector } from "@reduxjs/toolkit";
import { isActive } from "@tow/rules";
import { isOpenOffer, selectJobs } from "./jobs.js";
import { unreadIn } from "./threads.js";

const asNotice = (job, { id, body, receivedAt }) => ({
  id,
  code: "comment",
  at: Date.parse(receivedAt),
  jobId: job.id,
  reference: job.reference,
  body,
});

/** All that the driver has still to be told, newest first, with every job's unread comments. */
export const selectNotices = createSelector(
  [(state) => state.persisted.notices, (state) => state.persisted.threads, selectJobs],
  (stored, threads, jobs) => {
    const comments = jobs.flatMap((job) =>
      unreadIn(threads[job.id]).map((it) => asNotice(job, it)),
    );
    const isLive = (jobId) =>
      jobs.some((job) => job.id === jobId && (isActive(job.status) || isOpenOffer(job)));
    const isShown = ({ id, isDismissed, endsWithJob, jobId }) =>
      !isDismissed && (!endsWithJob || isLive(jobId)) && !comments.some((it) => it.id === id);
    return [...stored.filter(isShown), ...comments].reverse().sort((a, b) => b.at - a.at);
  },
);
