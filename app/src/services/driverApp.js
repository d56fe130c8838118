import { deviceChanged } from "../store/runtime/device.js";
import { createStore } from "../store/index.js";
import { createHttp } from "./api/http.js";
import { createClock } from "./clock.js";
import { createCommands } from "./commands/index.js";
import { createSessions } from "./session/sessions.js";
import { createTracking } from "./tracking.js";
import { withTimeout } from "./concurrency.js";

// Android ends a background run after 15 s.
const BACKGROUND_BUDGET_MS = 10_000;
const READ_ACCESS_EVERY_MS = 5000;

/**
 * The whole app without its screens. `phone` holds everything that belongs to the device; see
 * phone/index.js. Nothing here keeps a timer: the app in front calls `tick`, and behind it the
 * location task calls `runInBackground`.
 */
export const createDriverApp = (phone) => {
  const store = createStore();
  const clock = createClock(phone);
  const {
    currentSync: sync,
    latestServices,
    ...sessions
  } = createSessions({
    phone,
    store,
    clock,
    send: createHttp(phone, clock),
  });
  const isSignedIn = () => store.getState().session.phase === "signedIn";
  const commands = createCommands({ latestServices, isSignedIn });
  const tracking = createTracking({ phone, store, clock, onFixes: commands.recordFixes });
  let accessReadAt = phone.uptime();

  const open = async () => {
    await tracking.readAccess();
    await sessions.open();
  };

  return {
    ...sessions,
    ...commands,
    store,
    now: clock.now,
    open,

    tick: () => {
      if (phone.uptime() - accessReadAt >= READ_ACCESS_EVERY_MS) {
        accessReadAt = phone.uptime();
        tracking.readAccess();
      }
      return sync()?.whenIdle();
    },

    cameToFront: async () => {
      store.dispatch(deviceChanged({ isInFront: true }));
      sync()?.reconnect();
      await tracking.readAccess();
      // A phone that was locked at launch may only now let its storage be read.
      if (store.getState().session.phase !== "elsewhere") await sessions.open();
    },

    wentBehind: () => store.dispatch(deviceChanged({ isInFront: false })),

    radioChanged: (hasRadio) => {
      store.dispatch(deviceChanged({ hasRadio }));
      if (hasRadio) sync()?.reconnect();
      else sync()?.disconnect();
    },

    /** Resolves to the access that the phone then reports. */
    askForLocation: async () => {
      await phone.location.requestAccess().catch(() => {});
      await tracking.readAccess();
      const { locationAccess } = store.getState().device;
      return locationAccess;
    },

    /** Not awaited by anything: a driver who refuses notifications can still go on duty. */
    askForAlerts: () => phone.alerts.requestAccess().catch(phone.report),

    /** One run of the location task. The runtime may be destroyed as soon as it resolves. */
    runInBackground: async (fixes) => {
      await sessions.open();
      // The fixes go in first, so that an estimate that has fallen due starts from the newest.
      await commands.recordFixes(fixes);
      await tracking.readAccess();
      if (!store.getState().device.isInFront) await tracking.apply();
      await withTimeout(sync()?.whenIdle(), BACKGROUND_BUDGET_MS, phone.timers);
    },
  };
};
