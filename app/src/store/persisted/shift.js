import { createSlice } from "@reduxjs/toolkit";
import { epochBegan } from "./stream.js";

export const shift = createSlice({
  name: "shift",
  initialState: {
    isKnown: false,
    driver: null,
    company: null,
    truck: null,
    onDuty: false,
    /** The driver's latest choice of duty, until the server has it. */
    dutyWanted: null,
    /** The clock's stamp of that choice. */
    dutyStamp: null,
    /** Whether that choice leaves alone a duty that another phone holds. */
    onlyHere: true,
    /** The stamp of the first going on duty that the server has yet to hear of. */
    unsentStart: null,
    /** The driver has asked to detach, so losing the truck is no news. */
    isDetaching: false,
    /** When the driver's own tap started tracking on this phone. */
    trackingSince: null,
    /** `{key, commentId, isReported}` while a job goes untracked. */
    trackingLoss: null,
    /** The `syncVersion` of the server's latest word on the shift. An earlier one is ignored. */
    asOf: 0,
    isUnchecked: false,
    wasAskedForLocation: false,
  },
  reducers: {
    /** Takes `GET /me`, or the part of it that has changed. */
    shiftReceived: (state, { payload: me }) => {
      const { driver, company, truck, onDuty } = { ...state, ...me };
      Object.assign(state, { driver, company, truck, onDuty, asOf: me.syncVersion ?? state.asOf });
      if (!truck) state.isDetaching = false;
      if ("isDutyHere" in me) state.isUnchecked = false;
      if (me.isDutyHere === false && !state.dutyWanted) state.trackingSince = null;
    },
    shiftKnown: (state) => {
      state.isKnown = true;
    },
    dutyChosen: (state, { payload: { onDuty, stamp, onlyHere } }) => {
      Object.assign(state, { dutyWanted: onDuty, dutyStamp: stamp, onlyHere });
      state.trackingSince = onDuty ? Date.parse(stamp.at) : null;
      if (onDuty) state.unsentStart ??= stamp;
    },
    /** A restored server has forgotten the latest choice. */
    dutyLost: (state) => {
      state.dutyWanted = state.trackingSince !== null;
    },
    dutySettled: (state, { payload: { onDuty, stamp } }) => {
      const isLatest = onDuty === state.dutyWanted && stamp?.at === state.dutyStamp?.at;
      if (isLatest) state.dutyWanted = null;
      if (isLatest || onDuty) state.unsentStart = state.dutyWanted ? state.dutyStamp : null;
    },
    detachingChanged: (state, { payload }) => {
      state.isDetaching = payload;
    },
    /** The clock has been put back past the start of this duty. */
    trackingRedated: (state, { payload }) => {
      state.trackingSince = payload;
    },
    /** Neither tracking nor what was known carries over from one session to the next. */
    sessionStarted: (state) => {
      Object.assign(state, {
        isKnown: false,
        driver: null,
        trackingSince: null,
        unsentStart: null,
      });
      if (state.dutyWanted) state.dutyWanted = null;
    },
    locationAsked: (state) => {
      state.wasAskedForLocation = true;
    },
    trackingLossChanged: (state, { payload }) => {
      state.trackingLoss = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(epochBegan, (state) => ({ ...state, asOf: 0, isUnchecked: true })),
});

export const {
  shiftReceived,
  shiftKnown,
  dutyChosen,
  dutyLost,
  dutySettled,
  detachingChanged,
  trackingRedated,
  sessionStarted,
  locationAsked,
  trackingLossChanged,
} = shift.actions;
