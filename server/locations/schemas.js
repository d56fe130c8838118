import { id, latitude, longitude, number, orNull, record, time } from "../http/schemas.js";

export const UploadedPoint = record(
  { id, lat: latitude, lng: longitude, accuracyM: { ...number, minimum: 0 }, recordedAt: time },
  { driverId: orNull(id), jobId: orNull(id), speed: orNull(number), heading: orNull(number) },
);
