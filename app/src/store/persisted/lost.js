import { createSlice } from "@reduxjs/toolkit";
import { createPerJobSlice } from "./jobs.js";
import { settled } from "./outbox.js";

const remove = (list = [], id) => {
  const index = list.findIndex((item) => item.id === id);
  if (index >= 0) list.splice(index, 1);
};

/**
 * What a restored server turned out to lack. Its `steps` and `comments` are sent again, ahead of the
 * outbox. Its `jobs` stay as the driver last saw them, to read.
 */
export const lost = createSlice({
  name: "lost",
  initialState: { steps: [], comments: [], jobs: [] },
  reducers: {
    lossFound: (state, { payload: { kind, items } }) => {
      const isNew = ({ id }) => !state[kind].some((known) => known.id === id);
      // A second restore can only have gone further back.
      if (items.some(isNew)) state[kind].unshift(...items.filter(isNew));
    },
    lostJobDropped: (state, { payload: jobId }) => remove(state.jobs, jobId),
  },
  extraReducers: (builder) =>
    builder.addCase(settled, (state, { payload: { lane, id } }) => remove(state[lane], id)),
});

export const { lossFound, lostJobDropped } = lost.actions;

/**
 * By job, the steps that have been sent, as they were confirmed. A restore may want any of them again,
 * even one from after a cancellation or from an earlier assignment, which the job does not show.
 */
export const pastSteps = createPerJobSlice("pastSteps", {
  stepSetAside: (state, { payload: step }) => {
    const steps = (state[step.jobId] ??= []);
    if (!steps.some(({ id }) => id === step.id)) steps.push(step);
  },
});

export const { stepSetAside } = pastSteps.actions;
