import { isActive } from "@tow/rules";
import { shiftKnown } from "../../../store/persisted/shift.js";
import { refetchFinished } from "../../../store/persisted/stream.js";
import { refetchStarted, refetchWanted } from "../../../store/runtime/live.js";
import { assignmentKeyOf, selectActiveJob } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyJobList, applyUndelivered } from "../listUpdates.js";
import { applyComments, applyWaybills, fetchJob } from "../serverUpdates.js";
import { applyMe } from "../shiftUpdates.js";

// An answer can overtake an event that is still on its way.
const SOCKET_LAG_MS = 1000;

const areAllDone = async (work) => (await Promise.all(work)).every(Boolean);

const fetchPapers = (api, id) =>
  areAllDone([
    api.callInto(`GET /jobs/${id}/comments`, (list) => applyComments(id, list)).then(isFinal),
    api.callInto(`GET /jobs/${id}/waybills`, (list) => applyWaybills(id, list)).then(isFinal),
  ]);

// However long ago a job ended, dispatch may have said where to leave the car.
const fetchUndelivered = async (api) => {
  const list = await api.call("GET /jobs?scope=undelivered");
  if (!isSuccess(list)) return isFinal(list);
  const fetchThread = (job) =>
    api.callInto(`GET /jobs/${job.id}/comments`, (it) => applyUndelivered(job, it)).then(isFinal);
  return areAllDone(list.data.map(fetchThread));
};

/** Fetches everything that the phone keeps a copy of: after each connect, and on a gap in the stream. */
export const refetch = ({ api, store, clock, stream, socket }) => {
  /** The version must be from before the jobs were read, or a change in between would be missed. */
  const fetchAll = async (knownVersion) => {
    const before = store.getState().persisted.jobs;
    const asked = api.call("GET /me");
    if (knownVersion === undefined && !isSuccess(await asked)) return false;
    const [me, list] = await Promise.all([asked, api.call("GET /jobs")]);
    if (!isSuccess(me) || !isSuccess(list)) return false;
    const version = Math.min(knownVersion ?? Infinity, me.data.syncVersion);
    await stream.takeAnswer(me, () => {
      stream.skipTo(version);
      stream.hear(me.data.syncVersion);
      return [applyMe(me.data), shiftKnown(), applyJobList(list.data, before, clock.now())];
    });

    const isHeld = ({ status }) => isActive(status);
    const isMissing = ({ id }) => !list.data.some((job) => job.id === id);
    const isWhole = await areAllDone([
      // Being absent from a list never ends a held job: only the server's word on that job does.
      ...Object.values(before)
        .filter((job) => isHeld(job) && isMissing(job))
        .map(async ({ id }) => (await fetchJob({ api, store }, id)) && fetchPapers(api, id)),
      ...list.data.filter(isHeld).map(({ id }) => fetchPapers(api, id)),
      fetchUndelivered(api),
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
      const isDone = await fetchPapers(api, job.id);
      if (isDone) fetchedKey = assignmentKeyOf(job);
      return isDone;
    },
  };
};
