import { toIso } from "../http/times.js";

export const presentPoint = (point) => ({ ...point, recordedAt: toIso(point.recordedAt) });

/** Drivers' positions: for each who has any, the point with the latest `recordedAt`. */
export const latestPoints = (tx) =>
  tx
    .selectFrom("drivers")
    .innerJoin("points", (join) =>
      join
        .onRef("points.driverId", "=", "drivers.id")
        .on("points.id", "=", (eb) =>
          eb
            .selectFrom("points as latest")
            .select("latest.id")
            .whereRef("latest.driverId", "=", "drivers.id")
            .orderBy("latest.recordedAt", "desc")
            .limit(eb.lit(1)),
        ),
    )
    .selectAll("points");

export const driverPosition = (tx, driverId) =>
  latestPoints(tx).where("drivers.id", "=", driverId).executeTakeFirst();
