import { Refusal } from "../http/refusal.js";

export const unreadable = (reason, message) =>
  new Refusal(422, "unreadable", message, { details: { reason } });
