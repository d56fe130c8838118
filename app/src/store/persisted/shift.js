import { createSlice } from "@reduxjs/toolkit";
import { epochBegan } from "./stream.js";

export const shift = createSlice({
  name: "shift",
  initialState: {
    isKnown: false,
    company: null,
    truck: null,
    onDuty: false,
    /** The driver's latest choice of duty, until the server has it. */
    dutyWanted: null,
    /** The clock's stamp of that choice. */
    dutyStamp: null,
    /** When the driver's own tap started tracking on this phone. */
    trackingSince: null,
    /** The system stopped it, as Android does at a restart, and only an open app can start it. */
    isTrackingStopped: false,
    /** `{key, commentId, isReported}` while a job goes untracked. */
    trackingLoss: null,
    /** The `syncVersion` of the server's latest word on the shift. An earlier one is ignored. */
    asOf: 0,
    wasAskedForLocation: false,
  },
  reducers: {
    /** Takes `GET /me`, or the part of it that has changed. */
    shiftReceived: (state, { payload: me }) => {
      const { company, truck, onDuty } = { ...state, ...me };
      Object.assign(state, { company, truck, onDuty, asOf: me.syncVersion ?? state.asOf });
      if (me.isDutyHere === false && !state.dutyWanted) state.trackingSince = null;
    },
    shiftKnown: (state) => {
      state.isKnown = true;
    },
    dutyChosen: (state, { payload: { onDuty, stamp } }) => {
      state.dutyWanted = onDuty;
      state.dutyStamp = stamp;
      state.trackingSince = onDuty ? Date.parse(stamp.at) : null;
    },
    dutySettled: (state, { payload: { onDuty, stamp } }) => {
      if (onDuty === state.dutyWanted && stamp?.at === state.dutyStamp?.at) state.dutyWanted = null;
    },
    /** Neither tracking nor what was known carries over from one session to the next. */
    sessionStarted: (state) => {
      state.isKnown = false;
      state.trackingSince = null;
      if (state.dutyWanted) state.dutyWanted = null;
    },
    locationAsked: (state) => {
      state.wasAskedForLocation = true;
    },
    trackingChecked: (state, { payload: isRunning }) => {
      state.isTrackingStopped = !isRunning;
    },
    trackingLossChanged: (state, { payload }) => {
      state.trackingLoss = payload;
    },
  },
  extraReducers: (builder) => builder.addCase(epochBegan, (state) => ({ ...state, asOf: 0 })),
});

export const {
  shiftReceived,
  shiftKnown,
  dutyChosen,
  dutySettled,
  sessionStarted,
  locationAsked,
  trackingChecked,
  trackingLossChanged,
} = shift.actions;
