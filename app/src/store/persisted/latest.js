import { createSlice } from "@reduxjs/toolkit";

/** A slice that only ever holds the latest of something. */
const createLatestSlice = (name, initialState) =>
  createSlice({ name, initialState, reducers: { replaced: (_state, { payload }) => payload } });

export const trucks = createLatestSlice("trucks", null);
export const route = createLatestSlice("route", null);
export const lastSentPoint = createLatestSlice("lastSentPoint", null);
/** Fixes that wait for the next ones to confirm their date, or their place. */
export const heldFixes = createLatestSlice("heldFixes", { undated: null, suspects: [] });
/** What `watchTruck` keeps of the active job's points. */
export const truckWatch = createLatestSlice("truckWatch", null);
/** The reminder that is `shown`, the last one sounded, and one that the system holds, `{key, at}`. */
export const reminder = createLatestSlice("reminder", {
  shown: null,
  soundedKey: null,
  held: null,
});
/** By id, the alerts that the driver has been given, each with its `round`. */
export const announced = createLatestSlice("announced", {});
/** From when a run of the location task with no screens may wait on the network again. */
export const mayWaitFrom = createLatestSlice("mayWaitFrom", 0);

export const trucksFetched = trucks.actions.replaced;
export const routeFetched = route.actions.replaced;
export const pointSent = lastSentPoint.actions.replaced;
export const fixesHeld = heldFixes.actions.replaced;
export const truckWatched = truckWatch.actions.replaced;
export const reminderChanged = reminder.actions.replaced;
export const alertsAnnounced = announced.actions.replaced;
export const waitSpent = mayWaitFrom.actions.replaced;
