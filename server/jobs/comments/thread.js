import { randomUUID } from "node:crypto";
import { isCancelRequest, isSystemComment } from "@tow/rules";
import { nextSeq } from "../../db/companyTx.js";
import { reportedTime } from "../../http/times.js";
import { findOwnJob } from "../queries.js";
import { reviseJob } from "../revise.js";
import { dispatchRoom, driverRoom } from "../../live/rooms.js";
import { presentComment } from "./schemas.js";

export const findComment = ({ tx }, { authorId, id }) =>
  tx
    .selectFrom("comments")
    .selectAll()
    .where((eb) => eb.and({ authorId, id }))
    .executeTakeFirst();

export const listComments = async (ctx, caller, jobId) => {
  await findOwnJob(ctx, caller, jobId);
  const rows = await ctx.tx
    .selectFrom("comments")
    .selectAll()
    .where("jobId", "=", jobId)
    .orderBy("seq")
    .execute();
  return rows.map(presentComment);
};

const unansweredAfter = (job, comment) => {
  if (comment.authorType === "dispatch") return null;
  return isCancelRequest(comment) || isSystemComment(comment) ? comment.seq : job.unansweredSeq;
};

/** Puts a comment at the end of the job's thread, in place of any with the same id. */
export const putComment = async (ctx, job, fields) => {
  const seq = await nextSeq(ctx.tx, "comments", { jobId: job.id });
  const row = { ...fields, jobId: job.id, seq, receivedAt: ctx.now };
  await ctx.tx
    .insertInto("comments")
    .values(row)
    .onConflict((clash) => clash.columns(["authorId", "id"]).doUpdateSet(row))
    .execute();
  const comment = presentComment(row);
  ctx.emit([dispatchRoom(ctx.companyId), driverRoom(job.assignedDriverId)], "comment", comment);
  await reviseJob(ctx, job, { unansweredSeq: unansweredAfter(job, row) });
  return comment;
};

export const commentAsDriver = async (ctx, caller, { id, jobId, body, sentAt }) => {
  const job = await findOwnJob(ctx, caller, jobId);
  const key = { authorId: caller.driverId, id };
  const known = await findComment(ctx, key);
  if (known) return presentComment(known);
  const fields = { ...key, authorType: "driver", body, sentAt: reportedTime(sentAt, ctx.now) };
  return putComment(ctx, job, fields);
};

export const commentAsDispatch = async (ctx, caller, { jobId, body }) =>
  putComment(ctx, await findOwnJob(ctx, caller, jobId), {
    id: randomUUID(),
    authorType: "dispatch",
    authorId: ctx.companyId,
    body,
    sentAt: ctx.now,
  });
