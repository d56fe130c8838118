import { hasEnded, isActive } from "@tow/rules";
import { selectJobs, selectLostJob } from "../../../src/store/selectors/index.js";
import { MINUTE } from "../../support/world.js";
import { nameOf } from "../ledger.js";
import { someDelay } from "../weather.js";
import { calmDown } from "./calm.js";

/** Strikes from the ledger what no phone can give back: all but steps and comments on known turns. */
const forget = (shift, then, track) => {
  const { ledger, rivals } = shift;
  for (const [index, { id }] of ledger.jobs.entries()) {
    if (!hasEnded(then.jobs[index]?.status)) ledger.restoredJobIds.add(id);
  }
  ledger.jobs.length = then.jobs.length;
  for (const lane of ["messages", "recordedSteps", "handled"]) {
    for (const entry of ledger[lane].slice(then.ledger[lane])) entry.isForgotten = true;
  }
  // A phone keeps one turn of a job, so an offer of the next has taken the place of the last.
  const returned = ledger.returnedJobIds.slice(then.ledger.returnedJobIds);
  const lostItsDropoff = ({ id, service }) =>
    service === "roadside" &&
    ledger.messages.some((it) => it.jobId === id && it.field === "dropAddress" && it.isForgotten);
  ledger.restoredTurns = then.jobs
    .filter((job) => !returned.includes(job.id) && !lostItsDropoff(job))
    .flatMap(({ id, assignments }) => assignments.map(({ seq }) => `${id} ${seq}`));
  for (const entry of [...ledger.steps, ...ledger.comments]) {
    entry.mayBeLost ||= ledger.isTurnLost(entry.jobId, entry.assignmentSeq);
    entry.mayComeAgain = true;
  }
  for (const point of track) ledger.fixes.get(nameOf(point)).wasStored = true;
  shift.hired.length = then.hired;
  rivals.clear();
  for (const [jobId, rival] of then.rivals) rivals.set(jobId, rival);
  for (const code of ["jobLost", "jobBack"]) ledger.mayBeTold.add(code);
  shift.turns += 1;
};

/** Takes a backup. Resolves to `restore(meanwhile)`, which ends once the phone has caught up. */
export const backUp = async (shift) => {
  const { world, dice, ledger, rivals, handset } = shift;
  const { server } = world;
  const backup = server.backUp();
  const jobs = await Promise.all(ledger.jobs.map(server.job));
  const then = {
    jobs,
    rivals: [...rivals],
    hired: shift.hired.length,
    ledger: Object.fromEntries(Object.entries(ledger).map(([lane, it]) => [lane, it?.length])),
  };

  return async (meanwhile) => {
    const { state } = handset.phone;
    shift.count("restores");
    forget(shift, then, await server.track(shift.driver));
    ledger.lostEpoch = state().persisted.stream.epoch;
    await server.restore(backup, someDelay(dice));
    const unknown = selectJobs(state()).filter(
      (job) => isActive(job.status) && ledger.isTurnLost(job.id, job.assignmentSeq),
    );
    await meanwhile();
    await calmDown(shift);
    await world.pass(MINUTE);
    ledger.restoredTurns = null;
    for (const { id: jobId } of unknown) {
      const isKept =
        selectLostJob(state(), jobId) || selectJobs(state()).some(({ id }) => id === jobId);
      if (!isKept && !ledger.wasTold("jobLost", { jobId })) {
        ledger.wrongs.push("A job in progress vanished in a restore");
      }
    }
  };
};
