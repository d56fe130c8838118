import { LIMITS } from "@tow/rules";
import { describeDetails } from "../describeDetails.js";

const MOST_NAMED = 5;

const offered = ({ drivers }, words) => {
  const names = drivers.slice(0, MOST_NAMED).map(({ name }) => name);
  if (drivers.length > MOST_NAMED) names.push(words.offer.more(drivers.length - MOST_NAMED));
  return { notes: [names.join(", ")] };
};

const edited = ({ changes }, words) => {
  const [before, after] = ["old", "new"].map((side) => {
    const values = Object.entries(changes).map(([field, change]) => [field, change[side]]);
    return describeDetails(Object.fromEntries(values), words);
  });
  return { notes: after.map(([name, text], index) => `${name}: ${before[index][1]} → ${text}`) };
};

const step = (entry, words, now) => {
  const { toStatus, driverName, recordedBy, reason, tappedAt, distanceToStopM } = entry;
  const isRecorded = recordedBy === "dispatch" && toStatus !== "cancelled";
  const distance = distanceToStopM !== null && words.log.fromStop(words.distance(distanceToStopM));
  const isFar = distanceToStopM > LIMITS.wrongPlaceM;
  return {
    title: words.status[toStatus],
    notes: [
      toStatus === "accepted" && driverName,
      isRecorded ? words.log.recorded(reason) : reason,
      tappedAt && words.log.tapped(words.time(tappedAt, now)),
      !isFar && distance,
    ],
    warning: isFar && distance,
  };
};

const DESCRIBERS = {
  offered,
  edited,
  step,
  declined: ({ driverName, reason }) => ({
    notes: [reason ? `${driverName}: ${reason}` : driverName],
  }),
  reassigned: (entry, words) => ({ notes: [words.log.takenFrom(entry), entry.reason] }),
  waybill: ({ version }, words) => ({ notes: [words.waybills.version(version)] }),
};

/** An entry of a job's log, as `{title, notes, warning?}`. */
export const describeEntry = (entry, words, now) => {
  const { notes = [], ...rest } = DESCRIBERS[entry.kind]?.(entry, words, now) ?? {};
  return { title: words.log.kinds[entry.kind], ...rest, notes: notes.filter(Boolean) };
};
