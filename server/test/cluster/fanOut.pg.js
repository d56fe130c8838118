import assert from "node:assert/strict";
import { after, test } from "node:test";
import { expectFields, expectOutcome, tally, times } from "../checks.js";
import { clientFor, pointAt } from "../../../testing/client.js";
import { eventually, listen } from "../../../testing/socket.js";
import { startPair } from "./pair.js";

const { a, b, dispatch, onB, close } = await startPair();
after(close);

test("offers, steps, comments and positions cross between servers", async () => {
  const driver = await dispatch.driverOnDuty();
  const [phone, desk] = [await listen(b.url, driver), await listen(a.url, dispatch)];
  const { id } = await dispatch.offer(driver);
  expectFields(await phone.next("job:offered"), { id });
  await onB(driver).post(`/jobs/${id}/accept`);
  await desk.next("job:updated", (job) => job.status === "accepted");
  const { comment } = await phone.socket.emitWithAck("comment", { id: "c", jobId: id, body: "Hi" });
  assert.deepEqual(await desk.next("comment"), comment);
  await onB(driver).post("/locations/batch", { points: [pointAt(Date.now())] });
  expectFields(await desk.next("driver:moved"), { driverId: driver.id });
});

test("an event too large for NOTIFY arrives whole", async () => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(b.url, driver);
  const { id } = await dispatch.offer(driver, { notes: "🚚".repeat(2000) });
  assert.deepEqual(await phone.next("job:offered"), await driver.get(`/jobs/${id}`));
});

test("a burst of events keeps its order", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  const phone = await listen(b.url, driver);
  const revisions = [];
  phone.socket.on(
    "job:updated",
    ({ revision }) => revision > job.revision && revisions.push(revision),
  );
  await Promise.all(
    times(100, (n) => dispatch.patch(`/dispatch/jobs/${job.id}`, { notes: `${n}` })),
  );
  await eventually(() => revisions.length === 100);
  assert.deepEqual(
    revisions,
    times(100, (n) => job.revision + n + 1),
  );
});

test("logout, disabling and a new password close sockets on the other server", async () => {
  const endings = [
    ({ refreshToken }) => clientFor(a.url).post("/auth/logout", { refreshToken }),
    ({ id }) => dispatch.patch(`/dispatch/drivers/${id}`, { active: false }),
    ({ id }) => dispatch.patch(`/dispatch/drivers/${id}`, { password: "a new one" }),
  ];
  for (const end of endings) {
    const driver = await dispatch.driverOnDuty();
    const phone = await listen(b.url, driver);
    await onB(driver).get("/me");
    await end(driver);
    await assert.rejects(onB(driver).get("/me"), /unauthorized|account_disabled/);
    assert.equal(await phone.next("disconnect"), "io server disconnect");
  }
});

test("revoking a key closes its sockets on the other server", async () => {
  const marta = await dispatch.addKey("Marta");
  const desk = await listen(b.url, marta);
  await dispatch.delete(`/dispatch/keys/${marta.key.id}`);
  await expectOutcome(onB(marta).send("GET", "/dispatch/me"), "401 unauthorized");
  assert.equal(await desk.next("disconnect"), "io server disconnect");
});

test("guesses are counted across servers", async () => {
  const credentials = { username: (await dispatch.addDriver()).username, password: "wrong" };
  const guess = (n) => clientFor([a, b][n % 2].url).send("POST", "/auth/login", credentials);
  const expected = { "401 invalid_credentials": 10, "429 too_many_attempts": 10 };
  assert.deepEqual(await tally(times(20, guess)), expected);
});

test("an offer made on one server expires on the other", async () => {
  const driver = await dispatch.driverOnDuty();
  const { id } = await dispatch.offer(driver, { offerSeconds: 1 });
  await eventually(async () => (await onB(driver).get("/jobs")).length === 0);
  await expectOutcome(onB(driver).send("POST", `/jobs/${id}/accept`), "410 offer_expired");
});
