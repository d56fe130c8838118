import {
  selectActiveJob,
  selectNotices,
  selectOffers,
  selectUnread,
} from "../../store/selectors/index.js";
import { WORDS } from "../../words.js";
import { serialQueue } from "../concurrency.js";

/** Everything that deserves the driver's attention right now, by id. */
const alertsIn = (state) => {
  const job = selectActiveJob(state);
  const alerts = [
    ...selectOffers(state).map((offer) => ({
      id: offer.id,
      title: WORDS.alerts.offer(offer),
      body: offer.pickupAddress,
    })),
    ...selectNotices(state)
      .filter((notice) => notice.isUrgent)
      .map(({ id, text }) => ({ id, title: WORDS.alerts.dispatch, body: text })),
    ...selectUnread(state, job?.id).map(({ id, body }) => ({
      id,
      title: WORDS.alerts.comment(job),
      body,
    })),
  ];
  return new Map(alerts.map((alert) => [alert.id, alert]));
};

/** Sounds the phone for each new one while the app is not in front, and ends it when it is over. */
export const watchForAlerts = ({ phone, store, leaving }) => {
  const enqueue = serialQueue();
  const tell = (work) => enqueue(work).catch(phone.report);
  // What was stored has been announced by an earlier run.
  let known = alertsIn(store.getState());

  const moveTo = (current) => {
    const { isInFront } = store.getState().device;
    for (const [id, alert] of current) {
      if (!known.has(id) && !isInFront) tell(() => phone.alerts.show(alert));
    }
    for (const id of known.keys()) {
      if (!current.has(id)) tell(() => phone.alerts.dismiss(id));
    }
    known = current;
  };

  const unsubscribe = store.subscribe(() =>
    moveTo(leaving() ? new Map() : alertsIn(store.getState())),
  );

  return {
    whenIdle: () => enqueue(() => {}),
    close: () => {
      unsubscribe();
      moveTo(new Map());
    },
  };
};
