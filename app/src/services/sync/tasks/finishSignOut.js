import { truckChanged } from "../../../store/persisted/shift.js";
import { selectUnsent } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";

/** After sign-out: once everything that waited has been sent, frees the truck if asked, and logs out. */
export const finishSignOut = ({ api, store, leaving, logOut, onEnded, isClosed }) => ({
  isDue: () =>
    Boolean(leaving()) &&
    selectUnsent(store.getState()).total === 0 &&
    store.getState().persisted.shift.dutyWanted === null,
  run: async (signal) => {
    const { truckId } = leaving();
    if (truckId) {
      const detached = await api.call(`POST /trucks/${truckId}/detach`, { signal });
      if (!isFinal(detached)) return false;
      if (isSuccess(detached)) await store.commitBestEffort(truckChanged(null));
    }
    if (!isFinal(await logOut()) || isClosed()) return false;
    await onEnded();
    return true;
  },
});
