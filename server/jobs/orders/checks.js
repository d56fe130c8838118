// What a schema cannot say of a job's details, because it depends on the rest of the job.
import { LIMITS, STOP_FIELDS, isRealPlace } from "@tow/rules";
import { conflict, invalid } from "../../http/refusal.js";
import { hasReference } from "../lists/searchText.js";
import { eventsOf, takenAt } from "../steps/timeline.js";

const requireFields = (details, fields, why) => {
  const field = fields.find((name) => (details[name] ?? null) === null);
  if (field) throw invalid(`${field} is required ${why}`, { field, reason: "required" });
};

export const requireService = (service, details) => {
  const dropoff = Object.values(STOP_FIELDS.dropoff);
  if (service === "tow") return requireFields(details, dropoff, "for a tow");
  const field = dropoff.find((name) => (details[name] ?? null) !== null);
  if (field) throw invalid(`A roadside job has no ${field}`, { field, reason: "not_allowed" });
};

/** Checks each stop that `details` touch. A pin may move alone, but an address comes with its pin. */
const requireSoundStops = (job, details) => {
  const edited = { ...job, ...details };
  for (const { lat, lng, address } of Object.values(STOP_FIELDS)) {
    const given = [lat, lng, address].filter((field) => field in details);
    if (given.every((field) => (details[field] ?? job[field] ?? null) === null)) continue;
    requireFields(edited, [lat, lng, address], "for this stop");
    if (address in details) requireFields(details, [lat, lng], `with ${address}`);
    // It is what a program sends when it has no place.
    if (!isRealPlace({ lat: edited[lat], lng: edited[lng] })) {
      throw invalid(`${lat} and ${lng} must not both be 0`, { field: lat, reason: "out_of_range" });
    }
  }
};

/** The time to contact runs from the call, so the call came before the truck did. */
const requirePastCall = async (ctx, job, { requestedAt = job.requestedAt }) => {
  if (requestedAt <= job.createdAt || requestedAt === job.requestedAt) return;
  const arrival = (await eventsOf(ctx, job)).find(({ toStatus }) => toStatus === "on_scene");
  if (requestedAt <= (arrival ? takenAt(arrival) : ctx.now + LIMITS.pointFutureMs)) return;
  const details = { field: "requestedAt", reason: "out_of_range" };
  throw invalid(`requestedAt must not be after ${arrival ? "On scene" : "now"}`, details);
};

export const requireSoundDetails = async (ctx, job, details) => {
  requireSoundStops(job, details);
  await requirePastCall(ctx, job, details);
};

export const requireFreeReference = async ({ tx, companyId }, { id, reference }) => {
  const open = await tx
    .selectFrom("jobs")
    .select("id")
    .where("companyId", "=", companyId)
    .where("id", "!=", id)
    .where("endedAt", "is", null)
    .where(hasReference(reference))
    .executeTakeFirst();
  if (open) {
    const details = { field: "reference", jobId: open.id };
    throw conflict("reference_open", "An open job has this reference", details);
  }
};
