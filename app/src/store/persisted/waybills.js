import { createPerJobSlice } from "./jobs.js";

/** By job, newest version first. `localPath` is set only once the whole file is on the phone. */
export const waybills = createPerJobSlice("waybills", {
  waybillsReceived: (state, { payload: { jobId, waybills: received } }) => {
    const known = (state[jobId] ??= []);
    const fresh = received.filter((waybill) => !known.some(({ id }) => id === waybill.id));
    if (fresh.length > 0) state[jobId] = [...known, ...fresh].sort((a, b) => b.version - a.version);
  },
  waybillFiled: (state, { payload: { jobId, id, localPath } }) => {
    const waybill = state[jobId]?.find((known) => known.id === id);
    if (waybill) waybill.localPath = localPath;
  },
});

export const { waybillsReceived, waybillFiled } = waybills.actions;
