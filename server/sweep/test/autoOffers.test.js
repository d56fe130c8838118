import assert from "node:assert/strict";
import { test } from "node:test";
import { offerObstacle } from "@tow/rules";
import { clientFor } from "../../../testing/client.js";
import { NEEDS_ENGINE } from "../../../testing/routing.js";
import { startTestServer } from "../../../testing/server.js";
import { corner, importWays } from "../../../testing/smallMap.js";
import { PHONE_PATH, listen, openSocket } from "../../../testing/socket.js";
import { HOUR_MS, MINUTE_MS } from "../../http/times.js";
import {
  advance,
  expectFields,
  expectInvalid,
  expectOutcome,
  pluck,
  sharedServer,
} from "../../test/checks.js";
import { BY_HAND, newScene } from "./scene.js";

const server = await sharedServer(BY_HAND);

const decline = (driver, job) => driver.post(`/jobs/${job.id}/decline`);
const accept = (driver, job) => driver.post(`/jobs/${job.id}/accept`);

test("an automatic offer asks the soonest first, each once, and then waits for somebody new", async () => {
  const { truckAt, call, asked, swept, kinds } = await newScene(server);
  const [far, near, middle] = [await truckAt(9), await truckAt(1), await truckAt(4)];
  const job = await call({ offerSeconds: 20 });
  expectFields(job, { autoOffer: true, attention: [] });
  assert.deepEqual(await asked(job), [near.id]);
  await decline(near, job);
  assert.deepEqual([await asked(job), await kinds(job)], [[middle.id], []]);
  server.travel(20_000);
  assert.deepEqual([await asked(job), await kinds(job)], [[far.id], []]);
  await decline(far, job);
  assert.deepEqual([await asked(job), await kinds(job)], [[], ["declined"]]);
  assert.deepEqual(pluck((await swept(job)).offers, "driverId"), [near.id, middle.id, far.id]);

  const fresh = await truckAt(20);
  assert.deepEqual([await asked(job), await kinds(job)], [[fresh.id], []]);
  expectFields(await accept(fresh, job), { status: "accepted", autoOffer: undefined });
});

test("a truck that finishes gets the call that has waited longest, and only that one", async () => {
  const { dispatch, call, asked, kinds, inMinutes } = await newScene(server);
  const { driver, job } = await dispatch.driverOnJob();
  const recent = await call();
  const oldest = await call({ requestedAt: inMinutes(-20) });
  const released = await call({ requestedAt: inMinutes(-600), holdUntil: inMinutes(-10) });
  assert.deepEqual(await kinds(oldest), ["not_offered"]);
  await advance(driver, job, "completed");
  for (const next of [oldest, released, recent]) {
    assert.deepEqual(await asked(next), [driver.id]);
    assert.deepEqual(pluck(await driver.get("/jobs"), "id"), [next.id]);
    await decline(driver, next);
  }
});

test("a job waits for its time and its type of truck, also when those are edited", async () => {
  const { dispatch, pathOf, truckAt, call, asked, kinds, inMinutes } = await newScene(server);
  const [flatbed, heavy] = [await truckAt(1), await truckAt(9, "heavy")];
  const job = await call({ truckType: "heavy", holdUntil: inMinutes(2) });
  assert.deepEqual([await asked(job), await kinds(job)], [[], []]);
  server.travel(2 * MINUTE_MS);
  assert.deepEqual(await asked(job), [heavy.id]);
  await dispatch.patch(pathOf(job), { truckType: "flatbed" });
  assert.deepEqual(await asked(job), [flatbed.id]);
  await dispatch.patch(pathOf(job), { holdUntil: inMinutes(60) });
  assert.deepEqual([await asked(job), await kinds(job)], [[], []]);
});

test("an offer leaves a driver who goes off duty or takes other work, and may come back", async () => {
  const { dispatch, truckAt, call, asked, kinds } = await newScene(server);
  const [near, far] = [await truckAt(1), await truckAt(9)];
  const job = await call();
  assert.deepEqual(await asked(job), [near.id]);
  await near.put("/me/duty", { onDuty: false });
  assert.deepEqual(await asked(job), [far.id]);
  await accept(far, await dispatch.offer(far));
  assert.deepEqual([await asked(job), await kinds(job)], [[], ["reached_nobody"]]);
  await near.put("/me/duty", { onDuty: true });
  assert.deepEqual(await asked(job), [near.id]);
});

test("a silent truck is asked last, and one that is deciding an offer by hand not at all", async () => {
  const { dispatch, truckAt, call, asked } = await newScene(server);
  const [unseen, silent] = [await dispatch.driverOnDuty(), await truckAt(1)];
  server.travel(6 * MINUTE_MS);
  const reporting = await truckAt(9);
  await dispatch.offer(await truckAt(0.5));
  const job = await call();
  for (const driver of [reporting, silent, unseen]) {
    assert.deepEqual(await asked(job), [driver.id]);
    await decline(driver, job);
  }
  assert.deepEqual(await asked(job), []);
});

