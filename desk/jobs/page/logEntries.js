import { LIMITS } from "@tow/rules";
import { describeChanges, nameDetails } from "../details.js";

const MOST_NAMED = 5;

const offered = ({ drivers, automatic }, words) => {
  const names = drivers.slice(0, MOST_NAMED).map(({ name }) => name);
  if (drivers.length > MOST_NAMED) names.push(words.offer.more(drivers.length - MOST_NAMED));
  return { ...(automatic && { title: words.offer.isAutomatic }), notes: [names.join(", ")] };
};

const changed = ({ changes, reason }, words) => ({
  notes: [...describeChanges(changes, words), reason],
});

const step = (entry, words, now) => {
  const { toStatus, driverName, recordedBy, reason, tappedAt, distanceToStopM, missed } = entry;
  const isRecorded = recordedBy === "dispatch" && toStatus !== "cancelled";
  const distance = distanceToStopM !== null && words.log.fromStop(words.distance(distanceToStopM));
  const isFar = distanceToStopM > LIMITS.wrongPlaceM;
  return {
    title: words.status[toStatus],
    notes: [
      toStatus === "accepted" && driverName,
      isRecorded ? words.log.recorded(reason) : reason,
      tappedAt && words.log.tapped(words.time(tappedAt, now), words.time(entry.recordedAt, now)),
      !isFar && distance,
      missed?.length > 0 && words.log.missed(nameDetails(missed, words)),
    ],
    warning: isFar && distance,
  };
};

const DESCRIBERS = {
  offered,
  edited: changed,
  corrected: changed,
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
  const by = entry.by && words.log.by(entry.by.name);
  return { title: words.log.kinds[entry.kind], ...rest, notes: [...notes, by].filter(Boolean) };
};
