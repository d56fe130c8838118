import { randomUUID } from "node:crypto";
import { hasEnded, isCancelRequest } from "@tow/rules";
import { nextSeq } from "../../db/companyTx.js";
import { reportedTime } from "../../http/times.js";
import { dispatchRoom } from "../../live/rooms.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { raiseFlag, settleCommentFlags, settleFlags } from "../attention/flags.js";
import { findJob, findOwnJob } from "../queries.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { awaitReceipt } from "../undelivered.js";
import { commentsWhere, findComment, isShownToDriver } from "./queries.js";
import { presentComment } from "./schemas.js";

/** The flag that a driver's comment raises: none if its cause ended before it arrived. */
const flagKindOf = (job, comment) => {
  const { system } = comment;
  if (system) return system.code === "tracking_lost" && job.handedOver ? null : system.code;
  if (isCancelRequest(comment)) return hasEnded(job.status) ? null : "cancel_request";
  return "comment";
};

/** The driver of `job`, and if they have lost it, also its driver now. */
const readersOf = async (ctx, job, comment) => {
  const live = job.handedOver && (await findJob(ctx, job.id));
  const readers = [job, ...(live && isShownToDriver(live, comment) ? [live] : [])];
  return readers.map(({ assignedDriverId }) => assignedDriverId).filter(Boolean);
};

/** Puts a comment at the end of the job's thread, in place of any with the same id. */
export const putComment = async (ctx, job, fields, { hasSettled } = {}) => {
  const row = {
    ...fields,
    jobId: job.id,
    seq: await nextSeq(ctx.tx, "comments", { jobId: job.id }),
    assignmentSeq: job.assignmentSeq,
    system: fields.system && JSON.stringify(fields.system),
    receivedAt: ctx.now,
  };
  await ctx.tx
    .insertInto("comments")
    .values(row)
    .onConflict((clash) => clash.columns(["authorId", "id"]).doUpdateSet(row))
    .execute();
  const kind = row.authorType === "driver" && flagKindOf(job, fields);
  if (kind) await raiseFlag(ctx, job.id, kind, { commentSeq: row.seq });

  const stored = await commentsWhere(ctx, { jobId: job.id, seq: row.seq }).executeTakeFirst();
  const comment = presentComment(stored);
  ctx.emit(dispatchRoom(ctx.companyId), "comment", comment);
  await tellDrivers(ctx, await readersOf(ctx, job, stored), "comment", comment);
  await (kind === "cancel_request" || hasSettled ? reviseJob : reviseForDispatch)(ctx, job);
  return comment;
};

export const commentAsDriver = async (ctx, caller, comment) => {
  const { id, jobId, body, assignmentSeq } = comment;
  const sentAt = reportedTime(comment.sentAt, ctx.now);
  const job = await findOwnJob(ctx, caller, jobId, { assignmentSeq });
  const key = { authorId: caller.driverId, id };
  const known = await findComment(ctx, key);
  if (known) return presentComment(known);
  const system = comment.system ? { cause: null, ...comment.system } : null;
  return putComment(ctx, job, { ...key, authorType: "driver", body, system, sentAt });
};

export const commentAsDispatch = async (ctx, jobId, { body, settles }) => {
  const job = await findJob(ctx, jobId);
  const id = randomUUID();
  const hasSettled = await (settles
    ? settleFlags(ctx, jobId, settles)
    : settleCommentFlags(ctx, jobId));
  await awaitReceipt(ctx, job, id);
  const author = { authorType: "dispatch", authorId: ctx.companyId };
  return putComment(
    ctx,
    job,
    { id, ...author, body, system: null, sentAt: ctx.now },
    { hasSettled },
  );
};
