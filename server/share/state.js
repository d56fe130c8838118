import { hasGoneQuiet, hasReached, isActive, pickupOf, serviceOf } from "@tow/rules";
import { phoneNumbersIn } from "@tow/rules/phoneNumbers";
import { findCompany } from "../fleet/company.js";
import { driverPosition } from "../fleet/positions.js";
import { findDriver } from "../fleet/roster.js";
import { notFound } from "../http/refusal.js";
import { toIso } from "../http/times.js";
import { NO_ESTIMATE, presentEstimate } from "../jobs/estimates/present.js";
import { eventsOf } from "../jobs/steps/timeline.js";
import { findSharedJob } from "./links.js";

const truckOf = async ({ tx }, job) =>
  (await tx
    .selectFrom("assignments")
    .select(["unitNumber", "plate"])
    .where((eb) => eb.and({ jobId: job.id, seq: job.assignmentSeq }))
    .executeTakeFirst()) ?? null;

const progressOf = async (ctx, job) => {
  const driver = isActive(job.status) && (await findDriver(ctx, job.assignedDriverId));
  if (!driver?.dutySessionId) return { ...NO_ESTIMATE, position: null };
  const point = await driverPosition(ctx.tx, driver.id);
  const position =
    point?.jobId === job.id
      ? { lat: point.lat, lng: point.lng, recordedAt: toIso(point.recordedAt) }
      : null;
  const estimate = presentEstimate(job, await eventsOf(ctx, job));
  const isQuiet = hasGoneQuiet(position, estimate.etaUpdatedAt, ctx.now);
  return { ...(isQuiet ? NO_ESTIMATE : estimate), position };
};

/** All that a link tells whoever has it. */
export const sharedState = async ({ db, readCtx, now }, token) => {
  const job = await findSharedJob(db, token, now());
  if (!job) throw notFound("link");
  const ctx = readCtx(job);
  const { name, phone, country } = await findCompany(ctx);
  const isTruckAwaited = job.status !== "cancelled" && !hasReached(job.status, "on_scene");
  return {
    status: job.status,
    service: serviceOf(job),
    company: { name, phone, country },
    // Read here, since the rules for numbers weigh more than all the rest of the page.
    calls: phoneNumbersIn(phone ?? "", country),
    pickup: isTruckAwaited ? pickupOf(job) : null,
    isBooked: job.status === "offered" && job.holdUntil > ctx.now,
    isReplacingTruck: isTruckAwaited && job.assignmentSeq > 1,
    truck: await truckOf(ctx, job),
    ...(await progressOf(ctx, job)),
  };
};
