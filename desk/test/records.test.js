import assert from "node:assert/strict";
import { test } from "node:test";
import { driverMoved, jobsReceived, jobsSlice, positionsSlice } from "../store/records.js";

const after = (slice, actions) => actions.reduce(slice.reducer, undefined);

test("a slow answer never replaces a job with an older revision", () => {
  const [older, newer] = [1, 2].map((revision) => ({ id: "job", revision }));
  assert.deepEqual(after(jobsSlice, [jobsReceived([newer]), jobsReceived([older])]).job, newer);
  assert.deepEqual(after(jobsSlice, [jobsReceived([older]), jobsReceived([newer])]).job, newer);
});

test("a late point never moves a truck back", () => {
  const moves = ["10:05", "10:00"].map((time) =>
    driverMoved({ driverId: "ana", position: { recordedAt: `2027-01-06T${time}:00.000Z` } }),
  );
  assert.equal(after(positionsSlice, moves).ana.recordedAt, "2027-01-06T10:05:00.000Z");
});
