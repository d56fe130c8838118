import { truckChanged } from "../../../store/persisted/shift.js";
import { selectUnsent } from "../../../store/selectors/index.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { choiceTime } from "../shiftUpdates.js";

/** The detach that was chosen at sign-out. The server refuses it until the job's steps have arrived. */
export const sendDetach = ({ api, store, clock, onDetached }) => ({
  isDue: () => {
    const state = store.getState();
    return Boolean(state.session.truckToDetach) && selectUnsent(state).steps === 0;
  },
  run: async () => {
    const { session, persisted } = store.getState();
    const data = await choiceTime({ api, clock }, persisted.shift.dutyStamp);
    if (!data) return false;
    const outcome = await api.call(`POST /trucks/${session.truckToDetach}/detach`, { data });
    if (!isFinal(outcome)) return false;
    if (isSuccess(outcome) && !outcome.data.attachedDriverId) {
      await store.commitBestEffort(truckChanged(null));
    }
    await onDetached();
    return true;
  },
});
