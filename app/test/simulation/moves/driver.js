import {
  selectActiveJob,
  selectJob,
  selectNotices,
  selectOffers,
} from "../../../src/store/selectors/index.js";
import { confirmStep, writeComment } from "./jobWork.js";
import { changeShift } from "./shiftChange.js";

const drive = ({ dice, handset }) => handset.phone.gps.drive(dice.pick([0, 50, 90]));

const confirmAndDie = async (shift, job) => {
  await shift.dice.pick([confirmStep, writeComment])(shift, job);
  shift.handset.phone.kill();
};

/** A comment is read alone, on its notice or in its thread, and is sometimes answered. */
const readNotice = async (shift, { id, code, jobId, body }) => {
  const { dice, ledger, handset } = shift;
  const { phone } = handset;
  if (code !== "comment") return phone.finish(phone.app.dismissNotice(id));
  for (const comment of ledger.messagesIn(body)) comment.wasRead = true;
  const job = selectJob(phone.state(), jobId);
  await phone.finish(
    dice.chance(0.5) ? phone.app.markRead(jobId, [id]) : phone.app.dismissNotice(id),
  );
  if (phone.isInFront() && job.status !== "offered" && dice.chance(0.4))
    await writeComment(shift, job);
};

/** Resolves to whether the app is now in front, with its storage read. */
export const takePhoneOut = async ({ phone }) => {
  if (!phone.isInFront()) await phone.unlock();
  return phone.isInFront() && ["signedIn", "signedOut"].includes(phone.state().session.phase);
};

/** The driver looks at the phone, and does one thing that it offers: one of `onJob`, with a job. */
export const lookAtPhone = async (shift, onJob) => {
  const { dice, handset } = shift;
  const { phone } = handset;
  if (!(await takePhoneOut(handset))) return;
  if (shift.stage !== "working") return changeShift(shift);

  const state = phone.state();
  const [[notice], [offer], job] = [
    selectNotices(state),
    selectOffers(state),
    selectActiveJob(state),
  ];
  if (notice && dice.chance(0.2)) return readNotice(shift, notice);
  if (job) return dice.pick(onJob)(shift, job);
  // The answer is not waited for, so that faults meet it on its way.
  if (offer) phone.app.accept(offer.id);
};

const ON_JOB = [confirmStep, confirmStep, confirmStep, writeComment, drive];

/** The driver does one thing, and takes steps wherever the truck is. */
export const work = (shift) =>
  !shift.handset.phone.isInFront() && shift.dice.chance(0.3)
    ? drive(shift)
    : lookAtPhone(shift, [...ON_JOB, ...ON_JOB, confirmAndDie]);
