// A driver with no signal works to the job as their phone last had it.
import { DETAILS, fieldsWhere, hasReached, stopOfStep } from "@tow/rules";
import { editsOf } from "../log.js";
import { asStored, differingFields } from "../orders/details.js";
import { firstUndelivered } from "../undelivered.js";

const PRIVATE = fieldsWhere(({ driverSees }) => driverSees === "whileActive");

/** The edits that the driver had not seen. A revision says so only within its epoch. */
const unseenEdits = async (ctx, job, { revision, epoch = ctx.actor.epoch, seenAt }) => {
  if (revision !== undefined && epoch === ctx.actor.epoch) return editsOf(ctx, job, revision);
  if (seenAt) return (await editsOf(ctx, job)).filter(({ at }) => at > Date.parse(seenAt));
  const unconfirmed = await firstUndelivered(ctx, job);
  return unconfirmed === null ? [] : editsOf(ctx, job, unconfirmed - 1);
};

/**
 * Resolves to the values that the driver had at this tap, for the details whose change they missed.
 * A change made after the tap counts only if the tap had already dealt with it: it is of the stop
 * where the truck stood, or the job was done.
 */
export const missedBy = async (ctx, job, tap) => {
  const stops = [job.status, tap.toStatus].flatMap((status) => stopOfStep(job, status)?.kind ?? []);
  // Only a tow is loaded, so this driver knew that a roadside job had become one.
  const knewOfTow = tap.toStatus === "loaded" || hasReached(job.status, "loaded");
  const shown = {};
  for (const { at, details } of (await unseenEdits(ctx, job, tap)).reverse()) {
    for (const { field, stop, notice } of DETAILS) {
      const counts = at <= tap.at || tap.toStatus === "completed" || stops.includes(stop);
      const change = details.changes[field];
      const isKnown = knewOfTow && stop === "dropoff" && change?.old === null;
      if (counts && notice && change && !isKnown) shown[field] = change.old;
    }
  }
  const had = asStored(job, shown);
  // A contact can be erased, so a step keeps only that it was missed.
  return Object.fromEntries(
    differingFields(job, had).map((field) => [field, PRIVATE.includes(field) ? null : had[field]]),
  );
};

/** Whether the driver can be shown to have tapped without the job's drop-off. Receipts alone cannot. */
export const precedesDropoff = async (ctx, job, tap) => {
  if (tap.revision !== undefined || tap.seenAt) return true;
  const added = (await editsOf(ctx, job)).find(({ details }) => "dropAddress" in details.changes);
  return tap.at < added.at;
};
