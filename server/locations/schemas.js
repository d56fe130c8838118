import { id, latitude, longitude, number, orNull, record, time } from "../http/schemas.js";

// A negative speed or heading is how phones say "unknown".
const speed = orNull({ ...number, maximum: 1000, description: "Metres a second" });
const heading = orNull({ ...number, maximum: 360 });

export const UploadedPoint = record(
  { id, lat: latitude, lng: longitude, accuracyM: { ...number, minimum: 0 }, recordedAt: time },
  { driverId: orNull(id), jobId: orNull(id), speed, heading },
);
