import { integer, listOf, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { eventFields } from "../jobs/views/schemas.js";

const { at, ...stepFields } = eventFields;

export const LogEntry = record(
  {
    at: time,
    kind: oneOf(["created", "offered", "declined", "edited", "step", "reassigned", "waybill"]),
  },
  {
    ...stepFields,
    recordedAt: {
      ...orNull(time),
      description: "Dispatch's time for a step. `at` is the tap's, if earlier",
    },
    driverName: orNull(string),
    drivers: { ...listOf(record({ id: string, name: string })), description: "Who was offered it" },
    expiresAt: time,
    changes: {
      type: "object",
      additionalProperties: record({ old: {}, new: {} }),
      description: "By field. A stop comes with all three of its fields",
    },
    unitNumber: string,
    plate: string,
    waybillId: string,
    version: integer,
  },
);

export const Report = record({
  firstEtaSeconds: { ...orNull(integer), description: "The first estimate to the pickup" },
  secondsToContact: { ...orNull(integer), description: "From creation to On scene" },
  reachedPickupAt: { ...orNull(time), description: "The first position within 150 m" },
  metresToPickup: { ...orNull(integer), description: "Driven from Accepted to On scene" },
  metresLoaded: { ...orNull(integer), description: "Driven from Loaded to Delivered" },
});
