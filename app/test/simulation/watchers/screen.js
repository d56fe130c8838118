import { STATUSES, hasEnded } from "@tow/rules";
import { selectJobs, selectNotices, selectUnsent } from "../../../src/store/selectors/index.js";

const rankOf = (status) => STATUSES.indexOf(status);

const isBehind = (job, before) =>
  (!job || job.assignmentSeq === before?.assignmentSeq) &&
  rankOf(job?.status ?? "offered") < rankOf(before?.status);

/** Notes in the ledger what each state of the app shows, and when a job's status goes back. */
export const watchScreen = ({ ledger, world }, handset) => {
  /** Each job as it was last shown, and as it was when no write had failed. */
  const furthest = new Map();
  let written = new Map();
  let driverId = null;

  const wasConfirmed = ({ id, assignmentSeq }, status) =>
    ledger.steps.some(
      (step) =>
        step.handset === handset &&
        step.jobId === id &&
        step.assignmentSeq === assignmentSeq &&
        step.wasShown &&
        !step.mayBeLost &&
        !ledger.wasTowedMeanwhile(step) &&
        rankOf(step.toStatus) > rankOf(status),
    );

  const followJobs = (jobs, isFirstLook) => {
    for (const before of furthest.values()) {
      const job = jobs.find(({ id }) => id === before.id);
      const status = job?.status ?? "offered";
      // An ended job may be put away, so long as it never comes back.
      if (!job && hasEnded(before.status)) continue;
      furthest.delete(before.id);
      if (!isBehind(job, before)) continue;
      const isOverruled = (tap) => tap.jobId === before.id && ledger.wasTowedMeanwhile(tap);
      const isTowed = before.waiting.length > 0 && ledger.steps.some(isOverruled);
      if ((ledger.restoredTurns || isTowed) && !wasConfirmed(before, status)) continue;
      // What the phone heard since its last whole write goes with the process. A step may not.
      const mayForget = !isBehind(job, written.get(before.id)) && !wasConfirmed(before, status);
      if (isFirstLook && mayForget) continue;
      ledger.wrongs.push(`The screen went back from ${before.status} to ${status}`);
    }
    for (const job of jobs) furthest.set(job.id, job);
  };

  const noteFirstSights = (jobs) => {
    const fresh = jobs.filter((job) => furthest.get(job.id)?.assignmentSeq !== job.assignmentSeq);
    for (const message of ledger.messagesIn(JSON.stringify(fresh))) message.cameWithJob = true;
  };

  const read = (state, jobs) => {
    const notices = selectNotices(state);
    for (const notice of notices) ledger.notices.set(notice.id, notice);
    for (const message of ledger.messagesIn(JSON.stringify(notices))) {
      message.wasNoticed = true;
      if (message.isOldOn === handset)
        ledger.wrongs.push(`An old ${message.kind} was raised as news`);
      if (message.kind === "comment" && message.driverId !== driverId) {
        ledger.wrongs.push("A comment was raised for someone who is not its addressee");
      }
    }
    for (const message of ledger.messagesIn(JSON.stringify(jobs))) message.wasOnJob = true;
  };

  handset.phone.onStart = ({ store }) => {
    let seen = {};
    let { failedWrites } = handset;
    handset.starts += 1;
    store.subscribe(() => {
      const state = store.getState();
      if (state.session.phase !== "signedIn") return;
      if (driverId !== state.session.driver.id) furthest.clear();
      driverId = state.session.driver.id;
      if (selectUnsent(state).total === 0) ledger.allSentAt.set(driverId, world.now());
      const [jobs, notices] = [selectJobs(state), selectNotices(state)];
      const { isInFront } = state.device;
      if (jobs !== seen.jobs) {
        noteFirstSights(jobs);
        followJobs(jobs, !seen.jobs);
      }
      const isNews = jobs !== seen.jobs || notices !== seen.notices || !seen.isInFront;
      if (isInFront && isNews) read(state, jobs);
      if (state.persisted !== seen.persisted) {
        if (failedWrites === handset.failedWrites) written = new Map(furthest);
        ({ failedWrites } = handset);
      }
      seen = { jobs, notices, isInFront, persisted: state.persisted };
    });
  };
};
