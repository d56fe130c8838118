import { createSlice } from "@reduxjs/toolkit";

const stopTracking = (state) => {
  state.trackingSince = null;
  if (state.dutyWanted) state.dutyWanted = null;
};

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
    /** Counts changes made here, so that an answer from before one can be ignored. */
    edits: 0,
    wasAskedForLocation: false,
  },
  reducers: {
    shiftFetched: (state, { payload: { company, truck, onDuty, isDutyHere } }) => {
      Object.assign(state, { isKnown: true, company, truck, onDuty });
      if (!isDutyHere && !state.dutyWanted) state.trackingSince = null;
    },
    dutyChosen: (state, { payload: { onDuty, stamp } }) => {
      state.edits += 1;
      state.dutyWanted = onDuty;
      state.dutyStamp = stamp;
      state.trackingSince = onDuty ? Date.parse(stamp.at) : null;
    },
    dutySettled: (state, { payload: { onDuty, isDutyHere, edits } }) => {
      state.onDuty = onDuty;
      if (edits === state.edits) {
        state.dutyWanted = null;
        if (!isDutyHere) state.trackingSince = null;
      }
      state.edits += 1;
    },
    truckChanged: (state, { payload: truck }) => {
      state.edits += 1;
      state.truck = truck;
      if (truck) return;
      state.onDuty = false;
      stopTracking(state);
    },
    /** Neither tracking nor what was known carries over from one session to the next. */
    sessionStarted: (state) => {
      state.isKnown = false;
      stopTracking(state);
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
});

export const {
  shiftFetched,
  dutyChosen,
  dutySettled,
  truckChanged,
  sessionStarted,
  locationAsked,
  trackingChecked,
  trackingLossChanged,
} = shift.actions;
