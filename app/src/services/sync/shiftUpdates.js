import { noticeRaised } from "../../store/persisted/notices.js";
import { shiftFetched } from "../../store/persisted/shift.js";

const raise = (code, time) => noticeRaised({ id: `${code} ${time}`, code, at: Date.parse(time) });

/** Tells the driver what dispatch did to their shift, where `me` shows that it was dispatch. */
export const shiftNotice = (shift, me) => {
  if (shift.truck && !me.truck && me.truckReleasedAt) {
    return raise("truckReleased", me.truckReleasedAt);
  }
  const wasEnded =
    shift.trackingSince !== null && Date.parse(me.dutyEndedAt) >= shift.trackingSince;
  return wasEnded && !me.onDuty && raise("dutyEnded", me.dutyEndedAt);
};

/** `edits` is the shift's count when the phone asked. After a later tap, the answer is outdated. */
export const applyMe = (me, edits) => (state) => {
  const { shift } = state.persisted;
  return edits === shift.edits ? [shiftNotice(shift, me), shiftFetched(me)] : [];
};

/**
 * Resolves to `{chosenAt}`, the earliest that the tap can have been, so that a late choice never
 * undoes a newer one; or to null if the server has first to tell the time. Format 1 kept no stamp.
 */
export const choiceTime = async ({ api, clock }, stamp) => {
  if (!stamp) return {};
  return (await api.checkTimeOf(stamp)) ? { chosenAt: clock.resolve(stamp).earliestAt } : null;
};
