import { noticeRaised } from "../../../store/persisted/notices.js";
import { dutySettled } from "../../../store/persisted/shift.js";
import { refetchWanted } from "../../../store/runtime/live.js";
import { isFinal, isSuccess } from "../../api/outcomes.js";
import { choiceTime, shiftNotice } from "../shiftUpdates.js";

/** Duty is not a queue: only the driver's latest choice waits to be sent. */
export const sendDuty = ({ api, store, clock, newId }) => ({
  isDue: () => store.getState().persisted.shift.dutyWanted !== null,
  run: async () => {
    const { shift } = store.getState().persisted;
    const { dutyWanted: onDuty, dutyStamp, edits } = shift;
    const time = await choiceTime({ api, clock }, dutyStamp);
    if (!time) return false;
    const outcome = await api.call("PUT /me/duty", { data: { onDuty, ...time } });
    if (!isFinal(outcome)) return false;
    await store.commitBestEffort(
      isSuccess(outcome)
        ? [shiftNotice(shift, outcome.data), dutySettled({ ...outcome.data, edits })]
        : [
            noticeRaised({ id: newId(), code: "dutyRefused", at: clock.now() }),
            dutySettled({ onDuty: false, edits }),
          ],
    );
    store.dispatch(refetchWanted());
    return true;
  },
});
