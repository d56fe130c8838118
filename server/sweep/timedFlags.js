import { setImmediate as nextTurn } from "node:timers/promises";
import { LIMITS } from "@tow/rules";
import { reviewFlags } from "../jobs/attention/review.js";
import { noteTrackingRestored } from "../jobs/attention/tracking.js";
import { findFlag } from "../jobs/attention/flags.js";
import { findJob } from "../jobs/queries.js";
import { reviseForDispatch } from "../jobs/revise.js";

const JOBS_A_TURN = 50;

/** Does `work` for some of the query's rows, each in a change of its own. Resolves to whether more wait. */
const forSome = async ({ inCompanyTx }, query, work) => {
  const rows = await query.limit(JOBS_A_TURN).execute();
  for (const { companyId, ...row } of rows) {
    await inCompanyTx({ companyId }, (ctx) => work(ctx, row));
    await nextTurn();
  }
  return rows.length === JOBS_A_TURN;
};

const positionOf = (eb, driverId, column) =>
  eb.selectFrom("positions").select(`positions.${column}`).whereRef("driverId", "=", driverId);

const jobsToReview = ({ db, now }) => {
  // Only open jobs are ever due. Unless told so, PostgreSQL may read through all the ended ones.
  const jobs = db.selectFrom("jobs").select(["id", "companyId"]).where("endedAt", "is", null);
  const moved = jobs
    .where("watchedPointId", "is not", null)
    .where("watchedPointId", "!=", (eb) => positionOf(eb, "assignedDriverId", "id"));
  return jobs.where("reviewAt", "<=", now()).unionAll(moved);
};

/** Raises and ends the flags that time or a new position has changed. */
export const reviewDueJobs = (services) =>
  forSome(services, jobsToReview(services), async (ctx, { id }) => {
    if (await reviewFlags(ctx, await findJob(ctx, id))) await reviseForDispatch(ctx, { id });
  });

// A duty that ended is over only when the driver goes on duty again, whatever points follow. A
// position in the future is from before the clock went back.
const lossesThatAreOver = ({ db, now }) =>
  db
    .selectFrom("flags")
    .innerJoin("comments", (join) =>
      join.onRef("comments.jobId", "=", "flags.jobId").onRef("comments.seq", "=", "commentSeq"),
    )
    .innerJoin("jobs", "jobs.id", "flags.jobId")
    .select(["flags.companyId", "flags.id as flagId", "flags.jobId", "comments.id", "comments.seq"])
    .where("kind", "=", "tracking_lost")
    .where("system", "like", '%"tracking_lost"%')
    .where("sentAt", "<", (eb) =>
      positionOf(eb, "authorId", "recordedAt").where(
        "recordedAt",
        "<=",
        now() + LIMITS.pointFutureMs,
      ),
    )
    .where((eb) =>
      eb("endedAt", "is", null).or(
        eb.exists(
          eb
            .selectFrom("points")
            .select("recordedAt")
            .whereRef("driverId", "=", "authorId")
            .whereRef("recordedAt", ">", "sentAt")
            .whereRef("recordedAt", "<=", "endedAt"),
        ),
      ),
    );

/** Ends "tracking lost" once a point has come that was recorded after it, while the job lasted. */
export const endTrackingLosses = (services) =>
  forSome(services, lossesThatAreOver(services), async (ctx, { flagId, ...loss }) => {
    if (await findFlag(ctx, loss.jobId, flagId)) await noteTrackingRestored(ctx, loss);
  });
