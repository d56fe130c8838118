import assert from "node:assert/strict";
import { test } from "node:test";
import { listen } from "../../../testing/socket.js";
import { MINUTE_MS } from "../../http/times.js";
import { advance, expectFields, pluck, sharedServer } from "../../test/checks.js";
import { BY_HAND, newScene } from "./scene.js";

const server = await sharedServer(BY_HAND);
const LOST = { body: "[SYSTEM] Location is off", system: { code: "tracking_lost" } };

const settleAll = async ({ dispatch, pathOf, swept }, job) => {
  for (const { id } of (await swept(job)).attention) {
    await dispatch.delete(`${pathOf(job)}/attention/${id}`);
  }
};

const onJob = async (fields) => {
  const scene = await newScene(server);
  const { driver, job } = await scene.dispatch.driverOnJob(fields?.(scene));
  return {
    ...scene,
    driver,
    job,
    kinds: () => scene.kinds(job),
    settle: () => settleAll(scene, job),
    codes: async () =>
      (await driver.get(`/jobs/${job.id}/comments`)).map(({ system }) => system.code),
    /** Reports from one place for this long, with a sweep each minute. */
    stand: async (km, minutes) => {
      for (let half = 0; half < 2 * minutes; half++) {
        server.travel(MINUTE_MS / 2);
        await scene.report(driver, km, { jobId: job.id });
        if (half % 2) await server.app.services.sweep.run();
      }
    },
  };
};

test("each way in which an offer comes to nothing has its flag, which ends with it", async () => {
  const scene = await newScene(server);
  const { dispatch, pathOf, kinds } = scene;
  const driver = await dispatch.driverOnDuty();
  const job = await dispatch.offer([]);
  const offer = () => dispatch.post(`${pathOf(job)}/offer`, { offerTo: [driver.id] });
  assert.deepEqual(pluck(job.attention, "kind"), ["not_offered"]);
  for (const [change, ...expected] of [
    [offer],
    [() => driver.put("/me/duty", { onDuty: false }), "reached_nobody"],
    [() => driver.put("/me/duty", { onDuty: true })],
    [() => driver.post(`/jobs/${job.id}/decline`), "declined"],
    [() => server.travel(90_000), "declined"],
    [offer],
    [() => server.travel(90_000), "unanswered"],
    [() => settleAll(scene, job)],
    [() => dispatch.patch(pathOf(job), { notes: "No keys" })],
    [() => offer().then(() => server.travel(90_000)), "unanswered"],
    [() => dispatch.post(`${pathOf(job)}/cancel`, { reason: "Started" })],
  ]) {
    await change();
    assert.deepEqual(await kinds(job), expected, String(change));
  }
});

test("a flag that time raises has its event, and is found by those who poll", async () => {
  const { dispatch, swept, inMinutes } = await newScene(server);
  const job = await dispatch.offer([], { holdUntil: inMinutes(60) });
  const desk = await listen(server.url, dispatch);
  assert.deepEqual([await swept(job), job.attention], [job, []]);
  server.travel(60 * MINUTE_MS);
  const flagged = await swept(job);
  assert.deepEqual(pluck(flagged.attention, "kind"), ["not_offered"]);
  assert.deepEqual(await desk.next("job:updated"), flagged);
  for (const query of ["attention=true", `updatedSince=${inMinutes(-1)}`]) {
    assert.deepEqual(await dispatch.get(`/dispatch/jobs?${query}`), [flagged]);
  }
  assert.deepEqual([await swept(job), await desk.rest()], [flagged, []]);
});

test("a silent truck is flagged until it reports, and once settled only if it falls silent anew", async () => {
  const { driver, job, kinds, swept, report, settle } = await onJob();
  server.travel(4 * MINUTE_MS);
  assert.deepEqual(await kinds(), []);
  server.travel(MINUTE_MS);
  const [flag] = (await swept(job)).attention;
  expectFields(flag, { kind: "truck_silent", since: job.events[0].at, assignmentSeq: 1 });
  await report(driver, 5);
  assert.deepEqual(await kinds(), []);

  server.travel(5 * MINUTE_MS);
  await settle();
  server.travel(20 * MINUTE_MS);
  const held = await advance(driver, job, "en_route");
  assert.deepEqual(await kinds(), []);
  await report(driver, 3);
  server.travel(5 * MINUTE_MS);
  assert.deepEqual(await kinds(), ["truck_silent"]);
  await advance(driver, held, "completed");
  assert.deepEqual(await kinds(), []);
});

