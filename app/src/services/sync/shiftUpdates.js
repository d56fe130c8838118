import { noticeRaised } from "../../store/persisted/notices.js";
import { dutyLost, shiftReceived } from "../../store/persisted/shift.js";
import { selectNotices } from "../../store/selectors/index.js";

export const NO_TRUCK = { truck: null, onDuty: false, isDutyHere: false };

const wasEndedByDispatch = (shift, me) =>
  shift.trackingSince !== null && Date.parse(me.dutyEndedAt) >= shift.trackingSince;

/** A restore may have undone this phone's choice. Sent again, it still yields to any newer one. */
const mayHaveLostDuty = (shift, me) =>
  shift.isUnchecked &&
  shift.dutyWanted === null &&
  Boolean(me.truck && shift.dutyStamp) &&
  me.isDutyHere === (shift.trackingSince === null) &&
  !wasEndedByDispatch(shift, me);

const endOfDuty = (shift, me) => {
  if (me.onDuty) return "dutyMoved";
  if (wasEndedByDispatch(shift, me)) return "dutyEnded";
  return shift.isUnchecked ? "shiftLost" : "dutyEndedElsewhere";
};

/** The server does not date the end of a duty, and it must not go under an older notice. */
const selectLatestTime = (state) => {
  const [newest] = selectNotices(state);
  return Math.max(state.persisted.clock.syncedAt, state.live.reachableSince, (newest?.at ?? 0) + 1);
};

/** Tells the driver of a change to their shift that they did not make on this phone. */
const tellDriver = (me) => (state) => {
  const { shift } = state.persisted;
  if (shift.truck && me.truck === null && me.truckReleasedAt) {
    const [at, { unitNumber }] = [Date.parse(me.truckReleasedAt), shift.truck];
    return noticeRaised({
      id: `truckReleased ${me.truckReleasedAt}`,
      code: "truckReleased",
      at,
      unitNumber,
    });
  }
  const isEnded = shift.trackingSince !== null && me.isDutyHere === false && !shift.dutyWanted;
  if (!isEnded || (shift.isDetaching && !me.truck)) return null;
  const id = `duty ${shift.trackingSince}`;
  return noticeRaised({ id, code: endOfDuty(shift, me), at: selectLatestTime(state) });
};

/** `me` is all or part of `GET /me`, as of that number. */
export const applyMe =
  (me, syncVersion = me.syncVersion) =>
  ({ persisted: { shift } }) =>
    !(syncVersion < shift.asOf) && [
      mayHaveLostDuty(shift, me) && dutyLost(),
      tellDriver(me),
      shiftReceived({ ...me, syncVersion }),
    ];

/**
 * Resolves to `{chosenAt}`, the earliest that the tap can have been, so that a late choice never
 * undoes a newer one; or to null if the server has first to tell the time. Format 1 kept no stamp.
 */
export const choiceTime = async ({ api, clock }, stamp) => {
  if (!stamp) return {};
  return (await api.checkTimeOf(stamp)) ? { chosenAt: clock.resolve(stamp).earliestAt } : null;
};