test("dispatch moves a job into the queue and out of it", async () => {
  const { dispatch, pathOf, truckAt, asked, kinds } = await newScene(server);
  const [near, middle, far] = [await truckAt(1), await truckAt(4), await truckAt(9)];
  const job = await dispatch.offer(near);
  const offer = (body) => dispatch.send("POST", `${pathOf(job)}/offer`, body);
  await expectInvalid(offer({}), "offerTo");
  await expectInvalid(offer({ offerTo: [far.id], autoOffer: true }), "autoOffer");
  await decline(near, job);
  await offer({ autoOffer: true });
  assert.deepEqual(await asked(job), [middle.id]);
  const phone = await listen(server.url, middle);
  await offer({ autoOffer: true });
  assert.deepEqual([await asked(job), await phone.rest()], [[middle.id], []]);

  await offer({ autoOffer: false });
  assert.deepEqual([await asked(job), await kinds(job)], [[], ["not_offered"]]);
  await offer({ autoOffer: true });
  expectFields((await offer({ offerTo: [far.id] })).body, { autoOffer: false });
  await decline(far, job);
  assert.deepEqual([await asked(job), await kinds(job)], [[], ["declined"]]);
});

test("a desk is shown another's offer before it overrides it, but not the queue's own", async () => {
  const { dispatch, pathOf, truckAt, call, asked } = await newScene(server);
  const [near, far] = [await truckAt(1), await truckAt(9)];
  const job = await call();
  const expected = { offeredAt: job.offeredAt, autoOffer: job.autoOffer };
  const offer = (driver) =>
    dispatch.send("POST", `${pathOf(job)}/offer`, { offerTo: [driver.id], expected });
  assert.deepEqual(await asked(job), [near.id]);
  const { body: first } = await expectOutcome(offer(far), "200");
  const { body } = await expectOutcome(offer(near), "409 job_changed");
  assert.deepEqual([body.job, body.fields], [first, ["offeredAt", "autoOffer"]]);
  Object.assign(expected, { offeredAt: first.offeredAt, autoOffer: false });
  await expectOutcome(offer(near), "200");
});

test("after a hand-over the queue asks neither its driver nor one who declined", async () => {
  const { dispatch, pathOf, truckAt, call, asked } = await newScene(server);
  const [unwilling, slow, broken] = [await truckAt(1), await truckAt(2), await truckAt(3)];
  const job = await call();
  await asked(job).then(() => decline(unwilling, job));
  await asked(job).then(() => server.travel(90_000));
  await asked(job).then(() => accept(broken, job));
  await dispatch.post(`${pathOf(job)}/reassign`, { reason: "Broke down", autoOffer: true });
  assert.deepEqual(await asked(job), [slow.id]);

  const obstacles = async (forJob) => {
    const known = { jobs: [await dispatch.get(pathOf(job))], now: server.now() };
    const drivers = [unwilling, slow, broken].map(({ id }) =>
      dispatch.get(`/dispatch/drivers/${id}`),
    );
    return (await Promise.all(drivers)).map((driver) =>
      offerObstacle(driver, { ...known, job: forJob && known.jobs[0] }),
    );
  };
  assert.deepEqual(await obstacles(job), ["declined", null, "handed_over"]);
  assert.deepEqual(await obstacles(), [null, "deciding", "handed_over"]);
  await decline(slow, job);
  assert.deepEqual(await asked(job), []);
  await broken.put("/me/duty", { onDuty: true });
  await slow.put("/me/duty", { onDuty: false });
  await accept(unwilling, await dispatch.offer(unwilling));
  assert.deepEqual(await obstacles(), ["busy", "off_duty", null]);
});

test("an offer does not last an hour longer when the clock goes back", async () => {
  const { truckAt, call, asked } = await newScene(server);
  const [near, far] = [await truckAt(1), await truckAt(9)];
  const job = await call();
  await asked(job);
  server.travel(-HOUR_MS);
  assert.deepEqual(await asked(job), [near.id]);
  server.travel(90_000);
  assert.deepEqual(await asked(job), [far.id]);
});

test(
  "a server offers by itself, by the time on the road, and goes on after a restart",
  NEEDS_ENGINE,
  async (t) => {
    const running = await startTestServer({ prepare: importWays, isSweeping: true });
    t.after(running.close);
    const { dispatch, report, call } = await newScene(running);
    const [acrossRiver, sameBank] = [await dispatch.driverOnDuty(), await dispatch.driverOnDuty()];
    await report(acrossRiver, 0, corner(6, 0));
    await report(sameBank, 0, corner(9, 5));
    const first = await listen(running.url, sameBank);
    const job = await call({ pickupLat: corner(9, 0).lat, pickupLng: corner(9, 0).lng });
    expectFields(await first.next("job:offered"), { id: job.id });

    await running.stop();
    await running.resume();
    const second = await listen(running.url, acrossRiver);
    running.travel(90_000);
    expectFields(await second.next("job:offered"), { id: job.id });
  },
);

test("a roadside job passes over an app that cannot complete it, until that is updated", async () => {
  const { dispatch, truckAt, call, asked } = await newScene(server);
  const { id, username, password } = await truckAt(1);
  const session = await server.anyone.post("/auth/login", { username, password, deviceKey: "a" });
  const oldApp = clientFor(server.url, session.accessToken);
  await oldApp.put("/me/duty", { onDuty: true });
  const program = await truckAt(5);
  for (const { dataToken } of [session, program])
    await openSocket(server.url, dataToken, PHONE_PATH);

  const roadside = { service: "roadside", dropLat: null, dropLng: null, dropAddress: null };
  const [first, second, tow] = [await call(roadside), await call(roadside), await call()];
  assert.deepEqual(
    [await asked(first), await asked(second), await asked(tow)],
    [[program.id], [], [id]],
  );
  await dispatch.post(`/dispatch/jobs/${tow.id}/cancel`, { reason: "Car started" });
  await oldApp.get("/me", undefined, { "towing-app-version": "3.0.0" });
  assert.deepEqual(await asked(second), [id]);
});
