import { hasEnded, hasOfferExpired } from "@tow/rules";
import { jobsForgotten, offerMarked } from "../../../store/persisted/jobs.js";
import {
  isOpenOffer,
  selectDueReceipts,
  selectJobs,
  selectSteps,
  selectUnread,
  selectWaitingComments,
} from "../../../store/selectors/index.js";
import { archive } from "../serverUpdates.js";

const ENDED_KEPT_MS = 12 * 3_600_000;
// Its screen goes on saying why it closed.
const OFFER_KEPT_MS = 2 * 60_000;

const isOld = (job, now) =>
  job.status === "offered"
    ? Date.parse(job.offerExpiresAt) + OFFER_KEPT_MS <= now
    : // From when the server heard of the end, or a late answer could bring the job back.
      hasEnded(job.status) && Date.parse(job.updatedAt) + ENDED_KEPT_MS <= now;

const isSettled = (state, { id }) =>
  selectUnread(state, id).length === 0 &&
  [selectSteps, selectWaitingComments, selectDueReceipts].every((select) =>
    select(state).every(({ jobId }) => jobId !== id),
  );

const selectSpentJobs = (state, now) =>
  Object.values(state.persisted.jobs).filter((job) => isOld(job, now) && isSettled(state, job));

/** Forgets old offers, and moves jobs that ended a while ago to the history, with their threads. */
export const evictJobs = ({ store, clock }) => ({
  isDue: () => selectSpentJobs(store.getState(), clock.now()).length > 0,
  run: () =>
    store.commitBestEffort((state) => {
      const spent = selectSpentJobs(state, clock.now());
      return [
        ...spent.filter((job) => hasEnded(job.status)).map((job) => archive(state, job)),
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
