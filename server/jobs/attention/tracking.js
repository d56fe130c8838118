// What the server itself writes in a job's thread about its tracking.
import { SHARED_WORDS, SYSTEM_PREFIX, hasEnded } from "@tow/rules";
import { findComment } from "../comments/queries.js";
import { putComment } from "../comments/thread.js";
import { findJob } from "../queries.js";
import { reviseForDispatch } from "../revise.js";
import { endFlagOfComment } from "./flags.js";

const putSystemComment = (ctx, job, id, system) => {
  const body = `${SYSTEM_PREFIX} ${SHARED_WORDS.en.systemComment(system)}`;
  const author = { authorType: "driver", authorId: job.assignedDriverId };
  return putComment(ctx, job, { id, ...author, body, system, sentAt: ctx.now });
};

/** Ends the flag of `loss`, the comment that said that tracking had stopped, and says so. */
export const noteTrackingRestored = async (ctx, loss) => {
  const job = await findJob(ctx, loss.jobId);
  await endFlagOfComment(ctx, loss);
  if (hasEnded(job.status)) await reviseForDispatch(ctx, job);
  else await putSystemComment(ctx, job, `restored-${loss.id}`, { code: "tracking_restored" });
};

/** For a driver who goes off duty in mid-job, or comes back. The thread keeps the latest of each. */
export const noteDutyOnJob = async (ctx, driver) => {
  const job = await findJob(ctx, driver.activeJobId);
  const id = `off-duty-${job.id}-${job.assignmentSeq}`;
  if (!driver.dutySessionId) return putSystemComment(ctx, job, id, { code: "off_duty" });
  const loss = await findComment(ctx, { authorId: driver.id, id });
  return loss && noteTrackingRestored(ctx, loss);
};
