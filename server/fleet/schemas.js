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

export const externalId = {
  ...orNull(text(100, 0)),
  description: "Your own id for it, unique among the company's records of its kind",
};
export const byExternalId = record({}, { externalId: text(100) });

export const truckFields = { unitNumber: text(40), plate: text(40), type: oneOf(TRUCK_TYPES) };

export const LocationPoint = record(
  {
    id: string,
    driverId: string,
    jobId: orNull(string),
    lat: number,
    lng: number,
    speed: orNull(number),
    heading: orNull(number),
    accuracyM: number,
    recordedAt: time,
  },
  { timeUncertain: { ...boolean, description: "Given if the phone could only guess the time" } },
);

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
  externalId,
  phone: orNull(string),
  appVersion: {
    ...orNull(string),
    description: "Of the phone on duty, or else the last heard from. Null before app 3.0.0",
  },
  onDuty: boolean,
  onDutySince: orNull(time),
  truckId: orNull(string),
  activeJobId: orNull(string),
  handedOverAt: {
    ...orNull(time),
    description: "Set from a hand-over until they next go on duty or accept a job",
  },
  position: orNull(LocationPoint),
});

export const Truck = record({
  id: string,
  companyId: string,
  ...truckFields,
  externalId,
  active: { ...boolean, description: "False while it is out of service" },
  attachedDriverId: orNull(string),
  attachedAt: orNull(time),
});

const days = (what) => ({
  ...orNull({ ...integer, minimum: 1, maximum: 3650 }),
  description: `${what} Null keeps them for ever`,
});

export const companyFields = {
  name: text(100),
  phone,
  country: {
    ...orNull(text(2, 0)),
    description: "ISO 3166. Phone numbers are read as dialled there",
  },
  keepPositionsDays: days(
    "Older points are deleted, with the places of their jobs' steps; a job's report stays.",
  ),
  keepContactsDays: days("A job's contact is erased this long after it ends."),
};

export const Company = record({ id: string, ...companyFields });

export const CompanyContact = record(
  { name: string, phone: orNull(string) },
  { country: orNull(string) },
);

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
