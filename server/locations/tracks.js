import { inPages } from "../db/pages.js";

const ORDER = ["recordedAt", "driverId", "id"];
const NEVER = Number.MAX_SAFE_INTEGER;

const pointsOf = (tx, scope, { from = 0, to = NEVER }) =>
  tx
    .selectFrom("points")
    .where((eb) => eb.and(scope))
    .where("recordedAt", ">=", from)
    .where("recordedAt", "<=", to);

/**
 * Keeps the points that drivers recorded while they had the job: a phone with no signal goes on
 * naming a job that has ended. Times say nothing of that once the server's clock has gone back.
 */
const whileAssigned = async (tx, jobId) => {
  const assignments = await tx
    .selectFrom("assignments")
    .innerJoin("jobs", "jobs.id", "jobId")
    .select(["driverId", "acceptedAt", "handedOverAt", "endedAt"])
    .where((eb) => eb.and({ jobId, clockSetBack: 0 }))
    .orderBy("assignments.seq")
    .execute();
  const pauses = assignments.flatMap(({ driverId, handedOverAt, endedAt }, index) => {
    const next = assignments.slice(index + 1).find((later) => later.driverId === driverId);
    const from = handedOverAt ?? endedAt;
    return from === null ? [] : { driverId, from, to: next?.acceptedAt ?? NEVER };
  });
  return (eb) =>
    eb.and(
      pauses.map(({ driverId, from, to }) =>
        eb("driverId", "!=", driverId).or("recordedAt", "<=", from).or("recordedAt", ">=", to),
      ),
    );
};

/** The points of `{jobId}`, `{driverId}` or both within `{from?, to?}`, oldest first, in pages. */
export async function* trackPages(tx, scope, span = {}) {
  const isOfJob = scope.jobId && (await whileAssigned(tx, scope.jobId));
  yield* inPages((last) =>
    pointsOf(tx, scope, { ...span, from: last?.recordedAt ?? span.from })
      .selectAll()
      .$if(Boolean(isOfJob), (query) => query.where(isOfJob))
      .$if(Boolean(last), (query) =>
        query.where((eb) =>
          eb(eb.refTuple(...ORDER), ">", eb.tuple(...ORDER.map((key) => last[key]))),
        ),
      )
      .$call((query) => ORDER.reduce((ordered, key) => ordered.orderBy(key), query)),
  );
}

export const isTrackLongerThan = async (tx, scope, span, count) =>
  Boolean(
    await pointsOf(tx, scope, span).select("recordedAt").limit(1).offset(count).executeTakeFirst(),
  );
