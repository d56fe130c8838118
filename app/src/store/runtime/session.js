import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  /** loading, signedOut or signedIn; or why the app has halted: unreadable, insecure or elsewhere. */
  phase: "loading",
  driver: null,
  /** Once signed out: whose data the phone holds, and why the server ended their session, if it did. */
  lastDriver: null,
  reason: null,
  /** The truck that the last driver chose to detach, until the server has heard. */
  truckToDetach: null,
  /** What a sign-in is waiting for: "server", or "shift" once the password has been taken. */
  waitingFor: null,
  /** `{name, blockedBy}` while the next driver waits for the last one's work to go. */
  shiftChange: null,
};

export const session = createSlice({
  name: "session",
  initialState,
  reducers: {
    halted: (_state, { payload: phase }) => ({ ...initialState, phase }),
    signedIn: ({ waitingFor }, { payload: driver }) => ({
      ...initialState,
      phase: "signedIn",
      driver,
      waitingFor,
    }),
    signedOut: (state, { payload: owner }) => {
      state.phase = "signedOut";
      state.driver = null;
      state.lastDriver = owner?.driver ?? null;
      state.reason = owner?.reason ?? null;
      state.truckToDetach = owner?.leaving?.truckId ?? null;
    },
    driverChanged: (state, { payload }) => {
      state.driver = payload;
    },
    signInWaited: (state, { payload }) => {
      state.waitingFor = payload;
    },
    shiftChangeNoted: (state, { payload }) => {
      state.shiftChange = payload;
    },
  },
});

export const { halted, signedIn, signedOut, driverChanged, signInWaited, shiftChangeNoted } =
  session.actions;
