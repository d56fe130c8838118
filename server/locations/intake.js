import { dispatchRoom } from "../live/rooms.js";
import { screenPoints } from "./screening.js";
import { presentPoint } from "./tracks.js";

const MOST_UPLOADS_A_COMMIT = 40;
const POSITION_FIELDS = [
  "id",
  "jobId",
  "lat",
  "lng",
  "speed",
  "heading",
  "accuracyM",
  "recordedAt",
];

const keyOf = (point) => `${point.driverId} ${point.id}`;
const byKey = (a, b) => (keyOf(a) > keyOf(b)) - (keyOf(a) < keyOf(b));

const driversOfJobs = async (tx, rows) => {
  const jobIds = [...new Set(rows.map((row) => row.jobId).filter(Boolean))];
  if (jobIds.length === 0) return new Map();
  const jobs = await tx
    .selectFrom("jobs")
    .select(["id", "assignedDriverId"])
    .where("id", "in", jobIds)
    .execute();
  return new Map(jobs.map((job) => [job.id, job.assignedDriverId]));
};

const insertPoints = (tx, rows) =>
  tx
    .insertInto("points")
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .returning(["driverId", "id"])
    .execute();

const movePositions = (tx, rows) => {
  const newest = new Map();
  for (const row of rows) {
    if (!(newest.get(row.driverId)?.recordedAt > row.recordedAt)) newest.set(row.driverId, row);
  }
  const fromExcluded = (eb) =>
    Object.fromEntries(POSITION_FIELDS.map((field) => [field, eb.ref(`excluded.${field}`)]));
  return tx
    .insertInto("positions")
    .values([...newest.values()].sort(byKey))
    .onConflict((clash) =>
      clash
        .column("driverId")
        .doUpdateSet(fromExcluded)
        .whereRef("excluded.recordedAt", ">=", "positions.recordedAt"),
    )
    .returningAll()
    .execute();
};

const storeTogether = async (tx, uploads) => {
  const allRows = uploads.flatMap((upload) => upload.rows);
  const jobDrivers = await driversOfJobs(tx, allRows);
  const isOwn = (row) => !row.jobId || jobDrivers.get(row.jobId) === row.driverId;
  // Servers that write the same rows in different orders would deadlock on PostgreSQL.
  const own = allRows.filter(isOwn).sort(byKey);
  const inserted = new Set(own.length > 0 ? (await insertPoints(tx, own)).map(keyOf) : []);

  const stored = [];
  const answers = uploads.map(({ rows, rejected }) => {
    const answer = { accepted: 0, duplicates: 0, rejected };
    for (const row of rows) {
      if (!isOwn(row)) rejected.push({ id: row.id, code: "wrong_job" });
      else if (!inserted.delete(keyOf(row))) answer.duplicates += 1;
      else {
        answer.accepted += 1;
        stored.push(row);
      }
    }
    return answer;
  });
  return { answers, moved: stored.length > 0 ? await movePositions(tx, stored) : [] };
};

/**
 * Returns `upload(caller, points)`, which resolves once the points are on disk. Uploads that
 * arrive together share one transaction, and so one sync to disk.
 */
export const createIntake = ({ db, io, now }) => {
  const waiting = [];
  let isDraining = false;

  const commit = async (uploads) => {
    const { answers, moved } = await db.transaction().execute((tx) => storeTogether(tx, uploads));
    uploads.forEach((upload, index) => upload.resolve(answers[index]));
    for (const point of moved) {
      const { driverId } = point;
      const { caller } = uploads.find((upload) => upload.caller.driverId === driverId);
      const position = presentPoint(point);
      io.to(dispatchRoom(caller.companyId)).emit("driver:moved", { driverId, position });
    }
  };

  const drain = async () => {
    const uploads = waiting.splice(0, MOST_UPLOADS_A_COMMIT);
    await commit(uploads).catch((error) => uploads.forEach((upload) => upload.reject(error)));
    isDraining = waiting.length > 0;
    if (isDraining) setImmediate(drain);
  };

  return (caller, points) =>
    new Promise((resolve, reject) => {
      waiting.push({ caller, resolve, reject, ...screenPoints(points, caller.driverId, now()) });
      if (!isDraining) setImmediate(drain);
      isDraining = true;
    });
};
