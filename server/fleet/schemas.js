import { TRUCK_TYPES } from "@tow/rules";
import {
  boolean,
  integer,
  number,
  oneOf,
  orNull,
  record,
  string,
  text,
  time,
} from "../http/schemas.js";

export const username = text(100);
export const displayName = text(100);
export const phone = orNull({ ...text(40, 0), pattern: "^$|\\d" });
/** A form clears a number by sending it empty. */
export const withPhoneOrNull = (fields) =>
  fields.phone === "" ? { ...fields, phone: null } : fields;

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
  phone: orNull(string),
  onDuty: boolean,
  onDutySince: orNull(time),
  truckId: orNull(string),
  activeJobId: orNull(string),
  position: orNull(LocationPoint),
});

export const Truck = record({
  id: string,
  companyId: string,
  ...truckFields,
  active: { ...boolean, description: "False while it is out of service" },
  attachedDriverId: orNull(string),
  attachedAt: orNull(time),
});

export const Company = record({ id: string, name: string, phone: orNull(string) });

export const CompanyContact = record({ name: string, phone: orNull(string) });

export const streamFields = {
  epoch: { ...string, description: "New whenever a server starts. Numbers count within one" },
  syncVersion: { ...integer, description: "The number of the driver's latest event" },
};

export const Me = record({
  driver: Driver,
  company: CompanyContact,
  truck: orNull(Truck),
  truckReleasedAt: { ...orNull(time), description: "Set from a release until the next attach" },
  onDuty: boolean,
  dutyEndedAt: { ...orNull(time), description: "When dispatch last ended their duty" },
  isDutyHere: { ...boolean, description: "Whether this session holds the duty" },
  ...streamFields,
});
