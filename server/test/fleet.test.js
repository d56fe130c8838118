import assert from "node:assert/strict";
import { test } from "node:test";
import { advance, expectFields, expectOutcome, pluck, sharedServer } from "./checks.js";
import { signIn } from "../../testing/client.js";
import { listen } from "../../testing/socket.js";

const { url, dispatch, newCompany } = await sharedServer();

const newDriver = async () => signIn(url, await dispatch.addDriver());
const act = (driver, action, truck) => driver.send("POST", `/trucks/${truck.id}/${action}`);
const release = (truck) => dispatch.send("POST", `/dispatch/trucks/${truck.id}/release`);

test("usernames are unique across companies, ignoring case and outer spaces", async () => {
  const account = { username: "luis", password: "a new password", displayName: "Luis" };
  await expectOutcome(dispatch.send("POST", "/dispatch/drivers", account), "201");
  const again = { ...account, username: " LUIS " };
  const other = await newCompany();
  await expectOutcome(other.send("POST", "/dispatch/drivers", again), "409 username_taken");
});

test("unit numbers are unique within a company, and listed as people sort them", async () => {
  const [company, other] = [await newCompany(), await newCompany()];
  const ten = await company.addTruck({ unitNumber: "T-10" });
  await company.addTruck({ unitNumber: "T-2" });
  await other.addTruck({ unitNumber: "T-2" });
  await assert.rejects(company.addTruck({ unitNumber: " t-2" }), /409.*unit_taken/);
  const rename = (changes) => company.send("PATCH", `/dispatch/trucks/${ten.id}`, changes);
  await expectOutcome(rename({ unitNumber: "T-2" }), "409 unit_taken");
  const changes = { unitNumber: "T-10", plate: "NEW-1", type: "heavy" };
  assert.deepEqual((await rename(changes)).body, { ...ten, ...changes });
  assert.deepEqual(pluck(await company.get("/dispatch/trucks"), "unitNumber"), ["T-2", "T-10"]);
});

test("a driver takes one free truck, and may repeat that", async () => {
  const [ana, luis] = [await newDriver(), await newDriver()];
  const [truck, spare] = [await dispatch.addTruck(), await dispatch.addTruck()];
  expectFields(truck, { companyId: dispatch.id, attachedDriverId: null, attachedAt: null });
  expectFields(await ana.get("/me"), { truck: null, onDuty: false });

  const { body: held } = await expectOutcome(act(ana, "attach", truck), "200");
  assert.equal(held.attachedDriverId, ana.id);
  assert.deepEqual((await act(ana, "attach", truck)).body, held);
  assert.deepEqual((await ana.get("/me")).truck, held);
  assert.deepEqual(
    (await luis.get("/trucks")).find(({ id }) => id === truck.id),
    held,
  );
  await expectOutcome(act(luis, "attach", truck), "409 truck_taken");
  await expectOutcome(act(luis, "detach", truck), "409 truck_taken");
  expectFields((await act(ana, "attach", spare)).body, { code: "already_attached", truck: held });
});

test("duty needs a truck, ends with it, and dispatch follows each change", async () => {
  const [driver, truck] = [await newDriver(), await dispatch.addTruck()];
  const desk = await listen(url, dispatch);
  const setDuty = (onDuty) => driver.send("PUT", "/me/duty", { onDuty });
  await expectOutcome(setDuty(true), "409 no_truck");
  await expectOutcome(setDuty(false), "200");
  await act(driver, "attach", truck);
  assert.deepEqual((await setDuty(true)).body, await driver.get("/me"));
  const listed = (await dispatch.get("/dispatch/drivers")).find(({ id }) => id === driver.id);
  expectFields(listed, { onDuty: true, truckId: truck.id, activeJobId: null, position: null });
  assert.deepEqual(await desk.next("driver:updated", ({ onDuty }) => onDuty), listed);

  await desk.rest();
  assert.deepEqual((await act(driver, "detach", truck)).body, truck);
  await expectOutcome(act(driver, "detach", truck), "200");
  expectFields(await driver.get("/me"), { truck: null, onDuty: false });
  expectFields(await desk.next("driver:updated"), { truckId: null, onDuty: false });
});

test("a truck on a job can be neither detached nor released", async () => {
  const { driver, job } = await dispatch.driverOnJob();
  await expectOutcome(act(driver, "detach", driver.truck), "409 job_active");
  await expectOutcome(release(driver.truck), "409 job_active");
  await advance(driver, job, "completed");
  await expectOutcome(act(driver, "detach", driver.truck), "200");
});

test("dispatch frees a forgotten truck, and its driver is told", async () => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  expectFields((await release(driver.truck)).body, { attachedDriverId: null, attachedAt: null });
  await phone.next("resync");
  expectFields(await driver.get("/me"), { truck: null, onDuty: false });
  await expectOutcome(release(driver.truck), "200");
});

test("the driver can tell that dispatch released the truck, until they take one again", async () => {
  const driver = await dispatch.driverOnDuty();
  await release(driver.truck);
  const [{ truckReleasedAt }, next] = [await driver.get("/me"), await newDriver()];
  assert.ok(Date.parse(truckReleasedAt) > 0);
  const detach = async () => (await act(driver, "detach", driver.truck)).body;
  expectFields(await detach(), { attachedDriverId: null, truckReleasedAt });
  await act(next, "attach", driver.truck);
  expectFields(await detach(), { code: "truck_taken", truckReleasedAt });
  await act(next, "detach", driver.truck);
  await act(driver, "attach", driver.truck);
  await act(driver, "detach", driver.truck);
  expectFields(await driver.get("/me"), { truck: null, truckReleasedAt: null });
});

