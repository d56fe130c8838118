// What to do with a record from the server, however it arrived. Each returns a change to commit.
import { hasEnded, isActive } from "@tow/rules";
import { jobReceived, jobsForgotten } from "../../store/persisted/jobs.js";
import { noticeRaised } from "../../store/persisted/notices.js";
import { commentsReceived } from "../../store/persisted/threads.js";
import { waybillsReceived } from "../../store/persisted/waybills.js";
import { WORDS } from "../../words.js";
import { isSuccess, isFinal } from "../api/outcomes.js";

const DETAILS = {
  pickup: ["pickupAddress", "pickupLat", "pickupLng"],
  dropoff: ["dropAddress", "dropLat", "dropLng"],
  vehicle: ["vehicleDesc"],
  notes: ["notes"],
};

const noticeFor = (known, job) => {
  if (!known || known.revision >= job.revision || hasEnded(known.status)) return null;
  if (job.status === "cancelled") {
    return { id: `cancelled ${job.id}`, text: WORDS.notices.cancelled(job), isUrgent: true };
  }
  const changed = Object.keys(DETAILS).filter((detail) =>
    DETAILS[detail].some((field) => known[field] !== job[field]),
  );
  if (!isActive(known.status) || changed.length === 0) return null;
  const text = WORDS.notices.changed(job, changed);
  return { id: `changed ${job.id} ${job.revision}`, text, isUrgent: true };
};

export const applyJob = (job) => (state) => {
  const notice = noticeFor(state.persisted.jobs[job.id], job);
  return [...(notice ? [noticeRaised(notice)] : []), jobReceived(job)];
};

export const applyComments = (jobId, comments) => (state) => {
  const job = state.persisted.jobs[jobId];
  if (!job) return [];
  // An ended job has no Comments screen, yet dispatch may need to say where to leave the car.
  const afterwards = comments.filter(
    (comment) =>
      comment.authorType === "dispatch" && job.endedAt && comment.receivedAt >= job.endedAt,
  );
  return [
    ...afterwards.map(({ id, body }) =>
      noticeRaised({ id, text: WORDS.notices.fromDispatch(job, body), isUrgent: true }),
    ),
    commentsReceived({ jobId, comments }),
  ];
};

export const applyWaybills = (jobId, waybills) => (state) =>
  jobId in state.persisted.jobs && waybillsReceived({ jobId, waybills });

/** Fetches one job. Resolves to false if the server has still to answer. */
export const fetchJob = async ({ api, store }, jobId, signal) => {
  const outcome = await api.call(`GET /jobs/${jobId}`, { signal });
  if (isSuccess(outcome)) await store.commitBestEffort(applyJob(outcome.data));
  // A server restored from an older backup may no longer know it.
  else if (outcome.code === "not_found") await store.commitBestEffort(jobsForgotten([jobId]));
  return isFinal(outcome);
};
