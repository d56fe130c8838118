import { randomUUID } from "node:crypto";
import { createDriverApp } from "../../src/services/driverApp.js";
import {
  createFakeAlerts,
  createFakeFiles,
  createFakeLocation,
  createFakeTokenStore,
} from "./fakeDevices.js";
import { createFakeStorage } from "./fakeStorage.js";

const never = () => new Promise(() => {});

/**
 * A phone that runs the real app without its screens. `link` is `{adapter, openSocket}`.
 *
 * The app can be killed before and after each thing that it asks of the phone or the network. From
 * then on none of its calls takes effect or returns, so that covers a kill at any await.
 */
export const createFakePhone = ({
  timeline,
  link,
  random = Math.random,
  newId = randomUUID,
  tickMs = 500,
  nativeMs = () => 0,
  createApp = createDriverApp,
}) => {
  let running = null;
  let clockErrorMs = 0;
  let sleptMs = 0;
  let asleepSince = null;
  let wakesAt = 0;
  let awaitsLeft = Infinity;

  const state = () => phone.app.store.getState();
  const isInFront = () => Boolean(running) && state().device.isInFront;
  const awakeMs = () => (asleepSince ?? timeline.now()) - sleptMs;
  const devices = {
    storage: createFakeStorage(),
    tokenStore: createFakeTokenStore(),
    files: createFakeFiles(),
    location: createFakeLocation(isInFront),
    alerts: createFakeAlerts(),
  };

  const kill = () => {
    running?.sockets.forEach((socket) => socket.removeAllListeners().disconnect());
    running = null;
    awaitsLeft = Infinity;
  };

  const partsFor = (run) => {
    const survives = () => {
      if (running === run && (awaitsLeft -= 1) < 0) kill();
      return running === run;
    };
    const mortal =
      (work) =>
      async (...args) => {
        if (!survives()) return never();
        return (async () => work(...args))().finally(() => survives() || never());
      };
    const native = (work) => {
      const act = mortal(work);
      return (...args) => {
        const ms = nativeMs();
        return ms > 0 ? timeline.wait(ms).then(() => act(...args)) : act(...args);
      };
    };
    const startedAt = awakeMs();
    return {
      ...Object.fromEntries(Object.entries(devices).map(([name, it]) => [name, it.open(native)])),
      serverUrl: link.serverUrl,
      adapter: mortal(link.adapter),
      openSocket: (token) => {
        const socket = link.openSocket(token);
        if (running === run) run.sockets.push(socket);
        else socket.disconnect();
        return socket;
      },
      timers: { setTimeout: (fire, ms) => timeline.after(ms, fire), clearTimeout: timeline.cancel },
      now: phone.now,
      uptime: () => awakeMs() - startedAt,
      newId,
      random,
      report: (error) => void phone.reports.push(error),
    };
  };

  /** Starts the process and nothing else, as the system does for the location task. */
  const start = () => {
    kill();
    const run = { sockets: [] };
    running = run;
    phone.app = createApp(partsFor(run));
    phone.onStart(phone.app);
    const tick = () => {
      if (running !== run) return;
      if (isInFront() && asleepSince === null) phone.app.tick();
      timeline.after(Math.max(tickMs, wakesAt - timeline.now()), tick);
    };
    timeline.after(tickMs, tick);
    return phone.app;
  };

  const phone = {
    ...devices,
    link,
    app: null,
    reports: [],
    onStart: () => {},
    state,
    isRunning: () => running !== null,
    start,
    kill,
    killAfter: (awaits) => void (awaitsLeft = awaits),

    /** Lets time pass until the app has done `work`, or has been killed, which gives undefined. */
    finish: (work) => timeline.finish(work, () => !running),

    /** The driver opens the app. */
    launch: () => phone.finish(start().open().then(phone.app.cameToFront)),

    /** One run of the location task, in a new process if there is none. */
    deliver: (fixes) => (running ? phone.app : start()).runInBackground(fixes),

    /** Everything goes but the vault, as on iOS. */
    reinstall: () => {
      kill();
      devices.storage.erase();
      devices.files.saved.clear();
    },

    now: () => timeline.now() + clockErrorMs,
    setClockError: (ms) => void (clockErrorMs = ms),

    sleep: async (ms) => {
      [asleepSince, wakesAt] = [timeline.now(), timeline.now() + ms];
      await timeline.pass(ms);
      sleptMs += ms;
      asleepSince = null;
    },
  };
  return phone;
};
