import { createSlice } from "@reduxjs/toolkit";

/** A slice that only ever holds the latest of something. */
const createLatestSlice = (name, initialState) =>
  createSlice({ name, initialState, reducers: { replaced: (_state, { payload }) => payload } });

/** `offsetMs` is the server's clock minus the phone's. */
export const clock = createLatestSlice("clock", { offsetMs: 0, syncedAt: null });
export const trucks = createLatestSlice("trucks", null);
export const history = createLatestSlice("history", null);
export const route = createLatestSlice("route", null);
export const lastSentPoint = createLatestSlice("lastSentPoint", null);

export const clockSynced = clock.actions.replaced;
export const trucksFetched = trucks.actions.replaced;
export const historyFetched = history.actions.replaced;
export const routeFetched = route.actions.replaced;
export const pointSent = lastSentPoint.actions.replaced;
