// A choice made with no signal may arrive hours later, when the driver has moved to another phone.
// So the server keeps when, and by which session, each driver's shift was last changed.

export const updateDriver = ({ tx }, driverId, changes) =>
  tx.updateTable("drivers").set(changes).where("id", "=", driverId).execute();

/** Going on or off duty, taking or leaving a truck, and accepting a job are each a choice. */
export const noteShiftChoice = (ctx, { driverId, sessionId }, chosenAt = ctx.now) =>
  updateDriver(ctx, driverId, { shiftChosenAt: chosenAt, shiftChosenBy: sessionId });

/** A time still to come was stored before the server's clock was set back, and proves nothing. */
export const happenedSince = (ctx, time, chosenAt) => time > chosenAt && time <= ctx.now;

export const isSuperseded = (ctx, driver, { sessionId }, chosenAt) =>
  driver.shiftChosenBy !== sessionId && happenedSince(ctx, driver.shiftChosenAt, chosenAt);
