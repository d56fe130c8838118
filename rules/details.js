import { isActive } from "./status.js";
import { STOP_FIELDS } from "./stops.js";
import { TRUCK_TYPES } from "./trucks.js";

const CANCEL_CODES = ["customer", "gone_on_arrival", "no_truck", "duplicate", "other"];

/**
 * `driverSees` is "always", "whileActive" or "never". Fields that people read as one detail share
 * a `notice`, the name under which the driver is told of a change.
 */
const detail = (field, row) => ({
  field,
  type: "text",
  isRequired: false,
  whenEmpty: null,
  driverSees: "always",
  isEditable: true,
  isCorrectable: false,
  isSearched: false,
  isExported: true,
  notice: null,
  ...row,
});

const stopDetails = ([stop, { lat, lng, address }]) => {
  const row = { stop, notice: stop, isRequired: true };
  return [
    detail(lat, { ...row, type: "lat" }),
    detail(lng, { ...row, type: "lng" }),
    detail(address, { ...row, limit: 500, isSearched: true }),
  ];
};

const REQUIRED_NAME = { isRequired: true, isCorrectable: true, isSearched: true };
const CONTACT = { driverSees: "whileActive", isSearched: true, notice: "contact" };
const FOR_DISPATCH = { driverSees: "never" };
const SET_BY_A_STEP = { isEditable: false, isCorrectable: true };

/** What describes a job. Each row is a column of `jobs`, and a field of the API. */
export const DETAILS = [
  detail("reference", { ...REQUIRED_NAME, limit: 100, notice: "reference" }),
  ...Object.entries(STOP_FIELDS).flatMap(stopDetails),
  detail("vehicleDesc", { ...REQUIRED_NAME, limit: 500, notice: "vehicle" }),
  detail("notes", { limit: 2000, whenEmpty: "", isCorrectable: true, notice: "notes" }),
  detail("contactName", { ...CONTACT, limit: 100 }),
  detail("contactPhone", { ...CONTACT, type: "phone", limit: 40 }),
  detail("client", { limit: 100, isCorrectable: true, isSearched: true, notice: "client" }),
  detail("requestedAt", { ...FOR_DISPATCH, type: "time", isCorrectable: true }),
  detail("dueAt", { type: "time", notice: "dueAt" }),
  detail("holdUntil", { ...FOR_DISPATCH, type: "time" }),
  detail("truckType", { ...FOR_DISPATCH, type: "choice", values: TRUCK_TYPES }),
  detail("externalId", { ...FOR_DISPATCH, limit: 100 }),
  detail("receivedBy", { ...SET_BY_A_STEP, limit: 100 }),
  detail("cancelCode", { ...FOR_DISPATCH, ...SET_BY_A_STEP, type: "choice", values: CANCEL_CODES }),
];

export const fieldsWhere = (isWanted) => DETAILS.filter(isWanted).map(({ field }) => field);

export const isSeenByDriver = ({ driverSees }, { status }) =>
  driverSees === "always" || (driverSees === "whileActive" && isActive(status));

/** A Job as its driver worked it: without the changes that reached them too late. */
export const asWorked = (job) => ({ ...job, ...job.workedTo });

/** What a driver is to be told between two copies of a job: `[{detail, value}]`. */
export const changedDetails = (before, after) => {
  const isInBoth = (row) =>
    [before, after].every((job) => row.field in job && isSeenByDriver(row, job));
  const changed = DETAILS.filter((row) => isInBoth(row) && before[row.field] !== after[row.field]);
  return [...new Set(changed.flatMap(({ notice }) => notice ?? []))].map((name) => ({
    detail: name,
    value: fieldsWhere(({ notice, type }) => notice === name && type !== "lat" && type !== "lng")
      .flatMap((field) => after[field] || [])
      .join(", "),
  }));
};
