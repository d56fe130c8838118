import { STEPS } from "@tow/rules";
import { unsent } from "../support/world.js";

const TIME_ERROR_MS = 300;

const isAt = (time, { at }) => Math.abs(Date.parse(time) - at) <= TIME_ERROR_MS;

function* checkSteps(job, ledger) {
  const taps = ledger.steps.filter((step) => step.jobId === job.id);
  const events = job.events.filter(({ toStatus }) => STEPS.indexOf(toStatus) > 0);
  const wasToldCancelled = job.status === "cancelled" && ledger.notices.has(`cancelled ${job.id}`);

  for (const [index, { toStatus, at }] of events.entries()) {
    if (toStatus !== STEPS[index + 1]) yield `Step ${toStatus} is out of order or doubled`;
    const tapsOfStep = taps.filter((tap) => tap.toStatus === toStatus);
    const shown = tapsOfStep.filter((tap) => tap.wasShown);
    if (shown.length > 1) yield `Step ${toStatus} had to be confirmed twice`;
    if (!(shown.length > 0 ? shown : tapsOfStep).some((tap) => isAt(at, tap))) {
      yield `Step ${toStatus} does not have the time of its tap`;
    }
  }
  for (const { toStatus, wasShown } of taps) {
    const hasArrived = events.some((event) => event.toStatus === toStatus);
    if (wasShown && !hasArrived && !wasToldCancelled) yield `Step ${toStatus} was lost`;
  }
}

/** For comments and points. `field` tells one from another, and `timeField` is the server's. */
function* checkLane(name, made, stored, { field, timeField, mayBeLost }) {
  const places = stored.map((row) => made.findIndex((entry) => entry[field] === row[field]));
  if (places.includes(-1)) yield `A ${name} came from nowhere`;
  if (new Set(places).size < places.length) yield `A ${name} was doubled`;
  if (places.some((place, index) => place < places[index - 1])) yield `A ${name} is out of order`;
  for (const [place, entry] of made.entries()) {
    const row = stored[places.indexOf(place)];
    if (!row && entry.wasShown && !mayBeLost) yield `A ${name} was lost`;
    if (row && !isAt(row[timeField], entry)) yield `A ${name} has the wrong time`;
  }
}

/** Everything that broke the promise in one shift, in words. */
export const checkShift = ({ phone, ledger, jobs, track }) => [
  ...ledger.wrongs,
  ...jobs.flatMap((job) => [
    ...checkSteps(job, ledger),
    ...checkLane(
      "comment",
      ledger.comments.filter(({ jobId }) => jobId === job.id),
      job.comments,
      { field: "body", timeField: "sentAt" },
    ),
  ]),
  ...checkLane("point", ledger.points, track, {
    field: "lat",
    timeField: "recordedAt",
    // A point that cannot be written waits in memory, and goes with the process.
    mayBeLost: ledger.hadFailedWrite && ledger.starts > 1,
  }),
  // One phone and a truthful server give the driver nothing else to be told.
  ...[...ledger.notices]
    .filter(([id]) => !id.startsWith("cancelled"))
    .map(([, text]) => `The driver was told: ${text}`),
  ...(unsent(phone).total > 0 ? ["The queue is not empty"] : []),
  ...(ledger.agreesWith(jobs) ? [] : ["The screen disagrees with the server"]),
  ...(phone.state().session.phase === "signedIn" ? [] : ["The driver was signed out"]),
];
