import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIP } from "../../testing/client.js";
import { sharedServer } from "./checks.js";

const { dispatch } = await sharedServer();

const TRUCK = { unitNumber: "T-1", plate: "TOW-1", type: "flatbed" };
const JOB = { ...TRIP, reference: "J-1", offerTo: ["nobody"] };

test("a 400 names its field, its reason and its limit, so that a screen can word it", async () => {
  const faults = [
    ["trucks", { ...TRUCK, plate: undefined }, { field: "plate", reason: "required" }],
    ["trucks", { ...TRUCK, plate: " \u200b " }, { field: "plate", reason: "empty" }],
    [
      "trucks",
      { ...TRUCK, plate: "x".repeat(41) },
      { field: "plate", reason: "too_long", limit: 40 },
    ],
    ["trucks", { ...TRUCK, plate: 7 }, { field: "plate", reason: "bad_format" }],
    ["trucks", { ...TRUCK, type: "van" }, { field: "type", reason: "not_allowed" }],
    ["jobs", { ...JOB, dropLat: -91 }, { field: "dropLat", reason: "out_of_range", limit: -90 }],
    ["jobs", { ...JOB, offerTo: [7] }, { field: "offerTo.0", reason: "bad_format" }],
  ];
  for (const [records, sent, expected] of faults) {
    const { message, ...details } = (await dispatch.send("POST", `/dispatch/${records}`, sent))
      .body;
    assert.deepEqual(details, { code: "invalid", ...expected });
    assert.ok(message.startsWith(expected.field), message);
  }
});
