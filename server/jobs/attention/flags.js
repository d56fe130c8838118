// A flag is a row for as long as its cause needs a dispatcher. Callers revise the job.
import { randomUUID } from "node:crypto";
import { nextSeq } from "../../db/companyTx.js";

/** `cause` is `{commentSeq}` or `{eventId}`. */
export const raiseFlag = async ({ tx, companyId, now }, jobId, kind, cause) => {
  const seq = await nextSeq(tx, "flags", { jobId });
  await tx
    .insertInto("flags")
    .values({ jobId, seq, id: randomUUID(), companyId, kind, at: now, ...cause })
    .execute();
};

const endFlagsWhere = async ({ tx }, jobId, ...condition) => {
  const { numDeletedRows } = await tx
    .deleteFrom("flags")
    .where("jobId", "=", jobId)
    .where(...condition)
    .executeTakeFirst();
  return numDeletedRows > 0;
};

// Each resolves to whether any flag ended.
export const settleFlags = async (ctx, jobId, ids) =>
  ids.length > 0 && endFlagsWhere(ctx, jobId, "id", "in", ids);
export const settleCommentFlags = (ctx, jobId) =>
  endFlagsWhere(ctx, jobId, "commentSeq", "is not", null);
export const endFlagsOfKind = (ctx, jobId, kinds) => endFlagsWhere(ctx, jobId, "kind", "in", kinds);
export const endFlagOfComment = (ctx, { jobId, seq }) =>
  endFlagsWhere(ctx, jobId, "commentSeq", "=", seq);
