import { createSelector } from "@reduxjs/toolkit";
import { selectUncheckedJob } from "./jobs.js";
import { selectUnsent } from "./outbox.js";

/** What the last driver confirmed on this phone, and the server has still to hear of. */
export const selectLeftBehind = createSelector(
  [selectUnsent, ({ session }) => (session.truckToDetach ? 1 : 0)],
  ({ steps, comments, points, total }, detach) => ({
    steps,
    comments,
    points,
    detach,
    total: total + detach,
  }),
);

/** What a session has still to do after a sign-out, besides sending what is left behind. */
export const selectIsLeavingUnfinished = (state) =>
  state.persisted.shift.dutyWanted !== null || selectUncheckedJob(state) !== undefined;

/** The server has ended the session that would have sent it, so only its driver's sign-in can. */
export const selectIsStranded = (state) =>
  state.session.reason !== null && selectLeftBehind(state).total > 0;

/** Only once sending cannot go on. With no signal it still can, later. */
export const selectCanErase = ({ session }) =>
  ["session_ended", "server_refuses"].includes(session.shiftChange?.blockedBy);

export const selectLanguage = ({ device }) => device.chosenLanguage ?? device.systemLanguage;

export const selectHour12 = ({ device }) => device.hour12;

export const selectAlertAccess = ({ device }) => device.alertAccess;

export const selectIsBatteryRestricted = ({ device }) => device.isBatteryRestricted;
