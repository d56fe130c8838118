// What the driver is told when a job arrives that differs from the one on the phone.
import { changedDetails } from "@tow/rules";

const about = (job) => ({ jobId: job.id, reference: job.reference, at: Date.parse(job.updatedAt) });

/** The same for a cancellation and a hand-over, since each assignment ends only once. */
const endingId = ({ id, assignmentSeq }) =>
  assignmentSeq > 1 ? `cancelled ${id} ${assignmentSeq}` : `cancelled ${id}`;

export const cancellationNotice = (job) => ({
  ...about(job),
  id: endingId(job),
  code: job.handedOver ? "handedOver" : "cancelled",
  reason: job.cancelReason,
});

/** For a job that came back to this driver before the phone had heard that it was taken away. */
export const missedHandOverNotice = (known, job) => ({
  ...about(job),
  id: endingId(known),
  code: "handedOver",
  reason: null,
});

export const completionNotice = (job) => ({
  ...about(job),
  id: `completed ${job.id}`,
  code: "completedByDispatch",
});

export const changeNotices = (known, job) =>
  changedDetails(known, job).map((change) => ({
    ...about(job),
    ...change,
    // With its time, since a restored server gives the same revisions out again.
    id: `changed ${job.id} ${job.revision} ${change.detail} ${job.updatedAt}`,
    code: "changed",
    endsWithJob: true,
  }));

export const waybillNotice = (job, { id, version, issuedAt }) => ({
  ...about(job),
  id,
  code: "waybill",
  at: Date.parse(issuedAt),
  endsWithJob: true,
  version,
});
