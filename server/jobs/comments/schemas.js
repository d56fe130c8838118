import { STEPS } from "@tow/rules";
import {
  boolean,
  id,
  integer,
  message,
  oneOf,
  orNull,
  record,
  string,
  text,
  time,
} from "../../http/schemas.js";
import { toIso } from "../../http/times.js";
import { assignmentSeq } from "../schemas.js";

const cause = { ...orNull(text(40)), description: "Why tracking was lost, if the phone said" };

const System = record(
  { code: oneOf(["tracking_lost", "off_duty", "tracking_restored", "late_steps"]) },
  { cause, toStatus: oneOf(STEPS), after: oneOf(["cancellation", "handover"]) },
);

export const Comment = record({
  id: string,
  jobId: string,
  seq: { ...integer, description: "Its place in the thread, which is in order of arrival" },
  assignmentSeq: { ...integer, description: "The assignment that it was written in, or to" },
  addresseeId: { ...orNull(string), description: "The driver that dispatch wrote to, once known" },
  authorType: oneOf(["driver", "dispatch"]),
  authorId: { ...string, description: "The driver's id, or the company's for dispatch" },
  authorName: { ...orNull(string), description: "The driver's name, or that of dispatch's key" },
  body: string,
  system: { ...orNull(System), description: "What a `[SYSTEM]` comment says, as a code" },
  sentAt: time,
  timeUncertain: { ...boolean, description: "`sentAt` is a guess, because a clock was wrong" },
  receivedAt: time,
  deliveredAt: {
    ...orNull(time),
    description: "When the phone of the driver that dispatch wrote to said that it had stored it",
  },
  readAt: { ...orNull(time), description: "When that driver had it on screen" },
  state: oneOf(["sent"]),
});

const optionalFields = {
  sentAt: time,
  timeUncertain: boolean,
  system: orNull(record({ code: oneOf(["tracking_lost"]) }, { cause })),
  assignmentSeq,
};

export const DriverComment = record({ id, body: message }, optionalFields);
export const SocketComment = record({ id, jobId: id, body: message }, optionalFields);

export const presentComment = (comment) => ({
  id: comment.id,
  jobId: comment.jobId,
  seq: comment.seq,
  assignmentSeq: comment.assignmentSeq,
  addresseeId: comment.addresseeId,
  authorType: comment.authorType,
  authorId: comment.authorId,
  authorName: comment.keyName ?? comment.authorName,
  body: comment.body,
  system: JSON.parse(comment.system),
  sentAt: toIso(comment.sentAt),
  timeUncertain: comment.timeUncertain === 1,
  receivedAt: toIso(comment.receivedAt),
  deliveredAt: toIso(comment.deliveredAt),
  readAt: toIso(comment.readAt),
  state: "sent",
});
