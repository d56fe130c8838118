import assert from "node:assert/strict";
import { before, test } from "node:test";
import { outcomeOf, pluck, tally, times } from "./checks.js";
import { clientFor, pointAt, signIn } from "../../testing/client.js";

/** Declares the races, with each one's calls spread over the servers at `urls`. */
export const testRaces = (dispatch, urls) => {
  const send = (n, { accessToken, dispatchKey }, ...call) =>
    clientFor(urls[n % urls.length], accessToken ?? dispatchKey).send("POST", ...call);
  let drivers;
  before(async () => {
    drivers = await Promise.all(times(20, async () => signIn(urls[0], await dispatch.addDriver())));
  });

  test("twenty drivers race for one truck, and one gets it", async () => {
    const { id } = await dispatch.addTruck();
    const calls = drivers.map((driver, n) => send(n, driver, `/trucks/${id}/attach`));
    assert.deepEqual(await tally(calls), { 200: 1, "409 truck_taken": 19 });
    const winner = drivers[pluck(await Promise.all(calls), "status").indexOf(200)];
    assert.equal((await winner.get("/me")).truck.id, id);
    await winner.post(`/trucks/${id}/detach`);
  });

  test("each driver grabs two trucks at once, and gets one", async () => {
    for (const driver of drivers) {
      const trucks = [await dispatch.addTruck(), await dispatch.addTruck()];
      const calls = trucks.map(({ id }, n) => send(n, driver, `/trucks/${id}/attach`));
      assert.deepEqual(await tally(calls), { 200: 1, "409 already_attached": 1 });
    }
  });

  test("twenty drivers race for one job, and one gets it", async () => {
    const { id } = await dispatch.offer(drivers);
    const calls = drivers.map((driver, n) => send(n, driver, `/jobs/${id}/accept`));
    assert.deepEqual(await tally(calls), { 200: 1, "409 job_taken": 19 });
    const winner = drivers[pluck(await Promise.all(calls), "status").indexOf(200)];
    const job = await dispatch.post(`/dispatch/jobs/${id}/cancel`, { reason: "Drill" });
    assert.equal(job.assignedDriverId, winner.id);
    assert.deepEqual(pluck(job.events, "toStatus"), ["accepted", "cancelled"]);
  });

  test("a driver who accepts while detaching never holds a job without a truck", async () => {
    for (const driver of drivers.slice(10)) {
      const [job, { truck }] = [await dispatch.offer(driver), await driver.get("/me")];
      const paths = [`/jobs/${job.id}/accept`, `/trucks/${truck.id}/detach`];
      const answers = await Promise.all(paths.map((path, n) => send(n, driver, path)));
      assert.match(answers.map(outcomeOf).join(), /^(200,409 job_active|409 no_truck,200)$/);
    }
  });

  test("each driver accepts two jobs at once, and gets one", async () => {
    for (const driver of drivers.slice(0, 10)) {
      const jobs = [await dispatch.offer(driver), await dispatch.offer(driver)];
      const calls = jobs.map(({ id }, n) => send(n, driver, `/jobs/${id}/accept`));
      assert.deepEqual(await tally(calls), { 200: 1, "409 job_active": 1 });
    }
  });

  test("duplicates that arrive together are stored once", async () => {
    const { driver, job } = await dispatch.driverOnJob();
    const tenOf = (who, ...call) => times(10, (n) => send(n, who, ...call));
    const step = { clientEventId: "e1", toStatus: "en_route", lat: null, lng: null };
    assert.deepEqual(await tally(tenOf(driver, `/jobs/${job.id}/status`, step)), { 200: 10 });
    const comments = `/jobs/${job.id}/comments`;
    assert.deepEqual(await tally(tenOf(driver, comments, { id: "c1", body: "Here" })), { 201: 10 });
    const reply = [`/dispatch${comments}`, { body: "Good" }, { "idempotency-key": "k" }];
    assert.deepEqual(await tally(tenOf(dispatch, ...reply)), { 201: 10 });

    assert.equal((await driver.get(`/jobs/${job.id}`)).events.length, 2);
    assert.deepEqual(pluck(await driver.get(comments), "body"), ["Here", "Good"]);
  });

  test("the same points, sent together in opposite orders, are stored once", async () => {
    const [driver] = drivers;
    for (let round = 1; round <= 20; round++) {
      const points = times(50, (n) => pointAt(Date.now() - n));
      const orders = [points, points.toReversed()];
      const calls = times(4, (n) => send(n, driver, "/locations/batch", { points: orders[n % 2] }));
      assert.deepEqual(await tally(calls), { 200: 4 });
      const accepted = (await Promise.all(calls)).map(({ body }) => body.accepted);
      assert.equal(
        accepted.reduce((sum, count) => sum + count),
        50,
      );
    }
    assert.equal((await dispatch.get(`/dispatch/drivers/${driver.id}/track`)).length, 1000);
  });

  test("two phones take the same step at once, and one of them is told", async () => {
    const { driver, job } = await dispatch.driverOnJob();
    const step = (n) => ({ clientEventId: `phone-${n}`, toStatus: "en_route" });
    const calls = times(2, (n) => send(n, driver, `/jobs/${job.id}/status`, step(n)));
    assert.deepEqual(await tally(calls), { 200: 1, "409 wrong_step": 1 });
  });

  test("a username that is issued six times at once is given out once", async () => {
    const account = { username: "popular", password: "long enough", displayName: "P" };
    const calls = times(6, (n) => send(n, dispatch, "/dispatch/drivers", account));
    assert.deepEqual(await tally(calls), { 201: 1, "409 username_taken": 5 });
  });
};
