import { hasReached } from "@tow/rules";

const describe = ({ type, status }) => ({ type, isLoaded: hasReached(status, "loaded") });

/** The driver's truck, as the estimator needs it. Its type is undefined when they hold none. */
export const truckOfDriver = async (db, driverId) => {
  const truck = await db
    .selectFrom("trucks")
    .leftJoin("jobs", (join) =>
      join.onRef("assignedDriverId", "=", "attachedDriverId").on("endedAt", "is", null),
    )
    .select(["type", "status"])
    .where("attachedDriverId", "=", driverId)
    .executeTakeFirst();
  return describe(truck ?? {});
};

/** The truck that took a job, which its driver may have left since. */
export const truckForJob = async (db, { truckId, status }) => {
  const { type } = await db
    .selectFrom("trucks")
    .select("type")
    .where("id", "=", truckId)
    .executeTakeFirstOrThrow();
  return describe({ type, status });
};
