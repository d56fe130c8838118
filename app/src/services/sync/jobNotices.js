// What the driver is told when a job arrives that differs from the one on the phone.
import { hasEnded, isActive } from "@tow/rules";

/** Each detail's fields. The first ones, up to `shown`, are its value as the driver reads it. */
const DETAILS = {
  pickup: { fields: ["pickupAddress", "pickupLat", "pickupLng"], shown: 1 },
  dropoff: { fields: ["dropAddress", "dropLat", "dropLng"], shown: 1 },
  vehicle: { fields: ["vehicleDesc"] },
  notes: { fields: ["notes"] },
  reference: { fields: ["reference"] },
  contact: { fields: ["contactName", "contactPhone"] },
};

const about = (job) => ({ jobId: job.id, reference: job.reference, at: Date.parse(job.updatedAt) });

/** The same for a cancellation and a hand-over, since each assignment ends only once. */
const endingId = ({ id, assignmentSeq }) =>
  assignmentSeq > 1 ? `cancelled ${id} ${assignmentSeq}` : `cancelled ${id}`;

export const cancellationNotice = (job) => ({
  ...about(job),
  id: endingId(job),
  code: job.handedOver ? "handedOver" : "cancelled",
  reason: job.cancelReason,
});

/** For a job that came back to this driver before the phone had heard that it was taken away. */
export const missedHandOverNotice = (known, job) => ({
  ...about(job),
  id: endingId(known),
  code: "handedOver",
  reason: null,
});

export const completionNotice = (job) => ({
  ...about(job),
  id: `completed ${job.id}`,
  code: "completedByDispatch",
});

export const changeNotices = (known, job) => {
  if (hasEnded(job.status)) return [];
  // Only the job's driver is sent the contact, so an offer's lack of one is not a change.
  const isKnown = (detail) => detail !== "contact" || isActive(known.status);
  const differs = (field) => field in known && field in job && known[field] !== job[field];
  return Object.entries(DETAILS)
    .filter(([detail, { fields }]) => isKnown(detail) && fields.some(differs))
    .map(([detail, { fields, shown }]) => ({
      ...about(job),
      id: `changed ${job.id} ${job.revision} ${detail}`,
      code: "changed",
      endsWithJob: true,
      detail,
      value: fields
        .slice(0, shown)
        .flatMap((field) => job[field] || [])
        .join(", "),
    }));
};

export const waybillNotice = (job, { id, version, issuedAt }) => ({
  ...about(job),
  id,
  code: "waybill",
  at: Date.parse(issuedAt),
  endsWithJob: true,
  version,
});