test("dispatch ends a forgotten duty, and the driver keeps the truck", async () => {
  const driver = await dispatch.driverOnDuty();
  const phone = await listen(url, driver);
  const { syncVersion } = await driver.get("/me");
  const ended = await dispatch.post(`/dispatch/drivers/${driver.id}/end-duty`);
  expectFields(ended, { onDuty: false, onDutySince: null, truckId: driver.truck.id });
  await phone.next("resync");
  const me = await driver.get("/me");
  assert.ok(me.syncVersion !== syncVersion && Date.parse(me.dutyEndedAt) > 0);
  expectFields(await driver.put("/me/duty", { onDuty: true }), { onDuty: true, isDutyHere: true });
});

test("a truck out of service is hidden from drivers, and one that is held stays in service", async () => {
  const company = await newCompany();
  const driver = await company.driverOnDuty();
  const { truck } = driver;
  const edit = (changes) => company.send("PATCH", `/dispatch/trucks/${truck.id}`, changes);
  await expectOutcome(edit({ active: false }), "409 truck_taken");
  await act(driver, "detach", truck);
  await edit({ active: false });
  expectFields((await edit({ plate: "NEW-1" })).body, { active: false });
  assert.deepEqual(await driver.get("/trucks"), []);
  assert.deepEqual(pluck(await company.get("/dispatch/trucks"), "active"), [false]);
  const { body } = await expectOutcome(act(driver, "attach", truck), "404 not_found");
  assert.equal(body.reason, "out_of_service");
  await edit({ active: true });
  await expectOutcome(act(driver, "attach", truck), "200");
});

test("dispatch hears of every change to a truck", async () => {
  const [driver, desk] = [await newDriver(), await listen(url, dispatch)];
  const truck = await dispatch.addTruck();
  assert.deepEqual(await desk.next("truck:updated"), truck);
  for (const change of [
    () => dispatch.send("PATCH", `/dispatch/trucks/${truck.id}`, { plate: "NEW-1" }),
    () => act(driver, "attach", truck),
    () => act(driver, "detach", truck),
    () => act(driver, "attach", truck),
    () => release(truck),
  ]) {
    const { body } = await change();
    assert.deepEqual(await desk.next("truck:updated"), body);
  }
});

test("the company's number reaches its drivers and its other desks, and can be cleared", async () => {
  const company = await newCompany("Grúas del Valle");
  const driver = await company.driverOnDuty({ phone: " 55 1234 5678 " });
  const [phone, desk] = [await listen(url, driver), await listen(url, company)];
  const edit = (changes) => company.send("PATCH", "/dispatch/company", changes);
  const contact = { name: "Grúas del Valle", phone: "+52 (55) 555-0100", country: null };
  expectFields((await edit({ phone: contact.phone })).body, { id: company.id, ...contact });
  expectFields(await desk.next("company:updated"), contact);
  await phone.next("resync");
  assert.deepEqual((await driver.get("/me")).company, contact);
  expectFields((await edit({ phone: "ask Luis" })).body, { field: "phone", reason: "bad_format" });
  await edit({ phone: " " });
  expectFields(await company.get("/dispatch/company"), { phone: null });
  assert.deepEqual(pluck(await company.get("/dispatch/drivers"), "phone"), ["55 1234 5678"]);
});

test("the company's country is taken as typed, checked, and sent to its drivers", async () => {
  const company = await newCompany();
  const driver = await company.driverOnDuty();
  const edit = (changes) => company.send("PATCH", "/dispatch/company", changes);
  const unset = { country: null, keepPositionsDays: null, keepContactsDays: null };
  expectFields(await company.get("/dispatch/company"), unset);
  await edit({ country: " mx " });
  for (const country of ["UK", "M", "Mexico"]) {
    expectFields((await edit({ country })).body, { code: "invalid", field: "country" });
  }
  expectFields((await edit({ keepPositionsDays: 0 })).body, { reason: "out_of_range" });
  expectFields((await edit({ keepPositionsDays: 90 })).body, {
    country: "MX",
    keepPositionsDays: 90,
  });
  expectFields((await driver.get("/me")).company, { country: "MX", keepPositionsDays: undefined });
  expectFields((await edit({ country: "", keepPositionsDays: null })).body, unset);
});

for (const [list, add] of Object.entries({ drivers: "addDriver", trucks: "addTruck" })) {
  test(`${list} are found by the company's own ids, and read one at a time`, async () => {
    const [company, other] = [await newCompany(), await newCompany()];
    const [first, second] = [await company[add]({ externalId: " E-1 " }), await company[add]()];
    await other[add]({ externalId: "E-1" });
    const path = `/dispatch/${list}`;
    const found = await company.get(`${path}/${first.id}`);
    expectFields(found, { id: first.id, externalId: "E-1" });
    assert.deepEqual(await company.get(`${path}?externalId=E-1`), [found]);
    assert.deepEqual(await company.get(`${path}?externalId=E-2`), []);

    await assert.rejects(company[add]({ externalId: "E-1" }), /409.*external_id_taken/);
    const edit = ({ id }, changes) => company.send("PATCH", `${path}/${id}`, changes);
    await expectOutcome(edit(second, { externalId: "E-1" }), "409 external_id_taken");
    await expectOutcome(edit(first, { externalId: "E-1" }), "200");
    expectFields((await edit(first, { active: true })).body, { externalId: "E-1" });
    expectFields((await edit(first, { externalId: "" })).body, { externalId: null });
    await expectOutcome(edit(second, { externalId: "E-1" }), "200");
  });
}
