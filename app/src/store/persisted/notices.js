import { createSlice } from "@reduxjs/toolkit";
import { jobsForgotten } from "./jobs.js";
import { dutyChosen, shiftReceived } from "./shift.js";

const DISMISSED_KEPT = 50;

export const DUTY_NOTICES = ["dutyEnded", "dutyMoved", "dutyEndedElsewhere", "shiftLost"];

const isSameTopic = (a, b) =>
  a.endsWithJob && a.jobId === b.jobId && a.code === b.code && a.detail === b.detail;

const remove = (state, isOver) => (state.some(isOver) ? state.filter((it) => !isOver(it)) : state);

const removeCodes = (state, codes) => remove(state, ({ code }) => codes.includes(code));

const endWithJobs = (state, ids) => remove(state, (it) => it.endsWithJob && ids.includes(it.jobId));

/**
 * What the driver must be told: `{id, code, at}` and the values that its words need. One that
 * `endsWithJob` replaces an earlier one about the same thing. A dismissed notice is remembered, so
 * that nothing is told twice.
 */
export const notices = createSlice({
  name: "notices",
  initialState: [],
  reducers: {
    noticeRaised: (state, { payload: notice }) => {
      const known = state.find(({ id }) => id === notice.id);
      if (!known) return [...remove(state, (it) => isSameTopic(it, notice)), notice];
      // After a restore, an assignment can end a second time.
      if (known.endedAt && notice.endedAt && known.endedAt !== notice.endedAt) {
        return [...state.filter((it) => it !== known), notice];
      }
      // A hand-over can be noticed before its reason arrives.
      if (known.reason === null) Object.assign(known, notice);
    },
    noticeDismissed: (state, { payload: id }) => {
      if (!state.some((notice) => notice.id === id && !notice.isDismissed)) return state;
      const marked = state.map((notice) =>
        notice.id === id ? { id, endedAt: notice.endedAt, isDismissed: true } : notice,
      );
      const forgotten = marked.filter((notice) => notice.isDismissed).slice(0, -DISMISSED_KEPT);
      return marked.filter((notice) => !forgotten.includes(notice));
    },
    jobNoticesEnded: (state, { payload: jobId }) => endWithJobs(state, [jobId]),
    /** For what is no longer so, and would be news if it happened again. */
    noticesUndone: (state, { payload: ids }) => remove(state, ({ id }) => ids.includes(id)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(jobsForgotten, (state, { payload: ids }) => endWithJobs(state, ids))
      .addCase(shiftReceived, (state, { payload: { truck } }) => {
        if (truck === undefined) return state;
        return removeCodes(state, truck ? ["truckReleased", "dutyRefused"] : ["detachDropped"]);
      })
      .addCase(dutyChosen, (state) => removeCodes(state, DUTY_NOTICES)),
});

export const { noticeRaised, noticeDismissed, jobNoticesEnded, noticesUndone } = notices.actions;
