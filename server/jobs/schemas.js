import { DETAILS, LIMITS, STATUSES } from "@tow/rules";
import { phone } from "../fleet/schemas.js";
import { id, latitude, listOf, longitude, oneOf, orNull, text } from "../http/schemas.js";

export const status = oneOf(STATUSES);

const schemaOf = ({ type, limit, isRequired }) => {
  const schema = { text: text(limit, Number(isRequired)), phone, lat: latitude, lng: longitude }[
    type
  ];
  return isRequired ? schema : orNull(schema);
};

/** The schemas of some of a job's details, by field. */
export const detailFields = (isWanted) =>
  Object.fromEntries(DETAILS.filter(isWanted).map((row) => [row.field, schemaOf(row)]));

export const pickupFields = detailFields(({ stop }) => stop === "pickup");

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
