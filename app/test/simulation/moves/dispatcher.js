import { hasEnded, hasReached, isActive, nextStep } from "@tow/rules";
import { AS_PNG, PNG } from "../../../../testing/files.js";
import { watchOffer } from "../watchers/offers.js";
import { addRival } from "./rival.js";

const MOST_JOBS = 4;
const EDITED_FIELDS = ["notes", "vehicleDesc", "dropAddress"];

export const offerJob = async (shift, fields) => {
  const job = await shift.world.server.offer(shift.driver, fields);
  shift.ledger.jobs.push(job);
  watchOffer(shift, job);
  return job;
};

/** Sends `say(token)`. What is said about a job that the driver has lost is a secret from them. */
const tell = async ({ ledger, count, rivals }, job, fields, say) => {
  const isSecret = rivals.has(job.id);
  const driverId = isSecret ? null : job.assignedDriverId;
  const { id: jobId, assignmentSeq } = job;
  const message = ledger.addMessage({ ...fields, jobId, assignmentSeq, driverId });
  if (isSecret) ledger.secrets.set(message.token, job.id);
  count(`${fields.kind}sByDispatch`);
  const { id, revision, version } = await say(message.token);
  Object.assign(message, { revision, version }, id !== job.id && { id });
  if (isSecret && message.id) ledger.secrets.set(id, job.id);
};

const comment = (shift, job) =>
  tell(shift, job, { kind: "comment" }, (body) =>
    shift.world.server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, { body }),
  );

const edit = (shift, job) => {
  const field = shift.dice.pick(EDITED_FIELDS);
  const pin = field === "dropAddress" && { dropLat: job.dropLat, dropLng: job.dropLng };
  return tell(shift, job, { kind: "edit", field }, (value) =>
    shift.world.server.dispatch(`PATCH /dispatch/jobs/${job.id}`, { [field]: value, ...pin }),
  );
};

const issueWaybill = (shift, job) => {
  const { dice, world } = shift;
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

const recordStep = (shift, job) => {
  const { id, assignmentSeq } = job;
  const toStatus = nextStep(job);
  shift.turns += 1;
  shift.count("recordedSteps");
  shift.ledger.recordedSteps.push({ jobId: id, assignmentSeq, toStatus });
  return shift.world.server.dispatch(`POST /dispatch/jobs/${id}/steps`, {
    toStatus,
    reason: "Phoned",
  });
};

const reassign = async (shift, job) => {
  const { world, dice, ledger, rivals } = shift;
  if (hasReached(job.status, "delivered")) return;
  const isToDriver = rivals.has(job.id) || dice.chance(0.5);
  const rival = isToDriver ? null : await addRival(shift);
  shift.turns += 1;
  shift.count(isToDriver ? "reassignedToDriver" : "reassignedAway");
  // The phone may now learn of the job's next turn without ever seeing the end of this one.
  for (const message of ledger.messages) message.wasHandedOver ||= message.jobId === job.id;
  const offered = await world.server.dispatch(`POST /dispatch/jobs/${job.id}/reassign`, {
    reason: "Truck broke down",
    offerTo: [(rival ?? shift.driver).id],
  });
  if (rival) {
    rivals.set(job.id, rival);
    ledger.secrets.set(rival.id, job.id);
    return rival.accept(job);
  }
  rivals.delete(job.id);
  for (const [secret, jobId] of ledger.secrets) if (jobId === job.id) ledger.secrets.delete(secret);
  watchOffer(shift, offered);
};

const TALK = [comment, comment, edit, edit, issueWaybill];
const ON_ACTIVE_JOB = [...TALK, recordStep, recordStep, reassign, reassign, cancel];

/** Dispatch does one thing: mostly about the newest job, or else it finds the driver another. */
export const dispatch = async (shift) => {
  const { world, dice, ledger, rivals } = shift;
  const job = await world.server.job(
    dice.chance(0.75) ? ledger.jobs.at(-1) : dice.pick(ledger.jobs),
  );
  const rival = rivals.get(job.id);
  const isOver = hasEnded(job.status) || rival || Date.parse(job.offerExpiresAt) < world.now();
  const needsWork = job.id === ledger.jobs.at(-1).id && isOver && (rival || !isActive(job.status));
  if (needsWork && ledger.jobs.length < MOST_JOBS && dice.chance(0.6)) return offerJob(shift);
  if (!job.assignedDriverId) return;
  if (hasEnded(job.status)) return comment(shift, job);
  if (rival && dice.chance(0.3)) return rival.advance(job);
  return dice.pick(ON_ACTIVE_JOB)(shift, job);
};

/** Dispatch says something about the newest job, and only now and then takes it in hand. */
export const followJob = async (shift) => {
  const { world, dice, ledger } = shift;
  const job = await world.server.job(ledger.jobs.at(-1));
  if (isActive(job.status)) await dice.pick(dice.chance(0.9) ? TALK : ON_ACTIVE_JOB)(shift, job);
  else if (job.assignedDriverId && dice.chance(0.2)) await comment(shift, job);
};

/** Dispatch has heard nothing from the driver of the newest job, and takes it in hand. */
export const rescue = async (shift) => {
  const job = await shift.world.server.job(shift.ledger.jobs.at(-1));
  if (isActive(job.status)) await shift.dice.pick([recordStep, recordStep, reassign])(shift, job);
};
