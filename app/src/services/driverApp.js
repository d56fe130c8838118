import { createStore } from "../store/index.js";
import { deviceChanged } from "../store/runtime/device.js";
import { createHttp } from "./api/http.js";
import { createClock } from "./clock/index.js";
import { createCommands } from "./commands/index.js";
import { driveCues } from "./cues.js";
import { createFaultLog } from "./faultLog.js";
import { createPhoneSettings } from "./phoneSettings.js";
import { createSessions } from "./session/sessions.js";
import { createTracking } from "./tracking.js";

const READ_ACCESS_EVERY_MS = 5000;

/**
 * The whole app without its screens. `host` holds everything that belongs to the device; see
 * phone/index.js. Nothing here keeps a timer: the screens call `tick`, and behind other apps the
 * location task calls `runInBackground`.
 */
export const createDriverApp = (host) => {
  const { alerts, battery, display, locale, location, ringer, storage } = host;
  const store = createStore();
  const clock = createClock(host);
  const faults = createFaultLog({ storage, store, now: host.now });
  const report = (error, source = "Caught") => {
    host.report(error);
    faults.noteError(error, source);
  };
  const phone = { ...host, report, log: faults.note, logError: faults.noteError };
  const send = createHttp(phone, clock);
  const { currentSync, latestServices, ...sessions } = createSessions({
    phone,
    store,
    clock,
    send,
  });
  const isSignedIn = () => store.getState().session.phase === "signedIn";
  const { noteUpdatesStarted, ...commands } = createCommands({ latestServices, isSignedIn });
  const { recordFixes } = commands;
  const tracking = createTracking({ phone, store, clock, recordFixes, noteUpdatesStarted });
  const settings = createPhoneSettings({ store, storage, locale, alerts, battery, report });
  driveCues({ store, ringer, display, report });

  const device = () => store.getState().device;
  const set = (facts) => store.dispatch(deviceChanged(facts));
  let accessReadAt = phone.uptime();

  const readAccess = () => {
    accessReadAt = phone.uptime();
    return Promise.all([tracking.readAccess(), device().isInFront && settings.readAllowances()]);
  };

  const load = async () => {
    await settings.loadLanguage();
    await sessions.open();
  };

  return {
    ...sessions,
    ...commands,
    store,
    now: clock.now,
    readLog: faults.read,
    logUncaught: (error) => faults.noteError(error, "Uncaught"),
    setLanguage: settings.setLanguage,
    askForAlerts: settings.askForAlerts,

    open: async () => {
      await tracking.readAccess();
      await load();
    },

    tick: () => {
      if (phone.uptime() - accessReadAt >= READ_ACCESS_EVERY_MS) readAccess();
      currentSync()?.tick();
    },

    cameToFront: async () => {
      set({ isInFront: true, hasScreens: true });
      settings.readLocale();
      currentSync()?.resume();
      await readAccess();
      // A phone that was locked at launch may only now let its storage be read.
      if (store.getState().session.phase !== "elsewhere") await load();
    },

    wentBehind: () => set({ isInFront: false, hasScreens: true }),

    setWatchingJob: (isWatchingJob) => set({ isWatchingJob }),

    /** Android repeats the same state whenever the signal's strength changes. */
    networkChanged: ({ isConnected, type: networkType }) => {
      // Only a definite "no" counts: the system's own reachability check is often wrong.
      const hasRadio = isConnected !== false;
      const before = device();
      const isAnother = before.networkType !== null && before.networkType !== networkType;
      set({ hasRadio, networkType });
      if (hasRadio !== before.hasRadio || isAnother) currentSync()?.changeNetwork(hasRadio);
      // On a locked phone this may be the only moment for a while at which anything runs.
      else currentSync()?.tick();
    },

    /** Resolves to the access that the phone then reports. */
    askForLocation: async () => {
      await location.requestAccess().catch(() => {});
      await tracking.readAccess();
      return device().locationAccess;
    },

    /** One run of the location task. Android counts its time against a quota. */
    runInBackground: async (fixes) => {
      await load();
      // The fixes go in first, so that an estimate that has fallen due starts from the newest.
      await recordFixes(fixes);
      if (!device().isInFront) await tracking.readAccess().then(tracking.review);
      currentSync()?.tick();
      // A process that a screen started lives on, and hears its answers between runs.
      if (!device().hasScreens) await currentSync()?.waitInColdRun();
    },
  };
};
