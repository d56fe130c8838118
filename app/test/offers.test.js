import assert from "node:assert/strict";
import { test } from "node:test";
import { selectJob, selectOffers } from "../src/store/selectors/index.js";
import { ANSWER_LOST, NO_SIGNAL, slow } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, shownStatus } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const resultOf = async (phone, answering) => (await phone.finish(answering)).result;
const closedAs = (phone, job) => selectJob(phone.state(), job.id).closedAs;

const offeredToTwo = async () => {
  const [{ driver, phone }, other] = [await world.onDuty(), await world.onDuty()];
  const job = await server.offer([driver, other.driver]);
  await world.moment();
  return { phone, job, other };
};

const ENDINGS = {
  taken: ({ other: { phone }, job }) => phone.finish(phone.app.accept(job.id)),
  cancelled: ({ job }) => server.cancel(job),
  withdrawn: ({ other, job }) =>
    server.dispatch(`POST /dispatch/jobs/${job.id}/offer`, { offerTo: [other.driver.id] }),
  expired: () => world.pass(90_000),
};
for (const [ending, end] of Object.entries(ENDINGS)) {
  test(`an offer that is ${ending} says so, also to a late Accept or Decline`, async () => {
    const scene = await offeredToTwo();
    const { phone, job } = scene;
    await end(scene);
    await world.moment();
    assert.deepEqual([closedAs(phone, job), selectOffers(phone.state())], [ending, []]);
    assert.equal(await resultOf(phone, phone.app.decline(job.id)), ending);
    assert.equal(await resultOf(phone, phone.app.accept(job.id)), ending);
  });
}

test("an offer that went while there was no signal is closed, with no guess at why", async () => {
  const scene = await offeredToTwo();
  loseSignal(scene.phone);
  await ENDINGS.taken(scene);
  await world.regainSignal(scene.phone);
  assert.equal(closedAs(scene.phone, scene.job), "closed");
});

test("a decline that arrives after the offer ran out says that it expired", async () => {
  const { phone, job } = await offeredToTwo();
  await world.pass(88_000);
  phone.link.when(/decline/, slow(2000));
  assert.equal(await resultOf(phone, phone.app.decline(job.id, "Too far")), "expired");
});

test("a decline behind an accept, slow or unanswered, says that the job is theirs", async () => {
  for (const fate of [slow(3000), ANSWER_LOST]) {
    const { phone, job } = await offeredToTwo();
    phone.link.when(/SOCKET|GET \/me/, NO_SIGNAL);
    phone.link.when(/accept/, fate);
    phone.app.accept(job.id);
    assert.equal(await resultOf(phone, phone.app.decline(job.id)), "accepted");
    assert.equal(shownStatus(phone, job), "accepted");
  }
});

test("an offer that was out of sight while the driver was off duty comes back", async () => {
  const { phone, job } = await offeredToTwo();
  for (const onDuty of [false, true]) {
    await phone.finish(phone.app.setDuty(onDuty));
    await world.moment();
  }
  assert.equal(selectOffers(phone.state())[0].id, job.id);
});

test("an offer that a clock set forward made look expired comes back", async () => {
  const { phone, job } = await offeredToTwo();
  await world.pass(20_000);
  phone.setClockError(30 * MINUTE);
  await world.pass(5000);
  assert.equal(selectOffers(phone.state())[0]?.id, job.id);
});
