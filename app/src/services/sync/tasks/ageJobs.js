import { hasEnded, hasOfferExpired } from "@tow/rules";
import { jobsForgotten, offerMarked } from "../../../store/persisted/jobs.js";
import {
  isOpenOffer,
  selectDueReceipts,
  selectJobs,
  selectLostJob,
  selectNotices,
  selectSteps,
  selectWaitingComments,
} from "../../../store/selectors/index.js";
import { archive } from "../serverUpdates.js";

const ENDED_KEPT_MS = 12 * 3_600_000;
// Its screen goes on saying why it closed.
const OFFER_KEPT_MS = 2 * 60_000;

const isOld = (job, { threads, clock }, now) => {
  if (job.status === "offered") return Date.parse(job.offerExpiresAt) + OFFER_KEPT_MS <= now;
  // From when the server heard of the end, or a late answer could bring the job back; or from when
  // the driver last read about it, since they may want to answer.
  const touchedAt = Math.max(Date.parse(job.updatedAt), threads[job.id]?.readAt ?? 0);
  // By the server's last answer, since what looks like a day's sleep may be the clock being set.
  return hasEnded(job.status) && touchedAt + ENDED_KEPT_MS <= clock.syncedAt;
};

const isSettled = (state, { id, status, isUnchecked }) =>
  (status === "offered" || !isUnchecked) &&
  !selectLostJob(state, id) &&
  !selectNotices(state).some(({ jobId }) => jobId === id) &&
  [selectSteps, selectWaitingComments, selectDueReceipts].every((select) =>
    select(state).every(({ jobId }) => jobId !== id),
  );

const selectSpentJobs = (state, now) =>
  Object.values(state.persisted.jobs).filter(
    (job) => isOld(job, state.persisted, now) && isSettled(state, job),
  );

/** Forgets old offers, and moves jobs that ended a while ago to the history, with their threads. */
export const evictJobs = ({ store, clock }) => ({
  isDue: () => selectSpentJobs(store.getState(), clock.now()).length > 0,
  run: () =>
    store.commitBestEffort((state) => {
      const spent = selectSpentJobs(state, clock.now());
      return [
        ...spent.filter((job) => hasEnded(job.status)).map(archive),
        jobsForgotten(spent.map(({ id }) => id)),
      ];
    }),
});

const selectExpired = (state, now) =>
  selectJobs(state).filter((job) => isOpenOffer(job) && hasOfferExpired(job, now));

/** Closes an offer when its time is up, with no signal too. */
export const expireOffers = ({ store, clock }) => ({
  isDue: () => selectExpired(store.getState(), clock.now()).length > 0,
  run: () =>
    store.commitBestEffort((state) =>
      selectExpired(state, clock.now()).map(({ id }) =>
        offerMarked({ jobId: id, closedAs: "expired" }),
      ),
    ),
});
