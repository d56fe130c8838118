// A job's row keeps the `causes` that held at its last review, so a flag that was settled by hand
// stays so. The sweep looks again at `reviewAt`, or once the truck's position is not `watchedPointId`.
import { hasEnded } from "@tow/rules";
import { driverPosition } from "../../fleet/positions.js";
import { loadOffers } from "../offers/views.js";
import { loadEvents } from "../views/related.js";
import {
  RECENT_TRACK_MS,
  lateCauses,
  offerCauses,
  shouldBeMoving,
  silenceCauses,
  standstillCauses,
} from "./causes.js";
import { endFlagsOfKind, raiseFlag } from "./flags.js";

const MOST_POINTS = 1000;

const rowsOf = async (load, { tx }, job) => (await load(tx, [job])).get(job.id);

const pointsUpTo = async ({ tx }, { driverId, recordedAt }) => {
  const newestFirst = await tx
    .selectFrom("points")
    .selectAll()
    .where("driverId", "=", driverId)
    .where((eb) => eb.between("recordedAt", recordedAt - RECENT_TRACK_MS, recordedAt))
    .orderBy("recordedAt", "desc")
    .limit(MOST_POINTS)
    .execute();
  return newestFirst.reverse();
};

const assessWaiting = async (ctx, job) => {
  const events = job.assignmentSeq > 1 ? await rowsOf(loadEvents, ctx, job) : [];
  const isQueueAsking = job.autoOfferSeconds !== null && !job.foundNobody;
  const unoffered = isQueueAsking
    ? []
    : offerCauses(job, await rowsOf(loadOffers, ctx, job), ctx.now);
  return { causes: [...unoffered, ...lateCauses(job, { events }, ctx.now)] };
};

const assessActive = async (ctx, job, before) => {
  const events = await rowsOf(loadEvents, ctx, job);
  const position = await driverPosition(ctx.tx, job.assignedDriverId);
  // The track is costly to read, and the reviews for silence come often enough to foresee a standstill.
  const mayStand = before.not_moving || before.truck_silent || !(job.reviewAt > ctx.now);
  const isJudged = position && mayStand && shouldBeMoving(job, position);
  const points = isJudged ? await pointsUpTo(ctx, position) : [];
  const causes = [
    ...silenceCauses(job, { events, position }),
    ...standstillCauses(job, { events, points, knownSince: before.not_moving }),
    ...lateCauses(job, { events, position, wasLate: before.late === job.dueAt }, ctx.now),
  ];
  return { causes, pointId: position?.id ?? "" };
};

const assess = (ctx, job, before) => {
  if (hasEnded(job.status)) return { causes: [] };
  return job.assignedDriverId ? assessActive(ctx, job, before) : assessWaiting(ctx, job);
};

/** Raises and ends the flags that follow from a job's row. Resolves to whether any did. */
export const reviewFlags = async (ctx, job) => {
  const before = JSON.parse(job.causes);
  const { causes, pointId = null } = await assess(ctx, job, before);
  const holding = causes.filter(({ from }) => from <= ctx.now);
  const after = Object.fromEntries(holding.map(({ kind, key }) => [kind, key]));

  const over = Object.keys(before).filter((kind) => before[kind] !== after[kind]);
  const hasAnyEnded = over.length > 0 && (await endFlagsOfKind(ctx, job.id, over));
  const fresh = holding.filter(({ kind, key }) => before[kind] !== key);
  const assignmentSeq = job.assignedDriverId && job.assignmentSeq;
  for (const { kind, since } of fresh) await raiseFlag(ctx, job.id, kind, { since, assignmentSeq });

  const toCome = [job.reviewAt, ...causes.map(({ from }) => from)].filter((at) => at > ctx.now);
  const watch = {
    causes: JSON.stringify(after),
    reviewAt: causes.length > 0 && toCome.length > 0 ? Math.min(...toCome) : null,
    watchedPointId: holding.length > 0 ? pointId : null,
  };
  if (Object.keys(watch).some((column) => watch[column] !== job[column])) {
    await ctx.tx.updateTable("jobs").set(watch).where("id", "=", job.id).execute();
  }
  return hasAnyEnded || fresh.length > 0;
};

/** Has the sweep look at the jobs on offer to a driver who may have come free, or be so no more. */
export const reviewOffersTo = ({ tx, now }, driverId) =>
  tx
    .updateTable("jobs")
    .set({ reviewAt: 0 })
    .where("id", "in", (eb) =>
      eb
        .selectFrom("offers")
        .select("jobId")
        .where((inner) => inner.and({ driverId, state: "open" }))
        .where("expiresAt", ">", now),
    )
    .execute();
