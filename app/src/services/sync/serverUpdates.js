// What to do with a record from the server, however it arrived. Each returns a change to commit.
import { asWorked, fieldsWhere, hasEnded, isActive, isCancelRequest } from "@tow/rules";
import { estimateDropped } from "../../store/persisted/estimates.js";
import { jobArchived } from "../../store/persisted/history.js";
import { isOldNews, jobReceived, withoutContact } from "../../store/persisted/jobs.js";
import { jobNoticesEnded, noticeRaised, noticesUndone } from "../../store/persisted/notices.js";
import { receiptSent, revisionStored } from "../../store/persisted/receipts.js";
import { commentsReceived } from "../../store/persisted/threads.js";
import { waybillsReceived } from "../../store/persisted/waybills.js";
import {
  isSameAssignment,
  selectJob,
  selectLostJob,
  selectWaybills,
} from "../../store/selectors/index.js";
import {
  cancellationNotice,
  changeNotices,
  endingId,
  goesOnNotice,
  jobNotice,
  missedChangeNotices,
  missedHandOverNotice,
} from "./jobNotices.js";
import { checkJob, dropLostJob, resendSteps, setStepsAside } from "./restores.js";

const ORDERS = fieldsWhere(({ notice, driverSees }) => notice && driverSees === "always");

const raise = (notice) => notice && noticeRaised(notice);

export const archive = (job) => (state) =>
  jobArchived({ job, comments: state.persisted.threads[job.id]?.comments });

const beginAssignment = (known, job) => [
  isActive(known.status) && noticeRaised(missedHandOverNotice(known, job)),
  hasEnded(known.status) && archive(known),
  setStepsAside(known),
  jobNoticesEnded(job.id),
  estimateDropped(job.id),
  // The server has forgotten that the waybills were saved.
  receiptSent({ jobId: job.id, receipt: {} }),
  jobReceived(job),
];

/** Dispatch may have settled a request that the phone never saw waiting. */
const followCancelRequest = (known, job) => (state) => {
  const request = state.persisted.threads[job.id]?.comments.findLast(isCancelRequest);
  if (!request || request.assignmentSeq < job.assignmentSeq) return null;
  const isIncluded = request.receivedAt <= job.updatedAt;
  const wasWaiting = known.cancelRequestId
    ? isIncluded || !known.isUnchecked
    : isIncluded && known.updatedAt < request.receivedAt;
  return wasWaiting && raise(goesOnNotice(job, request));
};

const followOpenJob = (known, job) => (state) => [
  hasEnded(job.status)
    ? jobNoticesEnded(job.id)
    : changeNotices(known, job, state.persisted.notices).map(raise),
  followCancelRequest(known, job),
  // Dispatch may have given back a drop-off that a restore had lost.
  known.service === "roadside" &&
    job.service === "tow" &&
    resendSteps(selectJob(state, job.id), job),
  job.status === "completed" &&
    isActive(known.status) &&
    job.events.at(-1).recordedBy === "dispatch" &&
    raise(jobNotice(job, "completedByDispatch")),
  jobReceived(job),
];

/** Until the server has the last step and says what was worked to, the phone's own copy does. */
const followCompletedJob = (known, job) => {
  const had = asWorked(known);
  const workedTo = isActive(job.status)
    ? Object.fromEntries(ORDERS.map((it) => [it, had[it]]))
    : job.workedTo;
  const isNews = isActive(job.status) || (job.status === "completed" && isActive(known.status));
  return [
    isNews && missedChangeNotices({ ...had, ...workedTo }, job).map(raise),
    jobReceived({ ...withoutContact(job), workedTo }),
  ];
};

const followJob = (job) => (state) => {
  const known = state.persisted.jobs[job.id];
  if (!known) return jobReceived(job);
  if (job.assignmentSeq > known.assignmentSeq) return beginAssignment(known, job);
  const isDone = selectJob(state, job.id).status === "completed" && isSameAssignment(known, job);
  return isDone ? followCompletedJob(known, job) : followOpenJob(known, job);
};

export const applyJob = (job) => (state) => {
  const [known, lost] = [state.persisted.jobs[job.id], selectLostJob(state, job.id)];
  // Also for an older revision: a job that has been offered again was still taken away.
  const isEndingNews = job.status === "cancelled" && (job.awaitsReceipt || isActive(known?.status));
  // Nothing else says that a hand-over has no receipt, once the job has come back.
  const hasComeBack =
    job.assignmentSeq > 1 &&
    isActive(job.status) &&
    !(isActive(known?.status) && isSameAssignment(known, job));
  const always = [
    isEndingNews && raise(cancellationNotice(job)),
    (job.awaitsReceipt || hasComeBack) && revisionStored(job),
  ];
  if (isOldNews(job, known)) return always;
  return [
    // A restore may have undone the ending that was told.
    !hasEnded(job.status) && noticesUndone([endingId(job)]),
    always,
    (known?.isUnchecked || known?.revision === 0) && checkJob(selectJob(state, job.id), job),
    lost && job.status !== "offered" && [checkJob(lost, job), dropLostJob(lost)],
    followJob(job),
  ];
};

export const applyComments = (jobId, comments) => (state) =>
  jobId in state.persisted.jobs && commentsReceived({ jobId, comments });

/** When its answer was lost, dispatch may have settled the driver's request before it shows as sent. */
export const applySentComment = (comment, now) => (state) => {
  const job = state.persisted.jobs[comment.jobId];
  const isIncluded = comment.receivedAt < job?.updatedAt && Date.parse(job.updatedAt) <= now;
  return [
    applyComments(comment.jobId, [comment]),
    isIncluded && isSameAssignment(job, comment) && raise(goesOnNotice(job, comment)),
  ];
};

export const applyWaybills = (jobId, waybills) => (state) => {
  const job = selectJob(state, jobId);
  const [newest] = waybills;
  if (!job || !newest) return null;
  const { id, version, issuedAt } = newest;
  const isKnown = (it) => it.id === id || (it.version > version && !it.isUnchecked);
  const notice = {
    ...jobNotice(job, "waybill"),
    id,
    at: Date.parse(issuedAt),
    endsWithJob: true,
    version,
  };
  return [
    // Also on what still looks like an offer: the answer to its accept may have been lost.
    !selectWaybills(state, jobId).some(isKnown) && !hasEnded(job.status) && raise(notice),
    waybillsReceived({ jobId, waybills }),
  ];
};
