import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "../../http/times.js";
import { driverTrack } from "../../locations/tracks.js";
import { unroutedAs } from "../refusals.js";
import { spansOf } from "./drive.js";
import { finishedLeg } from "./finishedLeg.js";

const MOST_POINTS = 20_000;
// A phone that finds its signal again sends its steps first, and its points after.
const WAITS_FOR_POINTS_MS = [2000, 30_000, 10 * MINUTE_MS];

/** Learns from each leg that a driver's step ends, after the step has been answered. */
export const followSteps = (app, { db, jobs, estimator }) => {
  const learning = new Set();
  const closing = new AbortController();
  setMaxListeners(Infinity, closing.signal);
  const stillOpenAfter = (ms) => sleep(ms, true, { signal: closing.signal }).catch(() => false);

  const learnFrom = async (job) => {
    const leg = !estimator.ignores(job) && (await finishedLeg(db, job));
    if (!leg) return;
    const readTrack = () =>
      driverTrack(db, job.assignedDriverId, leg.startedAt, leg.endedAt, MOST_POINTS);
    let track = await readTrack();
    if (!(await estimator.learnFrom({ ...leg, track }))) return;

    for (const ms of WAITS_FOR_POINTS_MS) {
      const isWhole = spansOf({ ...leg, track }).every((span) => span.length > 0);
      const known = new Set(track.map(({ id }) => id));
      if (isWhole || !(await stillOpenAfter(ms))) return;
      track = (await readTrack()).map((point) => ({ ...point, isKnown: known.has(point.id) }));
      if (track.length > known.size) await estimator.learnFromLatePoints({ ...leg, track });
    }
  };

  jobs.onStep((job) => {
    const work = learnFrom(job)
      .catch(unroutedAs(null))
      .finally(() => learning.delete(work));
    learning.add(work);
    return work;
  });
  // Runs before the database closes, so a leg that ends during a shutdown is still stored.
  app.addHook("onClose", async () => {
    closing.abort();
    await Promise.allSettled(learning);
  });
};
