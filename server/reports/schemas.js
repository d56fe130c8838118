import { boolean, integer, number, orNull, record, string, time } from "../http/schemas.js";
import { described } from "../jobs/schemas.js";

const figure = (description) => described(orNull(integer), description);
const moment = (description) => described(orNull(time), description);

/** The part of a report that the exports have a column for. */
export const FIGURES = {
  firstEtaSeconds: figure("The first estimate to the pickup"),
  secondsToContact: figure("From `requestedAt`, or `holdUntil` if later, to the first On scene"),
  observedSecondsToContact: figure("The same, to `reachedPickupAt`"),
  reachedPickupAt: moment("When a truck was first seen to stop at the pickup"),
  leftPickupAt: moment("When the truck was seen to leave it"),
  reachedDropoffAt: moment("When the truck was seen to stop at the drop-off"),
  metresToPickup: figure("Driven from accepting to the pickup, by every truck of the job"),
  estimatedMetresToPickup: figure("The part of `metresToPickup` that no points cover"),
  metresLoaded: figure("Driven with the vehicle, by every truck of the job"),
  estimatedMetresLoaded: figure("The part of `metresLoaded` that no points cover"),
  timeUncertain: described(boolean, "A clock was wrong during the job, so its times may be"),
  distanceUncertain: described(boolean, "A clock was wrong, and a distance depends on it"),
};

export const Report = record({
  ...FIGURES,
  pickup: described(
    record({ address: string, lat: number, lng: number }),
    "Where the vehicle was first loaded, whatever a hand-over has made the job's pickup",
  ),
});
