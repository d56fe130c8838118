import assert from "node:assert/strict";
import { randomBytes } from "node:crypto";
import { test } from "node:test";
import { STEPS } from "@tow/rules";
import { AS_PNG, PNG } from "../../testing/files.js";
import { selectDownload, selectStuckCount, selectWaybills } from "../src/store/selectors/index.js";
import { REQUEST_LOST, answered, narrow, slow } from "./support/link.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import {
  MINUTE,
  loseSignal,
  queuePoints,
  sentBatches,
  switchNetwork,
  unsent,
} from "./support/world.js";

const world = await sharedWorld();
const { server } = world;
const STATUS_CALL = /POST .*status/;
const FILE = /GET \/waybills/;

const issue = async (job, bytes) => {
  const file = Buffer.concat([PNG, randomBytes(bytes - PNG.length)]);
  await server.dispatch(`POST /dispatch/jobs/${job.id}/waybills`, file, AS_PNG);
  return file;
};
const newestWaybill = (phone, job) => selectWaybills(phone.state(), job.id)[0];
const isSaved = (phone, job) => Boolean(newestWaybill(phone, job)?.localPath);
const savedFile = (phone, job) =>
  Buffer.from(phone.files.saved.get(newestWaybill(phone, job).localPath));

const timeStep = async (phone, job, step) => {
  const tappedAt = world.now();
  await world.advance(phone, job, step);
  await world.until(() => unsent(phone).steps === 0);
  return world.now() - tappedAt;
};

/** Asks for tiles as the street map does, one after another. Returns how many have come. */
const wantTiles = (phone) => {
  const tiles = { count: 0 };
  phone.link.when(/GET \/map/, {
    ...phone.link.weather,
    ...answered(200, { shapes: randomBytes(20_000).toString("hex") }),
  });
  const ask = () =>
    phone.app.fetchMapData(`/map/tiles/14/1/${tiles.count}`).then((tile) => {
      if (tile && (tiles.count += 1) < 3) ask();
    });
  ask();
  return tiles;
};

test("a network that keeps repeating that it is connected costs no socket and no second send", async () => {
  const { phone, job } = await world.onJob();
  phone.link.weather = slow(2000);
  phone.network.repeatEvery(3000);
  await phone.launch();
  const socketsBefore = phone.link.sockets.length;
  await world.advance(phone, job, "en_route");
  await world.pass(MINUTE);
  assert.equal(phone.state().live.isSocketOpen, true);
  assert.deepEqual(
    [phone.link.sockets.length, phone.link.sent(STATUS_CALL).length, unsent(phone).steps],
    [socketsBefore, 1, 0],
  );
});

test("at 30 kbit/s, steps hardly notice a waybill and tiles, which arrive in that order", async () => {
  const STEPS = ["en_route", "on_scene", "loaded"];
  const timeSteps = async (phone, job) => {
    const times = [];
    for (const step of STEPS) {
      await world.pass(17_000);
      times.push(await timeStep(phone, job, step));
    }
    return times;
  };
  const [idle, busy] = [await world.onJob(), await world.onJob()];
  for (const { phone } of [idle, busy]) phone.link.weather = narrow(30_000, 3000);
  const idleTimes = await timeSteps(idle.phone, idle.job);
  idle.phone.kill();

  const { phone, job } = busy;
  const file = await issue(job, 2_000_000);
  await world.until(() => phone.link.sent(FILE).length > 0);
  const tiles = wantTiles(phone);
  const times = await timeSteps(phone, job);
  times.forEach((ms, index) => assert.ok(ms <= 1.5 * idleTimes[index], `${times}, ${idleTimes}`));

  await world.until(() => isSaved(phone, job), 15 * MINUTE);
  assert.deepEqual([savedFile(phone, job).equals(file), tiles.count], [true, 0]);
  await world.until(() => tiles.count === 3);
  assert.equal(phone.link.sent(STATUS_CALL).length, STEPS.length);
});

test("a 3 MB waybill at 100 kbit/s arrives in little more than the 240 s that its bytes take", async () => {
  const { phone, job } = await world.onJob();
  phone.link.weather = narrow(100_000, 300);
  await issue(job, 3_000_000);
  await world.pass(130_000);
  const { state, share } = selectDownload(phone.state(), newestWaybill(phone, job).id);
  assert.ok(state === "running" && share > 0.4 && share < 0.55, `${state} ${share}`);
  await world.until(() => isSaved(phone, job), 140_000);
});

test("a download carries on after a break and after a restart", async () => {
  const { phone, job } = await world.onJob();
  const link = narrow(100_000, 300);
  phone.link.weather = link;
  const file = await issue(job, 1_500_000);
  await world.pass(50_000);
  loseSignal(phone);
  await world.pass(MINUTE);
  phone.link.weather = link;
  phone.network.set({ isConnected: true });
  await world.pass(40_000);
  await phone.launch();
  await world.until(() => isSaved(phone, job), 80_000);
  const starts = phone.link.sent(FILE).map(({ range }) => Number(range.match(/\d+/)[0]));
  assert.equal(starts.filter((start) => start === 0).length, 1);
  assert.ok(savedFile(phone, job).equals(file));
});

test("an answer that takes a minute, but keeps coming, is not given up", async () => {
  const { phone, job } = await world.onJob();
  const jobs = Array(3).fill({ ...job, notes: randomBytes(40_000).toString("hex") });
  phone.link.when(/history/, { ...narrow(30_000, 3000), ...answered(200, jobs) });
  const startedAt = world.now();
  assert.equal((await phone.finish(phone.app.loadHistory())).kind, "success");
  assert.ok(world.now() - startedAt > MINUTE);
});

