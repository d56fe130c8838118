import { noticeRaised } from "../../store/persisted/notices.js";
import { shiftReceived } from "../../store/persisted/shift.js";

const raise = (code, time) => noticeRaised({ id: `${code} ${time}`, code, at: Date.parse(time) });

/** Tells the driver what dispatch did to their shift, where `me` shows that it was dispatch. */
const shiftNotice = (shift, me) => {
  if (shift.truck && !me.truck && me.truckReleasedAt) {
    return raise("truckReleased", me.truckReleasedAt);
  }
  const wasEnded =
    shift.trackingSince !== null && Date.parse(me.dutyEndedAt) >= shift.trackingSince;
  return wasEnded && !me.onDuty && raise("dutyEnded", me.dutyEndedAt);
};

export const NO_TRUCK = { truck: null, onDuty: false, isDutyHere: false };

/** `me` is all or part of `GET /me`, as of that number. */
export const applyMe =
  (me, syncVersion = me.syncVersion) =>
  ({ persisted: { shift } }) =>
    !(syncVersion < shift.asOf) && [shiftNotice(shift, me), shiftReceived({ ...me, syncVersion })];

/**
 * Resolves to `{chosenAt}`, the earliest that the tap can have been, so that a late choice never
 * undoes a newer one; or to null if the server has first to tell the time. Format 1 kept no stamp.
 */
export const choiceTime = async ({ api, clock }, stamp) => {
  if (!stamp) return {};
  return (await api.checkTimeOf(stamp)) ? { chosenAt: clock.resolve(stamp).earliestAt } : null;
};
