import assert from "node:assert/strict";
import { test } from "node:test";
import { DETAILS } from "@tow/rules";
import { selectNotices, selectWaybills } from "../src/store/selectors/index.js";
import { ANSWER_LOST, NO_SIGNAL } from "./support/link.js";
import { codesOn, noticesOn, sharedWorld } from "./support/stories.js";
import { MINUTE, loseSignal } from "./support/world.js";

const world = await sharedWorld();
const { server } = world;
const CONTACT = { contactName: "Marta Ruiz", contactPhone: "55 1234 5678" };

const isStored = (phone, text) => [...phone.storage.values.values()].join().includes(text);
const edit = async (job, fields) => {
  await world.edit(job, fields);
  await world.moment();
};

test("an edit says its new value, replaces the last about that detail, and ends with its job", async () => {
  const { phone, job } = await world.onJob();
  for (const dropAddress of ["Yard 1", "Yard 2", "Yard 3"]) await edit(job, { dropAddress });
  await edit(job, { notes: "No keys" });
  await phone.launch();
  assert.deepEqual(noticesOn(phone), [
    `Dispatch changed the notes of job ${job.reference}: No keys`,
    `Dispatch changed the drop-off of job ${job.reference}: Yard 3`,
  ]);
  loseSignal(phone);
  await world.advanceTo(phone, job, "completed");
  assert.deepEqual(noticesOn(phone), []);
});

test("an edit to an open offer is told, and goes when the offer closes", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  await world.moment();
  await edit(job, { vehicleDesc: "Red van" });
  assert.deepEqual(codesOn(phone), ["changed"]);
  await world.pass(90_000);
  assert.deepEqual(codesOn(phone), []);
});

test("a new waybill is told until it is opened", async () => {
  const { phone, job } = await world.onJob();
  for (let version = 1; version <= 2; version += 1) {
    await world.issueWaybill(job);
    await world.moment();
  }
  assert.deepEqual(noticesOn(phone), [`Version 2 replaces the waybill of job ${job.reference}.`]);
  await phone.finish(phone.app.openWaybill(selectWaybills(phone.state(), job.id)[0]));
  assert.deepEqual(noticesOn(phone), []);
});

const ENDINGS = {
  "cancels it": (_phone, job) => server.cancel(job),
  "the driver completes it": (phone, job) => world.advanceTo(phone, job, "completed"),
};
for (const [name, end] of Object.entries(ENDINGS)) {
  test(`a comment to a driver with no signal shows until read, days after ${name}`, async () => {
    const { phone, job } = await world.onJob();
    const comments = () => noticesOn(phone).filter((text) => text.includes("Mason"));
    const waitDays = async () => {
      phone.kill();
      await world.pass(3 * 24 * 60 * MINUTE);
      await phone.launch();
      await world.moment();
    };
    loseSignal(phone);
    await world.write(job, "Take it back to 35 Mason St");
    await end(phone, job);
    await waitDays();
    await world.regainSignal(phone);
    await waitDays();
    assert.deepEqual(comments(), [
      `Dispatch, about job ${job.reference}: Take it back to 35 Mason St`,
    ]);
    for (const { id } of selectNotices(phone.state())) await phone.app.dismissNotice(id);
    await world.moment();
    await waitDays();
    assert.deepEqual([comments(), phone.state().persisted.jobs], [[], {}]);
  });
}

test("a comment on a job that the phone has long forgotten still shows", async () => {
  const { phone, job } = await world.onJob({ status: "completed" });
  phone.kill();
  await world.pass(24 * 60 * MINUTE);
  await phone.launch();
  await world.moment();
  await world.write(job, "Where are the keys?");
  await world.moment();
  assert.deepEqual(codesOn(phone), ["comment"]);
});

test("a job that was accepted with no answer heard, and then cancelled, is told", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  await world.moment();
  phone.link.weather = NO_SIGNAL;
  phone.link.when(/accept/, ANSWER_LOST);
  await phone.finish(phone.app.accept(job.id));
  await server.cancel(job);
  await world.pass(10 * MINUTE);
  await world.regainSignal(phone);
  assert.deepEqual(codesOn(phone), ["cancelled"]);
});

