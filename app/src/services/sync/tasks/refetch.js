import { isActive } from "@tow/rules";
import { jobsForgotten } from "../../../store/persisted/jobs.js";
import { shiftFetched } from "../../../store/persisted/shift.js";
import { refetchStarted, refetchWanted } from "../../../store/runtime/live.js";
import { selectIsOffline } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { applyComments, applyJob, applyWaybills, fetchJob } from "../serverUpdates.js";

const POLL_MS = { silent: 2000, withoutSocket: 10_000, withSocket: 60_000 };

const selectPollMs = (state) => {
  if (selectIsOffline(state)) return POLL_MS.silent;
  // Behind other apps, a socket that looks open may have been dead for minutes.
  const isLive = state.device.isInFront && state.live.isSocketOpen;
  return isLive ? POLL_MS.withSocket : POLL_MS.withoutSocket;
};

/** Keeps the phone's copy of the server fresh. */
export const refetch = ({ api, store, scheduler, now }) => {
  let isDown = false;
  let fetchedAt = 0;

  const fetchPapers = async (jobId, signal) => {
    const fetchList = async (name, apply) => {
      const outcome = await api.call(`GET /jobs/${jobId}/${name}`, { signal });
      if (isSuccess(outcome)) await store.commitBestEffort(apply(jobId, outcome.data));
      return isFinal(outcome);
    };
    const fetched = await Promise.all([
      fetchList("comments", applyComments),
      fetchList("waybills", applyWaybills),
    ]);
    return fetched.every(Boolean);
  };

  const fetchAll = async (signal) => {
    const before = store.getState().persisted;
    const [me, list] = await Promise.all([
      api.call("GET /me", { signal }),
      api.call("GET /jobs", { signal }),
    ]);
    const wasDown = isDown;
    isDown = !isSuccess(me) || !isSuccess(list);
    if (isDown) return false;
    if (wasDown) scheduler.retryAllBut("refetch");

    const isListed = ({ id }) => list.data.some((job) => job.id === id);
    const missing = Object.values(before.jobs).filter((job) => !isListed(job));
    await store.commitBestEffort((state) => [
      shiftFetched({ ...me.data, edits: before.shift.edits }),
      ...list.data.flatMap((job) => applyJob(job)(state)),
      // An offer that has changed since the request left is newer than the answer.
      jobsForgotten(
        missing
          .filter((job) => job.status === "offered" && !job.closedAs)
          .filter((job) => state.persisted.jobs[job.id] === job)
          .map((job) => job.id),
      ),
    ]);

    const isHeld = (job) => isActive(job.status);
    const held = list.data.filter(isHeld);
    // The car may still be on the truck, and dispatch may have said where to leave it.
    const cancelled = missing.filter((job) => job.status === "cancelled" && held.length === 0);
    const fetched = await Promise.all([
      // Being absent from a list never ends a held job: only the job's own higher revision does.
      ...missing
        .filter(isHeld)
        .map(
          async ({ id }) => (await fetchJob({ api, store }, id, signal)) && fetchPapers(id, signal),
        ),
      ...[...held, ...cancelled.slice(-1)].map(({ id }) => fetchPapers(id, signal)),
    ]);
    return fetched.every(Boolean) && store.getState().persisted.shift.isKnown;
  };

  return {
    isDue: () => {
      const state = store.getState();
      return state.live.isRefetchWanted || Math.abs(now() - fetchedAt) >= selectPollMs(state);
    },
    run: async (signal) => {
      store.dispatch(refetchStarted());
      const isFetched = await fetchAll(signal);
      fetchedAt = now();
      if (!isFetched) store.dispatch(refetchWanted());
      return isFetched;
    },
  };
};
