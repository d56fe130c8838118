import { isActive } from "./status.js";
import { STOP_FIELDS } from "./stops.js";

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

/** What describes a job. Each row is a column of `jobs`, and a field of the API. */
export const DETAILS = [
  detail("reference", { limit: 100, isRequired: true, isSearched: true, notice: "reference" }),
  ...Object.entries(STOP_FIELDS).flatMap(stopDetails),
  detail("vehicleDesc", { limit: 500, isRequired: true, isSearched: true, notice: "vehicle" }),
  detail("notes", { limit: 2000, whenEmpty: "", notice: "notes" }),
  detail("contactName", { limit: 100, driverSees: "whileActive", notice: "contact" }),
  detail("contactPhone", {
    type: "phone",
    limit: 40,
    driverSees: "whileActive",
    notice: "contact",
  }),
];

export const fieldsWhere = (isWanted) => DETAILS.filter(isWanted).map(({ field }) => field);

export const isSeenByDriver = ({ driverSees }, { status }) =>
  driverSees === "always" || (driverSees === "whileActive" && isActive(status));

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
