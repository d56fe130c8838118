// What to do with the server's lists of jobs. Each returns a change to commit.
import { hasOfferExpired } from "@tow/rules";
import { offerMarked } from "../../store/persisted/jobs.js";
import { isOpenOffer } from "../../store/selectors/index.js";
import { applyComments, applyJob } from "./serverUpdates.js";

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
    Object.values(before)
      .filter((job) => state.persisted.jobs[job.id] === job)
      .map(markOffer),
  ];
};

/** In one change, or a job that ended long ago would be forgotten before its thread had come. */
export const applyUnseen = (job, comments, epoch) => (state) =>
  epoch === state.persisted.stream.epoch && [applyJob(job), applyComments(job.id, comments)];
