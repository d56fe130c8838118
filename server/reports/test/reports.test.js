import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import { AS_PDF, PDF, TRIP, pointAt } from "../../../testing/client.js";
import { DAY_MS } from "../../http/times.js";
import { expectFields, expectInvalid, pluck, sharedServer, times } from "../../test/checks.js";

let now = Date.parse("2027-03-01T18:00:00Z");
const server = await sharedServer({ now: () => now, accessSeconds: 86_400 });
const { dispatch } = server;

const north = (metres) => ({ lat: TRIP.pickupLat + metres / 111_195, lng: TRIP.pickupLng });

/** Drives north from `from` metres beyond the pickup, 100 m every 15 s. */
const drive = async (driver, job, from, metres) => {
  const points = times(metres / 100 + 1, (n) =>
    pointAt((now += 15_000), { ...north(from + n * 100), jobId: job.id }),
  );
  await driver.post("/locations/batch", { points });
  return points;
};

test("the log keeps offers, declines, edits, steps, hand-overs and waybills, in order", async () => {
  const [ana, luis] = [
    await dispatch.driverOnDuty(),
    await dispatch.driverOnDuty({ displayName: "Luis" }),
  ];
  const { id } = await dispatch.offer([ana, luis]);
  const path = `/dispatch/jobs/${id}`;
  await luis.post(`/jobs/${id}/decline`, { reason: "Too far" });
  await ana.post(`/jobs/${id}/accept`);
  await dispatch.patch(path, { dropLat: 19.5, notes: "Gate 2", vehicleDesc: TRIP.vehicleDesc });
  await dispatch.post(`${path}/steps`, { toStatus: "en_route", reason: "Phoned in" });
  const moved = { pickupLat: 19.44, pickupLng: -99.12, pickupAddress: "Km 4" };
  await dispatch.post(`${path}/reassign`, { reason: "Fire", offerTo: [luis.id], ...moved });
  await dispatch.post(`${path}/waybills`, PDF, AS_PDF);
  now += 1000;
  await dispatch.post(`${path}/cancel`, { reason: "Car started" });

  const log = await dispatch.get(`${path}/log`);
  assert.equal(
    pluck(log, "kind").join(" "),
    "created offered declined step edited step reassigned edited offered waybill step",
  );
  assert.deepEqual(pluck(log[1].drivers, "name"), [ana.displayName, "Luis"]);
  expectFields(log[2], { driverId: luis.id, driverName: "Luis", reason: "Too far" });
  assert.deepEqual(log[4].changes, {
    dropLat: { old: TRIP.dropLat, new: 19.5 },
    dropLng: { old: TRIP.dropLng, new: TRIP.dropLng },
    dropAddress: { old: TRIP.dropAddress, new: TRIP.dropAddress },
    notes: { old: "", new: "Gate 2" },
  });
  expectFields(log[5], { toStatus: "en_route", recordedBy: "dispatch", reason: "Phoned in" });
  expectFields(log[6], { driverId: ana.id, unitNumber: ana.truck.unitNumber, reason: "Fire" });
  expectFields(log[10], { toStatus: "cancelled", reason: "Car started" });
});

test("a report adds up both trucks of a job that was handed over loaded", async () => {
  const { driver: first, job } = await dispatch.driverOnJob();
  const second = await dispatch.driverOnDuty();
  const [own, path] = [`/jobs/${job.id}`, `/dispatch/jobs/${job.id}`];
  const report = () => dispatch.get(`${path}/report`);
  assert.deepEqual(Object.values(await report()), Array(5).fill(null));

  for (const etaSeconds of [400, 200]) await first.post(`${own}/eta`, { etaSeconds });
  await first.step(job.id, "en_route");
  const approach = await drive(first, job, -2000, 2000);
  expectFields(await report(), { metresToPickup: null });
  for (const step of ["on_scene", "loaded", "in_transit"]) await first.step(job.id, step);
  await drive(first, job, 0, 1000);
  const { lat: pickupLat, lng: pickupLng } = north(1000);
  const roadside = { pickupLat, pickupLng, pickupAddress: "Km 1" };
  await dispatch.post(`${path}/reassign`, { reason: "Fire", offerTo: [second.id], ...roadside });
  await second.post(`${own}/accept`);
  await drive(first, job, 1000, 900);

  await second.step(job.id, "en_route");
  await drive(second, job, 500, 500);
  for (const step of ["on_scene", "loaded", "in_transit"]) await second.step(job.id, step);
  await drive(second, job, 1000, 3000);
  await second.step(job.id, "delivered");
  await drive(second, job, 4000, 700);
  assert.deepEqual(await report(), {
    firstEtaSeconds: 400,
    secondsToContact: 21 * 15,
    reachedPickupAt: approach.at(-2).recordedAt,
    metresToPickup: 2500,
    metresLoaded: 4000,
  });
});

test("the CSV has a row for each job in the span, keeps accents, and runs no formula", async () => {
  const company = await server.newCompany();
  await company.offer([], { reference: "Too early" });
  now = Date.parse("2027-03-03T02:00:00Z");
  const typed = { reference: "=1+1", vehicleDesc: 'Grúa "Ñandú";@SUM(A1)', notes: "-2\nPeña" };
  const { driver, job } = await company.driverOnJob(typed);
  for (let n = 0; n < 110; n++) await company.offer([], { reference: `J${n}` });
  now += 60_000;
  for (const step of ["en_route", "on_scene"]) await driver.step(job.id, step);
  now += DAY_MS;
  await company.offer([], { reference: "Too late" });

  const path = "/dispatch/jobs.csv?from=2027-03-03&to=2027-03-03T23:00:00Z";
  const rowsOf = (bytes) => parse(bytes, { bom: true, columns: true });
  const bytes = await company.get(path);
  assert.match(String(bytes), /^\ufeffreference,/);
  const [row, ...others] = rowsOf(bytes);
  assert.deepEqual(
    pluck(others, "reference"),
    times(110, (n) => `J${n}`),
  );
  expectFields(row, {
    reference: "'=1+1",
    vehicleDesc: typed.vehicleDesc,
    notes: "'-2\nPeña",
    pickupLng: "-99.1332",
    driverName: "Ana López",
    createdAt: job.createdAt,
    secondsToContact: "60",
    metresLoaded: "",
  });
  const [local] = rowsOf(await company.get(`${path}&timeZone=America/Mexico_City`));
  expectFields(local, { createdAt: "2027-03-02 20:00:00", endedAt: "" });
  await expectInvalid(company.send("GET", `${path}&timeZone=Mars`), "timeZone");
  assert.equal(rowsOf(await company.get("/dispatch/jobs.csv")).length, 113);
});
