import { notFound } from "../http/refusal.js";

// How far a phone that knows the server's time may still be from it.
const CLOCK_ERROR_MS = 2000;

/** Any job of the company, as it stands. */
export const findJob = ({ tx, companyId }, id) =>
  tx
    .selectFrom("jobs")
    .selectAll()
    .where((eb) => eb.and({ id, companyId }))
    .executeTakeFirstOrThrow(() => notFound("job"));

/** Of a driver's assignments to one job, newest first, the one in which they did something. */
const assignmentOf = (assignments, { assignmentSeq, at = Infinity }) =>
  assignments.find(({ seq, acceptedAt }, index) => {
    if (assignmentSeq) return seq <= assignmentSeq;
    const earlier = assignments[index + 1];
    return !earlier || at >= Math.max(earlier.handedOverAt, acceptedAt - CLOCK_ERROR_MS);
  });

const asHeldBy = async ({ tx }, driverId, job, deed) => {
  if (job.assignmentSeq === 1 && job.assignedDriverId === driverId) return job;
  const assignments = await tx
    .selectFrom("assignments")
    .selectAll()
    .where((eb) => eb.and({ jobId: job.id, driverId }))
    .orderBy("seq", "desc")
    .execute();
  const assignment = assignmentOf(assignments, deed);
  if (!assignment) throw notFound("job");
  return assignment.frozenJob ? JSON.parse(assignment.frozenJob) : job;
};

/**
 * A job that the caller may work on: any of the company's for dispatch, their own for a driver.
 * One that was taken from the driver is as it was frozen then: cancelled, and with
 * `handedOver: {lastCommentSeq, lastWaybillVersion}`, the last of each that they may see.
 *
 * A job can come back to a driver while work from before still waits on a phone. `deed` says which
 * time is meant, by its `assignmentSeq` or else by when it was done, `at`.
 */
export const findOwnJob = async (ctx, { kind, driverId }, jobId, deed = {}) => {
  const job = await findJob(ctx, jobId);
  return kind === "dispatch" ? job : asHeldBy(ctx, driverId, job, deed);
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
  return asHeldBy(ctx, driverId, job, {});
};
