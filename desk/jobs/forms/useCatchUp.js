import { shallowEqual } from "react-redux";
import { useChange } from "../../store/changes.js";
import { isEmpty } from "../../ui/formValues.js";
import { changesToTrip } from "./TripFields.js";

const isOfferedToJust = (job, driverIds) => {
  const asked = job.offers.filter(({ state }) => state === "open").map(({ driverId }) => driverId);
  return shallowEqual(asked.sort(), [...driverIds].sort());
};

/**
 * After a lost answer, a repeat gets the first attempt's job back, though the form may have changed
 * since. Returns a function that gives that job the form's `trip` and `offer`.
 */
export const useCatchUp = () => {
  const changeJob = useChange("changeJob");
  const offerJob = useChange("offerJob");
  return async (job, trip, offer) => {
    const changes = changesToTrip(job, trip);
    if (!isEmpty(changes)) await changeJob({ id: job.id, body: changes });
    if (!offer.offerTo || isOfferedToJust(job, offer.offerTo)) return;
    await offerJob({ id: job.id, body: offer }).catch((refused) => {
      if (refused.code !== "job_taken") throw refused;
    });
  };
};
