import { SERVICES } from "@tow/rules";
import {
  boolean,
  integer,
  listOf,
  number,
  oneOf,
  orNull,
  record,
  string,
  time,
} from "../../http/schemas.js";
import { assignmentSchemas } from "../assignments/views.js";
import { flagSchemas } from "../attention/views.js";
import { offerSchemas } from "../offers/views.js";
import { described, detailFields, status } from "../schemas.js";

export const eventFields = {
  id: string,
  jobId: string,
  clientEventId: string,
  assignmentSeq: integer,
  driverId: described(orNull(string), "Whose step it is. Null for a cancellation or a hand-over"),
  fromStatus: status,
  toStatus: described(status, "For dispatch, `offered` is a hand-over"),
  at: described(time, "When the driver confirmed it, or the time that dispatch gave"),
  receivedAt: described(time, "When it reached the server"),
  recordedBy: oneOf(["driver", "dispatch"]),
  reason: described(orNull(string), "Dispatch's reason"),
  tappedAt: described(orNull(time), "The driver's tap, when dispatch was first"),
  timeUncertain: described(boolean, "The true time is not known, because a clock was wrong"),
  lat: orNull(number),
  lng: orNull(number),
  distanceToStopM: described(
    orNull(integer),
    "For On scene and Delivered with a position: to the stop as it stood when the step arrived",
  ),
  missed: described(listOf(string), "The fields whose change the driver had not seen"),
};

export const estimateFields = {
  etaSeconds: orNull(integer),
  etaLowSeconds: described(orNull(integer), "With `etaHighSeconds`, the 80% range"),
  etaHighSeconds: orNull(integer),
  etaApproximate: orNull(boolean),
  etaUpdatedAt: described(orNull(time), "When it was made, or when the truck then set off"),
};

const jobFields = {
  id: string,
  companyId: string,
  revision: described(integer, "Grows with each change. Never replace a job with an older one"),
  status,
  service: described(
    oneOf(SERVICES),
    "A roadside job has no drop-off, and goes from `on_scene` to `completed`",
  ),
  ...detailFields(({ driverSees }) => driverSees !== "never"),
  workedTo: described(
    orNull(
      record(
        {},
        detailFields(({ driverSees }) => driverSees === "always"),
      ),
    ),
    "What the driver worked to, for each field whose change reached them too late",
  ),
  assignedDriverId: orNull(string),
  truckId: orNull(string),
  assignmentSeq: described(integer, "1, and one more after each hand-over"),
  handedOver: described(boolean, "True to the driver who lost the job, which reads as cancelled"),
  offeredAt: described(orNull(time), "When the current round of offers began"),
  offerExpiresAt: time,
  ...estimateFields,
  cancelReason: orNull(string),
  cancelRequestId: described(orNull(string), "The comment that asks to cancel, while it waits"),
  createdAt: time,
  updatedAt: time,
  endedAt: orNull(time),
  events: described(listOf(record(eventFields)), "A driver gets those of their own assignment"),
};

export const Job = record({
  ...jobFields,
  awaitsReceipt: described(boolean, "No phone of this driver has confirmed an edit or the ending"),
});

export const DispatchJob = record({
  ...jobFields,
  ...detailFields(({ driverSees }) => driverSees === "never"),
  firstPickup: described(
    orNull(record({ address: string, lat: number, lng: number })),
    "Where the car was first loaded, if the pickup has moved with a hand-over",
  ),
  ...offerSchemas,
  ...assignmentSchemas,
  ...flagSchemas,
});
