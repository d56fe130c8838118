import { CANCEL_REQUEST_PREFIX, isActive, isCancelRequest, SYSTEM_PREFIX } from "@tow/rules";
import { formatSpan, msSince, SILENT_AFTER_MS } from "../time.js";

const offerFlag = ({ status, offers }) => {
  if (status !== "offered") return null;
  const inState = (state) => offers.filter((offer) => offer.state === state);
  const [open, declined] = [inState("open"), inState("declined")];
  if (open.some((offer) => offer.available)) return null;
  if (declined.length > 0) {
    const reasons = declined.map(({ name, reason }) => (reason ? `${name}: ${reason}` : name));
    return { title: "Declined", detail: reasons.join("; ") };
  }
  if (open.length > 0 || offers.length === 0) {
    return { title: "Reached nobody", detail: "No driver who was offered it is free." };
  }
  return { title: "Unanswered", detail: "The offer ran out." };
};

const commentFlag = ({ unanswered }) => {
  if (!unanswered) return null;
  const [title, prefix] = isCancelRequest(unanswered)
    ? ["Cancel request", CANCEL_REQUEST_PREFIX]
    : ["System comment", SYSTEM_PREFIX];
  return { title, detail: unanswered.body.slice(prefix.length).trim(), needsReply: true };
};

const silenceFlag = ({ status, driver, events }, now) => {
  if (!isActive(status) || !driver) return null;
  // Silence from before the job was accepted does not count.
  const signs = [events[0].at, driver.position?.recordedAt].filter(Boolean);
  const silentMs = Math.min(...signs.map((time) => msSince(time, now)));
  if (silentMs < SILENT_AFTER_MS) return null;
  return { title: "Truck silent", detail: `No position for ${formatSpan(silentMs / 1000)}.` };
};

/** Why a job of the board needs a dispatcher, as `{title, detail, needsReply}`; empty if not. */
export const attentionOf = (job, now) =>
  [commentFlag(job), offerFlag(job), silenceFlag(job, now)].filter(Boolean);
