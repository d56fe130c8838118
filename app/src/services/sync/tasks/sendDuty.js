import { noticeRaised } from "../../../store/persisted/notices.js";
import { dutySettled } from "../../../store/persisted/shift.js";
import { isSuccess } from "../../api/outcomes.js";
import { NO_TRUCK, applyMe, choiceTime } from "../shiftUpdates.js";

/** Duty is not a queue: only the driver's latest choice waits to be sent. */
export const sendDuty = ({ api, store, clock, newId }) => ({
  isDue: () => store.getState().persisted.shift.dutyWanted !== null,
  run: async () => {
    const { dutyWanted: onDuty, dutyStamp: stamp } = store.getState().persisted.shift;
    const time = await choiceTime({ api, clock }, stamp);
    if (!time) return false;
    const apply = (me) => [dutySettled({ onDuty, stamp }), applyMe(me)];
    const outcome = await api.callInto("PUT /me/duty", apply, { onDuty, ...time });
    if (outcome.kind !== "refused") return isSuccess(outcome);
    const refusal = noticeRaised({ id: newId(), code: "dutyRefused", at: clock.now() });
    return store.commitBestEffort([apply(NO_TRUCK), refusal]);
  },
});