test("on round trips of 14 s a step still gets through", async () => {
  const { phone, job } = await world.onJob();
  phone.link.weather = slow(7000);
  assert.ok((await timeStep(phone, job, "en_route")) < MINUTE);
});

test("after time with no signal: steps, comments, the newest point, the rest, the waybill", async () => {
  const { phone, job } = await world.onJob();
  await issue(job, 100_000);
  loseSignal(phone);
  await queuePoints(phone, 120);
  await phone.app.sendComment(job.id, "Gate is locked");
  await world.advanceTo(phone, job, "on_scene");
  phone.lock();
  phone.link.requests.length = 0;
  phone.link.weather = narrow(30_000, 3000);
  phone.network.set({ isConnected: true });
  await world.until(() => isSaved(phone, job));

  const kindOf = ({ line, body }) => {
    const points = line.includes("locations") ? JSON.parse(body).points.length : 0;
    return points || line.match(/^POST .*(status|comments)$|^GET \/(waybills)/)?.findLast(Boolean);
  };
  assert.deepEqual(
    [...new Set(phone.link.requests.map(kindOf).filter(Boolean))],
    ["status", "comments", 1, 50, 20, "waybills"],
  );
});

test("a step that hangs does not keep the points from going", async () => {
  const { phone, job } = await world.onJob();
  phone.link.when(STATUS_CALL, REQUEST_LOST);
  await world.advance(phone, job, "en_route");
  phone.gps.drive(50);
  await world.pass(2 * MINUTE);
  assert.ok(sentBatches(phone).length >= 5 && unsent(phone).points < 12);
});

test("points wait to share a request: 15 s, or 5 s with Active Job in front", async () => {
  const { phone } = await world.onJob({ status: "on_scene" });
  phone.gps.drive(100);
  const uploadsInAMinute = async () => {
    phone.link.requests.length = 0;
    await world.pass(MINUTE);
    return sentBatches(phone).length;
  };
  await world.pass(20_000);
  assert.equal(await uploadsInAMinute(), 4);
  phone.app.setWatchingJob(true);
  assert.equal(await uploadsInAMinute(), 12);
});

test("steps that the server fails on are counted as waiting, though the app is not offline", async () => {
  const { phone, job } = await world.onJob({ status: "en_route" });
  const stuck = () => selectStuckCount(phone.state(), phone.app.now());
  phone.link.when(STATUS_CALL, answered(500));
  await world.advance(phone, job, "on_scene");
  assert.equal(stuck(), 0);
  await world.advanceTo(phone, job, "completed");
  await world.pass(5000);
  assert.deepEqual([stuck(), phone.state().live.isReachable], [5, true]);
});

test("on round trips of 3 s, a driver's own steps cause no refetch to hold up the waybill", async () => {
  const { phone, job } = await world.onJob();
  await world.pass(MINUTE);
  phone.link.weather = slow(1500);
  phone.link.requests.length = 0;
  for (const step of ["en_route", "on_scene", "loaded"]) {
    await timeStep(phone, job, step);
    await world.pass(20_000);
  }
  assert.equal(phone.link.sent(/^GET \/me/).length, 0);
});

for (const [taken, name] of ["before", "between", "after"].entries()) {
  test(`a comment that the socket loses ${name} two steps still arrives`, async () => {
    const { phone, job } = await world.onJob();
    await world.pass(MINUTE);
    phone.link.when(/SOCKET/, REQUEST_LOST);
    for (const step of STEPS.slice(1, 1 + taken)) await timeStep(phone, job, step);
    await world.write(job, "Use the north gate");
    for (const step of STEPS.slice(1 + taken, 3)) await timeStep(phone, job, step);
    await world.pass(20_000);
    assert.match(noticesOn(phone).join(), /north gate/);
  });
}

for (const [bitsPerSecond, upSeconds] of [
  [100_000, 8],
  [100_000, 20],
  [400_000, 6],
  [400_000, 25],
]) {
  test(`at ${bitsPerSecond} bit/s, on a link that breaks every ${upSeconds} s, a waybill costs under twice its size`, async () => {
    const { phone, job } = await world.onJob();
    phone.link.weather = narrow(bitsPerSecond, 300);
    const file = await issue(job, 1_500_000);
    while (!isSaved(phone, job)) {
      await world.pass(upSeconds * 1000);
      switchNetwork(phone);
    }
    const bytes = phone.link.sent(FILE).reduce((sum, request) => sum + request.bytes, 0);
    assert.ok(savedFile(phone, job).equals(file) && bytes < 2 * file.length, `${bytes} bytes`);
  });
}

test("after a 429 nothing is sent until its Retry-After is over, and nothing is dropped", async () => {
  const { phone, job } = await world.onJob();
  phone.link.when(STATUS_CALL, answered(429, {}, { "retry-after": "40" }), 1);
  await world.advanceTo(phone, job, "en_route");
  phone.link.requests.length = 0;
  await phone.app.sendComment(job.id, "Hi");
  await world.locate(phone);
  await world.pass(38_000);
  assert.deepEqual([phone.link.requests, unsent(phone).total], [[], 3]);
  await world.pass(20_000);
  assert.deepEqual(
    [await world.statusesOf(job), unsent(phone).total, noticesOn(phone)],
    [["en_route"], 0, []],
  );
});
