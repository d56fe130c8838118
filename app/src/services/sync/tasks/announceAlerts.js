import { hasOfferExpired } from "@tow/rules";
import { alertsAnnounced } from "../../../store/persisted/latest.js";
import { DUTY_NOTICES } from "../../../store/persisted/notices.js";
import {
  selectIsTrackingStopped,
  selectJob,
  selectLanguage,
  selectNotices,
  selectOffers,
} from "../../../store/selectors/index.js";
import { wordsFor } from "../../../words/index.js";

const SOUNDED = [
  "cancelled",
  "handedOver",
  "completedByDispatch",
  "changed",
  "missedChange",
  "jobGoesOn",
  "jobLost",
  "jobBack",
  "comment",
  "waybill",
  "truckReleased",
  ...DUTY_NOTICES,
];

const offerAlert = (offer) => ({
  id: offer.id,
  // An offer that is made again sounds again.
  round: offer.offerExpiresAt,
  kind: "offer",
  word: ({ alerts }) => [alerts.offer(offer), offer.pickupAddress],
});

const noticeAlert = (notice) => ({
  id: notice.id,
  round: 1,
  word: (words, hour12) =>
    notice.code === "comment"
      ? [words.alerts.comment(notice), notice.body]
      : [words.alerts.dispatch, words.notice(notice, hour12)],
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
    .filter(({ code }) => SOUNDED.includes(code))
    .filter(
      ({ endsWithJob, jobId }) => !endsWithJob || selectJob(state, jobId).status !== "offered",
    )
    .map(noticeAlert)
    .reverse(),
  ...(selectIsTrackingStopped(state) ? [REOPEN_ALERT] : []),
];

/** Sounds the phone once for each alert while the app is not in front, and ends it when it is over. */
export const announceAlerts = ({ store, clock, alerts, leaving, report }) => {
  const plan = () => {
    const state = store.getState();
    const { isInFront } = state.device;
    const { announced } = state.persisted;
    const current = leaving() ? [] : selectAlerts(state, clock.now());
    // In front an offer rings, and it still gets its notification if the app then goes behind.
    const isFresh = ({ id, round, kind }) =>
      announced[id] !== round && !(kind === "offer" && isInFront);
    const isOver = (id) => !current.some((alert) => alert.id === id);
    return { state, fresh: current.filter(isFresh), over: Object.keys(announced).filter(isOver) };
  };

  const run = async () => {
    const { state, fresh, over } = plan();
    const language = selectLanguage(state);
    for (const { id, kind = "message", word } of state.device.isInFront ? [] : fresh) {
      const [title, body] = word(wordsFor(language), state.device.hour12);
      await alerts.show({ id, title, body, kind }, language).catch(report);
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
