import { nextStatus } from "@tow/rules";
import { queued } from "../../store/persisted/outbox.js";
import { selectJob, selectPosition, selectSteps } from "../../store/selectors/index.js";

/** Resolves to false if `toStatus` is no longer the next step, and rejects if it cannot be stored. */
export const advance = ({ store, clock, newId }, jobId, toStatus) => {
  const [now, doubt] = [clock.now(), clock.doubt()];
  return store.commit((state) => {
    const job = selectJob(state, jobId);
    if (!job || nextStatus(job.status) !== toStatus) return null;
    const { lat = null, lng = null } = selectPosition(state, now) ?? {};
    const at = new Date(now).toISOString();
    const { reference } = job;
    const step = { id: newId(), jobId, reference, toStatus, at, doubt, lat, lng };
    return queued({ lane: "steps", items: [step] });
  });
};

/** For calls that the server would refuse while it still thinks that the last job is active. */
export const flushSteps = async ({ store, scheduler }) => {
  scheduler.retryNow("sendSteps");
  await scheduler.whenIdle("sendSteps");
  return selectSteps(store.getState()).length === 0;
};
