import { TRUCK_TYPE_NAMES } from "@tow/rules";
import { formatAge } from "../time.js";

export const describeTruck = (truck) => `${truck.unitNumber}, ${TRUCK_TYPE_NAMES[truck.type]}`;

export const describePosition = (position, now) =>
  position ? `Position ${formatAge(position.recordedAt, now)}` : "No position yet";

/** A driver who has a position, as a truck on the map. */
export const markerOf = ({ id, position: { lat, lng, heading } }, label) => ({
  id,
  lat,
  lng,
  heading,
  label,
});
