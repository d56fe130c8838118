import { hasOfferExpired } from "@tow/rules";
import { alertsAnnounced } from "../../../store/persisted/latest.js";
import {
  selectIsTracking,
  selectJob,
  selectLanguage,
  selectNotices,
  selectOffers,
} from "../../../store/selectors/index.js";
import { wordsFor } from "../../../words/index.js";

const FROM_DISPATCH = [
  "cancelled",
  "handedOver",
  "completedByDispatch",
  "changed",
  "comment",
  "waybill",
  "truckReleased",
  "dutyEnded",
];

const offerAlert = (offer) => ({
  id: offer.id,
  // An offer that is made again sounds again.
  round: offer.offerExpiresAt,
  isOffer: true,
  word: ({ alerts }) => [alerts.offer(offer), offer.pickupAddress],
});

const noticeAlert = (notice) => ({
  id: notice.id,
  round: 1,
  word: (words) =>
    notice.code === "comment"
      ? [words.alerts.comment(notice), notice.body]
      : [words.alerts.dispatch, words.notice(notice)],
});

const REOPEN_ALERT = {
  id: "reopen",
  round: 1,
  word: ({ alerts }) => [alerts.reopenTitle, alerts.reopenBody],
};

const selectAlerts = (state, now) => [
  ...selectOffers(state)
    .filter((offer) => !hasOfferExpired(offer, now))
    .map(offerAlert),
  ...selectNotices(state)
    .filter(({ code }) => FROM_DISPATCH.includes(code))
    .filter(
      ({ endsWithJob, jobId }) => !endsWithJob || selectJob(state, jobId).status !== "offered",
    )
    .map(noticeAlert)
    .reverse(),
  ...(selectIsTracking(state) && state.persisted.shift.isTrackingStopped ? [REOPEN_ALERT] : []),
];

/** Sounds the phone once for each alert while the app is not in front, and ends it when it is over. */
export const announceAlerts = ({ store, clock, alerts, leaving, report }) => {
  const plan = () => {
    const state = store.getState();
    const { isInFront } = state.device;
    const { announced } = state.persisted;
    const current = leaving() ? [] : selectAlerts(state, clock.now());
    // In front an offer rings, and it still gets its notification if the app then goes behind.
    const isFresh = ({ id, round, isOffer }) => announced[id] !== round && !(isOffer && isInFront);
    const isOver = (id) => !current.some((alert) => alert.id === id);
    return { state, fresh: current.filter(isFresh), over: Object.keys(announced).filter(isOver) };
  };

  const run = async () => {
    const { state, fresh, over } = plan();
    const language = selectLanguage(state);
    for (const { id, isOffer = false, word } of state.device.isInFront ? [] : fresh) {
      const [title, body] = word(wordsFor(language));
      await alerts.show({ id, title, body, isOffer }, language).catch(report);
    }
    for (const id of over) await alerts.dismiss(id).catch(report);
    // Noted last, so that a kill in between sounds it twice and not never.
    const standing = Object.entries(state.persisted.announced).filter(([id]) => !over.includes(id));
    const rounds = fresh.map(({ id, round }) => [id, round]);
    return store.commitBestEffort(alertsAnnounced(Object.fromEntries([...standing, ...rounds])));
  };

  const isDue = () => {
    if (store.getState().session.phase !== "signedIn" && !leaving()) return false;
    const { fresh, over } = plan();
    return fresh.length + over.length > 0;
  };

  return { isDue, run };
};

export const dismissAlerts = ({ store, alerts, report }) =>
  Object.keys(store.getState().persisted.announced).forEach((id) =>
    alerts.dismiss(id).catch(report),
  );
