// A flag is a row for as long as its cause needs a dispatcher. Callers revise the job.
import { randomUUID } from "node:crypto";
import { nextSeq } from "../../db/companyTx.js";

// Every event of a job carries its flags. The thread and the log keep what older ones said.
export const MOST_FLAGS_OF_A_KIND = 5;

/** `cause` has any of `assignmentSeq`, `commentSeq`, `eventId` and `since`. */
export const raiseFlag = async ({ tx, companyId, now }, jobId, kind, cause) => {
  const seq = await nextSeq(tx, "flags", { jobId });
  await tx
    .insertInto("flags")
    .values({ jobId, seq, id: randomUUID(), companyId, kind, at: now, ...cause })
    .execute();
  const ofKind = (query) => query.where((eb) => eb.and({ jobId, kind }));
  const latest = ofKind(tx.selectFrom("flags").select("seq"))
    .orderBy("seq", "desc")
    .limit(MOST_FLAGS_OF_A_KIND);
  await ofKind(tx.deleteFrom("flags")).where("seq", "not in", latest).execute();
};

const endFlagsWhere = async ({ tx }, jobId, ...condition) => {
  const { numDeletedRows } = await tx
    .deleteFrom("flags")
    .where("jobId", "=", jobId)
    .where(...condition)
    .executeTakeFirst();
  return numDeletedRows > 0;
};

export const findFlag = ({ tx }, jobId, id) =>
  tx
    .selectFrom("flags")
    .selectAll()
    .where((eb) => eb.and({ jobId, id }))
    .executeTakeFirst();

// Each resolves to whether any flag ended.
export const settleFlags = async (ctx, jobId, ids) =>
  ids.length > 0 && endFlagsWhere(ctx, jobId, "id", "in", ids);
export const endFlagsOfKind = (ctx, jobId, kinds, assignmentSeq) =>
  endFlagsWhere(ctx, jobId, (eb) => eb.and({ assignmentSeq }).and("kind", "in", kinds));
export const endFlagOfComment = (ctx, { jobId, seq }) =>
  endFlagsWhere(ctx, jobId, "commentSeq", "=", seq);
export const endFlagOfEvent = (ctx, jobId, eventId) =>
  endFlagsWhere(ctx, jobId, (eb) => eb.and({ kind: "wrong_place", eventId }));
