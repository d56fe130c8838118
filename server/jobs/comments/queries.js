import { isCancelRequest } from "@tow/rules";
import { findOwnJob } from "../queries.js";
import { presentComment } from "./schemas.js";

export const commentsWhere = ({ tx }, fields) =>
  tx
    .selectFrom("comments")
    .leftJoin("drivers", "drivers.id", "authorId")
    .selectAll("comments")
    .select("displayName as authorName")
    .where((eb) =>
      eb.and(Object.entries(fields).map(([name, value]) => eb(`comments.${name}`, "=", value))),
    )
    .orderBy("seq");

export const findComment = (ctx, { authorId, id }) =>
  commentsWhere(ctx, { authorId, id }).executeTakeFirst();

/** Whether the driver who holds `job`, or who held it when it was frozen, may see this comment. */
export const isShownToDriver = (job, comment) => {
  if (comment.addresseeId === job.assignedDriverId) return true;
  if (comment.isPrivate) return false;
  // In the next driver's thread, these would read as that driver's own request or fault.
  const isAboutAssignment = comment.system !== null || isCancelRequest(comment);
  if (isAboutAssignment && comment.assignmentSeq !== job.assignmentSeq) return false;
  if (!job.handedOver || comment.authorId === job.assignedDriverId) return true;
  return comment.seq <= job.handedOver.lastCommentSeq;
};

export const listComments = async (ctx, caller, jobId) => {
  const job = await findOwnJob(ctx, caller, jobId);
  const comments = await commentsWhere(ctx, { jobId }).execute();
  return comments
    .filter((comment) => caller.kind === "dispatch" || isShownToDriver(job, comment))
    .map(presentComment);
};
