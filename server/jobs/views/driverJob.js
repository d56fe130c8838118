import { fieldsWhere, isActive, isSeenByDriver } from "@tow/rules";
import { loadAssignments } from "../assignments/views.js";
import { loadFlags } from "../attention/views.js";
import { commonFields, presentDetails, presentEvent } from "./jobFields.js";
import { loadEvents } from "./related.js";

const DRIVER_DETAILS = fieldsWhere(({ driverSees }) => driverSees !== "never");

const handOverAsCancellation = (event) =>
  event.toStatus === "offered" ? { ...event, toStatus: "cancelled" } : event;

/** The job's row with null for the details that its driver may not see now. */
export const withoutHidden = (job) => {
  const hidden = [...fieldsWhere((row) => !isSeenByDriver(row, job)), "searchText"];
  return { ...job, ...Object.fromEntries(hidden.map((field) => [field, null])) };
};

export const presentToDriver = (job, { events, flags, assignments }) => {
  const own = events.filter(({ assignmentSeq }) => assignmentSeq === job.assignmentSeq);
  const held = assignments.find(({ seq }) => seq === job.assignmentSeq);
  return {
    id: job.id,
    ...commonFields(job, { events: own, flags: isActive(job.status) ? flags : [] }),
    ...presentDetails(withoutHidden(job), DRIVER_DETAILS),
    awaitsReceipt: Boolean(held?.undeliveredSince),
    events: own.map(handOverAsCancellation).map(presentEvent),
  };
};

/** Job rows as their driver, or one who is offered them, sees them. */
export const driverViews = async ({ tx }, jobs) => {
  const events = await loadEvents(tx, jobs);
  const assignments = await loadAssignments(tx, jobs);
  const active = jobs.filter(({ status }) => isActive(status));
  const flags = await loadFlags(tx, active);
  return jobs.map((job) =>
    presentToDriver(job, {
      events: events.get(job.id),
      flags: flags.get(job.id),
      assignments: assignments.get(job.id),
    }),
  );
};

export const driverView = async (ctx, job) => (await driverViews(ctx, [job]))[0];
