import { STATUSES, hasEnded } from "@tow/rules";
import { selectJobs, selectNotices, selectPoints } from "../../../src/store/selectors/index.js";

const rankOf = (status) => STATUSES.indexOf(status);

/** Notes in the ledger what each state of the app shows, and when a job's status goes back. */
export const watchScreen = ({ ledger }, handset) => {
  const furthest = new Map();
  let driverId = null;

  // What the phone heard while its storage was failing may be forgotten when it is killed. A step
  // that the driver confirmed may not.
  const mayForget = ({ id, assignmentSeq }, status) =>
    handset.hadFailedWrite &&
    !ledger.steps.some(
      (step) =>
        step.handset === handset &&
        step.jobId === id &&
        step.assignmentSeq === assignmentSeq &&
        step.wasShown &&
        rankOf(step.toStatus) > rankOf(status),
    );

  const followJobs = (jobs, isFirstLook) => {
    for (const before of furthest.values()) {
      const job = jobs.find(({ id }) => id === before.id);
      const status = job?.status ?? "offered";
      const isAnotherTurn = job && job.assignmentSeq !== before.assignmentSeq;
      // An ended job may be put away, so long as it never comes back.
      if (!job && hasEnded(before.status)) continue;
      furthest.delete(before.id);
      if (isAnotherTurn || rankOf(status) >= rankOf(before.status)) continue;
      if (isFirstLook && mayForget(before, status)) continue;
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
    for (const message of ledger.messagesIn(JSON.stringify(notices))) message.wasNoticed = true;
    for (const message of ledger.messagesIn(JSON.stringify(jobs))) message.wasOnJob = true;
  };

  handset.phone.onStart = ({ store }) => {
    let seen = {};
    handset.starts += 1;
    store.subscribe(() => {
      const state = store.getState();
      if (state.session.phase !== "signedIn") return;
      if (driverId !== state.session.driver.id) furthest.clear();
      driverId = state.session.driver.id;
      const [jobs, notices, points] = [selectJobs, selectNotices, selectPoints].map((select) =>
        select(state),
      );
      const { isInFront } = state.device;
      if (jobs !== seen.jobs) {
        noteFirstSights(jobs);
        followJobs(jobs, !seen.jobs);
      }
      const isNews = jobs !== seen.jobs || notices !== seen.notices || !seen.isInFront;
      if (isInFront && isNews) read(state, jobs);
      for (const { lng } of points === seen.points ? [] : points) {
        ledger.points.findLast((point) => point.lng === lng).wasShown = true;
      }
      seen = { jobs, notices, points, isInFront };
    });
  };
};
