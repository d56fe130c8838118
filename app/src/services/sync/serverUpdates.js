// What to do with a record from the server, however it arrived. Each returns a change to commit.
import { hasEnded, isActive } from "@tow/rules";
import { estimateDropped } from "../../store/persisted/estimates.js";
import { jobArchived } from "../../store/persisted/history.js";
import {
  isOldNews,
  jobReceived,
  jobsForgotten,
  withoutContact,
} from "../../store/persisted/jobs.js";
import { jobNoticesEnded, noticeRaised } from "../../store/persisted/notices.js";
import { revisionStored } from "../../store/persisted/receipts.js";
import { commentsReceived } from "../../store/persisted/threads.js";
import { waybillsReceived } from "../../store/persisted/waybills.js";
import { isSameAssignment, selectJob, selectWaybills } from "../../store/selectors/index.js";
import { isFinal } from "../api/outcomes.js";
import {
  cancellationNotice,
  changeNotices,
  completionNotice,
  missedHandOverNotice,
  waybillNotice,
} from "./jobNotices.js";

export const archive = (state, job) =>
  jobArchived({ job, comments: state.persisted.threads[job.id]?.comments });

const beginAssignment = (state, known, job) => [
  isActive(known.status) && noticeRaised(missedHandOverNotice(known, job)),
  hasEnded(known.status) && archive(state, known),
  jobNoticesEnded(job.id),
  estimateDropped(job.id),
];

/** `shown` is the job as the driver sees it, which may have ended on the phone before the server. */
const followChanges = (known, shown, job) => {
  const changes = changeNotices(known, job);
  const wasEndedByDispatch =
    job.status === "completed" &&
    isActive(shown.status) &&
    job.events.at(-1).recordedBy === "dispatch";
  return [
    ...(hasEnded(shown.status) ? [] : changes.map(noticeRaised)),
    changes.length > 0 && job.status !== "offered" && revisionStored(job),
    wasEndedByDispatch && noticeRaised(completionNotice(job)),
  ];
};

export const applyJob = (job) => (state) => {
  const [known, shown] = [state.persisted.jobs[job.id], selectJob(state, job.id)];
  const isCancellation = job.status === "cancelled";
  // Also for an older revision: a job that has been offered again was still taken away.
  const isNews = !known || known.status !== "cancelled" || !isSameAssignment(known, job);
  const cancellation = isCancellation
    ? [isNews && noticeRaised(cancellationNotice(job)), revisionStored(job)]
    : [];
  if (!known) return [...cancellation, jobReceived(job)];
  if (isOldNews(job, known)) return cancellation;
  if (!isSameAssignment(known, job)) {
    return [...beginAssignment(state, known, job), ...cancellation, jobReceived(job)];
  }
  return [
    ...cancellation,
    ...followChanges(known, shown, job),
    hasEnded(job.status) && jobNoticesEnded(job.id),
    jobReceived(shown.status === "completed" ? withoutContact(job) : job),
  ];
};

export const applyComments = (jobId, comments) => (state) =>
  jobId in state.persisted.jobs && commentsReceived({ jobId, comments });

export const applyWaybills = (jobId, waybills) => (state) => {
  const job = selectJob(state, jobId);
  if (!job) return [];
  const [newest] = waybills;
  const isNew = newest?.version > (selectWaybills(state, jobId)[0]?.version ?? 0);
  return [
    // Also on what still looks like an offer: the answer to its accept may have been lost.
    isNew && !hasEnded(job.status) && noticeRaised(waybillNotice(job, newest)),
    waybillsReceived({ jobId, waybills }),
  ];
};

/** Fetches one job. Resolves to false if the server has still to answer. */
export const fetchJob = async ({ api, store }, jobId) => {
  const outcome = await api.callInto(`GET /jobs/${jobId}`, applyJob);
  // A server restored from an older backup may no longer know it.
  if (outcome.code === "not_found") await store.commitBestEffort(jobsForgotten([jobId]));
  return isFinal(outcome);
};
