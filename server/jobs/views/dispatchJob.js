import { fieldsWhere } from "@tow/rules";
import { assignmentFields, loadAssignments } from "../assignments/views.js";
import { flagFields, loadFlags } from "../attention/views.js";
import { loadOffers, offerViewFields } from "../offers/views.js";
import { presentToDriver } from "./driverJob.js";
import { commonFields, presentDetails, presentEvent } from "./jobFields.js";
import { loadEvents } from "./related.js";
import { firstPickupOf } from "./worked.js";

const ALL_DETAILS = fieldsWhere(() => true);

// An object that starts with a spread is several times slower to build.
const presentToDispatch = (job, { events, flags, offers, assignments }, now) => ({
  id: job.id,
  ...commonFields(job, { events, flags }),
  ...presentDetails(job, ALL_DETAILS),
  firstPickup: firstPickupOf(job, { events, assignments }),
  events: events.map(presentEvent),
  ...offerViewFields(job, offers, now),
  ...assignmentFields(assignments),
  ...flagFields(job, flags),
});

const loadRelated = async (tx, jobs) => {
  const events = await loadEvents(tx, jobs);
  const flags = await loadFlags(tx, jobs);
  const offers = await loadOffers(tx, jobs);
  const assignments = await loadAssignments(tx, jobs);
  return jobs.map(({ id }) => ({
    events: events.get(id),
    flags: flags.get(id),
    offers: offers.get(id),
    assignments: assignments.get(id),
  }));
};

/** Job rows as dispatch sees them. */
export const dispatchViews = async ({ tx, now }, jobs) => {
  const related = await loadRelated(tx, jobs);
  return jobs.map((job, index) => presentToDispatch(job, related[index], now));
};

export const dispatchView = async (ctx, job) => (await dispatchViews(ctx, [job]))[0];

export const bothViews = async ({ tx, now }, job) => {
  const [related] = await loadRelated(tx, [job]);
  return {
    forDriver: presentToDriver(job, related),
    forDispatch: presentToDispatch(job, related, now),
  };
};
