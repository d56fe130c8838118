import { createSlice } from "@reduxjs/toolkit";
import { LIMITS } from "@tow/rules";
import { dutyChosen } from "./shift.js";

// Often enough to tell a long gap, without a write for each fix.
const NOTED_EVERY_MS = 60_000;

/** How steadily the phone has given fixes in the latest shift. */
export const fixGaps = createSlice({
  name: "fixGaps",
  initialState: {
    heardAt: null,
    /** How many deliveries in a row have each come after a silence. */
    silences: 0,
    /** The longest time without a point, as `{ms, endedAt}`. */
    longest: null,
  },
  reducers: {
    updatesStarted: (state, { payload: now }) => {
      Object.assign(state, { heardAt: now, silences: 0 });
    },
    fixesHeard: (state, { payload: now }) => {
      const gapMs = Math.abs(now - (state.heardAt ??= now));
      state.silences = gapMs >= LIMITS.silentAfterMs ? state.silences + 1 : 0;
      if (gapMs >= NOTED_EVERY_MS) state.heardAt = now;
    },
    pointsTimed: (state, { payload: times }) => {
      for (const [index, endedAt] of times.entries()) {
        const ms = endedAt - times[index - 1];
        if (ms > (state.longest?.ms ?? 0)) state.longest = { ms, endedAt };
      }
    },
  },
  extraReducers: (builder) =>
    builder.addCase(dutyChosen, (state, { payload }) =>
      payload.onDuty ? fixGaps.getInitialState() : state,
    ),
});

export const { updatesStarted, fixesHeard, pointsTimed } = fixGaps.actions;
