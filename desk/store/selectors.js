import { createSelector } from "@reduxjs/toolkit";
import { hasEnded } from "@tow/rules";
import { useSelector } from "react-redux";
import { serverNow } from "../clock.js";
import { flagsOf } from "./attention.js";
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

/** What duty and flags are worked out from. */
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

const newestIds = (jobs, field) =>
  jobs.sort((a, b) => (a[field] < b[field]) - (a[field] > b[field])).map(({ id }) => id);

/** Job ids by the desk's three lists, newest first, and a key for each flag that stands. */
export const selectJobLists = createSelector([selectJobs, selectFleet], (jobs, fleet) => {
  const [flagged, open, ended, flagKeys] = [[], [], [], []];
  for (const job of Object.values(jobs)) {
    const flags = flagsOf(job, fleet);
    flagKeys.push(...flags.map(({ id, kind }) => `${job.id} ${id ?? kind}`));
    if (flags.length > 0) flagged.push(job);
    else (hasEnded(job.status) ? ended : open).push(job);
  }
  return {
    flagged: newestIds(flagged, "createdAt"),
    open: newestIds(open, "createdAt"),
    ended: newestIds(ended, "endedAt"),
    flagKeys,
  };
});
