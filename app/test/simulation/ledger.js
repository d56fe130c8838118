import { STATUSES } from "@tow/rules";
import {
  selectJob,
  selectJobs,
  selectNotices,
  selectPoints,
} from "../../src/store/selectors/index.js";

const rankOf = (status) => STATUSES.indexOf(status);

/** What the driver did and saw, kept apart from the app: the truth that a shift is checked against. */
export const createLedger = (phone) => {
  const furthest = new Map();
  const held = new Set();

  // What the phone heard while its storage was failing may be forgotten when it is killed. A step
  // that the driver confirmed may not.
  const mayForget = (jobId, status) =>
    ledger.hadFailedWrite &&
    !ledger.steps.some(
      (step) => step.jobId === jobId && step.wasShown && rankOf(step.toStatus) > rankOf(status),
    );

  const look = (state, isFirstLook) => {
    const shown = new Map(selectJobs(state).map((job) => [job.id, job.status]));
    for (const [jobId, before] of furthest) {
      const status = shown.get(jobId) ?? "offered";
      if (rankOf(status) >= rankOf(before)) continue;
      if (!(isFirstLook && mayForget(jobId, status))) {
        ledger.wrongs.push(`The screen went back from ${before} to ${status}`);
      }
      furthest.delete(jobId);
    }
    for (const [jobId, status] of shown) {
      furthest.set(jobId, status);
      if (status !== "offered") held.add(jobId);
    }
    for (const { id, text } of selectNotices(state)) ledger.notices.set(id, text);
    const newest = selectPoints(state).at(-1);
    const point = ledger.points.find(({ lat }) => lat === newest?.lat);
    if (point) point.wasShown = true;
  };

  phone.onStart = ({ store }) => {
    let seen = null;
    ledger.starts += 1;
    store.subscribe(() => {
      const state = store.getState();
      if (state.session.phase !== "signedIn" || state.persisted === seen) return;
      look(state, seen === null);
      seen = state.persisted;
    });
  };

  const ledger = {
    jobs: [],
    steps: [],
    comments: [],
    points: [],
    notices: new Map(),
    wrongs: [],
    starts: 0,
    hadFailedWrite: false,

    /** `work` resolves to true once the app shows it as taken. After a kill, it may go either way. */
    attempt: async (lane, entry, work) => {
      ledger[lane].push(entry);
      if (await phone.finish(work.catch(() => false))) entry.wasShown = true;
    },

    agreesWith: (jobs) =>
      jobs.every(({ id, status, assignedDriverId }) => {
        const shown = selectJob(phone.state(), id)?.status ?? "offered";
        // An accept whose answer was lost, and then a cancellation: the driver never had the job.
        const wasNeverShown = status === "cancelled" && shown === "offered" && !held.has(id);
        return !assignedDriverId || shown === status || wasNeverShown;
      }),
  };
  return ledger;
};
