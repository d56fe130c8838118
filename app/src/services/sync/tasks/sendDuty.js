import { noticeRaised } from "../../../store/persisted/notices.js";
import { dutySettled } from "../../../store/persisted/shift.js";
import { refetchWanted } from "../../../store/runtime/live.js";
import { WORDS } from "../../../words.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";

/** Duty is not a queue: only the driver's latest choice waits to be sent. */
export const sendDuty = ({ api, store, newId }) => ({
  isDue: () => store.getState().persisted.shift.dutyWanted !== null,
  run: async (signal) => {
    const { dutyWanted, edits } = store.getState().persisted.shift;
    const outcome = await api.call("PUT /me/duty", { data: { onDuty: dutyWanted }, signal });
    if (!isFinal(outcome)) return false;
    await store.commitBestEffort([
      !isSuccess(outcome) && noticeRaised({ id: newId(), text: WORDS.notices.dutyRefused }),
      dutySettled({ onDuty: isSuccess(outcome) && outcome.data.onDuty, edits }),
    ]);
    store.dispatch(refetchWanted());
    return true;
  },
});
