import { createPerJobSlice } from "./jobs.js";
import { markUnchecked } from "./stream.js";

// One that a restore has lost stays to be read, below those that dispatch has.
const newestFirst = (a, b) =>
  Number(!b.isUnchecked) - Number(!a.isUnchecked) || b.version - a.version;

/** By job, newest version first. `localPath` is set only once the whole file is on the phone. */
export const waybills = createPerJobSlice(
  "waybills",
  {
    waybillsReceived: (state, { payload: { jobId, waybills: received } }) => {
      for (const waybill of received) {
        const list = (state[jobId] ??= []);
        const known = list.find(({ id }) => id === waybill.id);
        if (known) delete known.isUnchecked;
        else list.push(waybill);
      }
      state[jobId]?.sort(newestFirst);
    },
    waybillFiled: (state, { payload: { jobId, id, localPath } }) => {
      const waybill = state[jobId]?.find((known) => known.id === id);
      if (waybill) waybill.localPath = localPath;
    },
  },
  (state) => markUnchecked(Object.values(state).flat()),
);

export const { waybillsReceived, waybillFiled } = waybills.actions;
