import { hasEnded } from "@tow/rules";

const undeliveredSince = (job, { assignmentSeq }) =>
  job.assignments.find(({ seq }) => seq === assignmentSeq).undeliveredSince;

/** For each kind: whether the driver was shown it, and whether the desk says that it has arrived. */
const KINDS = {
  comment: {
    isShown: ({ wasNoticed, wasRead }) => wasNoticed || wasRead,
    isDelivered: (job, { id }) => job.comments.find((comment) => comment.id === id).deliveredAt,
  },
  edit: {
    // A job that the phone first sees with the change in it, or that has ended, has no notice.
    isShown: (edit, job, { messages }) =>
      edit.wasNoticed ||
      (edit.wasOnJob && (!edit.wasHeld || hasEnded(job.status))) ||
      edit.wasOvertaken ||
      messages.some(
        (it) => it.jobId === job.id && it.field === edit.field && it.revision > edit.revision,
      ),
    isDelivered: (job, edit) => !undeliveredSince(job, edit),
  },
  cancellation: {
    isShown: ({ wasNoticed, wasHeld, wasOnJob }) => wasNoticed || (wasOnJob && !wasHeld),
    isDelivered: (job, cancellation) => !undeliveredSince(job, cancellation),
  },
  waybill: {
    // Only the newest is announced and fetched, and only while the job is the driver's.
    isShown: ({ jobId, version, wasHeld, wasOvertaken }, job, { notices, messages }) =>
      !wasHeld ||
      wasOvertaken ||
      hasEnded(job.status) ||
      messages.some((it) => it.jobId === jobId && it.version > version) ||
      [...notices.values()].some((it) => it.jobId === jobId && it.version === version),
    isDelivered: (job, { id }) => job.waybills.find((waybill) => waybill.id === id).savedAt,
  },
};

const isOwed = ({ kind, jobId, version, wasOvertaken }, job, { messages }) =>
  kind !== "waybill" ||
  !(
    wasOvertaken ||
    hasEnded(job.status) ||
    messages.some((it) => it.jobId === jobId && it.version > version)
  );

/**
 * What dispatch said was shown, or is marked as undelivered. A driver who is still on the phone at
 * the end, with a good link, has been shown everything, and the desk knows it.
 */
export function* checkMessages(job, { ledger, driver }) {
  for (const message of ledger.messages) {
    if (message.jobId !== job.id || !message.driverId) continue;
    const { kind } = message;
    const isShown = KINDS[kind].isShown(message, job, ledger);
    const isDelivered = KINDS[kind].isDelivered(job, message);
    if (isDelivered && !isShown)
      yield `A ${kind} was never shown, and the desk says that it arrived`;
    if (isDelivered && message.id && !message.wasReceipted)
      yield `A ${kind} has a receipt from nowhere`;
    if (message.driverId === driver.id && !isDelivered && isOwed(message, job, ledger)) {
      yield `A ${kind} is still undelivered, on a good link`;
    }
  }
}
