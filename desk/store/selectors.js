import { createSelector } from "@reduxjs/toolkit";
import { hasEnded, waitingSince } from "@tow/rules";
import { useSelector } from "react-redux";
import { serverNow } from "../clock.js";
import { dutyOf } from "./duty.js";

const { compare } = new Intl.Collator(undefined, { numeric: true });

const selectJobs = (state) => state.jobs;
const selectDrivers = (state) => state.drivers;
const selectTicks = (state) => state.connection.ticks;

/** The server's time. The component is drawn again each second. */
export const useNow = () => {
  useSelector(selectTicks);
  return serverNow();
};

/** What duty and estimates are worked out from. */
export const selectFleet = createSelector(
  [selectDrivers, (state) => state.positions, selectTicks],
  (drivers, positions) => ({ drivers, positions, now: serverNow() }),
);

const idsBy = (field) => (table) =>
  Object.values(table)
    .sort((a, b) => compare(a[field], b[field]))
    .map(({ id }) => id);

export const selectDriverIds = createSelector([selectDrivers], idsBy("displayName"));
export const selectTruckIds = createSelector([(state) => state.trucks], idsBy("unitNumber"));

/** Driver ids by duty, each list by name. */
export const selectDriversByDuty = createSelector([selectDriverIds, selectFleet], (ids, fleet) => {
  const groups = { free: [], busy: [], silent: [], off: [], disabled: [] };
  for (const id of ids) groups[dutyOf(fleet.drivers[id], fleet)].push(id);
  return groups;
});

// A call with no promised time still cannot wait for ever behind those that have one.
const USUAL_PROMISE_MS = 60 * 60_000;

const mostUrgent = (job) =>
  job.dueAt ? Date.parse(job.dueAt) : waitingSince(job) + USUAL_PROMISE_MS;
const newest = (field) => (job) => -Date.parse(job[field]);

const cancelRequestsFirst = (job) =>
  job.attention.some(({ kind }) => kind === "cancel_request")
    ? -Number.MAX_VALUE
    : newest("createdAt")(job);

const idsInOrder = (jobs, rankOf) =>
  jobs
    .map((job) => ({ id: job.id, rank: rankOf(job) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ id }) => id);

const isWaiting = ({ status }) => status === "offered";

/** The calls that have no truck yet, most urgent first. */
export const selectWaitingJobs = createSelector([selectJobs], (jobs) =>
  idsInOrder(Object.values(jobs).filter(isWaiting), mostUrgent).map((id) => jobs[id]),
);

/** Job ids by the desk's four lists, and the ids of the flags that stand. */
export const selectJobLists = createSelector([selectJobs, selectWaitingJobs], (jobs, calls) => {
  const [flagged, open, ended, flagIds] = [[], [], [], []];
  for (const job of Object.values(jobs)) {
    flagIds.push(...job.attention.map(({ id }) => id));
    if (isWaiting(job)) continue;
    if (job.attention.length > 0) flagged.push(job);
    else (hasEnded(job.status) ? ended : open).push(job);
  }
  const callIds = (areFlagged) =>
    calls.filter((job) => job.attention.length > 0 === areFlagged).map(({ id }) => id);
  return {
    // A driver in trouble is not buried under a rainy evening's calls.
    flagged: [...idsInOrder(flagged, cancelRequestsFirst), ...callIds(true)],
    waiting: callIds(false),
    open: idsInOrder(open, newest("createdAt")),
    ended: idsInOrder(ended, newest("endedAt")),
    flagIds,
  };
});
