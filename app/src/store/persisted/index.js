import { combineSlices, createAction } from "@reduxjs/toolkit";
import { clock } from "./clock.js";
import { drafts } from "./drafts.js";
import { estimates } from "./estimates.js";
import { fixGaps } from "./fixGaps.js";
import { history } from "./history.js";
import { jobs } from "./jobs.js";
import {
  announced,
  heldFixes,
  lastSentPoint,
  mayWaitFrom,
  reminder,
  route,
  truckWatch,
  trucks,
} from "./latest.js";
import { lost, pastSteps } from "./lost.js";
import { notices } from "./notices.js";
import { outbox } from "./outbox.js";
import { receipts } from "./receipts.js";
import { shift } from "./shift.js";
import { stream } from "./stream.js";
import { threads } from "./threads.js";
import { waybills } from "./waybills.js";

/** Everything that is stored for a driver. Only the persistence service runs this reducer. */
export const persistedReducer = combineSlices(
  clock,
  notices,
  lost,
  pastSteps,
  shift,
  jobs,
  threads,
  outbox,
  waybills,
  receipts,
  drafts,
  estimates,
  trucks,
  history,
  route,
  lastSentPoint,
  heldFixes,
  fixGaps,
  truckWatch,
  reminder,
  announced,
  mayWaitFrom,
  stream,
);

export const NOTHING_PERSISTED = persistedReducer(undefined, { type: "start" });

export const persistedReplaced = createAction("persisted/replaced");
