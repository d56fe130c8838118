import { isActive } from "@tow/rules";
import { refetchFinished } from "../../../store/persisted/latest.js";
import { refetchStarted, refetchWanted, versionHeard } from "../../../store/runtime/live.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyJobList, applyUndelivered } from "../listUpdates.js";
import { applyComments, applyWaybills, fetchJob } from "../serverUpdates.js";
import { applyMe } from "../shiftUpdates.js";

const selectIsBehind = ({ live: { serverVersion, ownVersions }, persisted: { syncVersion } }) => {
  if (serverVersion === null) return false;
  // A step's answer has already brought all that its version stands for.
  let version = serverVersion;
  while (version !== syncVersion && ownVersions.includes(version)) version -= 1;
  return version !== syncVersion;
};

const areAllDone = async (work) => (await Promise.all(work)).every(Boolean);

/** Fetches everything that the phone keeps a copy of, when the server's `syncVersion` has moved. */
export const refetch = ({ api, store, clock, socket }) => {
  const fetchInto = async (line, apply) => {
    const outcome = await api.call(line);
    if (isSuccess(outcome)) await store.commitBestEffort(apply(outcome.data));
    return isFinal(outcome);
  };

  const fetchPapers = (id) =>
    areAllDone([
      fetchInto(`GET /jobs/${id}/comments`, (comments) => applyComments(id, comments)),
      fetchInto(`GET /jobs/${id}/waybills`, (waybills) => applyWaybills(id, waybills)),
    ]);

  // However long ago a job ended, dispatch may have said where to leave the car.
  const fetchUndelivered = async () => {
    const list = await api.call("GET /jobs?scope=undelivered");
    if (!isSuccess(list)) return isFinal(list);
    const fetchThread = (job) =>
      fetchInto(`GET /jobs/${job.id}/comments`, (comments) => applyUndelivered(job, comments));
    return areAllDone(list.data.map(fetchThread));
  };

  /** Resolves to the version that the phone has then caught up with, or to null. */
  const fetchAll = async () => {
    const { persisted: before, live } = store.getState();
    // The version must be from before the jobs were read, or a change in between would be missed.
    const isVersionKnown = selectIsBehind(store.getState());
    const asked = api.call("GET /me");
    if (!isVersionKnown && !isSuccess(await asked)) return null;
    const [me, list] = await Promise.all([asked, api.call("GET /jobs")]);
    if (!isSuccess(me) || !isSuccess(list)) return null;
    await store.commitBestEffort((state) => [
      ...applyMe(me.data, before.shift.edits)(state),
      ...applyJobList(list.data, before.jobs, clock.now())(state),
    ]);

    const isHeld = ({ status }) => isActive(status);
    const isMissing = ({ id }) => !list.data.some((job) => job.id === id);
    const isWhole = await areAllDone([
      // Being absent from a list never ends a held job: only the job's own higher revision does.
      ...Object.values(before.jobs)
        .filter((job) => isHeld(job) && isMissing(job))
        .map(async ({ id }) => (await fetchJob({ api, store }, id)) && fetchPapers(id)),
      ...list.data.filter(isHeld).map(({ id }) => fetchPapers(id)),
      fetchUndelivered(),
    ]);
    const after = store.getState();
    if (after.live.serverVersion === live.serverVersion) {
      store.dispatch(versionHeard(me.data.syncVersion));
    }
    if (!isWhole || !after.persisted.shift.isKnown) return null;
    return isVersionKnown ? live.serverVersion : me.data.syncVersion;
  };

  const run = async () => {
    const { live, persisted: before } = store.getState();
    store.dispatch(refetchStarted());
    const version = await fetchAll();
    if (version === null) {
      store.dispatch(refetchWanted());
      return false;
    }
    const { persisted } = store.getState();
    const hadNews = ["jobs", "threads", "waybills"].some((it) => persisted[it] !== before[it]);
    if (hadNews && !live.isRefetchWanted) socket.closeIfSilent();
    return store.commitBestEffort(refetchFinished(version));
  };

  return {
    isDue: () => store.getState().live.isRefetchWanted || selectIsBehind(store.getState()),
    // Behind other apps, nothing may run again when its turn comes.
    cannotWait: () => !store.getState().device.isInFront,
    run,
  };
};
