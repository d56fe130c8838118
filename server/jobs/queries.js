import { notFound } from "../http/refusal.js";

/** Any job of the company, as it stands. */
export const findJob = ({ tx, companyId }, id) =>
  tx
    .selectFrom("jobs")
    .selectAll()
    .where((eb) => eb.and({ id, companyId }))
    .executeTakeFirstOrThrow(() => notFound("job"));

/** The job as an assignment's driver has it. A column added since it was frozen is null. */
export const asAssigned = (job, { frozenJob }) => {
  if (!frozenJob) return job;
  const blank = Object.fromEntries(Object.keys(job).map((column) => [column, null]));
  return { ...blank, ...JSON.parse(frozenJob) };
};

const asHeldBy = async ({ tx }, driverId, job, assignmentSeq = job.assignmentSeq) => {
  if (assignmentSeq >= job.assignmentSeq && job.assignedDriverId === driverId) return job;
  const assignment = await tx
    .selectFrom("assignments")
    .select("frozenJob")
    .where((eb) => eb.and({ jobId: job.id, driverId }))
    .where("seq", "<=", Math.min(assignmentSeq, job.assignmentSeq))
    .orderBy("seq", "desc")
    .executeTakeFirstOrThrow(() => notFound("job"));
  return asAssigned(job, assignment);
};

/**
 * A job that the caller may work on: any of the company's for dispatch, their own for a driver.
 * One that was taken from the driver is as it was frozen then: cancelled, and with
 * `handedOver: {lastCommentSeq, lastWaybillVersion}`, the last of each that they may see.
 *
 * A job can come back to a driver while work from before still waits on a phone. `assignmentSeq`
 * says which time is meant, and without it the latest is.
 */
export const findOwnJob = async (ctx, { kind, driverId }, jobId, { assignmentSeq } = {}) => {
  const job = await findJob(ctx, jobId);
  return kind === "dispatch" ? job : asHeldBy(ctx, driverId, job, assignmentSeq);
};

export const findOffer = ({ tx }, jobId, driverId) =>
  tx
    .selectFrom("offers")
    .selectAll()
    .where((eb) => eb.and({ jobId, driverId }))
    .executeTakeFirstOrThrow(() => notFound("job"));

export const isOpen = (offer, job, now) =>
  job.status === "offered" && offer.state === "open" && offer.expiresAt > now;

/** As `findOwnJob`, and also a job that is on offer to the driver right now. */
export const findVisibleJob = async (ctx, { kind, driverId }, jobId) => {
  const job = await findJob(ctx, jobId);
  if (kind === "dispatch" || job.assignedDriverId === driverId) return job;
  if (isOpen(await findOffer(ctx, jobId, driverId), job, ctx.now)) return job;
  return asHeldBy(ctx, driverId, job);
};
