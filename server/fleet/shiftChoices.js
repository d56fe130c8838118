// A choice made with no signal may arrive hours later, when the driver has moved to another phone.
// So the server keeps when, and by which session, each driver's shift was last changed, and when
// any other session last changed it: a request held up on the way may be the last to arrive.

import { updateDriver } from "./roster.js";

/** Going on or off duty, taking or leaving a truck, and accepting a job are each a choice. */
export const noteShiftChoice = (ctx, { driverId, sessionId }, chosenAt = ctx.now) =>
  updateDriver(ctx, driverId, (eb) => ({
    shiftChosenAt: chosenAt,
    shiftChosenBy: sessionId,
    otherChoiceAt: eb
      .case()
      .when("shiftChosenBy", "=", sessionId)
      .then(eb.ref("otherChoiceAt"))
      .else(eb.ref("shiftChosenAt"))
      .end(),
  }));

/** A time still to come was stored before the server's clock was set back, and proves nothing. */
export const happenedSince = (ctx, time, chosenAt) => time > chosenAt && time <= ctx.now;

export const otherPhoneChoseAt = (driver, { sessionId }) =>
  driver.shiftChosenBy === sessionId ? driver.otherChoiceAt : driver.shiftChosenAt;

export const isSuperseded = (ctx, driver, caller, chosenAt) =>
  happenedSince(ctx, otherPhoneChoseAt(driver, caller), chosenAt);
