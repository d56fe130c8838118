// After a restore the phones are the backup. Each of these returns a change to commit.
import { STEPS, isActive } from "@tow/rules";
import { jobReceived, jobRemoved } from "../../store/persisted/jobs.js";
import { lossFound, lostJobDropped, stepSetAside } from "../../store/persisted/lost.js";
import { jobNoticesEnded, noticeRaised, noticesUndone } from "../../store/persisted/notices.js";
import { threadChecked } from "../../store/persisted/threads.js";
import {
  isSameAssignment,
  isStepOf,
  selectDriverId,
  selectJob,
  selectSteps,
  selectWaitingComments,
} from "../../store/selectors/index.js";
import { endingId, goesOnId, jobNotice } from "./jobNotices.js";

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

const rankOf = ({ toStatus }) => STEPS.indexOf(toStatus);

const stepsIn = (job, isWanted) =>
  job.events.filter((it) => rankOf(it) > 0 && isWanted(it)).map((it) => asStep(job, it));

/** For a job that its next assignment is about to replace. */
export const setStepsAside = (job) => stepsIn(job, wasTapped).map(stepSetAside);

/** Queues again the steps of `shown`, the phone's job, that the server's `job` does not show. */
export const resendSteps = (shown, job) => (state) => {
  const events = job.assignmentSeq > shown.assignmentSeq ? [] : job.events;
  const isLacking = (step) =>
    !events.some((it) => it.toStatus === step.toStatus && (wasTapped(it) || !wasTapped(step)));
  const next = selectSteps(state).find((it) => it.jobId === job.id && isSameAssignment(it, shown));
  // What dispatch had recorded goes back only up to the driver's own tap for it.
  const isNeeded = (it) => events.length > 0 && (!next || rankOf(it) < rankOf(next));
  const taken = stepsIn(shown, (it) => isLacking(it) && (wasTapped(it) || isNeeded(it)));
  const past = (state.persisted.pastSteps[job.id] ?? []).filter(isLacking);
  // The server judges a missed change by the copy of the job that the step was confirmed on.
  const asSeen = (step) => ({
    ...step,
    seenAt: (past.find(({ id }) => id === step.id) ?? step).seenAt,
  });
  const items = [...taken.map(asSeen), ...past.filter(notIn(taken)), ...shown.waiting]
    .filter((step) => step.assignmentSeq === Math.min(shown.assignmentSeq, job.assignmentSeq))
    .filter(notIn(selectSteps(state)))
    .sort((a, b) => rankOf(a) - rankOf(b));
  // A tow that has lost its drop-off must not end as a roadside job.
  const isWhole = items.every((step) => isStepOf(job, step));
  return lossFound({
    kind: "steps",
    items: items.filter((it) => isWhole || it.toStatus !== "completed"),
  });
};

/** Nothing shows whether dispatch still knows how far the driver got after a hand-over. */
const resendLateSteps = (job) => (state) => {
  const items = (state.persisted.pastSteps[job.id] ?? [])
    .filter(({ wasLate, assignmentSeq }) => wasLate && assignmentSeq < job.assignmentSeq)
    .filter(notIn(selectSteps(state)));
  return lossFound({ kind: "steps", items });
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
const bringBack = (known) => {
  const notice = { ...jobNotice(known, "jobBack"), endsWithJob: true };
  return [noticesUndone([notice.id, endingId(known)]), noticeRaised(notice)];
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
  if (job.assignmentSeq > shown.assignmentSeq) return resendSteps(shown, job);
  if (job.status === "offered") return [resendLateSteps(job), loseJob(job.id)];
  const hadLeft = shown.status === "cancelled" || !isSameAssignment(shown, job);
  return [
    resendLateSteps(job),
    resendSteps(shown, job),
    hadLeft && isActive(job.status) && bringBack(shown),
  ];
};
