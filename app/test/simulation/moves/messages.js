// What dispatch says about a job. Each takes the job as dispatch has just read it.
import { TRIP } from "../../../../testing/client.js";
import { AS_PNG, PNG } from "../../../../testing/files.js";

export const EDITED_FIELDS = ["notes", "vehicleDesc", "dropAddress"];

/** Sends `say(token)`. What is said to a driver with no phone in the shift is a secret. */
const tell = async ({ ledger, count, drivers }, job, fields, say) => {
  const { assignmentSeq = job.assignmentSeq, isPrivate } = fields;
  const addresseeId = job.assignments.find(({ seq }) => seq === assignmentSeq)?.driverId;
  const isSecret = addresseeId && !drivers.some(({ id }) => id === addresseeId);
  const driverId = isSecret ? null : addresseeId;
  const message = ledger.addMessage({ ...fields, jobId: job.id, assignmentSeq, driverId });
  if (isSecret && !isPrivate) ledger.secrets.set(message.token, job.id);
  count(isPrivate ? "repliesByDispatch" : `${fields.kind}sByDispatch`);
  const { id, revision, version } = await say(message.token);
  Object.assign(message, { revision, version }, id !== job.id && { id });
  if (isSecret && message.id) ledger.secrets.set(id, job.id);
};

export const comment = (shift, job) =>
  tell(shift, job, { kind: "comment" }, (body) =>
    shift.world.server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, { body }),
  );

/** To one of those who have had the job, and to nobody else. */
export const reply = (shift, job) => {
  const { seq: assignmentSeq } = shift.dice.pick(job.assignments);
  return tell(shift, job, { kind: "comment", assignmentSeq, isPrivate: true }, (body) =>
    shift.world.server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, { body, assignmentSeq }),
  );
};

/** A drop-off turns a roadside job into a tow. */
export const edit = (shift, job) => {
  const { world, dice, count } = shift;
  const field = dice.pick(EDITED_FIELDS);
  const garage = world.town?.garages[0] ?? { lat: TRIP.dropLat, lng: TRIP.dropLng };
  const pin = field === "dropAddress" && {
    dropLat: job.dropLat ?? garage.lat,
    dropLng: job.dropLng ?? garage.lng,
  };
  if (pin && job.service === "roadside") count("turnedIntoTows");
  return tell(shift, job, { kind: "edit", field }, (value) =>
    world.server.dispatch(`PATCH /dispatch/jobs/${job.id}`, { [field]: value, ...pin }),
  );
};

export const issueWaybill = (shift, job) => {
  const { dice, world } = shift;
  if (job.service === "roadside") return;
  const file = Buffer.concat([PNG, Buffer.alloc(dice.pick([100, 40_000]), dice.newId())]);
  return tell(shift, job, { kind: "waybill", file }, () =>
    world.server.dispatch(`POST /dispatch/jobs/${job.id}/waybills`, file, AS_PNG),
  );
};

export const cancel = (shift, job) => {
  shift.turns += 1;
  return tell(shift, job, { kind: "cancellation" }, (reason) =>
    shift.world.server.cancel(job, reason),
  );
};

/** Settles the driver's requests to cancel, and the job goes on. With none, it comments. */
export const handleRequest = async (shift, job) => {
  const flags = job.attention.filter(({ kind }) => kind === "cancel_request");
  if (flags.length === 0) return comment(shift, job);
  for (const flag of flags) {
    shift.count("requestsHandled");
    const request = shift.ledger.comments.find(({ body }) => body === flag.comment.body);
    shift.ledger.handled.push({ request });
    await shift.world.server.dispatch(`DELETE /dispatch/jobs/${job.id}/attention/${flag.id}`);
  }
};
