import {
  selectIsLeavingUnfinished,
  selectLeftBehind,
  selectUnsent,
} from "../../../store/selectors/index.js";
import { isFinal } from "../../api/outcomes.js";
import { NO_TRUCK, applyMe, choiceTime } from "../shiftUpdates.js";

/** The detach that was chosen at sign-out. The server refuses it until the job's steps have arrived. */
export const sendDetach = ({ api, store, clock, onDetached }) => ({
  isDue: () => {
    const state = store.getState();
    return Boolean(state.session.truckToDetach) && selectUnsent(state).steps === 0;
  },
  run: async () => {
    const { session, persisted } = store.getState();
    const time = await choiceTime({ api, clock }, persisted.shift.dutyStamp);
    if (!time) return false;
    const data = { ...time, onlyHere: persisted.shift.onlyHere };
    const apply = (truck, version) => !truck.attachedDriverId && applyMe(NO_TRUCK, version);
    const outcome = await api.callInto(`POST /trucks/${session.truckToDetach}/detach`, apply, data);
    if (!isFinal(outcome)) return false;
    await onDetached();
    return true;
  },
});

/** After sign-out: logs out, once everything that waited has been sent. */
export const finishSignOut = ({ store, leaving, logOut, onEnded, isClosed }) => ({
  isDue: () =>
    Boolean(leaving()) &&
    selectLeftBehind(store.getState()).total === 0 &&
    !selectIsLeavingUnfinished(store.getState()),
  run: async () => {
    if (!isFinal(await logOut()) || isClosed()) return false;
    await onEnded();
    return true;
  },
});
