import assert from "node:assert/strict";
import { test } from "node:test";
import { configureStore, combineSlices } from "@reduxjs/toolkit";
import { driversSlice, jobsSlice, positionsSlice, receive } from "../store/records.js";

const stateAfter = (...arrivals) => {
  const store = configureStore({ reducer: combineSlices(jobsSlice, driversSlice, positionsSlice) });
  for (const arrival of arrivals) store.dispatch(receive(...arrival));
  return store.getState();
};

const positionAt = (time) => ({ driverId: "ana", recordedAt: `2027-01-06T${time}:00.000Z` });

test("a slow answer never replaces a job with an older revision", () => {
  const [older, newer] = [1, 2].map((revision) => ({ id: "job", revision }));
  assert.deepEqual(stateAfter(["jobs", newer], ["jobs", older]).jobs.job, newer);
  assert.deepEqual(stateAfter(["jobs", older], ["jobs", newer]).jobs.job, newer);
});

test("a slow list never undoes an event that overtook it", () => {
  const { drivers, positions } = stateAfter(
    ["drivers", { id: "ana", onDuty: true }, 20],
    ["positions", positionAt("10:05"), 30],
    ["drivers", [{ id: "ana", onDuty: false, position: positionAt("10:00") }], 10],
  );
  assert.equal(drivers.ana.onDuty, true);
  assert.equal(positions.ana.recordedAt, positionAt("10:05").recordedAt);
});

test("trucks keep moving after the server's clock steps back", () => {
  const { positions } = stateAfter(
    ["positions", positionAt("10:05"), 10],
    ["positions", positionAt("09:06"), 20],
  );
  assert.equal(positions.ana.recordedAt, positionAt("09:06").recordedAt);
});
