import { hasEnded } from "@tow/rules";

const hasRevisionArrived = (job, { assignmentSeq }) =>
  !job.assignments.find(({ seq }) => seq === assignmentSeq).undeliveredSince;

/** For each kind: whether the driver was shown it, and whether the desk says that it has arrived. */
const KINDS = {
  comment: {
    isShown: ({ wasNoticed, wasRead }) => wasNoticed || wasRead,
    isDelivered: (job, { id }) => job.comments.find((comment) => comment.id === id).deliveredAt,
  },
  edit: {
    // A job that a phone first sees with the change in it, or that has ended, has no notice of it.
    isShown: (edit, job, ledger) =>
      edit.wasNoticed ||
      (edit.wasOnJob && (edit.cameWithJob || hasEnded(job.status))) ||
      ledger.isOutdated(edit),
    isDelivered: hasRevisionArrived,
  },
  cancellation: { isShown: ({ wasNoticed }) => wasNoticed, isDelivered: hasRevisionArrived },
  waybill: {
    isShown: ({ id }, _job, { notices }) => notices.has(id),
    isDelivered: (job, { id }) => job.waybills.find((waybill) => waybill.id === id).savedAt,
    // Only the newest is announced and fetched, and only while the job is the driver's.
    isMoot: (waybill, job, ledger) => hasEnded(job.status) || ledger.isOutdated(waybill),
  },
};

/**
 * What dispatch said was shown, or is marked as undelivered. A driver who is still on a phone at the
 * end, with a good link, has been shown everything, and the desk knows it.
 */
export function* checkMessages(job, { ledger, driver }) {
  for (const message of ledger.messages) {
    if (message.jobId !== job.id || !message.driverId) continue;
    const { isShown, isDelivered, isMoot } = KINDS[message.kind];
    const what = `Dispatch's ${message.kind}`;
    const hasArrived = isDelivered(job, message);
    if (hasArrived && message.id && !message.wasReceipted) yield `${what} has a false receipt`;
    if (isMoot?.(message, job, ledger)) continue;
    if (hasArrived && !isShown(message, job, ledger)) {
      yield `${what} was never shown, and the desk says that it arrived`;
    }
    if (!hasArrived && message.driverId === driver.id)
      yield `${what} is undelivered on a good link`;
  }
}
