import assert from "node:assert/strict";
import { test } from "node:test";
import { pointAt } from "../../../testing/client.js";
import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { advance, expectFields, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 30 * 86_400 });
const { dispatch } = server;

const restart = () => server.stop().then(server.resume);

for (const [when, follow] of Object.entries({ running: () => {}, stopped: restart })) {
  test(`no point is lost when the clock goes back an hour with the server ${when}`, async () => {
    server.travel(2 * DAY_MS);
    const { driver, job } = await dispatch.driverOnJob();
    await server.app.services.sweep.run();
    const upload = (...times) =>
      driver.post("/locations/batch", {
        points: times.map((at) => pointAt(at, { jobId: job.id })),
      });
    const oldNow = server.now();
    assert.deepEqual(pluck((await upload(oldNow + HOUR_MS)).rejected, "code"), ["in_future"]);

    server.travel(-HOUR_MS);
    await follow();
    const newNow = server.now();
    expectFields(await upload(oldNow, newNow, oldNow + 30 * MINUTE_MS), { accepted: 3 });
    await follow();
    expectFields(await upload(oldNow + HOUR_MS, oldNow + 2 * DAY_MS), { accepted: 1 });
    const { position } = await dispatch.get(`/dispatch/drivers/${driver.id}`);
    assert.equal(Date.parse(position.recordedAt), newNow);

    await advance(driver, job, "completed");
    assert.equal((await dispatch.get(`/dispatch/jobs/${job.id}/track`)).length, 4);
  });
}

test("a clock that goes back casts no doubt on a job that is booked for later", async () => {
  server.travel(2 * DAY_MS);
  const booked = { holdUntil: toIso(server.now() + DAY_MS) };
  const { job: begun } = await dispatch.driverOnJob(booked);
  const jobs = [await dispatch.offer([], booked), await dispatch.offer([]), begun];
  await server.app.services.sweep.run();
  server.travel(-HOUR_MS);
  await server.app.services.sweep.run();
  const reports = await Promise.all(
    jobs.map(({ id }) => dispatch.get(`/dispatch/jobs/${id}/report`)),
  );
  assert.deepEqual(pluck(reports, "timeUncertain"), [false, true, true]);
});
