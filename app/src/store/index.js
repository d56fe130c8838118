import { combineSlices, configureStore, createReducer } from "@reduxjs/toolkit";
import { NOTHING_PERSISTED, persistedReplaced } from "./persisted/index.js";
import { device } from "./runtime/device.js";
import { live } from "./runtime/live.js";
import { session } from "./runtime/session.js";

const isPersistedAction = ({ type }) => type.split("/")[0] in NOTHING_PERSISTED;

// Replaced whole once it has been written, so that nothing reaches the screen before storage.
const persisted = createReducer(NOTHING_PERSISTED, (builder) =>
  builder
    .addCase(persistedReplaced, (_state, { payload }) => payload)
    .addMatcher(isPersistedAction, (_state, { type }) => {
      throw new Error(`${type} changes stored data, so it must be committed and not dispatched`);
    }),
);

export const createStore = () =>
  configureStore({
    reducer: combineSlices(session, device, live, { persisted }),
    // These development checks would walk 5,000 waiting points on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
