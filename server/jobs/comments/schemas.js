import { id, message, oneOf, record, string, time } from "../../http/schemas.js";
import { toIso } from "../../http/times.js";

export const Comment = record({
  id: string,
  jobId: string,
  authorType: oneOf(["driver", "dispatch"]),
  authorId: { ...string, description: "The driver's id, or the company's for dispatch" },
  body: string,
  sentAt: time,
  receivedAt: time,
  state: oneOf(["sent"]),
});

export const DriverComment = record({ id, body: message }, { sentAt: time });
export const SocketComment = record({ id, jobId: id, body: message }, { sentAt: time });

export const presentComment = ({ seq, ...comment }) => ({
  ...comment,
  sentAt: toIso(comment.sentAt),
  receivedAt: toIso(comment.receivedAt),
  state: "sent",
});
