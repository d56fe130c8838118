import "./mockModules.js";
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

const sleepUntilNextRun = () => {
  const { now } = Date;
  Date.now = () => now() + BATCH_EVERY_MS;
};

beforeAll(async () => {
  dispatch = await startDispatch();
  Object.assign(device.permission, { foreground: true, background: true, notifications: true });
  const app = coldStart();
  await app.open();
  await app.signIn(dispatch.driver.username, dispatch.driver.password);
  await app.attach(dispatch.truck.id);
  await app.setDuty(true);
  await app.tick();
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
  sleepUntilNextRun();
  coldStart();
  await runLocationTask();
  expect(device.notifications.size).toBe(0);
});

test("after Android restarts on duty, its first runs raise one notification to open the app", async () => {
  reboot();
  for (const lat of [19.402, 19.403]) {
    coldStart();
    await runLocationTask({ lat, lng: -99.1 });
    expect([...device.notifications.keys()]).toEqual(isIos ? [] : ["reopen"]);
  }
});

test("after a reinstall, the tokens that the keychain kept are gone and the task stops itself", async () => {
  expect([device.keychain.size, device.updates?.taskName]).toEqual([1, "tow-location"]);
  device.storage.clear();
  coldStart();
  await runLocationTask({ lat: 19.41, lng: -99.1 });
  expect([device.keychain.size, device.updates]).toEqual([0, null]);
});
