// After a restore the phones are the backup. Each of these returns a change to commit.
import { STEPS, hasEnded, isActive } from "@tow/rules";
import { jobReceived, jobRemoved } from "../../store/persisted/jobs.js";
import { lossFound, lostJobDropped } from "../../store/persisted/lost.js";
import { jobNoticesEnded, noticeRaised, noticesUndone } from "../../store/persisted/notices.js";
import { threadChecked } from "../../store/persisted/threads.js";
import {
  isSameAssignment,
  selectDriverId,
  selectJob,
  selectSteps,
  selectWaitingComments,
} from "../../store/selectors/index.js";
import { cancellationNotice, goesOnId, jobNotice } from "./jobNotices.js";

const notIn = (records) => (item) => !records.some(({ id }) => id === item.id);

const wasTapped = (event) => event.recordedBy !== "dispatch" || Boolean(event.tappedAt);

const asStep = (job, event) => ({
  id: event.clientEventId,
  jobId: job.id,
  assignmentSeq: job.assignmentSeq,
  reference: job.reference,
  toStatus: event.toStatus,
  at: event.tappedAt ?? event.at,
  // One that dispatch recorded can only go back as the driver's, so its time is not passed off as a tap's.
  timeUncertain: event.timeUncertain || !wasTapped(event),
  lat: event.lat,
  lng: event.lng,
  seenAt: job.updatedAt,
  ...(event.toStatus === "delivered" && job.receivedBy && { receivedBy: job.receivedBy }),
});

/** Queues again the steps of `shown`, the phone's job, that the server's `job` lacks. */
const resendSteps = (shown, job) => (state) => {
  const isLacking = (event) =>
    !job.events.some(
      (it) => it.toStatus === event.toStatus && (wasTapped(it) || !wasTapped(event)),
    );
  const taken = shown.events.filter(({ toStatus }) => STEPS.indexOf(toStatus) > 0);
  const steps = [...taken.filter(isLacking).map((it) => asStep(shown, it)), ...shown.waiting];
  return lossFound({ kind: "steps", items: steps.filter(notIn(selectSteps(state))) });
};

/** Queues again the driver's own comments that `listed`, the server's whole thread, lacks. */
export const resendComments = (jobId, listed) => (state) => {
  const thread = state.persisted.threads[jobId];
  if (!thread?.isUnchecked) return null;
  const items = thread.comments
    .filter(({ authorId, system }) => authorId === selectDriverId(state) && !system)
    .filter(notIn(listed))
    .map(({ id, assignmentSeq, body, sentAt, timeUncertain }) => ({
      id,
      jobId,
      assignmentSeq,
      body,
      system: null,
      sentAt,
      timeUncertain,
    }));
  return [
    lossFound({ kind: "comments", items: items.filter(notIn(selectWaitingComments(state))) }),
    noticesUndone(items.map(goesOnId)),
    threadChecked({ jobId, lostIds: items.map(({ id }) => id) }),
  ];
};

/** For a job whose cancellation or hand-over the server has forgotten. */
const bringBack = (known, job) => {
  const notice = { ...jobNotice(known, "jobBack"), endsWithJob: true };
  const ids = [notice, cancellationNotice(known), cancellationNotice(job)].map(({ id }) => id);
  return [noticesUndone(ids), isActive(job.status) && noticeRaised(notice)];
};

/** For a job that the server no longer gives to this driver. */
export const loseJob = (jobId) => (state) => {
  const known = state.persisted.jobs[jobId];
  if (!known) return null;
  if (["offered", "cancelled"].includes(known.status)) {
    // It may yet be offered again, under any revision.
    return jobReceived({ ...known, revision: 0, isUnchecked: false });
  }
  return [
    lossFound({ kind: "jobs", items: [{ ...selectJob(state, jobId), isLost: true }] }),
    jobNoticesEnded(jobId),
    noticeRaised(jobNotice(known, "jobLost")),
    jobRemoved(jobId),
  ];
};

export const dropLostJob = (job) => [
  lostJobDropped(job.id),
  noticesUndone([jobNotice(job, "jobLost").id]),
];

/** Compares a job with `shown`, the phone's copy from an earlier epoch. */
export const checkJob = (shown, job) => {
  if (shown.status === "offered" || job.assignmentSeq > shown.assignmentSeq) return null;
  const hadLeft = shown.status === "cancelled" || !isSameAssignment(shown, job);
  return [
    job.status === "offered"
      ? loseJob(job.id)
      : isSameAssignment(shown, job) && resendSteps(shown, job),
    hadLeft && !hasEnded(job.status) && bringBack(shown, job),
  ];
};
