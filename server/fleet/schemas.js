import { TRUCK_TYPES } from "@tow/rules";
import { boolean, number, oneOf, orNull, record, string, text, time } from "../http/schemas.js";

export const username = text(100);
export const password = text(200);
export const displayName = text(100);
export const truckFields = { unitNumber: text(40), plate: text(40), type: oneOf(TRUCK_TYPES) };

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

const driverFields = {
  id: string,
  username: string,
  displayName: string,
  companyId: string,
  active: boolean,
};

export const Driver = record(driverFields);

export const ListedDriver = record({
  ...driverFields,
  onDuty: boolean,
  truckId: orNull(string),
  activeJobId: orNull(string),
  position: orNull(LocationPoint),
});

export const Truck = record({
  id: string,
  companyId: string,
  ...truckFields,
  attachedDriverId: orNull(string),
  attachedAt: orNull(time),
});

export const Me = record({ driver: Driver, truck: orNull(Truck), onDuty: boolean });
