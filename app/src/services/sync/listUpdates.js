// What to do with the server's lists of jobs. Each returns a change to commit.
import { hasOfferExpired } from "@tow/rules";
import { offerMarked } from "../../store/persisted/jobs.js";
import { receiptSent, revisionStored } from "../../store/persisted/receipts.js";
import { commentsReceived } from "../../store/persisted/threads.js";
import { isOpenOffer } from "../../store/selectors/index.js";
import { applyJob } from "./serverUpdates.js";

/** `before` is the phone's jobs when it asked. One that has changed since is newer than the list. */
export const applyJobList = (listed, before, now) => (state) => {
  const markOffer = (job) => {
    const isListed = listed.some(({ id }) => id === job.id);
    if (isListed)
      return !hasOfferExpired(job, now) && offerMarked({ jobId: job.id, closedAs: null });
    const closedAs = hasOfferExpired(job, now) ? "expired" : "closed";
    return isOpenOffer(job) && offerMarked({ jobId: job.id, closedAs });
  };
  return [
    listed.map(applyJob),
    // An edit that was undone shows no difference, yet dispatch waits to hear that it arrived.
    listed.filter((job) => job.status !== "offered").map(revisionStored),
    Object.values(before)
      .filter((job) => state.persisted.jobs[job.id] === job)
      .map(markOffer),
  ];
};

/** The server has no receipt for this job, whatever the phone thinks that it sent. */
export const applyUndelivered = (job, comments) => [
  applyJob(job),
  commentsReceived({ jobId: job.id, comments }),
  revisionStored(job),
  receiptSent({ jobId: job.id, receipt: {} }),
];
