// What the driver is told when a job arrives that differs from the one on the phone.
import { DETAILS, changedDetails, distanceM, isActive, isCancelRequest, stopsOf } from "@tow/rules";
import { withoutContact } from "../../store/persisted/jobs.js";

const about = (job) => ({ jobId: job.id, reference: job.reference, at: Date.parse(job.updatedAt) });

export const jobNotice = (job, code) => ({ ...about(job), id: `${code} ${job.id}`, code });

/** The same for a cancellation and a hand-over, since each assignment ends only once. */
export const endingId = ({ id, assignmentSeq }) =>
  assignmentSeq > 1 ? `cancelled ${id} ${assignmentSeq}` : `cancelled ${id}`;

export const cancellationNotice = (job) => ({
  ...about(job),
  id: endingId(job),
  code: job.handedOver ? "handedOver" : "cancelled",
  reason: job.cancelReason,
  endedAt: job.endedAt,
});

/** For a job that came back to this driver before the phone had heard that it was taken away. */
export const missedHandOverNotice = (known, job) => ({
  ...about(job),
  id: endingId(known),
  code: "handedOver",
  reason: null,
});

const stopOf = (job, detail) => stopsOf(job).find(({ kind }) => kind === detail);

const moveOf = (from, to) => {
  if (!from || !to) return { isAdded: Boolean(to) };
  return { from, movedM: Math.round(distanceM(from, to)), isPinOnly: from.address === to.address };
};

/** A stop's move is counted from before any notice about it that is still `standing`. */
export const changeNotices = (known, job, standing) =>
  changedDetails(known, job).map(({ detail, value }) => {
    const earlier = standing.find(
      (it) => it.code === "changed" && it.jobId === job.id && it.detail === detail,
    );
    const from = earlier?.isAdded ? null : (earlier?.from ?? stopOf(known, detail));
    return {
      ...about(job),
      // With its time, since a restored server gives the same revisions out again.
      id: `changed ${job.id} ${job.revision} ${detail} ${job.updatedAt}`,
      code: "changed",
      endsWithJob: true,
      detail,
      value,
      ...moveOf(from, stopOf(job, detail)),
    };
  });

/** For a job that the driver finished as `worked`, when dispatch had made it `job`. */
export const missedChangeNotices = (worked, job) => {
  const changes = changedDetails(worked, withoutContact(job));
  // The job no longer shows these: a contact, or a drop-off that came too late to count.
  const fields = job.events.find(({ toStatus }) => toStatus === "completed")?.missed ?? [];
  const others = DETAILS.filter(({ field, notice }) => notice && fields.includes(field));
  return [
    ...changes.map((it) => ({
      ...it,
      ...moveOf(stopOf(worked, it.detail), stopOf(job, it.detail)),
    })),
    ...others.map(({ notice, stop }) => ({
      detail: notice,
      value: "",
      isAdded: Boolean(stop) && !stopOf(job, stop),
    })),
  ].map((change) => ({
    ...about(job),
    id: `missed ${job.id} ${job.assignmentSeq} ${change.detail}`,
    code: "missedChange",
    ...change,
  }));
};

export const goesOnId = (request) => `goesOn ${request.id}`;

/** For the driver's own `comment`, if it is a cancel request that dispatch has since settled. */
export const goesOnNotice = (job, comment) =>
  isActive(job?.status) &&
  !job.cancelRequestId &&
  isCancelRequest(comment) && {
    ...jobNotice(job, "jobGoesOn"),
    id: goesOnId(comment),
    endsWithJob: true,
  };
