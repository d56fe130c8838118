import { DETAILS, asWorked } from "@tow/rules";
import { selectEndedJob } from "../../../src/store/selectors/index.js";
import { EDITED_FIELDS } from "../moves/messages.js";

/**
 * A job that was completed on details that dispatch had changed: both sides are told, and both
 * records hold what was on the driver's screen.
 */
export function* checkMissedChanges(job, { ledger, handset, driver }) {
  const isOwn = (it) => it.jobId === job.id && it.assignmentSeq === job.assignmentSeq;
  const tapFor = (toStatus) => {
    const event = job.events.find((it) => isOwn(it) && it.toStatus === toStatus);
    const taps = ledger.steps.filter((it) => isOwn(it) && it.toStatus === toStatus);
    return event?.recordedBy === "driver" && taps.length === 1 ? taps[0] : undefined;
  };
  const last = tapFor("completed");
  if (!last?.shown || ledger.wasRestored(job)) return;
  const isStillHere = last.handset === handset && last.driver === driver;

  for (const { field, notice, stop } of DETAILS.filter((it) => EDITED_FIELDS.includes(it.field))) {
    const edit = ledger.messages.findLast((it) => isOwn(it) && it.field === field);
    if (!edit || edit.token === last.shown[field]) continue;
    edit.wasMissed = true;
    if (!job.attention.some(({ kind }) => kind === "missed_change")) {
      yield "Dispatch was not told of a missed change";
    }
    if (isStillHere && !ledger.wasTold("missedChange", { jobId: job.id, detail: notice })) {
      yield "The driver was not told of a missed change";
    }
    const worked = (stop && job.service === "tow" ? tapFor("delivered") : last)?.shown;
    const inHistory = isStillHere && selectEndedJob(handset.phone.state(), job.id);
    if (worked && [asWorked(job), inHistory || worked].some((it) => it[field] !== worked[field])) {
      yield `The record's ${field} is not what the driver worked to`;
    }
  }
}
