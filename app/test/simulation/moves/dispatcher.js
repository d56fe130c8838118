import { hasEnded, hasReached, isActive, nextStep } from "@tow/rules";
import { watchOffer } from "../watchers/offers.js";
import { cancel, comment, edit, handleRequest, issueWaybill, reply } from "./messages.js";
import { addRival } from "./rival.js";

const MOST_JOBS = 4;
const AUTOMATIC = { autoOffer: true, offerTo: undefined };
const ROADSIDE = {
  service: "roadside",
  dropAddress: undefined,
  dropLat: undefined,
  dropLng: undefined,
};

/** A quarter of calls are roadside jobs, and a quarter are left for the server to offer. */
export const offerJob = async (shift, fields) => {
  const { world, dice, ledger, count } = shift;
  const job = await world.server.offer(shift.driver, {
    ...fields,
    ...((shift.service ?? dice.pick(["tow", "tow", "tow", "roadside"])) === "roadside" && ROADSIDE),
    ...(dice.chance(0.25) && AUTOMATIC),
  });
  ledger.jobs.push(job);
  count(`${job.service}Jobs`);
  if (job.autoOffer) await shift.sweep();
  else watchOffer(shift, job);
  return job;
};

const recordStep = (shift, job) => {
  const { id: jobId, assignmentSeq } = job;
  const toStatus = nextStep(job);
  shift.turns += 1;
  shift.count("recordedSteps");
  shift.ledger.recordedSteps.push({ jobId, assignmentSeq, toStatus });
  return shift.world.server.dispatch(`POST /dispatch/jobs/${jobId}/steps`, {
    toStatus,
    reason: "Phoned",
  });
};

export const reassign = async (shift, job) => {
  const { world, dice, ledger, rivals } = shift;
  if (hasReached(job.status, "delivered")) return;
  const isToDriver = rivals.has(job.id) || dice.chance(0.5);
  const rival = isToDriver ? null : await addRival(shift);
  shift.turns += 1;
  shift.count(isToDriver ? "reassignedToDriver" : "reassignedAway");
  // The phone may now learn of the job's next turn without ever seeing the end of this one.
  for (const message of ledger.messages) message.wasHandedOver ||= message.jobId === job.id;
  // What was said meanwhile is context for whoever has the job next.
  for (const [secret, jobId] of isToDriver ? ledger.secrets : []) {
    if (jobId === job.id) ledger.secrets.delete(secret);
  }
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
  ledger.returnedJobIds.push(job.id);
  watchOffer(shift, offered);
};

const TALK = [comment, reply, edit, edit, issueWaybill, handleRequest];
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
  // Now and then a call comes while the driver is busy.
  if (ledger.jobs.length < MOST_JOBS && dice.chance(needsWork ? 0.6 : 0.03)) return offerJob(shift);
  if (!job.assignedDriverId) return;
  if (hasEnded(job.status)) return dice.pick([comment, reply])(shift, job);
  if (rival && dice.chance(0.3)) return rival.advance(job);
  return dice.pick(ON_ACTIVE_JOB)(shift, job);
};

/** Makes one of `moves` on the newest job, if that is under way. */
export const dispatchOneOf = async (shift, moves) => {
  const job = await shift.world.server.job(shift.ledger.jobs.at(-1));
  if (isActive(job.status)) await shift.dice.pick(moves)(shift, job);
};

/** Dispatch says something about the job, and only now and then takes it in hand. */
export const followJob = (shift) =>
  dispatchOneOf(shift, shift.dice.chance(0.9) ? TALK : ON_ACTIVE_JOB);

/** Dispatch has heard nothing from the driver, and takes the job in hand. */
export const rescue = (shift) => dispatchOneOf(shift, [recordStep, recordStep, reassign]);
