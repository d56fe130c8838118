import { shallowEqual } from "react-redux";
import { ifMadeBefore } from "../../refusal.js";
import { useChange } from "../../store/changes.js";
import { isEmpty } from "../../ui/formValues.js";
import { changesToTrip } from "./TripFields.js";

const isOfferedAs = (job, { autoOffer, offerTo }) => {
  if (!offerTo) return job.autoOffer === autoOffer;
  const asked = job.offers.filter(({ state }) => state === "open").map(({ driverId }) => driverId);
  return !job.autoOffer && shallowEqual(asked.sort(), [...offerTo].sort());
};

/**
 * An earlier try may have arrived, though its answer was lost and the form has changed since. Returns
 * a function of the form's `trip` and `offer`, whose handler for `catch` gives them to that job.
 */
export const useCatchUp = () => {
  const fetchJob = useChange("fetchJob");
  const changeJob = useChange("changeJob");
  const offerJob = useChange("offerJob");
  return (trip, offer) =>
    ifMadeBefore(async (id) => {
      const job = await fetchJob({ id });
      const changes = changesToTrip(job, trip);
      if (!isEmpty(changes)) await changeJob({ id, body: changes });
      if (job.assignedDriverId || isOfferedAs(job, offer)) return job;
      return offerJob({ id, body: offer });
    });
};
