import { randomUUID } from "node:crypto";
import { isCancelRequest, isSystemComment } from "../../rules/index.js";
import { nextSeq } from "../db/changes.js";
import { reportedTime } from "../http/times.js";
import { findOwnJob } from "../jobs/queries.js";
import { reviseJob } from "../jobs/revise.js";
import { dispatchRoom, driverRoom } from "../live/rooms.js";
import { presentComment } from "./schemas.js";

export const findComment = ({ tx }, { authorId, id }) =>
  tx
    .selectFrom("comments")
    .selectAll()
    .where((eb) => eb.and({ authorId, id }))
    .executeTakeFirst();

export const listComments = async (unit, caller, jobId) => {
  await findOwnJob(unit, caller, jobId);
  const rows = await unit.tx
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
export const putComment = async (unit, job, fields) => {
  const seq = await nextSeq(unit.tx, "comments", { jobId: job.id });
  const row = { ...fields, jobId: job.id, seq, receivedAt: unit.now };
  await unit.tx
    .insertInto("comments")
    .values(row)
    .onConflict((clash) => clash.columns(["authorId", "id"]).doUpdateSet(row))
    .execute();
  const comment = presentComment(row);
  unit.emit([dispatchRoom(unit.companyId), driverRoom(job.assignedDriverId)], "comment", comment);
  await reviseJob(unit, job, { unansweredSeq: unansweredAfter(job, row) });
  return comment;
};

export const commentAsDriver = async (unit, caller, { id, jobId, body, sentAt }) => {
  const job = await findOwnJob(unit, caller, jobId);
  const key = { authorId: caller.driverId, id };
  const known = await findComment(unit, key);
  if (known) return presentComment(known);
  const fields = { ...key, authorType: "driver", body, sentAt: reportedTime(sentAt, unit.now) };
  return putComment(unit, job, fields);
};

export const commentAsDispatch = async (unit, caller, { jobId, body }) =>
  putComment(unit, await findOwnJob(unit, caller, jobId), {
    id: randomUUID(),
    authorType: "dispatch",
    authorId: unit.companyId,
    body,
    sentAt: unit.now,
  });
