import { boolean, integer, listOf, oneOf, orNull, record, string, time } from "../http/schemas.js";
import { toIso } from "../http/times.js";
import { loadAssignments } from "../jobs/assignments/views.js";
import { described } from "../jobs/schemas.js";
import { takenAt } from "../jobs/steps/timeline.js";
import { presentEvent } from "../jobs/views/jobFields.js";
import { loadEvents } from "../jobs/views/related.js";
import { eventFields } from "../jobs/views/schemas.js";

const KINDS = {
  created: "nothing",
  offered: "`drivers` and `expiresAt`",
  declined: "`driverId`, `driverName` and `reason`",
  edited: "`changes`",
  step: "the event's fields, `driverName` and `recordedAt`. A cancellation is one too",
  reassigned: "the driver who lost the job, `unitNumber`, `plate`, `fromStatus` and `reason`",
  waybill: "`waybillId` and `version`",
  corrected: "`changes` and `reason`",
  contact_erased: "nothing",
};

const Named = record({ id: string, name: string });
const { at, ...stepFields } = eventFields;

export const LogEntry = record(
  {
    at: time,
    kind: described(
      oneOf(Object.keys(KINDS)),
      Object.entries(KINDS)
        .map(([kind, fields]) => `\`${kind}\` adds ${fields}.`)
        .join(" "),
    ),
  },
  {
    by: described(Named, "The key that did it, with its name as it was then"),
    ...stepFields,
    recordedAt: described(
      orNull(time),
      "Dispatch's time for a step. `at` is the tap's, if earlier",
    ),
    driverName: orNull(string),
    drivers: listOf(Named),
    automatic: described(boolean, "The queue made this offer"),
    expiresAt: time,
    changes: described(
      { type: "object", additionalProperties: record({ old: {}, new: {} }) },
      "By field. A stop comes with all three of its fields. An erased contact's values are null",
    ),
    unitNumber: string,
    plate: string,
    waybillId: string,
    version: integer,
  },
);

const rowsOf = (tx, table, job) => tx.selectFrom(table).where("jobId", "=", job.id);

// Whoever has held a job or declined it was also offered it.
const namesOf = async (tx, job) => {
  const drivers = await rowsOf(tx, "offers", job)
    .innerJoin("drivers", "drivers.id", "driverId")
    .select(["id", "displayName"])
    .execute();
  return new Map(drivers.map(({ id, displayName }) => [id, displayName]));
};

const fromEvent = (event, assignments, names) => {
  const { at, revision, driverId, fromStatus, reason } = event;
  if (event.toStatus !== "offered") {
    const driverName = names.get(driverId) ?? null;
    // A tap that came before dispatch's record dates the step, which keeps the steps in order.
    const times = {
      at: takenAt(event),
      recordedAt: event.recordedBy === "dispatch" ? toIso(at) : null,
    };
    return { ...presentEvent(event), ...times, revision, kind: "step", driverName };
  }
  const lost = assignments.find(({ seq }) => seq === event.assignmentSeq);
  const { driverName, unitNumber, plate } = lost;
  const held = { driverId: lost.driverId, driverName, unitNumber, plate };
  return { at, revision, kind: "reassigned", ...held, fromStatus, reason };
};

const fromEntry = ({ at, revision, kind, details }, names) => {
  const { driverIds, expiresAt, ...rest } = JSON.parse(details);
  const entry = { at, revision, kind, ...rest };
  if (kind === "declined") return { ...entry, driverName: names.get(entry.driverId) };
  if (kind !== "offered") return entry;
  const drivers = driverIds.map((id) => ({ id, name: names.get(id) }));
  return { ...entry, drivers, expiresAt: toIso(expiresAt) };
};

/** All that has happened to a job but its comments, oldest first. */
export const jobLog = async ({ tx }, job) => {
  const events = (await loadEvents(tx, [job])).get(job.id);
  const assignments = (await loadAssignments(tx, [job])).get(job.id);
  const entries = await rowsOf(tx, "logEntries", job).selectAll().orderBy("seq").execute();
  const names = await namesOf(tx, job);
  return [
    ...events.map((event) => ({
      ...fromEvent(event, assignments, names),
      by: JSON.parse(event.by) ?? undefined,
    })),
    ...entries.map((entry) => fromEntry(entry, names)),
  ]
    .sort((a, b) => a.at - b.at || a.revision - b.revision)
    .map(({ at, revision, ...entry }) => ({ at: toIso(at), ...entry }));
};
