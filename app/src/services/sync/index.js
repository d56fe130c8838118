import { liveReset, refetchWanted, serverSilent } from "../../store/runtime/live.js";
import { authorize } from "../api/authorize.js";
import { createApiClient } from "../api/client.js";
import { scopeStore } from "../storage/scopeStore.js";
import { watchForAlerts } from "./alerts.js";
import { createDownloads } from "./downloads.js";
import { createScheduler } from "./scheduler.js";
import { createSocket } from "./socket.js";
import { cleanUpFiles } from "./tasks/cleanUpFiles.js";
import { downloadWaybill } from "./tasks/downloadWaybill.js";
import { evictJobs } from "./tasks/evictJobs.js";
import { fetchRoute } from "./tasks/fetchRoute.js";
import { finishSignOut } from "./tasks/finishSignOut.js";
import { makeEstimates } from "./tasks/makeEstimates.js";
import { noteLocationGrant } from "./tasks/noteLocationGrant.js";
import { openSocket } from "./tasks/openSocket.js";
import { refetch } from "./tasks/refetch.js";
import { reportTrackingLost } from "./tasks/reportTrackingLost.js";
import { saveClock } from "./tasks/saveClock.js";
import { sendComments } from "./tasks/sendComments.js";
import { sendDuty } from "./tasks/sendDuty.js";
import { sendEstimate } from "./tasks/sendEstimate.js";
import { sendPoints } from "./tasks/sendPoints.js";
import { sendSteps } from "./tasks/sendSteps.js";

/** Starts everything that one session does in the background. */
export const startSync = (session) => {
  const { phone, clock, send, persistence, tokens, leaving, logOut, onRefreshed, onEnded } =
    session;
  const { files, newId } = phone;
  let hasClosed = false;
  const isClosed = () => hasClosed;

  const store = scopeStore({ store: session.store, persistence, isClosed });
  const request = authorize({ send, tokens, isClosed, onRefreshed, onRefused: onEnded });
  const api = createApiClient({ request, store, clock });
  const scheduler = createScheduler(phone, isClosed);
  const socket = createSocket({ phone, store, token: tokens.dataToken });
  const downloads = createDownloads({ api, store, files });
  store.dispatch(liveReset());

  const untilSignOut = (task) => ({ ...task, isDue: () => !leaving() && task.isDue() });

  scheduler.register({
    // These go on after a sign-out, until everything that waited has been sent.
    sendSteps: sendSteps({ api, store, clock }),
    sendComments: sendComments({ api, store, clock, socket, leaving }),
    sendPoints: sendPoints({ api, store, clock }),
    sendDuty: sendDuty({ api, store, newId }),
    finishSignOut: finishSignOut({ api, store, leaving, logOut, onEnded, isClosed }),
    saveClock: saveClock({ api, store, clock }),
    evictJobs: evictJobs({ store, clock }),
    cleanUpFiles: cleanUpFiles({ store, files, isClosed }),
    noteLocationGrant: noteLocationGrant({ store, newId }),

    refetch: untilSignOut(refetch({ api, store, scheduler, now: phone.now })),
    openSocket: untilSignOut(openSocket({ store, socket, scheduler })),
    reportTrackingLost: untilSignOut(reportTrackingLost({ store, clock, scheduler })),
    makeEstimates: untilSignOut(makeEstimates({ api, store, clock, timers: phone.timers })),
    sendEstimate: untilSignOut(sendEstimate({ api, store })),
    fetchRoute: untilSignOut(fetchRoute({ api, store, scheduler })),
    downloadWaybill: untilSignOut(downloadWaybill({ store, downloads })),
  });

  const alerts = watchForAlerts({ phone, store, leaving });
  const unsubscribe = store.subscribe(scheduler.startDue);

  const whenIdle = async () => {
    if (clock.takeJump()) store.dispatch(refetchWanted());
    await scheduler.whenIdle();
    await alerts.whenIdle();
  };

  return {
    tokens,
    /** What a command may ask for by name. */
    services: { api, store, clock, scheduler, downloads, files, newId },
    whenIdle,
    catchUp: () => {
      scheduler.retryNow();
      return whenIdle();
    },
    reconnect: () => {
      socket.close();
      store.dispatch(refetchWanted());
      scheduler.retryNow();
    },
    disconnect: () => {
      socket.close();
      store.dispatch(serverSilent());
    },
    close: () => {
      hasClosed = true;
      unsubscribe();
      socket.close();
      alerts.close();
    },
  };
};
