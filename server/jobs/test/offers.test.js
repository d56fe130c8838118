import assert from "node:assert/strict";
import { test } from "node:test";
import {
  advance,
  expectFields,
  expectOutcome,
  pluck,
  sharedServer,
  times,
} from "../../test/checks.js";
import { TRIP, signIn } from "../../../testing/client.js";
import { listen } from "../../../testing/socket.js";

const server = await sharedServer({ accessSeconds: 86_400 });
const { url, dispatch } = server;

const crew = (count) => Promise.all(times(count, () => dispatch.driverOnDuty()));
const phonesOf = (drivers) => Promise.all(drivers.map((driver) => listen(url, driver)));
const accept = (driver, job) => driver.send("POST", `/jobs/${job.id}/accept`);
const cancel = (job) => dispatch.post(`/dispatch/jobs/${job.id}/cancel`, { reason: "Started" });
const offerAgain = (job, drivers, fields) =>
  dispatch.send("POST", `/dispatch/jobs/${job.id}/offer`, {
    offerTo: pluck(drivers, "id"),
    ...fields,
  });
const offersTo = async (drivers, job) => {
  const { offers } = await dispatch.get(`/dispatch/jobs/${job.id}`);
  return drivers.map(({ id }) => offers.find((offer) => offer.driverId === id));
};
const statesOf = async (drivers, job) => pluck(await offersTo(drivers, job), "state");

test("an offer lasts 90 s and reaches only those offered who are on duty and free", async () => {
  const [free, offDuty, bystander] = await crew(3);
  const { driver: busy, job: held } = await dispatch.driverOnJob();
  await offDuty.put("/me/duty", { onDuty: false });
  const [desk, phone, ...others] = await phonesOf([dispatch, free, offDuty, busy, bystander]);

  const job = await dispatch.offer([free, offDuty, busy, free], { notes: "Keys inside" });
  expectFields(job, { ...TRIP, status: "offered", notes: "Keys inside", assignedDriverId: null });
  assert.equal(Date.parse(job.offerExpiresAt) - Date.parse(job.createdAt), 90_000);
  const offers = await offersTo([free, offDuty, busy], job);
  assert.deepEqual(pluck(offers, "available"), [true, false, false]);
  assert.deepEqual(await desk.next("job:updated"), job);

  const offered = await phone.next("job:offered");
  assert.equal(offered.offers, undefined);
  assert.deepEqual(await free.get("/jobs"), [offered]);
  for (const other of others) assert.deepEqual(await other.rest(), []);
  assert.deepEqual(await offDuty.get("/jobs"), []);
  assert.deepEqual(await busy.get("/jobs"), [held]);
  await advance(busy, held, "completed");
  assert.deepEqual(await busy.get("/jobs"), [offered]);
});

test("the winner gets the job, and the others lose sight of it", async () => {
  const [winner, loser] = await crew(2);
  const [desk, winnerPhone, loserPhone] = await phonesOf([dispatch, winner, loser]);
  const job = await dispatch.offer([winner, loser]);
  await expectOutcome(loser.send("GET", `/jobs/${job.id}/route`), "200");

  const { body: held } = await expectOutcome(accept(winner, job), "200");
  expectFields(held, { status: "accepted", assignedDriverId: winner.id, truckId: winner.truck.id });
  expectFields(held.events[0], { fromStatus: "offered", toStatus: "accepted" });
  assert.deepEqual(await winnerPhone.next("job:updated"), held);
  assert.deepEqual(await loserPhone.next("offer:closed"), { jobId: job.id, reason: "taken" });
  expectFields(await desk.next("driver:updated"), { id: winner.id, activeJobId: job.id });
  assert.deepEqual(await statesOf([winner, loser], job), ["accepted", "closed"]);

  await expectOutcome(accept(loser, job), "409 job_taken");
  await expectOutcome(offerAgain(job, [loser]), "409 job_taken");
  for (const path of [`/jobs/${job.id}`, `/jobs/${job.id}/route`]) {
    await expectOutcome(loser.send("GET", path), "404 not_found");
  }
});

test("accept gives the first answer that applies", async () => {
  const [winner, late] = await crew(2);
  const { driver: busy } = await dispatch.driverOnJob();
  const onFoot = await signIn(url, await dispatch.addDriver());
  const job = await dispatch.offer([winner, late, busy, onFoot]);
  const lapsed = await dispatch.offer([busy, onFoot]);
  await expectOutcome(accept(onFoot, job), "409 no_truck");
  await expectOutcome(accept(busy, job), "409 job_active");
  const { body: held } = await accept(winner, job);

  server.travel(91_000);
  await expectOutcome(accept(busy, lapsed), "410 offer_expired");
  await expectOutcome(accept(onFoot, lapsed), "410 offer_expired");
  await expectOutcome(accept(late, job), "409 job_taken");
  assert.deepEqual((await accept(winner, job)).body, held);
  await cancel(job);
  for (const driver of [winner, late])
    await expectOutcome(accept(driver, job), "409 job_cancelled");
  await expectOutcome(offerAgain(job, [late]), "409 job_cancelled");
});

test("an offer expires on the server's clock, and can be made afresh", async () => {
  const [driver] = await crew(1);
  const job = await dispatch.offer(driver, { offerSeconds: 29.6 });
  assert.equal(Date.parse(job.offerExpiresAt) - Date.parse(job.createdAt), 30_000);
  server.travel(30_000);
  assert.deepEqual(await driver.get("/jobs"), []);
  assert.deepEqual(await statesOf([driver], job), ["expired"]);
  await expectOutcome(driver.send("GET", `/jobs/${job.id}`), "404 not_found");

  const phone = await listen(url, driver);
  const { body: fresh } = await expectOutcome(offerAgain(job, [driver]), "200");
  assert.ok(fresh.revision > job.revision);
  expectFields(await phone.next("job:offered"), { offerExpiresAt: fresh.offerExpiresAt });
  await expectOutcome(accept(driver, job), "200");
});

