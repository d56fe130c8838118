import { formatEstimate, isActive, nextStop } from "@tow/rules";
import { formatAge, msSince, SILENT_AFTER_MS } from "../time.js";

const HEADLINES = {
  offered: "We are finding you a driver",
  accepted: "A driver has taken your job",
  en_route: "Your tow truck is on its way",
  on_scene: "Your tow truck has arrived",
  loaded: "Your vehicle is on the truck",
  in_transit: "Your vehicle is on its way",
  delivered: "Your vehicle has been delivered",
  completed: "This tow is complete",
  cancelled: "This tow was cancelled",
};

const DETAILS = {
  offered: "This page updates by itself.",
  completed: "The truck's position is no longer shared.",
  cancelled: "If you still need help, call the towing company.",
};

const DESTINATIONS = { pickup: "to reach you", dropoff: "to the drop-off" };

const LINK_ENDED = {
  headline: "This link no longer works",
  detail: "The tow has ended, or the link was withdrawn. Ask the towing company for a new one.",
};

const OFFLINE = "No connection. This page will update when it is back.";
const SILENT = "The truck has not reported lately, so this may be out of date.";

const describeEstimate = (state, now) => {
  const stop = isActive(state.status) && nextStop(state);
  if (!stop) return { detail: DETAILS[state.status] };
  if (state.etaSeconds === null) return { detail: "There is no arrival estimate yet." };
  return {
    estimate: formatEstimate(state.etaSeconds, state.etaApproximate),
    detail: DESTINATIONS[stop.target],
    estimateAge: `Estimate made ${formatAge(state.etaUpdatedAt, now)}`,
  };
};

/** The page's words, by the id of the element that shows them. */
export const describe = ({ state, isGone, isOffline, now }) => {
  if (isGone) return LINK_ENDED;
  if (!state) return { headline: "Loading…", warning: isOffline && OFFLINE };
  const { status, truck, position } = state;
  const isSilent = position && msSince(position.recordedAt, now) >= SILENT_AFTER_MS;
  const whereabouts = position
    ? `Position updated ${formatAge(position.recordedAt, now)}`
    : "The truck's position is not available right now.";
  return {
    headline: HEADLINES[status],
    ...describeEstimate(state, now),
    truck: truck && isActive(status) && `Truck ${truck.unitNumber}, plate ${truck.plate}`,
    positionAge: isActive(status) && whereabouts,
    warning: isOffline ? OFFLINE : isSilent && SILENT,
  };
};
