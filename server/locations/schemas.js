import { id, latitude, longitude, number, orNull, record, string, time } from "../http/schemas.js";

export const LocationPoint = record({
  id: string,
  driverId: string,
  jobId: orNull(string),
  lat: number,
  lng: number,
  speed: orNull(number),
  heading: orNull(number),
  accuracyM: number,
  recordedAt: time,
});

export const UploadedPoint = record(
  { id, lat: latitude, lng: longitude, accuracyM: { ...number, minimum: 0 }, recordedAt: time },
  { driverId: orNull(id), jobId: orNull(id), speed: orNull(number), heading: orNull(number) },
);
