// Every field that is sent is named, here and in the views beside this, so a new column goes nowhere.
import { fieldsWhere, serviceOf } from "@tow/rules";
import { toIso } from "../../http/times.js";
import { cancelRequestIdOf } from "../attention/views.js";
import { presentEstimate } from "../estimates/present.js";
import { workedTo } from "./worked.js";

export const presentEvent = (event) => ({
  id: event.id,
  jobId: event.jobId,
  clientEventId: event.clientEventId,
  assignmentSeq: event.assignmentSeq,
  driverId: event.driverId,
  fromStatus: event.fromStatus,
  toStatus: event.toStatus,
  at: toIso(event.at),
  receivedAt: toIso(event.receivedAt),
  recordedBy: event.recordedBy,
  reason: event.reason,
  tappedAt: toIso(event.tappedAt),
  timeUncertain: event.timeUncertain === 1,
  lat: event.lat,
  lng: event.lng,
  distanceToStopM: event.distanceToStopM,
  missed: Object.keys(JSON.parse(event.missed) ?? {}).filter((field) => field !== "wentTo"),
});

const TIMES = fieldsWhere(({ type }) => type === "time");

export const presentDetail = (field, value) => (TIMES.includes(field) ? toIso(value) : value);

export const presentDetails = (job, fields) =>
  Object.fromEntries(fields.map((field) => [field, presentDetail(field, job[field])]));

const presentWorkedTo = (worked) => worked && presentDetails(worked, Object.keys(worked));

/** What dispatch and any driver who may see the job are both sent. */
export const commonFields = (job, { events, flags }) => ({
  companyId: job.companyId,
  revision: job.revision,
  status: job.status,
  service: serviceOf(job),
  workedTo: presentWorkedTo(workedTo(job, events)),
  assignedDriverId: job.assignedDriverId,
  truckId: job.truckId,
  assignmentSeq: job.assignmentSeq,
  handedOver: Boolean(job.handedOver),
  offeredAt: toIso(job.offeredAt),
  offerExpiresAt: toIso(job.offerExpiresAt),
  ...presentEstimate(job, events),
  cancelReason: job.cancelReason,
  cancelRequestId: cancelRequestIdOf(flags),
  createdAt: toIso(job.createdAt),
  updatedAt: toIso(job.updatedAt),
  endedAt: toIso(job.endedAt),
});
