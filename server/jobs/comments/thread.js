import { randomUUID } from "node:crypto";
import { hasEnded, isCancelRequest } from "@tow/rules";
import { conflict, invalid } from "../../http/refusal.js";
import { reportedTime } from "../../http/times.js";
import { tellDispatch } from "../../live/tellDispatch.js";
import { tellDrivers } from "../../live/tellDrivers.js";
import { endFlagsOfKind, raiseFlag, settleFlags } from "../attention/flags.js";
import { isMovedFar } from "../log.js";
import { asAssigned, findJob, findOwnJob } from "../queries.js";
import { reviseForDispatch, reviseJob } from "../revise.js";
import { awaitReceipt } from "../undelivered.js";
import { driverView } from "../views/driverJob.js";
import { commentsWhere, findComment, isShownToDriver } from "./queries.js";
import { presentComment } from "./schemas.js";

// For each side, so that neither can silence the other.
const MOST_COMMENTS = 300;

const SYSTEM_FLAGS = {
  tracking_lost: "tracking_lost",
  off_duty: "tracking_lost",
  late_steps: "late_steps",
};

/** The flag that a driver's comment raises: none if its cause ended before it arrived. */
const flagKindOf = (job, comment) => {
  if (comment.system) {
    const kind = SYSTEM_FLAGS[comment.system.code];
    return kind === "tracking_lost" && job.handedOver ? null : kind;
  }
  if (isCancelRequest(comment)) return hasEnded(job.status) ? null : "cancel_request";
  return "comment";
};

/** The driver of `job`, and if they have lost it, also its driver now. */
const readersOf = async (ctx, job, comment) => {
  const live = job.handedOver && (await findJob(ctx, job.id));
  const readers = [job, ...(live && isShownToDriver(live, comment) ? [live] : [])];
  return readers.map(({ assignedDriverId }) => assignedDriverId).filter(Boolean);
};

const threadOf = ({ tx }, job) => tx.selectFrom("comments").where("jobId", "=", job.id);

const requireRoom = async (ctx, job, authorType) => {
  const { count } = await threadOf(ctx, job)
    .select((eb) => eb.fn.countAll().as("count"))
    .where("authorType", "=", authorType)
    .executeTakeFirst();
  if (count < MOST_COMMENTS) return;
  const limit = MOST_COMMENTS;
  throw conflict("too_many_comments", `Each side may write ${limit} comments on a job`, { limit });
};

/** Puts a comment at the end of the job's thread, in place of any with the same id. */
const appendComment = async (ctx, job, fields) => {
  const last = await threadOf(ctx, job)
    .select(["seq", "receivedAt"])
    .orderBy("seq", "desc")
    .limit(1)
    .executeTakeFirst();
  // So that this too gives the order of arrival, when the server's clock has been set back.
  const receivedAt = Math.max(ctx.now, last?.receivedAt ?? 0);
  const row = {
    ...fields,
    jobId: job.id,
    seq: (last?.seq ?? 0) + 1,
    assignmentSeq: job.assignmentSeq,
    system: fields.system && JSON.stringify(fields.system),
    receivedAt,
    timeUncertain: Number(fields.timeUncertain || isMovedFar(ctx.now, receivedAt)),
  };
  await ctx.tx
    .insertInto("comments")
    .values(row)
    .onConflict((clash) => clash.columns(["authorId", "id"]).doUpdateSet(row))
    .execute();
  const stored = await commentsWhere(ctx, { jobId: job.id, seq: row.seq }).executeTakeFirst();
  const comment = presentComment(stored);
  await tellDispatch(ctx, "comment", comment);
  await tellDrivers(ctx, await readersOf(ctx, job, stored), "comment", comment);
  return comment;
};

/** Adds a comment from the job's driver, or in their name, and raises its flag. */
export const putComment = async (ctx, job, fields) => {
  const comment = await appendComment(ctx, job, fields);
  const kind = flagKindOf(job, comment);
  if (kind)
    await raiseFlag(ctx, job.id, kind, {
      commentSeq: comment.seq,
      assignmentSeq: job.assignmentSeq,
    });
  await (kind === "cancel_request" ? reviseJob : reviseForDispatch)(ctx, job);
  return comment;
};

export const commentAsDriver = async (ctx, caller, comment) => {
  const { id, jobId, body, assignmentSeq } = comment;
  const job = await findOwnJob(ctx, caller, jobId, { assignmentSeq });
  const key = { authorId: caller.driverId, id };
  const known = await findComment(ctx, key);
  if (known) return presentComment(known);
  await requireRoom(ctx, job, "driver");
  const system = comment.system ? { cause: null, ...comment.system } : null;
  const sentAt = reportedTime(comment.sentAt, ctx.now);
  const timeUncertain = comment.timeUncertain || isMovedFar(Date.parse(comment.sentAt), sentAt);
  return putComment(ctx, job, {
    ...key,
    authorType: "driver",
    body,
    system,
    sentAt,
    timeUncertain,
  });
};

/** The job as the driver of that assignment has it. */
const asOfAssignment = async ({ tx }, job, seq = job.assignmentSeq) => {
  if (seq === job.assignmentSeq) return job;
  if (seq > job.assignmentSeq) {
    const details = { field: "assignmentSeq", reason: "out_of_range", limit: job.assignmentSeq };
    throw invalid("assignmentSeq is not one of this job's", details);
  }
  const assignment = await tx
    .selectFrom("assignments")
    .select("frozenJob")
    .where((eb) => eb.and({ jobId: job.id, seq }))
    .executeTakeFirst();
  return asAssigned(job, assignment);
};

/** Resolves to whether the driver's cancel request was among the flags. */
const settleNamed = async (ctx, job, flagIds) => {
  if (flagIds.length === 0) return false;
  const { cancelRequestId } = await driverView(ctx, job);
  await settleFlags(ctx, job.id, flagIds);
  return cancelRequestId !== (await driverView(ctx, job)).cancelRequestId;
};

export const commentAsDispatch = async (ctx, jobId, { body, settles, assignmentSeq }) => {
  const job = await findJob(ctx, jobId);
  const addressed = await asOfAssignment(ctx, job, assignmentSeq);
  await requireRoom(ctx, job, "dispatch");
  const comment = await appendComment(ctx, addressed, {
    id: randomUUID(),
    authorType: "dispatch",
    authorId: ctx.companyId,
    keyName: ctx.actor.key?.name ?? null,
    addresseeId: addressed.assignedDriverId,
    isPrivate: Number(assignmentSeq !== undefined),
    body,
    system: null,
    sentAt: ctx.now,
  });
  await awaitReceipt(ctx, { ...addressed, revision: job.revision }, comment.id);
  if (!settles) await endFlagsOfKind(ctx, jobId, ["comment"], assignmentSeq);
  const endsRequest = await settleNamed(ctx, job, settles ?? []);
  await (endsRequest ? reviseJob : reviseForDispatch)(ctx, job);
  return comment;
};