test("the contact is no news at the accept, and leaves the phone when the job ends", async () => {
  for (const end of Object.values(ENDINGS)) {
    const { phone, job } = await world.onJob({ fields: CONTACT });
    assert.deepEqual([codesOn(phone), isStored(phone, "Marta")], [[], true]);
    await edit(job, { contactPhone: "55 8765 4321" });
    assert.match(noticesOn(phone).join(), /contact .*Marta Ruiz, 55 8765 4321$/);
    assert.ok(isStored(phone, "8765 4321"));
    phone.link.when(/status/, NO_SIGNAL);
    await end(phone, job);
    await phone.launch();
    await world.moment();
    assert.deepEqual([isStored(phone, "Marta"), isStored(phone, "8765 4321")], [false, false]);
  }
});

test("a released truck is explained until the driver takes another, but their own detach is not", async () => {
  const { phone, truck } = await world.onDuty();
  await server.dispatch(`POST /dispatch/trucks/${truck.id}/release`);
  await world.moment();
  assert.deepEqual(codesOn(phone), ["truckReleased"]);
  await phone.finish(phone.app.attach(truck.id));
  await phone.finish(phone.app.detach(truck.id));
  await world.moment();
  assert.deepEqual(codesOn(phone), []);
});

test("duty that dispatch ends stops the tracking, and is explained", async () => {
  const { driver, phone } = await world.onDuty();
  await server.dispatch(`POST /dispatch/drivers/${driver.id}/end-duty`);
  await world.moment();
  assert.deepEqual([codesOn(phone), phone.location.isRunning], [["dutyEnded"], false]);
  await phone.finish(phone.app.setDuty(true));
  await world.moment();
  assert.deepEqual([codesOn(phone), phone.location.isRunning], [[], true]);
});

test("the comments and waybills that a job had before it was accepted are told", async () => {
  const { driver, phone } = await world.onDuty();
  const job = await server.offer(driver);
  await world.issueWaybill(job);
  await world.moment();
  await world.write(job, "Bring skates");
  await phone.finish(phone.app.accept(job.id));
  await world.moment();
  assert.deepEqual(codesOn(phone), ["comment", "waybill"]);
});

test("each detail that the driver sees and dispatch can edit is told before it is confirmed", async () => {
  const { phone, job } = await world.onJob();
  const VALUES = {
    text: "Other",
    phone: "55 8765 4321",
    lat: 10,
    lng: 10,
    time: job.offerExpiresAt,
  };
  for (const row of DETAILS.filter((it) => it.isEditable && it.driverSees !== "never")) {
    const current = await server.job(job);
    const wholeStop = DETAILS.filter(({ stop }) => stop && stop === row.stop);
    const fields = Object.fromEntries(wholeStop.map(({ field }) => [field, current[field]]));
    await edit(job, { ...fields, [row.field]: VALUES[row.type] });
    const [notice] = selectNotices(phone.state());
    assert.equal(notice?.detail, row.notice, row.field);
    assert.doesNotMatch(noticesOn(phone)[0], /undefined|null|NaN/);
    assert.equal((await server.job(job)).undeliveredSince, null);
    await phone.app.dismissNotice(notice.id);
  }
});

test("a moved pin says how far it is from the last one that the driver knew", async () => {
  const { phone, job } = await world.onJob();
  const moveBy = async (degrees, fields) => {
    await edit(job, { dropLat: job.dropLat + degrees, ...fields });
    return selectNotices(phone.state()).map(({ movedM, isPinOnly }) => [movedM, isPinOnly]);
  };
  assert.deepEqual(await moveBy(0.01), [[1112, true]]);
  assert.deepEqual(await moveBy(0.02, { dropAddress: "Yard 2" }), [[2224, false]]);
  await phone.app.dismissNotice(selectNotices(phone.state())[0].id);
  assert.deepEqual(await moveBy(0.03), [[1112, true]]);
});

test("a contact that dispatch erases leaves the phone, with the notice that named it", async () => {
  const { phone, job } = await world.onJob({ fields: CONTACT });
  await edit(job, { contactPhone: "55 8765 4321" });
  await server.dispatch(`DELETE /dispatch/jobs/${job.id}/contact`);
  await world.moment();
  assert.deepEqual([isStored(phone, "Marta"), isStored(phone, "8765 4321")], [false, false]);
});
