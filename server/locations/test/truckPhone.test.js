import assert from "node:assert/strict";
import { test } from "node:test";
import { PASSWORD, clientFor, pointAt } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";
import { HOUR_MS, MINUTE_MS, toIso } from "../../http/times.js";
import { expectFields, pluck, sharedServer } from "../../test/checks.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;

/** A time that lies clear of whatever was done before and is done after. */
const moment = () => {
  server.travel(2 * MINUTE_MS);
  return server.now() - MINUTE_MS;
};

const signInOn = async (deviceKey, { username }) => {
  const session = await server.anyone.post("/auth/login", {
    username,
    password: PASSWORD,
    deviceKey,
  });
  const phone = clientFor(url, session.accessToken);
  return {
    ...phone,
    logOut: () => phone.post("/auth/logout", { refreshToken: session.refreshToken }),
    setDuty: (onDuty, at = server.now(), fields) =>
      phone.put("/me/duty", { onDuty, chosenAt: toIso(at), ...fields }),
    /** Uploads a point for each time, and resolves to the times of those that were not on duty. */
    refusedOf: async (times, fields) => {
      const points = times.map((at) => pointAt(at, { id: `${deviceKey} ${at}`, ...fields }));
      const { rejected } = await phone.post("/locations/batch", { points });
      assert.ok(rejected.every(({ code }) => code === "not_on_duty"));
      return rejected.map(({ id }) => Number(id.split(" ")[1]));
    },
  };
};

/** A driver on duty on phone `a`, and signed in on `b`. */
const twoPhones = async () => {
  const [driver, truck] = [await dispatch.addDriver(), await dispatch.addTruck()];
  const [a, b] = [await signInOn("a", driver), await signInOn("b", driver)];
  await a.post(`/trucks/${truck.id}/attach`);
  await a.setDuty(true);
  const path = `/dispatch/drivers/${driver.id}`;
  const takeJob = async () => a.post(`/jobs/${(await dispatch.offer(driver)).id}/accept`);
  return { driver, truck, a, b, path, takeJob, endDuty: () => dispatch.post(`${path}/end-duty`) };
};

const ENDINGS = {
  "another phone goes on duty": ({ b }) => b.setDuty(true),
  "another phone ends the duty": ({ b }) => b.setDuty(false),
  "another phone detaches the truck": ({ b, truck }) => b.post(`/trucks/${truck.id}/detach`),
  "dispatch ends the duty": ({ endDuty }) => endDuty(),
  "dispatch releases the truck": ({ truck }) =>
    dispatch.post(`/dispatch/trucks/${truck.id}/release`),
};

for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`once ${ending}, a phone is not the truck until it next goes on duty`, async () => {
    const scene = await twoPhones();
    const { a, truck, path } = scene;
    const before = moment();
    await end(scene);
    const [after, desk] = [moment(), await listen(url, dispatch)];
    assert.deepEqual([await a.refusedOf([after]), await desk.rest()], [[after], []]);
    expectFields(await dispatch.get(path), { position: null });

    await a.post(`/trucks/${truck.id}/attach`);
    const [tappedAt, resumed] = [moment(), moment()];
    await a.setDuty(true, tappedAt);
    assert.deepEqual(await a.refusedOf([before, after, resumed]), [after]);
    assert.deepEqual(
      pluck(await dispatch.get(`${path}/track`), "recordedAt"),
      [before, resumed].map(toIso),
    );
  });
}

test("a later session on the same phone is judged as that phone", async () => {
  const { driver, a, b } = await twoPhones();
  await a.logOut();
  const [before, tappedAt, after] = [moment(), moment(), moment()];
  await b.setDuty(true, tappedAt);
  assert.deepEqual(await (await signInOn("a", driver)).refusedOf([before, after]), [after]);
  assert.deepEqual(await b.refusedOf([after]), []);
});

test("a duty that was overtaken before it was heard of counts until then", async () => {
  const { a, b, endDuty } = await twoPhones();
  await endDuty();
  const [off, tappedAt, during] = [moment(), moment(), moment()];
  await b.setDuty(true);
  const after = moment();
  for (let sent = 0; sent < 2; sent++) {
    expectFields(await a.setDuty(true, tappedAt), { isDutyHere: false });
  }
  assert.deepEqual(await a.refusedOf([off, during, after]), [off, after]);
});

test("a late going on duty that another phone's job overtook never made a phone the truck", async () => {
  const { a, b, takeJob } = await twoPhones();
  const [tappedAt, during] = [moment(), moment()];
  await takeJob();
  await b.setDuty(true, tappedAt);
  assert.deepEqual([await a.refusedOf([during]), await b.refusedOf([during])], [[], [during]]);
});

test("signing out on one phone leaves the shift on another, unless the driver chooses to end it", async () => {
  const { a, b, truck, takeJob } = await twoPhones();
  await b.setDuty(false, moment(), { onlyHere: true });
  await b.post(`/trucks/${truck.id}/detach`, { onlyHere: true });
  expectFields(await a.get("/me"), { isDutyHere: true });
  await takeJob();
  expectFields(await b.setDuty(false, moment()), { onDuty: true });
  expectFields(await b.setDuty(false, moment(), { onlyHere: false }), { onDuty: false });
  await a.setDuty(true);
  expectFields(await a.setDuty(false, moment(), { onlyHere: true }), { onDuty: false });
});

test("a job's track holds only what was recorded while its driver had it", async () => {
  const { driver, a, takeJob } = await twoPhones();
  const { id: jobId } = await takeJob();
  const path = `/dispatch/jobs/${jobId}`;
  const first = moment();
  await dispatch.post(`${path}/reassign`, {
    reason: "Flat",
    offerTo: [driver.id],
    offerSeconds: 600,
  });
  const between = moment();
  await a.post(`/jobs/${jobId}/accept`);
  const second = moment();
  await dispatch.post(`${path}/cancel`, { reason: "Started" });
  assert.deepEqual(await a.refusedOf([first, between, second, moment()], { jobId }), []);
  assert.deepEqual(
    pluck(await dispatch.get(`${path}/track`), "recordedAt"),
    [first, second].map(toIso),
  );
});

test("after the clock goes back, the truck's points are not taken for those of an earlier lapse", async () => {
  const { a, endDuty } = await twoPhones();
  await endDuty();
  const lapsed = moment();
  await a.setDuty(true);
  assert.deepEqual(await a.refusedOf([lapsed]), [lapsed]);
  server.travel(-HOUR_MS);
  await server.app.services.sweep.run();
  server.travel(HOUR_MS);
  assert.deepEqual(await a.refusedOf([lapsed]), []);
});
