import { hasEnded, isActive } from "@tow/rules";
import { selectNotices } from "../../../src/store/selectors/index.js";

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
      edit.wasMissed ||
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
    if (message.jobId !== job.id || !message.driverId || message.isForgotten) continue;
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

/** A comment stays raised for its addressee, on whichever phone they have, until they have read it. */
export function* checkUnread(job, { ledger, driver, handset }) {
  const raised = selectNotices(handset.phone.state());
  for (const { id, body, readAt } of job.comments) {
    const [message] = ledger.messagesIn(body);
    if (!message) continue;
    if (readAt && !message.wasRead) yield "The desk says that an unread comment was read";
    if (message.driverId === driver.id && !readAt && !raised.some((it) => it.id === id)) {
      yield "An unread comment did not follow its driver";
    }
  }
}

/** A driver whose request to cancel was settled reads that the job goes on, and no other does. */
export function* checkRequests(job, { ledger, handset, driver }) {
  const handled = ledger.handled.filter(({ request }) => request.jobId === job.id);
  const wasTold = ledger.wasTold("jobGoesOn", { jobId: job.id });
  if (wasTold && handled.length === 0) yield "A request to cancel only seemed to be settled";
  const isOwed = ({ request, isForgotten }) =>
    !isForgotten &&
    request.handset === handset &&
    request.driver === driver &&
    request.assignmentSeq === job.assignmentSeq;
  const isAsking = job.attention.some(({ kind }) => kind === "cancel_request");
  if (isActive(job.status) && !isAsking && handled.some(isOwed) && !wasTold) {
    yield "The driver was not told that the job goes on";
  }
}
