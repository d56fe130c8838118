import assert from "node:assert/strict";
import { test } from "node:test";
import { ANSWER_LOST, NO_SIGNAL, REQUEST_LOST } from "./support/link.js";
import { codesOn, sharedWorld } from "./support/stories.js";

const world = await sharedWorld();
const { server } = world;

const truckOn = (phone) => phone.state().persisted.shift.truck?.id;

test("an attach or a detach whose answer is lost succeeds, with no notice", async () => {
  const { phone, truck } = await world.onDuty();
  phone.link.when(/SOCKET/, REQUEST_LOST);
  phone.link.when(/tach/, ANSWER_LOST);
  assert.equal((await phone.finish(phone.app.detach(truck.id))).kind, "success");
  assert.deepEqual([truckOn(phone), codesOn(phone)], [undefined, []]);
  assert.equal((await phone.finish(phone.app.attach(truck.id))).kind, "success");
  assert.equal(truckOn(phone), truck.id);
});

test("a truck that has gone out of service is refused as such", async () => {
  const [{ phone }, truck] = [await world.signedIn(), await server.addTruck()];
  await server.dispatch(`PATCH /dispatch/trucks/${truck.id}`, { active: false });
  assert.equal((await phone.finish(phone.app.attach(truck.id))).data.reason, "out_of_service");
});

test("detaching a truck that dispatch has released says so, whoever has it now", async () => {
  for (const isTaken of [false, true]) {
    const [{ phone, truck }, other] = [await world.onDuty(), await world.signedIn()];
    phone.link.when(/SOCKET/, REQUEST_LOST);
    await server.dispatch(`POST /dispatch/trucks/${truck.id}/release`);
    if (isTaken) await other.phone.finish(other.phone.app.attach(truck.id));
    assert.equal((await phone.finish(phone.app.detach(truck.id))).kind, "success");
    assert.deepEqual([truckOn(phone), codesOn(phone)], [undefined, ["truckReleased"]]);
  }
});

test("a driver who signs in again before their detach has gone is told that they keep the truck", async () => {
  const { driver, phone, truck } = await world.onDuty();
  phone.link.when(/detach/, NO_SIGNAL);
  await phone.finish(phone.app.signOut({ detach: true }));
  await world.signIn(phone, driver);
  await world.regainSignal(phone);
  assert.deepEqual([truckOn(phone), codesOn(phone)], [truck.id, ["detachDropped"]]);
  await phone.finish(phone.app.detach(truck.id));
  assert.deepEqual(codesOn(phone), []);
});
