// The real app with one fault put into it, each a `createApp`, to show that the checks find it.
import { LIMITS } from "@tow/rules";
import { withTimeout } from "../../src/services/concurrency.js";
import { createDriverApp } from "../../src/services/driverApp.js";
import { selectNotices, selectReminder } from "../../src/store/selectors/index.js";
import { createFakeSocket } from "../fakes/fakeSocket.js";

const withWrites = (phone, setItem) =>
  createDriverApp({ ...phone, storage: { ...phone.storage, setItem } });

export const showsStepBeforeStoring = (phone) =>
  withWrites(phone, async (key, text) => {
    const write = () => phone.storage.setItem(key, text);
    if (!key.includes("/steps/")) return write();
    phone.timers.setTimeout(() => void write().catch(() => {}), 0);
  });

export const startsOverAtEachNetworkEvent = (phone) => {
  const app = createDriverApp(phone);
  const networkChanged = (state) => {
    app.networkChanged({ isConnected: false, type: "NONE" });
    app.networkChanged(state);
  };
  return { ...app, networkChanged };
};

export const opensSocketOnlyInFront = (phone) => {
  const openSocket = (token) =>
    app.store.getState().device.isInFront ? phone.openSocket(token) : createFakeSocket(phone);
  const app = createDriverApp({ ...phone, openSocket });
  return app;
};

export const waitsForNetworkInEachRun = (phone) => {
  let latest;
  const app = createDriverApp({ ...phone, adapter: (config) => (latest = phone.adapter(config)) });
  const runInBackground = async (fixes) => {
    await app.runInBackground(fixes);
    await new Promise((resolve) => phone.timers.setTimeout(resolve, 0));
    await withTimeout(Promise.allSettled([latest]), 10_000, phone.timers);
  };
  return { ...app, runInBackground };
};

export const neverStoresThreads = (phone) =>
  withWrites(
    phone,
    async (key, text) => key.includes("thread") || phone.storage.setItem(key, text),
  );

export const dismissesNoticesWhileLocked = (phone) => {
  const app = createDriverApp(phone);
  const wentBehind = async () => {
    app.wentBehind();
    const stop = app.store.subscribe(() => {
      const state = app.store.getState();
      if (state.device.isInFront) return stop();
      selectNotices(state).forEach(({ id }) => app.dismissNotice(id));
    });
  };
  return { ...app, wentBehind };
};

export const takesSlowLinkForRefusal = (phone) => {
  const isChangingShift = () => Boolean(app.store.getState().session.shiftChange);
  const adapter = async (config) => {
    if (config.url !== "/health") return phone.adapter(config);
    const headers = { "towing-time": new Date(app.now()).toISOString() };
    return { status: 200, data: "{}", headers, config };
  };
  const setTimeout = (fire, ms) => phone.timers.setTimeout(fire, isChangingShift() ? ms / 100 : ms);
  const app = createDriverApp({ ...phone, adapter, timers: { ...phone.timers, setTimeout } });
  return app;
};

const withBodies = (phone, change) => {
  const adapter = (config) =>
    phone.adapter({ ...config, data: config.data && change(config.data) });
  return createDriverApp({ ...phone, adapter });
};

const withSteps = (phone, pattern, text) =>
  withBodies(phone, (body) => (body.includes("toStatus") ? body.replace(pattern, text) : body));

export const takesJobThatCameBackForTheSameTurn = (phone) =>
  withSteps(phone, /"assignmentSeq":\d+/, '"assignmentSeq":1');

export const skipsSomeFixes = (phone) => {
  const app = createDriverApp(phone);
  let seen = 0;
  const runInBackground = (fixes) => app.runInBackground(fixes.filter(() => (seen += 1) % 10 > 0));
  return { ...app, runInBackground };
};

/** `change(points, upload)` resolves to the answer that the app is given for an upload. */
const withUploads = (phone, change) => {
  const adapter = (config) => {
    if (config.url !== "/locations/batch") return phone.adapter(config);
    const body = JSON.parse(config.data);
    const upload = (points) =>
      phone.adapter({ ...config, data: JSON.stringify({ ...body, points }) });
    return change(body.points, upload);
  };
  return createDriverApp({ ...phone, adapter });
};

// By each phone's clock, which is all of it that one process shares with the next.
const firstFailures = new WeakMap();

export const losesPointsLongAfterFailedWrite = (phone) => {
  const setItem = (key, text) =>
    phone.storage.setItem(key, text).catch((error) => {
      if (!firstFailures.has(phone.now)) firstFailures.set(phone.now, phone.now());
      throw error;
    });
  return withUploads({ ...phone, storage: { ...phone.storage, setItem } }, (points, upload) =>
    upload(phone.now() - firstFailures.get(phone.now) > 30_000 ? points.slice(1) : points),
  );
};

export const sendsBacklogOutOfOrder = (phone) => {
  let held = null;
  return withUploads(phone, async (points, upload) => {
    const mustWait = !held && points.length === LIMITS.pointsPerBatch;
    const answer = await upload(mustWait ? [] : points);
    if (held) await upload(held);
    held = mustWait ? points : null;
    return answer;
  });
};

export const claimsToHaveSeenEveryChange = (phone) =>
  withSteps(phone, /"revision":\d+/, '"revision":999');

export const readsWhatItStores = (phone) =>
  withBodies(phone, (body) => body.replace("storedCommentIds", "readCommentIds"));

export const ignoresEventNumbers = (phone) => {
  const openSocket = (token) => {
    const socket = phone.openSocket(token);
    const emit = socket.emit.bind(socket);
    return Object.assign(socket, { emit: (event, payload) => emit(event, payload) });
  };
  return createDriverApp({ ...phone, openSocket });
};

export const forgetsItsReminders = (phone) =>
  withWrites(
    phone,
    async (key, text) => key.endsWith("/reminder") || phone.storage.setItem(key, text),
  );

export const advancesAtAReminder = (phone) => {
  const app = createDriverApp(phone);
  app.store.subscribe(() => {
    const reminder = selectReminder(app.store.getState());
    if (reminder) app.advance(reminder.jobId, reminder.toStatus).catch(() => {});
  });
  return app;
};

export const remindsOnlyInFront = (phone) => {
  const show = async (alert) => alert.kind === "reminder" || phone.alerts.show(alert);
  return createDriverApp({ ...phone, alerts: { ...phone.alerts, show } });
};

export const dropsWhoReceived = (phone) => withSteps(phone, /,"receivedBy":"[^"]*"/, "");

export const endsDutyAnywhereAndNow = (phone) =>
  withBodies(phone, (body) =>
    body.includes('"onDuty":false') ? JSON.stringify({ onDuty: false, onlyHere: false }) : body,
  );
