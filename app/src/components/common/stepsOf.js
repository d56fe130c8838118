import { STEPS } from "@tow/rules";

/** The job's seven steps. One that has been taken has its time and a `state`: reached or waiting. */
export const stepsOf = ({ events, waiting = [] }) =>
  STEPS.map((status) => {
    const isThis = ({ toStatus }) => toStatus === status;
    const [event, tap] = [events.find(isThis), waiting.find(isThis)];
    if (event) {
      return {
        status,
        at: event.at,
        state: "reached",
        isByDispatch: event.recordedBy === "dispatch",
      };
    }
    return tap ? { status, at: tap.at, state: "waiting" } : { status };
  });
