import { combineSlices, configureStore, createAction, createReducer } from "@reduxjs/toolkit";
import { device } from "./device.js";
import { estimates } from "./estimates.js";
import { jobs } from "./jobs.js";
import { clock, history, lastSentPoint, route, trucks } from "./latest.js";
import { live } from "./live.js";
import { notices } from "./notices.js";
import { outbox } from "./outbox.js";
import { session } from "./session.js";
import { shift } from "./shift.js";
import { threads } from "./threads.js";
import { waybills } from "./waybills.js";

/** Everything that is stored for a driver. */
export const keptReducer = combineSlices(
  notices,
  shift,
  jobs,
  threads,
  outbox,
  waybills,
  estimates,
  clock,
  trucks,
  history,
  route,
  lastSentPoint,
);

export const NOTHING_KEPT = keptReducer(undefined, { type: "start" });

export const keptReplaced = createAction("kept/replaced");

// Only the journal runs `keptReducer`, so nothing can reach the screen before it has been written.
const kept = createReducer(NOTHING_KEPT, (builder) =>
  builder.addCase(keptReplaced, (_state, { payload }) => payload),
);

export const createStore = () =>
  configureStore({
    reducer: combineSlices(session, device, live, { kept }),
    // These development checks would walk 5,000 waiting points on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });
