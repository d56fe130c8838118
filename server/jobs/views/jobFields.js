// Every field that is sent is named, here and in the views beside this, so a new column goes nowhere.
import { DETAILS } from "@tow/rules";
import { toIso } from "../../http/times.js";
import { presentEstimate } from "../estimates/present.js";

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
});

/** The job's details, with null for those that are not shown. */
export const presentDetails = (job, isShown = () => true) =>
  Object.fromEntries(DETAILS.map((row) => [row.field, isShown(row, job) ? job[row.field] : null]));

/** What dispatch and any driver who may see the job are both sent. */
export const commonFields = (job, { events, flags }) => ({
  id: job.id,
  companyId: job.companyId,
  revision: job.revision,
  status: job.status,
  assignedDriverId: job.assignedDriverId,
  truckId: job.truckId,
  assignmentSeq: job.assignmentSeq,
  handedOver: Boolean(job.handedOver),
  offeredAt: toIso(job.offeredAt),
  offerExpiresAt: toIso(job.offerExpiresAt),
  ...presentEstimate(job, events),
  cancelReason: job.cancelReason,
  cancelRequestId: flags.findLast(({ kind }) => kind === "cancel_request")?.id ?? null,
  createdAt: toIso(job.createdAt),
  updatedAt: toIso(job.updatedAt),
  endedAt: toIso(job.endedAt),
});
