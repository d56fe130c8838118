import assert from "node:assert/strict";
import { readFileSync, readdirSync } from "node:fs";
import { test } from "node:test";
import { PASSWORD, PDF } from "../../testing/client.js";
import * as select from "../src/store/selectors/index.js";
import { NO_SIGNAL } from "./support/link.js";
import { noticesOn } from "./support/stories.js";
import { MINUTE, openWorld, unsent } from "./support/world.js";

const FOLDER = new URL("samples/", import.meta.url);

const readSample = (name) => JSON.parse(readFileSync(new URL(name, FOLDER)));

/** Brings a new server to where the sample's was, and gives a phone the sample with its ids. */
const restore = async (t, { savedAt, ids, storage, files }) => {
  const world = await openWorld();
  const { server } = world;
  t.after(async () => {
    assert.deepEqual(world.reset(), []);
    await server.close();
  });
  const driver = await server.addDriver();
  const credentials = { username: driver.username, password: PASSWORD };
  const { driver: _, ...tokens } = await server.callAs()("POST /auth/login", credentials);
  const call = server.callAs(tokens.accessToken);
  await call(`POST /trucks/${(await server.addTruck()).id}/attach`);
  await call("PUT /me/duty", { onDuty: true });
  const job = await call(`POST /jobs/${(await server.offer(driver)).id}/accept`);
  await call(`POST /jobs/${job.id}/status`, { clientEventId: "first", toStatus: "en_route" });
  await world.pass(Math.max(0, savedAt - world.now()));

  const phone = world.newPhone();
  const adopt = (text) => text.replaceAll(ids.driver, driver.id).replaceAll(ids.job, job.id);
  for (const [key, text] of Object.entries(storage)) phone.storage.put(adopt(key), adopt(text));
  for (const name of files) phone.files.saved.set(name, PDF);
  phone.tokenStore.text = JSON.stringify({ ...tokens, driverId: driver.id });
  return { world, server, driver, phone, job };
};

for (const name of readdirSync(FOLDER).filter((file) => file.endsWith(".json"))) {
  test(`the storage in ${name} opens whole, and what waits in it reaches dispatch`, async (t) => {
    const { world, server, driver, phone, job } = await restore(t, readSample(name));
    phone.link.weather = NO_SIGNAL;
    await phone.launch();
    await world.moment();

    const state = phone.state();
    const shown = select.selectActiveJob(state);
    assert.equal(state.session.driver.displayName, "Ana López");
    assert.deepEqual([shown.id, shown.status], [job.id, "loaded"]);
    assert.deepEqual(unsent(phone), { steps: 2, comments: 1, points: 3, total: 6 });
    assert.deepEqual(
      select.selectThread(state, job.id).map(({ body, state: progress }) => `${body}: ${progress}`),
      ["Use the north gate: sent", "Keys are with the guard: failed"],
    );
    assert.deepEqual(noticesOn(phone), [
      "Dispatch, about job J-4: Use the north gate",
      "Dispatch cancelled job J-3: Customer left",
    ]);
    assert.deepEqual(await phone.app.openWaybill(select.selectWaybills(state, job.id)[0]), PDF);
    assert.equal(select.selectEstimate(state, shown).stop.target, "dropoff");
    assert.deepEqual([state.persisted.history.length, state.persisted.trucks.length], [1, 1]);
    assert.deepEqual(
      [state.persisted.shift.truck.plate, phone.location.isRunning],
      ["TOW-4821", true],
    );

    await world.regainSignal(phone);
    await world.until(() => unsent(phone).total === 0);
    const steps = (await server.job(job)).events.slice(2).map(({ toStatus, at }) => [toStatus, at]);
    assert.deepEqual(
      steps,
      shown.waiting.map(({ toStatus, at }) => [toStatus, at]),
    );
    assert.deepEqual(
      steps.map(([toStatus]) => toStatus),
      ["on_scene", "loaded"],
    );
    assert.equal((await server.comments(job))[0].body, "Keys are with the guard");
    assert.equal((await server.track(driver)).length, 3);
  });
}

const rewriterOf = (sample) => (name, change) => {
  const key = `tow/${sample.ids.driver}/${name}`;
  const { format, data } = JSON.parse(sample.storage[key]);
  change(data);
  sample.storage[key] = JSON.stringify({ format, data });
};

test("the first release's notices, read marks and clock mean what they did", async (t) => {
  const sample = readSample("format-1.json");
  const rewrite = rewriterOf(sample);
  const changed = "Dispatch changed the notes of job J-4.";
  rewrite("notices", (notices) => {
    notices[0] = { id: notices[0].id, isDismissed: true };
    notices.push({ id: `changed ${sample.ids.job} 3`, text: changed, isUrgent: true });
  });
  rewrite("threads", ({ [sample.ids.job]: thread }) => {
    thread.readUntil = thread.comments[0].receivedAt;
  });
  rewrite("clock", (clock) => (clock.offsetMs = -10 * MINUTE));

  const { world, phone, job } = await restore(t, sample);
  phone.setClockError(10 * MINUTE);
  phone.link.weather = NO_SIGNAL;
  await phone.launch();
  assert.deepEqual([noticesOn(phone), phone.app.now()], [[changed], world.now()]);
  await world.advanceTo(phone, job, "completed");
  assert.deepEqual(noticesOn(phone), []);
});

test("the first release's automatic comments get their codes, sent or waiting", async (t) => {
  const sample = readSample("format-1.json");
  const rewrite = rewriterOf(sample);
  const lost = "[SYSTEM] Background location was turned off on the driver's phone.";
  const late = "[SYSTEM] Before hearing of the cancellation, the driver reported: On scene";
  rewrite("threads", ({ [sample.ids.job]: { comments } }) => {
    const [first] = comments;
    comments.push(
      { ...first, id: "quoted", body: lost },
      { ...first, id: "lost", authorType: "driver", body: lost },
      { ...first, id: "after-cancellation-1", authorType: "driver", body: late },
    );
  });
  rewrite("comments/1", ({ items }) => items.push({ ...items[0], id: "waiting", body: lost }));

  const { world, server, phone, job } = await restore(t, sample);
  phone.link.weather = NO_SIGNAL;
  await phone.launch();
  const trackingLost = { code: "tracking_lost", cause: null };
  const lateSteps = { code: "late_steps", toStatus: "on_scene", after: "cancellation" };
  const codesOf = (comments) => comments.map(({ system }) => system);
  assert.deepEqual(codesOf(select.selectThread(phone.state(), job.id)), [
    ...[null, null, trackingLost, lateSteps],
    ...[null, trackingLost],
  ]);
  await world.regainSignal(phone);
  await world.until(() => unsent(phone).total === 0);
  assert.deepEqual(codesOf(await server.comments(job)), [null, trackingLost]);
});

test("a job stored in format 2 has its distance, and a detail that is new since then is told", async (t) => {
  const { world, server, phone, job } = await restore(t, readSample("format-2.json"));
  phone.link.weather = NO_SIGNAL;
  await phone.launch();
  assert.ok(
    select.selectEstimate(phone.state(), select.selectActiveJob(phone.state())).distanceM > 0,
  );
  await server.dispatch(`PATCH /dispatch/jobs/${job.id}`, { client: "Acme Insurance" });
  await world.regainSignal(phone);
  assert.match(noticesOn(phone).join(), /Acme Insurance/);
});
