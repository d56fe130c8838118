import { setImmediate as nextTurn } from "node:timers/promises";
import { ROWS_A_STATEMENT, prepared } from "../db/prepared.js";
import { latestPoints, presentPoint } from "../fleet/positions.js";
import { dispatchRoom } from "../live/rooms.js";
import { screenPoints } from "./screening.js";

// A commit holds up everything else, offers included, so it is kept short.
const MOST_UPLOADS_A_COMMIT = 25;

const keyOf = (point) => `${point.driverId} ${point.id}`;
const compare = (a, b) => (a > b) - (a < b);
const byKey = (a, b) => compare(a.driverId, b.driverId) || compare(a.id, b.id);

const distinctIds = (rows, field) =>
  [...new Set(rows.map((row) => row[field]).filter(Boolean))].map((id) => ({ id }));
const idsOf = (rows) => rows.map(({ id }) => id);

const findJobs = prepared((db, jobs) =>
  db.selectFrom("jobs").select(["id", "assignedDriverId"]).where("id", "in", idsOf(jobs)),
);

const findPositions = prepared((db, drivers) =>
  latestPoints(db).select("companyId").where("drivers.id", "in", idsOf(drivers)),
);

const findDrivers = prepared((db, drivers) =>
  db.selectFrom("drivers").select(["id", "syncVersion"]).where("id", "in", idsOf(drivers)),
);

const insertPoints = prepared((db, rows) =>
  db
    .insertInto("points")
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .returning(["driverId", "id"]),
);

const storeTogether = async (tx, uploads) => {
  const allRows = uploads.flatMap((upload) => upload.rows);
  const jobs = await findJobs(tx, distinctIds(allRows, "jobId"));
  const jobDrivers = new Map(jobs.map((job) => [job.id, job.assignedDriverId]));
  const isOwn = (row) => !row.jobId || jobDrivers.get(row.jobId) === row.driverId;
  // Servers that write the same rows in different orders would deadlock on PostgreSQL.
  const inserted = await insertPoints(tx, allRows.filter(isOwn).sort(byKey));
  const fresh = new Set(inserted.map(keyOf));
  const positions = await findPositions(tx, distinctIds(inserted, "driverId"));
  const moved = positions.filter((point) => fresh.has(keyOf(point)));

  const drivers = await findDrivers(tx, distinctIds(uploads, "driverId"));
  const versions = new Map(drivers.map(({ id, syncVersion }) => [id, syncVersion]));

  const answers = uploads.map(({ driverId, rows, rejected }) => {
    const answer = { accepted: 0, duplicates: 0, rejected, syncVersion: versions.get(driverId) };
    for (const row of rows) {
      if (!isOwn(row)) rejected.push({ id: row.id, code: "wrong_job" });
      else if (fresh.delete(keyOf(row))) answer.accepted += 1;
      else answer.duplicates += 1;
    }
    return answer;
  });
  return { answers, moved };
};

/**
 * Returns `upload(caller, points)`, which resolves once the points are on disk. Uploads that
 * arrive together share one transaction, and so one sync to disk.
 */
export const createIntake = ({ db, io, now }) => {
  const waiting = [];
  let isDraining = false;

  const commit = async (uploads) => {
    const store = (tx) => storeTogether(tx, uploads);
    const isOneInsert = uploads.flatMap(({ rows }) => rows).length <= ROWS_A_STATEMENT;
    const { answers, moved } = await (isOneInsert ? store(db) : db.transaction().execute(store));
    uploads.forEach((upload, index) => upload.resolve(answers[index]));
    for (const { companyId, ...point } of moved) {
      const news = { driverId: point.driverId, position: presentPoint(point) };
      io.to(dispatchRoom(companyId)).emit("driver:moved", news);
    }
  };

  const drain = async () => {
    isDraining = true;
    while (waiting.length > 0) {
      // Each turn of the event loop that brings another upload saves a sync.
      let gathered;
      do {
        gathered = waiting.length;
        await nextTurn();
      } while (waiting.length > gathered && waiting.length < MOST_UPLOADS_A_COMMIT);
      const uploads = waiting.splice(0, MOST_UPLOADS_A_COMMIT);
      await commit(uploads).catch((error) => uploads.forEach((upload) => upload.reject(error)));
    }
    isDraining = false;
  };

  return ({ driverId }, points) =>
    new Promise((resolve, reject) => {
      waiting.push({ driverId, resolve, reject, ...screenPoints(points, driverId, now()) });
      if (!isDraining) drain();
    });
};
