import { clockSynced } from "../../store/latest.js";
import { liveReset, serverAnswered, serverSilent } from "../../store/live.js";
import { noticeDismissed } from "../../store/notices.js";
import { authorize } from "../authorize.js";
import { watchForAlerts } from "./alerts.js";
import { createComments } from "./comments.js";
import { createErrands } from "./errands.js";
import { createEstimates } from "./estimates.js";
import { createFarewell } from "./farewell.js";
import { createOffers } from "./offers.js";
import { createPoints } from "./points.js";
import { createRefetch } from "./refetch.js";
import { createRoute } from "./route.js";
import { createShift } from "./shift.js";
import { createSocket } from "./socket.js";
import { createSteps } from "./steps.js";
import { createWaybills } from "./waybills.js";

const SYNC_TIME_STEP_MS = 10_000;

/** Everything that one session does. Once it is closed, nothing that arrives late has any effect. */
export const startSync = (session) => {
  const { phone, store, clock, journal, tokens } = session;
  let isClosed = false;
  const isOver = () => isClosed;
  const whileOpen = (change) => (state) =>
    !isClosed && (typeof change === "function" ? change(state) : change);
  const request = authorize({ ...session, isOver, onRefused: session.onEnded });
  const errands = createErrands(phone, isOver);
  const calls = { made: 0, lastAnswered: 0 };

  const link = {
    ...session,
    errands,
    isOver,
    state: store.getState,
    dispatch: (action) => isClosed || store.dispatch(action),
    // A tap is kept even if the session ends under it: the journal is still that driver's.
    keep: journal.keep,
    show: (change) => journal.show(whileOpen(change)),
    /** A call whose silence says nothing about the link, because it has a deadline of its own. */
    request,
    call: async (line, options) => {
      const number = (calls.made += 1);
      const outcome = await request(line, options);
      if (outcome.verdict !== "later") lastSyncAt = clock.now();
      if (outcome.isAnswered) {
        calls.lastAnswered = Math.max(calls.lastAnswered, number);
        link.dispatch(serverAnswered(clock.now()));
      } else if (number > calls.lastAnswered && !options?.signal?.aborted) {
        link.dispatch(serverSilent());
      }
      return outcome;
    },
    /** Asks the time before sending what was timed in doubt. Resolves to false with no answer. */
    checkTimeOf: async ({ doubt }, signal) =>
      !clock.isInDoubt(doubt) || (await link.call("GET /health", { signal })).isAnswered,
  };

  store.dispatch(liveReset());
  let lastSyncAt = store.getState().kept.clock.syncedAt;
  errands.add({
    isDue: () => {
      const { offsetMs, syncedAt } = store.getState().kept.clock;
      return offsetMs !== clock.offset() || Math.abs(lastSyncAt - syncedAt) >= SYNC_TIME_STEP_MS;
    },
    run: () => link.show(clockSynced({ offsetMs: clock.offset(), syncedAt: lastSyncAt })),
  });

  const refetch = createRefetch(link, () => socket.isOpen());
  const socket = createSocket(link, refetch);
  const steps = createSteps(link, refetch);
  const comments = createComments(link, socket);
  const points = createPoints(link, comments);
  const alerts = watchForAlerts(link);
  createEstimates(link);
  createRoute(link, [steps.errand, points.errand]);
  createFarewell(link);
  const unsubscribe = store.subscribe(errands.startDue);

  const settle = async () => {
    if (clock.takeJump()) refetch.want();
    await errands.settle();
    await alerts.settle();
  };

  return {
    tokens,
    settle,
    catchUp: () => {
      errands.hurry();
      return settle();
    },
    reconnect: () => {
      socket.drop();
      refetch.want();
      errands.hurry();
    },
    disconnect: () => {
      socket.drop();
      link.dispatch(serverSilent());
    },
    close: () => {
      isClosed = true;
      unsubscribe();
      socket.drop();
      alerts.close();
    },

    ...createShift(link, refetch, steps),
    ...createOffers(link, refetch, steps),
    ...createWaybills(link),
    advance: steps.advance,
    sendComment: comments.send,
    retryComments: comments.retry,
    markRead: comments.markRead,
    recordFixes: points.record,
    loadHistory: refetch.loadHistory,
    dismissNotice: (id) => link.show(noticeDismissed(id)),
  };
};
