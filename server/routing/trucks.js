import { hasReached } from "@tow/rules";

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
  return { type: truck?.type, isLoaded: hasReached(truck?.status, "loaded") };
};
