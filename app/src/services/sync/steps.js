import { hasReached, nextStatus } from "@tow/rules";
import { noticeRaised } from "../../store/notices.js";
import { queued, settled } from "../../store/outbox.js";
import { selectJob, selectPosition, selectSteps } from "../../store/selectors.js";
import { WORDS } from "../../words.js";
import { isDone, isFinal } from "../verdicts.js";
import { fetchJob, learnJob } from "./news.js";

const noticeOfRefusal = (step, outcome, job) => {
  // The cancellation has its own notice, with dispatch's reason.
  if (job?.status === "cancelled") return null;
  const text =
    job && hasReached(job.status, step.toStatus)
      ? WORDS.notices.stepTakenElsewhere(step)
      : WORDS.notices.stepRefused(step, outcome.data?.message);
  return noticeRaised({ id: step.id, text });
};

/** The lane of status steps: stored, then shown, then sent, and removed only on a verdict. */
export const createSteps = (link, refetch) => {
  const { phone, errands, clock, state, call, keep, show } = link;

  const sendOldest = async (signal) => {
    const [step] = selectSteps(state());
    if (!(await link.checkTimeOf(step, signal))) return false;
    const { id, jobId, toStatus, at, doubt, lat, lng } = step;
    const data = { clientEventId: id, toStatus, at: clock.toTrueIso(at, doubt), lat, lng };
    const outcome = await call(`POST /jobs/${jobId}/status`, { data, signal });
    if (!isFinal(outcome)) return false;
    const removal = settled({ lane: "steps", id });

    if (isDone(outcome)) {
      await show((current) => [...learnJob(outcome.data)(current), removal]);
      if (toStatus === "completed") refetch.want();
      return true;
    }
    // The job is fetched first, so that the screen never falls back to a status from before.
    if (!(await fetchJob(link, jobId, signal))) return false;
    await show(({ kept }) => [noticeOfRefusal(step, outcome, kept.jobs[jobId]), removal]);
    return true;
  };

  const errand = errands.add({ isDue: () => selectSteps(state()).length > 0, run: sendOldest });

  /** Resolves to false if `toStatus` is no longer the next step, and rejects if it cannot be stored. */
  const advance = (jobId, toStatus) => {
    const [now, doubt] = [clock.now(), clock.doubt()];
    return keep((current) => {
      const job = selectJob(current, jobId);
      if (!job || nextStatus(job.status) !== toStatus) return null;
      const { lat = null, lng = null } = selectPosition(current, now) ?? {};
      const at = new Date(now).toISOString();
      const { reference } = job;
      const step = { id: phone.newId(), jobId, reference, toStatus, at, doubt, lat, lng };
      return queued({ lane: "steps", items: [step] });
    });
  };

  /** For calls that the server would refuse while it still thinks that the last job is active. */
  const flush = async () => {
    errands.hurry([errand]);
    await errands.settle([errand]);
    return !errand.isDue();
  };

  return { errand, advance, flush };
};
