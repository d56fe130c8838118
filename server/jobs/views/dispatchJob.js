import { fieldsWhere } from "@tow/rules";
import { isAvailable } from "../../fleet/roster.js";
import { toIso } from "../../http/times.js";
import { presentComment } from "../comments/schemas.js";
import { presentToDriver } from "./driverJob.js";
import { commonFields, presentDetails, presentEvent } from "./jobFields.js";
import { loadAssignments, loadEvents, loadFlags, loadOffers } from "./related.js";
import { firstPickupOf } from "./worked.js";

const ALL_DETAILS = fieldsWhere(() => true);

// Expiry is read off the clock and never written, so it needs no timer in any process.
const stateOf = ({ state, expiresAt }, now) => {
  if (state === "handed_over") return "closed";
  return state === "open" && expiresAt <= now ? "expired" : state;
};

const presentOffer = (offer, now) => ({
  driverId: offer.driverId,
  state: stateOf(offer, now),
  reason: offer.reason,
  available: isAvailable(offer),
});

const isDeclinedByAll = (job, offers) => {
  const round = offers.filter(({ expiresAt }) => expiresAt === job.offerExpiresAt);
  return round.length > 0 && round.every(({ state }) => state === "declined");
};

const presentAssignment = (assignment) => ({
  seq: assignment.seq,
  driverId: assignment.driverId,
  driverName: assignment.driverName,
  truckId: assignment.truckId,
  unitNumber: assignment.unitNumber,
  plate: assignment.plate,
  acceptedAt: toIso(assignment.acceptedAt),
  handedOverAt: toIso(assignment.handedOverAt),
  undeliveredSince: toIso(assignment.undeliveredSince),
});

const presentFlag = (flag) => ({
  id: flag.flagId,
  kind: flag.kind,
  at: toIso(flag.at),
  comment: flag.id === null ? null : presentComment(flag),
  eventId: flag.eventId,
});

// A cancellation answers what was said before it, though it settles no lost tracking.
const isUnanswered = (job, { kind, at }) =>
  kind === "tracking_lost"
    ? job.status !== "cancelled" || at > job.endedAt
    : kind === "cancel_request" || kind === "late_steps";

const presentToDispatch = (job, { events, flags, offers, assignments }, now) => {
  const unanswered = flags.findLast((flag) => isUnanswered(job, flag));
  return {
    ...commonFields(job, { events, flags }),
    ...presentDetails(job, ALL_DETAILS),
    firstPickup: firstPickupOf(job, { events, assignments }),
    events: events.map(presentEvent),
    offers: offers.map((offer) => presentOffer(offer, now)),
    declinedByAll: isDeclinedByAll(job, offers),
    assignments: assignments.map(presentAssignment),
    attention: flags.map(presentFlag),
    undeliveredSince: toIso(assignments.at(-1)?.undeliveredSince ?? null),
    unanswered: unanswered ? presentComment(unanswered) : null,
  };
};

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
