import { LIMITS, hasEnded, isActive } from "@tow/rules";
import { jobsForgotten } from "../../store/jobs.js";
import { historyFetched } from "../../store/latest.js";
import { selectIsOffline, selectSteps, selectWaitingComments } from "../../store/selectors.js";
import { shiftFetched } from "../../store/shift.js";
import { isDone, isFinal } from "../verdicts.js";
import { fetchJob, learnComments, learnJob, learnWaybills } from "./news.js";

const POLL_MS = { silent: 2000, withoutSocket: 10_000, withSocket: 60_000 };
const ENDED_KEPT_MS = 12 * 3_600_000;
const HISTORY_KEPT = LIMITS.historyDays * 20;

const summaryOf = ({ events, notes, ...job }) => ({
  ...job,
  notes: notes.slice(0, LIMITS.messageCharacters),
  events: events.map(({ toStatus, at }) => ({ toStatus, at })),
});

/** Keeps the phone's copy of the server fresh, and small. */
export const createRefetch = (link, isSocketOpen) => {
  const { phone, errands, clock, state, call, show } = link;
  let isWanted = true;
  let isDown = false;
  let fetchedAt = 0;

  const want = () => {
    isWanted = true;
    errands.startDue();
  };

  const pollMs = () => {
    if (selectIsOffline(state())) return POLL_MS.silent;
    // Behind other apps, a socket that looks open may have been dead for minutes.
    return state().device.isInFront && isSocketOpen() ? POLL_MS.withSocket : POLL_MS.withoutSocket;
  };

  const fetchPapers = async (jobId, signal) => {
    const fetchList = async (name, learn) => {
      const outcome = await call(`GET /jobs/${jobId}/${name}`, { signal });
      if (isDone(outcome)) await show(learn(jobId, outcome.data));
      return isFinal(outcome);
    };
    const fetched = await Promise.all([
      fetchList("comments", learnComments),
      fetchList("waybills", learnWaybills),
    ]);
    return fetched.every(Boolean);
  };

  const fetchAll = async (signal) => {
    const before = state().kept;
    const [me, list] = await Promise.all([
      call("GET /me", { signal }),
      call("GET /jobs", { signal }),
    ]);
    const wasDown = isDown;
    isDown = !isDone(me) || !isDone(list);
    if (isDown) return false;
    if (wasDown) errands.hurry(errands.allBut(errand));

    const isListed = ({ id }) => list.data.some((job) => job.id === id);
    const missing = Object.values(before.jobs).filter((job) => !isListed(job));
    await show((now) => [
      shiftFetched({ ...me.data, edits: before.shift.edits }),
      ...list.data.flatMap((job) => learnJob(job)(now)),
      // An offer that has changed since the request left is newer than the answer.
      jobsForgotten(
        missing
          .filter(
            (job) => job.status === "offered" && !job.closedAs && now.kept.jobs[job.id] === job,
          )
          .map((job) => job.id),
      ),
    ]);

    const isHeld = (job) => isActive(job.status);
    const held = list.data.filter(isHeld);
    // The car may still be on the truck, and dispatch may have said where to leave it.
    const cancelled = missing.filter((job) => job.status === "cancelled" && held.length === 0);
    const fetched = await Promise.all([
      // Being absent from a list never ends a held job: only the job's own higher revision does.
      ...missing
        .filter(isHeld)
        .map(async ({ id }) => (await fetchJob(link, id, signal)) && fetchPapers(id, signal)),
      ...[...held, ...cancelled.slice(-1)].map(({ id }) => fetchPapers(id, signal)),
    ]);
    return fetched.every(Boolean) && state().kept.shift.isKnown;
  };

  const errand = errands.add({
    isDue: () => !link.leaving() && (isWanted || Math.abs(phone.now() - fetchedAt) >= pollMs()),
    run: async (signal) => {
      isWanted = false;
      const isFetched = await fetchAll(signal);
      fetchedAt = phone.now();
      isWanted ||= !isFetched;
      return isFetched;
    },
  });

  const spentJobIds = (current) => {
    const waiting = [...selectSteps(current), ...selectWaitingComments(current)];
    const isSpent = (job) =>
      job.status === "offered"
        ? Date.parse(job.offerExpiresAt) <= clock.now()
        : // From when the server heard of the end, or a late answer could bring the job back.
          hasEnded(job.status) &&
          Date.parse(job.updatedAt) + ENDED_KEPT_MS <= clock.now() &&
          !waiting.some(({ jobId }) => jobId === job.id);
    return Object.values(current.kept.jobs)
      .filter(isSpent)
      .map((job) => job.id);
  };

  errands.add({
    isDue: () => spentJobIds(state()).length > 0,
    run: () => show((current) => jobsForgotten(spentJobIds(current))),
  });

  const loadHistory = async () => {
    const outcome = await call("GET /jobs?scope=history");
    if (isDone(outcome))
      await show(historyFetched(outcome.data.slice(0, HISTORY_KEPT).map(summaryOf)));
    return outcome;
  };

  return { want, loadHistory };
};
