import { hasReached, stepsOf } from "@tow/rules";

/** The job's steps. One that has been taken has its time and a `state`: reached or waiting. */
export const progressOf = (job) =>
  stepsOf(job).map(({ status }) => {
    const isThis = ({ toStatus }) => toStatus === status;
    const [tap, event] = [job.waiting.find(isThis), job.events.find(isThis)];
    if (tap) return { status, at: tap.at, state: "waiting" };
    if (!event && !hasReached(job.status, status)) return { status };
    const isByDispatch = event?.recordedBy === "dispatch";
    // The driver's own tap can arrive after dispatch has recorded the step, and be the earlier.
    const at = event?.tappedAt < event?.at ? event.tappedAt : event?.at;
    return { status, at, state: "reached", isByDispatch, isUncertain: event?.timeUncertain };
  });
