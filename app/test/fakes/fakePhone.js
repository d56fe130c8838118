import { randomUUID } from "node:crypto";
import product from "../../../package.json" with { type: "json" };
import { createDriverApp } from "../../src/services/driverApp.js";
import { BATCH_EVERY_MS } from "../../src/services/phone/fixRate.js";
import { createFakeClock } from "./fakeClock.js";
import {
  createFakeAlerts,
  createFakeBattery,
  createFakeDisplay,
  createFakeFiles,
  createFakeLocation,
  createFakeRinger,
  createFakeTokenStore,
} from "./fakeDevices.js";
import { createFakeGps } from "./fakeGps.js";
import { createFakeNetwork } from "./fakeNetwork.js";
import { createFakeStorage } from "./fakeStorage.js";
import { createFakeSystem } from "./fakeSystem.js";

const BATCH_MS = { behind: BATCH_EVERY_MS, withoutService: 20 * 60_000 };
const BOOT_MS = 40_000;

/**
 * An "android" or "ios" phone that runs the real app without its screens. `link` is
 * `{adapter, openSocket}`. docs/simulation.md lists the habits that it copies from real ones.
 */
export const createFakePhone = ({
  timeline,
  link,
  platform = "android",
  appVersion = product.version,
  random = Math.random,
  newId = randomUUID,
  tickMs = 500,
  nativeMs = () => 0,
  createApp = createDriverApp,
}) => {
  const isAndroid = platform === "android";
  const clock = createFakeClock(timeline);
  const isInFront = () => system.isInFront();
  const devices = {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    files: createFakeFiles(),
    location: createFakeLocation(isInFront),
    alerts: createFakeAlerts(timeline),
    ringer: createFakeRinger(),
    display: createFakeDisplay(),
    battery: createFakeBattery(),
  };
  const { location, battery } = devices;

  const onKill = () => {
    if (system.process) phone.kills.push(timeline.now());
    [devices.ringer.isRinging, devices.display.isKeptAwake] = [false, false];
    gps.forgetBatch();
  };
  const system = createFakeSystem({ timeline, isAndroid, clock, location, battery, onKill });
  const { runs, kill } = system;

  const mountScreens = () => {
    const [{ timers }, { app }] = [system.process, phone];
    const tick = () => {
      app.tick();
      timers.setTimeout(tick, tickMs);
    };
    if (!system.hasScreens) timers.setTimeout(tick, tickMs);
    system.change({ hasScreens: true, isLocked: false });
  };

  /** The phone follows the app, so that a test may call `wentBehind` and `cameToFront` itself. */
  const followScreens = (own, { store }) => {
    let wasInFront = false;
    store.subscribe(() => {
      if (system.process !== own || store.getState().device.isInFront === wasInFront) return;
      wasInFront = !wasInFront;
      if (wasInFront) mountScreens();
      else system.change({ isLocked: true });
    });
  };

  /** Starts the process and nothing else, as the system does for the location task. */
  const start = () => {
    const { native, adapter, openSocket, timers } = system.startProcess({ link, nativeMs });
    phone.app = createApp({
      ...Object.fromEntries(Object.entries(devices).map(([name, it]) => [name, it.open(native)])),
      serverUrl: link.serverUrl,
      appVersion,
      adapter,
      openSocket,
      timers,
      now: clock.now,
      uptime: clock.uptime,
      locale: () => phone.locale,
      newId,
      random,
      report: (error) => void phone.reports.push(error),
    });
    followScreens(system.process, phone.app);
    phone.onStart(phone.app);
    return phone.app;
  };

  const deliver = async (fixes) => {
    if (!runs.isAllowed()) return;
    const app = system.process ? phone.app : start();
    const run = runs.start(() => app.runInBackground(fixes));
    phone.onRun(fixes, run);
    await run;
  };

  const batchMs = () => {
    if (!location.isRunning || location.access !== "granted" || system.isSleeping) return null;
    // Nothing shows that iOS runs any JavaScript of an app that has died.
    if (!isAndroid && !system.process) return null;
    if (!location.hasService) return BATCH_MS.withoutService;
    // Android only batches for a screen that it has seen go behind.
    return system.hasScreens && system.isLocked ? BATCH_MS.behind : 0;
  };
  const gps = createFakeGps({
    timeline,
    clock,
    batchMs,
    deliver,
    unknownHeading: isAndroid ? 0 : -1,
  });
  const network = createFakeNetwork(timeline, (state) => {
    if (system.hasScreens) phone.app.networkChanged(state);
  });

  const phone = {
    ...devices,
    platform,
    link,
    gps,
    network,
    quota: runs.quota,
    locale: { tags: ["en-US"], hour12: false },
    app: null,
    reports: [],
    /** When each process ended. */
    kills: [],
    onStart: () => {},
    /** Given the fixes of each run, and its promise, which never settles if the app is killed. */
    onRun: () => {},
    state: () => phone.app.store.getState(),
    isRunning: () => system.process !== null,
    isInFront,
    isInRun: runs.isPending,
    isSleeping: () => system.isSleeping,
    start,
    kill,
    killAfter: system.killAfter,

    /** Lets time pass until the app has done `work`, or has been killed, which gives undefined. */
    finish: (work) => timeline.finish(work, () => !system.process),

    /** The driver opens the app, in a new process. */
    launch: () => {
      const app = start();
      mountScreens();
      app.networkChanged({ ...network.state });
      return phone.finish(app.open().then(app.cameToFront));
    },
    lock: () => {
      if (system.hasScreens) phone.app.wentBehind();
      system.change({ isLocked: true });
    },
    /** The driver goes back to the app, in the process that there is, if any. */
    unlock: () => {
      if (!system.process) return phone.launch();
      mountScreens();
      return phone.finish(phone.app.open().then(phone.app.cameToFront));
    },

    /** One run of the location task, in a new process if there is none. */
    deliver,

    reboot: () => {
      system.change({ isLocked: true });
      kill();
      clock.boot(BOOT_MS);
      devices.alerts.showing.clear();
      location.hasService = !isAndroid;
    },

    /** Everything goes but the keychain, as on iOS. */
    reinstall: () => {
      kill();
      devices.storage.erase();
      devices.files.saved.clear();
    },

    now: clock.now,
    setClockError: clock.setError,

    /** Nothing of the app's runs by itself for `ms`, wherever it is. */
    sleep: async (ms) => {
      system.change({ isSleeping: true });
      await timeline.pass(ms);
      system.change({ isSleeping: false });
    },
  };
  return phone;
};
