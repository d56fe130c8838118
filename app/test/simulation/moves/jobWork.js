import { CANCEL_REQUEST_PREFIX, nextStep } from "@tow/rules";
import { selectActiveJob } from "../../../src/store/selectors/index.js";

/** `work` resolves to true once the app shows it as taken. After a kill, it may go either way. */
const attempt = async ({ world, ledger, handset, driver }, lane, job, fields, work) => {
  const { id: jobId, assignmentSeq } = job;
  const entry = { ...fields, jobId, assignmentSeq, at: world.now(), handset, driver };
  entry.mayBeLost = ledger.isTurnLost(jobId, assignmentSeq);
  ledger[lane].push(entry);
  if (await handset.phone.finish(work.catch(() => false))) entry.wasShown = true;
};

export const confirmStep = (shift, job) => {
  const toStatus = nextStep(job);
  const isNamed = toStatus === "delivered" && shift.dice.chance(0.5);
  const receivedBy = isNamed ? `Clerk ${shift.ledger.steps.length}` : undefined;
  const tap = () =>
    shift.handset.phone.app.advance(job.id, toStatus, { receivedBy, revision: job.revision });
  const doubleTap = () => Promise.all([tap(), tap()]).then(([a, b]) => a || b);
  return attempt(
    shift,
    "steps",
    job,
    { toStatus, receivedBy, shown: job },
    shift.dice.chance(0.1) ? doubleTap() : tap(),
  );
};

export const writeComment = (shift, job, isRequest = shift.dice.chance(0.3)) => {
  const body = `${isRequest ? CANCEL_REQUEST_PREFIX : "Comment"} ${shift.ledger.comments.length}`;
  const sent = shift.handset.phone.app.sendComment(job.id, body).then(() => true);
  return attempt(shift, "comments", job, { body }, sent);
};

/** The signal goes, and the driver carries on with their job, if they have one. */
export const workOffline = async (shift) => {
  const { world, dice, handset } = shift;
  handset.weather.noSignal();
  for (let moves = 1 + dice.below(6); moves > 0; moves -= 1) {
    const job = handset.phone.isInFront() && selectActiveJob(handset.phone.state());
    if (!job) return;
    await dice.pick([confirmStep, confirmStep, writeComment])(shift, job);
    await world.pass(dice.pick([400, 1000]));
  }
};
