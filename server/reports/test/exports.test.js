import assert from "node:assert/strict";
import { test } from "node:test";
import { parse } from "csv-parse/sync";
import ExcelJS from "exceljs";
import { fieldsWhere } from "@tow/rules";
import { AS_PDF, PDF, TRIP } from "../../../testing/client.js";
import { DAY_MS } from "../../http/times.js";
import { expectFields, expectInvalid, pluck, sharedServer, times } from "../../test/checks.js";

let now = Date.parse("2027-03-01T18:00:00Z");
const server = await sharedServer({ now: () => now, accessSeconds: 86_400 });
const { dispatch } = server;
const rowsOf = (bytes) => parse(bytes, { bom: true, columns: true });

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
  const localDay = async (day) =>
    rowsOf(
      await company.get(`/dispatch/jobs.csv?from=${day}&to=${day}&timeZone=America/Mexico_City`),
    );
  assert.deepEqual(pluck(await localDay("2027-03-03"), "reference"), ["Too late"]);
  const [local] = await localDay("2027-03-02");
  expectFields(local, {
    createdAt: "2027-03-02 20:00:00",
    requestedAt: "2027-03-02 20:00:00",
    enRouteAt: "2027-03-02 20:01:00",
    endedAt: "",
  });
  await expectInvalid(company.send("GET", `${path}&timeZone=Mars`), "timeZone");
  assert.equal(rowsOf(await company.get("/dispatch/jobs.csv")).length, 113);
});

test("local times are right on both sides of a change of the clocks", async () => {
  const company = await server.newCompany();
  for (const time of ["03-06T12:00", "03-28T00:30", "03-28T01:30"]) {
    await company.offer([], { dueAt: `2027-${time}:00Z` });
  }
  const rows = rowsOf(await company.get("/dispatch/jobs.csv?timeZone=Europe/Madrid"));
  assert.deepEqual(pluck(rows, "dueAt"), [
    "2027-03-06 13:00:00",
    "2027-03-28 01:30:00",
    "2027-03-28 03:30:00",
  ]);
});

test("the workbook has the CSV's rows, with text as it was typed, and numbers and times as such", async () => {
  const company = await server.newCompany();
  now = Date.parse("2027-03-10T02:00:00Z");
  const references = ["000123", "12E3", "123456789012345678", "=1+1", "<Ñ & 🚗>"];
  for (const reference of references) await company.offer([], { reference, notes: "\ufffeGate 2" });

  const query = "?timeZone=America/Mexico_City";
  const workbook = await new ExcelJS.Workbook().xlsx.load(
    await company.get(`/dispatch/jobs.xlsx${query}`),
  );
  const [header, ...cells] = workbook.worksheets[0]
    .getSheetValues()
    .filter(Boolean)
    .map((row) => row.slice(1));
  const rows = cells.map((row) => Object.fromEntries(header.map((column, n) => [column, row[n]])));
  assert.deepEqual(header, Object.keys(rowsOf(await company.get(`/dispatch/jobs.csv${query}`))[0]));
  assert.deepEqual(pluck(rows, "reference"), references);
  expectFields(rows[0], {
    notes: "Gate 2",
    pickupLng: -99.1332,
    createdAt: new Date("2027-03-09T20:00:00Z"),
    endedAt: undefined,
    timeUncertain: false,
  });
  assert.ok(fieldsWhere(({ isExported }) => isExported).every((field) => header.includes(field)));
  assert.equal(header.indexOf("id"), 27);
});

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
