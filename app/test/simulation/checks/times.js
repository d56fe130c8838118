import { LONGEST_DELAY_MS } from "../weather.js";

// With the 40 ms round trips on which every shift begins, this makes 0.3 s.
const JITTER_MS = 260;

const endOf = (trip) => trip.at + trip.tripMs;

export const STORED_WITHIN_MS = 1000;

/** Whether the app lived, with no failed write, to store what began `at` and took `tookMs`. */
export const couldStore = ({ phone, failedWrites }, at, tookMs = 0) =>
  ![...phone.kills, ...failedWrites].some((it) => at <= it && it <= at + tookMs + STORED_WITHIN_MS);

/** A change of a clock leaves a phone in doubt from its last round trip before to its first after. */
export const noteDoubts = (handset) => {
  const trips = handset.phone.link.requests.filter(({ tripMs }) => tripMs >= 0);
  const isKept = ({ at, tripMs }) => couldStore(handset, at, tripMs);
  handset.roundTrips = trips;
  for (const change of handset.clockChanges) {
    const next = trips.find((trip) => trip.at > change.to && isKept(trip));
    change.doubtFrom = trips.findLast((trip) => endOf(trip) < change.from && isKept(trip))?.at ?? 0;
    change.doubtTo = next ? endOf(next) : Infinity;
  }
};

/** A fix is not dated until it is handed over, so its moment lasts until then. */
const clockChangesNear = ({ at, deliveredAt = at, handset }) =>
  handset?.clockChanges.filter((it) => it.doubtFrom < deliveredAt && at <= it.doubtTo) ?? [];

export const isNearClockChange = (entry) => clockChangesNear(entry).length > 0;

/** A phone knows the time as well as its quickest round trip has told it, since its clock was set. */
export const allowedErrorMs = (entry) => {
  const { at, handset } = entry;
  if (!handset) return 0;
  if (isNearClockChange(entry)) return LONGEST_DELAY_MS;
  const since = handset.clockChanges.findLast(({ to }) => to <= at)?.to ?? 0;
  const trips = handset.roundTrips.filter((trip) => trip.at >= since && endOf(trip) < at);
  return JITTER_MS + Math.min(LONGEST_DELAY_MS, ...trips.map(({ tripMs }) => tripMs));
};

/** Times are on the server's clock, and so are as wrong as that was. */
export const isTimeOf = (time, entry) => {
  const isOn = ({ serverErrorMs = 0 }) => {
    const errorMs = Math.abs(Date.parse(time) - entry.at - serverErrorMs);
    return errorMs <= JITTER_MS || errorMs <= allowedErrorMs(entry);
  };
  return isOn({}) || clockChangesNear(entry).some(isOn);
};

/** A time may be marked as a guess, but only where the phone had cause to doubt it. */
export const isTrueOrMarked = (row, field, entry) =>
  row.timeUncertain ? isNearClockChange(entry) : isTimeOf(row[field], entry);

/** Whether the server wrote `time` while its clock was behind, and so had cause to doubt a true one. */
export const isFromSlowClock = (time, { handsets }) =>
  handsets[0].clockChanges.some(({ from, to, serverErrorMs }) => {
    const trueTime = Date.parse(time) - serverErrorMs;
    return from <= trueTime && trueTime <= to;
  });

export const timeOfDay = ({ at }) => new Date(at).toISOString().slice(11, 23);
