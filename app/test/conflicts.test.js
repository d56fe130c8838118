import assert from "node:assert/strict";
import { test } from "node:test";
import { selectActiveJob, selectNotices, selectOffers } from "../src/store/selectors/index.js";
import { ANSWER_LOST, NO_SIGNAL, answered, slow } from "./support/link.js";
import { noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, switchNetwork, shownStatus, unsent } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

/** Every status that the screen shows for the job from now on. */
const watchStatus = (phone, job) => {
  const seen = [shownStatus(phone, job)];
  phone.app.store.subscribe(() => {
    if (seen.at(-1) !== shownStatus(phone, job)) seen.push(shownStatus(phone, job));
  });
  return seen;
};

test("a job cancelled meanwhile discards its steps, and is told once, through restarts", async () => {
  const { phone, job } = await world.onJob();
  loseSignal(phone);
  await world.advanceTo(phone, job, "loaded");
  await server.cancel(job, "Police took the car");
  const seen = watchStatus(phone, job);
  await world.regainSignal(phone);
  assert.deepEqual(seen, ["loaded", "cancelled"]);
  assert.equal(unsent(phone).total, 0);
  assert.match(
    (await server.comments(job)).map(({ body }) => body).join(),
    /^\[SYSTEM][^[]*Loaded$/,
  );

  await phone.launch();
  const told = `Dispatch cancelled job ${job.reference}: Police took the car`;
  assert.deepEqual(noticesOn(phone), [told]);
  await phone.app.dismissNotice(selectNotices(phone.state())[0].id);
  await phone.launch();
  await world.pass(MINUTE);
  assert.deepEqual(noticesOn(phone), []);
});

test("killed at any await of that replay, the driver is still told once", () =>
  world.atEveryAwait(async (interrupt) => {
    const { phone, job } = await world.onJob();
    loseSignal(phone);
    await world.advance(phone, job, "en_route");
    await server.cancel(job);
    phone.link.mend();
    await interrupt(phone, () => switchNetwork(phone));
    await phone.launch();
    await world.moment();
    assert.deepEqual([shownStatus(phone, job), unsent(phone).total], ["cancelled", 0]);
    assert.equal(noticesOn(phone).length, 1);
  }));

test("a step that a second phone already took is told, and the next one still goes", async () => {
  const { driver, phone, job } = await world.onJob();
  const { phone: second } = await world.signedIn({ driver });
  loseSignal(phone);
  await world.advanceTo(phone, job, "on_scene");
  await world.advanceTo(second, job, "en_route");
  const seen = watchStatus(phone, job);
  await world.regainSignal(phone);
  assert.deepEqual(seen, ["on_scene"]);
  assert.deepEqual(await world.statusesOf(job), ["en_route", "on_scene"]);
  assert.match(noticesOn(phone).join(), /^Job \S+ was already marked En route from another phone/);
  assert.equal(shownStatus(second, job), "on_scene");
});

test("a refetch and socket events from before a step do not move the screen back", async () => {
  const { phone, job } = await world.onJob();
  const seen = watchStatus(phone, job);
  phone.link.when(/GET \/jobs$|SOCKET/, slow(20, 5000));
  switchNetwork(phone);
  await world.moment();
  await world.advanceTo(phone, job, "on_scene");
  await world.pass(MINUTE);
  assert.deepEqual(seen, ["accepted", "en_route", "on_scene"]);
});

test("a job finished offline the day before does not come back during its replay", async () => {
  const { phone, job } = await world.onJob({ status: "delivered" });
  loseSignal(phone);
  await world.advance(phone, job, "completed");
  phone.kill();
  await world.pass(20 * 60 * MINUTE);
  phone.link.mend();
  phone.link.when(/POST .*status/, slow(500, 20));
  phone.link.when(/GET \/jobs$/, slow(20, 4000));
  await phone.launch();
  const seen = watchStatus(phone, job);
  await world.pass(MINUTE);
  assert.deepEqual(seen, ["completed"]);
});

test("a held job that is missing from the list is asked for, and not dropped", async () => {
  const { phone, job } = await world.onJob();
  phone.link.when(/GET \/jobs$/, answered(200, []));
  switchNetwork(phone);
  await world.moment();
  assert.ok(phone.link.sent(new RegExp(`GET /jobs/${job.id}$`)).length > 0);
  assert.equal(selectActiveJob(phone.state()).id, job.id);
});

test("an offer arrives live, and leaves when another driver takes it", async () => {
  const [ana, luis] = [await world.onDuty(), await world.onDuty()];
  const job = await server.offer([ana.driver, luis.driver]);
  await world.pass(100);
  assert.equal(selectOffers(ana.phone.state())[0].id, job.id);
  await luis.phone.finish(luis.phone.app.accept(job.id));
  await world.pass(100);
  assert.deepEqual(selectOffers(ana.phone.state()), []);
  assert.equal((await ana.phone.finish(ana.phone.app.accept(job.id))).code, "job_taken");
});

test("an expired offer leaves, with no signal too, and accepting it says so", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  await world.moment();
  loseSignal(phone);
  await world.pass(90_000);
  assert.deepEqual(selectOffers(phone.state()), []);
  await world.regainSignal(phone);
  assert.equal((await phone.finish(phone.app.accept(job.id))).code, "offer_expired");
});

test("a declined offer stays away until dispatch offers it again", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  await world.moment();
  await phone.finish(phone.app.decline(job.id, "Too far"));
  await world.regainSignal(phone);
  assert.deepEqual(selectOffers(phone.state()), []);
  assert.equal((await server.job(job)).offers[0].reason, "Too far");
  await server.dispatch(`POST /dispatch/jobs/${job.id}/offer`, { offerTo: [driver.id] });
  await world.moment();
  assert.equal(selectOffers(phone.state()).length, 1);
});

test("accept is never queued, and one whose answer is lost still opens the job", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  loseSignal(phone);
  assert.equal((await phone.finish(phone.app.accept(job.id))).isAnswered, false);
  await world.regainSignal(phone);
  assert.equal((await server.job(job)).status, "offered");

  phone.link.when(/SOCKET/, NO_SIGNAL);
  phone.link.when(/accept/, ANSWER_LOST);
  await phone.finish(phone.app.accept(job.id));
  await world.moment();
  assert.equal(shownStatus(phone, job), "accepted");
});

test("detaching first sends the steps of a job that was finished offline", async () => {
  const { phone, job, truck } = await world.onJob({ status: "delivered" });
  loseSignal(phone);
  await world.advanceTo(phone, job, "completed");
  phone.link.mend();
  assert.equal((await phone.finish(phone.app.detach(truck.id))).kind, "success");
  assert.equal(phone.state().persisted.shift.truck, null);
});
