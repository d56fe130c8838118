import { randomUUID } from "node:crypto";
import { sql } from "kysely";
import { dispatchRoom } from "./rooms.js";

// By the part of an event's type before the colon.
const IDS_IN = {
  job: ({ id, assignedDriverId, truckId }) => ({ jobId: id, driverId: assignedDriverId, truckId }),
  driver: ({ id, activeJobId, truckId }) => ({ jobId: activeJobId, driverId: id, truckId }),
  truck: ({ id, attachedDriverId }) => ({ driverId: attachedDriverId, truckId: id }),
  comment: ({ jobId, authorType, authorId, addresseeId }) => ({
    jobId,
    driverId: authorType === "driver" ? authorId : addresseeId,
  }),
};

export const lastFeedSeq = (companyId) =>
  sql`(select coalesce(max(seq), 0) from feed where feed."companyId" = ${companyId})`;

/**
 * The one way that dispatch learns of a change: it joins the company's feed in the same commit, and
 * then goes to the sockets. A company's changes commit one at a time, so the feed has no gaps.
 */
export const tellDispatch = async ({ tx, companyId, now, emit }, type, payload) => {
  await tx
    .insertInto("feed")
    .values({
      companyId,
      seq: sql`${lastFeedSeq(companyId)} + 1`,
      // After a restore the same numbers come again, and this tells their events apart.
      tag: randomUUID().slice(0, 8),
      type,
      at: now,
      ...(IDS_IN[type.split(":")[0]]?.(payload) ?? { jobId: payload.jobId }),
    })
    .execute();
  emit(dispatchRoom(companyId), type, payload);
};
