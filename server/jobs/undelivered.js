// What dispatch has said to a driver has a row in `undelivered` until their phone's receipt.

/**
 * Marks the job's next revision as an edit or a cancellation that its driver must get, or as
 * bringing a comment. A comment on a job that is on offer waits for whoever accepts it.
 */
export const awaitReceipt = async ({ tx, now }, job, commentId = null) => {
  const driverId = job.assignedDriverId;
  if (!driverId && !(commentId && job.status === "offered")) return;
  const { id: jobId, assignmentSeq } = job;
  await tx
    .insertInto("undelivered")
    .values({ jobId, revision: job.revision + 1, assignmentSeq, driverId, commentId, at: now })
    .execute();
};

export const addressWaitingComments = async ({ tx }, jobId, driverId) => {
  const waiting = await tx
    .updateTable("undelivered")
    .set({ driverId })
    .where("jobId", "=", jobId)
    .where("driverId", "is", null)
    .returning("assignmentSeq")
    .executeTakeFirst();
  if (!waiting) return;
  await tx
    .updateTable("comments")
    .set({ addresseeId: driverId })
    .where((eb) => eb.and({ jobId, ...waiting, authorType: "dispatch" }))
    .execute();
};

/** The revision of the oldest edit for which the job's driver has sent no receipt, or null. */
export const firstUndelivered = async ({ tx }, { id: jobId, assignmentSeq }) => {
  const { first } = await tx
    .selectFrom("undelivered")
    .select((eb) => eb.fn.min("revision").as("first"))
    .where((eb) => eb.and({ jobId, assignmentSeq }))
    .where("commentId", "is", null)
    .executeTakeFirst();
  return first;
};

/** Clears the edits and cancellations up to `revision`, and these comments. Resolves to how many. */
export const clearUndelivered = async ({ tx }, { jobId, driverId, revision, commentIds }) => {
  const { numDeletedRows } = await tx
    .deleteFrom("undelivered")
    .where((eb) => eb.and({ jobId, driverId }))
    .where((eb) =>
      eb.or([
        eb("commentId", "is", null).and("revision", "<=", revision),
        ...(commentIds.length > 0 ? [eb("commentId", "in", commentIds)] : []),
      ]),
    )
    .executeTakeFirst();
  return Number(numDeletedRows);
};
