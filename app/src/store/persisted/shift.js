import { createSlice } from "@reduxjs/toolkit";

const stopTracking = (state) => {
  state.trackingSince = null;
  if (state.dutyWanted) state.dutyWanted = null;
};

export const shift = createSlice({
  name: "shift",
  initialState: {
    isKnown: false,
    truck: null,
    onDuty: false,
    /** The driver's latest choice of duty, until the server has it. */
    dutyWanted: null,
    /** When the driver's own tap started tracking on this phone. */
    trackingSince: null,
    /** Counts changes made here, so that an answer from before one can be ignored. */
    edits: 0,
    wasAskedForLocation: false,
    /** Made when location is granted, and spent as the id of the comment that reports its loss. */
    grantId: null,
  },
  reducers: {
    shiftFetched: (state, { payload: { truck, onDuty, edits } }) => {
      if (edits !== state.edits) return;
      Object.assign(state, { isKnown: true, truck, onDuty });
      if (!onDuty && !state.dutyWanted) state.trackingSince = null;
    },
    dutyChosen: (state, { payload: { onDuty, now } }) => {
      state.edits += 1;
      state.dutyWanted = onDuty;
      state.trackingSince = onDuty ? now : null;
    },
    dutySettled: (state, { payload: { onDuty, edits } }) => {
      state.onDuty = onDuty;
      if (edits === state.edits) {
        state.dutyWanted = null;
        if (!onDuty) state.trackingSince = null;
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
    /** Tracking never carries over from one session to the next. */
    sessionStarted: stopTracking,
    locationAsked: (state) => {
      state.wasAskedForLocation = true;
    },
    grantChanged: (state, { payload }) => {
      state.grantId = payload;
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
  grantChanged,
} = shift.actions;
