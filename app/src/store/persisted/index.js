import { combineSlices, createAction } from "@reduxjs/toolkit";
import { estimates } from "./estimates.js";
import { jobs } from "./jobs.js";
import { clock, history, lastSentPoint, route, trucks } from "./latest.js";
import { notices } from "./notices.js";
import { outbox } from "./outbox.js";
import { shift } from "./shift.js";
import { threads } from "./threads.js";
import { waybills } from "./waybills.js";

/** Everything that is stored for a driver. Only the persistence service runs this reducer. */
export const persistedReducer = combineSlices(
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

export const NOTHING_PERSISTED = persistedReducer(undefined, { type: "start" });

export const persistedReplaced = createAction("persisted/replaced");
