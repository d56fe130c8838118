import { setImmediate as nextTurn } from "node:timers/promises";
import { presentPoint } from "../fleet/positions.js";
import { toIso } from "../http/times.js";
import { dispatchRoom } from "../live/rooms.js";
import { screenPoints } from "./screening.js";
import { storePoints } from "./storePoints.js";

// A commit holds up everything else, offers included, so it is kept short.
const MOST_UPLOADS_A_COMMIT = 25;

const announce = (desks, { position, late }) => {
  if (position) {
    desks.emit("driver:moved", { driverId: position.driverId, position: presentPoint(position) });
  }
  const newestFirst = late.toSorted((a, b) => b.recordedAt - a.recordedAt);
  for (const [jobId, from] of new Map(newestFirst.map((row) => [row.jobId, row.recordedAt]))) {
    desks.emit("track:extended", { jobId, from: toIso(from) });
  }
};

/**
 * Returns `upload(caller, points)`, which resolves once the points are on disk. Uploads that
 * arrive together share one transaction, and so one sync to disk.
 */
export const createIntake = ({ db, io, now, clock }) => {
  const waiting = [];
  let isDraining = false;

  const commit = async (uploads) => {
    const results = await db.transaction().execute((tx) => storePoints({ db, tx }, uploads, now()));
    uploads.forEach(({ companyId, resolve }, index) => {
      resolve(results[index].answer);
      announce(io.to(dispatchRoom(companyId)), results[index]);
    });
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

  return async ({ companyId, driverId, phoneId }, points) => {
    await clock.check();
    const screened = screenPoints(points, driverId, { now: now(), latestDate: clock.latestDate() });
    return new Promise((resolve, reject) => {
      waiting.push({ companyId, driverId, phoneId, resolve, reject, ...screened });
      if (!isDraining) drain();
    });
  };
};
