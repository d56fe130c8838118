import { SHARED_WORDS, STEPS, SYSTEM_PREFIX, hasReached, serviceOf } from "@tow/rules";
import { endFlagOfComment } from "../attention/flags.js";
import { findComment } from "../comments/queries.js";
import { putComment } from "../comments/thread.js";
import { noteLoaded } from "./timeline.js";

/**
 * For a step that arrives after a cancellation or a hand-over. The car may be on the truck, so
 * dispatch gets one comment, with the furthest step that the driver reported.
 */
export const reportLateStep = async (ctx, job, { toStatus, at }) => {
  if (!STEPS.includes(toStatus)) return;
  if (hasReached(toStatus, "loaded") && serviceOf(job) === "tow") await noteLoaded(ctx, job);
  const after = job.handedOver ? "handover" : "cancellation";
  const id = `after-${after}-${job.id}${job.handedOver ? `-${job.assignmentSeq}` : ""}`;
  const key = { authorId: job.assignedDriverId, id };
  const earlier = await findComment(ctx, key);
  if (earlier) {
    if (hasReached(JSON.parse(earlier.system)?.toStatus, toStatus)) return;
    await endFlagOfComment(ctx, earlier);
  }
  const system = { code: "late_steps", toStatus, after };
  const body = `${SYSTEM_PREFIX} ${SHARED_WORDS.en.systemComment(system)}`;
  await putComment(ctx, job, { ...key, authorType: "driver", body, system, sentAt: at });
};
