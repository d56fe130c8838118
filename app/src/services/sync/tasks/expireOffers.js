import { hasOfferExpired } from "@tow/rules";
import { offerMarked } from "../../../store/persisted/jobs.js";
import { isOpenOffer, selectJobs } from "../../../store/selectors/index.js";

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
