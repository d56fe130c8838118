import { isActive } from "@tow/rules";
import { shiftKnown } from "../../../store/persisted/shift.js";
import { refetchFinished } from "../../../store/persisted/stream.js";
import { refetchStarted, refetchWanted } from "../../../store/runtime/live.js";
import {
  assignmentKeyOf,
  selectActiveJob,
  selectLostJobs,
  selectUncheckedJob,
} from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { fetchJob, fetchThread, fetchWaybills } from "../fetches.js";
import { applyJobList, applyUnseen } from "../listUpdates.js";
import { applyMe } from "../shiftUpdates.js";

// An answer can overtake an event that is still on its way.
const SOCKET_LAG_MS = 1000;

const isHeld = ({ status }) => isActive(status);

const mayBeOnTruck = ({ status, events }) =>
  status === "cancelled" && events.some(({ toStatus }) => toStatus === "loaded");

const areAllFinal = async (calls) => (await Promise.all(calls)).flat().every(isFinal);

const fetchPapers = (services, id) =>
  Promise.all([fetchThread(services, id), fetchWaybills(services, id)]);

// However long ago a job ended, dispatch may have said where to leave the car.
const fetchUnseen = async ({ api }) => {
  const list = await api.call("GET /jobs?scope=unseen");
  const fetchOne = (job) =>
    api.callInto(`GET /jobs/${job.id}/comments`, (comments) =>
      applyUnseen(job, comments, list.epoch),
    );
  return isSuccess(list) ? Promise.all(list.data.map(fetchOne)) : list;
};

/** Fetches everything that the phone keeps a copy of: after each connect, and on a gap in the stream. */
export const refetch = ({ api, store, clock, stream, socket }) => {
  /** The version must be from before the jobs were read, or a change in between would be missed. */
  const fetchAll = async (knownVersion) => {
    const before = store.getState().persisted.jobs;
    const asked = api.call("GET /me");
    if (knownVersion === undefined && !isSuccess(await asked)) return false;
    const [me, list] = await Promise.all([asked, api.call("GET /jobs")]);
    if (!isSuccess(me) || !isSuccess(list) || list.epoch !== me.epoch) return false;
    const version = Math.min(knownVersion ?? Infinity, me.data.syncVersion);
    await stream.takeAnswer(me, () => {
      stream.skipTo(version);
      stream.hear(me.data.syncVersion);
      return [applyMe(me.data), shiftKnown(), applyJobList(list.data, before, clock.now())];
    });

    const isMissing = ({ id }) => !list.data.some((job) => job.id === id);
    const missing = Object.values(before).filter(isMissing);
    const isWhole = await areAllFinal([
      // Being absent from a list never ends a held job: only the server's word on that job does.
      ...missing.filter(isHeld).map(async ({ id }) => {
        const outcome = await fetchJob({ api, store }, id);
        return isSuccess(outcome) ? fetchPapers({ api, store }, id) : outcome;
      }),
      ...missing.filter(mayBeOnTruck).map(({ id }) => fetchWaybills({ api }, id)),
      ...list.data.filter(isHeld).map(({ id }) => fetchPapers({ api, store }, id)),
      // The server may still have an earlier assignment of a lost job, and lack its comments.
      ...selectLostJobs(store.getState()).map(({ id }) => fetchThread({ api, store }, id)),
      fetchUnseen({ api }),
    ]);
    return isWhole && stream.takeAnswer(me, refetchFinished(version));
  };

  const run = async () => {
    const missed = store.getState().live.isRefetchWanted ? undefined : stream.gap().latest;
    store.dispatch(refetchStarted());
    const isDone = await fetchAll(missed);
    socket.closeIfMissed(missed);
    if (!isDone) store.dispatch(refetchWanted());
    return isDone;
  };

  // Behind other apps, nothing may run again when its turn comes.
  const cannotWait = () => !store.getState().device.isInFront;

  const isDue = () => {
    const { isRefetchWanted, isSocketOpen } = store.getState().live;
    const waitMs = isSocketOpen && !cannotWait() ? SOCKET_LAG_MS : 0;
    return isRefetchWanted || stream.gap()?.ageMs >= waitMs;
  };

  return { isDue, cannotWait, run };
};

/** The comments and waybills that a job had before it was accepted are not in the stream. */
export const fetchFirstPapers = ({ api, store }) => {
  const activeJob = () => selectActiveJob(store.getState());
  let fetchedKey = assignmentKeyOf(activeJob());

  return {
    isDue: () => Boolean(activeJob()) && assignmentKeyOf(activeJob()) !== fetchedKey,
    run: async () => {
      const job = activeJob();
      const isDone = await areAllFinal([fetchPapers({ api, store }, job.id)]);
      if (isDone) fetchedKey = assignmentKeyOf(job);
      return isDone;
    },
  };
};

/** In a new epoch, compares the jobs that no refetch covers with the server's, one at a time. */
export const checkKeptJobs = ({ api, store }) => ({
  isDue: () => selectUncheckedJob(store.getState()) !== undefined,
  run: async () => {
    const { id, isUnchecked } = selectUncheckedJob(store.getState());
    const outcome = await (isUnchecked ? fetchJob : fetchThread)({ api, store }, id);
    return isSuccess(outcome) || outcome.code === "not_found";
  },
});