test("ten minutes in one place are flagged, once, and not at the stop", async () => {
  const { kinds, stand, settle } = await onJob();
  await stand(5, 9);
  assert.deepEqual(await kinds(), []);
  await stand(5, 2);
  assert.deepEqual(await kinds(), ["not_moving"]);
  await settle();
  await stand(5, 15);
  assert.deepEqual(await kinds(), []);
  await stand(4.3, 11);
  assert.deepEqual(await kinds(), ["not_moving"]);
  await stand(3.6, 1);
  assert.deepEqual(await kinds(), []);
  await stand(0, 11);
  assert.deepEqual(await kinds(), []);
});

test("time spent loading does not count as not moving in transit", async () => {
  const { driver, job, kinds, stand } = await onJob();
  const loaded = await advance(driver, job, "loaded");
  await stand(0, 11);
  await advance(driver, loaded, "in_transit");
  await stand(0, 9);
  assert.deepEqual(await kinds(), []);
  await stand(0, 1);
  assert.deepEqual(await kinds(), ["not_moving"]);
});

test("a truck is late as soon as its estimate says so, and until it is there", async () => {
  const { dispatch, pathOf, driver, job, kinds, stand, inMinutes } = await onJob((scene) => ({
    dueAt: scene.inMinutes(12),
  }));
  const estimate = (minutes) => driver.post(`/jobs/${job.id}/eta`, { etaSeconds: minutes * 60 });
  for (const [change, ...expected] of [
    [() => estimate(10)],
    [() => stand(5, 3), "late"],
    [() => driver.step(job.id, "en_route"), "late"],
    [() => estimate(8)],
    [() => estimate(15), "late"],
    [() => dispatch.patch(pathOf(job), { dueAt: inMinutes(30) })],
    [() => dispatch.patch(pathOf(job), { dueAt: inMinutes(-1) }), "late"],
    [() => stand(0, 1)],
    [() => driver.step(job.id, "on_scene").then(() => stand(1, 1)), "missed_change"],
  ]) {
    await change();
    assert.deepEqual(await kinds(), expected, String(change));
  }
});

test("a job with no truck is late once it is due, and a hand-over ends the last truck's flags", async () => {
  const { dispatch, pathOf, job, kinds } = await onJob(({ inMinutes }) => ({
    dueAt: inMinutes(9),
  }));
  server.travel(5 * MINUTE_MS);
  assert.deepEqual(await kinds(), ["truck_silent"]);
  await dispatch.post(`${pathOf(job)}/reassign`, { reason: "No answer" });
  assert.deepEqual(await kinds(), ["not_offered"]);
  server.travel(4 * MINUTE_MS);
  assert.deepEqual(await kinds(), ["not_offered", "late"]);
});

test("lost tracking ends with a point from after it, and the thread says so", async () => {
  const { driver, job, kinds, codes, report, stand, inMinutes } = await onJob();
  await report(driver, 5);
  server.travel(-60 * MINUTE_MS);
  await driver.post(`/jobs/${job.id}/comments`, { id: "c1", ...LOST });
  await report(driver, 5, { recordedAt: inMinutes(-1) });
  assert.deepEqual(await kinds(), ["tracking_lost"]);
  await stand(5, 1);
  assert.deepEqual([await kinds(), await codes()], [[], ["tracking_lost", "tracking_restored"]]);
});

test("an ended job's lost tracking ends only with a point from while it lasted", async () => {
  const { driver, job, kinds, report, stand, inMinutes } = await onJob();
  await driver.post(`/jobs/${job.id}/comments`, { id: "c1", ...LOST });
  const recordedAt = inMinutes(1);
  server.travel(2 * MINUTE_MS);
  await advance(driver, job, "completed");
  await stand(5, 1);
  assert.deepEqual(await kinds(), ["tracking_lost"]);
  await report(driver, 5, { recordedAt });
  assert.deepEqual(await kinds(), []);
});

test("a duty that ends in mid-job is flagged, whoever ends it, until it begins again", async () => {
  const { dispatch, driver, kinds, codes, stand } = await onJob();
  for (const endDuty of [
    () => driver.put("/me/duty", { onDuty: false }),
    () => dispatch.post(`/dispatch/drivers/${driver.id}/end-duty`),
  ]) {
    await endDuty();
    await endDuty();
    await stand(5, 1);
    assert.deepEqual(await kinds(), ["tracking_lost"]);
    await driver.put("/me/duty", { onDuty: true });
    assert.deepEqual([await kinds(), await codes()], [[], ["off_duty", "tracking_restored"]]);
  }
  await driver.post("/auth/logout", { refreshToken: driver.refreshToken });
  assert.deepEqual(await kinds(), ["tracking_lost"]);
});
