import { DETAILS, STATUSES } from "@tow/rules";
import { phone } from "../fleet/schemas.js";
import { id, latitude, longitude, oneOf, orNull, record, text, time } from "../http/schemas.js";

export const status = oneOf(STATUSES);

export const described = (schema, description) => ({ ...schema, description });

const TYPES = {
  text: ({ limit }, isRequired) => text(limit, Number(isRequired)),
  phone: () => phone,
  lat: () => latitude,
  lng: () => longitude,
  time: () => time,
  choice: ({ values }) => oneOf([...values, null]),
};

const DESCRIPTIONS = {
  pickupAddress: "An address always comes with its latitude and longitude",
  dropAddress: "With its pin, null for a roadside job. Giving all three makes that job a tow",
  contactPhone: "A driver gets the contact only while on the job",
  client: "Who pays",
  requestedAt: "When the call came. By default, when the job was created",
  dueAt: "When the truck must be at the pickup",
  holdUntil: "For a job booked ahead: until then it is neither flagged nor offered automatically",
  truckType: "The type of truck that an automatic offer looks for",
  externalId: "Your own id, which no other job of the company may have",
  receivedBy: "Who received the car, as given with Delivered",
  cancelCode: "Why it was cancelled. `gone_on_arrival`: the truck came, and the car had left",
};

const schemaOf = (row) => {
  // Whether a job needs a drop-off depends on its service.
  const isRequired = row.isRequired && row.stop !== "dropoff";
  const schema = described(TYPES[row.type](row, isRequired), DESCRIPTIONS[row.field]);
  return isRequired ? schema : orNull(schema);
};

/** The schemas of some of a job's details, by field. */
export const detailFields = (isWanted) =>
  Object.fromEntries(DETAILS.filter(isWanted).map((row) => [row.field, schemaOf(row)]));

export const pickupFields = detailFields(({ stop }) => stop === "pickup");

export const assignmentSeq = {
  type: "integer",
  minimum: 1,
  description: "The job's `assignmentSeq` when the driver did this",
};

export const seenAssignmentSeq = {
  ...assignmentSeq,
  description: "The job's `assignmentSeq` as you saw it. If it has changed hands, nothing changes",
};

export const revision = { type: "integer", minimum: 0, maximum: 2 ** 31 - 1 };
export const epoch = described(text(100, 0), "The epoch in which the phone got that revision");

export const Expected = described(
  record(
    {},
    {
      status,
      assignmentSeq: seenAssignmentSeq,
      assignedDriverId: orNull(id),
      offeredAt: orNull(time),
      ...detailFields(({ isEditable }) => isEditable),
    },
  ),
  "Values of the job as you saw it. If one differs now, nothing changes, and 409 `job_changed` " +
    "carries the `job` and those `fields`",
);
