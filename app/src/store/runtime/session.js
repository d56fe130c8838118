import { createSlice } from "@reduxjs/toolkit";

export const session = createSlice({
  name: "session",
  /** `phase` is loading, signedOut, signedIn, or why the app has halted: see `WORDS.halted`. */
  initialState: { phase: "loading", driver: null, reason: null, handover: null },
  reducers: {
    halted: (_state, { payload: phase }) => ({ phase, driver: null, reason: null, handover: null }),
    signedIn: (_state, { payload: driver }) => ({
      phase: "signedIn",
      driver,
      reason: null,
      handover: null,
    }),
    signedOut: (state, { payload: reason = null }) => {
      Object.assign(state, { phase: "signedOut", driver: null, reason });
    },
    handoverChanged: (state, { payload }) => {
      state.handover = payload;
    },
  },
});

export const { halted, signedIn, signedOut, handoverChanged } = session.actions;
