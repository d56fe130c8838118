import { createSlice } from "@reduxjs/toolkit";

export const session = createSlice({
  name: "session",
  /** `phase` is loading, unreadable, elsewhere (another browser tab), signedOut or signedIn. */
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
