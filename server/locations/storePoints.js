import { LIMITS } from "@tow/rules";
import { precompiled } from "../db/precompiled.js";
import { lapsesOf } from "../fleet/truckPhone.js";
import { currentEpoch } from "../live/epoch.js";

// Twice the time that a phone holds points back to share a request.
const LATE_MS = 30_000;

const keyOf = (point) => `${point.driverId} ${point.id}`;
const holdOf = ({ jobId, driverId }) => `${jobId} ${driverId}`;
const compare = (a, b) => (a > b) - (a < b);
// Servers that write the same rows in different orders would deadlock on PostgreSQL.
const byKey = (a, b) => compare(a.driverId, b.driverId) || compare(a.id, b.id);

const distinctIds = (rows, field) =>
  [...new Set(rows.map((row) => row[field]).filter(Boolean))].map((id) => ({ id }));
const idsOf = (rows) => rows.map(({ id }) => id);

const findHolders = precompiled((db, jobs) =>
  db
    .selectFrom("assignments")
    .innerJoin("jobs", "jobs.id", "jobId")
    .select((eb) => ["jobId", "driverId", eb.fn.coalesce("handedOverAt", "endedAt").as("endedAt")])
    .where("jobId", "in", idsOf(jobs))
    .orderBy("assignments.seq"),
);

const findDrivers = precompiled((db, drivers) =>
  db
    .selectFrom("drivers")
    .leftJoin("positions", "positions.driverId", "drivers.id")
    .select([
      "drivers.id",
      currentEpoch.as("epoch"),
      "syncVersion",
      "lapses",
      "recordedAt as positionAt",
    ])
    .where("drivers.id", "in", idsOf(drivers)),
);

const insertPoints = precompiled((db, rows) =>
  db
    .insertInto("points")
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .returning(["driverId", "id"]),
);

// A position from the future was dated before the server's clock stepped back, and gives way.
const movePositions = precompiled((db, rows) => {
  const points = rows.map(({ latestPossible, ...point }) => point);
  const columns = Object.keys(points[0]).filter((column) => column !== "driverId");
  return db
    .insertInto("positions")
    .values(points)
    .onConflict((clash) =>
      clash
        .column("driverId")
        .doUpdateSet((eb) =>
          Object.fromEntries(columns.map((name) => [name, eb.ref(`excluded.${name}`)])),
        )
        .where((eb) =>
          eb.or([
            eb("positions.recordedAt", "<", eb.ref("excluded.recordedAt")),
            eb("positions.recordedAt", ">", rows[0].latestPossible),
          ]),
        ),
    )
    .returning(["driverId", "id"]);
});

/** Notes that these jobs' tracks have grown behind the truck, so that their reports are made again. */
export const noteLatePoints = async (tx, jobIds, receivedAt) => {
  if (jobIds.length === 0) return;
  await tx
    .insertInto("latePoints")
    .values([...new Set(jobIds)].sort().map((jobId) => ({ jobId, receivedAt, uploads: 1 })))
    .onConflict((clash) =>
      clash
        .column("jobId")
        .doUpdateSet((eb) => ({ receivedAt, uploads: eb("latePoints.uploads", "+", eb.lit(1)) })),
    )
    .execute();
};

const newestOfEachDriver = (points) => {
  const oldestFirst = points.toSorted((a, b) => a.recordedAt - b.recordedAt);
  return [...new Map(oldestFirst.map((point) => [point.driverId, point])).values()];
};

/** Why each row that is not to be stored is refused. */
const faultsIn = (uploads, drivers, holds) => {
  const faults = new Map();
  for (const { driverId, phoneId, rows } of uploads) {
    const hadLapsed = lapsesOf(drivers.get(driverId), phoneId);
    for (const row of rows) {
      if (hadLapsed(row.recordedAt)) faults.set(row, "not_on_duty");
      else if (row.jobId && !holds.has(holdOf(row))) faults.set(row, "wrong_job");
    }
  }
  return faults;
};

/**
 * Stores several uploads, each `{driverId, phoneId, rows, rejected}`. Resolves to a result for each:
 * its `answer`, the driver's new `position` if it holds one, and its job points that came `late`.
 */
export const storePoints = async (store, uploads, now) => {
  const allRows = uploads.flatMap((upload) => upload.rows);
  const holders = await findHolders(store, distinctIds(allRows, "jobId"));
  const holds = new Map(holders.map((holder) => [holdOf(holder), holder]));
  const found = await findDrivers(store, distinctIds(uploads, "driverId"));
  const drivers = new Map(found.map((driver) => [driver.id, driver]));
  const faults = faultsIn(uploads, drivers, holds);

  const ownRows = allRows.filter((row) => !faults.has(row)).sort(byKey);
  const insertedKeys = new Set((await insertPoints(store, ownRows)).map(keyOf));
  // Of rows with one id, the first is the one that was stored.
  const fresh = new Set(ownRows.filter((row) => insertedKeys.delete(keyOf(row))));

  const latestPossible = now + LIMITS.pointFutureMs;
  const present = [...fresh].filter(({ recordedAt }) => recordedAt <= latestPossible);
  const newest = newestOfEachDriver(present).sort(byKey);
  const moves = await movePositions(
    store,
    newest.map((point) => ({ ...point, latestPossible })),
  );
  const movedKeys = new Set(moves.map(keyOf));

  const results = uploads.map(({ driverId, rows, rejected }) => {
    const { epoch, syncVersion, positionAt } = drivers.get(driverId);
    const stored = rows.filter((row) => fresh.has(row));
    const refused = rows
      .filter((row) => faults.has(row))
      .map((row) => ({ id: row.id, code: faults.get(row) }));
    const lateBefore = Math.max(now - LATE_MS, positionAt ?? 0);
    const isLate = (row) => row.recordedAt < lateBefore || holds.get(holdOf(row)).endedAt !== null;
    return {
      answer: {
        accepted: stored.length,
        duplicates: rows.length - stored.length - refused.length,
        rejected: [...rejected, ...refused],
        epoch,
        syncVersion,
      },
      position: stored.find((row) => movedKeys.has(keyOf(row))),
      late: stored.filter((row) => row.jobId && isLate(row)),
    };
  });
  const lateJobIds = results.flatMap(({ late }) => late.map(({ jobId }) => jobId));
  await noteLatePoints(store.tx, lateJobIds, now);
  return results;
};
