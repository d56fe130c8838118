import { trucksFetched } from "../../store/latest.js";
import { dutyChosen, dutySettled, locationAsked, truckChanged } from "../../store/shift.js";
import { noticeRaised } from "../../store/notices.js";
import { WORDS } from "../../words.js";
import { NO_ANSWER, isDone, isFinal } from "../verdicts.js";

/** The truck and duty. Duty is not a queue: only the driver's latest choice waits to be sent. */
export const createShift = (link, refetch, steps) => {
  const { phone, errands, clock, state, call, show } = link;

  const errand = errands.add({
    isDue: () => state().kept.shift.dutyWanted !== null,
    run: async (signal) => {
      const { dutyWanted, edits } = state().kept.shift;
      const outcome = await call("PUT /me/duty", { data: { onDuty: dutyWanted }, signal });
      if (!isFinal(outcome)) return false;
      await show([
        !isDone(outcome) && noticeRaised({ id: phone.newId(), text: WORDS.notices.dutyRefused }),
        dutySettled({ onDuty: isDone(outcome) && outcome.data.onDuty, edits }),
      ]);
      refetch.want();
      return true;
    },
  });

  const changeTruck = async (line, truckFrom) => {
    const outcome = await call(line);
    if (isDone(outcome)) await show(truckChanged(truckFrom(outcome)));
    refetch.want();
    return outcome;
  };

  return {
    setDuty: async (onDuty) => {
      await show(dutyChosen({ onDuty, now: clock.now() }));
      errands.hurry([errand]);
    },

    noteLocationAsked: () => show(locationAsked()),

    loadTrucks: async () => {
      const outcome = await call("GET /trucks");
      if (isDone(outcome)) await show(trucksFetched(outcome.data));
      return outcome;
    },

    attach: (truckId) => changeTruck(`POST /trucks/${truckId}/attach`, ({ data }) => data),

    detach: async (truckId) =>
      (await steps.flush()) ? changeTruck(`POST /trucks/${truckId}/detach`, () => null) : NO_ANSWER,
  };
};
