import { nextStep } from "@tow/rules";
import { clockChanged } from "../../store/persisted/clock.js";
import { contactForgotten } from "../../store/persisted/jobs.js";
import { jobNoticesEnded } from "../../store/persisted/notices.js";
import { queued } from "../../store/persisted/outbox.js";
import { selectFreshPosition, selectJob, selectSteps } from "../../store/selectors/index.js";

/** Which copy of the job a step was confirmed on. A revision means something only in its epoch. */
const seenOf = (job, revision, epoch) => ({
  seenAt: job.updatedAt,
  ...(epoch && !job.isUnchecked && { revision, epoch }),
});

/**
 * Resolves to false if `toStatus` is no longer the next step, and rejects if it cannot be stored.
 * `revision` is the one that the driver was looking at, if the job may have changed since.
 */
export const advance = (
  { store, clock, newId },
  jobId,
  toStatus,
  { receivedBy, revision } = {},
) => {
  const stamp = clock.stamp();
  return store.commit((state) => {
    const job = selectJob(state, jobId);
    if (!job || job.isLost || nextStep(job) !== toStatus) return null;
    const { lat = null, lng = null } = selectFreshPosition(state, Date.parse(stamp.at)) ?? {};
    const { reference, assignmentSeq } = job;
    const step = {
      ...{ id: newId(), jobId, assignmentSeq, reference, toStatus, ...stamp, lat, lng },
      ...seenOf(job, revision ?? job.revision, state.persisted.stream.epoch),
      ...(toStatus === "delivered" && receivedBy && { receivedBy }),
    };
    return [
      clockChanged(clock.snapshot()),
      queued({ lane: "steps", items: [step] }),
      ...(toStatus === "completed" ? [contactForgotten(jobId), jobNoticesEnded(jobId)] : []),
    ];
  });
};

/** For calls that the server would refuse while it still thinks that the last job is active. */
export const flushSteps = async ({ store, scheduler }) => {
  scheduler.retryNow("sendSteps");
  await scheduler.whenIdle("sendSteps");
  return selectSteps(store.getState()).length === 0;
};
