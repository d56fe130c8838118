import { selectLeftBehind } from "../../../store/selectors/session.js";
import { isFinal } from "../../api/outcomes.js";

/** After sign-out: logs out, once everything that waited has been sent. */
export const finishSignOut = ({ store, leaving, logOut, onEnded, isClosed }) => ({
  isDue: () =>
    Boolean(leaving()) &&
    selectLeftBehind(store.getState()).total === 0 &&
    store.getState().persisted.shift.dutyWanted === null,
  run: async () => {
    if (!isFinal(await logOut()) || isClosed()) return false;
    await onEnded();
    return true;
  },
});
