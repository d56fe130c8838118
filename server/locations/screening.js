import { LIMITS, isRealPlace, measuredOrNull } from "@tow/rules";
import { boolean, id, latitude, longitude, number, orNull, record, time } from "../http/schemas.js";
import { DAY_MS } from "../http/times.js";
import { compileCheck } from "../http/validation.js";

// No phone holds points this long: the date is wrong.
const OLDEST_MS = 365 * DAY_MS;

// A negative speed or heading is how phones say "unknown".
const speed = orNull({ ...number, maximum: 1000, description: "Metres a second" });
const heading = orNull({ ...number, maximum: 360 });

export const UploadedPoint = record(
  { id, lat: latitude, lng: longitude, accuracyM: { ...number, minimum: 0 }, recordedAt: time },
  { driverId: orNull(id), jobId: orNull(id), speed, heading, timeUncertain: boolean },
);

const isWellFormed = compileCheck(UploadedPoint);

const faultOf = (point, driverId, { now, latestDate }) => {
  if (!isWellFormed(point) || !isRealPlace(point)) return "invalid";
  if (point.accuracyM > LIMITS.worstAccuracyM) return "inaccurate";
  const recordedAt = Date.parse(point.recordedAt);
  if (recordedAt < now - OLDEST_MS) return "invalid";
  if (recordedAt > latestDate) return "in_future";
  if (point.driverId && point.driverId !== driverId) return "wrong_driver";
  return null;
};

const toRow = (point, driverId) => ({
  driverId,
  id: point.id,
  jobId: point.jobId ?? null,
  lat: point.lat,
  lng: point.lng,
  speed: measuredOrNull(point.speed),
  heading: measuredOrNull(point.heading),
  accuracyM: point.accuracyM,
  recordedAt: Date.parse(point.recordedAt),
  timeUncertain: point.timeUncertain ? 1 : null,
});

/** Splits an upload into rows to store and points to reject, each on its own. */
export const screenPoints = (points, driverId, times) => {
  const rows = [];
  const rejected = [];
  for (const point of points) {
    const code = faultOf(point, driverId, times);
    if (code) rejected.push({ id: typeof point?.id === "string" ? point.id : null, code });
    else rows.push(toRow(point, driverId));
  }
  return { rows, rejected };
};
