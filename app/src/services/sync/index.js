import { liveReset, refetchWanted, serverSilent } from "../../store/runtime/live.js";
import { authorize } from "../api/authorize.js";
import { createApiClient } from "../api/client.js";
import { createRateLimit } from "../api/rateLimit.js";
import { watchForStalls } from "../api/stalls.js";
import { serialQueue } from "../concurrency.js";
import { scopeStore } from "../storage/scopeStore.js";
import { rationWaiting } from "./coldRuns.js";
import { createRequestQueue } from "./requestQueue.js";
import { createScheduler } from "./scheduler.js";
import { createSocket } from "./socket.js";
import { createStream } from "./stream.js";
import { announceAlerts, dismissAlerts } from "./tasks/announceAlerts.js";
import { checkForNews } from "./tasks/checkForNews.js";
import { cleanUpFiles } from "./tasks/cleanUpFiles.js";
import { downloadWaybills } from "./tasks/downloadWaybills.js";
import { evictJobs, expireOffers } from "./tasks/ageJobs.js";
import { fetchMapData, fetchRoute } from "./tasks/fetchMap.js";
import { finishSignOut, sendDetach } from "./tasks/finishSignOut.js";
import { makeEstimates } from "./tasks/makeEstimates.js";
import { measureTows } from "./tasks/measureTows.js";
import { openSocket } from "./tasks/openSocket.js";
import { checkKeptJobs, fetchFirstPapers, refetch } from "./tasks/refetch.js";
import { dismissReminder, remindOfSteps } from "./tasks/remindOfSteps.js";
import { reportTrackingLost } from "./tasks/reportTrackingLost.js";
import { saveClock } from "./tasks/saveClock.js";
import { sendComments } from "./tasks/sendComments.js";
import { sendDuty } from "./tasks/sendDuty.js";
import { sendEstimate } from "./tasks/sendEstimate.js";
import { sendPoints } from "./tasks/sendPoints.js";
import { sendPosition } from "./tasks/sendPosition.js";
import { sendReceipts } from "./tasks/sendReceipts.js";
import { sendSteps } from "./tasks/sendSteps.js";

/** Starts everything that one session does in the background. */
export const startSync = (session) => {
  const { phone, clock, send, persistence, tokens, leaving } = session;
  const { logOut, onRefreshed, onDetached, onEnded } = session;
  const { alerts, files, newId, report, ringer, timers } = phone;
  let hasClosed = false;
  const isClosed = () => hasClosed;

  const store = scopeStore({ store: session.store, persistence, isClosed });
  const link = watchForStalls(send, phone.now);
  const scheduler = createScheduler(phone, { isClosed, heardAt: link.heardAt });
  const tick = () => {
    link.abortStalled();
    scheduler.startDue();
  };
  const onLinkBack = () => {
    link.abortHung();
    scheduler.retryNow();
  };
  const limit = createRateLimit(phone.now);
  const request = authorize({
    send: limit.honour(link.send),
    tokens,
    isClosed,
    onRefreshed,
    onRefused: onEnded,
  });
  const stream = createStream({ store, now: phone.now });
  const api = createApiClient({ request, store, clock, stream, onLinkBack });
  const socket = createSocket({
    phone,
    limit,
    store,
    stream,
    token: tokens.dataToken,
    onWake: tick,
  });
  const wantedWaybills = createRequestQueue(isClosed);
  const wantedMapData = createRequestQueue(isClosed);
  store.dispatch(liveReset());
  if (store.getState().device.hasScreens) store.dispatch(refetchWanted());

  // The other tasks go on after a sign-out, until everything that waited has been sent.
  const signedIn = (task) => ({ ...task, isDue: () => !leaving() && task.isDue() });

  scheduler.register({
    byPriority: [
      {
        sendSteps: sendSteps({ api, store, clock }),
        sendDuty: sendDuty({ api, store, clock, newId }),
      },
      {
        sendComments: sendComments({ api, store, clock, stream, socket, leaving }),
        sendDetach: sendDetach({ api, store, clock, onDetached }),
        finishSignOut: finishSignOut({ store, leaving, logOut, onEnded, isClosed }),
        refetch: signedIn(refetch({ api, store, clock, stream, socket })),
        fetchFirstPapers: signedIn(fetchFirstPapers({ api, store })),
        sendReceipts: signedIn(sendReceipts({ api, store })),
      },
      {
        sendPosition: signedIn(sendPosition({ api, store, clock })),
        checkKeptJobs: checkKeptJobs({ api, store }),
      },
      {
        sendPoints: sendPoints({ api, store, clock }),
        sendEstimate: signedIn(sendEstimate({ api, store })),
      },
      {
        fetchRoute: signedIn(fetchRoute({ api, store, clock })),
        measureTows: signedIn(measureTows({ api, store })),
      },
      {
        downloadWaybills: signedIn(downloadWaybills({ api, store, clock, files, wantedWaybills })),
      },
      { fetchMapData: signedIn(fetchMapData({ api, wantedMapData })) },
    ],
    others: {
      openSocket: signedIn(openSocket({ store, socket, clock, link, onLinkBack })),
      checkForNews: signedIn(checkForNews({ api, store, clock })),
      makeEstimates: signedIn(makeEstimates({ api, store, clock, timers })),
      reportTrackingLost: signedIn(reportTrackingLost({ store, clock, scheduler, newId })),
      expireOffers: expireOffers({ store, clock }),
      announceAlerts: announceAlerts({ store, clock, alerts, leaving, report }),
      remindOfSteps: remindOfSteps({ store, clock, alerts, ringer, report }),
      evictJobs: evictJobs({ store, clock }),
      cleanUpFiles: cleanUpFiles({ store, files, isClosed }),
      saveClock: saveClock({ api, store, clock }),
    },
  });
  const unsubscribe = store.subscribe(scheduler.startDue);

  const reconnect = () => {
    socket.close();
    store.dispatch(refetchWanted());
    scheduler.retryNow();
  };

  return {
    tokens,
    /** What a command may ask for by name. */
    services: {
      api,
      store,
      clock,
      scheduler,
      files,
      newId,
      wantedWaybills,
      wantedMapData,
      answerQueue: serialQueue(),
    },
    tick,
    waitInColdRun: rationWaiting({ store, clock, scheduler, timers }),
    catchUp: () => scheduler.retryNow(),
    /** After time behind other apps, a socket that looks open may have been dead for minutes. */
    resume: () => {
      link.abortHung();
      reconnect();
    },
    /** Whatever was under way went by the network that has gone. */
    changeNetwork: (hasRadio) => {
      link.abortAll();
      if (hasRadio) return reconnect();
      socket.close();
      store.dispatch(serverSilent());
    },
    close: () => {
      hasClosed = true;
      unsubscribe();
      socket.close();
      [wantedWaybills, wantedMapData].forEach((queue) => queue.close());
      dismissAlerts({ store, alerts, report });
      dismissReminder({ store, alerts, report });
    },
  };
};
