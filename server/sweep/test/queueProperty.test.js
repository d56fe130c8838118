import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { pluck, sharedServer } from "../../test/checks.js";
import { BY_HAND, newScene, openOffersOf } from "./scene.js";

// A clock that stands still, so that no offer runs out between a sweep and its check.
let time = Date.now();
const server = await sharedServer({ ...BY_HAND, now: () => time });
const TYPES = ["flatbed", "flatbed", "heavy"];

/** The server dies in mid-sweep, with `commits` changes made and the next half made. */
const crash = async (commits) => {
  const { services } = server.app;
  const { inCompanyTx } = services;
  const death = new Error("Killed");
  services.inCompanyTx = (actor, work) =>
    inCompanyTx(actor, async (ctx) => {
      const result = await work(ctx);
      if (commits-- <= 0) throw death;
      return result;
    });
  await services.sweep.run().catch((error) => assert.equal(error, death));
  await server.stop();
  await server.resume();
};

const withOffer = (answer) => async (world, driver) => {
  const [job] = await driver.get("/jobs");
  if (job?.status !== "offered") return;
  await driver.post(`/jobs/${job.id}/${answer}`);
  world.hadTheirTurn.add(job.id + driver.id);
};

const withJob =
  (action, body) =>
  async ({ dispatch, pathOf }, driver) => {
    const [job] = await driver.get("/jobs");
    if (job?.status === "accepted") await dispatch.post(`${pathOf(job)}/${action}`, body);
  };

const DEEDS = {
  call: ({ call, inMinutes }, _driver, n) =>
    call({
      truckType: [null, null, "flatbed", "heavy"][n % 4],
      requestedAt: inMinutes(-n),
      holdUntil: n % 5 === 4 ? inMinutes(1) : null,
    }),
  decline: withOffer("decline"),
  accept: withOffer("accept"),
  end: withJob("cancel", { reason: "Started" }),
  handOver: withJob("reassign", { reason: "Broke down", autoOffer: true }),
  duty: async (_world, driver) =>
    driver.put("/me/duty", { onDuty: !(await driver.get("/me")).onDuty }),
  wait: (_world, _driver, n) => (time += n * 10_000),
  crash: (_world, _driver, n) => crash(n % 3),
};

const WEIGHTS = { call: 8, decline: 6, accept: 4, end: 3, handOver: 3, duty: 4, wait: 4, crash: 1 };

const deed = fc.record({
  name: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  who: fc.nat(TYPES.length - 1),
  n: fc.nat(11),
  isSwept: fc.constantFrom(true, true, false),
});

const checkQueue = async ({ dispatch, crew, hadTheirTurn }) => {
  const waiting = () => dispatch.get("/dispatch/jobs?status=offered");
  const before = await waiting();
  for (const job of before) {
    const lapsed = job.offers.filter(({ state }) => state === "expired");
    for (const { driverId } of lapsed) hadTheirTurn.add(job.id + driverId + job.assignmentSeq);
  }
  await server.app.services.sweep.run();
  const [jobs, drivers] = [await waiting(), await dispatch.get("/dispatch/drivers")];

  const free = pluck(
    drivers.filter(({ onDuty, activeJobId }) => onDuty && !activeJobId),
    "id",
  );
  const startOf = (job) => Date.parse(job.holdUntil ?? job.requestedAt);
  const suits = (job, id) =>
    free.includes(id) &&
    startOf(job) <= time &&
    [null, crew.find((driver) => driver.id === id).truck.type].includes(job.truckType) &&
    !hadTheirTurn.has(job.id + id) &&
    !hadTheirTurn.has(job.id + id + job.assignmentSeq);
  const deciding = jobs.flatMap(openOffersOf);
  const unoffered = jobs.filter((job) => openOffersOf(job).length === 0);

  assert.equal(new Set(deciding).size, deciding.length, "a driver is deciding on two");
  for (const job of unoffered) {
    assert.deepEqual(
      free.filter((id) => suits(job, id) && !deciding.includes(id)),
      [],
      "a job waits for nothing",
    );
    assert.equal(job.attention.length, Number(startOf(job) <= time), "a waiting job has one flag");
  }
  for (const job of jobs.filter((each) => !unoffered.includes(each))) {
    const [id, ...others] = openOffersOf(job);
    assert.deepEqual([suits(job, id), others, job.attention], [true, [], []]);
    const isNew = !before.some((was) => was.id === job.id && openOffersOf(was).includes(id));
    const isPassedOver = (other) => startOf(other) < startOf(job) && suits(other, id);
    assert.ok(!isNew || !unoffered.some(isPassedOver), "an older job was passed over");
  }
  return deciding.length;
};

test("no job waits while a suitable driver is free and unasked, whatever happens", async () => {
  let offersSeen = 0;
  const evening = fc.array(deed, { minLength: 25, maxLength: 40 });
  const property = fc.asyncProperty(evening, async (deeds) => {
    const world = { ...(await newScene(server)), hadTheirTurn: new Set() };
    world.crew = await Promise.all(TYPES.map((type, km) => world.truckAt(km, type)));
    for (const { name, who, n, isSwept } of deeds) {
      await DEEDS[name](world, world.crew[who], n);
      if (isSwept) offersSeen += await checkQueue(world);
    }
    for (const job of await world.dispatch.get("/dispatch/jobs?status=offered,accepted")) {
      await world.dispatch.post(`${world.pathOf(job)}/cancel`, { reason: "Morning" });
    }
  });
  await fc.assert(property, {
    seed: 26,
    numRuns: Number(process.env.QUEUE_EVENINGS ?? 12),
    endOnFailure: true,
  });
  assert.ok(offersSeen > 100);
});
