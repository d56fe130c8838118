import { TRUCK_TYPES } from "@tow/rules";
import {
  boolean,
  integer,
  latitude,
  listOf,
  longitude,
  number,
  oneOf,
  orNull,
  record,
  string,
  time,
} from "../http/schemas.js";

const Line = listOf(record({ lat: number, lng: number }));

const estimateFields = {
  etaSeconds: integer,
  lowSeconds: orNull(integer),
  highSeconds: orNull(integer),
  distanceM: integer,
};

export const Trip = record(
  { fromLat: latitude, fromLng: longitude, toLat: latitude, toLng: longitude },
  {
    heading: orNull({ ...number, maximum: 360, description: "Degrees; negative means unknown" }),
    speed: orNull({ ...number, description: "Metres a second; negative means unknown" }),
    underWay: { ...boolean, default: false, description: "The truck has already set off" },
  },
);

/** A `Trip` as the estimator takes it. */
export const tripOf = ({ fromLat, fromLng, toLat, toLng, heading, speed, underWay }) => ({
  from: { lat: fromLat, lng: fromLng, heading, speed },
  to: { lat: toLat, lng: toLng },
  underWay,
});

export const Estimate = record(estimateFields);

export const RouteQuery = record({}, { track: { ...boolean, default: true } });
export const JobRoute = record({ points: Line }, { track: Line });

export const NearestQuery = record(
  { lat: latitude, lng: longitude },
  { type: oneOf(TRUCK_TYPES), limit: { ...integer, minimum: 1, maximum: 50, default: 5 } },
);

export const NearTruck = record({
  driverId: string,
  truck: record({ id: string, unitNumber: string, plate: string, type: oneOf(TRUCK_TYPES) }),
  ...estimateFields,
  approximate: boolean,
  lat: number,
  lng: number,
  positionAt: time,
});

export const Accuracy = record({
  legs: integer,
  medianErrorPercent: orNull(integer),
  medianErrorSeconds: orNull(integer),
});
