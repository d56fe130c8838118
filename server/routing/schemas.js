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
  etaSeconds: { ...integer, description: "As many trucks arrive before it as after" },
  lowSeconds: { ...orNull(integer), description: "A tenth of trucks arrive sooner" },
  highSeconds: { ...orNull(integer), description: "A tenth of trucks arrive later" },
  distanceM: integer,
  approximate: { ...boolean, description: "By the straight line, since there is no route" },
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
  {
    type: oneOf(TRUCK_TYPES),
    limit: { ...integer, minimum: 1, maximum: 50, default: 5 },
    busy: {
      ...boolean,
      default: false,
      description: "Also drivers who are In transit or Delivered",
    },
  },
);

export const NearTruck = record({
  driverId: string,
  truck: record({ id: string, unitNumber: string, plate: string, type: oneOf(TRUCK_TYPES) }),
  ...estimateFields,
  freeInSeconds: { ...integer, description: "0 for a free truck. `etaSeconds` includes it" },
  lat: number,
  lng: number,
  positionAt: time,
});

export const Accuracy = record({
  legs: integer,
  medianErrorPercent: orNull(integer),
  medianErrorSeconds: orNull(integer),
});
