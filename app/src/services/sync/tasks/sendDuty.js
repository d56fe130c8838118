import { noticeRaised } from "../../../store/persisted/notices.js";
import { dutySettled, shiftReceived } from "../../../store/persisted/shift.js";
import { selectPoints } from "../../../store/selectors/index.js";
import { isSuccess } from "../../api/outcomes.js";
import { applyMe, choiceTime } from "../shiftUpdates.js";

/** The server takes a spell's points only from a phone that it knows to have been on duty for it. */
const selectNextChoice = (state) => {
  const { dutyWanted, dutyStamp, unsentStart, onlyHere } = state.persisted.shift;
  if (unsentStart && selectPoints(state).length > 0) return { onDuty: true, stamp: unsentStart };
  return { onDuty: dutyWanted, stamp: dutyStamp, ...(!dutyWanted && { onlyHere }) };
};

/** Duty is not a queue: the driver's latest choice is sent, after the start of any unsent spell. */
export const sendDuty = ({ api, store, clock, newId }) => ({
  isDue: () => store.getState().persisted.shift.dutyWanted !== null,
  run: async () => {
    const { stamp, ...choice } = selectNextChoice(store.getState());
    const time = await choiceTime({ api, clock }, stamp);
    if (!time) return false;
    const sent = dutySettled({ ...choice, stamp });
    const outcome = await api.callInto("PUT /me/duty", (me) => [sent, applyMe(me)], {
      ...choice,
      ...time,
    });
    if (outcome.kind !== "refused") return isSuccess(outcome);
    return store.commitBestEffort([
      sent,
      shiftReceived({ onDuty: false, isDutyHere: false }),
      noticeRaised({ id: newId(), code: "dutyRefused", at: clock.now() }),
    ]);
  },
});
