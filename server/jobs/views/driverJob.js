import { isActive, isSeenByDriver } from "@tow/rules";
import { commonFields, presentDetails, presentEvent } from "./jobFields.js";
import { loadEvents, loadFlags } from "./related.js";

const handOverAsCancellation = (event) =>
  event.toStatus === "offered" ? { ...event, toStatus: "cancelled" } : event;

export const presentToDriver = (job, { events, flags }) => {
  const own = events.filter(({ assignmentSeq }) => assignmentSeq === job.assignmentSeq);
  return {
    ...commonFields(job, { events: own, flags: isActive(job.status) ? flags : [] }),
    ...presentDetails(job, isSeenByDriver),
    events: own.map(handOverAsCancellation).map(presentEvent),
  };
};

/** Job rows as their driver, or one who is offered them, sees them. */
export const driverViews = async ({ tx }, jobs) => {
  const events = await loadEvents(tx, jobs);
  const flags = await loadFlags(
    tx,
    jobs.filter(({ status }) => isActive(status)),
  );
  return jobs.map((job) =>
    presentToDriver(job, { events: events.get(job.id), flags: flags.get(job.id) }),
  );
};

export const driverView = async (ctx, job) => (await driverViews(ctx, [job]))[0];
