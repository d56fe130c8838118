import { toIso } from "../http/times.js";
import { takenAt } from "../jobs/steps/timeline.js";
import { presentEvent } from "../jobs/views/jobFields.js";
import { loadTimelines } from "./report.js";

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

const fromWaybill = ({ id, version, issuedAt }) => ({
  at: issuedAt,
  revision: Number.MAX_SAFE_INTEGER,
  kind: "waybill",
  waybillId: id,
  version,
});

/** All that has happened to a job but its comments, oldest first. */
export const jobLog = async ({ tx }, job) => {
  const { events, assignments } = (await loadTimelines(tx, [job]))(job);
  const entries = await rowsOf(tx, "logEntries", job).selectAll().orderBy("seq").execute();
  const waybills = await rowsOf(tx, "waybills", job)
    .select(["id", "version", "issuedAt"])
    .orderBy("version")
    .execute();
  const names = await namesOf(tx, job);
  return [
    { at: job.createdAt, revision: 0, kind: "created" },
    ...events.map((event) => fromEvent(event, assignments, names)),
    ...entries.map((entry) => fromEntry(entry, names)),
    ...waybills.map(fromWaybill),
  ]
    .sort((a, b) => a.at - b.at || a.revision - b.revision)
    .map(({ at, revision, ...entry }) => ({ at: toIso(at), ...entry }));
};
