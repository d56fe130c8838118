import assert from "node:assert/strict";
import { findBuilder } from "../server/routing/engine.js";

export const NEEDS_ENGINE = { skip: !findBuilder() && "the routing engine has no build here" };

export const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    Math.abs(actual / expected - 1) <= tolerance,
    `${actual} is not within ${tolerance * 100}% of ${expected}`,
  );

export const askEta = (driver, from, to, fields) =>
  driver.send("POST", "/route/eta", {
    fromLat: from.lat,
    fromLng: from.lng,
    toLat: to.lat,
    toLng: to.lng,
    ...fields,
  });

export const stopsAt = (pickup, dropoff) => ({
  pickupLat: pickup.lat,
  pickupLng: pickup.lng,
  dropLat: dropoff.lat,
  dropLng: dropoff.lng,
});

/** Uploads `[place, time]` pairs as the driver's points. */
export const uploadTrack = (driver, jobId, track) =>
  driver.post("/locations/batch", {
    points: track.map(([place, time]) => ({
      id: `${jobId}-${time}`,
      jobId,
      ...place,
      accuracyM: 8,
      recordedAt: new Date(time).toISOString(),
    })),
  });
