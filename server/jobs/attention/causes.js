// What time, offers and positions give a dispatcher to know. A cause is `{kind, key, from, since?}`.
// It holds from `from` on, which may be still to come, and has a new `key` when it happens anew.
import {
  LIMITS,
  expectedArrival,
  isNearStop,
  isUnderWay,
  nextStop,
  standingSince,
} from "@tow/rules";
import { MINUTE_MS } from "../../http/times.js";
import { presentEstimate } from "../estimates/present.js";
import { presentPoint } from "../../fleet/positions.js";
import { isAvailable } from "../../fleet/roster.js";
import { currentRound, isDeclinedByAll } from "../offers/views.js";

const NOT_MOVING_MS = 10 * MINUTE_MS;
export const RECENT_TRACK_MS = 2 * NOT_MOVING_MS;

export const offerCauses = (job, offers, now) => {
  const isAutomatic = job.autoOfferSeconds !== null;
  const round = currentRound(job, offers);
  const heldUntil = isAutomatic || round.length === 0 ? (job.holdUntil ?? 0) : 0;
  const key = `${job.assignmentSeq} ${offers.at(-1)?.round}`;
  const cause = (kind, from = 0) => ({ kind, key, from: Math.max(from, heldUntil) });

  if (round.length === 0) {
    return [cause(isAutomatic && offers.length > 0 ? "reached_nobody" : "not_offered")];
  }
  if (isDeclinedByAll(round)) return [cause("declined")];
  const unanswered = cause("unanswered", job.offerExpiresAt);
  const isHeard = round.some((offer) => offer.state === "open" && isAvailable(offer));
  return isHeard || job.offerExpiresAt <= now
    ? [unanswered]
    : [cause("reached_nobody"), unanswered];
};

const isAtStop = (job, position) => Boolean(position) && isNearStop(position, nextStop(job));

/** Silence from before this driver accepted the job does not count. */
export const silenceCauses = (job, { events, position }) => {
  const acceptedAt = events.findLast(({ toStatus }) => toStatus === "accepted").at;
  const since = Math.max(acceptedAt, position?.recordedAt ?? 0);
  return [{ kind: "truck_silent", key: since, from: since + LIMITS.silentAfterMs, since }];
};

export const shouldBeMoving = (job, position) =>
  (job.status === "accepted" || isUnderWay(job.status)) && !isAtStop(job, position);

/** `points` are the truck's recent track, and `knownSince` the start of a standstill already found. */
export const standstillCauses = (job, { events, points, knownSince }) => {
  const seenAt = points.at(-1)?.recordedAt;
  const restedAt = seenAt ? standingSince(points, seenAt) : null;
  if (restedAt === null) return [];
  // The same standstill seems to begin later and later, as its start leaves the recent track.
  const isKnown = restedAt < Math.max(knownSince, seenAt - RECENT_TRACK_MS) + NOT_MOVING_MS / 2;
  const since = Math.max(isKnown ? knownSince : restedAt, events.at(-1).at, job.holdUntil ?? 0);
  const from = since + NOT_MOVING_MS;
  // A truck that had fallen silent by then may have been anywhere.
  const isSeen = from < seenAt + LIMITS.silentAfterMs;
  return isSeen ? [{ kind: "not_moving", key: since, from, since }] : [];
};

/** An estimate that has grown too old is no reason to stop expecting the truck late. */
export const lateCauses = (job, { events, position, wasLate }, now) => {
  const { dueAt } = job;
  const hasArrived = events.some(({ toStatus }) => toStatus === "on_scene");
  if (dueAt === null || hasArrived || isAtStop(job, position)) return [];
  const arrival = expectedArrival({
    job: { status: job.status, ...presentEstimate(job, events) },
    position: position && presentPoint(position),
    now,
  });
  const isLate = arrival ? arrival.at > dueAt : wasLate;
  // A truck that has yet to leave is late once too little time is left for the drive.
  const driveMs = arrival && !isUnderWay(job.status) ? arrival.at - now : 0;
  return [{ kind: "late", key: dueAt, from: isLate ? now : dueAt - driveMs, since: dueAt }];
};
