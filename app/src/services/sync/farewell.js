import { selectUnsent } from "../../store/selectors.js";
import { truckChanged } from "../../store/shift.js";
import { isDone, isFinal } from "../verdicts.js";

/** After sign-out: once everything that waited has been sent, frees the truck if asked, and logs out. */
export const createFarewell = ({ errands, state, call, show, leaving, logOut, onEnded, isOver }) =>
  errands.add({
    isDue: () =>
      Boolean(leaving()) &&
      selectUnsent(state()).total === 0 &&
      state().kept.shift.dutyWanted === null,
    run: async (signal) => {
      const { truckId } = leaving();
      if (truckId) {
        const detached = await call(`POST /trucks/${truckId}/detach`, { signal });
        if (!isFinal(detached)) return false;
        if (isDone(detached)) await show(truckChanged(null));
      }
      if (!isFinal(await logOut()) || isOver()) return false;
      await onEnded();
      return true;
    },
  });
