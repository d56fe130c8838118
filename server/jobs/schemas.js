import { LIMITS, STATUSES } from "@tow/rules";
import { phone } from "../fleet/schemas.js";
import { id, latitude, listOf, longitude, oneOf, orNull, text } from "../http/schemas.js";

export const status = oneOf(STATUSES);

export const pickupFields = { pickupLat: latitude, pickupLng: longitude, pickupAddress: text(500) };
export const dropoffFields = { dropLat: latitude, dropLng: longitude, dropAddress: text(500) };

// A job's details are what dispatch types, and may edit.
export const requiredDetails = {
  reference: text(100),
  ...pickupFields,
  ...dropoffFields,
  vehicleDesc: text(500),
};
export const optionalDetails = {
  notes: orNull(text(2000, 0)),
  contactName: orNull(text(100, 0)),
  contactPhone: phone,
};

export const offerFields = {
  offerTo: { ...listOf(id), maxItems: 1000 },
  offerSeconds: { type: "number", minimum: 0.5, maximum: 86_400, default: LIMITS.offerSeconds },
};

export const assignmentSeq = {
  type: "integer",
  minimum: 1,
  description: "The job's `assignmentSeq` when the driver did this",
};

export const seenAssignmentSeq = {
  ...assignmentSeq,
  description: "The job's `assignmentSeq` as you saw it. If it has changed hands, nothing changes",
};
