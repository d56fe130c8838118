import { integer, listOf, oneOf, orNull, record, string, time } from "../../http/schemas.js";
import { toIso } from "../../http/times.js";
import { Comment, presentComment } from "../comments/schemas.js";
import { loader } from "../views/related.js";
import { MOST_FLAGS_OF_A_KIND } from "./flags.js";

const KINDS = {
  cancel_request: "the driver asks to cancel. It ends when the job ends or is handed over",
  comment: "the driver writes anything else",
  tracking_lost:
    "the phone loses location, or duty ends in mid-job. It ends when tracking is back, or at a hand-over",
  late_steps:
    "steps arrive after a cancellation or a hand-over. They are refused, and one comment says how far the driver had got; it is sent again under the same id if more arrive",
  wrong_place: "On scene or Delivered is over 500 m from a stop at which the truck was not seen",
  missed_change: "a step was confirmed on details that dispatch had already changed",
  not_offered: "nobody has been asked. This and those below end with their cause",
  declined: "everyone asked has declined",
  unanswered: "the offer has run out",
  reached_nobody: "nobody who could still answer is on duty and free",
  truck_silent: "no position has come for 5 minutes",
  not_moving: "10 minutes in one place while Accepted, En route or In transit, away from the stop",
  late: "`dueAt` has passed, or the estimate is after it, and the truck is not there",
};

const Flag = record({
  id: string,
  kind: {
    ...oneOf(Object.keys(KINDS)),
    description: Object.entries(KINDS)
      .map(([kind, cause]) => `- \`${kind}\`: ${cause}`)
      .join("\n"),
  },
  at: { ...time, description: "When it was raised" },
  since: {
    ...time,
    description: "When the truck last reported, came to rest or was due; else `at`",
  },
  assignmentSeq: { ...orNull(integer), description: "The assignment whose driver it concerns" },
  comment: orNull(Comment),
  eventId: { ...orNull(string), description: "The step that raised it" },
});

export const flagSchemas = {
  attention: {
    ...listOf(Flag),
    description: `What needs a dispatcher, oldest first: the latest ${MOST_FLAGS_OF_A_KIND} of each kind. One that you settle returns only if its cause happens anew. An automatic offer raises none until nobody is left to ask`,
  },
  unanswered: {
    ...orNull(Comment),
    description: "The latest cancel request or system comment that dispatch has not answered",
  },
};

/** Each flag with the columns of the comment that raised it, which are null if none did. */
export const loadFlags = loader("flags", (flags) =>
  flags
    .leftJoin("comments", (join) =>
      join.onRef("comments.jobId", "=", "flags.jobId").onRef("comments.seq", "=", "commentSeq"),
    )
    .leftJoin("drivers", "drivers.id", "authorId")
    .selectAll("comments")
    .select(["flags.jobId", "flags.id as flagId", "flags.assignmentSeq"])
    .select(["kind", "at", "since", "eventId", "displayName as authorName"])
    .orderBy("flags.seq"),
);

const presentFlag = (flag) => ({
  id: flag.flagId,
  kind: flag.kind,
  at: toIso(flag.at),
  since: toIso(flag.since ?? flag.at),
  assignmentSeq: flag.assignmentSeq,
  comment: flag.id === null ? null : presentComment(flag),
  eventId: flag.eventId,
});

// A cancellation answers what was said before it, though it settles no lost tracking.
const isUnanswered = (job, { kind, at }) =>
  kind === "tracking_lost"
    ? job.status !== "cancelled" || at > job.endedAt
    : kind === "cancel_request" || kind === "late_steps";

export const flagFields = (job, flags) => {
  const unanswered = flags.findLast((flag) => isUnanswered(job, flag));
  return {
    attention: flags.map(presentFlag),
    unanswered: unanswered ? presentComment(unanswered) : null,
  };
};

export const cancelRequestIdOf = (flags) =>
  flags.findLast(({ kind }) => kind === "cancel_request")?.id ?? null;
