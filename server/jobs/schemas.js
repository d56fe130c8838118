import { LIMITS, STATUSES } from "@tow/rules";
import { Comment } from "./comments/schemas.js";
import {
  boolean,
  id,
  integer,
  latitude,
  listOf,
  longitude,
  number,
  oneOf,
  orNull,
  record,
  string,
  text,
  time,
} from "../http/schemas.js";

export const status = oneOf(STATUSES);
export const notes = text(2000, 0);

export const tripFields = {
  pickupLat: latitude,
  pickupLng: longitude,
  pickupAddress: text(500),
  dropLat: latitude,
  dropLng: longitude,
  dropAddress: text(500),
  vehicleDesc: text(500),
};

export const offerTo = { ...listOf(id), minItems: 1, maxItems: 1000 };
export const offerSeconds = {
  type: "number",
  minimum: 0.5,
  maximum: 86_400,
  default: LIMITS.offerSeconds,
};

const JobStatusEvent = record({
  id: string,
  jobId: string,
  clientEventId: string,
  fromStatus: status,
  toStatus: status,
  at: { ...time, description: "When the driver confirmed it" },
  receivedAt: { ...time, description: "When it reached the server" },
  lat: orNull(number),
  lng: orNull(number),
});

const jobFields = {
  id: string,
  companyId: string,
  revision: { ...integer, description: "Grows with each change" },
  reference: string,
  status,
  assignedDriverId: orNull(string),
  truckId: orNull(string),
  ...tripFields,
  notes,
  offerExpiresAt: time,
  etaSeconds: orNull(integer),
  etaApproximate: orNull(boolean),
  etaUpdatedAt: orNull(time),
  cancelReason: orNull(string),
  createdAt: time,
  updatedAt: time,
  endedAt: orNull(time),
  events: listOf(JobStatusEvent),
};

export const Job = record(jobFields);

export const DispatchJob = record({
  ...jobFields,
  offers: listOf(
    record({
      driverId: string,
      state: oneOf(["open", "accepted", "declined", "expired", "closed"]),
      reason: orNull(string),
      available: { ...boolean, description: "False while the driver is off duty or busy" },
    }),
  ),
  unanswered: {
    ...orNull(Comment),
    description: "The latest cancel request or system comment that dispatch has not answered",
  },
});
