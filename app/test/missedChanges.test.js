// Dispatch changes a job that the driver, with no signal, goes on working as it was.
import assert from "node:assert/strict";
import { test } from "node:test";
import { nextStep } from "@tow/rules";
import { TRIP } from "../../testing/client.js";
import {
  selectEndedJob,
  selectJob,
  selectNotices,
  selectTow,
} from "../src/store/selectors/index.js";
import { answered } from "./support/link.js";
import { codesOn, noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal, switchNetwork } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;

const ROADSIDE = {
  service: "roadside",
  dropAddress: undefined,
  dropLat: undefined,
  dropLng: undefined,
};
const YARD = { dropAddress: "Yard B", dropLat: TRIP.dropLat + 0.02, dropLng: TRIP.dropLng };

const RETURNS = {
  "its steps go first": (phone) => world.regainSignal(phone),
  "the change comes first": async (phone) => {
    phone.link.mend();
    phone.link.when(/status/, answered(503), 4);
    switchNetwork(phone);
    await world.pass(MINUTE);
  },
  "the server has restarted": async (phone) => {
    await server.restart(0);
    await world.regainSignal(phone);
  },
};

for (const [name, reconnect] of Object.entries(RETURNS)) {
  test(`a drop-off that was missed is told, flagged and kept out of History, when ${name}`, async () => {
    const { phone, job } = await world.onJob({ status: "in_transit" });
    loseSignal(phone);
    await world.edit(job, YARD);
    await world.advanceTo(phone, job, "completed");
    const shown = new Set();
    phone.app.store.subscribe(() => shown.add(selectEndedJob(phone.state(), job.id).dropAddress));
    await reconnect(phone);
    await phone.finish(phone.app.loadHistory());
    await phone.launch();
    assert.deepEqual([codesOn(phone), [...shown]], [["missedChange"], [job.dropAddress]]);
    assert.match(noticesOn(phone)[0], /Yard B/);
    assert.deepEqual(await world.flagsOf(job), ["missed_change"]);
  });

  test(`a roadside job completed before it became a tow ends as one, when ${name}`, async () => {
    const { phone, job } = await world.onJob({ status: "on_scene", fields: ROADSIDE });
    loseSignal(phone);
    await world.edit(job, YARD);
    await world.advanceTo(phone, job, "completed");
    await reconnect(phone);
    assert.deepEqual(await world.statusesOf(job), ["en_route", "on_scene", "completed"]);
    assert.deepEqual(
      selectNotices(phone.state()).map(({ code, isAdded }) => [code, isAdded]),
      [["missedChange", true]],
    );
    assert.equal(selectEndedJob(phone.state(), job.id).dropAddress, null);
  });

  test(`a change that was seen just before the signal went is not missed, when ${name}`, async () => {
    const { phone, job } = await world.onJob({ status: "in_transit" });
    phone.link.when(/receipts/, answered(503));
    await world.edit(job, YARD);
    await world.moment();
    loseSignal(phone);
    await world.advanceTo(phone, job, "completed");
    await reconnect(phone);
    assert.deepEqual([codesOn(phone), await world.flagsOf(job)], [[], []]);
    assert.equal(selectEndedJob(phone.state(), job.id).dropAddress, "Yard B");
  });
}

test("a change that arrives behind the last confirmation is missed", async () => {
  const { phone, job } = await world.onJob({ status: "delivered" });
  const { revision } = selectJob(phone.state(), job.id);
  await world.edit(job, { notes: "Collect the keys" });
  await world.moment();
  await phone.app.advance(job.id, "completed", { revision });
  await world.moment();
  assert.deepEqual(
    [codesOn(phone), await world.flagsOf(job)],
    [["missedChange"], ["missed_change"]],
  );
  assert.match(noticesOn(phone)[0], /Collect the keys/);
});

test("a roadside job has no tow until dispatch gives it a drop-off, and then has a tow's steps", async () => {
  const { phone, job } = await world.onJob({ status: "on_scene", fields: ROADSIDE });
  const shown = () => selectJob(phone.state(), job.id);
  assert.deepEqual([nextStep(shown()), selectTow(phone.state(), shown())], ["completed", null]);
  await world.edit(job, YARD);
  await world.moment();
  assert.equal(selectNotices(phone.state())[0].isAdded, true);
  assert.equal(await world.advance(phone, job, "completed"), false);
  await world.advanceTo(phone, job, "completed");
  assert.deepEqual([(await world.statusesOf(job)).length, await world.flagsOf(job)], [6, []]);
});

test("who received the car goes with the step, with no signal and through a restart", async () => {
  const { phone, job } = await world.onJob({ status: "in_transit" });
  loseSignal(phone);
  await phone.app.advance(job.id, "delivered", { receivedBy: "Rosa, the guard" });
  await phone.launch();
  assert.equal(selectJob(phone.state(), job.id).receivedBy, "Rosa, the guard");
  await world.regainSignal(phone);
  assert.deepEqual([(await server.job(job)).receivedBy, codesOn(phone)], ["Rosa, the guard", []]);
});
