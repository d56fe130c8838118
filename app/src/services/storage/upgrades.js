import { SYSTEM_PREFIX, distanceM } from "@tow/rules";

const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]));

const inFirstAssignment = (record) => ({ assignmentSeq: 1, ...record });

const eachItem = (map) => (chunk) => ({ ...chunk, items: chunk.items.map(map) });

// Format 1 stored an automatic comment as its English sentence, which ends with a late step's name.
const systemOf = ({ id, authorType, body }) => {
  if (authorType === "dispatch" || !body.startsWith(SYSTEM_PREFIX)) return null;
  if (!id.startsWith("after-cancellation-")) return { code: "tracking_lost", cause: null };
  const toStatus = body.split(": ").at(-1).toLowerCase().replace(" ", "_");
  return { code: "late_steps", toStatus, after: "cancellation" };
};

// The released app also stored the codes that a newer server sent it.
const withSystemCode = (comment) => ({ system: systemOf(comment), ...comment });

// Format 1 stored a notice as its English sentence, with its job only in its id.
const asTextNotice = ({ id, text, isDismissed }) => {
  if (isDismissed) return { id, isDismissed };
  const [, kind, jobId] = id.match(/^(cancelled|changed) (\S+)/) ?? [];
  return { id, code: "text", at: 0, text, jobId, endsWithJob: kind === "changed" };
};

const withFormat3Details = (job) => ({
  service: "tow",
  client: null,
  dueAt: null,
  receivedBy: null,
  workedTo: null,
  ...job,
});

/** By format, then by record: what turns it into the next format. Other records stay as they are. */
const UPGRADES = {
  1: {
    notices: (notices) => notices.map(asTextNotice),
    clock: ({ offsetMs, syncedAt }) => ({
      version: 1,
      offsetMs,
      syncedAt,
      seenAt: syncedAt && syncedAt - offsetMs,
    }),
    shift: ({ grantId: _grantId, ...shift }) => ({
      ...shift,
      company: null,
      dutyStamp: null,
      isTrackingStopped: false,
      trackingLoss: null,
    }),
    jobs: (jobs) =>
      mapValues(jobs, (job) => inFirstAssignment({ offeredAt: job.updatedAt, ...job })),
    steps: eachItem(inFirstAssignment),
    comments: eachItem((comment) => withSystemCode(inFirstAssignment(comment))),
    threads: (threads) =>
      mapValues(threads, ({ comments, readUntil }) => ({
        comments: comments.map(withSystemCode),
        readIds: comments
          .filter(
            ({ authorType, receivedAt }) => authorType === "dispatch" && receivedAt <= readUntil,
          )
          .map(({ id }) => id),
      })),
  },
  2: {
    shift: ({ edits: _edits, isTrackingStopped: _isTrackingStopped, ...shift }) => ({
      ...shift,
      driver: null,
      onlyHere: true,
      unsentStart: shift.dutyWanted ? shift.dutyStamp : null,
      isDetaching: false,
      asOf: 0,
      isUnchecked: false,
    }),
    jobs: (jobs) => mapValues(jobs, withFormat3Details),
    history: (jobs) => jobs?.map(withFormat3Details) ?? null,
    estimates: (estimates) =>
      mapValues(estimates, (it) => ({ distanceM: Math.round(distanceM(it.from, it.stop)), ...it })),
  },
};

/** A record's data in today's format. The chunks of a lane, such as "steps/2", go by its name. */
export const upgrade = ({ format, data }, name = "") => {
  if (!UPGRADES[format]) return data;
  const step = UPGRADES[format][name.split("/")[0]];
  return upgrade({ format: format + 1, data: step ? step(data) : data }, name);
};