test("a decline tells dispatch why, and may be repeated", async () => {
  const [far, silent] = await crew(2);
  const job = await dispatch.offer([far, silent]);
  const desk = await listen(url, dispatch);
  const decline = (driver, body) => driver.send("POST", `/jobs/${job.id}/decline`, body);
  await expectOutcome(decline(far, { reason: " Too far " }), "204");
  await expectOutcome(decline(far), "204");
  await expectOutcome(decline(silent), "204");
  for (const more of [1, 2])
    await desk.next("job:updated", (it) => it.revision === job.revision + more);
  assert.deepEqual(await desk.rest(), []);
  assert.deepEqual(await offersTo([far, silent], job), [
    { driverId: far.id, state: "declined", reason: "Too far", available: true },
    { driverId: silent.id, state: "declined", reason: null, available: true },
  ]);
  assert.deepEqual(await far.get("/jobs"), []);
  await expectOutcome(accept(far, job), "410 offer_expired");
});

test("an edit reaches those on offer; offering elsewhere or cancelling closes their offer", async () => {
  const [first, second] = await crew(2);
  const job = await dispatch.offer(first);
  const [firstPhone, secondPhone] = await phonesOf([first, second]);
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { notes: "No keys" });
  expectFields(await firstPhone.next("job:updated"), { notes: "No keys", offers: undefined });

  await offerAgain(job, [second]);
  assert.deepEqual(await firstPhone.next("offer:closed"), { jobId: job.id, reason: "withdrawn" });
  assert.deepEqual(await statesOf([first, second], job), ["closed", "open"]);
  await expectOutcome(accept(first, job), "410 offer_expired");
  await cancel(job);
  assert.deepEqual(await secondPhone.next("offer:closed"), { jobId: job.id, reason: "cancelled" });
  assert.deepEqual(await second.get("/jobs?scope=history"), []);
});

test("another company's driver cannot be offered a job, and nothing is created", async () => {
  const other = await server.newCompany();
  const drivers = [await other.addDriver(), await dispatch.addDriver()];
  await assert.rejects(other.offer(drivers), /404.*not_found.*offerTo/);
  assert.deepEqual(await other.get("/dispatch/jobs"), []);
});

test("a job can be saved with no offer, and each round of offers has its own start", async () => {
  const [driver] = await crew(1);
  const job = await dispatch.post("/dispatch/jobs", { ...TRIP, reference: "Tomorrow" });
  expectFields(job, { revision: 1, offers: [], offeredAt: null, offerExpiresAt: job.createdAt });
  expectFields(await dispatch.offer([]), { status: "offered", declinedByAll: false });
  server.travel(60_000);
  const { body: offered } = await offerAgain(job, [driver]);
  assert.equal(offered.offeredAt, offered.updatedAt);
  server.travel(1000);
  await dispatch.patch(`/dispatch/jobs/${job.id}`, { notes: "No keys" });
  expectFields(await driver.get(`/jobs/${job.id}`), { offeredAt: offered.offeredAt });
});

test("only the current round of offers says whether everyone declined", async () => {
  const [first, second] = await crew(2);
  const job = await dispatch.offer(first);
  const isDeclined = async () => (await dispatch.get(`/dispatch/jobs/${job.id}`)).declinedByAll;
  await first.post(`/jobs/${job.id}/decline`);
  assert.equal(await isDeclined(), true);
  await offerAgain(job, [second], { offerSeconds: 100 });
  server.travel(100_000);
  assert.equal(await isDeclined(), false);
  await offerAgain(job, [first]);
  await first.post(`/jobs/${job.id}/decline`);
  assert.equal(await isDeclined(), true);
});

test("with ifOpen, a decline that came too late says what had happened", async () => {
  const [winner, loser, early] = await crew(3);
  const decline = (driver, job) => driver.send("POST", `/jobs/${job.id}/decline`, { ifOpen: true });
  const [job, lapsed] = [await dispatch.offer([winner, loser, early]), await dispatch.offer(loser)];
  await expectOutcome(decline(early, job), "204");
  await accept(winner, job);
  server.travel(90_000);
  await expectOutcome(decline(early, job), "204");
  await expectOutcome(decline(winner, job), "409 job_yours");
  await expectOutcome(decline(loser, job), "409 job_taken");
  await expectOutcome(decline(loser, lapsed), "410 offer_expired");
  await cancel(lapsed);
  await expectOutcome(decline(loser, lapsed), "409 job_cancelled");
});

test("a clock that steps back does not reopen an offer of a job that another driver has", async () => {
  const [slow, winner] = await crew(2);
  const job = await dispatch.offer(slow);
  server.travel(90_000);
  await offerAgain(job, [winner]);
  await accept(winner, job);
  server.travel(-90_000);
  assert.deepEqual(await slow.get("/jobs"), []);
  await expectOutcome(slow.send("GET", `/jobs/${job.id}`), "404 not_found");
});

test("a job shows its whole latest round, and only so many offers before it", async () => {
  const drivers = await Promise.all(times(33, () => dispatch.addDriver()));
  const job = await dispatch.offer(drivers);
  const { offers } = (await offerAgain(job, [drivers[0]])).body;
  assert.deepEqual(
    [job.offers.length, offers.length, offers.at(-1).driverId],
    [33, 31, drivers[0].id],
  );
});
