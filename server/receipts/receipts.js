import { commentsWhere } from "../jobs/comments/queries.js";
import { presentComment } from "../jobs/comments/schemas.js";
import { findOwnJob } from "../jobs/queries.js";
import { reviseForDispatch } from "../jobs/revise.js";
import { clearUndelivered } from "../jobs/undelivered.js";
import { tellDispatch } from "../live/tellDispatch.js";
import { markWaybillsSaved } from "../waybills/waybills.js";

/**
 * Sets `column` on those of these comments that dispatch wrote to this driver, and resolves to
 * their ids. That the next driver has read one says nothing of the driver it was meant for.
 */
const stamp = async ({ tx, now }, { jobId, driverId }, column, ids) => {
  if (ids.length === 0) return [];
  const stamped = await tx
    .updateTable("comments")
    .set({ [column]: now })
    .where((eb) => eb.and({ jobId, addresseeId: driverId }))
    .where("id", "in", ids)
    .where(column, "is", null)
    .returning("id")
    .execute();
  return stamped.map(({ id }) => id);
};

const announceComments = async (ctx, jobId, ids) => {
  const comments = await commentsWhere(ctx, { jobId }).where("comments.id", "in", ids).execute();
  for (const comment of comments) {
    await tellDispatch(ctx, "comment:updated", presentComment(comment));
  }
};

/** Records what a driver's phone has stored and what they have read. It only ever moves forward. */
export const takeReceipt = async (ctx, caller, jobId, receipt) => {
  const { epoch = caller.epoch, storedCommentIds, readCommentIds, savedWaybillIds } = receipt;
  // After a restore, the same number may stand for an edit that the phone has never had.
  const revision = epoch === caller.epoch ? receipt.revision : 0;
  const job = await findOwnJob(ctx, caller, jobId);
  const key = { jobId, driverId: caller.driverId };
  const commentIds = [...storedCommentIds, ...readCommentIds];
  const stamped = [
    ...(await stamp(ctx, key, "deliveredAt", commentIds)),
    ...(await stamp(ctx, key, "readAt", readCommentIds)),
  ];
  const cleared = await clearUndelivered(ctx, { ...key, revision, commentIds });
  await markWaybillsSaved(ctx, job, savedWaybillIds);
  if (stamped.length > 0) await announceComments(ctx, jobId, stamped);
  if (stamped.length > 0 || cleared > 0) await reviseForDispatch(ctx, job);
};
