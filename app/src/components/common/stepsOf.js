import { STEPS, hasReached } from "@tow/rules";

/** The job's seven steps. One that has been taken has its time and a `state`: reached or waiting. */
export const stepsOf = ({ status: jobStatus, events, waiting = [] }) =>
  STEPS.map((status) => {
    const isThis = ({ toStatus }) => toStatus === status;
    const [tap, event] = [waiting.find(isThis), events.find(isThis)];
    if (tap) return { status, at: tap.at, state: "waiting" };
    if (!event && !hasReached(jobStatus, status)) return { status };
    return {
      status,
      at: event?.at,
      state: "reached",
      isByDispatch: event?.recordedBy === "dispatch",
    };
  });
