// All news for a driver is one stream. Each event has the next `syncVersion`, so a phone can tell
// that it has missed one, from a later event or from an upload's answer.
import { currentEpoch } from "./epoch.js";
import { driverRoom } from "./rooms.js";

/** Takes each driver's next number, as `[{driverId, mark}]`. An event must go out with each. */
export const nextMarks = async ({ tx, actor, ownMarks }, driverIds) => {
  if (driverIds.length === 0) return [];
  const drivers = await tx
    .updateTable("drivers")
    .set((eb) => ({ syncVersion: eb("syncVersion", "+", eb.lit(1)) }))
    .where("id", "in", driverIds)
    .returning(["id", currentEpoch.as("epoch"), "syncVersion"])
    .execute();
  return drivers.map(({ id, ...mark }) => {
    if (id === actor.driverId) ownMarks?.push(mark);
    return { driverId: id, mark };
  });
};

/** Sends drivers their next event when the change commits. */
export const tellDrivers = async (ctx, driverIds, event, payload = null) => {
  for (const { driverId, mark } of await nextMarks(ctx, driverIds)) {
    ctx.emit(driverRoom(driverId), event, payload, mark);
  }
};

/** Has a driver's `work` resolve to `{answer, mark}`: the mark of the first event that it sent them. */
export const withMark = (work) => async (ctx) => {
  const ownMarks = [];
  return { answer: await work({ ...ctx, ownMarks }), mark: ownMarks[0] };
};

/**
 * Runs a driver's write, whose answer stands for the first event that it sent them, if it sent any.
 * `work` may resolve to a refusal, where throwing it would undo what must still commit.
 */
export const answerDriver = async (inCompanyTx, reply, work) => {
  const { answer, mark } = await inCompanyTx(reply.request.caller, withMark(work));
  if (answer instanceof Error) throw answer;
  if (mark) reply.header("Towing-Sync-Version", mark.syncVersion);
  return answer;
};
