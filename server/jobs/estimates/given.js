import { isUnderWay, nextStop } from "@tow/rules";
import { DAY_MS } from "../../http/times.js";
import { stopKey } from "./present.js";

const LEGS_SCORED = 100;
// Any shorter, and two steps were tapped at once.
const SHORTEST_LEG_MS = 30_000;

/** Names one driver's drive to one of a job's stops. */
export const legKey = (jobId, assignmentSeq, target) => `${jobId} ${assignmentSeq} ${target}`;

/** A leg is scored by its first estimate under way, or else the last before the truck set off. */
export const noteGivenEstimate = ({ tx, companyId }, job, { etaSeconds, at }) => {
  const stop = nextStop(job);
  const given = {
    stop: stopKey(stop),
    isUnderWay: Number(isUnderWay(job.status)),
    estimatedSeconds: etaSeconds,
    startedAt: at,
  };
  return tx
    .insertInto("givenEstimates")
    .values({ companyId, leg: legKey(job.id, job.assignmentSeq, stop.target), ...given })
    .onConflict((clash) =>
      clash
        .columns(["companyId", "leg"])
        .doUpdateSet(given)
        .where((eb) =>
          eb("givenEstimates.isUnderWay", "=", 0).or("givenEstimates.stop", "!=", given.stop),
        ),
    )
    .execute();
};

/** The latest estimates whose trucks have arrived, as `{estimatedSeconds, startedAt, endedAt}`. */
export const scoredEstimates = ({ tx, companyId }) =>
  tx
    .selectFrom("givenEstimates")
    .select(["estimatedSeconds", "startedAt", "endedAt"])
    .where("companyId", "=", companyId)
    .where((eb) => eb("endedAt", ">=", eb("startedAt", "+", eb.lit(SHORTEST_LEG_MS))))
    .orderBy("endedAt", "desc")
    .limit(LEGS_SCORED)
    .execute();

/** Notes when a leg began and ended, beside the estimate that was given for its stop, if any was. */
export const noteArrival = async (ctx, { key, to, startedAt, endedAt }) => {
  const { tx, companyId } = ctx;
  const scored = await tx
    .updateTable("givenEstimates")
    .set((eb) => ({
      endedAt,
      startedAt: eb
        .case()
        .when("startedAt", ">", startedAt)
        .then(eb.ref("startedAt"))
        .else(startedAt)
        .end(),
    }))
    .where((eb) => eb.and({ companyId, leg: key, stop: stopKey(to) }))
    .returning("leg")
    .executeTakeFirst();
  const oldest = scored && (await scoredEstimates(ctx))[LEGS_SCORED - 1];
  if (!oldest) return;
  await tx
    .deleteFrom("givenEstimates")
    .where("companyId", "=", companyId)
    .where("startedAt", "<", oldest.startedAt - DAY_MS)
    .execute();
};
