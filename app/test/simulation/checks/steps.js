import { STEPS, hasReached, stepsOf } from "@tow/rules";
import { isFromSlowClock, isNearClockChange, isTimeOf, timeOfDay } from "./times.js";

const takenAt = ({ at, tappedAt }) => (tappedAt && tappedAt < at ? tappedAt : at);

/** A timeline never runs backwards, so a tap from before another phone's earlier step takes its time. */
const isHeldBack = (time, tap, previous, allTaps) =>
  time === takenAt(previous) &&
  tap.at < Date.parse(time) &&
  allTaps.some(
    (other) => other.handset !== tap.handset && !hasReached(other.toStatus, tap.toStatus),
  );

/** A tap can reach a restored server before the phone knows to send those before it again. */
const isHeldByRecord = (event, events, { ledger }) =>
  ledger.wasRestored({ id: event.jobId }) &&
  event.recordedBy === "driver" &&
  events.some(({ recordedBy, at }) => recordedBy === "dispatch" && at === event.at);

function* checkEvent(event, earlier, allTaps, shift) {
  const previous = earlier.at(-1);
  const { ledger } = shift;
  const { jobId, assignmentSeq, toStatus, recordedBy, timeUncertain } = event;
  const taps = allTaps.filter((tap) => tap.toStatus === toStatus);
  const shown = taps.filter((tap) => tap.wasShown && !tap.mayBeLost);
  if (new Set(shown.map((tap) => tap.handset)).size < shown.length) {
    yield `Step ${toStatus} had to be confirmed twice`;
  }
  const recordings = ledger.recordedSteps.filter(
    (step) =>
      step.jobId === jobId && step.assignmentSeq === assignmentSeq && step.toStatus === toStatus,
  );
  const wasRecorded = recordings.some(({ isForgotten }) => !isForgotten);
  // A phone gives back what dispatch had recorded before a restore, and does not vouch for its time.
  if (timeUncertain && recordings.some(({ isForgotten }) => isForgotten)) return;
  // A tap on a turn that a restore lost may be taken for the next turn, no earlier than that allows.
  const isOrphan = (tap) => tap.mayBeLost && tap.jobId === jobId && tap.toStatus === toStatus;
  if (ledger.wasRestored({ id: jobId }) && ledger.steps.some(isOrphan)) return;
  if (wasRecorded !== (recordedBy === "dispatch")) yield `Step ${toStatus} has the wrong author`;

  const time = wasRecorded ? event.tappedAt : event.at;
  if (wasRecorded && !time) {
    if (shown.length > 0) yield `The tap for recorded step ${toStatus} was lost`;
  } else if (taps.length === 0) yield `Step ${toStatus} came from nowhere`;
  else if (isHeldByRecord(event, earlier, shift)) return;
  else if (timeUncertain) {
    if (isFromSlowClock(event.receivedAt, shift)) return;
    if (!taps.some((tap) => isNearClockChange(tap) || isHeldBack(time, tap, previous, allTaps)))
      yield `Step ${toStatus} is uncertain for no reason`;
  } else if (!taps.some((tap) => isTimeOf(time, tap) || isHeldBack(time, tap, previous, allTaps))) {
    yield `Step ${toStatus} does not have the time of its tap, ${timeOfDay(taps[0])}, but ${time}`;
  }
}

/** A step that came too late must be told to both sides. */
function* checkLateStep(tap, job, { handedOverAt, driverId }, shift) {
  const { toStatus } = tap;
  if (shift.ledger.wasTowedMeanwhile(tap)) return;
  if (!handedOverAt && job.status !== "cancelled") return yield `Step ${toStatus} was lost`;
  const isReported = job.comments.some(
    ({ system, authorId }) =>
      authorId === driverId &&
      system?.code === "late_steps" &&
      hasReached(system.toStatus, toStatus),
  );
  if (!isReported) yield `Dispatch never heard of late step ${toStatus}`;
  const isTold = [...shift.ledger.notices.values()].some(
    ({ code, jobId }) => jobId === job.id && ["cancelled", "handedOver"].includes(code),
  );
  if (!isTold && !shift.ledger.signOut) yield `The driver was not told why ${toStatus} was dropped`;
}

function* checkAssignment(job, assignment, shift) {
  const isOwn = ({ assignmentSeq }) => assignmentSeq === assignment.seq;
  const events = job.events.filter((event) => isOwn(event) && STEPS.includes(event.toStatus));
  const taps = shift.ledger.steps.filter((tap) => tap.jobId === job.id && isOwn(tap));
  const steps = stepsOf(job);

  for (const [index, event] of events.entries()) {
    const { toStatus } = event;
    if (toStatus !== steps[index]?.status) yield `Step ${toStatus} is out of order or doubled`;
    if (event.driverId !== assignment.driverId) yield `Step ${toStatus} is under another's name`;
    if (index > 0) yield* checkEvent(event, events.slice(0, index), taps, shift);
  }
  for (const tap of taps) {
    if (tap.mayBeLost) continue;
    if (tap.driver.id !== assignment.driverId) yield "A job had two drivers";
    if (!tap.wasShown || events.some(({ toStatus }) => toStatus === tap.toStatus)) continue;
    yield* checkLateStep(tap, job, assignment, shift);
  }
}

function* checkReceiver(job, { ledger }) {
  const event = job.events.find(({ toStatus }) => toStatus === "delivered");
  const taps = ledger.steps.filter((tap) => tap.jobId === job.id && tap.toStatus === "delivered");
  const taken = taps.filter((tap) => tap.assignmentSeq === event?.assignmentSeq);
  if (job.receivedBy && !taps.some(({ receivedBy }) => receivedBy === job.receivedBy)) {
    yield "Who received the car came from nowhere";
  }
  const isSure = ({ wasShown, mayBeLost, receivedBy }) => wasShown && !mayBeLost && receivedBy;
  if (!job.receivedBy && taken.length > 0 && taken.every(isSure))
    yield "Who received the car was lost";
}

/** Each driver's turn on the job has its steps once, in order, and at the times of their taps. */
export function* checkSteps(job, shift) {
  yield* checkReceiver(job, shift);
  for (const [index, assignment] of job.assignments.entries()) {
    const next = job.assignments[index + 1];
    const isAfter = (time) => assignment.handedOverAt <= time || isFromSlowClock(time, shift);
    if (next && !(assignment.handedOverAt && isAfter(next.acceptedAt))) {
      yield "A job had two drivers";
    }
    yield* checkAssignment(job, assignment, shift);
  }
}
