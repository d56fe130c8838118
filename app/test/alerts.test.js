import assert from "node:assert/strict";
import { test } from "node:test";
import { NO_SIGNAL } from "./support/link.js";
import { sharedWorld } from "./support/stories.js";

const world = await sharedWorld();
const { server } = world;

const sounded = (phone) => phone.alerts.sounded.map(({ title, body }) => `${title}: ${body}`);
const moveDropoff = (job) => world.edit(job, { dropAddress: "The yard", dropLat: 19.5 });

/** How the app comes to hear of things while it is not in front. */
const BEHIND = {
  "by the socket": () => world.moment(),
  "by a cold run of the task": async (phone) => {
    phone.kill();
    await world.pass(15_000);
    await phone.finish(phone.deliver([]));
    phone.kill();
  },
};

for (const [how, hear] of Object.entries(BEHIND)) {
  test(`an offer heard ${how} sounds once, and its alert ends with it`, async () => {
    const { driver, phone } = await world.onDuty();
    phone.app.wentBehind();
    const [first, second] = [await server.offer(driver), await server.offer(driver)];
    await hear(phone);
    await hear(phone);
    assert.deepEqual(
      sounded(phone).sort(),
      [first, second].map((job) => `New offer ${job.reference}: 12 Harbour Street`).sort(),
    );
    await server.cancel(first);
    await hear(phone);
    assert.deepEqual([...phone.alerts.showing.keys()], [second.id]);

    phone.link.weather = NO_SIGNAL;
    await world.pass(90_000);
    await phone.finish(phone.deliver([]));
    await world.moment();
    assert.equal(phone.alerts.showing.size, 0);
  });

  test(`a new drop-off, a comment and a cancellation heard ${how} each sound`, async () => {
    const { phone, job } = await world.onJob();
    phone.app.wentBehind();
    const comment = () =>
      server.dispatch(`POST /dispatch/jobs/${job.id}/comments`, { body: "Call" });
    for (const happen of [moveDropoff, comment, server.cancel]) {
      await happen(job);
      await hear(phone);
      await hear(phone);
    }
    assert.deepEqual(sounded(phone), [
      `Dispatch: Dispatch changed the drop-off of job ${job.reference}: The yard (the pin moved 5.3 km)`,
      `Dispatch, about job ${job.reference}: Call`,
      `Dispatch: Dispatch cancelled job ${job.reference}: Customer left`,
    ]);
  });
}

test("nothing sounds in front, nor later for what arrived in front", async () => {
  const { phone, job } = await world.onJob();
  await moveDropoff(job);
  await world.moment();
  phone.app.wentBehind();
  await BEHIND["by a cold run of the task"](phone);
  assert.deepEqual(sounded(phone), []);
});

test("signing out takes the driver's alerts down", async () => {
  const { phone, job } = await world.onJob();
  phone.app.wentBehind();
  await server.cancel(job);
  await world.moment();
  assert.equal(phone.alerts.showing.size, 1);
  await phone.finish(phone.app.signOut({ detach: false }));
  assert.equal(phone.alerts.showing.size, 0);
});
