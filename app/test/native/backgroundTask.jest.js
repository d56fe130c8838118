import "./mockModules.js";
import { setImmediate as drainPromises } from "node:timers/promises";
import { waitFor } from "@testing-library/react-native";
import { BATCH_EVERY_MS } from "../../src/services/phone/fixRate.js";
import { device, isIos, reboot, runLocationTask } from "./device.js";
import { startDispatch } from "./dispatch.js";

let dispatch;

/** A new runtime that loads the entry file and, as on a locked phone, mounts nothing. */
const coldStart = () => {
  jest.resetModules();
  require("../../index.js");
  return require("../../src/services/phone/index.js").driverApp;
};

const sleep = (ms) => {
  const { now } = Date;
  Date.now = () => now() + ms;
  return dispatch.passTime(ms);
};

beforeAll(async () => {
  dispatch = await startDispatch();
  Object.assign(device.permission, { foreground: true, background: true, notifications: true });
  const app = coldStart();
  await app.open();
  app.wentBehind();
  await app.signIn(dispatch.driver.username, dispatch.driver.password);
  await app.attach(dispatch.truck.id);
  await app.setDuty(true);
  const isOnDuty = () => expect(app.store.getState().persisted.shift.onDuty).toBe(true);
  await waitFor(isOnDuty, { timeout: 20_000 });
  // That ends this runtime, which stops the updates as it goes.
  await app.yieldStorage().then(drainPromises);
  const updates = { taskName: "tow-location" };
  Object.assign(device, { isLocked: true, updates, hasService: !isIos });
});

afterAll(() => dispatch.stop());

test("run cold and twice at once, it stores each point once and sounds an offer once", async () => {
  const job = await dispatch.offer(dispatch.driver);
  coldStart();
  const now = Date.now();
  const [first, second] = [
    { lat: 19.4, lng: -99.1, timestamp: now - 1 },
    { lat: 19.401, lng: -99.1, timestamp: now },
  ];
  const vague = { lat: 19.5, lng: -99.1, accuracy: 101 };
  await Promise.all([runLocationTask(second, first), runLocationTask(second, vague)]);

  expect(await dispatch.get(`/dispatch/drivers/${dispatch.driver.id}/track`)).toMatchObject([
    { lat: 19.4, heading: null },
    { lat: 19.401, heading: null },
  ]);
  expect([...device.notifications.values()]).toMatchObject([{ identifier: job.id }]);

  await dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "The car started" });
  await sleep(BATCH_EVERY_MS);
  coldStart();
  await runLocationTask();
  expect(device.notifications.size).toBe(0);
});

/** Resolves to the notifications that are then up. */
const runAfter = async (ms, place = { lat: 19.402, lng: -99.1 }) => {
  await sleep(ms);
  await runLocationTask(place);
  return [...device.notifications.keys()];
};

test.each([
  ["the service's notification is swiped away or switched off", { isServiceHidden: true }],
  ["Android 7 has started no service", { hasService: false }],
])("steady fixes are tracking, though %s", async (_what, facts) => {
  Object.assign(device, facts);
  for (const ms of [BATCH_EVERY_MS, BATCH_EVERY_MS]) expect(await runAfter(ms)).toEqual([]);
});

test("after Android restarts on duty, its few fixes raise a notification to open the app", async () => {
  reboot();
  const gapMs = isIos ? BATCH_EVERY_MS : 20 * 60_000;
  // One long gap is only a parked phone.
  expect(await runAfter(gapMs)).toEqual([]);
  expect(await runAfter(gapMs)).toEqual(isIos ? [] : ["reopen"]);
  expect(await runAfter(BATCH_EVERY_MS)).toEqual([]);
});

test("a locked phone that stands at the pickup sounds a reminder, which goes with the step", async () => {
  const job = await dispatch.offer(dispatch.driver);
  const { driverApp: app } = require("../../src/services/phone/index.js");
  const advance = (toStatus) => app.advance(job.id, toStatus).then(() => runLocationTask());
  await app.accept(job.id);
  await advance("en_route");
  const pickup = { lat: job.pickupLat, lng: job.pickupLng };
  expect(await runAfter(4 * 60_000, pickup)).toEqual([]);
  // In case it gives no more fixes.
  expect([...device.scheduled.keys()]).toEqual([`reminder ${job.id}`]);
  await runAfter(45_000, pickup);
  await runAfter(45_000, pickup);
  expect([...device.notifications.values()]).toMatchObject([
    { content: { title: "Arrived at the pickup?", sound: "reminder.wav" } },
  ]);
  expect((await dispatch.get(`/dispatch/jobs/${job.id}`)).status).toBe("en_route");

  await advance("on_scene");
  expect([device.notifications.size, device.scheduled.size]).toEqual([0, 0]);
});

test("an error that ends the app is in the log when it starts again", async () => {
  const crashed = new Promise((resolve) => global.ErrorUtils.setGlobalHandler(resolve));
  coldStart();
  global.ErrorUtils.reportFatalError(new RangeError("Invalid array length"));
  await crashed;
  expect(await coldStart().readLog()).toMatch(/RangeError: Invalid array length/);
});

test("after a reinstall, the tokens that the keychain kept are gone and the task stops itself", async () => {
  expect([device.keychain.size, device.updates?.taskName]).toEqual([1, "tow-location"]);
  device.storage.clear();
  coldStart();
  await runLocationTask({ lat: 19.41, lng: -99.1 });
  expect([device.keychain.size, device.updates]).toEqual([0, null]);
});
