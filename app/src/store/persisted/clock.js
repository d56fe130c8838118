import { createSlice } from "@reduxjs/toolkit";

/** The clock service's snapshot, and when the server last answered. */
export const clock = createSlice({
  name: "clock",
  initialState: { version: 0, seenAt: null, syncedAt: null },
  reducers: {
    /** Goes with whatever was timed in doubt, so that a restart can still put that time right. */
    clockChanged: (state, { payload }) =>
      payload.version === state.version ? state : { ...state, ...payload },
    clockSynced: (_state, { payload }) => payload,
  },
});

export const { clockChanged, clockSynced } = clock.actions;
