import assert from "node:assert/strict";
import { test } from "node:test";
import { AS_PDF, PDF, TRIP } from "../../../testing/client.js";
import { expectFields, pluck, sharedServer } from "../../test/checks.js";

let now = Date.parse("2027-03-01T18:00:00Z");
const server = await sharedServer({ now: () => now, accessSeconds: 86_400 });
const { dispatch } = server;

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
